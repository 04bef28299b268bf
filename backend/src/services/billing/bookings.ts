import type { OpsBooking } from '@rel/domain/api/billing';
import { conflict, orNotFound } from '@rel/domain/failure';
import { bookingStatus, currentInvoice, FINAL_STAGES } from '@rel/domain/rules/bookingStages';
import { computeCommission, rupees } from '@rel/domain/rules/money';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { publish, readClock, requireVersion, STAFF, stale, transact, type Trx } from '../../database';
import {
  type BookingChange,
  type BookingRow,
  type BookingScope,
  insertBooking,
  lockBooking,
  readCommissionRate,
  updateBooking,
} from '../../models/billing/bookings';
import { type InvoiceRow, listInvoices, readSale, updateInvoice } from '../../models/billing/invoices';
import { notify } from '../accounts';
import { revokeBookingPoints } from '../leaderboard';
import { type LeadRow, reasonForAgent } from '../leads';
import { describeOpsBooking } from './bookingViews';

export type HeldBooking = BookingRow & { invoices: InvoiceRow[] };

interface News {
  title: string;
  body: string;
}

/** Locks a booking. Its invoices change only under this lock. */
export async function holdBooking(trx: Trx, id: string, scope?: BookingScope): Promise<HeldBooking> {
  const booking = orNotFound(await lockBooking(trx, id, scope), 'Booking');
  return { ...booking, invoices: await listInvoices(trx, [id]) };
}

async function announce(ctx: Context, trx: Trx, booking: BookingRow, { title, body }: News): Promise<void> {
  const { agent_id, lead_id } = booking;
  const { project } = await readSale(trx, booking.id);
  await notify(ctx, trx, { agent_id, lead_id, kind: 'booking', title, body: `${project}: ${body}` });
  await publish(trx, [
    stale(agent_id, 'GET /bookings', 'GET /bookings/{id}', 'GET /me/earnings'),
    stale(STAFF, 'GET /ops/bookings', 'GET /ops/bookings/{id}'),
  ]);
}

/** The one way to move a held booking on, so that every step tells the agent. */
export async function advanceBooking(
  ctx: Context,
  trx: Trx,
  booking: BookingRow,
  change: BookingChange,
  news: News,
): Promise<void> {
  await updateBooking(trx, booking.id, change);
  await announce(ctx, trx, booking, news);
}

/** For a lead that the caller has locked and is moving to booked. Fixes the project's rate of this day. */
export async function openBooking(
  ctx: Context,
  trx: Trx,
  lead: LeadRow,
  unitValue: number,
): Promise<BookingRow> {
  if (!lead.agent_id) throw conflict('WRONG_STAGE', 'Only a lead that an agent holds can be booked');
  const commission_bp = await readCommissionRate(trx, lead.project_id);
  const booking = await insertBooking(trx, {
    lead_id: lead.id,
    agent_id: lead.agent_id,
    unit_value: unitValue,
    commission_bp,
    commission: computeCommission(unitValue, commission_bp),
  });
  await announce(ctx, trx, booking, {
    title: 'Booking recorded',
    body: `your commission is ${rupees(booking.commission)}. Next comes the signed agreement.`,
  });
  return booking;
}

function refuseUnless(allowed: boolean, booking: HeldBooking, rule: string): void {
  if (!allowed)
    throw conflict('WRONG_STAGE', `${rule}. This booking is at "${bookingStatus(booking).label}"`);
}

async function changeAsStaff(
  ctx: Context,
  id: string,
  work: (trx: Trx, booking: HeldBooking) => Promise<void>,
): Promise<OpsBooking> {
  await transact(ctx, async (trx) => work(trx, await holdBooking(trx, id)));
  return describeOpsBooking(ctx, id);
}

export function correctUnitValue(
  ctx: Context,
  id: string,
  { unit_value, version }: IfVersion<{ unit_value: number }>,
): Promise<OpsBooking> {
  return changeAsStaff(ctx, id, async (trx, booking) => {
    requireVersion(booking, version);
    refuseUnless(
      booking.stage === 'booked',
      booking,
      'The unit value can change only until the agreement is signed',
    );
    if (unit_value === booking.unit_value) return;
    const commission = computeCommission(unit_value, booking.commission_bp);
    await advanceBooking(
      ctx,
      trx,
      booking,
      { unit_value, commission },
      {
        title: 'Unit value corrected',
        body: `the unit value is ${rupees(unit_value)}, not ${rupees(booking.unit_value)}, so your commission is ${rupees(commission)}.`,
      },
    );
  });
}

export function recordAgreement(ctx: Context, id: string): Promise<OpsBooking> {
  return changeAsStaff(ctx, id, async (trx, booking) => {
    refuseUnless(booking.stage === 'booked', booking, 'An agreement is recorded once, on a new booking');
    const change = { stage: 'agreement_signed', agreement_signed_at: await readClock(trx) } as const;
    await advanceBooking(ctx, trx, booking, change, {
      title: 'Agreement signed',
      body: `you can now raise your invoice for ${rupees(booking.commission)}.`,
    });
  });
}

export async function cancelHeldBooking(
  ctx: Context,
  trx: Trx,
  booking: HeldBooking,
  reason: string,
): Promise<void> {
  refuseUnless(
    !FINAL_STAGES.includes(booking.stage),
    booking,
    'A booking can be cancelled once, until it is paid',
  );
  const invoice = currentInvoice(booking);
  if (invoice)
    await updateInvoice(trx, invoice.id, { state: 'rejected', reject_reason: 'The booking was cancelled' });
  await revokeBookingPoints(trx, booking.lead_id);
  await advanceBooking(
    ctx,
    trx,
    booking,
    { stage: 'cancelled', cancel_reason: reason },
    { title: 'Booking cancelled', body: reason },
  );
}

export function cancelBooking(ctx: Context, id: string, reason: string): Promise<OpsBooking> {
  return changeAsStaff(ctx, id, async (trx, booking) =>
    cancelHeldBooking(ctx, trx, booking, await reasonForAgent(ctx, trx, booking.lead_id, reason)),
  );
}
