import { type RawBuilder, sql } from 'kysely';

/** Hides the list's length from the planner, which would plan afresh for each short one and scan the table for a long one. */
export function idList(ids: string[]): RawBuilder<string[]> {
  return sql`(select ${ids}::uuid[])::uuid[]`;
}

/** Ignores case. Unlike `ilike`, it gives % and _ no meaning, and knows É whatever the database's locale. */
export function contains(text: RawBuilder<unknown>, typed: string): RawBuilder<boolean> {
  const wanted = typed.toLowerCase();
  const accented = [...wanted].filter((letter) => letter > '~' && letter.toUpperCase().length === 1).join('');
  const folded = accented
    ? sql`translate(lower(${text}), ${accented.toUpperCase()}, ${accented})`
    : sql`lower(${text})`;
  return sql`strpos(${folded}, ${wanted}) > 0`;
}

export function hasId(column: string, ids: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${idList(ids)})`;
}

/** `txid` holds the transaction that wrote a row. Ids commit out of order, so "after the last id" would lose rows. */
export function committedSince(snapshot: string | null): RawBuilder<boolean> {
  const earlier = sql`${snapshot}::text::pg_snapshot`;
  return sql`txid >= pg_snapshot_xmin(${earlier}) and txid < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(txid, ${earlier})`;
}

/** Each word of a search is found somewhere. */
export function everyWord(
  typed: string,
  isFound: (word: string) => RawBuilder<unknown>,
): RawBuilder<boolean> {
  const words = typed.split(/\s+/).filter(Boolean);
  return sql`${sql.join([sql`true`, ...words.map((word) => sql`(${isFound(word)})`)], sql` and `)}`;
}

/** The row that `column` points to has `word` in its name. */
export function pointsToName(
  column: string,
  table: 'agents' | 'projects',
  word: string,
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} in (select id from ${sql.table(table)} where ${contains(sql`name`, word)})`;
}
