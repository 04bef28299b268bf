import { sql } from 'kysely';
import { commitWithOutbox } from './outbox';
import type { Db, Trx } from './tables';

const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';
const ATTEMPTS = 4;

export function sqlState(error: unknown): string | undefined {
  return (error as { code?: string } | null)?.code;
}

export function violates(error: unknown, uniqueIndex: string): boolean {
  return (
    sqlState(error) === UNIQUE_VIOLATION && (error as { constraint?: string }).constraint === uniqueIndex
  );
}

/**
 * Runs `work` in a transaction, again if it loses a deadlock. Inside it, use only `trx` and call no
 * gateway: the embedded database has one connection.
 */
export async function transact<Result>(db: Db, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await commitWithOutbox(db, work);
    } catch (error) {
      if (sqlState(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

/** Makes transactions that name the same thing take turns, also where it has no row yet. */
export async function takeTurn(trx: Trx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}
