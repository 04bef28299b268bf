import { describeError } from '../config/log';
import type { Context } from '../context';
import { commitWithOutbox } from './outbox';
import type { Db, Trx } from './tables';

const UNIQUE_VIOLATION = '23505';
const [DEADLOCK, LOCK_TIMEOUT] = ['40P01', '55P03'];
/** Longer than a frozen process can hold a lock, and shorter than a client waits. */
const RETRY_FOR_MS = 8000;

export function sqlState(error: unknown): string | undefined {
  return (error as { code?: string } | null)?.code;
}

export function violates(error: unknown, uniqueIndex: string): boolean {
  return (
    sqlState(error) === UNIQUE_VIOLATION && (error as { constraint?: string }).constraint === uniqueIndex
  );
}

export function isLockConflict(error: unknown): boolean {
  return sqlState(error) === DEADLOCK || sqlState(error) === LOCK_TIMEOUT;
}

/**
 * Runs `work` in a transaction, and again if it cannot get a lock. Inside it, use only `trx` and call no
 * gateway: the embedded database has one connection.
 */
export async function transact<Result>(ctx: Context, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  const giveUpAt = performance.now() + RETRY_FOR_MS;
  for (let attempt = 1; ; attempt++) {
    try {
      return await commitWithOutbox(ctx.db, (trx) => work(Object.assign(trx, { ctx })));
    } catch (error) {
      if (!isLockConflict(error) || performance.now() > giveUpAt) throw error;
      ctx.log.warn('transaction retried', { attempt, ...describeError(error) });
    }
  }
}

/** Runs reads that must agree with each other, on one snapshot. */
export function readConsistently<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
