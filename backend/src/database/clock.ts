import { sql } from 'kysely';
import { compiledOnce } from './compiledOnce';
import type { Db } from './tables';

/**
 * The one clock, read once a statement. Where a deadline decides, lock the rows in an earlier statement.
 * The planner cannot see its value, so a search for what is due needs an `order by` to stay on its index.
 */
export const NOW = sql<string>`(select app_now())`;

const selectNow = compiledOnce((db) => db.selectNoFrom(NOW.as('now')));

export async function readClock(db: Db): Promise<string> {
  return (await selectNow(db, {}))[0]?.now as string;
}
