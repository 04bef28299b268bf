import { notFound } from '@rel/domain/failure';
import { istDay } from '@rel/domain/rules/ist';
import { lateRisk } from '@rel/domain/rules/queue';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { type BareOffer, findOffers, pageOffers } from '../../models/queue/offers';
import { hideUnverifiedDetails } from '../projects';
import { findTestOffer } from './testOffers';

/** Adds the rest of the agent's day. */
export function withVisits({ visits, traffic, ...offer }: BareOffer): Offer {
  const day = istDay(offer.visit_slot_start);
  const sameDay = (visits ?? []).filter(({ visit_slot_start }) => istDay(visit_slot_start) === day);
  const other_visits = sameDay.map(({ project_id, lat, lng, ...shown }) => shown);
  return {
    ...offer,
    test: false,
    other_visits,
    late_risk: offer.state === 'pending' ? lateRisk(offer, sameDay, traffic) : null,
  };
}

export async function describeOffer(db: Db, agentId: string, id: string): Promise<Offer> {
  const [offer] = await findOffers(db, [id]);
  if (offer?.agent_id === agentId) return hideUnverifiedDetails(db, agentId, withVisits(offer));
  const test = await findTestOffer(db, agentId);
  if (test?.id !== id) throw notFound('Offer');
  return test;
}

/** A test offer is no part of the history, and comes after a real one. */
export async function listOffers(
  ctx: Context,
  agentId: string,
  query: PageQuery & { state: 'pending' | 'all' },
): Promise<Page<Offer>> {
  const page = await pageOffers(ctx.db, agentId, query);
  const items = page.items.map(withVisits);
  const test =
    query.state === 'pending' && items.length < query.limit && (await findTestOffer(ctx.db, agentId));
  return { ...page, items: test ? [...items, test] : items };
}
