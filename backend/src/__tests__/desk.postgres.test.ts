import { addAgent, addBuyer, addProject, addVisit, freshPhone, slotIn } from '../testing/fixtures';
import { startTestService } from '../testing/harness';

let service, project;

beforeAll(async () => {
  service = await startTestService();
  project = await addProject(service);
});
afterAll(() => service.stop());

const times = (count, make) => Array.from({ length: count }, make);
const succeeded = async (calls) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;
const register = (agent, buyer_phone) =>
  agent.api('POST /registrations', {
    body: { buyer_name: 'Sample Client', buyer_phone, project_id: project.id, expected_visit: '2100-01-01' },
  });

test('of twenty agents who submit one client at once, exactly one is pending', async () => {
  const [agents, phone] = [await Promise.all(times(20, () => addAgent(service))), freshPhone()];
  const replies = await Promise.all(agents.map((agent) => register(agent, phone)));
  expect(replies.map(({ state }) => state).sort()).toEqual([
    'pending',
    ...times(19, () => 'rejected_duplicate'),
  ]);
});

test('a registration that races a platform visit leaves one owner', async () => {
  const [agent, slot] = [await addAgent(service), await slotIn(service)];
  for (let round = 0; round < 20; round++) {
    const buyer = await addBuyer(service);
    const [{ state }, visit] = await Promise.all([
      register(agent, buyer.phone),
      addVisit(service, { project, buyer, slot }).then(
        ({ stage }) => stage,
        ({ code }) => code,
      ),
    ]);
    expect(['pending CLIENT_REGISTERED', 'rejected_duplicate offered']).toContain(`${state} ${visit}`);
  }
});

test('simultaneous decisions on one registration count once', async () => {
  const { id } = await register(await addAgent(service), freshPhone());
  const verbs = ['accept', 'reject', 'accept', 'reject'];
  expect(
    await succeeded(
      verbs.map((verb) => service.admin.api(`POST /ops/registrations/{id}/${verb}`, { params: { id } })),
    ),
  ).toBe(1);
});

test('simultaneous submissions do not pass the daily limit', async () => {
  const agent = await addAgent(service);
  expect(await succeeded(times(36, () => register(agent, freshPhone())))).toBe(30);
});

test('two admins who remove each other leave one', async () => {
  const { admin } = service;
  const second = await admin.api('POST /ops/staff', {
    body: { name: 'Second', phone: freshPhone(), admin: true },
  });
  const [{ staff }, other] = [await admin.api('GET /auth/session'), await service.signedIn(second.phone)];
  const remove = (user, { id }) => user.api('DELETE /ops/staff/{id}', { params: { id } });
  expect(await succeeded([remove(admin, second), remove(other, staff)])).toBe(1);
});
