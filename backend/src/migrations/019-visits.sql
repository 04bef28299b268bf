-- A visit's proof and outcome, and who did what to a lead.

alter table leads
  add visit_code text not null default lpad((('x' || left(gen_random_uuid()::text, 8))::bit(32)::bigint % 10000)::text, 4, '0'),
  add wrong_codes int not null default 0,
  add code_required boolean not null default false,
  add visited_at timestamptz,
  add visit_confirmed boolean not null default false,
  add visit_distance_m int,
  add visit_again boolean not null default false,
  add buyer_request text check (buyer_request in ('running_late', 'another_day', 'cancel')),
  add reminded boolean not null default false,
  add outcome_asked boolean not null default false,
  add buyer_alert_at timestamptz,
  add buyer_alerts int not null default 0,
  add buyer_alerted_on date;
alter table leads add visit_pending boolean not null
  generated always as (stage = 'locked' or (visit_again and stage in ('visit_done', 'follow_up'))) stored;

-- A reminder or a wrong code is no change that staff could overwrite.
drop trigger raise_version on leads;
create trigger raise_version
  before update of stage, agent_id, visit_slot_start, visit_slot_end, config_wanted, budget_max on leads
  for each row execute function raise_version();

-- Only a visit by the lead's present agent counts.
update leads set visited_at = done.at
from (select lead_id, agent_id, max(created_at) as at from stage_changes where stage = 'visit_done' group by 1, 2) done
where done.lead_id = leads.id and done.agent_id = leads.agent_id;

-- Moving a visit sent its buyer a link, which lasted 30 days.
update leads set visit_again = true
where stage in ('visit_done', 'follow_up') and visit_slot_start > app_now()
  and exists (select from buyer_links where lead_id = leads.id and expires_at - interval '720 hours' > visited_at);

drop index locked_visits;
create index pending_visits on leads (agent_id, visit_slot_end) where visit_pending;
create index visits_to_remind on leads (visit_slot_start) where visit_pending and not reminded;
create index visits_without_outcome on leads (visit_slot_end) where stage = 'locked';
create index buyer_requests on leads (created_at, id) where buyer_request is not null;
create index buyers_to_alert on leads (buyer_alert_at) where buyer_alert_at is not null;

-- A line with no stage left the stage as it was. agent_id holds the lead afterwards, and actor_id acted.
alter table stage_changes
  alter stage drop not null,
  add action text,
  add actor text check (actor in ('agent', 'staff', 'buyer', 'system')),
  add actor_id uuid references agents,
  add staff_name text,
  add reason text,
  add slot jsonb;
update stage_changes set actor = 'agent', actor_id = agent_id
where stage in ('visit_done', 'follow_up', 'booked')
  or (stage = 'locked' and (select source from leads where id = lead_id) = 'platform');
update stage_changes set actor = 'staff' where actor is null and stage in ('offered', 'locked');

alter table follow_ups add done_by uuid references agents;

-- A lead whose booking was cancelled can be booked again.
alter table bookings add unit_number text, drop constraint bookings_lead_id_key;
create unique index one_standing_booking_per_lead on bookings (lead_id) where stage <> 'cancelled';
create index on bookings (lead_id);

with freed as (
  select distinct on (phone_digest, project_id) leads.id
  from leads join bookings on lead_id = leads.id and bookings.stage = 'cancelled'
  where leads.stage = 'booked'
    and (select status from agents where id = leads.agent_id) <> 'deleted'
    and (source = 'platform') <> exists (select from registrations held
      where (held.phone_digest, held.project_id) = (leads.phone_digest, leads.project_id) and lapses_at is not null
        and (source = 'platform' or held.lead_id = leads.id))
    and not exists (select from leads other
      where (other.phone_digest, other.project_id) = (leads.phone_digest, leads.project_id)
        and other.stage not in ('booked', 'lost'))
  order by phone_digest, project_id, leads.created_at desc),
reopened as (update leads set stage = 'follow_up' where id in (select id from freed) returning id, agent_id)
insert into stage_changes (lead_id, agent_id, stage, action, actor) select id, agent_id, 'follow_up', 'unbook', 'staff' from reopened;

-- Each agent who really does a lead's visit earns for it.
alter table points drop constraint points_pkey, add primary key (lead_id, event, agent_id);

alter table platform_settings add operations_phone text not null default '';
