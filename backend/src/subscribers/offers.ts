import { offerPush } from '@rel/domain';
import { frame, publish } from '../database';
import type { Subscriber } from '../events';
import { queuePushes } from '../services/accounts';

/** Puts offers on their agents' phones, and takes them off again. */
export const offerSubscriber: Subscriber = {
  'leads.dispatched': async (trx, { offers }) => {
    await queuePushes(
      trx,
      offers.map((offer) => ({ ...offer, content: offerPush(offer) })),
    );
    await publish(
      trx,
      offers.map((offer) => frame(offer.agent_id, 'offer.new', offer)),
    );
  },
  'offer.answered': (trx, { id, lead_id, agent_id, state }) =>
    publish(trx, [frame(agent_id, 'offer.answered', { id, lead_id, state })]),
  'offer.withdrawn': (trx, { id, agent_id }) => publish(trx, [frame(agent_id, 'offer.withdrawn', { id })]),
  'offers.expired': (trx, { offers }) =>
    publish(
      trx,
      offers.map(({ id, agent_id }) => frame(agent_id, 'offer.expired', { id })),
    ),
};
