import { DAY, HOUR, istInstant, later, SECOND } from '@rel/domain/rules/ist';
import { addBooking, addPaidInvoice, addSignedBooking, fillInSettings, travelTo } from '../testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject, addVisit, slotIn } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { doneWithCode, on } from '../testing/leads';
import { addQueuedAgent, settle, switchOff } from '../testing/queueFixtures';

let service;
beforeAll(async () => {
  service = await startTestService({ jobs: [] });
  await fillInSettings(service);
});
afterAll(() => service.stop());

const ops = (key, input) => service.admin.api(key, input);
const goTo = (day, clock = '10:00') => travelTo(service, istInstant(day, clock));

async function enquire(source, enquired_at, { buyer = null, qualified = true } = {}) {
  buyer ??= await addBuyer(service);
  const enquiry = { buyer_id: buyer.id, source, enquired_at, qualified_at: qualified ? enquired_at : null };
  await service.db.insertInto('enquiries').values(enquiry).execute();
  return buyer;
}

test("the funnel follows a period's enquiries, and gives a visit to its buyer's last enquiry before it", async () => {
  await goTo('2031-03-10');
  const agent = await addAgent(service);
  const [lake, park] = [
    await addProject(service, { name: 'Sample Lake' }),
    await addProject(service, { name: 'Sample Park' }),
  ];
  const early = istInstant('2031-03-01');
  const from = (source) => enquire(source, early);

  // The period's edges are midnight in India.
  await addLockedLead(service, agent, { project: lake, buyer: await enquire('meta', later(early, -1)) });
  await enquire('meta', istInstant('2031-03-31', '23:59'), { qualified: false });
  await enquire('meta', istInstant('2031-04-01'));

  await addVisit(service, { project: lake, buyer: await from('meta') });
  const returning = await from('meta');
  const first = await addLockedLead(service, agent, { project: lake, buyer: returning });
  await on(agent, first)('POST /stage', await doneWithCode(service, first));
  await on(agent, first)('POST /stage', { stage: 'booked', unit_value: 8_500_000 });
  const unproven = await addLockedLead(service, agent, {
    project: lake,
    buyer: await from('website'),
    ...(await slotIn(service, -HOUR)),
  });
  await on(agent, unproven)('POST /stage', { stage: 'visit_done' });
  const cancelled = await addBooking(service, agent, { project: park, buyer: await from('website') });
  await ops('POST /ops/bookings/{id}/cancel', {
    params: { id: cancelled.id },
    body: { reason: 'Loan refused' },
  });
  await addLockedLead(service, agent, {
    project: park,
    buyer: await addBuyer(service, { source: 'agent_own' }),
  });

  await goTo('2031-03-12');
  await enquire('portal', istInstant('2031-03-11'), { buyer: returning });
  await addLockedLead(service, agent, { project: park, buyer: returning });

  const funnel = await ops('GET /ops/reports/funnel', { query: { from: '2031-03-01', to: '2031-03-31' } });
  const steps = (row) => [
    row.enquiries,
    row.qualified,
    row.visits_booked,
    row.accepted,
    row.done,
    row.confirmed,
    row.bookings,
  ];
  expect(funnel.by_source.map((row) => [row.source, ...steps(row)])).toEqual([
    ['meta', 3, 2, 2, 1, 1, 1, 1],
    ['website', 2, 2, 2, 2, 1, 0, 0],
    ['portal', 1, 1, 1, 1, 0, 0, 0],
  ]);
  expect(funnel.by_project.map((row) => [row.name, ...steps(row).slice(2)])).toEqual([
    ['Sample Lake', 3, 2, 2, 1, 1],
    ['Sample Park', 2, 2, 0, 0, 0],
  ]);
  expect(steps(funnel.total)).toEqual([6, 5, 5, 4, 2, 1, 1]);

  // The later enquiry keeps its visit, also when it falls outside the period.
  const firstDay = await ops('GET /ops/reports/funnel', { query: { from: '2031-03-01', to: '2031-03-01' } });
  expect(firstDay.total.visits_booked).toBe(4);
});

test('a period is the last 30 days by default, may be empty, and cannot run backwards', async () => {
  await goTo('2032-01-30', '00:10');
  expect(await ops('GET /ops/reports/funnel')).toMatchObject({
    from: '2032-01-01',
    to: '2032-01-30',
    total: { enquiries: 0, bookings: 0 },
    by_source: [],
    by_project: [],
  });
  const backwards = await refusal(ops('GET /ops/reports/funnel', { query: { from: '2032-02-01' } }));
  expect(backwards.details[0].field).toBe('from');
});

test('a visit is untaken once its time has come with no agent, also after it gets a new slot', async () => {
  await goTo('2033-01-01');
  const [east, north] = [await addProject(service), await addProject(service, { locality: 'Hebbal' })];
  const slotAt = (day, clock) => ({
    visit_slot_start: istInstant(day, clock),
    visit_slot_end: later(istInstant(day, clock), HOUR),
  });
  const newSlot = ({ id }) =>
    ops('POST /ops/leads/{id}/new-slot', { params: { id }, body: slotAt('2033-01-20', '11:00') });
  const sunday = slotAt('2033-01-02', '11:00');
  await addVisit(service, { project: east, slot: sunday });
  const movedAfter = await addVisit(service, { project: east, slot: sunday });
  await newSlot(await addVisit(service, { project: east, slot: sunday }));
  await addLockedLead(service, await addAgent(service), { project: east, ...sunday });
  // Still Sunday in UTC.
  await addVisit(service, { project: north, slot: slotAt('2033-01-03', '05:00') });

  await goTo('2033-01-05');
  await newSlot(movedAfter);
  expect(
    (await ops('GET /ops/reports/untaken-visits', { query: { from: '2033-01-01', to: '2033-01-31' } }))
      .localities,
  ).toEqual([
    { city: 'Bengaluru', locality: 'Whitefield', total: 2, by_weekday: [0, 0, 0, 0, 0, 0, 2] },
    { city: 'Bengaluru', locality: 'Hebbal', total: 1, by_weekday: [1, 0, 0, 0, 0, 0, 0] },
  ]);
});

test("an agent's page counts their own work in the period", async () => {
  await goTo('2034-05-10');
  const agent = await addQueuedAgent(service);
  async function offered() {
    await addVisit(service, { slot: await slotIn(service, 2 * HOUR) });
    await settle(service);
    const [offer] = (await agent.api('GET /offers')).items;
    await agent.api('POST /offers/{id}/shown', { params: { id: offer.id } });
    return offer;
  }
  const taken = await offered();
  await agent.api('POST /offers/{id}/accept', { params: { id: taken.id } });
  await on(agent, { id: taken.lead_id })('POST /hand-back', { reason: 'Unwell' });
  await offered();
  await service.clock.advance(61 * SECOND);
  await settle(service);
  await switchOff(agent);

  const proven = await addLockedLead(service, agent);
  await on(agent, proven)('POST /stage', await doneWithCode(service, proven));
  for (const hours of [1, 3]) {
    const lead = await addLockedLead(service, agent, await slotIn(service, -hours * HOUR));
    await on(agent, lead)('POST /stage', { stage: 'visit_done' });
  }
  await addPaidInvoice(service, agent, await addSignedBooking(service, agent));
  await addBooking(service, agent, { unit_value: 10_000_000 });
  await addBooking(service, await addAgent(service));

  const report = () => ops('GET /ops/agents/{id}', { params: { id: agent.id } });
  const work = {
    offers: 2,
    accepts: 1,
    misses: 1,
    hand_backs: 1,
    confirmed_visits: 1,
    unconfirmed_visits: 2,
    bookings: 2,
    paid: 70_000,
  };
  expect(await report()).toMatchObject({ agent: { name: agent.name }, ...work, due: 140_000 });
  await service.clock.advance(30 * DAY);
  expect(await report()).toMatchObject({
    ...Object.fromEntries(Object.keys(work).map((figure) => [figure, 0])),
    due: 140_000,
  });
  expect((await refusal(ops('GET /ops/agents/{id}', { params: { id: taken.id } }))).status).toBe(404);
});
