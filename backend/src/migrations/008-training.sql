-- Training modules, and each agent's best score in them.

create table training_modules (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  title text not null,
  topic text not null check (topic in ('project', 'location', 'pitch', 'closing')),
  video_id text not null,
  quiz jsonb not null
);

create table training_progress (
  agent_id uuid not null references agents,
  module_id uuid not null references training_modules on delete cascade,
  percent int not null check (percent between 0 and 100),
  primary key (agent_id, module_id)
);
