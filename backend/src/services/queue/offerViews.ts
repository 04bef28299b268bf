import { notFound } from '@rel/domain/failure';
import { istDay } from '@rel/domain/rules/ist';
import { lateRisk } from '@rel/domain/rules/queue';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { type BareOffer, findOffers, pageOffers } from '../../models/queue/offers';
import { hideUnverifiedDetails } from '../projects';

/** Adds the rest of the agent's day. */
export function withVisits({ visits, ...offer }: BareOffer): Offer {
  const day = istDay(offer.visit_slot_start);
  const sameDay = (visits ?? []).filter(({ visit_slot_start }) => istDay(visit_slot_start) === day);
  const other_visits = sameDay.map(({ project_id, lat, lng, ...shown }) => shown);
  return { ...offer, other_visits, late_risk: offer.state === 'pending' ? lateRisk(offer, sameDay) : null };
}

export async function describeOffer(db: Db, agentId: string, id: string): Promise<Offer> {
  const [offer] = await findOffers(db, [id]);
  if (offer?.agent_id !== agentId) throw notFound('Offer');
  return hideUnverifiedDetails(db, agentId, withVisits(offer));
}

export async function listOffers(
  ctx: Context,
  agentId: string,
  query: PageQuery & { state: 'pending' | 'all' },
): Promise<Page<Offer>> {
  const page = await pageOffers(ctx.db, agentId, query);
  return { ...page, items: page.items.map(withVisits) };
}
