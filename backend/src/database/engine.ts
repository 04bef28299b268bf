import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Db, Tables } from '../models/tables';

const PUBLISHING = 'insert into outbox';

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
 * Calls `onPublished` once a connection that wrote to the outbox is given back, which is after its
 * commit. A NOTIFY inside the transaction would hold a server-wide lock through the disk sync, and so
 * make all such commits go one at a time.
 */
export function queryBuilder(pool: PostgresPool, onPublished: () => void): Db {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let published = false;
    const query = (text: string, values: unknown[]): Promise<unknown> => {
      published ||= text.startsWith(PUBLISHING);
      return client.query(text, values);
    };
    const release = (): void => {
      client.release();
      if (published) onPublished();
    };
    return { query, release } as PostgresPoolClient;
  }
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }) });
}
