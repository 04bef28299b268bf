import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import { alertBuyers, promptVisits } from '../services/leads';
import type { Job } from './loop';

export const visitJobs: Job[] = [
  { name: 'visits', everyMs: MINUTE, run: async (ctx) => ((await promptVisits(ctx)) ? 0 : undefined) },
  {
    name: 'unread by buyers',
    everyMs: 20 * SECOND,
    run: async (ctx) => ((await alertBuyers(ctx)) ? 0 : undefined),
  },
];
