import { type Insertable, type Selectable, sql } from 'kysely';
import { NOW } from './clock';
import type { Db, Tables, Trx } from './tables';

export type BuyerRow = Selectable<Tables['buyers']>;

/** Undefined when a platform buyer already has this phone. */
export function insertBuyer(db: Db, buyer: Insertable<Tables['buyers']>): Promise<BuyerRow | undefined> {
  return db
    .insertInto('buyers')
    .values(buyer)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function markQualified(db: Db, id: string): Promise<BuyerRow | undefined> {
  return db
    .updateTable('buyers')
    .set({ qualified_at: sql`coalesce(qualified_at, ${NOW})` })
    .where('id', '=', id)
    .where('source', '=', 'platform')
    .returningAll()
    .executeTakeFirst();
}

export function sharePlatformBuyer(trx: Trx, id: string): Promise<BuyerRow | undefined> {
  return trx
    .selectFrom('buyers')
    .selectAll()
    .where('id', '=', id)
    .where('source', '=', 'platform')
    .forShare()
    .executeTakeFirst();
}

/** Holds the project until the transaction ends, so that taking its verification back cannot miss a new lead. */
export function shareProject(
  trx: Trx,
  id: string,
): Promise<
  Pick<Selectable<Tables['projects']>, 'id' | 'verified' | 'configurations' | 'commission_bp'> | undefined
> {
  return trx
    .selectFrom('projects')
    .select(['id', 'verified', 'configurations', 'commission_bp'])
    .where('id', '=', id)
    .forShare()
    .executeTakeFirst();
}
