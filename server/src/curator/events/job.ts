import type { Job } from '../frame/job';

export const eventsJob: Job = {
  name: 'events',
  usage: {},
  findsFilesIn: () => false,
  async run() {},
};
