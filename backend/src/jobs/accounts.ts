import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import { pruneOutbox } from '../database';
import { endIdleSessions, pruneCodes, pruneIdempotencyKeys, sendDueDeliveries } from '../services/accounts';
import type { Job } from './loop';

/** A loop for each channel, so that a slow SMS server holds up no offer's push. */
function deliveries(channel: 'sms' | 'push'): Job {
  return {
    name: channel,
    everyMs: 2 * SECOND,
    wakeOn: [`${channel}.queued`],
    run: async (ctx) => ((await sendDueDeliveries(ctx, channel)) ? 0 : undefined),
  };
}

export const accountJobs: Job[] = [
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
