-- Business effects move from triggers to the service's events, and history keeps what was true at the time.

drop function open_dispatch, close_dispatch, recheck_holder, recheck_agent, walk_again cascade;
drop function drop_follow_ups, fail_waiting_call, unread_again cascade;

-- These served copies of the queue and of the agents' names in memory.
drop function stamp_standing cascade;
drop trigger stamp on agents;
alter table agents drop txid, drop standing_txid;

-- A notice is a template and its details. Older ones keep their text.
alter table notices
  add template text,
  add details jsonb,
  alter title drop not null,
  alter body drop not null,
  add check ((template is null) = (title is not null));

alter table staff_log
  add staff_name text,
  add description text,
  add changes jsonb not null default '[]',
  -- The agent whom the entry names, so that deleting their account finds it.
  add agent_id uuid,
  add agent_name text;
update staff_log set staff_name = staff.name from staff where staff.id = staff_id;
alter table staff_log alter staff_name set not null;
create index on staff_log (staff_id, created_at);
create index on staff_log (agent_id) where agent_id is not null;

alter table verifications add staff_name text;
update verifications set staff_name = staff.name from staff where staff.id = staff_id;
alter table verifications alter staff_name set not null;

alter table leads add config_wanted text, add budget_max bigint;
update leads set
  config_wanted = case when leads.source = 'platform' then earning_basis ->> 'type' else buyers.config_wanted end,
  budget_max = buyers.budget_max
from buyers where buyers.id = buyer_id;

alter table offers add visit_slot_start timestamptz, add visit_slot_end timestamptz;
update offers set visit_slot_start = leads.visit_slot_start, visit_slot_end = leads.visit_slot_end
from leads where leads.id = lead_id;
alter table offers alter visit_slot_start set not null, alter visit_slot_end set not null;

alter table skips
  add visit_slot_start timestamptz,
  add visit_slot_end timestamptz,
  drop constraint skips_lead_id_agent_id_reason_key;
update skips set visit_slot_start = leads.visit_slot_start, visit_slot_end = leads.visit_slot_end
from leads where leads.id = lead_id;
alter table skips add unique (lead_id, agent_id, reason, visit_slot_start);

-- How many skips the lead's present slot has in its trail, which is bounded.
alter table dispatches add skip_count int not null default 0;
update dispatches set skip_count = (select count(*) from skips where lead_id = dispatches.lead_id);

-- The agent who wrote a message, who may no longer hold its lead.
alter table messages add agent_id uuid references agents;
update messages set agent_id = (
  select agent_id from stage_changes
  where lead_id = messages.lead_id and stage = 'locked' and created_at <= messages.created_at
  order by id desc limit 1)
where sender = 'agent';

-- When an agent was suspended or deleted. A past month ranks those who were active at its end.
create table inactive_periods (agent_id uuid not null references agents, since timestamptz not null, until timestamptz);
create unique index on inactive_periods (agent_id) where until is null;
insert into inactive_periods (agent_id, since)
select id, coalesce((select max(created_at) from staff_log where path = '/ops/agents/' || agents.id || '/suspend'), created_at)
from agents where status <> 'active';
