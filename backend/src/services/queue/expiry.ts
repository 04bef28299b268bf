import { DAY, later, millis, SECOND } from '@rel/domain/rules/ist';
import { withinOfferHours } from '@rel/domain/rules/offerHours';
import { MISSES_TO_SWITCH_OFF } from '@rel/domain/rules/queue';
import type { Context } from '../../context';
import { readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { lockQueue, pruneSkips, setDispatchState } from '../../models/queue/dispatches';
import {
  lockOverdueOffers,
  markExpired,
  type OverdueOffer,
  timeToNextDeadline,
} from '../../models/queue/offers';
import { sendToBack } from '../../models/queue/positions';
import { makeOffers } from './dispatcher';
import { DriveTimes } from './driveTimes';
import { leaveQueue } from './withdrawals';

/** A sweep later than this means that the service was down, and the agent could not have answered. */
const SWEPT_IN_TIME = 5 * SECOND;
const LONGEST_RETRY_MS = 250;
const SKIPS_KEPT = 30 * DAY;

function isAfterHours({ offer_hours, expires_at }: OverdueOffer): boolean {
  return !withinOfferHours(offer_hours, expires_at);
}

function isMiss(offer: OverdueOffer): boolean {
  return offer.now <= later(offer.expires_at, SWEPT_IN_TIME) && !isAfterHours(offer);
}

async function sweep(trx: Trx): Promise<boolean> {
  await lockQueue(trx);
  const offers = (await lockOverdueOffers(trx)).filter(
    ({ id, now, expires_at }) => !trx.ctx.answers.cameInTime(id, millis(now) - millis(expires_at)),
  );
  if (!offers.length) return false;
  const missed = offers.filter(isMiss);
  await markExpired(
    trx,
    offers.map(({ id }) => id),
    missed.map(({ id }) => id),
    offers.filter(isAfterHours).map(({ id }) => id),
  );
  await sendToBack(
    trx,
    offers.map((offer) => ({ id: offer.agent_id, misses: offer.misses + Number(isMiss(offer)) })),
  );
  await setDispatchState(
    trx,
    offers.map(({ lead_id }) => lead_id),
    'ready',
  );
  await emit(trx, 'offers.expired', { offers });
  for (const { agent_id, misses } of missed)
    if (misses + 1 >= MISSES_TO_SWITCH_OFF) await leaveQueue(trx, agent_id, 'misses');
  // In the same commit, unless the router is needed: then the dispatcher takes over.
  await makeOffers(trx, 'ready', new DriveTimes(trx.ctx.routing));
  return true;
}

/** Expires what is overdue, and returns the milliseconds until that is worth doing again. */
export async function expireOffers(ctx: Context): Promise<number | undefined> {
  const left = await timeToNextDeadline(ctx.db);
  if (left === null) return undefined;
  if (left >= 0) return left + 1;
  if (await transact(ctx, (trx) => sweep(trx))) return 0;
  // Its agent is answering, or their row is locked. The longer that lasts, the less often it is worth a look.
  return Math.min(-left, LONGEST_RETRY_MS);
}

export async function forgetOldSkips(ctx: Context): Promise<void> {
  await pruneSkips(ctx.db, later(await readClock(ctx.db), -SKIPS_KEPT));
}
