import { offerPush } from '@rel/domain/rules/offerText';
import type { Offer } from '@rel/domain/schemas/offer';
import { frame, publish, signal, type Trx } from '../database';
import type { Subscribers } from '../events';
import { queuePushes } from '../services/accounts';
import type { QueueEvents } from '../services/queue';
import { leadLogEntry } from './leads';
import { notify } from './notices';
import { itsAgent, refresh, touches } from './refreshes';
import { log } from './staffLog';

const wakeJobs = (trx: Trx): Promise<void> =>
  publish(trx, [signal('dispatch.wanted'), signal('queue.moved')]);
const queueMoved = [wakeJobs, touches(['queue'], itsAgent)];
const offerEnded = [wakeJobs, touches(['offers', 'queue'], itsAgent)];

/** Puts new offers on their agents' phones, by socket and by push. */
async function deliver(trx: Trx, { offers }: { offers: Offer[] }): Promise<void> {
  const pushes = offers.map((offer) => ({ ...offer, content: offerPush(offer) }));
  const frames = offers.map((offer) => frame(offer.agent_id, 'offer.new', offer));
  await queuePushes(trx, pushes);
  await publish(trx, frames);
}

export const queueSubscribers: Subscribers<QueueEvents> = {
  'queue.joined': queueMoved,
  'queue.left': [...queueMoved, notify('switched_off', (event) => (event.reason === 'misses' ? event : {}))],
  'queue.device_changed': [touches(['queue'], itsAgent)],
  'leads.dispatched': [
    deliver,
    (trx, { offers, skipped_agent_ids }) =>
      refresh(trx, ['turns'], [...skipped_agent_ids, ...offers.flatMap(itsAgent)]),
    touches(['offers']),
  ],
  'queue.hours_applied': [(trx) => publish(trx, [signal('dispatch.wanted')]), touches(['queue'])],
  'test_offers.sent': [deliver],
  'test_offer.ended': [
    (trx, { id, agent_id, state }) => publish(trx, [frame(agent_id, `offer.${state}`, { id })]),
  ],
  'dispatch.paused': [
    log(({ lead }, trx) => leadLogEntry(trx, 'Withdrew', { lead, before: lead })),
    touches(['offers']),
  ],
  'dispatch.resumed': [
    wakeJobs,
    log(({ lead, new_round }, trx) =>
      leadLogEntry(trx, new_round ? 'Started a new round for' : 'Offered again', { lead, before: lead }),
    ),
    touches(['offers']),
  ],
  'offer.answered': [
    (trx, { agent_id, ...answer }) => publish(trx, [frame(agent_id, 'offer.answered', answer)]),
    ...offerEnded,
  ],
  'offer.withdrawn': [
    (trx, { id, agent_id }) => publish(trx, [frame(agent_id, 'offer.withdrawn', { id })]),
    ...offerEnded,
  ],
  'offers.expired': [
    (trx, { offers }) =>
      publish(
        trx,
        offers.map(({ id, agent_id }) => frame(agent_id, 'offer.expired', { id })),
      ),
    wakeJobs,
    touches(['offers', 'queue'], ({ offers }) => offers.flatMap(itsAgent)),
  ],
  'offer.annotated': [touches(['offers'])],
  'offer.miss_cancelled': [
    ...offerEnded,
    notify('miss_cancelled', (event) => (event.switched_off ? event : {})),
  ],
};
