-- What became of each SMS. It holds neither the words nor the whole number.
create table texts (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  phone_digest text not null,
  phone_ending text not null,
  agent_id uuid references agents,
  lead_id uuid references leads,
  -- Unique, so that only one process texts an offer.
  offer_id uuid unique references offers,
  state text not null default 'queued'
    check (state in ('queued', 'sent', 'delivered', 'unsent', 'unconfirmed', 'rejected', 'undelivered')),
  reason text,
  created_at timestamptz not null default app_now(),
  expires_at timestamptz not null
);
create index on texts (created_at, id);
create index on texts (phone_digest);
create index on texts (agent_id) where agent_id is not null;
create index on texts (lead_id) where lead_id is not null;

-- Null for a push, and for a text that 0.1.0 queued.
alter table deliveries add text_id uuid references texts on delete cascade;
create index on deliveries (text_id) where text_id is not null;
