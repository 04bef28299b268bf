-- Every enquiry, the desk's calls, and what a buyer's privacy needs.

alter table buyers
  add city text not null default 'Bengaluru' references cities,
  -- Until then a new buyer is not due for a call.
  add call_due_at timestamptz,
  add unanswered_calls int not null default 0,
  add handover_note text,
  add do_not_call boolean not null default false,
  add consent_withdrawn_at timestamptz,
  -- Erasing empties the personal columns and keeps the row, which leads point to.
  add erased_at timestamptz;
create index call_backs on buyers (call_due_at) where call_due_at is not null;
create index own_clients_by_phone on buyers (phone_digest) where source = 'agent_own';
create index registrations_by_phone on registrations (phone_digest);

-- The city of most of a buyer's areas, or else of their latest visit.
update buyers set city = found.city
from (
  select id, coalesce(
    (select city from localities where name = any(areas)
      group by city order by count(*) desc, city <> 'Bengaluru' limit 1),
    (select projects.city from leads join projects on projects.id = project_id
      where buyer_id = buyers.id order by leads.created_at desc limit 1)) as city
  from buyers) found
where found.id = buyers.id and found.city <> buyers.city;

create table enquiries (
  id bigint generated always as identity primary key,
  buyer_id uuid not null references buyers,
  enquired_at timestamptz not null default app_now(),
  source text not null,
  campaign text,
  -- Null where nobody recorded an answer.
  consent boolean,
  -- The name and needs as they were given. Erasing the buyer empties it.
  asked jsonb not null default '{}',
  -- What the desk had decided when the buyer came back.
  earlier_status text,
  -- When the desk first qualified the buyer after this enquiry, whatever became of them since.
  qualified_at timestamptz,
  -- A keyed hash of an imported row, so that no row is imported twice.
  fingerprint text unique
);
create index on enquiries (buyer_id, enquired_at);
create index on enquiries (enquired_at);

insert into enquiries (buyer_id, enquired_at, source, consent, asked, qualified_at)
select id, created_at, case when consented_at is null then 'desk' else 'website' end,
  case when consented_at is not null then true end,
  jsonb_strip_nulls(jsonb_build_object('first_name', first_name, 'budget_max', budget_max,
    'config_wanted', config_wanted, 'areas', areas, 'timing', timing)),
  qualified_at
from buyers where source = 'platform' order by created_at;

-- What staff said that the columns of a source's files hold.
create table column_mappings (source text primary key, columns jsonb not null);

create table desk_calls (
  id bigint generated always as identity primary key,
  buyer_id uuid not null references buyers,
  staff_name text not null,
  outcome text not null check (outcome in ('no_answer', 'call_back', 'not_interested', 'do_not_call', 'qualified')),
  call_back_at timestamptz,
  note text,
  created_at timestamptz not null default app_now(),
  check ((outcome = 'call_back') = (call_back_at is not null))
);
create index on desk_calls (buyer_id, id);

-- A caller has one buyer at a time, and a buyer one caller.
create table buyer_holds (
  buyer_id uuid primary key references buyers,
  staff_id uuid not null unique references staff,
  held_until timestamptz not null
);

alter table platform_settings
  add privacy_email text,
  add retention_months int not null default 36 check (retention_months > 0);
