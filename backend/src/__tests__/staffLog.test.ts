import { ROUTES } from '@rel/domain/api/contract';
import { DAY, istDay, later, MINUTE } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { addSignedBooking, deciding, raise } from '../testing/bookings';
import { addAgent, addBuyer, addProject, freshPhone, ONBOARDING } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { worldForWrites, write, WRITES } from '../testing/writes';

let service, world;
beforeAll(async () => {
  service = await startTestService();
  world = await worldForWrites(service);
});
afterAll(() => service.stop());

const at = ({ id }) => ({ params: { id } });
const entries = async () => (await service.admin.api('GET /ops/log', { query: { limit: 50 } })).items;

async function loggedBy(action) {
  const [{ id: last }] = await entries();
  await action();
  return (await entries()).filter(({ id }) => id > last);
}

test('the story of writes has every one that staff can make', () => {
  const made = WRITES.map(([, route]) => route);
  const missing = Object.keys(ROUTES).filter(
    (route) =>
      !route.startsWith('GET') && ['staff', 'admin'].includes(ROUTES[route].access) && !made.includes(route),
  );
  expect(missing).toEqual([]);
});

test("every staff write is logged in words, with old and new values and no secret; no agent's is", async () => {
  const changes = [];
  for (const step of WRITES) {
    const [who, route] = step;
    const logged = await loggedBy(() => write(service, world, step));
    expect([route, logged.length > 0]).toEqual([route, who === 'admin']);
    for (const { description, changes: fields } of logged) {
      expect(description).toMatch(/^[A-Z][a-z]+ \S/);
      expect(description).not.toMatch(
        /\/ops\/|[\da-f]{8}-[\da-f]{4}|undefined|null|\[object|[,:]$| (by|of|with|from)$/,
      );
      expect(JSON.stringify([description, fields])).not.toMatch(
        new RegExp(`98450\\d{5}|${ONBOARDING.pan}|${ONBOARDING.bank_account}|undefined|\\[object`),
      );
    }
    const fields = logged.flatMap((entry) => entry.changes);
    if (who === 'admin' && ROUTES[route].body?.shape.version)
      expect([route, fields.length > 0]).toEqual([route, true]);
    changes.push(...fields.map(({ from, to }) => `${from} → ${to}`));
  }
  expect(changes).toEqual(
    expect.arrayContaining([
      'Sample Platform Private Limited → Sample Renamed Limited',
      'Sample Heights → Sample Towers',
      '₹90,00,000 → ₹80,00,000',
      'Sample Agency → Sample Realty',
    ]),
  );
});

test('a payout whose entry cannot be written is not paid', async () => {
  const agent = await addAgent(service);
  const invoice = await raise(agent, await addSignedBooking(service, agent));
  const staff = deciding(service, invoice);
  await staff.approve();

  await sql`alter table staff_log add constraint broken check (false) not valid`.execute(service.db);
  const failure = await refusal(staff.pay());
  await sql`alter table staff_log drop constraint broken`.execute(service.db);
  expect(failure.status).toBe(500);
  expect((await agent.api('GET /invoices/{id}', at(invoice))).state).toBe('approved');

  expect(await loggedBy(staff.pay)).toMatchObject([
    { description: `Recorded the payout of invoice ${invoice.number} for ₹70,000, from Sample Agent` },
  ]);
});

test("a removed member's phone, given to someone else, renames no entry and no verification", async () => {
  const phone = freshPhone();
  const hire = (name) => service.admin.api('POST /ops/staff', { body: { name, phone } });
  const [first, project] = [await hire('Sample First'), await addProject(service)];
  await (
    await service.signedIn(phone)
  ).api('POST /ops/projects/{id}/unverify', { ...at(project), body: { reason: 'Lapsed' } });
  await service.admin.api('DELETE /ops/staff/{id}', at(first));
  await hire('Sample Second');

  expect((await entries()).find(({ path }) => path.includes(project.id)).staff_name).toBe('Sample First');
  expect((await service.admin.api('GET /ops/projects/{id}', at(project))).verifications).toMatchObject([
    { staff_name: 'Sample First' },
  ]);
});

test("a look at a buyer's phone is logged, once while the page stays open", async () => {
  const buyer = await addBuyer(service, { first_name: 'Meera' });
  const look = () => service.admin.api('GET /ops/buyers/{id}', at(buyer));
  const seen = [{ description: expect.stringMatching(/^Saw the phone number of Meera \(/) }];
  expect(await loggedBy(look)).toMatchObject(seen);
  expect(await loggedBy(look)).toEqual([]);
  await service.clock.advance(6 * MINUTE);
  expect(await loggedBy(look)).toMatchObject(seen);
});

test("a look at registered clients' phones is logged for each of them, namesakes too", async () => {
  const [agent, project] = [await addAgent(service), await addProject(service, { name: 'Sample Park' })];
  const client = {
    buyer_name: 'Ravi',
    project_id: project.id,
    expected_visit: istDay(later(world.now, DAY)),
  };
  for (const buyer_phone of [freshPhone(), freshPhone()])
    await agent.api('POST /registrations', { body: { ...client, buyer_phone } });
  const logged = await loggedBy(() =>
    service.admin.api('GET /ops/registrations', { query: { state: 'pending' } }),
  );
  const looks = logged.filter(({ description }) => description.startsWith('Saw the phone number of'));
  expect(looks.flatMap(({ description }) => description.match(/Ravi[^,]* at Sample Park/g))).toHaveLength(2);
});
