import { later, millis, MINUTE } from '@rel/domain/rules/ist';
import { offerPush } from '@rel/domain/rules/offerText';
import type { Context } from '../../context';
import { event, publish, signal, transact, type Trx } from '../../database';
import {
  hasDispatchWork,
  type LeadOutcome,
  lockQueue,
  lockUnchanged,
  type QueueView,
  RECHECKS_WORTH_CLEARING,
  recordPass,
  viewQueue,
} from '../../models/queue/dispatches';
import { findOffers } from '../../models/queue/offers';
import { queuePushes } from '../accounts';
import { DriveTimes, type Trip } from './driveTimes';
import { planOffers, type Walk } from './matching';
import { withVisits } from './offerViews';

const FIRST_SPARE_AGENTS = 24;
const FIRST_LOOK_AHEAD = 5;
const MAX_LOOK_AHEAD = 400;
const WALK_AGAIN_AFTER = { failedRouting: MINUTE, routing: 10 * MINUTE };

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

async function carryOut(ctx: Context, trx: Trx, view: QueueView, walks: Walk[]): Promise<void> {
  const pass = {
    outcomes: walks.flatMap((walk) => outcomeOf(ctx, view, walk)),
    skips: walks.flatMap(({ skips }) => skips),
    offers: walks.flatMap(({ lead, taker }) =>
      taker ? [{ lead_id: lead.id, agent_id: taker.agent.id, ...taker.drive }] : [],
    ),
    recheckIds: view.recheck_ids,
  };
  const ids = await recordPass(trx, pass, ctx.settings.OFFER_SECONDS);
  if (!pass.outcomes.length) return;
  const offers = ids.length ? (await findOffers(trx, ids)).map(withVisits) : [];
  const pushes = offers.map((offer) => ({ ...offer, content: offerPush(offer) }));
  await queuePushes(ctx, trx, pushes);
  await publish(trx, [
    ...offers.map((offer) => event(offer.agent_id, 'offer.new', offer)),
    signal('offers.changed'),
  ]);
}

/**
 * For the holder of the queue's lock. Offers every lead that someone can take, or else changes nothing
 * and returns the trips that must be timed first.
 */
export async function makeOffers(
  ctx: Context,
  trx: Trx,
  times = new DriveTimes(ctx.routing),
  lookAhead = FIRST_LOOK_AHEAD,
): Promise<Trip[]> {
  for (let spare = FIRST_SPARE_AGENTS; ;) {
    const view = await viewQueue(trx, spare);
    if (!view.leads.length && view.recheck_ids.length <= RECHECKS_WORTH_CLEARING) return [];
    const { walks, untimed, tooShallow } = planOffers(view, times, lookAhead);
    const takers = walks.flatMap(({ taker }) => taker?.agent ?? []);
    if (tooShallow) spare = view.depth * 8;
    else if (untimed.length) return untimed;
    else if (await lockUnchanged(trx, takers)) return carryOut(ctx, trx, view, walks).then(() => []);
  }
}

/**
 * The router is asked between transactions, and the plan is then made afresh under the lock, so no
 * offer rests on a queue that changed in the meantime.
 */
export async function dispatchLeads(ctx: Context): Promise<void> {
  if (!(await hasDispatchWork(ctx.db))) return;
  const times = new DriveTimes(ctx.routing);
  for (let lookAhead = FIRST_LOOK_AHEAD; ; lookAhead = Math.min(lookAhead * 3, MAX_LOOK_AHEAD)) {
    const untimed = await transact(ctx, (trx) =>
      lockQueue(trx).then(() => makeOffers(ctx, trx, times, lookAhead)),
    );
    if (!untimed.length) return;
    await times.learn(untimed);
  }
}
