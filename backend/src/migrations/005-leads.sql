-- What is kept with a lead: notes, follow-ups, chat and calls.

-- Orders a lead's timeline across its tables, also within one millisecond.
create sequence timeline_seq;
alter table stage_changes add column seq bigint not null default nextval('timeline_seq');

create index held_leads on leads (agent_id, created_at, id) where stage in ('locked', 'visit_done', 'follow_up');
drop index leads_project_id_idx;
create index leads_by_project on leads (project_id, created_at, id);
create index buyers_by_masked_ref on buyers (masked_ref);

-- A copy of the buyer's name, so that a search of the newest leads reads one index and no table.
alter table leads add buyer_name text collate "C" not null;
create index leads_by_age on leads (created_at, id) include (buyer_name, project_id);
create index leads_by_buyer_name on leads (buyer_name) include (created_at, id);

create function copy_buyer_name() returns trigger language plpgsql as $$
begin
  new.buyer_name := (select lower(first_name) from buyers where id = new.buyer_id);
  return new;
end
$$;
create trigger copy_buyer_name before insert on leads for each row execute function copy_buyer_name();

create function rename_leads() returns trigger language plpgsql as $$
begin
  update leads set buyer_name = lower(new.first_name) where buyer_id = new.id;
  return null;
end
$$;
create trigger rename_leads after update of first_name on buyers for each row
  when (old.first_name <> new.first_name) execute function rename_leads();

-- The phone makes the ids of notes and messages, so they are unique only within a lead.
create table notes (
  lead_id uuid not null references leads,
  id uuid not null,
  seq bigint not null default nextval('timeline_seq'),
  author_id uuid not null references agents,
  kind text not null check (kind in ('visit', 'call', 'general')),
  text text not null,
  created_at timestamptz not null default app_now(),
  primary key (lead_id, id)
);
create index on notes (lead_id, seq);

create table follow_ups (
  id uuid primary key default gen_random_uuid(),
  lead_id uuid not null references leads,
  due_at timestamptz not null,
  reminded boolean not null default false,
  done_at timestamptz,
  seq bigint not null default nextval('timeline_seq')
);
create index on follow_ups (lead_id, due_at);
create index follow_ups_to_remind on follow_ups (due_at) where done_at is null and not reminded;

create table messages (
  lead_id uuid not null references leads,
  id uuid not null,
  seq bigint generated always as identity,
  sender text not null check (sender in ('agent', 'buyer')),
  text text not null,
  -- These two are the agent's: the buyer's page keeps no such count.
  unread boolean not null,
  alert_at timestamptz,
  created_at timestamptz not null default app_now(),
  primary key (lead_id, id)
);
create index on messages (lead_id, seq);
create index unread_messages on messages (lead_id) where unread;
create index messages_to_alert on messages (alert_at) where alert_at is not null;

create table call_logs (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null default nextval('timeline_seq'),
  lead_id uuid not null references leads,
  agent_id uuid not null references agents,
  dial_target text not null,
  started_at timestamptz not null default app_now(),
  reached_switch boolean not null default false,
  duration_s int not null default 0,
  outcome text check (outcome in ('answered', 'missed', 'failed'))
);
create index on call_logs (lead_id, seq);
create index unfinished_calls on call_logs (started_at) where outcome is null;
-- The switch knows only who is dialling, so that must name one buyer.
create unique index one_waiting_call_per_agent on call_logs (agent_id) where outcome is null and not reached_switch;

-- Triggers, so that no way of closing or releasing a lead leaves a reminder or a dial target behind.
create function drop_follow_ups() returns trigger language plpgsql as $$
begin
  delete from follow_ups where lead_id = new.id and done_at is null;
  return null;
end
$$;
create trigger drop_follow_ups after update of stage, agent_id on leads for each row
  when (old.agent_id <> new.agent_id or new.stage in ('offered', 'booked', 'lost')) execute function drop_follow_ups();

create function fail_waiting_call() returns trigger language plpgsql as $$
begin
  update call_logs set outcome = 'failed'
    where lead_id = new.id and outcome is null and not reached_switch;
  return null;
end
$$;
create trigger fail_waiting_call after update of stage, agent_id on leads for each row
  when (old.agent_id <> new.agent_id or new.stage in ('offered', 'lost')) execute function fail_waiting_call();

-- The next agent has read nothing.
create function unread_again() returns trigger language plpgsql as $$
begin
  update messages set unread = true, alert_at = null where lead_id = new.id and sender = 'buyer';
  return null;
end
$$;
create trigger unread_again after update of agent_id on leads for each row
  when (old.agent_id is not null and new.agent_id is distinct from old.agent_id) execute function unread_again();
