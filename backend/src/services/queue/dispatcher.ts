import { later, millis, MINUTE } from '@rel/domain/rules/ist';
import { trafficMinutes } from '@rel/domain/rules/traffic';
import type { Context, TrxContext } from '../../context';
import { transact, type Trx } from '../../database';
import { emit } from '../../events';
import { hasRecheck, insertRechecks, lockQueue } from '../../models/queue/dispatches';
import { findOffers } from '../../models/queue/offers';
import {
  type Candidate,
  hasDispatchWork,
  type LeadOutcome,
  type OfferDraft,
  type PassScope,
  type QueueView,
  RECHECKS_PER_PASS,
  recordPass,
  viewQueue,
} from '../../models/queue/passes';
import { DriveTimes, type Trip } from './driveTimes';
import { planOffers, type Walk } from './matching';
import { withVisits } from './offerViews';
import { lockTakers } from './takers';

const FIRST_SPARE_AGENTS = 24;
const FIRST_LOOK_AHEAD = 5;
const MAX_LOOK_AHEAD = 400;
/** With more leads waiting than this, new visits do not wait for them to be weighed. */
const FEW_WAITING = 20;
const WALK_AGAIN_AFTER = { failedRouting: MINUTE, routing: 10 * MINUTE };

/** Routed times change with traffic, so check again later. Straight-line times don't. */
function walkAgainMs(ctx: TrxContext, { lead, estimated }: Walk, now: string): number | null {
  if (ctx.routing.status() === 'absent') return null;
  const due = millis(now) + (estimated ? WALK_AGAIN_AFTER.failedRouting : WALK_AGAIN_AFTER.routing);
  return lead.whole_queue ? due : Math.min(due, lead.walk_again_ms ?? due);
}

/** None for a waiting lead about which the walk found nothing new. */
function outcomeOf(ctx: TrxContext, view: QueueView, walk: Walk): LeadOutcome[] {
  const { id: lead_id, whole_queue, reasons: earlier, walk_again_ms } = walk.lead;
  if (walk.taker) return [{ lead_id, state: 'offering', reasons: [], walk_again_at: null }];
  const reasons = [...new Set([...(whole_queue ? [] : earlier), ...walk.reasons])];
  const again = walkAgainMs(ctx, walk, view.now);
  if (!whole_queue && again === walk_again_ms && reasons.length === earlier.length && !walk.skips.length)
    return [];
  return [{ lead_id, state: 'waiting', reasons, walk_again_at: again === null ? null : later(again, 0) }];
}

function draftOf(view: QueueView, { lead, taker }: Walk): OfferDraft[] {
  if (!taker) return [];
  const { agent, drive } = taker;
  const likely = trafficMinutes(view.cities[lead.city]?.traffic ?? null, agent, lead.project, lead.starts_ms);
  // The router knows of detours that a straight line hides, and traffic never beats its empty roads.
  const traffic_minutes = drive.drive_approx ? likely : Math.max(likely, drive.drive_minutes);
  return [{ lead_id: lead.id, agent_id: agent.id, ...drive, traffic_minutes }];
}

async function sendOffers(trx: Trx, view: QueueView, walks: Walk[]): Promise<void> {
  const pass = {
    outcomes: walks.flatMap((walk) => outcomeOf(trx.ctx, view, walk)),
    skips: walks.flatMap(({ skips }) => skips),
    offers: walks.flatMap((walk) => draftOf(view, walk)),
    recheckIds: view.recheck_ids,
  };
  const ids = await recordPass(trx, pass, trx.ctx.settings.OFFER_SECONDS);
  if (!pass.outcomes.length) return;
  const offers = ids.length ? (await findOffers(trx, ids)).map(withVisits) : [];
  await emit(trx, 'leads.dispatched', {
    offers,
    skipped_agent_ids: pass.skips.map(({ agent_id }) => agent_id),
  });
}

/** Whether a waiting lead, whose slot may be earlier, could now have one of these agents. */
async function waitingLeadsCompete(trx: Trx, view: QueueView, takers: Candidate[]): Promise<boolean> {
  if (!takers.length || !view.waiting_leads || view.waiting_leads > FEW_WAITING) return false;
  return (
    view.walk_again_due ||
    hasRecheck(
      trx,
      takers.map(({ id }) => id),
    )
  );
}

/**
 * For the holder of the queue's lock. Offers every lead that someone can take, or else changes nothing
 * and returns the trips that must be timed first.
 */
export async function makeOffers(
  trx: Trx,
  scope: PassScope,
  times: DriveTimes,
  lookAhead = FIRST_LOOK_AHEAD,
): Promise<Trip[]> {
  const stuck = new Set<string>();
  let spare = FIRST_SPARE_AGENTS;
  for (;;) {
    const view = await viewQueue(trx, spare, scope);
    const { walks, untimed, tooShallow } = planOffers(view, times, lookAhead, stuck);
    const takers = walks.flatMap(({ taker }) => taker?.agent ?? []);

    if (tooShallow) {
      spare *= 8;
      continue;
    }
    if (untimed.length) return untimed;
    if (scope === 'ready' && (await waitingLeadsCompete(trx, view, takers))) {
      scope = 'all';
      continue;
    }
    if (!(await lockTakers(trx, takers, stuck))) continue;

    await sendOffers(trx, view, walks);
    if (stuck.size) await insertRechecks(trx, [...stuck]);
    return [];
  }
}

/**
 * One pass, if there is work for it. The router is asked between transactions, and the plan is then made
 * afresh under the lock, so no offer rests on a queue that changed in the meantime.
 */
export async function dispatchLeads(ctx: Context, scope: PassScope = 'ready'): Promise<boolean> {
  if (!(await hasDispatchWork(ctx.db, scope))) return false;
  const times = new DriveTimes(ctx.routing);
  // Waiting leads have usually been through the front of the queue, so they ask for more at once.
  let lookAhead = scope === 'all' ? RECHECKS_PER_PASS : FIRST_LOOK_AHEAD;
  for (; ; lookAhead = Math.min(lookAhead * 3, MAX_LOOK_AHEAD)) {
    const untimed = await transact(ctx, (trx) =>
      lockQueue(trx).then(() => makeOffers(trx, scope, times, lookAhead)),
    );
    if (!untimed.length) return true;
    await times.learn(untimed);
  }
}
