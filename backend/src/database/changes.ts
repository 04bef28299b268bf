import { type RawBuilder, sql } from 'kysely';
import type { Db } from './tables';

export interface Changes<Row> {
  /** To pass next time. */
  snapshot: string;
  rows: Row[];
}

/** `column` holds the transaction that wrote a row. Ids commit out of order, so "after the last id" would lose rows. */
export function committedSince(snapshot: string | null, column = 'txid'): RawBuilder<boolean> {
  const [txid, earlier] = [sql.ref(column), sql`${snapshot}::text::pg_snapshot`];
  return sql`${txid} >= pg_snapshot_xmin(${earlier}) and ${txid} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${txid}, ${earlier})`;
}

/**
 * The rows written since an earlier snapshot, or all of them. The next snapshot is taken first, so a
 * write that commits between the two statements is read twice and never missed.
 */
export async function readChanges<Row>(
  db: Db,
  table: 'agents' | 'projects',
  since: string | null,
  select: (changed: RawBuilder<boolean>) => Promise<Row[]>,
): Promise<Changes<Row>> {
  const { snapshot, changes } = await db
    .selectFrom(table)
    .select([sql<string>`pg_current_snapshot()::text`.as('snapshot'), sql<number>`count(*)`.as('changes')])
    .where(committedSince(since))
    .executeTakeFirstOrThrow();
  if (since && !changes) return { snapshot, rows: [] };
  return { snapshot, rows: await select(since ? committedSince(since) : sql`true`) };
}

/** `text` is all that a search may match. */
export interface Listing {
  id: string;
  name: string;
  text: string;
}

export function readListings(
  db: Db,
  table: 'agents' | 'projects',
  columns: string[],
  since: string | null,
): Promise<Changes<Listing>> {
  const text = sql<string>`concat_ws(' ', ${sql.join(columns.map(sql.ref))})`;
  return readChanges(db, table, since, (changed) =>
    db
      .selectFrom(table)
      .select(['id', 'name', text.as('text')])
      .where(changed)
      .execute(),
  );
}
