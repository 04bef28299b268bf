import type { Waiting } from '@rel/domain/api/staff';
import { sql } from 'kysely';
import type { Db } from '../../database';

const WAITING_ROWS: Record<keyof Waiting, string> = {
  new_buyers: "buyers where source = 'platform' and state = 'new'",
  unassigned_leads: "dispatches where state <> 'offering'",
  buyer_requests: 'leads where buyer_request is not null',
  overdue_visits: `(select id from leads where stage = 'locked' and visit_slot_end <= (select app_now())
    union select leads.id from agents join leads on agent_id = agents.id where status = 'suspended' and visit_pending) visits`,
  pending_registrations: "registrations where state = 'pending'",
  unverified_projects: 'projects where not verified',
  unsigned_agreements: "bookings where stage = 'booked'",
  submitted_invoices: "invoices where state = 'submitted'",
  approved_invoices: "invoices where state = 'approved'",
  agency_requests: 'agents where agency_id is null and agency_name is not null',
};

export function countWaiting(db: Db): Promise<Waiting> {
  const counts = Object.entries(WAITING_ROWS).map(([name, rows]) =>
    sql<number>`(select count(*) from ${sql.raw(rows)})`.as(name as keyof Waiting),
  );
  return db.selectNoFrom(counts).executeTakeFirstOrThrow();
}
