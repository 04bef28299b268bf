-- Ratings, verification, the regulator's register and saved projects.

alter table projects
  add floor_plans jsonb not null default '[]',
  add brochure text,
  add score_factors jsonb,
  add rated_at timestamptz not null default app_now(),
  add priced_at timestamptz not null default app_now(),
  add verified_at timestamptz,
  add txid xid8 not null default pg_current_xact_id();
create index on projects (lower(name), id);
create index unverified_projects on projects (lower(name), id) where not verified;

-- Each process keeps a search index in memory, and finds what changed by the transaction that wrote it.
create index on projects (txid);
create function stamp_txid() returns trigger language plpgsql as $$
begin
  new.txid := pg_current_xact_id();
  return new;
end
$$;
create trigger stamp before update on projects for each row execute function stamp_txid();

create table verifications (
  id bigint generated always as identity primary key,
  project_id uuid not null references projects,
  verified boolean not null,
  staff_id uuid not null references staff,
  reason text not null,
  created_at timestamptz not null default app_now()
);
create index on verifications (project_id, id);

create table register_import (
  only_row boolean primary key default true check (only_row),
  imported_at timestamptz not null,
  rows int not null,
  registered int not null
);

create table register_entries (
  regulator_id text primary key,
  name text not null,
  promoter text not null,
  status text not null,
  approved boolean not null
);

create table saved_projects (
  agent_id uuid not null references agents,
  project_id uuid not null references projects,
  primary key (agent_id, project_id)
);
