import type { ExpectedDay, OpsBooking } from '@rel/domain/api/billing';
import { conflict, invalid, orNotFound } from '@rel/domain/failure';
import { bookingStatus, currentInvoice, FINAL_STAGES } from '@rel/domain/rules/bookingStages';
import { istDay } from '@rel/domain/rules/ist';
import { computeCommission } from '@rel/domain/rules/money';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { lockRow, readClock, requireVersion, transact, type Trx } from '../../database';
import { emit } from '../../events';
import {
  type BookingRow,
  findBooking,
  insertBooking,
  readBooking,
  updateBooking,
} from '../../models/billing/bookings';
import { type InvoiceRow, listInvoices, updateInvoice } from '../../models/billing/invoices';
import { isInOpenRun } from '../../models/billing/runs';
import { lockAgent } from '../accounts';
import { lockClaim } from '../buyers';
import {
  findLeadRow,
  isBuyerGone,
  isClaimGone,
  type LeadRow,
  reasonForAgent,
  transitionLead,
} from '../leads';
import { requireProjectRow } from '../projects';
import { describeOpsBooking } from './bookingViews';

export type LockedBooking = BookingRow & { invoices: InvoiceRow[] };

/**
 * Locks the booking's agent and then the booking, so one lock covers all of an agent's money: invoice
 * numbers, payouts, and the deletion of their account. With `agentId`, finds it only if it is theirs.
 */
export async function lockBooking(trx: Trx, id: string, agentId?: string): Promise<LockedBooking> {
  const { agent_id } = orNotFound(await findBooking(trx, id, { agent_id: agentId }), 'Booking');
  await lockAgent(trx, agent_id);
  const booking = orNotFound(await lockRow(trx, 'bookings', id), 'Booking');
  return { ...booking, invoices: await listInvoices(trx, [id]) };
}

/** For a lead that the caller has locked and is moving to booked. Fixes the project's rate of this day. */
export async function openBooking(
  trx: Trx,
  lead: LeadRow & { agent_id: string },
  unit_value: number,
  unit_number: string | null = null,
): Promise<BookingRow> {
  const { commission_bp } = await requireProjectRow(trx, lead.project_id);
  const commission = computeCommission(unit_value, commission_bp);
  const booking = await insertBooking(trx, {
    lead_id: lead.id,
    agent_id: lead.agent_id,
    unit_value,
    unit_number,
    commission_bp,
    commission,
  });
  await emit(trx, 'booking.opened', { booking: await readBooking(trx, booking.id) });
  return booking;
}

function refuseUnless(allowed: boolean, booking: LockedBooking, rule: string): void {
  if (!allowed)
    throw conflict('WRONG_STAGE', `${rule}. This booking is at "${bookingStatus(booking).label}"`);
}

async function changeAsStaff(
  ctx: Context,
  id: string,
  work: (trx: Trx, booking: LockedBooking) => Promise<void>,
): Promise<OpsBooking> {
  await transact(ctx, async (trx) => work(trx, await lockBooking(trx, id)));
  return describeOpsBooking(ctx, id);
}

export function correctUnitValue(
  ctx: Context,
  id: string,
  { unit_value, version }: IfVersion<{ unit_value: number }>,
): Promise<OpsBooking> {
  return changeAsStaff(ctx, id, async (trx, before) => {
    refuseUnless(
      before.stage === 'booked',
      before,
      'The unit value can change only until the agreement is signed',
    );
    requireVersion(before, version);
    if (unit_value === before.unit_value) return;
    const commission = computeCommission(unit_value, before.commission_bp);
    const booking = await updateBooking(trx, id, { unit_value, commission });
    await emit(trx, 'booking.revalued', { booking, before });
  });
}

export function recordAgreement(ctx: Context, id: string): Promise<OpsBooking> {
  return changeAsStaff(ctx, id, async (trx, before) => {
    refuseUnless(before.stage === 'booked', before, 'An agreement is recorded once, on a new booking');
    const change = { stage: 'agreement_signed', agreement_signed_at: await readClock(trx) } as const;
    await emit(trx, 'booking.signed', { booking: await updateBooking(trx, id, change) });
  });
}

export function setExpectedDay(
  ctx: Context,
  id: string,
  { expected_on, reason }: ExpectedDay,
): Promise<OpsBooking> {
  return changeAsStaff(ctx, id, async (trx, before) => {
    refuseUnless(
      !FINAL_STAGES.includes(before.stage),
      before,
      'A payment is expected only on an unpaid booking',
    );
    if (expected_on < istDay(before.booked_at))
      throw invalid('expected_on', 'This is before the day of booking');
    const { due_on: was } = await readBooking(trx, id);
    const expected_reason = await reasonForAgent(trx, before.lead_id, reason);
    await emit(trx, 'booking.rescheduled', {
      booking: await updateBooking(trx, id, { expected_on, expected_reason }),
      was,
      day: expected_on,
      reason: expected_reason,
    });
  });
}

/** The caller holds the booking's lock, which a run takes too. */
export async function requireOutsideRun(trx: Trx, invoice: InvoiceRow): Promise<void> {
  if (await isInOpenRun(trx, invoice.id))
    throw conflict(
      'IN_PAYOUT_RUN',
      `Invoice ${invoice.number} is in an open payout run. Record the bank's reply, or abandon the run`,
    );
}

export async function cancelLockedBooking(
  trx: Trx,
  before: LockedBooking,
  cancel_reason: string,
): Promise<void> {
  refuseUnless(
    !FINAL_STAGES.includes(before.stage),
    before,
    'A booking can be cancelled once, until it is paid',
  );
  const invoice = currentInvoice(before);
  if (invoice) {
    await requireOutsideRun(trx, invoice);
    await updateInvoice(trx, invoice.id, { state: 'rejected', reject_reason: 'The booking was cancelled' });
  }
  const booking = await updateBooking(trx, before.id, { stage: 'cancelled', cancel_reason });
  await emit(trx, 'booking.cancelled', { booking });
}

/** Its lead goes back to follow-up, unless the buyer has since moved on or withdrawn. */
export async function cancelBooking(ctx: Context, id: string, typed: string): Promise<OpsBooking> {
  await transact(ctx, async (trx) => {
    const { agent_id, lead_id } = orNotFound(await findBooking(trx, id, {}), 'Booking');
    await lockClaim(trx, orNotFound(await findLeadRow(trx, lead_id), 'Lead'), agent_id);
    const lead = orNotFound(await lockRow(trx, 'leads', lead_id), 'Lead');
    const reason = await reasonForAgent(trx, lead_id, typed);
    await cancelLockedBooking(trx, await lockBooking(trx, id), reason);
    if ((await isClaimGone(trx, lead)) || (await isBuyerGone(trx, lead.buyer_id)))
      await transitionLead(trx, lead, 'unbook_and_close', { by: 'staff' }, { lost_reason: reason });
    else await transitionLead(trx, lead, 'unbook', { by: 'staff' }, { reason });
  });
  return describeOpsBooking(ctx, id);
}
