import type { Reply } from '@rel/domain/api/contract';
import { notFound } from '@rel/domain/failure';
import { istDay } from '@rel/domain/ist';
import { lateRisk } from '@rel/domain/queue';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Context } from '../context';
import { type BareOffer, findOffers, listComingVisits, pageOffers } from '../models/offers';
import type { Db } from '../models/tables';
import { pageTurns } from '../models/turns';

/** Adds to each pending offer the rest of that agent's day. */
export async function withVisits(db: Db, offers: BareOffer[]): Promise<Offer[]> {
  const agentIds = offers.filter(({ state }) => state === 'pending').map(({ agent_id }) => agent_id);
  const visits = agentIds.length ? await listComingVisits(db, agentIds) : [];
  return offers.map((offer) => {
    if (offer.state !== 'pending') return { ...offer, other_visits: [], late_risk: null };
    const sameDay = visits.filter(
      (visit) =>
        visit.agent_id === offer.agent_id &&
        istDay(visit.visit_slot_start) === istDay(offer.visit_slot_start),
    );
    const other_visits = sameDay.map(({ project_name, visit_slot_start, visit_slot_end }) => ({
      project_name,
      visit_slot_start,
      visit_slot_end,
    }));
    return { ...offer, other_visits, late_risk: lateRisk(offer, sameDay) };
  });
}

export async function describeOffer(db: Db, agentId: string, id: string): Promise<Offer> {
  const own = (await findOffers(db, [id])).filter(({ agent_id }) => agent_id === agentId);
  const [offer] = await withVisits(db, own);
  if (!offer) throw notFound('Offer');
  return offer;
}

export async function listOffers(
  ctx: Context,
  agentId: string,
  query: PageQuery & { state: 'pending' | 'all' },
): Promise<Page<Offer>> {
  const page = await pageOffers(ctx.db, agentId, query);
  return { ...page, items: await withVisits(ctx.db, page.items) };
}

export function listTurns(ctx: Context, agentId: string, page: PageQuery): Promise<Reply<'GET /me/turns'>> {
  return pageTurns(ctx.db, agentId, page);
}
