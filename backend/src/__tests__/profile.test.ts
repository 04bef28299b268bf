import { addBooking } from '../testing/bookings';
import { addAgent } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';

let service;
beforeAll(async () => void (service = await startTestService()));
afterAll(() => service.stop());

const patch = (agent, body) => agent.api('PATCH /me', { body });

async function freshCode({ phone }) {
  await service.anyone.api('POST /auth/otp', { body: { phone } });
  return service.lastCode(phone);
}

test('only the fields that are sent change, and none that is not the agent’s to change', async () => {
  const agent = await addAgent(service, { areas: ['Hebbal'], agency_name: 'Sample Homes' });
  const before = await agent.api('GET /me');
  expect(await patch(agent, { phone: '+919845099999', agency_admin: true, status: 'suspended' })).toEqual(
    before,
  );
  expect(await patch(agent, { name: ' New Name ' })).toEqual({ ...before, name: 'New Name' });
  expect(await patch(agent, { areas: ['Varthur', 'Varthur'], agency_name: '' })).toMatchObject({
    areas: ['Varthur'],
    agency_name: null,
  });
  expect((await refusal(patch(agent, { name: '' }))).status).toBe(400);
});

test.each([
  [{ bank_account: '0000 1111 2222' }, { bank_account: '••••••2222' }],
  [{ bank_ifsc: ' sbin 0000001' }, { bank_ifsc: 'SBIN0000001' }],
  [{ pan: 'zzzpz 9999z' }, { pan: '••••••999Z' }],
])('%j needs a fresh code of the agent’s own phone, once', async (change, shown) => {
  const [agent, other] = [await addAgent(service), await addAgent(service)];
  const before = await agent.api('GET /me');
  for (const code of [undefined, await freshCode(other)])
    expect((await refusal(patch(agent, { ...change, name: 'Not Saved', code }))).details[0].field).toBe(
      'code',
    );
  expect(await agent.api('GET /me')).toEqual(before);

  const code = await freshCode(agent);
  expect(await patch(agent, { ...change, code })).toEqual({ ...before, ...shown });
  expect((await refusal(patch(agent, { bank_account: '123456789', code }))).details[0].field).toBe('code');
  expect((await agent.api('GET /me/notices')).items).toMatchObject([
    { title: 'Your payout details changed' },
  ]);
});

test('a wrong code is refused even when the details are unchanged', async () => {
  const agent = await addAgent(service);
  const { bank_ifsc } = await agent.api('GET /me');
  expect((await refusal(patch(agent, { bank_ifsc, code: '000000' }))).details[0].field).toBe('code');
});

test('a changed account is encrypted at rest and keeps its leading zeros', async () => {
  const agent = await addAgent(service);
  await patch(agent, { bank_account: '000011112222', code: await freshCode(agent) });
  const row = await service.db
    .selectFrom('agents')
    .selectAll()
    .where('id', '=', agent.id)
    .executeTakeFirstOrThrow();
  expect(JSON.stringify(row)).not.toContain('11112222');
  expect(service.ctx.vault.open(row.bank_account_sealed)).toBe('000011112222');
});

test('a muted kind reaches the inbox but is not pushed', async () => {
  const agent = await addAgent(service);
  await agent.api('PUT /me/push-token', { body: { token: 'sample-device', platform: 'android' } });
  await patch(agent, { muted_kinds: ['booking'] });
  const { id } = await addBooking(service, agent);
  await patch(agent, { muted_kinds: [] });
  await service.admin.api('POST /ops/bookings/{id}/agreement', { params: { id } });
  await eventually(() => service.pushes.length > 0);
  expect(service.pushes.map(({ title }) => title)).toEqual(['Agreement signed']);
  expect((await agent.api('GET /me/notices')).items).toHaveLength(2);
});
