-- The points ledger and the milestones. Nothing is ever reset: a new month simply has no rows yet.

create table points (
  lead_id uuid not null references leads,
  event text not null check (event in ('visit_done', 'booked')),
  agent_id uuid not null references agents,
  points int not null,
  month text not null default to_char(app_now() at time zone interval '+05:30', 'YYYY-MM'),
  earned_at timestamptz not null default app_now(),
  primary key (lead_id, event)
);

-- The ledger's sums, kept in step by the trigger, so that a board costs the same however long the ledger grows.
create table scores (
  agent_id uuid not null references agents,
  month text not null,
  points int not null,
  closings int not null,
  primary key (agent_id, month)
);
create index on scores (month, points, agent_id);
create index on agents (id) where status <> 'active';

create table careers (agent_id uuid primary key references agents, closings int not null);
create index on careers (closings, agent_id);

create function sum_points() returns trigger language plpgsql as $$
declare
  entry points := coalesce(new, old);
  sign int := case tg_op when 'INSERT' then 1 else -1 end;
begin
  insert into scores values (entry.agent_id, entry.month, sign * entry.points, sign * (entry.event = 'booked')::int)
    on conflict (agent_id, month) do update
    set points = scores.points + excluded.points, closings = scores.closings + excluded.closings;
  if entry.event = 'booked' then
    insert into careers values (entry.agent_id, sign)
      on conflict (agent_id) do update set closings = careers.closings + sign;
  end if;
  return null;
end
$$;
create trigger sum after insert or delete on points for each row execute function sum_points();

create table milestones (
  id uuid primary key default gen_random_uuid(),
  closings_needed int not null check (closings_needed > 0),
  reward text not null
);
