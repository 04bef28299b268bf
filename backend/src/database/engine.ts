import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import { isLocal, watchPublished } from './outbox';
import type { Db, Tables } from './tables';

/** These only make a screen or a job look again, so those of a moment share one hint. */
const UNHURRIED = ['data.stale', 'queue.moved'];
const UNHURRIED_MS = 25;

/** A database, embedded or not. */
export interface Engine {
  db: Db;
  /** Calls back when the outbox may hold something new. Only a hint: it can be missed. */
  listen(onHint: () => void): Promise<void>;
  close(): Promise<void>;
}

const [INT8, DATE, TIMESTAMPTZ, NUMERIC] = [20, 1082, 1184, 1700];

/** Both drivers give values as the API sends them, so a row needs no mapping. */
export const PARSERS: Record<number, (value: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (value) => value,
  [TIMESTAMPTZ]: (value) => new Date(value).toISOString(),
};

/**
 * Calls `hint` after a commit that wrote to the outbox. A NOTIFY inside the transaction would hold a
 * server-wide lock through the disk sync, and so make all such commits go one at a time.
 */
export function queryBuilder(pool: PostgresPool, hint: () => void): Db {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  let owed: NodeJS.Timeout | undefined;
  function hintNow(): void {
    clearTimeout(owed);
    owed = undefined;
    hint();
  }
  watchPublished(db, (entries) => {
    const stored = entries.filter((entry) => !isLocal(entry));
    if (stored.some(({ type }) => !UNHURRIED.includes(type))) hintNow();
    else if (stored.length) owed ??= setTimeout(hintNow, UNHURRIED_MS).unref();
  });
  return db;
}
