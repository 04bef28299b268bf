import { ROUTES } from '@rel/domain/api/contract';
import { STAFF_ROLES } from '@rel/domain/rules/roles';
import { z } from 'zod';
import { freshPhone } from '../testing/fixtures';
import { startTestService } from '../testing/harness';
import { CALL_SETTINGS } from '../testing/leads';
import { sampleCall, send } from '../testing/sampleCalls';
import { everyRow, populate } from '../testing/world';

const AGENTS = ['owner', 'other', 'agencyAdmin'];
/** One member for each role, one with none, and the admin, who has them all. */
const STAFF = [...STAFF_ROLES, 'roleless', 'admin'];
const EVERYONE = ['nobody', 'newcomer', ...AGENTS, ...STAFF, 'buyer', 'switch'];

/** Who gets past each rule. A route whose rule is not here fails the test. */
const ADMITTED = {
  public: EVERYONE,
  signed_in: ['newcomer', ...AGENTS, ...STAFF],
  agent: AGENTS,
  agency_admin: ['agencyAdmin'],
  staff: STAFF,
  admin: ['admin'],
  buyer: ['buyer'],
  switch: ['switch'],
  signed_link: [],
};
const PUBLIC = [
  'GET /config',
  'POST /auth/otp',
  'POST /auth/verify',
  'POST /auth/refresh',
  'POST /enquiries',
  'GET /privacy',
  'GET /project-files/{name}',
  'GET /pdf-viewer/{name}',
];

let service, world, bearers;
beforeAll(async () => {
  service = await startTestService({ env: CALL_SETTINGS, jobs: [] });
  world = await populate(service);
  const hire = async (roles) => {
    const { phone } = await service.admin.api('POST /ops/staff', {
      body: { name: 'Sample', phone: freshPhone(), roles },
    });
    return service.signedIn(phone);
  };
  const users = {
    ...world,
    admin: service.admin,
    roleless: await hire([]),
    newcomer: await service.signedIn('+919000000004'),
  };
  for (const role of STAFF_ROLES) users[role] = await hire([role]);
  bearers = Object.fromEntries(ADMITTED.signed_in.map((name) => [name, users[name].tokens().access_token]));
  Object.assign(bearers, { buyer: world.buyerToken, switch: CALL_SETTINGS.CALL_SECRET });
});
afterAll(() => service.stop());

function admitted(key) {
  const { access, roles } = ROUTES[key];
  return Array.isArray(roles) ? [...roles, 'admin'] : ADMITTED[access];
}

const statusFor = async (who, key) =>
  (await send(service.url, key, { ...sampleCall(key, world), bearer: bearers[who] })).status;
const routesWhere = (matches) => Object.keys(ROUTES).filter((key) => matches(key, ROUTES[key].access));

test('every route states a known rule, only the expected ones are public, and /ops is for staff', () => {
  expect(routesWhere((_key, access) => !(access in ADMITTED))).toEqual([]);
  expect(routesWhere((_key, access) => access === 'public').sort()).toEqual(PUBLIC.sort());
  expect(
    routesWhere((key, access) => key.includes(' /ops/') !== ['staff', 'admin'].includes(access)),
  ).toEqual([]);
});

test('only finance gets a reply that can hold a PAN, a bank account or a link to an invoice', () => {
  const holdsSecret = ({ reply }) =>
    reply !== 'raw' &&
    /"(pan|bank_account|gst_number|pdf_url|document_url)"/.test(
      JSON.stringify(z.toJSONSchema(reply, { unrepresentable: 'any' })),
    );
  const ofMoney = routesWhere(
    (key) => key.includes(' /ops/') && (holdsSecret(ROUTES[key]) || /\/ops\/(invoices|pay|tax)/.test(key)),
  );
  expect(ofMoney).toContain('GET /ops/bookings');
  expect(ofMoney.filter((key) => String(ROUTES[key].roles) !== 'finance')).toEqual([]);
});

test('every route refuses every caller whom its rule leaves out, and writes nothing', async () => {
  const before = await everyRow(service.db);
  const letIn = [];
  for (const key of Object.keys(ROUTES)) {
    for (const who of EVERYONE.filter((name) => !admitted(key).includes(name))) {
      if (![401, 403].includes(await statusFor(who, key))) letIn.push(`${key}: ${who}`);
    }
  }
  expect(letIn).toEqual([]);
  expect(await everyRow(service.db)).toEqual(before);
});

test("what is one agent's is 404 to another, even their agency's admin", async () => {
  const before = await everyRow(service.db);
  const owned = routesWhere(
    (key, access) => access === 'agent' && key.includes('{id}') && !/ \/(projects|training)\//.test(key),
  );
  for (const key of owned) {
    expect([key, await statusFor('other', key), await statusFor('agencyAdmin', key)]).toEqual([
      key,
      404,
      404,
    ]);
    if (key.startsWith('GET')) expect([key, await statusFor('owner', key)]).toEqual([key, 200]);
  }
  expect(await everyRow(service.db)).toEqual(before);
});

test('every read admits every caller whom its rule names', async () => {
  for (const key of routesWhere((route) => route.startsWith('GET'))) {
    for (const who of admitted(key))
      expect(`${key}: ${who} ${await statusFor(who, key)}`).toMatch(/ (200|404|409)$/);
  }
});
