import type { Payee } from '@rel/domain/api/billing';
import type { Reply } from '@rel/domain/api/contract';
import type { Payable } from '@rel/domain/api/payouts';
import { conflict, orNotFound } from '@rel/domain/failure';
import { MAX_RUN_INVOICES } from '@rel/domain/rules/bankFile';
import { istDay } from '@rel/domain/rules/ist';
import {
  DEFAULT_TAX_RULE,
  financialPeriod,
  financialYear,
  taxToWithhold,
} from '@rel/domain/rules/withholding';
import type { Context, TrxContext } from '../../context';
import { type Db, readClock, transact } from '../../database';
import { emit } from '../../events';
import { readBooking } from '../../models/billing/bookings';
import type { InvoiceRow } from '../../models/billing/invoices';
import { findPayables, listPayables, type PayableRow, sumYearsToDate } from '../../models/billing/payouts';
import { findPlatformSettings } from '../staff';
import { checkPayees, openPayee } from './payees';

/** Each invoice with its tax, as if they were paid on `day` in this order. */
export async function withTax<Row extends InvoiceRow>(
  db: Db,
  invoices: Row[],
  day: string,
): Promise<(Row & { tax: number })[]> {
  const rule = (await findPlatformSettings(db)) ?? DEFAULT_TAX_RULE;
  const pans = [...new Set(invoices.flatMap(({ pan_digest }) => pan_digest ?? []))];
  const sums = await sumYearsToDate(db, pans, financialPeriod(financialYear(day)));
  return invoices.map((invoice) => {
    const pan = invoice.pan_digest ?? invoice.agent_id;
    const earlier = sums.get(pan) ?? { amount: 0, tax_withheld: 0 };
    const tax = taxToWithhold(invoice.amount, earlier, rule);
    sums.set(pan, { amount: earlier.amount + invoice.amount, tax_withheld: earlier.tax_withheld + tax });
    return { ...invoice, tax };
  });
}

async function presentPayables(
  ctx: TrxContext,
  db: Db,
  rows: PayableRow[],
  day?: string,
): Promise<Payable[]> {
  const now = await readClock(db);
  const checksOf = await checkPayees(ctx, db, rows, now);
  return (await withTax(db, rows, day ?? istDay(now))).map((row) => {
    const { id, booking_id, number, agent_name, commission, amount, total, failed_before } = row;
    const tax = row.run_tax ?? row.tax;
    return {
      invoice_id: id,
      booking_id,
      number,
      agent_name,
      commission,
      amount,
      total,
      suggested_tax: tax,
      net: total - tax,
      checks: checksOf(row),
      failed_before,
    };
  });
}

export async function listToPay(ctx: Context): Promise<Reply<'GET /ops/payables'>> {
  const rows = await listPayables(ctx.db, MAX_RUN_INVOICES + 1);
  const items = await presentPayables(ctx, ctx.db, rows.slice(0, MAX_RUN_INVOICES));
  return { items, total: items.reduce((sum, { net }) => sum + net, 0), more: rows.length > items.length };
}

async function requirePayable(
  ctx: TrxContext,
  db: Db,
  id: string,
  day?: string,
): Promise<[PayableRow, Payable]> {
  const row = orNotFound((await findPayables(db, [id]))[0], 'Invoice');
  if (row.state !== 'approved')
    throw conflict('WRONG_STATE', 'This is shown only while an invoice is approved and unpaid');
  return [row, (await presentPayables(ctx, db, [row], day))[0] as Payable];
}

export async function describePayable(
  ctx: Context,
  id: string,
  day?: string,
): Promise<Reply<'GET /ops/invoices/{id}/payable'>> {
  const [{ run_id }, payable] = await requirePayable(ctx, ctx.db, id, day);
  return { ...payable, run_id };
}

export function revealPayee(ctx: Context, id: string): Promise<Reply<'GET /ops/invoices/{id}/payee'>> {
  return transact(ctx, async (trx) => {
    const [invoice, { suggested_tax, checks }] = await requirePayable(ctx, trx, id);
    await emit(trx, 'invoice.payee_viewed', { booking: await readBooking(trx, invoice.booking_id), invoice });
    return { ...(openPayee(ctx, invoice) as Payee), suggested_tax, checks };
  });
}
