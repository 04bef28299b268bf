import { DEFAULT_BANK_COLUMNS } from '@rel/domain/rules/bankFile';
import { DEFAULT_TAX_RULE } from '@rel/domain/rules/withholding';
import { routeUrl } from '@rel/domain/client/http';
import { upsertAdmin } from '../models/staff/members';
import { addBooking, addSignedBooking, PLATFORM, raise } from '../testing/bookings';
import { addAgent, addBuyer, addProject, freshPhone, ONBOARDING } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';

let service, admin;

beforeAll(async () => {
  service = await startTestService();
  admin = service.admin;
});
afterAll(() => service.stop());

const hire = (phone, form = {}) =>
  admin.api('POST /ops/staff', { body: { name: 'Sample Clerk', phone, ...form } });

test('settings are checked and stored clean, and agents read the regulator number', async () => {
  const agent = await addAgent(service);
  const save = (form) => admin.api('PUT /ops/settings', { body: { ...PLATFORM, ...form } });
  expect(await agent.api('GET /platform')).toEqual({
    legal_name: null,
    regulator_agent_id: null,
    operations_phone: null,
  });
  const ofProject = { regulator_agent_id: 'PRM/KA/RERA/1251/446/PR/190826/008878' };
  expect((await refusal(save(ofProject))).details[0].field).toBe('regulator_agent_id');
  expect((await refusal(save({ operations_phone: '4567 0000' }))).details[0].field).toBe('operations_phone');
  await save({ legal_name: 'Earlier name', operations_phone: '080 4567 0000' });
  await save({ regulator_agent_id: ` ${PLATFORM.regulator_agent_id.toLowerCase()}` });
  expect(await admin.api('GET /ops/settings')).toEqual({
    settings: {
      ...PLATFORM,
      operations_phone: '+918045670000',
      ...DEFAULT_TAX_RULE,
      bank_columns: DEFAULT_BANK_COLUMNS,
      privacy_email: null,
      retention_months: 36,
      version: 2,
    },
  });
  expect(await agent.api('GET /platform')).toMatchObject({
    regulator_agent_id: PLATFORM.regulator_agent_id,
    operations_phone: '+918045670000',
  });
});

test('a phone is staff or an agent, never both, and is listed once', async () => {
  expect((await refusal(hire((await addAgent(service)).phone))).code).toBe('PHONE_TAKEN');
  const { phone } = await hire(freshPhone());
  expect((await refusal(hire(phone))).code).toBe('PHONE_TAKEN');
  expect((await refusal((await service.signedIn(phone)).api('POST /me', { body: ONBOARDING }))).status).toBe(
    403,
  );
});

test('a removed member is signed out, stays in the log, and can return', async () => {
  const { id, phone } = await hire(freshPhone(), { name: 'Sample Leaver' });
  const clerk = await service.signedIn(phone);
  const socket = await clerk.listen();
  const buyer = await addBuyer(service);
  await clerk.api('POST /ops/buyers/{id}/qualify', { params: { id: buyer.id } });
  for (const route of ['GET /ops/staff', 'GET /ops/log'])
    expect((await refusal(clerk.api(route))).status).toBe(403);

  await admin.api('DELETE /ops/staff/{id}', { params: { id } });
  await socket.closed;
  expect((await refusal(clerk.api('GET /ops/waiting'))).status).toBe(401);
  expect((await admin.api('GET /ops/staff')).items.map((member) => member.id)).not.toContain(id);
  expect((await admin.api('GET /ops/log', { query: { limit: 2 } })).items).toMatchObject([
    { staff_name: 'Admin', action: 'Remove a staff member' },
    { staff_name: 'Sample Leaver', action: 'Qualify a buyer', path: `/ops/buyers/${buyer.id}/qualify` },
  ]);
  expect((await hire(phone)).id).toBe(id);
});

test('the last admin can be neither removed nor demoted', async () => {
  const { staff } = await admin.api('GET /auth/session');
  const demote = ({ id }) =>
    admin.api('PUT /ops/staff/{id}', { params: { id }, body: { name: 'Demoted', admin: false } });
  expect((await demote(await hire(freshPhone(), { admin: true }))).admin).toBe(false);
  expect((await refusal(demote(staff))).code).toBe('LAST_ADMIN');
  expect((await refusal(admin.api('DELETE /ops/staff/{id}', { params: { id: staff.id } }))).code).toBe(
    'LAST_ADMIN',
  );
});

test('nobody gets finance unless it is named: no new member, admin or returning member', async () => {
  const usual = ['pre-sales', 'dispatch', 'projects'];
  const boss = await hire(freshPhone(), { admin: true });
  expect(boss.roles).toEqual(usual);
  expect(await refusal((await service.signedIn(boss.phone)).api('GET /ops/bookings'))).toMatchObject({
    status: 403,
    message: 'This is for staff with the role Finance',
  });

  const rolesOf = async (phone) =>
    (await (await service.signedIn(phone)).api('GET /auth/session')).staff.roles;
  for (const bringBack of [hire, (phone) => upsertAdmin(service.db, phone)]) {
    const { id, phone } = await hire(freshPhone(), { roles: ['finance'] });
    await admin.api('DELETE /ops/staff/{id}', { params: { id } });
    await bringBack(phone);
    expect(await rolesOf(phone)).toEqual(usual);
  }
  const first = freshPhone();
  await upsertAdmin(service.db, first);
  expect(await rolesOf(first)).toEqual(usual);
});

test('a change of roles counts at once, also for a stored reply, and is logged', async () => {
  const { id, phone, roles } = await hire(freshPhone(), { roles: ['finance', 'dispatch', 'finance'] });
  expect(roles).toEqual(['dispatch', 'finance']);
  const edit = (change) =>
    admin.api('PUT /ops/staff/{id}', {
      params: { id },
      body: { name: 'Sample Clerk', admin: false, ...change },
    });
  expect((await edit({})).roles).toEqual(roles);

  const clerk = await service.signedIn(phone);
  const socket = await clerk.listen();
  const params = { id: (await addBooking(service, await addAgent(service))).id };
  const cancel = () =>
    fetch(routeUrl(service.url, 'POST /ops/bookings/{id}/cancel', { params }), {
      method: 'POST',
      headers: { Authorization: `Bearer ${clerk.tokens().access_token}`, 'Idempotency-Key': id },
      body: JSON.stringify({ reason: 'Sample reason' }),
    });
  expect([(await cancel()).status, (await cancel()).status]).toEqual([200, 200]);

  socket.frames.length = 0;
  await edit({ roles: ['dispatch'] });
  expect((await cancel()).status).toBe(403);
  await socket.next('data.stale', ({ routes }) => routes.includes('GET /auth/session'));
  expect((await admin.api('GET /ops/log')).items[0].changes).toEqual([
    { field: 'Roles', from: 'Dispatch, Finance', to: 'Dispatch' },
  ]);
});

test('the front page counts what waits', async () => {
  await admin.api('PUT /ops/settings', { body: PLATFORM });
  const agent = await addAgent(service, { agency_name: 'Sample Realty' });
  await addBuyer(service, { qualified_at: null });
  await addProject(service, { verified: false });
  await addBooking(service, agent);
  await raise(agent, await addSignedBooking(service, agent));
  const project_id = (await addProject(service)).id;
  await agent.api('POST /registrations', {
    body: { buyer_name: 'Sample', buyer_phone: freshPhone(), project_id, expected_visit: '2100-01-01' },
  });
  expect(await admin.api('GET /ops/waiting')).toEqual({
    new_buyers: 1,
    unassigned_leads: 0,
    buyer_requests: 0,
    overdue_visits: 0,
    pending_registrations: 1,
    unverified_projects: 1,
    unsigned_agreements: 1,
    submitted_invoices: 1,
    approved_invoices: 0,
    agency_requests: 1,
  });
});
