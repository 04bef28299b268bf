import type { AgentReport, Funnel, Period, UntakenVisits } from '@rel/domain/api/reports';
import { addDays, istInstant } from '@rel/domain/rules/ist';
import { type RawBuilder, sql } from 'kysely';
import { type Db, NOW } from '../../database';

function during(column: string, { from, to }: Period): RawBuilder<boolean> {
  return sql`${sql.ref(column)} >= ${istInstant(from)} and ${sql.ref(column)} < ${istInstant(addDays(to, 1))}`;
}

export type SourceEnquiries = Pick<Funnel['by_source'][number], 'source' | 'enquiries' | 'qualified'>;
type VisitCounts = Omit<Funnel['by_project'][number], 'id' | 'name'>;
/** The visits of one source, or of one project. */
export type VisitGroup = VisitCounts &
  ({ source: string; id: null; name: null } | { source: null; id: string; name: string });

export async function countEnquiries(db: Db, period: Period): Promise<SourceEnquiries[]> {
  const { rows } = await sql<SourceEnquiries>`
    select source, count(*) as enquiries, count(qualified_at) as qualified
    from enquiries where ${during('enquired_at', period)}
    group by source order by enquiries desc, source`.execute(db);
  return rows;
}

export async function countEnquiryVisits(db: Db, period: Period): Promise<VisitGroup[]> {
  const { rows } = await sql<VisitGroup>`
    with counted as materialized (
      select enquiry_source as source, project_id, count(*) as visits_booked, count(agent_id) as accepted,
        count(visited_at) as done, count(*) filter (where visit_confirmed) as confirmed,
        count(*) filter (where stage = 'booked' and id in (select lead_id from bookings where stage <> 'cancelled')) as bookings
      from leads where ${during('enquired_at', period)}
      group by enquiry_source, project_id)
    select source, project_id as id, (select name from projects where id = project_id) as name,
      sum(visits_booked)::int as visits_booked, sum(accepted)::int as accepted, sum(done)::int as done,
      sum(confirmed)::int as confirmed, sum(bookings)::int as bookings
    from counted group by grouping sets (source, project_id)
    order by visits_booked desc, name, id`.execute(db);
  return rows;
}

/** A slot that passed counts also when staff have since given its lead a new one. */
export async function countUntakenVisits(db: Db, period: Period): Promise<UntakenVisits['localities']> {
  const weekdays = [1, 2, 3, 4, 5, 6, 7].map(
    (weekday) => sql`(count(*) filter (where weekday = ${sql.lit(weekday)}))::int`,
  );
  const { rows } = await sql<UntakenVisits['localities'][number]>`
    with untaken as (
      select project_id, visit_slot_start as starts_at from leads
      where agent_id is null and visit_slot_start <= (select ${NOW})
      union all
      select (select project_id from leads where id = moved.lead_id), starts_at
      from stage_changes as moved, lateral (
        select (slot ->> 'visit_slot_start')::timestamptz as starts_at from stage_changes
        where lead_id = moved.lead_id and id < moved.id and slot is not null order by id desc limit 1) as earlier
      where action = 'new_slot' and starts_at <= created_at and created_at >= ${istInstant(period.from)})
    select city, locality, count(*) as total, json_build_array(${sql.join(weekdays)}) as by_weekday
    from untaken join projects on projects.id = project_id,
      extract(isodow from starts_at at time zone 'UTC' + interval '5:30') as weekday
    where ${during('starts_at', period)}
    group by city, locality order by total desc, city, locality`.execute(db);
  return rows;
}

export async function countAgentWork(
  db: Db,
  id: string,
  period: Period,
): Promise<Omit<AgentReport, 'agent' | 'due' | keyof Period>> {
  const { rows } = await sql<AgentReport>`
    select * from
      (select count(*) as offers, count(*) filter (where state = 'accepted') as accepts, count(*) filter (where missed) as misses
        from offers where agent_id = ${id} and ${during('sent_at', period)}) as offered,
      (select count(*) as hand_backs
        from stage_changes where action = 'hand_back' and actor_id = ${id} and ${during('created_at', period)}) as returned,
      (select count(*) filter (where visit_confirmed) as confirmed_visits, count(*) filter (where not visit_confirmed) as unconfirmed_visits
        from leads where agent_id = ${id} and ${during('visited_at', period)}) as visited,
      (select count(*) as bookings
        from bookings where agent_id = ${id} and stage <> 'cancelled' and ${during('booked_at', period)}) as booked,
      (select coalesce(sum(amount), 0)::bigint as paid
        from invoices where agent_id = ${id} and paid_on between ${period.from} and ${period.to}) as settled`.execute(
    db,
  );
  return rows[0] as AgentReport;
}
