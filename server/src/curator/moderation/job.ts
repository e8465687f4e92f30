import type { Job } from '../frame/job';

export const moderationJob: Job = {
  name: 'moderation',
  usage: {},
  async run() {},
};
