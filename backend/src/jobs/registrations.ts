import type { Job } from './loop';

export const registrationJobs: Job[] = [];
