-- What the pre-sales desk knows of a buyer, and agents' own clients.

alter table buyers
  add areas text[] not null default '{}',
  add timing text check (timing in ('1_month', '3_months', '6_months', 'later')),
  add consented_at timestamptz,
  add set_aside_reason text,
  add state text not null generated always as (
    case when qualified_at is not null then 'qualified' when set_aside_reason is not null then 'set_aside' else 'new' end) stored;
create index on buyers (state, created_at, id) where source = 'platform';
create index on buyers (created_at, id) where source = 'platform';
-- The part of readiness that a buyer's own answers decide, written as the work list's query writes it.
create index new_buyers_by_answers on buyers ((-(
    case timing when '1_month' then 30 when '3_months' then 20 when '6_months' then 10 when 'later' then 0 else 0 end
    + 10 * ((areas <> '{}')::int + (timing is not null)::int))), created_at, id)
  where source = 'platform' and state = 'new';
create index on buyers ((lower(first_name) collate "C"), id) where source = 'platform';

-- A registration holds its client for as long as it has a lapses_at.
create table registrations (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  agent_id uuid not null references agents,
  buyer_name text not null,
  phone_sealed text not null,
  phone_digest text not null,
  project_id uuid not null references projects,
  expected_visit date not null,
  state text not null check (state in ('pending', 'accepted', 'rejected_duplicate', 'expired')),
  valid_until date,
  lapses_at timestamptz,
  lead_id uuid unique references leads,
  created_at timestamptz not null default app_now(),
  check (state = 'accepted' or (lapses_at is not null) = (state = 'pending'))
);
create unique index one_holder_per_phone_and_project on registrations (phone_digest, project_id) where lapses_at is not null;
create index on registrations (lapses_at) where lapses_at is not null;
create index on registrations (agent_id, seq);
create index on registrations (state, seq);
create index on registrations (seq);
-- Pending ones are the newest and are listed oldest first, so a walk by seq alone would pass all the rest.
create index pending_registrations on registrations (seq) where state = 'pending';
