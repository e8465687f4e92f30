import { catalogueJob, correctionsJob } from './catalogue/job';
import { eventsJob } from './events/job';
import { exportJob } from './export/job';
import { fillJob } from './fill/job';
import type { Job } from './frame/job';
import { moderationJob } from './moderation/job';
import { statusJob } from './schedule/status';
import { starterJob } from './starter/job';
import { surroundingsJob } from './surroundings/job';

/** In the order in which they run. */
export const JOBS: Job[] = [
  catalogueJob,
  surroundingsJob,
  eventsJob,
  fillJob,
  statusJob,
  correctionsJob,
  moderationJob,
  exportJob,
  starterJob,
];
