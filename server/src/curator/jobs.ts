import { catalogueJob, correctionsJob } from './catalogue/job';
import { eventsJob } from './events/job';
import { exportJob } from './export/job';
import type { Job } from './frame/job';
import { moderationJob } from './moderation/job';
import { starterJob } from './starter/job';
import { surroundingsJob } from './surroundings/job';

/** In the order in which they run. */
export const JOBS: Job[] = [
  catalogueJob,
  surroundingsJob,
  eventsJob,
  correctionsJob,
  moderationJob,
  exportJob,
  starterJob,
];
