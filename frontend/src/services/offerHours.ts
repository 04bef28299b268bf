import { withinOfferHours } from '@rel/domain/rules/offerHours';
import { cachedReply } from './cachedReply';
import { serverNow } from './serverClock';

/** False too while the agent's hours are unknown, so that no location leaves the phone against their choice. */
export async function inOfferHours(): Promise<boolean> {
  const me = await cachedReply('GET /me');
  if (!me) return false;
  return !me.offer_hours || withinOfferHours(me.offer_hours, await serverNow());
}
