import { accountJobs } from './accounts';
import { buyerJobs } from './buyers';
import { leadJobs } from './leads';
import type { Job } from './loop';
import { queueJobs } from './queue';

/** Made afresh for each service, since some keep state between runs. */
export const allJobs = (): Job[] => [...accountJobs(), ...queueJobs(), ...leadJobs, ...buyerJobs];
