import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import { pruneOutbox } from '../database';
import { endIdleSessions, pruneCodes, pruneIdempotencyKeys, startDueDeliveries } from '../services/accounts';
import type { Job } from './loop';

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

export const accountJobs = (): Job[] => [
  deliveries('sms'),
  deliveries('push'),
  {
    name: 'housekeeping',
    everyMs: MINUTE,
    async run(ctx): Promise<void> {
      await pruneOutbox(ctx.db);
      await pruneCodes(ctx);
      await pruneIdempotencyKeys(ctx.db);
      await endIdleSessions(ctx);
    },
  },
];
