import { DAY } from '@rel/domain/rules/ist';
import { parse } from 'csv-parse/sync';
import {
  addApprovedInvoice,
  addBooking,
  deciding,
  fillInSettings,
  gstinOf,
  PLATFORM,
  raise,
  travelTo,
} from '../testing/bookings';
import { addProject } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { addPayee, download } from '../testing/payouts';
import { readPdf } from '../testing/pdfText';

let service;
beforeAll(async () => {
  service = await startTestService({ jobs: [] });
  await fillInSettings(service);
});
afterAll(() => service.stop());

const at = ({ id }) => ({ params: { id } });
const ops = (...call) => service.admin.api(...call);
const payee = (invoice) => ops('GET /ops/invoices/{id}/payee', at(invoice));
const correct = (invoice, body) => ops('PATCH /ops/invoices/{id}/payout', { ...at(invoice), body });
const lastLogged = async () => (await ops('GET /ops/log')).items[0];

async function paySuggested(agent, body, payout = {}) {
  const invoice = await addApprovedInvoice(service, agent, body);
  return deciding(service, invoice).pay({ tax_withheld: (await payee(invoice)).suggested_tax, ...payout });
}

async function changePayee(agent, body) {
  await service.anyone.api('POST /auth/otp', { body: { phone: agent.phone } });
  return agent.api('PATCH /me', { body: { ...body, code: service.lastCode(agent.phone) } });
}

test("tax follows a PAN's financial year across agents, leaves out GST, and obeys the settings", async () => {
  await travelTo(service, '2030-03-31T18:00:00Z');
  const pan = 'TAXPS0001A';
  const [one, two] = [await addPayee(service, { pan }), await addPayee(service, { pan })];
  expect((await paySuggested(one, { amount: 15_000 })).tax_withheld).toBe(0);
  expect(await paySuggested(two, { gst_number: gstinOf(pan) })).toMatchObject({
    tax_withheld: 1700,
    net: 80_900,
  });

  await service.clock.freeze('2030-03-31T18:30:00Z');
  const invoice = await addApprovedInvoice(service, one, { amount: 15_000 });
  expect((await payee(invoice)).suggested_tax).toBe(0);
  const lastYear = await ops('GET /ops/invoices/{id}/payable', {
    ...at(invoice),
    query: { paid_on: '2030-03-31' },
  });
  expect(lastYear.suggested_tax).toBe(300);

  await ops('PUT /ops/settings', { body: { ...PLATFORM, tax_pct: 3.75, tax_threshold: 10_000 } });
  expect(await ops('PUT /ops/settings', { body: PLATFORM })).toMatchObject({
    tax_pct: 3.75,
    tax_threshold: 10_000,
  });
  expect((await payee(invoice)).suggested_tax).toBe(563);
  await ops('PUT /ops/settings', { body: { ...PLATFORM, tax_pct: 2, tax_threshold: 20_000 } });

  await deciding(service, invoice).pay({ tax_withheld: 300, reason: 'More is coming this year' });
  expect((await lastLogged()).changes).toContainEqual({
    field: 'Reason',
    from: null,
    to: 'More is coming this year',
  });
});

test('a reference pays one invoice, however it is typed, unless staff confirm a shared transfer', async () => {
  const agent = await addPayee(service);
  await paySuggested(await addPayee(service), {}, { paid_ref: 'HDFCN 5200-1' });
  const staff = deciding(service, await addApprovedInvoice(service, agent));
  expect(await refusal(staff.pay({ paid_ref: 'hdfcn52001' }))).toMatchObject({
    status: 409,
    code: 'REFERENCE_USED',
  });
  const shared = await staff.pay({ paid_ref: 'hdfcn52001', shared_transfer: true });
  expect((await correct(shared, { paid_ref: 'hdfcn52001', tax_withheld: 0, reason: 'A slip' })).net).toBe(
    70_000,
  );

  const other = await paySuggested(agent);
  expect((await refusal(correct(other, { paid_ref: 'HDFCN52001', reason: 'A slip' }))).code).toBe(
    'REFERENCE_USED',
  );
});

test("a payout's value date decides the month received, and finance corrects it with a reason", async () => {
  await travelTo(service, '2031-01-31T06:00:00Z');
  const agent = await addPayee(service);
  const invoice = await addApprovedInvoice(service, agent);
  await travelTo(service, '2031-02-03T06:00:00Z');
  const staff = deciding(service, invoice);
  for (const paid_on of ['2031-02-04', '2030-02-03'])
    expect((await refusal(staff.pay({ paid_on }))).details[0].field).toBe('paid_on');
  expect((await refusal(correct(invoice, { tax_withheld: 0, reason: 'Early' }))).code).toBe('WRONG_STATE');
  expect((await staff.pay({ paid_ref: 'FEB1' })).paid_on).toBe('2031-02-03');
  expect(await agent.api('GET /me/earnings')).toEqual({
    month: '2031-02',
    commission: 0,
    paid: 70_000,
    received: 68_600,
  });

  for (const wrong of [
    { paid_on: '2031-01-31' },
    { reason: 'Nothing' },
    { tax_withheld: 70_001, reason: 'Too much' },
  ])
    expect((await refusal(correct(invoice, wrong))).status).toBe(400);
  await correct(invoice, { paid_on: '2031-01-31', paid_ref: 'JAN1', reason: 'As on the bank statement' });
  expect((await agent.api('GET /me/earnings')).received).toBe(0);
  expect((await lastLogged()).changes).toEqual([
    { field: 'Reference', from: 'FEB1', to: 'JAN1' },
    { field: 'Value date', from: '3 Feb 2031', to: '31 Jan 2031' },
    { field: 'Reason', from: null, to: 'As on the bank statement' },
  ]);
  expect((await agent.api('GET /me/notices')).items[0].body).toContain('As on the bank statement');
});

test('finance sees a shared PAN or account, and a change for a week; a deleted agent leaves no digest', async () => {
  const agent = await addPayee(service, { pan: 'SHRPS0001A', bank_account: '007700770077' });
  const invoice = await addApprovedInvoice(service, agent);
  const checks = async () =>
    (await ops('GET /ops/payables')).items.find(({ invoice_id }) => invoice_id === invoice.id).checks;
  const clean = { shared_with: 0, names: [], changed_at: null };
  await addPayee(service, { bank_account: '007700770077', bank_ifsc: 'SBIN0001234' });
  await changePayee(agent, { pan: 'SHRPS0001A' });
  expect(await checks()).toEqual({ pan: { ...clean, valid: true }, account: clean });

  const twin = await addPayee(service, {
    name: 'Sample Twin',
    pan: 'SHRPS0001A',
    bank_account: '7700770077',
    bank_ifsc: 'HDFC0009999',
  });
  await paySuggested(twin);
  const shared = { ...clean, shared_with: 1, names: ['Sample Twin'] };
  expect(await checks()).toMatchObject({ pan: shared, account: shared });
  await twin.api('DELETE /me');
  expect(await checks()).toMatchObject({ pan: clean, account: clean });
  const kept = (table) =>
    service.db
      .selectFrom(table)
      .select(['pan_digest', 'account_digest'])
      .where('agent_id', '=', twin.id)
      .execute();
  expect([await kept('payee_digests'), await kept('invoices')]).toEqual([
    [],
    [{ pan_digest: null, account_digest: null }],
  ]);

  await service.clock.advance(DAY);
  await changePayee(agent, { bank_account: '008800880088' });
  const changed_at = await service.clock.now();
  await service.clock.advance(7 * DAY - 1);
  expect(await checks()).toMatchObject({ pan: clean, account: { changed_at } });
  await service.clock.advance(1);
  expect((await checks()).account).toEqual(clean);
});

test('a stored PAN that cannot be real still opens, and finance is told', async () => {
  const agent = await addPayee(service);
  await service.db
    .updateTable('agents')
    .set({ pan_sealed: service.ctx.vault.seal('ABCDE0000F') })
    .where('id', '=', agent.id)
    .execute();
  expect((await agent.api('PATCH /me', { body: { name: 'Sample Renamed' } })).pan).toBe('••••••000F');
  expect(await payee(await addApprovedInvoice(service, agent))).toMatchObject({
    pan: 'ABCDE0000F',
    checks: { pan: { valid: false } },
  });
});

test("payment is expected the project's usual days after the invoice, or when staff say; overdue is oldest first", async () => {
  await travelTo(service, '2032-01-10T19:00:00Z');
  const agent = await addPayee(service);
  const [slow, quick] = [
    await addProject(service, { payout_days: 10 }),
    await addProject(service, { payout_days: 3 }),
  ];
  const unsigned = await addBooking(service, agent, { project: quick });
  const unknown = await addBooking(service, agent);
  const invoiced = await addBooking(service, agent, { project: slow });
  await ops('POST /ops/bookings/{id}/agreement', at(invoiced));
  const invoice = await raise(agent, invoiced);
  const expected = async (booking) => (await agent.api('GET /bookings/{id}', at(booking))).expected_on;
  expect([await expected(unsigned), await expected(unknown), await expected(invoiced)]).toEqual([
    '2032-01-14',
    null,
    '2032-01-21',
  ]);

  const expectOn = (booking, body) => ops('PUT /ops/bookings/{id}/expected', { ...at(booking), body });
  expect((await refusal(expectOn(unknown, { expected_on: '2032-01-15' }))).status).toBe(400);
  await expectOn(unknown, { expected_on: '2032-01-15', reason: 'The developer pays mid-month' });
  expect((await agent.api('GET /me/notices')).items[0].body).toContain(
    '15 Jan 2032. The developer pays mid-month',
  );
  const overdue = async () => {
    const first = await ops('GET /ops/bookings', { query: { overdue: 'true', limit: 1 } });
    const rest =
      first.next_cursor &&
      (await ops('GET /ops/bookings', { query: { overdue: 'true', cursor: first.next_cursor } }));
    return [...first.items, ...(rest?.items ?? [])].map(({ id }) => id);
  };
  await service.clock.advance(10 * DAY);
  expect(await overdue()).toEqual([unknown.id]);
  await service.clock.advance(DAY);
  expect(await overdue()).toEqual([unknown.id, invoiced.id]);

  await deciding(service, invoice).approve();
  await deciding(service, invoice).pay();
  expect([await overdue(), await expected(invoiced)]).toEqual([[unknown.id], null]);
  const [due, paid] = await Promise.all(
    ['due', 'paid'].map((status) => agent.api('GET /bookings', { query: { status } })),
  );
  expect([due.items.length, paid.items.map(({ id }) => id)]).toEqual([2, [invoiced.id]]);
  expect(due.totals).toEqual(paid.totals);
});

test("a statement and a quarter's tax report agree with the cards", async () => {
  await travelTo(service, '2033-04-02T06:00:00Z');
  const pan = 'STMPS0001A';
  const agent = await addPayee(service, { pan, name: '=Sample, ಮಾದರಿ' });
  await paySuggested(agent, { amount: 9000 }, { paid_on: '2033-03-31' });
  const first = await paySuggested(
    agent,
    { amount: 15_000 },
    { paid_ref: '000123456789', paid_on: '2033-04-01' },
  );
  const second = await paySuggested(agent, { gst_number: gstinOf(pan) }, { paid_ref: '=1+1' });
  await addApprovedInvoice(service, agent);

  const { totals, pdf_url, csv_url } = await agent.api('GET /me/statement');
  expect(totals).toEqual({ amount: 85_000, gst: 12_600, tax_withheld: 1700, net: first.net + second.net });
  const lastYear = await agent.api('GET /me/statement', { query: { year: 2032 } });
  expect(totals.amount + lastYear.totals.amount).toBe((await agent.api('GET /bookings')).totals.paid);
  expect(parse(await (await fetch(csv_url)).text()).slice(1)).toEqual([
    [first.number, 'Sample Heights', '15000', '0', '0', '15000', '2033-04-01', '="000123456789"'],
    [second.number, 'Sample Heights', '70000', '12600', '1700', '80900', '2033-04-02', "'=1+1"],
    ['Total', '', '85000', '12600', '1700', '95900', '', ''],
  ]);
  const { text } = await readPdf(pdf_url);
  for (const part of [
    'Statement for 2033-34',
    `₹70,000 ₹12,600 ₹1,700 ₹80,900 ${second.number}`,
    'Paid 1 Apr 2033, reference 000123456789',
    '₹85,000 ₹12,600 ₹1,700 ₹95,900 Total',
  ])
    expect(text).toContain(part);
  expect((await fetch(csv_url.replace('2033.csv', '2032.csv'))).status).toBe(401);

  const leaver = await addPayee(service);
  const left = await paySuggested(leaver);
  await leaver.api('DELETE /me');
  expect((await download(service, 'GET /ops/tax-withheld', { query: { year: 2033, quarter: 1 } })).text).toBe(
    '\ufeffPAN,Name,Amount before GST,Tax withheld,Invoices\r\n' +
      `,Deleted agent,70000,1400,${left.number}\r\n` +
      `${pan},"'=Sample, ಮಾದರಿ",85000,1700,${first.number} ${second.number}\r\n`,
  );
  expect((await lastLogged()).description).toBe(
    'Downloaded the tax withheld by PAN for quarter 1 of 2033-34',
  );
});
