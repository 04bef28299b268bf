import { istInstant } from '@rel/domain/rules/ist';
import type { DayRange, YearToDate } from '@rel/domain/rules/withholding';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { type Db, hasId, NOW, type Tables, type Trx } from '../../database';
import type { InvoiceRow } from './invoices';

export type PayableRow = InvoiceRow & {
  agent_name: string;
  commission: number;
  /** The open run that holds it, and the tax that was fixed there. */
  run_id: string | null;
  run_tax: number | null;
  failed_before: boolean;
};

export type PaidRow = Pick<InvoiceRow, 'agent_id' | 'number' | 'amount' | 'total' | 'payee_sealed'> & {
  project: string;
  tax_withheld: number;
  paid_on: string;
  paid_ref: string;
};

export interface RecordedPayout {
  invoice_id: string;
  paid_ref: string;
  paid_on: string;
  tax_withheld: number;
}

/** Case, spaces and hyphens aside. `REFERENCE_KEY` is the same in SQL, and has an index. */
export const referenceKey = (reference: string): string => reference.replace(/[ -]/g, '').toUpperCase();
const REFERENCE_KEY = sql<string>`upper(translate(paid_ref, ' -', ''))`;

function selectPayables(db: Db): SelectQueryBuilder<Tables, 'invoices', PayableRow> {
  return db
    .selectFrom('invoices')
    .innerJoin('agents', 'agents.id', 'invoices.agent_id')
    .innerJoin('bookings', 'bookings.id', 'invoices.booking_id')
    .leftJoin('payout_lines as line', (join) =>
      join.onRef('line.invoice_id', '=', 'invoices.id').on(sql<boolean>`line.state = 'pending'`),
    )
    .selectAll('invoices')
    .select([
      'agents.name as agent_name',
      'bookings.commission',
      'line.run_id',
      'line.tax_withheld as run_tax',
      sql<boolean>`exists (select from payout_lines where invoice_id = invoices.id and state = 'failed')`.as(
        'failed_before',
      ),
    ]);
}

/** In any state and any order. */
export function findPayables(db: Db, ids: string[]): Promise<PayableRow[]> {
  return selectPayables(db).where(hasId('invoices.id', ids)).execute();
}

/** Approved and in no open run, oldest first. */
export function listPayables(db: Db, limit: number): Promise<PayableRow[]> {
  return selectPayables(db)
    .where(sql<boolean>`invoices.state = 'approved' and line.run_id is null`)
    .orderBy('invoices.created_at')
    .orderBy('invoices.serial')
    .orderBy('invoices.id')
    .limit(limit)
    .execute();
}

/** By PAN digest. The bank may be paying an open run's lines now, so they count in the year that fixed their tax. */
export async function sumYearsToDate(
  db: Db,
  panDigests: string[],
  year: DayRange,
): Promise<Map<string, YearToDate>> {
  const { rows } = await sql<YearToDate & { pan_digest: string }>`
    select pan_digest, sum(amount)::bigint as amount,
      sum(coalesce(invoices.tax_withheld, line.tax_withheld))::bigint as tax_withheld
    from invoices left join payout_lines line on line.invoice_id = invoices.id and line.state = 'pending'
      left join payout_runs run on run.id = line.run_id
    where pan_digest = any(${panDigests}::text[])
      and (paid_on >= ${year.from} and paid_on < ${year.before}
        or run.created_at >= ${istInstant(year.from)} and run.created_at < ${istInstant(year.before)})
    group by pan_digest`.execute(db);
  return new Map(rows.map(({ pan_digest, ...sums }) => [pan_digest, sums]));
}

/** The paid invoices that carry any of these references. */
export function listReferenceUses(
  db: Db,
  references: string[],
): Promise<{ id: string; number: string; key: string }[]> {
  return db
    .selectFrom('invoices')
    .select(['id', 'number', REFERENCE_KEY.as('key')])
    .where(sql<boolean>`${REFERENCE_KEY} = any(${references.map(referenceKey)}::text[])`)
    .execute();
}

/** Returns only the invoices that were approved until now. */
export async function markInvoicesPaid(trx: Trx, payouts: RecordedPayout[]): Promise<InvoiceRow[]> {
  const { rows } = await sql<InvoiceRow>`
    update invoices set state = 'paid', paid_at = ${NOW},
      paid_ref = payout.paid_ref, paid_on = payout.paid_on, tax_withheld = payout.tax_withheld
    from json_to_recordset(${JSON.stringify(payouts)}::json)
      as payout (invoice_id uuid, paid_ref text, paid_on date, tax_withheld bigint)
    where invoices.id = payout.invoice_id and invoices.state = 'approved'
    returning invoices.*`.execute(trx);
  return rows;
}

/** By value date, oldest first: one agent's, or everyone's. */
export function listPaid(db: Db, { from, before }: DayRange, agentId?: string): Promise<PaidRow[]> {
  return db
    .selectFrom('invoices')
    .select(['agent_id', 'number', 'amount', 'total', 'payee_sealed', 'tax_withheld', 'paid_on', 'paid_ref'])
    .select(sql<string>`particulars ->> 'project'`.as('project'))
    .where('paid_on', '>=', from)
    .where('paid_on', '<', before)
    .$if(Boolean(agentId), (query) => query.where('agent_id', '=', agentId as string))
    .orderBy('paid_on')
    .orderBy('financial_year')
    .orderBy('serial')
    .$narrowType<{ tax_withheld: NotNull; paid_on: NotNull; paid_ref: NotNull }>()
    .execute();
}
