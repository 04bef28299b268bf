import { type Insertable, type Selectable, sql } from 'kysely';
import { type Db, NOW, rowsOf, type Tables } from '../../database';

export type Delivery = Selectable<Tables['deliveries']> & { now: string };

export async function insertDeliveries(db: Db, rows: Insertable<Tables['deliveries']>[]): Promise<void> {
  await db.insertInto('deliveries').values(rows).execute();
}

/** Claiming books the next attempt too, later than a send can take, so a crash needs no clean-up. */
export function claimDeliveries(
  db: Db,
  channel: Delivery['channel'],
  limit: number,
  except: number[],
): Promise<Delivery[]> {
  const due = db
    .selectFrom('deliveries')
    .select('id')
    .where('channel', '=', channel)
    .where('due_at', '<=', NOW)
    .where(sql<boolean>`id <> all(${except}::bigint[])`)
    .orderBy('due_at')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('deliveries')
    .set({
      attempts: sql`attempts + 1`,
      due_at: sql`${NOW} + least(10 * 2 ^ least(attempts, 5), 300) * interval '1 second'`,
    })
    .where('id', '=', sql<number>`any(array${due})`)
    .returningAll()
    .returning(NOW.as('now'))
    .execute();
}

export const { remove: deleteDelivery } = rowsOf('deliveries');
