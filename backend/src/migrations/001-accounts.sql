-- The clock, cities, sign-in, the outbox and notices.

create table clock (shift interval not null, frozen_at timestamptz);
insert into clock values ('0', null);

-- Milliseconds, so that a time read by the service compares equal when it is sent back.
create function app_now() returns timestamptz language plpgsql as $$
begin
  return (select date_trunc('milliseconds', coalesce(frozen_at, clock_timestamp() + shift)) from clock);
end
$$;

create table key_check (only_row boolean primary key default true check (only_row), digest text not null);

create table cities (
  name text primary key,
  lat float8 not null,
  lng float8 not null,
  gst_state_code text not null,
  open boolean not null
);
insert into cities values ('Bengaluru', 12.9716, 77.5946, '29', true);

create table localities (
  city text not null references cities,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  primary key (city, name)
);
insert into localities select 'Bengaluru', * from (values
  ('Banashankari', 12.9255, 77.5468), ('Bannerghatta Road', 12.8876, 77.5970), ('Bellandur', 12.9260, 77.6762),
  ('Devanahalli', 13.2437, 77.7172), ('Electronic City', 12.8452, 77.6602), ('Hebbal', 13.0358, 77.5970),
  ('Hennur', 13.0359, 77.6431), ('Hoskote', 13.0707, 77.7982), ('HSR Layout', 12.9116, 77.6474),
  ('Indiranagar', 12.9784, 77.6408), ('Jayanagar', 12.9299, 77.5826), ('JP Nagar', 12.9063, 77.5857),
  ('Kanakapura Road', 12.8710, 77.5430), ('Kengeri', 12.9081, 77.4823), ('Koramangala', 12.9352, 77.6245),
  ('KR Puram', 13.0075, 77.6959), ('Malleshwaram', 13.0035, 77.5700), ('Marathahalli', 12.9569, 77.7011),
  ('Rajajinagar', 12.9915, 77.5545), ('Sarjapur Road', 12.9010, 77.7060), ('Thanisandra', 13.0547, 77.6339),
  ('Varthur', 12.9389, 77.7412), ('Whitefield', 12.9698, 77.7500), ('Yelahanka', 13.1007, 77.5963),
  ('Yeshwanthpur', 13.0280, 77.5409)
) as known;

create table staff (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  name text not null,
  admin boolean not null default false,
  active boolean not null default true,
  created_at timestamptz not null default app_now()
);

create table staff_log (
  id bigint generated always as identity primary key,
  staff_id uuid not null references staff,
  action text not null,
  path text not null,
  created_at timestamptz not null default app_now()
);

create table platform_settings (
  only_row boolean primary key default true check (only_row),
  legal_name text not null,
  address text not null,
  gstin text not null,
  regulator_agent_id text not null
);

create table agencies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  admin_agent_id uuid
);

-- Deleting an agent empties the personal columns and keeps the row, which invoices point to.
create table agents (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  name text not null,
  city text not null references cities,
  agency_id uuid references agencies,
  agency_name text,
  pan_sealed text not null,
  bank_ifsc text not null,
  bank_account_sealed text not null,
  areas text[] not null,
  muted_kinds text[] not null default '{}',
  taking_leads boolean not null default false,
  queue_joined_at timestamptz,
  last_lat float8,
  last_lng float8,
  last_located_at timestamptz,
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  created_at timestamptz not null default app_now(),
  check ((phone is null) = (status = 'deleted'))
);
alter table agencies add foreign key (admin_agent_id) references agents deferrable initially deferred;

create table sign_in_codes (
  id bigint generated always as identity primary key,
  phone_digest text not null,
  address_digest text not null,
  code_digest text not null,
  tries int not null default 0,
  used boolean not null default false,
  created_at timestamptz not null default app_now()
);
create index on sign_in_codes (phone_digest, id);
create index on sign_in_codes (address_digest, created_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  phone text not null,
  generation int not null default 0,
  rotated_at timestamptz not null default app_now(),
  push_token text unique,
  push_platform text
);
create index on sessions (phone);

create table outbox (
  id bigint generated always as identity primary key,
  txid xid8 not null default pg_current_xact_id(),
  audience text not null,
  type text not null,
  data json not null,
  created_at timestamptz not null default now()
);
create index on outbox (txid);

create table deliveries (
  id bigint generated always as identity primary key,
  channel text not null check (channel in ('sms', 'push')),
  session_id uuid references sessions on delete cascade,
  payload_sealed text not null,
  attempts int not null default 0,
  due_at timestamptz not null default app_now(),
  expires_at timestamptz not null,
  created_at timestamptz not null default app_now()
);
create index on deliveries (channel, due_at);
create index on deliveries (session_id);

create table notices (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  agent_id uuid not null references agents,
  kind text not null,
  title text not null,
  body text not null,
  lead_id uuid,
  read boolean not null default false,
  created_at timestamptz not null default app_now()
);
create index on notices (agent_id, seq);
