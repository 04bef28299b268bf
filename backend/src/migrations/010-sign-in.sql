-- A wrong guess adds a row for each code that it was compared with, since each was a chance to be right.
-- It has no foreign key, because it must count for its whole hour even if the code goes sooner.
create table wrong_guesses (
  code_id bigint not null,
  phone_digest text not null,
  address_digest text not null,
  created_at timestamptz not null default app_now()
);
create index on wrong_guesses (phone_digest, created_at);

-- A code that had run out of tries stays dead.
update sign_in_codes set used = true where tries >= 5;
alter table sign_in_codes drop column tries;

-- A row is written before its request acts, and gets its reply afterwards.
create table idempotency_keys (
  caller_digest text not null,
  key_digest text not null,
  request_digest text not null,
  by_staff boolean not null,
  reply_sealed text,
  -- Real time, renewed while the request runs. Past, with no reply, it means that the outcome is unknown.
  running_until timestamptz not null,
  created_at timestamptz not null default app_now(),
  primary key (caller_digest, key_digest)
);
create index on idempotency_keys (created_at);
