import type { Job } from './loop';

export const queueJobs: Job[] = [];
