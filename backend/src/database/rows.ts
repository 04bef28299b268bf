import { conflict } from '@rel/domain/failure';
import { type Insertable, type RawBuilder, type Selectable, sql, type UpdateObject } from 'kysely';
import type { Db, Tables } from './tables';

type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends { id: unknown } ? Name : never;
}[keyof Tables];

interface RowsById<Name extends TableWithId, Row = Selectable<Tables[Name]>> {
  find(db: Db, id: string | number): Promise<Row | undefined>;
  insert(db: Db, row: Insertable<Tables[Name]>): Promise<Row>;
  update(db: Db, id: string | number, change: UpdateObject<Tables, Name>): Promise<Row>;
  remove(db: Db, id: string | number): Promise<Row | undefined>;
}

/** The plain statements on one row of a table, for the model that owns it. */
export function rowsOf<Name extends TableWithId>(name: Name): RowsById<Name> {
  // Kysely cannot type a query on a table that is itself a type parameter.
  const table = name as 'milestones';
  const rows: RowsById<'milestones'> = {
    find: (db, id) =>
      db
        .selectFrom(table)
        .selectAll()
        .where('id', '=', id as string)
        .executeTakeFirst(),
    insert: (db, row) => db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow(),
    update: (db, id, change) =>
      db
        .updateTable(table)
        .set(change)
        .where('id', '=', id as string)
        .returningAll()
        .executeTakeFirstOrThrow(),
    remove: (db, id) =>
      db
        .deleteFrom(table)
        .where('id', '=', id as string)
        .returningAll()
        .executeTakeFirst(),
  };
  return rows as unknown as RowsById<Name>;
}

/** Whether `from`, such as "leads where …", has any row. */
export async function exists(db: Db, from: RawBuilder<unknown>): Promise<boolean> {
  return (await sql`select from ${from} limit 1`.execute(db)).rows.length > 0;
}

export async function countRows(db: Db, from: RawBuilder<unknown>): Promise<number> {
  return (await sql<{ count: number }>`select count(*) from ${from}`.execute(db)).rows[0]?.count ?? 0;
}

/** Call it with the row locked. A write that sends no version is not checked, and an absent row has version 0. */
export function requireVersion(row: { version: number } | undefined, sent: number | undefined): void {
  if (sent !== undefined && sent !== (row?.version ?? 0))
    throw conflict('STALE', 'Someone else has changed this since you opened it');
}
