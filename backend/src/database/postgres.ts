import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { describeError, type Log } from '../config/log';
import { type Engine, PARSERS, queryBuilder } from './engine';

const OUTBOX_CHANNEL = 'outbox';
const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_MS = 500;
const MAX_PREPARED = 600;
const SESSION_OPTIONS = [
  'timezone=UTC',
  // Each takes longer to start than any statement here takes to run.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // A prepared plan is kept, and one that scans a young table would grow slow with it.
  'random_page_cost=1.1',
  // A frozen process loses its locks after this long.
  'idle_in_transaction_session_timeout=5s',
  // Shorter, so that its other connections give up waiting rather than take the lock one after another.
  'lock_timeout=1s',
]
  .map((setting) => `-c ${setting}`)
  .join(' ');

/** No connection could be had, whatever the driver's reason. */
export class DatabaseUnavailable extends Error {}

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once a connection, which is most of a small query's cost. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED)
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    try {
      return await client.query({
        text,
        values,
        name: /^\s*(select|with|insert|update|delete)\b/.test(text) ? statementName(text) : undefined,
      });
    } catch (error) {
      // Classes 08 and 57P are a broken connection and a server that is stopping.
      if (error instanceof pg.DatabaseError && !/^(08|57P)/.test(error.code ?? '')) throw error;
      throw new DatabaseUnavailable((error as Error).message);
    }
  };
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
}

export function openPostgres(connectionString: string, log: Log): Engine {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);
  const connection = {
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
  const pool = new pg.Pool({
    ...connection,
    max: POOL_SIZE,
    idleTimeoutMillis: 0,
    options: SESSION_OPTIONS,
  });
  const warn = (error: unknown): void => void log.warn('database connection lost', describeError(error));
  // Without a listener, a connection that breaks between two queries would end the process.
  pool.on('connect', (client) => client.on('error', warn));
  pool.on('error', () => undefined);

  const connections: PostgresPool = {
    connect: () =>
      pool.connect().then(preparing, (error: Error) => {
        throw new DatabaseUnavailable(error.message);
      }),
    end: () => pool.end(),
  };

  let hints: 'idle' | 'sending' | 'owed' = 'idle';

  /** One at a time, and those wanted meanwhile add up to one more. A lost one only delays the relay. */
  function hintEveryProcess(): void {
    if (hints !== 'idle') return void (hints = 'owed');
    hints = 'sending';
    pool.query(`notify ${OUTBOX_CHANNEL}`, () => {
      const owed = hints === 'owed';
      hints = 'idle';
      if (owed) hintEveryProcess();
    });
  }

  const db = queryBuilder(connections, hintEveryProcess);

  let listener: pg.Client | undefined;
  let closed = false;

  async function listen(onHint: () => void): Promise<void> {
    if (closed) return;
    const client = (listener = new pg.Client(connection));
    client.on('notification', onHint).on('error', warn);
    client.once('end', () => setTimeout(() => void listen(onHint), RELISTEN_MS).unref());
    try {
      await client.connect();
      await client.query(`listen ${OUTBOX_CHANNEL}`);
      onHint();
    } catch {
      await client.end();
    }
  }

  return {
    db,
    listen,
    async close(): Promise<void> {
      closed = true;
      await Promise.all([listener?.end(), db.destroy()]);
    },
  };
}
