import { randomUUID } from 'node:crypto';
import { request } from '@rel/domain/client/http';
import { sql } from 'kysely';
import { addAgent, freshPhone, WHITEFIELD } from '../testing/fixtures';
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

test('a key that reaches two instances of the service together acts once', async () => {
  const second = await startTestService({
    env: { DATABASE_URL: service.ctx.settings.DATABASE_URL },
    jobs: [],
  });
  const [phone, idempotencyKey] = [freshPhone(), randomUUID()];
  const send = ({ url }) => request(url, 'POST /auth/otp', { body: { phone } }, { idempotencyKey });
  const replies = await Promise.all([service, second, service, second].map(send));
  await second.stop();
  expect(replies).toEqual(Array(4).fill({ expires_in: 300 }));
  expect([...service.sms, ...second.sms].filter(({ to }) => to === phone)).toHaveLength(1);
});
