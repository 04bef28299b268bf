import { ROUTES } from '@rel/domain/api/contract';
import { DAY, HOUR, later } from '@rel/domain/rules/ist';
import { addBooking, addSignedBooking, deciding, raise } from '../testing/bookings';
import { addAgent, addBuyer, addLockedLead, addVisit, freshPhone, slotIn } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { buyerOf, message, note, on } from '../testing/leads';
import { addQueuedAgent, settle, switchOff } from '../testing/queueFixtures';
import { sampleCall } from '../testing/sampleCalls';
import { populate } from '../testing/world';

let service, world;
beforeAll(async () => {
  service = await startTestService();
  world = await populate(service);
  await switchOff(world.owner);
});
afterAll(() => service.stop());

const at = ({ id }) => ({ params: { id } });
const ops = (route, input) => service.admin.api(route, input);

describe('a form that was opened before a colleague saved', () => {
  const opened = (route, make) => async () => ops(route, at(await make()));
  const listed = (route, kind) => async () =>
    (await ops(route)).items.find(({ id }) => id === world.ids[kind]);

  /** For each write, the record as the console reads it. */
  const FORMS = {
    'PUT /ops/settings': async () => {
      const reply = await ops('GET /ops/settings');
      return reply.settings ?? reply;
    },
    'PUT /ops/staff/{id}': () => ops('POST /ops/staff', { body: { name: 'Meera', phone: freshPhone() } }),
    'PATCH /ops/agencies/{id}': listed('GET /ops/agencies', 'agencies'),
    'PUT /ops/training/{id}': listed('GET /ops/training', 'training'),
    'PUT /ops/milestones/{id}': listed('GET /ops/milestones', 'milestones'),
    'PATCH /ops/projects/{id}': opened('GET /ops/projects/{id}', () => ({ id: world.ids.projects })),
    'POST /ops/projects/{id}/confirm-prices': opened('GET /ops/projects/{id}', () => ({
      id: world.ids.projects,
    })),
    'PUT /ops/cost-rates': async () => (await ops('GET /ops/cost-rates')).cities[0],
    'PUT /ops/buyers/{id}': opened('GET /ops/buyers/{id}', () => addBuyer(service)),
    'PATCH /ops/bookings/{id}': opened('GET /ops/bookings/{id}', () => addBooking(service, world.owner)),
    'POST /ops/leads/{id}/new-slot': opened('GET /ops/leads/{id}', () => addVisit(service)),
    'POST /ops/leads/{id}/release': opened('GET /ops/leads/{id}', () => addLockedLead(service, world.owner)),
  };

  test('is tried on every staff write that takes a version', () => {
    const versioned = Object.keys(ROUTES).filter(
      (route) => route.includes(' /ops/') && ROUTES[route].body?.shape?.version,
    );
    expect(Object.keys(FORMS).sort()).toEqual(versioned.sort());
  });

  test.each(Object.keys(FORMS))('%s gets 409 STALE', async (route) => {
    const { id, version, rates } = await FORMS[route]();
    expect(version).toEqual(expect.any(Number));
    const body = { ...sampleCall(route, world).body, ...rates, version };
    if (route.includes('/projects/')) delete body.regulator_id;
    const save = () => ops(route, { params: { id }, body });
    // A released lead cannot be released again, so there it is its agent who moves it on.
    if (route.endsWith('/release'))
      await on(world.owner, { id })('PUT /slot', await slotIn(service, 2 * DAY));
    else await save();
    expect(await refusal(save())).toMatchObject({ status: 409, code: 'STALE' });
  });
});

describe("deleting an agent's account", () => {
  const suspend = (agent) =>
    ops('POST /ops/agents/{id}/suspend', { ...at(agent), body: { reason: 'Sample' } });

  test('keeps buyers who share a part of the name, and takes the first name only from their own chat', async () => {
    const agent = await addAgent(service, { name: 'Priya Sharma' });
    const lead = await addLockedLead(service, agent);
    await on(agent, lead)('POST /notes', note('Mr Sharma comes with his wife Priya. Priya Sharma'));
    await on(agent, lead)('POST /messages', message('Mr Sharma, this is Priya'));
    await (await buyerOf(service, lead)).say('My wife Priya will come too');
    await ops('POST /ops/leads/{id}/release', { ...at(lead), body: await slotIn(service, HOUR) });
    // Only now, or they would be offered a lead that an earlier test left waiting.
    const next = await addQueuedAgent(service);
    await settle(service);
    await next.api('POST /offers/{id}/accept', at((await next.api('GET /offers')).items[0]));
    await on(next, lead)('POST /messages', message('Hello Priya and Mr Sharma'));
    const booking = await addSignedBooking(service, agent);
    const staff = deciding(service, await raise(agent, booking));
    await staff.approve();
    await staff.pay({ paid_ref: 'NEFT for the Sharma flat' });

    const socket = await next.listen();
    await agent.api('DELETE /me');
    await socket.next('data.stale', ({ routes }) => routes.includes('GET /leads/{id}/notes'));
    const texts = async (route) => (await on(next, lead)(route)).items.map(({ text }) => text);
    expect(await texts('GET /notes')).toEqual(['Mr Sharma comes with his wife Priya. [removed]']);
    expect(await texts('GET /messages')).toEqual([
      'Hello Priya and Mr Sharma',
      'My wife Priya will come too',
      'Mr Sharma, this is [removed]',
    ]);
    expect((await ops('GET /ops/bookings/{id}', at(booking))).invoices[0].paid_ref).toBe(
      'NEFT for the Sharma flat',
    );
  });

  test('is open to staff only once the agent is suspended, by the same rules', async () => {
    const agent = await addAgent(service, { name: 'Zubeda Quillon' });
    const booking = await addSignedBooking(service, agent);
    await ops('PUT /ops/bookings/{id}/document', { ...at(booking), file: new Blob(['%PDF- Sample']) });
    const remove = (forfeit) => ops('DELETE /ops/agents/{id}', { ...at(agent), query: { forfeit } });
    expect((await refusal(remove('true'))).code).toBe('NOT_SUSPENDED');
    await suspend(agent);
    expect((await refusal(remove())).code).toBe('FORFEIT_NEEDED');
    await remove('true');

    const kept = await ops('GET /ops/bookings/{id}', at(booking));
    expect(await (await fetch(kept.document_url)).text()).toBe('%PDF- Sample');
    expect(JSON.stringify([kept, await ops('GET /ops/log')])).not.toMatch(/Zubeda|Quillon/);
  });
});

test('a finished follow-up can be undone, and is pending again at its time', async () => {
  const lead = on(world.owner, await addLockedLead(service, world.owner));
  const followUp = await lead('POST /follow-ups', { due_at: later(world.now, DAY) });
  const mark = (done) => lead('PATCH /follow-ups/{follow_up_id}', { done }, { follow_up_id: followUp.id });
  expect((await mark(true)).done).toBe(true);
  expect(await mark(false)).toEqual(followUp);
  expect((await lead('GET /follow-ups')).items).toEqual([followUp]);
});
