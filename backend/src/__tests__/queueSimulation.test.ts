import { simulate } from '../testing/simulation/simulate';

const rewriting = (event, table, change) => [
  `create function sabotage() returns trigger language plpgsql as $$ begin ${change}; return new; end $$`,
  `create trigger sabotage before ${event} on ${table} for each row execute function sabotage()`,
];

test('the services follow the rulebook through every kind of step', async () => {
  const made = await simulate({ seed: 1, steps: 600 });

  expect(Object.keys(made).filter((move) => !made[move])).toEqual([]);
}, 180_000);

test.each([
  [
    'an agent who answers keeps their place',
    rewriting(
      'update',
      'agents',
      'if new.taking_leads then new.queue_joined_at = coalesce(old.queue_joined_at, new.queue_joined_at); end if',
    ),
  ],
  [
    'an offer can be accepted late',
    rewriting('insert', 'offers', "new.expires_at = new.expires_at + interval '1 second'"),
  ],
  [
    'a lead comes back to an agent who passed it up',
    ['alter table offers alter bars_agent set default false'],
  ],
  ['an agent is offered a lead outside their hours', rewriting('update', 'agents', 'new.off_hours = false')],
  ['a lead waits although an agent has come within reach', rewriting('insert', 'rechecks', 'return null')],
])('the simulation fails when %s', async (_broken, sabotage) => {
  await expect(simulate({ seed: 1, steps: 600, sabotage })).rejects.toThrow(/step \d+ \(\w+\) broke a rule/);
});
