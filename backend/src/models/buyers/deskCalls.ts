import type { DeskCall } from '@rel/domain/schemas/enquiry';
import { sql } from 'kysely';
import { type Db, hasId, NOW, rowsOf, type Trx } from '../../database';

export const { insert: insertDeskCall } = rowsOf('desk_calls');

/** Newest first. */
export function listDeskCalls(db: Db, buyerId: string, limit: number): Promise<DeskCall[]> {
  return db
    .selectFrom('desk_calls')
    .select(['id', 'staff_name', 'outcome', 'call_back_at', 'note', 'created_at'])
    .where('buyer_id', '=', buyerId)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function findHold(
  db: Db,
  by: 'buyer_id' | 'staff_id',
  id: string,
): Promise<{ buyer_id: string; staff_id: string; name: string } | undefined> {
  return db
    .selectFrom('buyer_holds')
    .innerJoin('staff', 'staff.id', 'staff_id')
    .select(['buyer_id', 'staff_id', 'name'])
    .where(by, '=', id)
    .where('held_until', '>', NOW)
    .executeTakeFirst();
}

/** Replaces the caller's hold, and one on the buyer that has run out. */
export async function holdBuyer(
  trx: Trx,
  buyer_id: string,
  staff_id: string,
  minutes: number,
): Promise<void> {
  await sql`delete from buyer_holds where buyer_id = ${buyer_id} or staff_id = ${staff_id}`.execute(trx);
  const held_until = sql<string>`${NOW} + make_interval(mins => ${minutes})`;
  await trx.insertInto('buyer_holds').values({ buyer_id, staff_id, held_until }).execute();
}

export async function deleteHolds(trx: Trx, buyerIds: string[]): Promise<void> {
  await trx.deleteFrom('buyer_holds').where(hasId('buyer_id', buyerIds)).execute();
}
