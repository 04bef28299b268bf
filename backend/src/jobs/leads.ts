import { SECOND } from '@rel/domain/rules/ist';
import { giveUpOnCalls, sendReminders } from '../services/leads';
import type { Job } from './loop';

export const leadJobs: Job[] = [
  {
    name: 'follow-ups',
    everyMs: 10 * SECOND,
    run: async (ctx) => ((await sendReminders(ctx, 'follow_up')) ? 0 : undefined),
  },
  {
    name: 'unread messages',
    everyMs: 3 * SECOND,
    run: async (ctx) => ((await sendReminders(ctx, 'chat')) ? 0 : undefined),
  },
  { name: 'calls', everyMs: 10 * SECOND, run: giveUpOnCalls },
];
