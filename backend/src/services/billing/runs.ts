import type { Payee } from '@rel/domain/api/billing';
import type { Reply } from '@rel/domain/api/contract';
import type { PayoutRun, RunDetail } from '@rel/domain/api/payouts';
import { conflict, orNotFound } from '@rel/domain/failure';
import { DEFAULT_BANK_COLUMNS } from '@rel/domain/rules/bankFile';
import { istDay } from '@rel/domain/rules/ist';
import { countOf } from '@rel/domain/rules/text';
import type { Context } from '../../context';
import { advisoryLock, type Db, lockRows, NOW, readClock, transact, type Trx } from '../../database';
import { plainCsv } from '../../downloads/csv';
import { emit } from '../../events';
import type { InvoiceRow } from '../../models/billing/invoices';
import { findPayables } from '../../models/billing/payouts';
import { findRun, insertRun, listLines, settleLines, updateRun } from '../../models/billing/runs';
import { findPlatformSettings } from '../staff';
import { randomCode } from './codes';
import { withTax } from './payables';
import { openPayee } from './payees';

/** Short enough for any bank's reference field. */
const REFERENCE_LENGTH = 12;
const PROBLEMS_SHOWN = 20;

/** Locks the invoices' bookings but not their agents, who must be able to accept offers meanwhile. */
export async function lockBookingsOf(trx: Trx, invoices: { booking_id: string }[]): Promise<void> {
  await lockRows(
    trx,
    'bookings',
    invoices.map(({ booking_id }) => booking_id),
  );
}

/** One lock covers all payouts, since a PAN's tax and a bank's reference span agents. */
export async function lockRun(trx: Trx, id: string): Promise<PayoutRun> {
  await advisoryLock(trx, 'payouts');
  return orNotFound(await findRun(trx, id), 'Payout run');
}

function requireOpen(run: PayoutRun): void {
  if (run.state !== 'open') throw conflict('WRONG_STATE', `This run is ${run.state}`);
}

function refuseAny(invoices: InvoiceRow[], code: string, problem: string): void {
  if (!invoices.length) return;
  const details = invoices
    .slice(0, PROBLEMS_SHOWN)
    .map(({ number }) => ({ field: 'invoice_ids', message: `Invoice ${number}` }));
  throw conflict(code, `No run was started. ${problem}: ${countOf(invoices.length, 'invoice')}`, details);
}

export function startRun(ctx: Context, invoiceIds: string[]): Promise<Reply<'POST /ops/payout-runs'>> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'payouts');
    await lockBookingsOf(trx, await findPayables(trx, invoiceIds));
    const found = new Map((await findPayables(trx, invoiceIds)).map((invoice) => [invoice.id, invoice]));
    const invoices = invoiceIds.map((id) => orNotFound(found.get(id), `Invoice ${id}`));
    refuseAny(
      invoices.filter(({ state }) => state !== 'approved'),
      'WRONG_STATE',
      'Not approved, or paid already',
    );
    refuseAny(
      invoices.filter(({ run_id }) => run_id),
      'IN_PAYOUT_RUN',
      'In another open run',
    );
    const taxed = await withTax(trx, invoices, istDay(await readClock(trx)));
    refuseAny(
      taxed.filter(({ total, tax }) => total === tax),
      'NOTHING_TO_PAY',
      'Tax leaves nothing to transfer',
    );
    const lines = taxed.map(({ id, total, tax }) => ({
      invoice_id: id,
      reference: randomCode(REFERENCE_LENGTH),
      tax_withheld: tax,
      net: total - tax,
    }));
    const run = await insertRun(trx, lines);
    await emit(trx, 'payout_run.started', { run });
    return { id: run.id, total: run.total, lines };
  });
}

export async function describeRun(db: Db, id: string): Promise<RunDetail> {
  const run = orNotFound(await findRun(db, id), 'Payout run');
  return { ...run, lines: (await listLines(db, id)).map(({ payee_sealed, created_at, ...line }) => line) };
}

/** A bank would take a spreadsheet's escape for part of the name, so what could start a formula is dropped. */
function nameForBank(name: string): string {
  return (
    name
      .replace(/[\s\p{Cc};]+/gu, ' ')
      .replace(/^[^\p{L}\p{N}]+/u, '')
      .trim() || 'Agent'
  );
}

/** Leaves out the lines that have a result, so that a later download cannot pay them again. */
export function downloadRun(ctx: Context, id: string): Promise<{ name: string; csv: string }> {
  return transact(ctx, async (trx) => {
    const run = await lockRun(trx, id);
    requireOpen(run);
    const columns = (await findPlatformSettings(trx))?.bank_columns ?? DEFAULT_BANK_COLUMNS;
    const pending = (await listLines(trx, id)).filter(({ state }) => state === 'pending');
    const rows = pending.map((line) => {
      const { name, bank_account, bank_ifsc } = openPayee(ctx, line) as Payee;
      const cells = {
        name: nameForBank(name),
        account: bank_account,
        ifsc: bank_ifsc,
        net: line.net,
        reference: line.reference,
      };
      return columns.map(({ field }) => cells[field]);
    });
    await updateRun(trx, id, { downloaded_at: NOW });
    await emit(trx, 'payout_run.downloaded', { run });
    return {
      name: `payouts-${istDay(run.created_at)}-${id.slice(0, 8)}.csv`,
      csv: plainCsv([columns.map(({ heading }) => heading), ...rows]),
    };
  });
}

/** Lines that are paid stay paid. */
export function abandonRun(ctx: Context, id: string): Promise<RunDetail> {
  return transact(ctx, async (trx) => {
    const run = await lockRun(trx, id);
    requireOpen(run);
    await settleLines(
      trx,
      (await listLines(trx, id)).map(({ reference }) => ({ reference, state: 'abandoned' })),
    );
    await updateRun(trx, id, { state: 'abandoned' });
    await emit(trx, 'payout_run.abandoned', { run });
    return describeRun(trx, id);
  });
}
