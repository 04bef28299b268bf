import { type Selectable, sql } from 'kysely';
import { idList } from './expressions';
import type { Tables, Db } from './tables';

/**
 * A transaction takes its locks in this order, so no two can deadlock. A table's name stands for its
 * rows, which are taken by id. The rest are advisory locks, for what has no single row.
 */
const LOCK_ORDER = [
  'settings',
  'agency list',
  'staff list',
  'phone',
  'staff',
  'device',
  'codes',
  'catalogue',
  'projects',
  'enquiry import',
  'call list',
  'buyers',
  'claim',
  'queue',
  'payouts',
  'agents',
  'sessions',
  'leads',
  'buyer visits',
  'bookings',
  'call_logs',
  'training_modules',
  'milestones',
] as const;

type LockKind = (typeof LOCK_ORDER)[number];
type LockedTable = LockKind & keyof Tables;
type Row<Table extends LockedTable> = Selectable<Tables[Table]>;

const MODES = {
  update: sql`for no key update`,
  share: sql`for share`,
  /** Leaves out the rows that are locked already. It never waits, so it may come in any order. */
  ifFree: sql`for no key update skip locked`,
};

const heldLocks = new WeakMap<Db, { names: Set<string>; last: LockKind }>();

function checkOrder(trx: Db, kind: LockKind, keys: string[], waits = true): void {
  const held = heldLocks.get(trx) ?? { names: new Set(), last: kind };
  heldLocks.set(trx, held);
  const fresh = keys.map((key) => `${kind} ${key}`).filter((name) => !held.names.has(name));
  if (LOCK_ORDER.indexOf(kind) >= LOCK_ORDER.indexOf(held.last)) held.last = kind;
  else if (waits && fresh.length) throw new Error(`Lock order: ${kind} must be locked before ${held.last}`);
  for (const name of fresh) held.names.add(name);
}

export async function advisoryLock(trx: Db, kind: Exclude<LockKind, LockedTable>, key = ''): Promise<void> {
  checkOrder(trx, kind, [key]);
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${kind} ${key}`.trim()}, 0))`.execute(trx);
}

export async function lockRows<Table extends LockedTable>(
  trx: Db,
  table: Table,
  ids: string[],
  mode: keyof typeof MODES = 'update',
): Promise<Row<Table>[]> {
  if (!ids.length) return [];
  checkOrder(trx, table, ids, mode !== 'ifFree');
  const { rows } = await sql<Row<Table>>`
    select * from ${sql.table(table)} where id = any(${idList(ids)}) order by id ${MODES[mode]}`.execute(trx);
  return rows;
}

export async function lockRow<Table extends LockedTable>(
  trx: Db,
  table: Table,
  id: string,
  mode?: keyof typeof MODES,
): Promise<Row<Table> | undefined> {
  return (await lockRows(trx, table, [id], mode))[0];
}
