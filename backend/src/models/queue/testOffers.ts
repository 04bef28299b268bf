import type { Point } from '@rel/domain/rules/geo';
import { sql } from 'kysely';
import { type Db, exists, NOW, type Trx } from '../../database';

/** One that has been sent, with the middle of its agent's city. */
export interface TestOfferRow extends Point {
  id: string;
  agent_id: string;
  sent_at: string;
  expires_at: string;
  city: string;
  now: string;
}

const COLUMNS = sql`test_offers.id, agent_id, sent_at, expires_at, city, cities.lat, cities.lng, ${NOW} as now`;
const OF_AGENT = sql`agents.id = agent_id and cities.name = city`;
/** It waits while its agent holds a real offer, so that it never rings over one. */
const IS_DUE = sql`sent_at is null and sends_at <= ${NOW}
  and (select true from offers where agent_id = test_offers.agent_id and state = 'pending') is null`;
const IS_OVER = sql<boolean>`expires_at < ${NOW}`;

/** For a query on `agents`. */
export const HAS_TEST_OFFER = sql<boolean>`exists (select from test_offers where agent_id = agents.id and expires_at >= ${NOW})`;

export async function insertTestOffer(trx: Trx, agent_id: string, sends_at: string): Promise<void> {
  await trx.insertInto('test_offers').values({ agent_id, sends_at }).execute();
}

export function deleteTestOffer(
  trx: Trx,
  agentId: string,
): Promise<{ id: string; sent_at: string | null } | undefined> {
  return trx
    .deleteFrom('test_offers')
    .where('agent_id', '=', agentId)
    .returning(['id', 'sent_at'])
    .executeTakeFirst();
}

export async function findLiveTestOffer(db: Db, agentId: string): Promise<TestOfferRow | undefined> {
  const { rows } = await sql<TestOfferRow>`select ${COLUMNS} from test_offers, agents, cities
    where agent_id = ${agentId} and expires_at >= ${NOW} and ${OF_AGENT}`.execute(db);
  return rows[0];
}

export function hasDueTestOffers(db: Db): Promise<boolean> {
  return exists(db, sql`test_offers where (${IS_DUE}) or ${IS_OVER}`);
}

/** Each is returned to one process only. */
export async function claimDueTestOffers(trx: Trx, offerSeconds: number): Promise<TestOfferRow[]> {
  const { rows } = await sql<TestOfferRow>`
    with moment as materialized (select app_now() as now)
    update test_offers set sent_at = moment.now, expires_at = moment.now + ${offerSeconds}::int * interval '1 second'
    from moment, agents, cities where ${IS_DUE} and ${OF_AGENT} returning ${COLUMNS}`.execute(trx);
  return rows;
}

export function deleteExpiredTestOffers(trx: Trx): Promise<{ id: string; agent_id: string }[]> {
  return trx.deleteFrom('test_offers').where(IS_OVER).returning(['id', 'agent_id']).execute();
}
