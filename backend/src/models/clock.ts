import { sql } from 'kysely';
import type { Db } from './tables';

/**
 * The one clock, read once a statement. Where a deadline decides, lock the rows in an earlier statement.
 * The planner cannot see its value, so a search for what is due needs an `order by` to stay on its index.
 */
export const NOW = sql<string>`(select app_now())`;

export async function readClock(db: Db): Promise<string> {
  const { now } = await db.selectNoFrom(NOW.as('now')).executeTakeFirstOrThrow();
  return now;
}
