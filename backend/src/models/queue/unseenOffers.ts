import { sql } from 'kysely';
import { NOW, type Trx } from '../../database';
import { IS_PENDING } from './offers';

export interface UnseenOffer {
  id: string;
  phone: string;
  project_name: string;
  est_earning: number;
  seconds_left: number;
}

/**
 * Pending offers that no device has acknowledged, and that have no text yet. It never waits: an offer that
 * is being answered or withdrawn just now is left for the next look.
 */
export async function lockUnseenOffers(trx: Trx, ageMs: number, leftMs: number): Promise<UnseenOffer[]> {
  const { rows } = await sql<UnseenOffer>`
    select offers.id, agents.phone, projects.name as project_name, est_earning,
      floor(extract(epoch from expires_at - ${NOW}))::int as seconds_left
    from offers
      join agents on agents.id = offers.agent_id
      join leads on leads.id = offers.lead_id
      join projects on projects.id = leads.project_id
    where ${IS_PENDING} and shown_at is null
      and sent_at <= ${NOW} - ${ageMs}::int * interval '1 millisecond'
      and expires_at >= ${NOW} + ${leftMs}::int * interval '1 millisecond'
      and not exists (select from texts where offer_id = offers.id)
    order by expires_at
    for no key update of offers, agents skip locked`.execute(trx);
  return rows;
}
