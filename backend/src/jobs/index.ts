import { HOUR, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { pruneOutbox } from '../database';
import {
  endIdleSessions,
  pruneCodes,
  pruneIdempotencyKeys,
  pruneTexts,
  startDueDeliveries,
} from '../services/accounts';
import { sweepLapsedRegistrations } from '../services/buyers';
import { giveUpOnCalls, sendReminders } from '../services/leads';
import { eraseIdleBuyers } from '../workflows/eraseBuyer';
import type { Job } from './loop';
import { offerTextsJob } from './offerTexts';
import { projectJobs } from './projects';
import { queueJobs } from './queue';
import { visitJobs } from './visits';

function deliveries(channel: 'sms' | 'push'): Job {
  const sending = new Map<number, Promise<unknown>>();
  return {
    name: channel,
    everyMs: 2 * SECOND,
    wakeOn: [`${channel}.queued`],
    run: async (ctx) => ((await startDueDeliveries(ctx, channel, sending)) ? 0 : undefined),
    finish: () => Promise.all(sending.values()),
  };
}

const accountJobs = (): Job[] => [
  deliveries('sms'),
  deliveries('push'),
  {
    name: 'housekeeping',
    everyMs: MINUTE,
    async run(ctx): Promise<void> {
      await pruneOutbox(ctx.db);
      await pruneCodes(ctx);
      await pruneTexts(ctx);
      await pruneIdempotencyKeys(ctx.db);
      await endIdleSessions(ctx);
    },
  },
];

const leadJobs: Job[] = [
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

const buyerJobs: Job[] = [
  {
    name: 'registrations',
    everyMs: MINUTE,
    run: async (ctx) => ((await sweepLapsedRegistrations(ctx)) ? 0 : undefined),
  },
  { name: 'retention', everyMs: HOUR, run: async (ctx) => ((await eraseIdleBuyers(ctx)) ? 0 : undefined) },
];

/** Made afresh for each service, since some keep state between runs. */
export const allJobs = (): Job[] => [
  ...accountJobs(),
  ...queueJobs(),
  ...projectJobs,
  offerTextsJob(),
  ...leadJobs,
  ...visitJobs,
  ...buyerJobs,
];
