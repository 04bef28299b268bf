import { SECOND } from '@rel/domain/rules/ist';
import { describeError } from '../config/log';
import { sendText } from '../services/accounts';
import { prepareOfferTexts } from '../services/queue';
import type { Job } from './loop';

/** A run does not wait for its texts, so that a slow Kannel makes no later offer's text late. */
export function offerTextsJob(): Job {
  const sending = new Set<Promise<unknown>>();
  return {
    name: 'offer texts',
    everyMs: SECOND,
    async run(ctx): Promise<void> {
      for (const text of await prepareOfferTexts(ctx)) {
        const sent: Promise<unknown> = sendText(ctx, text)
          .catch((error: unknown) => ctx.log.warn('offer text failed', describeError(error)))
          .then(() => sending.delete(sent));
        sending.add(sent);
      }
    },
    finish: () => Promise.all(sending),
  };
}
