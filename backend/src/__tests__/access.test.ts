import { ROUTES } from '@rel/domain/api/contract';
import { startTestService } from '../testing/harness';
import { CALL_SETTINGS } from '../testing/leads';
import { sampleCall, send } from '../testing/sampleCalls';
import { everyRow, populate } from '../testing/world';

const AGENTS = ['owner', 'other', 'agencyAdmin'];
const STAFF = ['staff', 'admin'];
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
  'GET /project-files/{name}',
  'GET /pdf-viewer/{name}',
];

let service, world, bearers;
beforeAll(async () => {
  service = await startTestService({ env: CALL_SETTINGS, jobs: [] });
  world = await populate(service);
  await service.db.insertInto('staff').values({ phone: '+919000000003', name: 'Sample' }).execute();
  const users = {
    ...world,
    admin: service.admin,
    staff: await service.signedIn('+919000000003'),
    newcomer: await service.signedIn('+919000000004'),
  };
  bearers = Object.fromEntries(ADMITTED.signed_in.map((name) => [name, users[name].tokens().access_token]));
  Object.assign(bearers, { buyer: world.buyerToken, switch: CALL_SETTINGS.CALL_SECRET });
});
afterAll(() => service.stop());

const statusFor = async (who, key) =>
  (await send(service.url, key, { ...sampleCall(key, world), bearer: bearers[who] })).status;
const routesWhere = (matches) => Object.keys(ROUTES).filter((key) => matches(key, ROUTES[key].access));

test('every route states a known rule, only the expected ones are public, and /ops is for staff', () => {
  expect(routesWhere((_key, access) => !(access in ADMITTED))).toEqual([]);
  expect(routesWhere((_key, access) => access === 'public').sort()).toEqual(PUBLIC.sort());
  expect(routesWhere((key, access) => key.includes(' /ops/') !== STAFF.includes(access))).toEqual([]);
});

test('every route refuses every caller whom its rule leaves out, and writes nothing', async () => {
  const before = await everyRow(service.db);
  const letIn = [];
  for (const [key, { access }] of Object.entries(ROUTES)) {
    for (const who of EVERYONE.filter((name) => !ADMITTED[access].includes(name))) {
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
    for (const who of ADMITTED[ROUTES[key].access])
      expect(`${key}: ${who} ${await statusFor(who, key)}`).toMatch(/ (200|404|409)$/);
  }
});
