-- Projects, buyers and leads: the rows that every feature builds on.

create table projects (
  id uuid primary key default gen_random_uuid(),
  city text not null references cities,
  name text not null,
  developer text not null,
  regulator_id text not null unique,
  verified boolean not null default false,
  score int not null check (score between 0 and 100),
  locality text not null,
  lat float8 not null,
  lng float8 not null,
  configurations jsonb not null,
  possession date not null,
  commission_bp int not null check (commission_bp between 1 and 10000),
  photos text[] not null default '{}',
  created_at timestamptz not null default app_now()
);

create table buyers (
  id uuid primary key default gen_random_uuid(),
  first_name text not null,
  masked_ref text not null default 'B-' || upper(left(gen_random_uuid()::text, 8)),
  phone_sealed text not null,
  phone_digest text not null,
  budget_max bigint,
  config_wanted text,
  source text not null check (source in ('platform', 'agent_own')),
  qualified_at timestamptz,
  created_at timestamptz not null default app_now()
);
create unique index one_platform_buyer_per_phone on buyers (phone_digest) where source = 'platform';

create table leads (
  id uuid primary key default gen_random_uuid(),
  buyer_id uuid not null references buyers,
  project_id uuid not null references projects,
  agent_id uuid references agents,
  phone_digest text not null,
  source text not null check (source in ('platform', 'agent_own')),
  visit_slot_start timestamptz not null,
  visit_slot_end timestamptz not null,
  est_earning bigint not null,
  earning_basis jsonb not null,
  stage text not null check (stage in ('offered', 'locked', 'visit_done', 'follow_up', 'booked', 'lost')),
  lost_reason text,
  created_at timestamptz not null default app_now(),
  check (visit_slot_end > visit_slot_start),
  check (stage = 'lost' or (agent_id is null) = (stage = 'offered'))
);
create unique index one_open_lead_per_phone_and_project on leads (phone_digest, project_id) where stage not in ('booked', 'lost');
create index on leads (phone_digest, project_id, created_at);
create index on leads (agent_id, created_at, id);
create index on leads (buyer_id);
create index on leads (project_id);

-- Every change of stage or owner, written with the change itself.
create table stage_changes (
  id bigint generated always as identity primary key,
  lead_id uuid not null references leads,
  agent_id uuid references agents,
  stage text not null,
  created_at timestamptz not null default app_now()
);
create index on stage_changes (lead_id, id);

create table buyer_links (
  token_digest text primary key,
  lead_id uuid not null references leads,
  expires_at timestamptz not null
);
create index on buyer_links (lead_id);

alter table deliveries add lead_id uuid references leads;
create index on deliveries (lead_id) where lead_id is not null;
