import { type RawBuilder, sql } from 'kysely';
import type { Db } from './tables';

/**
 * The one clock, read once a statement. Where a deadline decides, lock the rows in an earlier statement.
 * The planner cannot see its value, so a search for what is due needs an `order by` to stay on its index.
 */
export const NOW = sql<string>`(select app_now())`;

/** The clock as it stood at an earlier `performance.now()` of this process. */
export function clockAt(moment: number): RawBuilder<string> {
  const elapsed = sql`${performance.now() - moment}::float8 * interval '1 millisecond'`;
  return sql`(select date_trunc('milliseconds', coalesce(frozen_at, clock_timestamp() + shift - ${elapsed})) from clock)`;
}

export async function readClock(db: Db): Promise<string> {
  return (await db.selectNoFrom(NOW.as('now')).executeTakeFirstOrThrow()).now;
}
