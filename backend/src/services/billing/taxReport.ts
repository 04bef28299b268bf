import { sumPayouts } from '@rel/domain/rules/statement';
import { financialPeriod, formatFinancialYear } from '@rel/domain/rules/withholding';
import type { Context } from '../../context';
import { transact } from '../../database';
import { spreadsheetCsv } from '../../downloads/csv';
import { emit } from '../../events';
import { listPaid, type PaidRow } from '../../models/billing/payouts';
import { openPayee } from './payees';

interface PanPayouts {
  pan: string;
  name: string;
  payouts: PaidRow[];
}

/** A deleted agent's PAN is gone, so their payouts make a row without one, which the invoice numbers identify. */
function groupByPan(ctx: Context, payouts: PaidRow[]): PanPayouts[] {
  const groups = new Map<string, PanPayouts>();
  for (const payout of payouts) {
    const { pan = '', name = 'Deleted agent' } = openPayee(ctx, payout) ?? {};
    const key = pan || payout.agent_id;
    const group = groups.get(key) ?? { pan, name, payouts: [] };
    group.payouts.push(payout);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => a.pan.localeCompare(b.pan));
}

export async function downloadTaxReport(
  ctx: Context,
  period: { year: number; quarter: number },
): Promise<{ name: string; csv: string }> {
  const groups = groupByPan(ctx, await listPaid(ctx.db, financialPeriod(period.year, period.quarter)));
  await transact(ctx, (trx) => emit(trx, 'tax_report.downloaded', period));
  const csv = spreadsheetCsv(
    {
      PAN: ({ pan }) => pan,
      Name: ({ name }) => name,
      'Amount before GST': ({ payouts }) => sumPayouts(payouts).amount,
      'Tax withheld': ({ payouts }) => sumPayouts(payouts).tax_withheld,
      Invoices: ({ payouts }) => payouts.map(({ number }) => number).join(' '),
    },
    groups,
  );
  return { name: `tax-withheld-${formatFinancialYear(period.year)}-Q${period.quarter}.csv`, csv };
}
