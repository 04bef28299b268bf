import { later, millis, MINUTE } from '@rel/domain/ist';
import { offerPush } from '@rel/domain/offerWords';
import type { Context } from '../context';
import {
  hasDispatchWork,
  type LeadOutcome,
  lockUnchanged,
  type QueueView,
  recordPass,
  viewQueue,
} from '../models/dispatches';
import { findOffers, insertOffers, type OfferDraft } from '../models/offers';
import { event, publish, signal } from '../models/outbox';
import type { Trx } from '../models/tables';
import { takeTurn, transact } from '../models/transaction';
import { queuePushes } from './deliveries';
import { DriveTimes, type Trip } from './driveTimes';
import { planOffers, type Walk } from './matching';
import { withVisits } from './offerViews';

const FIRST_SPARE_AGENTS = 24;
const FIRST_LOOK_AHEAD = 5;
const MOST_LOOK_AHEAD = 400;
const WALK_AGAIN_AFTER = { failedRouting: MINUTE, routing: 10 * MINUTE };

/**
 * Only its holder makes offers or acts on a lead for operations, which keeps turn order strict across
 * processes. Agents do not need it: an offer's state changes only under the lock on its agent's row.
 */
export function lockQueue(trx: Trx): Promise<void> {
  return takeTurn(trx, 'queue');
}

/** A router may judge otherwise later. Straight lines never do. */
function walkAgainMs(ctx: Context, { lead, skips }: Walk, now: string): number | null {
  if (ctx.routing.status() === 'absent') return null;
  const failed = skips.some(({ drive_approx }) => drive_approx);
  const due = millis(now) + (failed ? WALK_AGAIN_AFTER.failedRouting : WALK_AGAIN_AFTER.routing);
  return lead.whole_queue ? due : Math.min(due, lead.walk_again_ms ?? due);
}

/** None for a waiting lead about which the walk found nothing new. */
function outcomeOf(ctx: Context, view: QueueView, walk: Walk): LeadOutcome[] {
  const { id: lead_id, whole_queue, reasons: earlier, walk_again_ms } = walk.lead;
  if (walk.taker) return [{ lead_id, state: 'offering', reasons: [], walk_again_at: null }];
  const reasons = [...new Set([...(whole_queue ? [] : earlier), ...walk.reasons])];
  const again = walkAgainMs(ctx, walk, view.now);
  if (!whole_queue && again === walk_again_ms && reasons.length === earlier.length) return [];
  return [{ lead_id, state: 'waiting', reasons, walk_again_at: again === null ? null : later(again, 0) }];
}

async function sendOffers(ctx: Context, trx: Trx, drafts: OfferDraft[]): Promise<void> {
  const ids = await insertOffers(trx, drafts, ctx.settings.OFFER_SECONDS);
  const offers = await withVisits(trx, await findOffers(trx, ids));
  const pushes = offers.map((offer) => ({ ...offer, content: offerPush(offer) }));
  await queuePushes(ctx, trx, pushes);
  await publish(trx, [
    ...offers.map((offer) => event(offer.agent_id, 'offer.new', offer)),
    signal('offer.made'),
  ]);
}

async function carryOut(ctx: Context, trx: Trx, view: QueueView, walks: Walk[]): Promise<void> {
  const outcomes = walks.flatMap((walk) => outcomeOf(ctx, view, walk));
  await recordPass(trx, {
    outcomes,
    skips: walks.flatMap(({ skips }) => skips),
    recheckIds: view.recheck_ids,
  });
  const drafts = walks.flatMap(({ lead, taker }) =>
    taker ? [{ lead_id: lead.id, agent_id: taker.agent.id, ...taker.drive }] : [],
  );
  if (drafts.length) await sendOffers(ctx, trx, drafts);
  else if (outcomes.length) await publish(trx, [signal('offer.made')]);
}

/**
 * Offers every lead that someone can take. The router is asked between transactions, and the plan is
 * then made afresh under the lock, so no offer rests on a queue that changed in the meantime.
 */
export async function dispatchLeads(ctx: Context): Promise<void> {
  if (!(await hasDispatchWork(ctx.db))) return;
  const times = new DriveTimes(ctx.routing);
  let spare = FIRST_SPARE_AGENTS;
  let lookAhead = FIRST_LOOK_AHEAD;

  async function attempt(trx: Trx): Promise<Trip[]> {
    await lockQueue(trx);
    for (;;) {
      const view = await viewQueue(trx, spare);
      const { walks, untimed, tooShallow } = planOffers(view, times, lookAhead);
      const takers = walks.flatMap(({ taker }) => taker?.agent ?? []);
      if (tooShallow) spare = view.depth * 8;
      else if (untimed.length) return untimed;
      else if (await lockUnchanged(trx, takers)) return carryOut(ctx, trx, view, walks).then(() => []);
    }
  }

  for (let untimed; (untimed = await transact(ctx.db, attempt)).length;) {
    await times.learn(untimed);
    lookAhead = Math.min(lookAhead * 3, MOST_LOOK_AHEAD);
  }
}
