import { SECOND } from '@rel/domain/rules/ist';
import type { Context } from '../../context';
import { transact } from '../../database';
import { lockUnseenOffers } from '../../models/queue/unseenOffers';
import { type OutgoingText, prepareText } from '../accounts';

const WAIT_FOR_DEVICE = 10 * SECOND;
/** With less, the offer would end before the text arrived and the app opened. */
const LEAST_TIME_LEFT = 20 * SECOND;

/**
 * The texts for offers that no device has acknowledged, each given out once across processes. Send them at
 * once, and do not try again: the time left would be wrong, and the offer may have ended.
 */
export function prepareOfferTexts(ctx: Context): Promise<OutgoingText[]> {
  return transact(ctx, async (trx) => {
    const texts = [];
    for (const offer of await lockUnseenOffers(trx, WAIT_FOR_DEVICE, LEAST_TIME_LEFT)) {
      const values = { rupees: offer.est_earning, project: offer.project_name, seconds: offer.seconds_left };
      texts.push(await prepareText(trx, { to: offer.phone, kind: 'offer', values, offer_id: offer.id }));
    }
    return texts.filter((text) => text !== undefined);
  });
}
