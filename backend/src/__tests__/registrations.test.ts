import { addDays, DAY, istDay, istInstant, later, MINUTE } from '@rel/domain/rules/ist';
import { fillInSettings, PLATFORM } from '../testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject, addVisit, freshPhone } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { doneWithCode } from '../testing/leads';

let service, project, agent, rival;

beforeAll(async () => {
  service = await startTestService();
  await fillInSettings(service);
});
afterAll(() => service.stop());

/** Sign-ins left idle for months end, so each jump signs everyone in again. */
async function jumpTo(time) {
  await service.clock.freeze(time);
  for (const user of [service.admin, agent, rival])
    if (user) Object.assign(user, await service.signedIn(user.phone));
}

const START = '2027-03-01';

beforeEach(async () => {
  await jumpTo(istInstant(START, '10:00'));
  [project, agent, rival] = [await addProject(service), await addAgent(service), await addAgent(service)];
});

async function register(user, buyer_phone, form = {}) {
  const expected_visit = addDays(istDay(await service.clock.now()), 2);
  return user.api('POST /registrations', {
    body: { buyer_name: 'Dr. K Meera Rao', buyer_phone, project_id: project.id, expected_visit, ...form },
  });
}
const stateFor = async (user, phone, form = {}) => (await register(user, phone, form)).state;
const decide = (verb, { id }) =>
  service.admin.api(`POST /ops/registrations/{id}/${verb}`, { params: { id } });
const accepted = async (phone) => decide('accept', await register(agent, phone));
const newest = async () => (await agent.api('GET /registrations')).items[0];
const leadOf = ({ lead_id }) => agent.api('GET /leads/{id}', { params: { id: lead_id } });
const moveOn = (id, body) => agent.api('POST /leads/{id}/stage', { params: { id }, body });
const lose = (id) => moveOn(id, { stage: 'lost', reason: 'Bought elsewhere' });
const noticeTitles = async () => (await agent.api('GET /me/notices')).items.map(({ title }) => title);

test('check 7: a client registered 30 days ago is a duplicate in every spelling, and the reply names no holder', async () => {
  await accepted('8123456789');
  await jumpTo(istInstant(addDays(START, 30)));
  for (const spelling of ['08123456789', '+91 81234 56789', '918123456789']) {
    const reply = await register(rival, spelling);
    expect(reply).toMatchObject({ state: 'rejected_duplicate', lead_id: null, valid_until: null });
    expect(JSON.stringify(reply)).not.toContain(agent.id);
  }
  expect(await stateFor(rival, '9123456789')).toBe('pending');
  expect(await stateFor(rival, '8123456789', { project_id: (await addProject(service)).id })).toBe('pending');
});

test('an agent finds their own registrations, and the leads of them, by any part of the name', async () => {
  const { id, lead_id } = await accepted(freshPhone());
  const pending = await register(agent, freshPhone(), { buyer_name: 'Sunita Reddy' });
  await register(rival, freshPhone(), { buyer_name: 'Sunita Rao' });
  const found = async (route, query) => (await agent.api(route, { query })).items.map((item) => item.id);
  expect(await found('GET /registrations', { q: 'SUNITA' })).toEqual([pending.id]);
  expect(await found('GET /registrations', { q: 'heights' })).toEqual([pending.id, id]);
  expect(await found('GET /registrations', { q: '%' })).toEqual([]);
  expect(await found('GET /leads', { tab: 'own', q: 'meera rao' })).toEqual([lead_id]);
});

test('a landline, a past day and an unverified project save nothing', async () => {
  expect((await refusal(register(agent, '011 2345 6789'))).details[0].field).toBe('buyer_phone');
  const yesterday = { expected_visit: addDays(START, -1) };
  expect((await refusal(register(agent, freshPhone(), yesterday))).details[0].field).toBe('expected_visit');
  project = await addProject(service, { verified: false });
  expect((await refusal(register(agent, freshPhone()))).code).toBe('PROJECT_NOT_VERIFIED');
  expect(await newest()).toBeUndefined();
});

test.each([
  ['an accepted registration', async (phone) => lose((await accepted(phone)).lead_id)],
  [
    'a platform lead',
    async (phone) =>
      lose((await addLockedLead(service, agent, { project, buyer: await addBuyer(service, { phone }) })).id),
  ],
])(
  '%s blocks on days 89 and 90 in India but not 91, and rejections do not extend that',
  async (_name, hold) => {
    const phone = freshPhone();
    await hold(phone);
    const states = [];
    for (const [days, clock] of [
      [89, '12:00'],
      [90, '23:59'],
      [91, '00:00'],
    ]) {
      await jumpTo(istInstant(addDays(START, days), clock));
      states.push(await stateFor(rival, phone));
    }
    expect(states).toEqual(['rejected_duplicate', 'rejected_duplicate', 'pending']);
  },
);

test('an open lead of any age blocks', async () => {
  const { buyer } = await addLockedLead(service, agent, { project });
  await jumpTo(istInstant(addDays(START, 150)));
  expect(await stateFor(rival, buyer.phone)).toBe('rejected_duplicate');
});

test("accepting makes a locked lead with a buyer of its own, the cheapest configuration's estimate and the whole day", async () => {
  const platformBuyer = await addBuyer(service);
  const registration = await accepted(platformBuyer.phone);
  expect(registration.buyer_phone).toBe(platformBuyer.phone);
  expect(await newest()).toMatchObject({
    state: 'accepted',
    valid_until: '2027-05-30',
    buyer_phone: `••••••${platformBuyer.phone.slice(-4)}`,
    regulator_agent_id: PLATFORM.regulator_agent_id,
  });
  const lead = await leadOf(registration);
  expect(lead).toMatchObject({
    stage: 'locked',
    agent_id: agent.id,
    est_earning: 119_000,
    registered_until: '2027-05-30',
    visit_slot_start: '2027-03-02T18:30:00.000Z',
    visit_slot_end: '2027-03-03T18:30:00.000Z',
    buyer: { first_name: 'Meera', source: 'agent_own', budget_max: null },
  });
  expect(lead.buyer_id).not.toBe(platformBuyer.id);
  expect(await noticeTitles()).toEqual(['Registration accepted']);
  for (const verb of ['accept', 'reject'])
    expect((await refusal(decide(verb, registration))).code).toBe('NOT_PENDING');
  expect((await rival.api('GET /registrations')).items).toEqual([]);
});

test("an own client's day blocks no offer", async () => {
  await accepted(freshPhone());
  await agent.api('PUT /me/taking-leads', {
    body: { taking_leads: true, location: { lat: project.lat, lng: project.lng } },
  });
  const [visit_slot_start, visit_slot_end] = ['11:00', '12:00'].map((clock) =>
    istInstant('2027-03-03', clock),
  );
  const lead = await addVisit(service, { slot: { visit_slot_start, visit_slot_end } });
  const offer = await eventually(async () => (await agent.api('GET /offers')).items[0]);
  expect(offer.lead_id).toBe(lead.id);
  await agent.api('PUT /me/taking-leads', { body: { taking_leads: false } });
});

test('a number typed into the name comes back hidden', async () => {
  expect((await register(agent, '9845012345', { buyer_name: 'Ravi 98450 12345' })).buyer_name).toBe(
    'Ravi [number hidden]',
  );
});

test('accepting checks again', async () => {
  const buyer = await addBuyer(service);
  const pending = await register(agent, buyer.phone);
  const verify = (verified) =>
    service.db.updateTable('projects').set({ verified }).where('id', '=', project.id).execute();
  await verify(false);
  expect((await refusal(decide('accept', pending))).code).toBe('PROJECT_NOT_VERIFIED');
  await verify(true);
  await addLockedLead(service, rival, { project, buyer });
  expect(await decide('accept', pending)).toMatchObject({ state: 'rejected_duplicate', lead_id: null });
});

test('a pending or valid registration blocks a platform visit, and a rejected one blocks nobody', async () => {
  const [held, freed] = [await addBuyer(service), await addBuyer(service)];
  const pending = await register(agent, held.phone);
  expect((await refusal(addVisit(service, { project, buyer: held }))).code).toBe('CLIENT_REGISTERED');
  await lose((await decide('accept', pending)).lead_id);
  expect((await refusal(addVisit(service, { project, buyer: held }))).code).toBe('CLIENT_REGISTERED');

  expect((await decide('reject', await register(agent, freed.phone))).state).toBe('rejected_duplicate');
  expect(await noticeTitles()).toContain('Registration rejected');
  expect((await addVisit(service, { project, buyer: freed })).stage).toBe('offered');
});

test('a pending one expires by itself after 14 days, and then blocks nobody', async () => {
  const phone = freshPhone();
  const { created_at } = await register(agent, phone);
  await jumpTo(later(created_at, 14 * DAY - MINUTE));
  expect(await stateFor(rival, phone)).toBe('rejected_duplicate');
  await jumpTo(later(created_at, 14 * DAY));
  await eventually(async () => (await newest()).state === 'expired');
  expect(await noticeTitles()).toEqual(['Registration expired']);
  expect(await stateFor(rival, phone)).toBe('pending');
});

test("a pending one expires with its agent's deletion", async () => {
  const phone = freshPhone();
  await register(agent, phone);
  await agent.api('DELETE /me');
  expect(await stateFor(rival, phone)).toBe('pending');
});

test('one that lapses without a booking expires and loses its lead; a booked one stays accepted', async () => {
  const [booked, idle] = [await accepted(freshPhone()), await accepted(freshPhone())];
  await moveOn(booked.lead_id, await doneWithCode(service, { id: booked.lead_id }));
  await moveOn(booked.lead_id, { stage: 'booked', unit_value: 8_000_000 });
  await jumpTo(istInstant(addDays(START, 91)));
  await eventually(async () => (await newest()).state === 'expired');
  expect(await leadOf(idle)).toMatchObject({ stage: 'lost', lost_reason: 'The registration expired' });
  expect(await stateFor(rival, booked.buyer_phone)).toBe('pending');
  expect((await agent.api('GET /registrations')).items[1]).toMatchObject({
    state: 'accepted',
    lead_stage: 'booked',
  });
});

test('an agent may submit 30 a day, duplicates included, until midnight in India', async () => {
  const phone = freshPhone();
  for (let count = 0; count < 30; count++) await register(agent, phone);
  await jumpTo(istInstant(START, '23:59'));
  expect((await refusal(register(agent, freshPhone()))).status).toBe(429);
  expect(await stateFor(rival, freshPhone())).toBe('pending');
  await jumpTo(istInstant(addDays(START, 1)));
  expect(await stateFor(agent, freshPhone())).toBe('pending');
});
