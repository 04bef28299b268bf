import type { PayoutRun, RunLine } from '@rel/domain/api/payouts';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { sql } from 'kysely';
import { type Db, exists, fetchPage, rowsOf, type Trx } from '../../database';
import type { InvoiceRow } from './invoices';

const RUN = ['id', 'state', 'total', 'invoices', 'created_at', 'downloaded_at'] as const;

export type NewLine = Pick<RunLine, 'invoice_id' | 'reference' | 'tax_withheld' | 'net'>;
export type LineRow = RunLine & Pick<InvoiceRow, 'payee_sealed' | 'created_at'>;

export const { update: updateRun } = rowsOf('payout_runs');

export function findRun(db: Db, id: string): Promise<PayoutRun | undefined> {
  return db.selectFrom('payout_runs').select(RUN).where('id', '=', id).executeTakeFirst();
}

export function pageRuns(db: Db, page: PageQuery): Promise<Page<PayoutRun>> {
  return fetchPage(db.selectFrom('payout_runs').select(RUN), { keys: ['seq'], direction: 'desc' }, page);
}

export async function insertRun(trx: Trx, lines: NewLine[]): Promise<PayoutRun> {
  const run = await trx
    .insertInto('payout_runs')
    .values({ invoices: lines.length, total: lines.reduce((sum, { net }) => sum + net, 0) })
    .returning(RUN)
    .executeTakeFirstOrThrow();
  await sql`insert into payout_lines (run_id, position, invoice_id, reference, tax_withheld, net)
    select ${run.id}, * from json_to_recordset(${JSON.stringify(lines.map((line, position) => ({ ...line, position })))}::json)
      as line (position int, invoice_id uuid, reference text, tax_withheld bigint, net bigint)`.execute(trx);
  return run;
}

export function listLines(db: Db, runId: string): Promise<LineRow[]> {
  return db
    .selectFrom('payout_lines as line')
    .innerJoin('invoices', 'invoices.id', 'line.invoice_id')
    .innerJoin('agents', 'agents.id', 'invoices.agent_id')
    .select(['line.invoice_id', 'line.reference', 'line.tax_withheld', 'line.net', 'line.state', 'line.utr'])
    .select([
      'booking_id',
      'number',
      'amount',
      'total',
      'payee_sealed',
      'invoices.created_at',
      'agents.name as agent_name',
    ])
    .where('run_id', '=', runId)
    .orderBy('position')
    .execute();
}

/** Changes only lines that are pending. */
export async function settleLines(
  trx: Trx,
  results: { reference: string; state: RunLine['state']; utr?: string }[],
): Promise<void> {
  await sql`update payout_lines set state = result.state, utr = result.utr
    from json_to_recordset(${JSON.stringify(results)}::json) as result (reference text, state text, utr text)
    where payout_lines.reference = result.reference and payout_lines.state = 'pending'`.execute(trx);
}

export function isInOpenRun(db: Db, invoiceId: string): Promise<boolean> {
  return exists(db, sql`payout_lines where invoice_id = ${invoiceId} and state = 'pending'`);
}
