import type { Job } from '../frame/job';

export const surroundingsJob: Job = {
  name: 'surroundings',
  usage: {},
  findsFilesIn: () => false,
  async run() {},
};
