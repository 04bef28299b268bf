import { type Db, hasId, type Rewrite, rewriteText, type Trx } from '../../database';

export async function listBookingIdsOfLeads(db: Db, leadIds: string[]): Promise<string[]> {
  const bookings = await db.selectFrom('bookings').select('id').where(hasId('lead_id', leadIds)).execute();
  return bookings.map(({ id }) => id);
}

/** An invoice names a buyer only by their reference. The caller removes the agreements' files. */
export async function eraseBuyerFromBookings(
  trx: Trx,
  bookingIds: string[],
  rewrite: Rewrite,
): Promise<void> {
  for (const column of ['cancel_reason', 'expected_reason'])
    await rewriteText(trx, ['bookings', column], hasId('id', bookingIds), rewrite);
  await rewriteText(trx, ['invoices', 'reject_reason'], hasId('booking_id', bookingIds), rewrite);
  await trx
    .updateTable('bookings')
    .set({ document_key: null, unit_number: null })
    .where(hasId('id', bookingIds))
    .execute();
}
