-- The queue, offers, and the dispatcher's own records.

alter table agents
  add column misses int not null default 0,
  add column off_reason text,
  add column off_at timestamptz,
  -- The sign-in that sent the last location. It may have ended since.
  add column located_by uuid,
  add column suspended_reason text,
  add column txid xid8 not null default pg_current_xact_id(),
  -- Apart from txid, so that a search by name need not read everyone who had a turn.
  add column standing_txid xid8 not null default pg_current_xact_id(),
  add constraint only_active_agents_take_leads check (status = 'active' or not taking_leads),
  -- Room on each page, so that a location update touches no index.
  set (fillfactor = 80);
create index agents_in_turn on agents (city, queue_joined_at, id) where taking_leads;
create index agents_by_name on agents (lower(name), id);
create index on agents (txid);
create trigger stamp before update of name, phone on agents for each row execute function stamp_txid();
create index on agents (standing_txid);
create function stamp_standing() returns trigger language plpgsql as $$
begin
  new.standing_txid := pg_current_xact_id();
  return new;
end
$$;
create trigger stamp_standing before update of city, taking_leads, queue_joined_at, misses on agents
  for each row execute function stamp_standing();
create index verified_sites on projects using gist (point(lng, lat)) where verified;

-- Orders offers and skips among each other, also within one millisecond.
create sequence turn_seq;

create table offers (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null default nextval('turn_seq'),
  lead_id uuid not null references leads,
  agent_id uuid not null references agents,
  sent_at timestamptz not null,
  expires_at timestamptz not null,
  drive_minutes int not null,
  drive_approx boolean not null,
  state text not null default 'pending' check (state in ('pending', 'accepted', 'declined', 'expired', 'withdrawn')),
  shown_at timestamptz,
  ended_at timestamptz,
  decline_reason text,
  missed boolean not null default false,
  bars_agent boolean not null default true,
  released boolean not null default false,
  constraint no_late_accept check (state <> 'accepted' or ended_at <= expires_at)
);
create unique index one_pending_offer_per_lead on offers (lead_id) where state = 'pending';
create unique index one_pending_offer_per_agent on offers (agent_id) where state = 'pending';
create unique index one_owner_per_lead on offers (lead_id) where state = 'accepted' and not released;
create index offers_by_deadline on offers (expires_at) where state = 'pending';
create index on offers (lead_id, seq);
create index on offers (agent_id, seq);

-- No foreign keys: checking them would lock the row of every agent who is passed over.
create table skips (
  id uuid not null default gen_random_uuid(),
  seq bigint primary key default nextval('turn_seq'),
  lead_id uuid not null,
  agent_id uuid not null,
  reason text not null,
  drive_minutes int,
  drive_approx boolean not null,
  created_at timestamptz not null,
  unique (lead_id, agent_id, reason)
);
create index on skips (agent_id, seq);

-- One row for each lead at stage offered. A ready lead is due a walk down the whole queue; a waiting
-- one has had it, and is held only against the agents in rechecks.
create table dispatches (
  lead_id uuid primary key references leads on delete cascade,
  state text not null default 'ready' check (state in ('ready', 'offering', 'waiting', 'withdrawn', 'unverified')),
  reasons text[] not null default '{}',
  walk_again_at timestamptz,
  since timestamptz not null default app_now()
);
create index on dispatches (state);

-- Agents who may have become able to take a waiting lead.
create table rechecks (id bigint generated always as identity primary key, agent_id uuid not null);

create index locked_visits on leads (agent_id, visit_slot_end) where stage = 'locked';

-- Triggers keep both tables, so that no way of changing a lead, agent or project can strand a lead.
create function open_dispatch() returns trigger language plpgsql as $$
begin
  insert into dispatches (lead_id) values (new.id)
    on conflict (lead_id) do update set state = 'ready' where dispatches.state = 'waiting';
  return null;
end
$$;
create trigger open_dispatch after insert or update of stage, visit_slot_start, visit_slot_end on leads
  for each row when (new.stage = 'offered') execute function open_dispatch();

create function close_dispatch() returns trigger language plpgsql as $$
begin
  delete from dispatches where lead_id = new.id;
  return null;
end
$$;
create trigger close_dispatch after update of stage on leads
  for each row when (old.stage = 'offered' and new.stage <> 'offered') execute function close_dispatch();

create function recheck_holder() returns trigger language plpgsql as $$
begin
  insert into rechecks (agent_id) values (old.agent_id);
  return null;
end
$$;
create trigger recheck after update of stage, agent_id, visit_slot_start, visit_slot_end on leads
  for each row when (old.stage = 'locked') execute function recheck_holder();
create trigger recheck after update of state on offers for each row execute function recheck_holder();

create function recheck_agent() returns trigger language plpgsql as $$
begin
  insert into rechecks (agent_id) values (new.id);
  return null;
end
$$;
create trigger recheck after update of last_lat, last_lng on agents for each row
  when (new.taking_leads and (old.last_lat, old.last_lng) is distinct from (new.last_lat, new.last_lng))
  execute function recheck_agent();

-- Takes the queue's lock first, or a pass that still saw the old position could overwrite this.
create function walk_again() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('queue', 0)) from dispatches join leads on leads.id = lead_id
    where leads.project_id = new.id;
  update dispatches set state = 'ready' from leads
    where state = 'waiting' and leads.id = lead_id and leads.project_id = new.id;
  return null;
end
$$;
create trigger walk_again after update of lat, lng, verified on projects for each row
  when ((old.lat, old.lng, old.verified) is distinct from (new.lat, new.lng, new.verified))
  execute function walk_again();
