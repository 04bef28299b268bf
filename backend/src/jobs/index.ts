import { accountJobs } from './accounts';
import { leadJobs } from './leads';
import type { Job } from './loop';
import { queueJobs } from './queue';
import { registrationJobs } from './registrations';

export const JOBS: Job[] = [...accountJobs, ...queueJobs, ...leadJobs, ...registrationJobs];
