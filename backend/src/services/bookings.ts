import { conflict } from '@rel/domain/failure';
import { computeCommission } from '@rel/domain/money';
import type { Context } from '../context';
import { type BookingRow, insertBooking, readCommissionRate } from '../models/bookings';
import type { LeadRow } from '../models/leadRows';
import type { Trx } from '../models/tables';

/** For a lead that the caller has locked and is moving to booked. Fixes the project's rate of this day. */
export async function openBooking(
  _ctx: Context,
  trx: Trx,
  lead: LeadRow,
  unitValue: number,
): Promise<BookingRow> {
  if (!lead.agent_id) throw conflict('WRONG_STAGE', 'Only a lead that an agent holds can be booked');
  const commission_bp = await readCommissionRate(trx, lead.project_id);
  return insertBooking(trx, {
    lead_id: lead.id,
    agent_id: lead.agent_id,
    unit_value: unitValue,
    commission_bp,
    commission: computeCommission(unitValue, commission_bp),
  });
}
