import fs from 'node:fs';
import { bookingStatus, bookingTimeline } from '@rel/domain/rules/bookingStages';
import {
  addBooking,
  addPaidInvoice,
  addSignedBooking,
  deciding,
  fillInSettings,
  gstinOf,
  raise,
  travelTo,
} from '../testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { doneWithCode } from '../testing/leads';

let service;
beforeAll(async () => {
  service = await startTestService();
  await fillInSettings(service);
});
afterAll(() => service.stop());

const at = ({ id }) => ({ params: { id } });
const read = (agent, booking) => agent.api('GET /bookings/{id}', at(booking));
const sign = (booking) => service.admin.api('POST /ops/bookings/{id}/agreement', at(booking));
const cancel = (booking, reason = 'The buyer withdrew') =>
  service.admin.api('POST /ops/bookings/{id}/cancel', { ...at(booking), body: { reason } });
const correct = (booking, unit_value) =>
  service.admin.api('PATCH /ops/bookings/{id}', { ...at(booking), body: { unit_value } });
const statusOf = async (call) => (await refusal(call)).status;

describe('the computed commission', () => {
  test.each([
    [5_000_000, 200, 70_000],
    [4_150_050, 100, 29_050],
    [4_150_500, 100, 29_054],
    [9_999_999_999, 225, 157_500_000],
  ])('of ₹%d at %d basis points is ₹%d', async (unit_value, commission_bp, commission) => {
    const agent = await addAgent(service);
    const booking = await addBooking(service, agent, {
      unit_value,
      project: await addProject(service, { commission_bp }),
    });
    expect(await read(agent, booking)).toMatchObject({
      unit_value,
      commission,
      commission_pct: commission_bp / 100,
    });
  });

  test('keeps the rate of the day of booking, also when the unit value is corrected', async () => {
    const [agent, project] = [await addAgent(service), await addProject(service, { commission_bp: 300 })];
    const booking = await addBooking(service, agent, { project });
    await service.db
      .updateTable('projects')
      .set({ commission_bp: 100 })
      .where('id', '=', project.id)
      .execute();
    expect((await read(agent, booking)).commission).toBe(105_000);
    expect((await correct(booking, 6_000_000)).commission).toBe(126_000);
    await sign(booking);
    expect(await statusOf(correct(booking, 7_000_000))).toBe(409);
  });
});

test('a booking goes through its five steps in order, none skipped or repeated, each with a notice', async () => {
  const agent = await addAgent(service);
  const booking = await addBooking(service, agent);
  const expectStep = async (stage, reached) => {
    const now = await read(agent, booking);
    expect([now.stage, bookingTimeline(now).filter((step) => step.at).length]).toEqual([stage, reached]);
  };
  expect(await statusOf(raise(agent, booking))).toBe(409);
  await expectStep('booked', 1);

  await sign(booking);
  expect(await statusOf(sign(booking))).toBe(409);
  await expectStep('agreement_signed', 2);

  const staff = deciding(service, await raise(agent, booking, { gst_number: gstinOf() }));
  for (const step of [() => raise(agent, booking), staff.pay, () => sign(booking)])
    expect(await statusOf(step())).toBe(409);
  await expectStep('invoiced', 3);

  await staff.approve();
  expect(await statusOf(staff.approve())).toBe(409);
  await expectStep('invoice_approved', 4);

  expect(await staff.pay({ paid_ref: 'UTR0001' })).toMatchObject({
    state: 'paid',
    total: 82_600,
    tax_withheld: 1400,
    net: 81_200,
    paid_ref: 'UTR0001',
  });
  for (const step of [
    staff.pay,
    staff.approve,
    staff.reject,
    () => cancel(booking),
    () => raise(agent, booking),
  ])
    expect(await statusOf(step())).toBe(409);
  await expectStep('paid', 5);

  const { items } = await agent.api('GET /me/notices');
  expect(items.map(({ title }) => title).reverse()).toEqual([
    'Booking recorded',
    'Agreement signed',
    'Invoice raised',
    'Invoice approved',
    'Invoice paid',
  ]);
  expect(items[0].body).toContain('₹81,200');
});

test('after a bounced transfer the booking keeps its stage, shows why, and takes a new invoice', async () => {
  const agent = await addAgent(service);
  const booking = await addSignedBooking(service, agent);
  const first = deciding(service, await raise(agent, booking));
  await first.approve();
  await first.reject('The account is closed');
  const rejected = await read(agent, booking);
  expect(rejected).toMatchObject({
    stage: 'invoice_approved',
    invoices: [{ state: 'rejected', reject_reason: 'The account is closed' }],
  });
  expect(bookingStatus(rejected).label).toBe('Invoice rejected');

  const second = deciding(service, await raise(agent, booking));
  const raisedAgain = await read(agent, booking);
  expect([raisedAgain.stage, bookingStatus(raisedAgain).label]).toEqual([
    'invoice_approved',
    'Invoice raised',
  ]);
  for (const step of [second.pay, first.pay, first.approve]) expect(await statusOf(step())).toBe(409);
  await second.approve();
  await second.pay();
  expect(await read(agent, booking)).toMatchObject({
    stage: 'paid',
    invoices: [{ state: 'paid' }, { state: 'rejected' }],
  });
});

test('cancelling needs a reason, rejects the open invoice, and is final', async () => {
  const agent = await addAgent(service);
  const booking = await addSignedBooking(service, agent);
  const staff = deciding(service, await raise(agent, booking));
  await staff.approve();
  expect(await statusOf(cancel(booking, ' '))).toBe(400);
  expect(await cancel(booking)).toMatchObject({
    stage: 'cancelled',
    cancel_reason: 'The buyer withdrew',
    invoices: [{ state: 'rejected' }],
  });
  for (const step of [staff.pay, () => cancel(booking), () => raise(agent, booking), () => sign(booking)])
    expect(await statusOf(step())).toBe(409);
});

test("cancelling takes back the booking's points, and leaves the visit's", async () => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  for (const body of [await doneWithCode(service, lead), { stage: 'booked', unit_value: 5_000_000 }])
    await agent.api('POST /leads/{id}/stage', { ...at(lead), body });
  const earned = () =>
    service.db
      .selectFrom('points')
      .select('points')
      .where('agent_id', '=', agent.id)
      .orderBy('points')
      .execute();
  expect(await earned()).toEqual([{ points: 10 }, { points: 100 }]);
  await cancel((await agent.api('GET /bookings')).items[0]);
  expect(await earned()).toEqual([{ points: 10 }]);
});

test('a phone number that staff type into a reason does not reach the agent', async () => {
  const agent = await addAgent(service);
  const booking = await addSignedBooking(service, agent);
  await deciding(service, await raise(agent, booking)).reject('The buyer disputes it, from 98450 77777');
  await cancel(booking, 'The buyer rang from +919845077777');
  const seen = JSON.stringify([await read(agent, booking), await agent.api('GET /me/notices')]);
  expect(seen).toMatch(/disputes it.*rang from|rang from.*disputes it/);
  expect(seen).not.toMatch(/98450 ?77777/);
});

test("a payment reference may hold a bank's long number, but not the buyer's", async () => {
  const agent = await addAgent(service);
  const buyer = await addBuyer(service, { phone: '+919845066666' });
  const staff = deciding(service, await raise(agent, await addSignedBooking(service, agent, { buyer })));
  await staff.approve();
  expect((await refusal(staff.pay({ paid_ref: 'UTR1, buyer 98450-66666' }))).details[0].field).toBe(
    'paid_ref',
  );
  expect((await staff.pay({ paid_ref: '700712345678' })).paid_ref).toBe('700712345678');
});

test('a payout needs its reference, and withholds from nothing up to the amount', async () => {
  const agent = await addAgent(service);
  const staff = deciding(service, await raise(agent, await addSignedBooking(service, agent)));
  await staff.approve();
  for (const wrong of [
    { paid_ref: '' },
    { tax_withheld: -1 },
    { tax_withheld: 0.5 },
    { tax_withheld: 70_001 },
  ])
    expect((await refusal(staff.pay(wrong))).details[0].field).toBe(Object.keys(wrong)[0]);
  expect((await staff.pay({ tax_withheld: 0 })).net).toBe(70_000);
});

test("a booking is its agent's alone, and only staff move it on", async () => {
  const [agent, other] = [await addAgent(service), await addAgent(service)];
  const booking = await addSignedBooking(service, agent);
  expect(await statusOf(raise(other, booking))).toBe(404);
  const invoice = await raise(agent, booking);
  expect(await statusOf(read(other, booking))).toBe(404);
  expect(await statusOf(other.api('GET /invoices/{id}', at(invoice)))).toBe(404);
  expect(await other.api('GET /bookings')).toMatchObject({ items: [], totals: { due: 0, paid: 0 } });
  expect(await statusOf(agent.api('POST /ops/invoices/{id}/approve', at(invoice)))).toBe(403);
});

test("staff's lists hold what waits for them", async () => {
  const agent = await addAgent(service);
  const [fresh, raised, approved] = [
    await addBooking(service, agent),
    await addSignedBooking(service, agent),
    await addSignedBooking(service, agent),
  ];
  await raise(agent, raised);
  await deciding(service, await raise(agent, approved)).approve();
  const listed = async (query) =>
    (await service.admin.api('GET /ops/bookings', { query })).items
      .filter((one) => one.agent.id === agent.id)
      .map(({ id }) => id);
  expect(await listed({ stage: 'booked' })).toEqual([fresh.id]);
  expect(await listed({ invoice: 'submitted' })).toEqual([raised.id]);
  expect(await listed({ invoice: 'approved' })).toEqual([approved.id]);
});

test('the agreement is stored by its content, replaced without leftovers, and kept from the agent', async () => {
  const agent = await addAgent(service);
  const booking = await addBooking(service, agent);
  const attach = (content) =>
    service.admin.api('PUT /ops/bookings/{id}/document', {
      ...at(booking),
      file: new File([content], 'agreement.pdf'),
    });
  expect((await refusal(attach('<html>Not a PDF</html>'))).message).toMatch(/PDF, JPEG or PNG/);
  await attach('%PDF-1.4 first');
  const response = await fetch((await attach('%PDF-1.4 second')).document_url);
  expect([response.headers.get('content-type'), await response.text()]).toEqual([
    'application/pdf',
    '%PDF-1.4 second',
  ]);
  expect(fs.readdirSync(service.ctx.files.path('agreements'))).toHaveLength(1);
  expect(await read(agent, booking)).not.toHaveProperty('document_url');
});

test("earnings are this IST month's commission less cancelled bookings, and totals span all months", async () => {
  await travelTo(service, '2031-01-31T18:29:59Z');
  const agent = await addAgent(service);
  const january = await addSignedBooking(service, agent);
  expect(await agent.api('GET /me/earnings')).toEqual({
    month: '2031-01',
    commission: 70_000,
    paid: 0,
    received: 0,
  });

  await service.clock.advance(1000);
  expect(await agent.api('GET /me/earnings')).toEqual({
    month: '2031-02',
    commission: 0,
    paid: 0,
    received: 0,
  });
  await deciding(service, await raise(agent, january, { amount: 1 })).reject();
  await raise(agent, january, { amount: 65_000 });
  await addPaidInvoice(service, agent, await addSignedBooking(service, agent), {
    amount: 60_000,
    gst_number: gstinOf(),
  });
  await addBooking(service, agent, { unit_value: 10_000_000 });
  await cancel(await addBooking(service, agent));
  expect(await agent.api('GET /me/earnings')).toEqual({
    month: '2031-02',
    commission: 200_000,
    paid: 60_000,
    received: 69_400,
  });

  const first = await agent.api('GET /bookings', { query: { limit: 3 } });
  const rest = await agent.api('GET /bookings', { query: { cursor: first.next_cursor } });
  expect(first.totals).toEqual({ due: 205_000, paid: 60_000 });
  expect(rest.items.map(({ id }) => id)).toEqual([january.id]);
});
