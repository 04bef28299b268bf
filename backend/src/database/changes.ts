import { type RawBuilder, sql } from 'kysely';

export interface Changes<Row> {
  /** To pass next time. */
  snapshot: string;
  rows: Row[];
}

/** `txid` holds the transaction that wrote a row. Ids commit out of order, so "after the last id" would lose rows. */
export function committedSince(snapshot: string | null): RawBuilder<boolean> {
  const earlier = sql`${snapshot}::text::pg_snapshot`;
  return sql`txid >= pg_snapshot_xmin(${earlier}) and txid < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(txid, ${earlier})`;
}
