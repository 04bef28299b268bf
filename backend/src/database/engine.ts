import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Db, Tables } from '../models/tables';

export const OUTBOX_CHANNEL = 'outbox';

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

export function queryBuilder(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
