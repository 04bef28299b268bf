-- Bookings, their invoices and the payouts on those.

create table bookings (
  id uuid primary key default gen_random_uuid(),
  lead_id uuid not null unique references leads,
  agent_id uuid not null references agents,
  unit_value bigint not null check (unit_value > 0),
  commission_bp int not null,
  commission bigint not null,
  stage text not null default 'booked'
    check (stage in ('booked', 'agreement_signed', 'invoiced', 'invoice_approved', 'paid', 'cancelled')),
  document_key text,
  cancel_reason text,
  booked_at timestamptz not null default app_now(),
  agreement_signed_at timestamptz,
  updated_at timestamptz not null default app_now()
);
create index on bookings (agent_id, booked_at, id);
create index on bookings (stage, booked_at, id);
create index on bookings (booked_at, id);

-- An invoice holds all that its PDF shows, as it was on the day. Deleting the agent empties payee_sealed.
create table invoices (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  agent_id uuid not null references agents,
  financial_year int not null,
  serial int not null,
  number text not null check (number ~ '^[A-Z0-9/-]{1,16}$'),
  amount bigint not null check (amount > 0),
  taxes jsonb not null,
  total bigint not null,
  payee_sealed text,
  particulars jsonb not null,
  state text not null default 'submitted' check (state in ('submitted', 'approved', 'rejected', 'paid')),
  reject_reason text,
  paid_ref text,
  tax_withheld bigint check (tax_withheld between 0 and amount),
  created_at timestamptz not null default app_now(),
  approved_at timestamptz,
  paid_at timestamptz,
  unique (agent_id, financial_year, serial),
  check ((state = 'paid') = (paid_ref is not null and tax_withheld is not null))
);
create unique index one_standing_invoice_per_booking on invoices (booking_id) where state <> 'rejected';
create index on invoices (booking_id);
create index on invoices (state) where state in ('submitted', 'approved');

create unique index one_agency_per_name on agencies (lower(name));
create index on agents (agency_id) where agency_id is not null;
create index on agents (created_at, id) where agency_id is null and agency_name is not null;

-- Deleting an account looks through every lead that the agent ever held.
create index on stage_changes (agent_id) where stage = 'locked';
