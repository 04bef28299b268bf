import { type BuyerState, READINESS_POINTS } from '@rel/domain/rules/buyers';
import type { ReadinessParts, ScoredBuyer } from '@rel/domain/rules/readiness';
import type { PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql, type UpdateObject } from 'kysely';
import { type Db, exists, fetchPage, NOW, rowsOf, type Tables, type Trx } from '../../database';

const BUYER_COLUMNS = [
  'id',
  'version',
  'first_name',
  'masked_ref',
  'budget_max',
  'config_wanted',
  'source',
  'areas',
  'timing',
  'state',
  'set_aside_reason',
  'city',
  'consented_at',
  'consent_withdrawn_at',
  'do_not_call',
  'call_due_at',
  'unanswered_calls',
  'handover_note',
  'created_at',
] as const;

// Written into the statement, so that a prepared plan can use the partial indexes.
const IS_PLATFORM = sql<boolean>`source = 'platform' and erased_at is null`;
const SORTED_NAME = sql<string>`(lower(first_name) collate "C")`;

/** The lowest price in a verified project, by city and configuration. */
export type EntryPrices = Record<string, Record<string, number>>;

// JSON would spell a time in the session's zone.
const iso = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const LAST_ENQUIRY = sql<ScoredBuyer['last_enquiry']>`(
  select json_build_object('source', enquiries.source, 'enquired_at', ${iso('enquired_at')}, 'count', count(*) over ())
  from enquiries where buyer_id = buyers.id order by enquired_at desc, enquiries.id desc limit 1)`;

const CALLER = sql<ScoredBuyer['caller']>`(
  select json_build_object('id', staff_id, 'name', name, 'held_until', ${iso('held_until')})
  from buyer_holds join staff on staff.id = staff_id where buyer_id = buyers.id and held_until > ${NOW})`;

export interface BuyerFilter {
  state?: BuyerState;
  phone_digest?: string;
  masked_ref?: string;
  nameStart?: string;
}

function readinessParts(prices: EntryPrices): Record<keyof ReadinessParts, RawBuilder<number>> {
  const { budgetFits, timing, eachOptionalAnswer } = READINESS_POINTS;
  const timings = Object.entries(timing).map(
    ([name, points]) => sql`when ${sql.lit(name)} then ${sql.lit(points)}`,
  );
  return {
    budget: sql`case when budget_max >= (${JSON.stringify(prices)}::jsonb -> city -> config_wanted)::bigint
      then ${sql.lit(budgetFits)} else 0 end`,
    timing: sql`case timing ${sql.join(timings, sql` `)} else 0 end`,
    answers: sql`${sql.lit(eachOptionalAnswer)} * ((areas <> '{}')::int + (timing is not null)::int)`,
  };
}

/**
 * A budget that fits outweighs all the answers, so each part can be read in the order of an index.
 * With 10,000 new buyers that takes 1.3 ms, and one sort of them all 18 ms.
 */
function byReadiness(prices: EntryPrices): { fits: RawBuilder<boolean>[]; keys: RawBuilder<unknown>[] } {
  const { budget, timing, answers } = readinessParts(prices);
  return {
    fits: [sql`${budget} > 0`, sql`(${budget} = 0) is true`],
    keys: [sql`-(${timing} + ${answers})`, sql`created_at`, sql`id`],
  };
}

function selectScored(db: Db, prices: EntryPrices): SelectQueryBuilder<Tables, 'buyers', ScoredBuyer> {
  const { budget, timing, answers } = readinessParts(prices);
  const parts = sql<ReadinessParts>`json_build_object('budget', ${budget}, 'timing', ${timing}, 'answers', ${answers})`;
  return db
    .selectFrom('buyers')
    .select([...BUYER_COLUMNS, parts.as('parts'), LAST_ENQUIRY.as('last_enquiry'), CALLER.as('caller')])
    .where(IS_PLATFORM);
}

export function pageBuyers(
  db: Db,
  prices: EntryPrices,
  { state, phone_digest, masked_ref, nameStart }: BuyerFilter,
  page: PageQuery,
): Promise<Page<ScoredBuyer>> {
  let query = selectScored(db, prices);
  if (state) query = query.where('state', '=', sql.lit(state));
  if (phone_digest) query = query.where('phone_digest', '=', phone_digest);
  if (masked_ref) query = query.where('masked_ref', '=', masked_ref);
  if (nameStart) {
    const start = sql`lower(${nameStart})`;
    query = query.where(sql<boolean>`${SORTED_NAME} between ${start} and ${start} || chr(1114111)`);
    return fetchPage(query, { keys: [SORTED_NAME, 'id'], direction: 'asc' }, page);
  }
  if (state !== 'new') return fetchPage(query, { keys: ['created_at', 'id'], direction: 'desc' }, page);
  const { fits, keys } = byReadiness(prices);
  return fetchPage(
    fits.map((fit) => query.where(fit)),
    { keys, direction: 'asc' },
    page,
  );
}

/** Locks the new buyer to call next: call-backs by their time, then the rest by readiness. */
export async function lockBestDueBuyer(trx: Trx, prices: EntryPrices): Promise<string | undefined> {
  const due = trx
    .selectFrom('buyers')
    .select('id')
    .where(IS_PLATFORM)
    .where(sql<boolean>`state = 'new' and (call_due_at is null or call_due_at <= ${NOW})`)
    .where(sql<boolean>`id not in (select buyer_id from buyer_holds where held_until > ${NOW})`)
    .limit(1)
    .forNoKeyUpdate();
  const { fits, keys } = byReadiness(prices);
  const queries = [
    due.where(sql<boolean>`call_due_at is not null and unanswered_calls = 0`).orderBy('call_due_at'),
    ...fits.map((fit) => keys.reduce((query, key) => query.orderBy(key), due.where(fit))),
  ];
  for (const query of queries) {
    const best = await query.executeTakeFirst();
    if (best) return best.id;
  }
  return undefined;
}

export function findScoredBuyer(
  db: Db,
  prices: EntryPrices,
  id: string,
): Promise<(ScoredBuyer & { phone_sealed: string }) | undefined> {
  return selectScored(db, prices).select('phone_sealed').where('id', '=', id).executeTakeFirst();
}

export function findBuyer(db: Db, id: string): Promise<PlatformBuyer | undefined> {
  return db
    .selectFrom('buyers')
    .select(BUYER_COLUMNS)
    .where(IS_PLATFORM)
    .where('id', '=', id)
    .executeTakeFirst();
}

export const { find: findBuyerRow, insert: insertBuyer, update: updateBuyer } = rowsOf('buyers');

export type BuyerRow = Selectable<Tables['buyers']>;
export type BuyerChange = UpdateObject<Tables, 'buyers'>;

/** The caller has locked the buyer. */
export function updatePlatformBuyer(db: Db, id: string, change: BuyerChange): Promise<PlatformBuyer> {
  return db
    .updateTable('buyers')
    .set(change)
    .where(IS_PLATFORM)
    .where('id', '=', id)
    .returning(BUYER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function hasVisitOnOffer(db: Db, buyerId: string): Promise<boolean> {
  return exists(db, sql`leads where buyer_id = ${buyerId} and stage = 'offered'`);
}
