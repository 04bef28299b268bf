-- Traffic, offer hours, test offers, and more of what became of an offer.

-- Printed by scripts/fitTraffic.ts.
alter table cities add traffic jsonb;
update cities set traffic = '{
  "min_km": 6.7, "max_km": 27.1, "exponent": 0.5,
  "minutes": {
    "weekday": [19.9, 17.7, 17.5, 16.7, 16.7, 16.7, 17.7, 19.6, 23.5, 28.1, 34, 34.4,
      32.5, 31.2, 30.3, 29, 30.8, 33.3, 35.1, 36.8, 36.8, 31.4, 26.5, 22.9],
    "saturday": [21.5, 18.7, 17.9, 16.7, 16.7, 16.7, 17.7, 18.9, 20.6, 23.3, 24.9, 27.3,
      30.4, 33.4, 34.2, 33.3, 33.4, 33.4, 34, 36.3, 36.3, 31.9, 28.3, 24.6],
    "sunday": [21.6, 19.3, 18.7, 17, 16.7, 16.8, 17.7, 18.6, 20.2, 21.4, 22.6, 24.3,
      26.1, 28.9, 28.5, 27.3, 27.5, 28, 28.5, 29.8, 29.9, 27.5, 25.2, 22.9]
  },
  "credit": "Fitted to Mahesh Shantaram (2026), Bangalore Traffic dataset, github.com/thecont1/traffic-monitor-lizard, CC BY 4.0"
}' where name = 'Bengaluru';

alter table offers
  add traffic_minutes int,
  add shown_how text check (shown_how in ('sheet', 'notification')),
  add after_hours boolean not null default false,
  add closed boolean not null default false;
update offers set shown_how = 'sheet' where shown_at is not null;
update offers set closed = true from leads
where leads.id = lead_id and stage = 'lost' and state = 'accepted' and not released
  and '/ops/leads/' || lead_id || '/close' in (select path from staff_log);

-- off_hours holds until hours_check_at, when a job works it out again from offer_hours.
alter table agents
  add offer_hours jsonb,
  add off_hours boolean not null default false,
  add hours_check_at timestamptz;
create index agents_in_hours on agents (city, off_hours, queue_joined_at, id) where taking_leads;
create index on agents (hours_check_at, queue_joined_at) where taking_leads and hours_check_at is not null;

create table test_offers (
  agent_id uuid primary key references agents,
  id uuid not null default gen_random_uuid(),
  sends_at timestamptz not null,
  sent_at timestamptz,
  expires_at timestamptz
);

-- The sign-ins that a suspension ended, so that their holders can be told why.
create table suspended_sessions (id uuid primary key, generation int not null, agent_id uuid not null references agents);
create index on suspended_sessions (agent_id);
