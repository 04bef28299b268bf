import type { Booking, BookingQuery, OpsBookingQuery, Totals } from '@rel/domain/api/billing';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import {
  contains,
  type Db,
  everyWord,
  fetchPage,
  hasId,
  NOW,
  pointsToName,
  type Rewrite,
  rewriteText,
  rowsOf,
  type Tables,
  type Trx,
} from '../../database';
import { ofMembers } from '../accounts';
import { PROJECT_BRIEF } from '../projects';

export type BookingRow = Selectable<Tables['bookings']>;
export type BookingChange = Updateable<Tables['bookings']>;
export type JoinedBooking = BookingRow &
  Pick<Booking, 'agent' | 'buyer' | 'project'> & { due_on: string | null };

const istDayOf = (at: RawBuilder<unknown>): RawBuilder<string> =>
  sql`(${at} at time zone 'UTC' + interval '5:30')::date`;

const INVOICED_AT = sql`(select created_at from invoices where booking_id = bookings.id and state <> 'rejected')`;
const UNSETTLED = sql<boolean>`bookings.stage in ('booked', 'agreement_signed', 'invoiced', 'invoice_approved')`;
/** The day that staff set, or the project's usual days after the invoice, which at the earliest comes today. */
const DUE_ON = sql<string | null>`case when ${UNSETTLED} then
  coalesce(bookings.expected_on, ${istDayOf(sql`coalesce(${INVOICED_AT}, ${NOW})`)} + projects.payout_days) end`;

/** Whose bookings: one agent's, an agency's or, with neither, everyone's. */
export interface BookingScope
  extends Pick<OpsBookingQuery, 'stage' | 'invoice' | 'overdue' | 'q'>, Pick<BookingQuery, 'status'> {
  agent_id?: string;
  agency_id?: string;
}

/** An own client's surname is only in their registration. */
function mentions(word: string): RawBuilder<boolean> {
  return sql`${pointsToName('bookings.agent_id', 'agents', word)}
    or bookings.id in (select booking_id from invoices where ${contains(sql`number`, word)})
    or ${contains(sql`leads.buyer_name`, word)} or ${pointsToName('leads.project_id', 'projects', word)}
    or leads.buyer_id in (select buyer_id from registrations join leads on leads.id = lead_id
      where ${contains(sql`registrations.buyer_name`, word)})`;
}

function within({ agent_id, agency_id, stage, invoice, status, overdue }: BookingScope): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (agent_id) conditions.push(sql`bookings.agent_id = ${agent_id}`);
  // An array, or the planner walks everyone's bookings by age in search of a small agency's few.
  if (agency_id)
    conditions.push(sql`bookings.id = any(array(
      select id from bookings where ${ofMembers(agency_id)}))`);
  if (stage) conditions.push(sql`bookings.stage = ${stage}`);
  if (status) conditions.push(status === 'due' ? UNSETTLED : sql`bookings.stage = 'paid'`);
  if (overdue) conditions.push(sql`${UNSETTLED} and ${DUE_ON} < ${istDayOf(NOW)}`);
  // Written into the statement, so that its plan can use the partial index.
  if (invoice)
    conditions.push(sql`bookings.id in (select booking_id from invoices where state = ${sql.lit(invoice)})`);
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

function selectBookings(db: Db, scope: BookingScope): SelectQueryBuilder<Tables, 'bookings', JoinedBooking> {
  return db
    .selectFrom('bookings')
    .innerJoin('agents', 'agents.id', 'bookings.agent_id')
    .innerJoin('leads', 'leads.id', 'bookings.lead_id')
    .innerJoin('buyers', 'buyers.id', 'leads.buyer_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .selectAll('bookings')
    .select([
      sql<Booking['agent']>`json_build_object('id', agents.id, 'name', agents.name)`.as('agent'),
      sql<
        Booking['buyer']
      >`json_build_object('first_name', buyers.first_name, 'masked_ref', buyers.masked_ref)`.as('buyer'),
      PROJECT_BRIEF.as('project'),
      DUE_ON.as('due_on'),
    ])
    .where(within(scope))
    .where(everyWord(scope.q ?? '', mentions));
}

export function findBooking(
  db: Db,
  id: string,
  scope: BookingScope = {},
): Promise<JoinedBooking | undefined> {
  return selectBookings(db, scope).where('bookings.id', '=', id).executeTakeFirst();
}

export function pageBookings(db: Db, scope: BookingScope, page: PageQuery): Promise<Page<JoinedBooking>> {
  return fetchPage(
    selectBookings(db, scope),
    scope.overdue
      ? { keys: [DUE_ON, 'bookings.id'], direction: 'asc' }
      : { keys: ['bookings.booked_at', 'bookings.id'], direction: 'desc' },
    page,
  );
}

export function listUnsettledBookings(db: Db, agentId: string): Promise<JoinedBooking[]> {
  return selectBookings(db, { agent_id: agentId }).where(UNSETTLED).orderBy('bookings.booked_at').execute();
}

/** Sums over the bookings that are not cancelled: all of them, or those made within `period`. */
export function sumBookings(
  db: Db,
  scope: BookingScope,
  period?: { from: string; before: string },
): Promise<Totals> {
  let query = db
    .selectFrom('bookings')
    .leftJoin('invoices', (join) =>
      join.onRef('invoices.booking_id', '=', 'bookings.id').on(sql<boolean>`invoices.state <> 'rejected'`),
    )
    .select([
      sql<number>`coalesce(sum(coalesce(amount, commission)) filter (where stage <> 'paid'), 0)::bigint`.as(
        'due',
      ),
      sql<number>`coalesce(sum(amount) filter (where stage = 'paid'), 0)::bigint`.as('paid'),
    ])
    .where(within(scope))
    .where('stage', '<>', 'cancelled');
  if (period) query = query.where('booked_at', '>=', period.from).where('booked_at', '<', period.before);
  return query.executeTakeFirstOrThrow();
}

/** Returns them as they are afterwards. */
export async function markBookingsPaid(trx: Trx, ids: string[]): Promise<JoinedBooking[]> {
  await trx.updateTable('bookings').set({ stage: 'paid', updated_at: NOW }).where(hasId('id', ids)).execute();
  return selectBookings(trx, {}).where(hasId('bookings.id', ids)).execute();
}

export const { insert: insertBooking } = rowsOf('bookings');

export async function updateBooking(trx: Trx, id: string, change: BookingChange): Promise<JoinedBooking> {
  await trx
    .updateTable('bookings')
    .set({ ...change, updated_at: NOW })
    .where('id', '=', id)
    .execute();
  return readBooking(trx, id);
}

export function readBooking(db: Db, id: string): Promise<JoinedBooking> {
  return selectBookings(db, {}).where('bookings.id', '=', id).executeTakeFirstOrThrow();
}

/** Invoices stay, anonymous, and so do the signed agreements, which are the operator's. */
export async function anonymiseBilling(trx: Trx, agentId: string, rewrite: Rewrite): Promise<void> {
  const theirs = sql`agent_id = ${agentId}`;
  for (const column of ['cancel_reason', 'expected_reason'])
    await rewriteText(trx, ['bookings', column], theirs, rewrite);
  await rewriteText(
    trx,
    ['payout_lines', 'utr'],
    sql`invoice_id in (select id from invoices where ${theirs})`,
    rewrite,
  );
  for (const column of ['reject_reason', 'paid_ref'])
    await rewriteText(trx, ['invoices', column], theirs, rewrite);
  await trx
    .updateTable('invoices')
    .set({ payee_sealed: null, pan_digest: null, account_digest: null })
    .where('agent_id', '=', agentId)
    .execute();
  await trx.deleteFrom('payee_digests').where('agent_id', '=', agentId).execute();
}
