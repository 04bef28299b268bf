import { MINUTE } from '@rel/domain/rules/ist';
import {
  addSignedBooking,
  deciding,
  fillInSettings,
  gstinOf,
  PLATFORM,
  raise,
  travelTo,
} from '../testing/bookings';
import { addAgent, addBuyer, addProject, ONBOARDING } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { readPdf } from '../testing/pdfText';

let service;
beforeAll(async () => void (service = await startTestService()));
beforeEach(async () => {
  await service.db.deleteFrom('platform_settings').execute();
  await fillInSettings(service);
});
afterAll(() => service.stop());

async function signedBooking(form = {}, options = {}) {
  const agent = await addAgent(service, form);
  return { agent, booking: await addSignedBooking(service, agent, options) };
}

test("no invoice is raised until the platform's settings are filled in", async () => {
  const { agent, booking } = await signedBooking();
  await service.db.deleteFrom('platform_settings').execute();
  expect(await refusal(raise(agent, booking))).toMatchObject({ status: 409, code: 'SETTINGS_MISSING' });
});

test('check 9: a wrong amount or GST number saves nothing and uses up no number', async () => {
  const { agent, booking } = await signedBooking();
  const wrongs = [
    ...[80_000, 70_001, 0, -1, 100.5, '70000', null].map((amount) => ({ amount })),
    ...[
      '29ABCPE1234F1Z',
      gstinOf().replace('1Z', '2Z'),
      gstinOf('ZZZPZ9999Z'),
      gstinOf(ONBOARDING.pan, '00'),
    ].map((gst_number) => ({ gst_number })),
  ];
  for (const wrong of wrongs)
    expect(await refusal(raise(agent, booking, wrong))).toMatchObject({
      status: 400,
      details: [{ field: Object.keys(wrong)[0] }],
    });
  expect((await agent.api('GET /bookings')).items).toMatchObject([
    { stage: 'agreement_signed', invoices: [] },
  ]);
  expect((await raise(agent, booking, { amount: 1, gst_number: ' ' })).number).toMatch(/-0001$/);
});

test('the PDF of ₹70,005 with a Karnataka GST number shows ₹6,300.45 twice, and every particular', async () => {
  await travelTo(service, '2030-01-05T19:00:00Z');
  const { agent, booking } = await signedBooking({ name: 'Sample Supplier' }, { unit_value: 6_000_000 });
  const invoice = await raise(agent, booking, {
    amount: 70_005,
    gst_number: ` ${gstinOf().toLowerCase()}`,
    address: '2 Sample Lane\nMysuru',
  });
  const { text } = await readPdf(invoice.pdf_url);
  expect(text.match(/₹6,300\.45/g)).toHaveLength(2);
  const particulars = [
    ...[
      'Tax invoice',
      'Sample Supplier',
      '2 Sample Lane, Mysuru',
      gstinOf(),
      invoice.number,
      '6 Jan 2030',
      'SAC 997222',
    ],
    ...[
      'Bengaluru, Karnataka, state code 29',
      'Sample Heights',
      '₹70,005.00',
      'Rounding ₹0.10',
      'Total ₹82,606.00',
    ],
    ...Object.values(PLATFORM),
  ];
  for (const particular of particulars) expect(text).toContain(particular);
});

test("another state's GST number gives IGST, and none gives no tax line", async () => {
  const { agent, booking } = await signedBooking();
  const outside = await raise(agent, booking, { gst_number: gstinOf(ONBOARDING.pan, '27') });
  expect((await readPdf(outside.pdf_url)).text).toMatch(
    /₹70,000\.00 IGST at 18% ₹12,600\.00 Total ₹82,600\.00/,
  );
  await deciding(service, outside).reject();
  expect((await readPdf(outside.pdf_url)).text).toContain('Rejected');
  const { text } = await readPdf((await raise(agent, booking)).pdf_url);
  expect(text).toContain('₹70,000.00 Total ₹70,000.00');
  for (const secret of [ONBOARDING.pan, ONBOARDING.bank_account]) expect(text).not.toContain(secret);
});

test.each(['ಲಕ್ಷ್ಮೀ ಶ್ರೀನಿವಾಸ ಮೂರ್ತಿ (Sample)', 'श्रीमती प्रियंका द्विवेदी', 'W'.repeat(100), 'Sample 🏠 <b>&\\)'])(
  'the name %s and the longest address fit one page',
  async (name) => {
    const { agent, booking } = await signedBooking(
      { name },
      { project: await addProject(service, { name }) },
    );
    const invoice = await raise(agent, booking, { gst_number: gstinOf(), address: 'W\n'.repeat(150) });
    expect(await readPdf(invoice.pdf_url)).toEqual({ pages: 1, text: expect.stringContaining('₹82,600.00') });
  },
);

test('letters that the PDF cannot draw are refused, not printed as boxes', async () => {
  const { agent, booking } = await signedBooking({ name: 'முருகன்' });
  expect((await refusal(raise(agent, booking))).code).toBe('NAME_UNPRINTABLE');
  await agent.api('PATCH /me', { body: { name: 'Murugan Sample' } });
  expect((await refusal(raise(agent, booking, { address: 'சென்னை' }))).details[0].field).toBe('address');
  expect((await raise(agent, booking)).state).toBe('submitted');
});

test('a link to the PDF lasts ten minutes and opens that invoice only', async () => {
  const { agent, booking } = await signedBooking();
  const { id, pdf_url } = await raise(agent, booking);
  const statusAt = async (url) => (await fetch(url)).status;
  expect(await statusAt(pdf_url.split('?')[0])).toBe(401);
  expect(await statusAt(pdf_url.replace(id, booking.id))).toBe(401);
  expect((await fetch(`${pdf_url}&view=page`)).headers.get('content-type')).toMatch(/html/);
  await service.clock.advance(10 * MINUTE + 1);
  expect(await statusAt(pdf_url)).toBe(401);
  expect(await statusAt((await agent.api('GET /invoices/{id}', { params: { id } })).pdf_url)).toBe(200);
});

test('numbers run without gaps for each agent, and start again on 1 April IST', async () => {
  await travelTo(service, '2031-03-31T18:29:59.999Z');
  const [one, other] = [await signedBooking(), await signedBooking()];
  const next = async ({ agent, booking }) => {
    const invoice = await raise(agent, booking);
    await deciding(service, invoice).reject();
    expect(invoice.number).toMatch(/^[A-Z\d/-]{1,16}$/);
    return invoice.number.slice(-9);
  };
  expect([await next(one), await next(other), await next(one)]).toEqual([
    '3031-0001',
    '3031-0001',
    '3031-0002',
  ]);
  await service.clock.advance(1);
  expect(await next(one)).toBe('3132-0001');
});

test('an invoice keeps its parties as they were; staff see the payee only while it is approved, and are logged', async () => {
  const { agent, booking } = await signedBooking();
  const invoice = await raise(agent, booking, { gst_number: gstinOf() });
  await service.anyone.api('POST /auth/otp', { body: { phone: agent.phone } });
  await agent.api('PATCH /me', {
    body: { name: 'Renamed', bank_account: '999999999999', code: service.lastCode(agent.phone) },
  });
  await service.db.updateTable('platform_settings').set({ legal_name: 'Renamed' }).execute();
  expect((await readPdf(invoice.pdf_url)).text).not.toContain('Renamed');

  const look = () => service.admin.api('GET /ops/invoices/{id}/payee', { params: { id: invoice.id } });
  const staff = deciding(service, invoice);
  expect((await refusal(look())).status).toBe(409);
  await staff.approve();
  const { name, pan, bank_ifsc, bank_account } = ONBOARDING;
  expect(await look()).toMatchObject({ name, pan, bank_ifsc, bank_account });
  await look();
  await staff.pay();
  expect((await refusal(look())).status).toBe(409);
  expect(
    await service.db
      .selectFrom('staff_log')
      .select('id')
      .where('path', 'like', `%${invoice.id}/payee`)
      .execute(),
  ).toHaveLength(2);

  const stored = JSON.stringify(await service.db.selectFrom('invoices').selectAll().execute());
  for (const secret of [pan, bank_account]) expect(stored).not.toContain(secret);
});

test('a GST number needs an address, and a plot has its own SAC', async () => {
  const unit = (type) => ({
    type,
    carpet_sqft: 1200,
    price_min: 5_000_000,
    price_max: 6_000_000,
    sold_out: false,
  });
  const sacOf = async (types, config_wanted) => {
    const project = await addProject(service, { configurations: types.map(unit) });
    const { agent, booking } = await signedBooking(
      {},
      { project, buyer: await addBuyer(service, { config_wanted }), config_wanted },
    );
    const gst_number = gstinOf(ONBOARDING.pan, '33');
    expect((await refusal(raise(agent, booking, { gst_number, address: ' ' }))).details).toMatchObject([
      { field: 'address' },
    ]);
    const { text } = await readPdf(
      (await raise(agent, booking, { gst_number, address: '3 Sample Street, Chennai' })).pdf_url,
    );
    expect(text).toContain('3 Sample Street, Chennai');
    return /sale of a (.*?\))/.exec(text)[1];
  };
  expect(await sacOf(['Plot'], '2 BHK')).toBe('plot (SAC 997223)');
  expect(await sacOf(['Plot', 'Villa'], 'Plot')).toBe('plot (SAC 997223)');
  expect(await sacOf(['Plot', 'Villa'], 'Villa')).toBe('home (SAC 997222)');
  expect(await sacOf(['Villa'], 'Plot')).toBe('home (SAC 997222)');
});

test('an agent withdraws an invoice until it is approved, and then invoices in full', async () => {
  const { agent, booking } = await signedBooking();
  const withdraw = ({ id }, who = agent) => who.api('POST /invoices/{id}/withdraw', { params: { id } });
  const slip = await raise(agent, booking, { amount: 7000 });
  expect((await agent.api('GET /me/earnings')).commission).toBe(7000);
  expect((await refusal(withdraw(slip, await addAgent(service)))).status).toBe(404);
  expect(await withdraw(slip)).toMatchObject({ state: 'rejected', withdrawn: true, number: slip.number });
  expect((await readPdf(slip.pdf_url)).text).toContain('Withdrawn: not payable');
  expect((await refusal(deciding(service, slip).approve())).message).toContain('is withdrawn');
  expect((await agent.api('GET /bookings')).totals.due).toBe(70_000);

  const full = await deciding(service, await raise(agent, booking)).approve();
  expect((await refusal(withdraw(full))).code).toBe('WRONG_STATE');
});
