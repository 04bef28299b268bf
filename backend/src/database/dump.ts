import { sql } from 'kysely';
import type { Db } from './tables';

const BATCH_ROWS = 2000;
// Transaction ids mean nothing to another database, so their columns and the outbox are left out.
const TXID_COLUMNS = sql`array['txid', 'standing_txid']`;
const NOT_DATA = ['clock', 'outbox', 'kysely_migration', 'kysely_migration_lock'];

/** What is kept of a row of the table aliased `dumped`. */
export const DUMPED_ROW = sql`(to_jsonb(dumped.*) - ${TXID_COLUMNS})`;

export async function dataTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename::text as name from pg_tables where schemaname = current_schema() order by 1`.execute(db);
  return rows.map(({ name }) => name).filter((name) => !NOT_DATA.includes(name));
}

/** A backup or a restore waits for the disk between its statements, and for locks, as long as that takes. */
export async function liftTimeouts(trx: Db): Promise<void> {
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(trx);
  await sql`set local lock_timeout = 0`.execute(trx);
}

/** The length in bytes of what `dumpRows` gives on the same snapshot. */
export async function dumpSize(trx: Db, table: string): Promise<number> {
  const { rows } = await sql<{ size: number | null }>`
    select sum(length(convert_to(${DUMPED_ROW}::text, 'UTF8')) + 1) as size from ${sql.table(table)} dumped`.execute(
    trx,
  );
  return rows[0]?.size ?? 0;
}

/** A table's rows as lines of JSON. They stay text throughout, so no number or time is rounded. */
export async function* dumpRows(trx: Db, table: string): AsyncGenerator<string> {
  await sql`declare dump cursor for select ${DUMPED_ROW}::text as line from ${sql.table(table)} dumped`.execute(
    trx,
  );
  for (;;) {
    const { rows } = await sql<{ line: string }>`fetch ${sql.lit(BATCH_ROWS)} from dump`.execute(trx);
    if (!rows.length) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await sql`close dump`.execute(trx);
}

export async function loadRows(trx: Db, table: string, lines: AsyncIterable<string>): Promise<void> {
  const { rows: columns } = await sql<{ name: string }>`
    select attname::text as name
    from pg_attribute where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped and attgenerated = '' and attname <> all(${TXID_COLUMNS})`.execute(
    trx,
  );
  const [target, names] = [sql.table(table), sql.join(columns.map(({ name }) => sql.id(name)))];
  const batch: string[] = [];
  const flush = (): Promise<unknown> =>
    sql`insert into ${target} (${names}) overriding system value
      select ${names} from jsonb_populate_recordset(null::${target}, ${`[${batch.splice(0).join()}]`}::text::jsonb)`.execute(
      trx,
    );
  for await (const line of lines) if (batch.push(line) === BATCH_ROWS) await flush();
  await flush();
}

/** Empties `tables` and runs `load` with no triggers or foreign keys, since rows come in any order. The keys are checked at the end. */
export async function reloadTables(trx: Db, tables: string[], load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, conname::text as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(trx);
  const setTriggers = async (state: 'enable' | 'disable'): Promise<void> => {
    for (const table of tables)
      await sql`alter table ${sql.table(table)} ${sql.raw(state)} trigger user`.execute(trx);
  };
  for (const { owner, name } of keys)
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(trx);
  await setTriggers('disable');
  await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(trx);
  await load();
  await setTriggers('enable');
  for (const { owner, name, definition } of keys) {
    await sql`alter table ${sql.raw(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      trx,
    );
  }
  await sql`analyze`.execute(trx);
}

/** The newest migration that the database has run, if any. */
export async function schemaVersion(db: Db): Promise<string | undefined> {
  if (!(await dataTables(db)).length) return undefined;
  return (await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db)).rows[0]
    ?.name;
}

export async function storedKeyDigest(db: Db): Promise<string | undefined> {
  if (!(await dataTables(db)).includes('key_check')) return undefined;
  return (await db.selectFrom('key_check').select('digest').executeTakeFirst())?.digest;
}

export async function refersToFiles(db: Db): Promise<boolean> {
  const any = sql<boolean>`exists (select from training_modules)
    or exists (select from bookings where document_key is not null)
    or exists (select from projects where photos <> '{}' or floor_plans <> '[]' or brochure is not null)`;
  return (await db.selectNoFrom(any.as('any')).executeTakeFirstOrThrow()).any;
}

/** Where each sequence stands. Some order rows across several tables, so no one column can tell. */
export async function readSequences(db: Db): Promise<Record<string, number>> {
  const { rows } = await sql<{ name: string; value: number }>`
    select sequencename::text as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function writeSequences(trx: Db, sequences: Record<string, number>): Promise<void> {
  for (const [name, value] of Object.entries(sequences))
    await sql`select setval(${name}::text::regclass, ${value})`.execute(trx);
}
