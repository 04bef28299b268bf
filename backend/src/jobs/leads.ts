import type { Job } from './loop';

export const leadJobs: Job[] = [];
