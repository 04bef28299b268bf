-- Payout runs, tax by PAN, unique invoice series, and the day on which a payment is expected.

alter table platform_settings
  add tax_pct numeric(4, 2) not null default 2,
  add tax_threshold bigint not null default 20000,
  add bank_columns jsonb not null default '[
    {"field": "name", "heading": "Name"}, {"field": "account", "heading": "Account"},
    {"field": "ifsc", "heading": "IFSC"}, {"field": "net", "heading": "Net"},
    {"field": "reference", "heading": "Reference"}]';

alter table bookings add expected_on date, add expected_reason text;

-- Digests need DATA_KEY, so the service fills in those of older rows when it starts.
alter table invoices
  add withdrawn boolean not null default false,
  add paid_on date,
  add pan_digest text,
  add account_digest text;
update invoices set paid_on = (coalesce(paid_at, created_at) at time zone 'UTC' + interval '5:30')::date where state = 'paid';
alter table invoices add check ((state = 'paid') = (paid_on is not null)), add check (state = 'rejected' or not withdrawn);
create index on invoices (pan_digest);
create index on invoices (account_digest);
create index on invoices (paid_on);
create index on invoices (id) where pan_digest is null and payee_sealed is not null;
create index on invoices (upper(translate(paid_ref, ' -', '')));

-- What each agent's profile holds now, to find a PAN or an account that is shared or was just changed.
create table payee_digests (
  agent_id uuid primary key references agents,
  pan_digest text not null,
  account_digest text not null,
  pan_changed_at timestamptz,
  account_changed_at timestamptz
);
create index on payee_digests (pan_digest);
create index on payee_digests (account_digest);

-- A code has six characters, so none is a series of 0.1.0, which had five.
create table invoice_series (
  code text primary key check (length(code) = 6),
  agent_id uuid not null references agents,
  open boolean not null default true
);
create unique index on invoice_series (agent_id) where open;

create table payout_runs (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  state text not null default 'open' check (state in ('open', 'closed', 'abandoned')),
  invoices int not null,
  total bigint not null,
  created_at timestamptz not null default app_now(),
  downloaded_at timestamptz
);

create table payout_lines (
  run_id uuid not null references payout_runs,
  position int not null,
  invoice_id uuid not null references invoices,
  reference text not null unique,
  tax_withheld bigint not null check (tax_withheld >= 0),
  net bigint not null check (net > 0),
  state text not null default 'pending' check (state in ('pending', 'paid', 'failed', 'abandoned')),
  -- As the bank gave it. A correction changes only the invoice's.
  utr text,
  primary key (run_id, position),
  check ((state = 'paid') = (utr is not null))
);
create unique index one_live_line_per_invoice on payout_lines (invoice_id) where state in ('pending', 'paid');
create index on payout_lines (invoice_id);

alter table training_progress alter percent drop not null, add watched boolean not null default false;
