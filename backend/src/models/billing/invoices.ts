import type { Particulars } from '@rel/domain/rules/invoiceSheet';
import { type Selectable, sql, type Updateable } from 'kysely';
import { type Db, rowsOf, type Tables, type Trx } from '../../database';

export type InvoiceRow = Selectable<Tables['invoices']>;
export type InvoiceChange = Updateable<Tables['invoices']>;
type Sale = Pick<
  Particulars,
  'project' | 'project_regulator_id' | 'city' | 'state_code' | 'buyer_ref' | 'unit_value'
>;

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

/** The caller holds the agent's lock. A sequence would leave a gap at every rollback. */
export async function nextSerial(trx: Trx, agentId: string, financialYear: number): Promise<number> {
  const { serial } = await trx
    .selectFrom('invoices')
    .select(sql<number>`coalesce(max(serial), 0) + 1`.as('serial'))
    .where('agent_id', '=', agentId)
    .where('financial_year', '=', financialYear)
    .executeTakeFirstOrThrow();
  return serial;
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
    ])
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow();
}
