import { MINUTE } from '@rel/domain/rules/ist';
import { sweepLapsedRegistrations } from '../services/buyers';
import type { Job } from './loop';

export const buyerJobs: Job[] = [
  {
    name: 'registrations',
    everyMs: MINUTE,
    run: async (ctx) => ((await sweepLapsedRegistrations(ctx)) ? 0 : undefined),
  },
];
