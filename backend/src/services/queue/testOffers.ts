import { addDays, HOUR, istDay, istInstant, later, SECOND } from '@rel/domain/rules/ist';
import { AGENT_SHARE_PCT, estimateEarning, LAKH, toBasisPoints } from '@rel/domain/rules/money';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { type Db, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import {
  claimDueTestOffers,
  deleteExpiredTestOffers,
  deleteTestOffer,
  findLiveTestOffer,
  hasDueTestOffers,
  insertTestOffer,
  type TestOfferRow,
} from '../../models/queue/testOffers';
import { lockAgent } from '../accounts';

/** Long enough to lock the phone and put it away. */
const SEND_AFTER = 15 * SECOND;
const SAMPLE_PRICES = {
  price_min: 70 * LAKH,
  price_max: 80 * LAKH,
  commission_pct: 2,
  agent_share_pct: AGENT_SHARE_PCT,
};

function sampleFor({ id, agent_id, sent_at, expires_at, city, lat, lng, now }: TestOfferRow): Offer {
  const visit_slot_start = istInstant(addDays(istDay(sent_at), 1), '11:00');
  const project = { id, lat, lng, name: 'Sample Residency', developer: 'Sample Developers', locality: city };
  return {
    ...{ id, agent_id, sent_at, expires_at, visit_slot_start },
    test: true,
    lead_id: id,
    state: 'pending',
    project: { ...project, score: 80, verified: true, photo: null },
    visit_slot_end: later(visit_slot_start, HOUR),
    drive_minutes: 15,
    drive_approx: true,
    traffic_minutes: 30,
    est_earning: estimateEarning(SAMPLE_PRICES, toBasisPoints(SAMPLE_PRICES.commission_pct)),
    earning_basis: SAMPLE_PRICES,
    config_wanted: '2 BHK',
    budget_max: SAMPLE_PRICES.price_max,
    other_visits: [],
    late_risk: null,
    missed: false,
    decline_reason: null,
    shown_at: null,
    ended_at: null,
    server_time: now,
  };
}

export async function findTestOffer(db: Db, agentId: string): Promise<Offer | undefined> {
  const row = await findLiveTestOffer(db, agentId);
  return row && sampleFor(row);
}

export async function withdrawTestOffer(trx: Trx, agent_id: string): Promise<void> {
  const ended = await deleteTestOffer(trx, agent_id);
  if (ended?.sent_at) await emit(trx, 'test_offer.ended', { id: ended.id, agent_id, state: 'withdrawn' });
}

export function endTestOffer(ctx: Context, agentId: string): Promise<void> {
  return transact(ctx, (trx) => withdrawTestOffer(trx, agentId));
}

export function requestTestOffer(ctx: Context, agentId: string): Promise<{ sends_at: string }> {
  return transact(ctx, async (trx) => {
    await lockAgent(trx, agentId);
    await withdrawTestOffer(trx, agentId);
    const sends_at = later(await readClock(trx), SEND_AFTER);
    await insertTestOffer(trx, agentId, sends_at);
    return { sends_at };
  });
}

/** Sends the test offers that are due, and ends those that have run out. It takes none of the queue's locks. */
export async function runTestOffers(ctx: Context): Promise<void> {
  if (!(await hasDueTestOffers(ctx.db))) return;
  await transact(ctx, async (trx) => {
    for (const ended of await deleteExpiredTestOffers(trx))
      await emit(trx, 'test_offer.ended', { ...ended, state: 'expired' });
    const offers = (await claimDueTestOffers(trx, ctx.settings.OFFER_SECONDS)).map(sampleFor);
    if (offers.length) await emit(trx, 'test_offers.sent', { offers });
  });
}
