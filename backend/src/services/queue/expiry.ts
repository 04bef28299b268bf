import { DAY, later, SECOND } from '@rel/domain/rules/ist';
import { MISSES_TO_SWITCH_OFF } from '@rel/domain/rules/queue';
import type { Context } from '../../context';
import { event, publish, readClock, transact, type Trx } from '../../database';
import { lockQueue, pruneSkips, setDispatchState } from '../../models/queue/dispatches';
import {
  lockOverdueOffers,
  markExpired,
  type OverdueOffer,
  timeToNextDeadline,
} from '../../models/queue/offers';
import { leaveQueue, sendToBack } from '../../models/queue/positions';
import { notify } from '../accounts';
import { makeOffers } from './dispatcher';
import { QUEUE_MOVED, standingChanged } from './offers';

/** A sweep later than this means that the service was down, and the agent could not have answered. */
const SWEPT_IN_TIME = 5 * SECOND;
const RETRY_LOCKED_MS = 2;
const SKIPS_KEPT = 30 * DAY;

function isMiss({ expires_at, now }: OverdueOffer): boolean {
  return now <= later(expires_at, SWEPT_IN_TIME);
}

async function switchOffForMisses(ctx: Context, trx: Trx, agent_id: string): Promise<void> {
  await leaveQueue(trx, agent_id, 'misses');
  await notify(ctx, trx, {
    agent_id,
    kind: 'queue',
    title: 'Taking leads was switched off',
    body: 'Three offers in a row ran out without an answer. Switch it on again when you are free.',
  });
}

async function sweep(ctx: Context, trx: Trx): Promise<boolean> {
  await lockQueue(trx);
  const overdue = await lockOverdueOffers(trx);
  if (!overdue.length) return false;
  const missed = overdue.filter(isMiss);
  await markExpired(
    trx,
    overdue.map(({ id }) => id),
    missed.map(({ id }) => id),
  );
  await sendToBack(
    trx,
    overdue.map((offer) => ({ id: offer.agent_id, misses: offer.misses + Number(isMiss(offer)) })),
  );
  await setDispatchState(
    trx,
    overdue.map(({ lead_id }) => lead_id),
    'ready',
  );
  const news = overdue.flatMap(({ id, agent_id }) => [
    event(agent_id, 'offer.expired', { id }),
    standingChanged(agent_id),
  ]);
  await publish(trx, [...news, ...QUEUE_MOVED]);
  for (const { agent_id, misses, taking_leads } of missed)
    if (taking_leads && misses + 1 >= MISSES_TO_SWITCH_OFF) await switchOffForMisses(ctx, trx, agent_id);
  // In the same commit, unless the router is needed: then the dispatcher takes over.
  await makeOffers(ctx, trx);
  return true;
}

/** Expires what is overdue, and returns the milliseconds until that is worth doing again. */
export async function expireOffers(ctx: Context): Promise<number | undefined> {
  const left = await timeToNextDeadline(ctx.db);
  if (left === null) return undefined;
  if (left >= 0) return left + 1;
  return (await transact(ctx, (trx) => sweep(ctx, trx))) ? 0 : RETRY_LOCKED_MS;
}

export async function forgetOldSkips(ctx: Context): Promise<void> {
  await pruneSkips(ctx.db, later(await readClock(ctx.db), -SKIPS_KEPT));
}
