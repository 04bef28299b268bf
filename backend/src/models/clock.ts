import { sql } from 'kysely';
import type { Db } from './tables';

/** The one clock, read once a statement. Where a deadline decides, lock the rows in an earlier statement. */
export const NOW = sql<string>`(select app_now())`;

export async function readClock(db: Db): Promise<string> {
  const { now } = await db.selectNoFrom(NOW.as('now')).executeTakeFirstOrThrow();
  return now;
}
