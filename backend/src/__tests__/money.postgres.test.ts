import { addBooking, addSignedBooking, deciding, fillInSettings, raise } from '../testing/bookings';
import { addAgent, addLockedLead, addProject, addVisit, WHITEFIELD } from '../testing/fixtures';
import { eventually, startTestService } from '../testing/harness';
import { doneWithCode } from '../testing/leads';

const ROUNDS = 10;

let service;
beforeAll(async () => {
  service = await startTestService();
  await fillInSettings(service);
});
afterAll(() => service.stop());

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const outcomes = (calls) =>
  Promise.all(
    calls.map((call) =>
      call.then(
        () => 'done',
        ({ status }) => status,
      ),
    ),
  );
const tally = async (calls) => (await outcomes(calls)).sort();
const ONE_OF_TEN = [...times(9, () => 409), 'done'];
const rowOf = (table, id) =>
  service.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();

test('of ten simultaneous tries at each step, one counts', async () => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  const move = (body) => agent.api('POST /leads/{id}/stage', { params: { id: lead.id }, body });
  const done = await doneWithCode(service, lead);
  await outcomes(times(10, () => move(done)));
  await outcomes(times(10, () => move({ stage: 'booked', unit_value: 5_000_000 })));
  const { items } = await agent.api('GET /bookings');
  expect(items).toHaveLength(1);
  const params = { id: items[0].id };
  expect(
    await tally(times(10, () => service.admin.api('POST /ops/bookings/{id}/agreement', { params }))),
  ).toEqual(ONE_OF_TEN);
  expect(await tally(times(10, () => raise(agent, params)))).toEqual(ONE_OF_TEN);
  const { invoices } = await agent.api('GET /bookings/{id}', { params });
  expect(invoices).toHaveLength(1);
  const staff = deciding(service, invoices[0]);
  expect(await tally(times(10, () => staff.approve()))).toEqual(ONE_OF_TEN);
  expect(await tally(times(10, () => staff.pay()))).toEqual(ONE_OF_TEN);
  const board = await agent.api('GET /leaderboard');
  expect(board.items.find(({ agent_id }) => agent_id === agent.id)).toMatchObject({
    points: 110,
    closings: 1,
  });
});

test('simultaneous invoices for different bookings get distinct, consecutive numbers', async () => {
  const agent = await addAgent(service);
  const bookings = await Promise.all(times(ROUNDS, () => addSignedBooking(service, agent)));
  const invoices = await Promise.all(bookings.map((booking) => raise(agent, booking)));
  expect(invoices.map(({ number }) => number.slice(-4)).sort()).toEqual(
    times(ROUNDS, (index) => String(index + 1).padStart(4, '0')),
  );
});

test('a payout racing a cancellation ends as one or the other', async () => {
  const agent = await addAgent(service);
  for (let round = 0; round < ROUNDS; round++) {
    const booking = await addSignedBooking(service, agent);
    const invoice = await raise(agent, booking);
    await deciding(service, invoice).approve();
    const cancel = () =>
      service.admin.api('POST /ops/bookings/{id}/cancel', {
        params: { id: booking.id },
        body: { reason: 'Withdrawn' },
      });
    expect(await tally([deciding(service, invoice).pay(), cancel()])).toEqual([409, 'done']);
    const end = `${(await rowOf('bookings', booking.id)).stage} ${(await rowOf('invoices', invoice.id)).state}`;
    expect(['paid paid', 'cancelled rejected']).toContain(end);
  }
});

test('a deletion racing an invoice leaves no unpaid invoice without a payee', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const agent = await addAgent(service);
    const booking = await addSignedBooking(service, agent);
    const calls = [
      () => agent.api('DELETE /me', { query: { forfeit: 'true' } }),
      () => raise(agent, booking),
    ];
    const results = await outcomes((round % 2 ? calls : calls.toReversed()).map((call) => call()));
    expect(results.filter((result) => result === 'done')).toHaveLength(1);
    expect(results).not.toContain(500);
    const end = `${(await rowOf('agents', agent.id)).status} ${(await rowOf('bookings', booking.id)).stage}`;
    expect(['active invoiced', 'deleted cancelled']).toContain(end);
  }
});

test('a deletion racing an accept leaves no lead without an owner', async () => {
  const project = await addProject(service);
  for (let round = 0; round < ROUNDS; round++) {
    const agent = await addAgent(service);
    await addBooking(service, agent, { project });
    await agent.api('PUT /me/taking-leads', { body: { taking_leads: true, location: WHITEFIELD } });
    await addVisit(service, { project });
    const offer = await eventually(async () => (await agent.api('GET /offers')).items[0]);
    const calls = [
      () => agent.api('DELETE /me', { query: { forfeit: 'true' } }),
      () => agent.api('POST /offers/{id}/accept', { params: { id: offer.id } }),
    ];
    const results = await outcomes((round % 2 ? calls : calls.toReversed()).map((call) => call()));
    expect(results.filter((result) => result === 'done')).toHaveLength(1);
    expect(results).not.toContain(500);
    const [{ status }, lead] = [await rowOf('agents', agent.id), await rowOf('leads', offer.lead_id)];
    expect([
      ['active', 'locked', agent.id],
      ['deleted', 'offered', null],
    ]).toContainEqual([status, lead.stage, lead.agent_id]);
    if (status === 'active') await agent.api('PUT /me/taking-leads', { body: { taking_leads: false } });
  }
});
