import type { Reply } from '@rel/domain/api/contract';
import type { Statement } from '@rel/domain/api/payouts';
import { notFound } from '@rel/domain/failure';
import { later } from '@rel/domain/rules/ist';
import { sumPayouts } from '@rel/domain/rules/statement';
import { financialPeriod, financialYear, formatFinancialYear } from '@rel/domain/rules/withholding';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { spreadsheetCsv } from '../../downloads/csv';
import { listPaid } from '../../models/billing/payouts';
import { findAgent, signLink } from '../accounts';
import { findPlatformSettings } from '../staff';
import { LINK_LIFE } from './bookingViews';

const FILE_NAME = /^(20\d\d)\.(pdf|csv)$/;

/** The payouts whose value date is in the financial year. */
async function readStatement(db: Db, agentId: string, year: number): Promise<Statement> {
  const paid = await listPaid(db, financialPeriod(year), agentId);
  const lines = paid.map((payout) => {
    const { number, project, paid_on, paid_ref } = payout;
    return { number, project, paid_on, paid_ref, ...sumPayouts([payout]) };
  });
  return { year, lines, totals: sumPayouts(paid) };
}

export async function describeStatement(
  ctx: Context,
  agentId: string,
  now: string,
  year = financialYear(now),
): Promise<Reply<'GET /me/statement'>> {
  const link = (extension: string): string =>
    signLink(ctx, `/statements/${agentId}/${year}.${extension}`, later(now, LINK_LIFE));
  return { ...(await readStatement(ctx.db, agentId, year)), pdf_url: link('pdf'), csv_url: link('csv') };
}

function statementCsv({ lines, totals }: Statement): string {
  return spreadsheetCsv(
    {
      Invoice: (line) => line.number,
      Project: (line) => line.project,
      Amount: (line) => line.amount,
      GST: (line) => line.gst,
      'Tax withheld': (line) => line.tax_withheld,
      Net: (line) => line.net,
      Date: (line) => line.paid_on,
      Reference: (line) => line.paid_ref,
    },
    [...lines, { ...totals, number: 'Total', project: '', paid_on: '', paid_ref: '' }],
  );
}

export async function renderStatement(
  ctx: Context,
  agentId: string,
  fileName: string,
): Promise<{ name: string; content: string | Buffer }> {
  const [, year, extension] = FILE_NAME.exec(fileName) ?? [];
  const agent = await findAgent(ctx.db, agentId);
  if (!year || !agent?.phone) throw notFound('Statement');
  const statement = await readStatement(ctx.db, agentId, Number(year));
  const name = `statement-${formatFinancialYear(statement.year)}.${extension}`;
  if (extension === 'csv') return { name, content: statementCsv(statement) };
  const payer = (await findPlatformSettings(ctx.db))?.legal_name;
  // Loaded on first use, since pdfkit would slow every start.
  const { drawStatement } = await import('./statementPdf');
  return { name, content: await drawStatement(statement, { payee: agent.name, payer }) };
}
