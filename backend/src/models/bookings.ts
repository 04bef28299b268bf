import type { Insertable, Selectable } from 'kysely';
import type { Tables, Trx } from './tables';

export type BookingRow = Selectable<Tables['bookings']>;

export function insertBooking(trx: Trx, booking: Insertable<Tables['bookings']>): Promise<BookingRow> {
  return trx.insertInto('bookings').values(booking).returningAll().executeTakeFirstOrThrow();
}

export async function readCommissionRate(trx: Trx, projectId: string): Promise<number> {
  const project = trx.selectFrom('projects').select('commission_bp').where('id', '=', projectId);
  return (await project.executeTakeFirstOrThrow()).commission_bp;
}
