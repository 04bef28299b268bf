import { type BuyerState, READINESS_POINTS } from '@rel/domain/rules/buyers';
import type { ReadinessParts, ScoredBuyer } from '@rel/domain/rules/readiness';
import type { PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql, type UpdateObject } from 'kysely';
import { type Db, exists, fetchPage, NOW, rowsOf, type Tables } from '../../database';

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
  'consented_at',
  'created_at',
] as const;

// Written into the statement, so that a prepared plan can use the partial indexes.
const IS_PLATFORM = sql<boolean>`source = 'platform'`;
const SORTED_NAME = sql<string>`(lower(first_name) collate "C")`;

/** The lowest price in a verified project, by configuration. */
export type EntryPrices = Record<string, number>;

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
    budget: sql`case when budget_max >= (${JSON.stringify(prices)}::jsonb -> config_wanted)::bigint
      then ${sql.lit(budgetFits)} else 0 end`,
    timing: sql`case timing ${sql.join(timings, sql` `)} else 0 end`,
    answers: sql`${sql.lit(eachOptionalAnswer)} * ((areas <> '{}')::int + (timing is not null)::int)`,
  };
}

function selectScored(db: Db, prices: EntryPrices): SelectQueryBuilder<Tables, 'buyers', ScoredBuyer> {
  const { budget, timing, answers } = readinessParts(prices);
  const parts = sql<ReadinessParts>`json_build_object('budget', ${budget}, 'timing', ${timing}, 'answers', ${answers})`;
  return db
    .selectFrom('buyers')
    .select([...BUYER_COLUMNS, parts.as('parts')])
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
  // A budget that fits outweighs all the answers, so each part can be read in the order of an index.
  // With 10,000 new buyers that takes 1.3 ms, and one sort of them all 18 ms.
  const { budget, timing, answers } = readinessParts(prices);
  const parts = [sql<boolean>`${budget} > 0`, sql<boolean>`(${budget} = 0) is true`].map((fit) =>
    query.where(fit),
  );
  return fetchPage(
    parts,
    { keys: [sql`-(${timing} + ${answers})`, 'created_at', 'id'], direction: 'asc' },
    page,
  );
}

export function findScoredBuyer(
  db: Db,
  prices: EntryPrices,
  id: string,
): Promise<(ScoredBuyer & { phone_sealed: string }) | undefined> {
  return selectScored(db, prices).select('phone_sealed').where('id', '=', id).executeTakeFirst();
}

export function findBuyer(
  db: Db,
  id: string,
): Promise<(PlatformBuyer & { phone_sealed: string }) | undefined> {
  return db
    .selectFrom('buyers')
    .select([...BUYER_COLUMNS, 'phone_sealed'])
    .where(IS_PLATFORM)
    .where('id', '=', id)
    .executeTakeFirst();
}

type BuyerDraft = Omit<Insertable<Tables['buyers']>, 'source'>;

/** Gives nothing if the phone has a platform buyer already. */
export function insertPlatformBuyer(
  db: Db,
  buyer: BuyerDraft,
  consented: boolean,
): Promise<PlatformBuyer | undefined> {
  return db
    .insertInto('buyers')
    .values({ ...buyer, source: 'platform', consented_at: consented ? NOW : null })
    .onConflict((conflict) => conflict.doNothing())
    .returning(BUYER_COLUMNS)
    .executeTakeFirst();
}

export const { insert: insertBuyer, update: updateBuyer } = rowsOf('buyers');

export type BuyerChange = UpdateObject<Tables, 'buyers'>;

export function updatePlatformBuyer(
  db: Db,
  id: string,
  change: BuyerChange,
): Promise<PlatformBuyer | undefined> {
  return db
    .updateTable('buyers')
    .set(change)
    .where(IS_PLATFORM)
    .where('id', '=', id)
    .returning(BUYER_COLUMNS)
    .executeTakeFirst();
}

export function hasVisitOnOffer(db: Db, buyerId: string): Promise<boolean> {
  return exists(db, sql`leads where buyer_id = ${buyerId} and stage = 'offered'`);
}
