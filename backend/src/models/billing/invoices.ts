import type { Particulars } from '@rel/domain/rules/invoiceSheet';
import { type Selectable, sql, type Updateable } from 'kysely';
import { type Db, rowsOf, type Tables, type Trx } from '../../database';

export type InvoiceRow = Selectable<Tables['invoices']>;
export type InvoiceChange = Updateable<Tables['invoices']>;
type Sale = Pick<
  Particulars,
  'project' | 'project_regulator_id' | 'city' | 'state_code' | 'buyer_ref' | 'unit_value'
> & {
  /** The configuration that the buyer wanted, and those that the project has. */
  wanted: string | null;
  offered: { type: string }[];
};

export const { find: findInvoice, insert: insertInvoice, update: updateInvoice } = rowsOf('invoices');

/** Newest first. */
export function listInvoices(db: Db, bookingIds: string[]): Promise<InvoiceRow[]> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where(sql<boolean>`booking_id = any(${bookingIds}::uuid[])`)
    .orderBy('financial_year', 'desc')
    .orderBy('serial', 'desc')
    .execute();
}

export function listInvoicesOfAgent(db: Db, agentId: string): Promise<InvoiceRow[]> {
  return db.selectFrom('invoices').selectAll().where('agent_id', '=', agentId).execute();
}

/**
 * The next place among the agent's invoices of a year, and among those whose number starts with `prefix`.
 * The caller holds the agent's lock. A sequence would leave a gap at every rollback.
 */
export function nextSerials(
  trx: Trx,
  agentId: string,
  financialYear: number,
  prefix: string,
): Promise<{ serial: number; in_series: number }> {
  return trx
    .selectFrom('invoices')
    .select([
      sql<number>`coalesce(max(serial), 0) + 1`.as('serial'),
      sql<number>`count(*) filter (where starts_with(number, ${prefix})) + 1`.as('in_series'),
    ])
    .where('agent_id', '=', agentId)
    .where('financial_year', '=', financialYear)
    .executeTakeFirstOrThrow();
}

export async function findOpenSeries(trx: Trx, agentId: string): Promise<string | undefined> {
  const series = trx
    .selectFrom('invoice_series')
    .select('code')
    .where('agent_id', '=', agentId)
    .where('open', '=', true);
  return (await series.executeTakeFirst())?.code;
}

/** Undefined if the code is taken. */
export async function insertSeries(trx: Trx, agent_id: string, code: string): Promise<string | undefined> {
  const series = trx
    .insertInto('invoice_series')
    .values({ agent_id, code })
    .onConflict((taken) => taken.column('code').doNothing());
  return (await series.returning('code').executeTakeFirst())?.code;
}

/** After a restore, since the backup does not know which numbers were issued after it was made. */
export async function closeInvoiceSeries(db: Db): Promise<void> {
  await db.updateTable('invoice_series').set({ open: false }).where('open', '=', true).execute();
}

export function readSale(trx: Trx, bookingId: string): Promise<Sale> {
  return trx
    .selectFrom('bookings')
    .innerJoin('leads', 'leads.id', 'bookings.lead_id')
    .innerJoin('buyers', 'buyers.id', 'leads.buyer_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .innerJoin('cities', 'cities.name', 'projects.city')
    .select([
      'projects.name as project',
      'projects.regulator_id as project_regulator_id',
      'projects.city',
      'cities.gst_state_code as state_code',
      'buyers.masked_ref as buyer_ref',
      'bookings.unit_value',
      'projects.configurations as offered',
      sql<string | null>`coalesce(leads.config_wanted, leads.earning_basis ->> 'type')`.as('wanted'),
    ])
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow();
}
