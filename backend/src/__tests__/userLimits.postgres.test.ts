import { sql } from 'kysely';
import { addAgent, WHITEFIELD } from '../testing/fixtures';
import { eventually, startTestService } from '../testing/harness';

let service;
beforeAll(async () => void (service = await startTestService()));
afterAll(() => service.stop());

test('location updates that wait for a locked row leave the pool to others', async () => {
  const [stuck, other] = [await addAgent(service), await addAgent(service)];
  await stuck.api('PUT /me/taking-leads', { body: { taking_leads: true, location: WHITEFIELD } });
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let updates;
  await service.db.transaction().execute(async (trx) => {
    await trx.selectFrom('agents').select('id').where('id', '=', stuck.id).forUpdate().execute();
    updates = Promise.allSettled(
      Array.from({ length: 20 }, () => stuck.api('PUT /me/location', { body: WHITEFIELD })),
    );
    await eventually(async () => (await waiting.execute(service.db)).rows.length >= 3);
    expect((await other.api('GET /me')).id).toBe(other.id);
    // A job may be waiting for the row too.
    expect((await waiting.execute(service.db)).rows.length).toBeLessThan(6);
  });
  expect((await updates).filter(({ reason }) => reason && reason.code !== 'BUSY')).toEqual([]);
});
