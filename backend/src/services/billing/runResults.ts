import type { RunResults } from '@rel/domain/api/payouts';
import { conflict, orNotFound } from '@rel/domain/failure';
import type { Context } from '../../context';
import { readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { type JoinedBooking, markBookingsPaid } from '../../models/billing/bookings';
import { listReferenceUses, markInvoicesPaid, referenceKey } from '../../models/billing/payouts';
import {
  findRun,
  type LineRow,
  listLines,
  type NewLine,
  settleLines,
  updateRun,
} from '../../models/billing/runs';
import { readIsolated } from '../../uploads/isolated';
import { findPlatformSettings } from '../staff';
import type { InvoiceEvent } from './events';
import { type Matches, matchReply } from './replyMatching';
import { lockBookingsOf, lockRun } from './runs';

const briefly = ({ invoice_id, reference, tax_withheld, net }: LineRow): NewLine => ({
  invoice_id,
  reference,
  tax_withheld,
  net,
});

/** Moves the paid rows whose UTR is on another invoice, or on another row, to the unmatched ones. */
async function withoutUsedReferences(trx: Trx, matches: Matches): Promise<Matches> {
  const inFile = matches.paid.map(({ line, utr }) => ({
    id: line.invoice_id,
    number: line.number,
    key: referenceKey(utr),
  }));
  const uses = new Map<string, typeof inFile>();
  for (const use of [
    ...(await listReferenceUses(
      trx,
      inFile.map(({ key }) => key),
    )),
    ...inFile,
  ])
    uses.set(use.key, [...(uses.get(use.key)?.slice(0, 1) ?? []), use]);
  const checked: Matches = { ...matches, paid: [], unmatched: [...matches.unmatched] };
  for (const match of matches.paid) {
    const { row, line, utr } = match;
    const other = uses.get(referenceKey(utr))?.find(({ id }) => id !== line.invoice_id);
    if (!other) checked.paid.push(match);
    else
      checked.unmatched.push({
        row,
        reference: line.reference,
        code: 'REFERENCE_USED',
        message: `UTR ${utr} is also on invoice ${other.number}`,
      });
  }
  return checked;
}

async function payLines(trx: Trx, paid: Matches['paid']): Promise<InvoiceEvent[]> {
  await lockBookingsOf(
    trx,
    paid.map(({ line }) => line),
  );
  const invoices = await markInvoicesPaid(
    trx,
    paid.map(({ line: { invoice_id, tax_withheld }, utr, paid_on }) => ({
      invoice_id,
      tax_withheld,
      paid_ref: utr,
      paid_on,
    })),
  );
  if (invoices.length !== paid.length) throw new Error('An invoice in an open payout run is not approved');
  const bookings = await markBookingsPaid(
    trx,
    invoices.map(({ booking_id }) => booking_id),
  );
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  return invoices.map((invoice) => ({ invoice, booking: byId.get(invoice.booking_id) as JoinedBooking }));
}

/** One transaction records the whole reply, so a crash leaves all of it or none. */
export async function recordResults(
  ctx: Context,
  id: string,
  path: string,
  { dry_run, shared_transfer }: { dry_run: boolean; shared_transfer: boolean },
): Promise<RunResults> {
  orNotFound(await findRun(ctx.db, id), 'Payout run');
  const sent = (await findPlatformSettings(ctx.db))?.bank_columns ?? [];
  const { rows, problems } = await readIsolated('bankReply', [path, sent]);
  return transact(ctx, async (trx) => {
    const run = await lockRun(trx, id);
    if (run.state === 'abandoned')
      throw conflict(
        'WRONG_STATE',
        'This run was abandoned. If the bank paid any of it, record those payouts on their invoices',
      );
    const lines = await listLines(trx, id);
    const matches = matchReply(rows, lines, run, await readClock(trx));
    const { paid, failed, unchanged, unmatched } = shared_transfer
      ? matches
      : await withoutUsedReferences(trx, matches);
    const pending = lines.filter(({ state }) => state === 'pending').length - paid.length - failed.length;
    if (!dry_run && (paid.length || failed.length)) {
      const payouts = await payLines(trx, paid);
      await settleLines(trx, [
        ...paid.map(({ line: { reference }, utr }) => ({ reference, state: 'paid' as const, utr })),
        ...failed.map(({ line: { reference } }) => ({ reference, state: 'failed' as const })),
      ]);
      if (!pending) await updateRun(trx, id, { state: 'closed' });
      await emit(trx, 'payout_run.settled', { run, paid: payouts, failed: failed.length, shared_transfer });
    }
    const unreadable = problems.map(({ row, column, message }) => ({
      row,
      reference: '',
      code: 'UNMATCHED' as const,
      message: `${column}: ${message}`,
    }));
    return {
      paid: paid.map(({ line, utr, paid_on }) => ({ ...briefly(line), utr, paid_on })),
      failed: failed.map(({ line }) => briefly(line)),
      unchanged,
      unmatched: [...unmatched, ...unreadable].sort((a, b) => a.row - b.row),
      pending,
    };
  });
}
