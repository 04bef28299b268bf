/** The points ledger. A month is a query over it, so nothing is ever reset. */
export const leaderboard = `
create table points (
  lead_id uuid not null references leads,
  event text not null check (event in ('visit_done', 'booked')),
  agent_id uuid not null references agents,
  points int not null,
  earned_at timestamptz not null default app_now(),
  primary key (lead_id, event)
);
create index on points (earned_at) include (agent_id, points, event);
create index on points (agent_id) where event = 'booked';
`;
