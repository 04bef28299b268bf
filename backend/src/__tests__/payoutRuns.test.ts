import {
  addApprovedInvoice,
  addSignedBooking,
  deciding,
  fillInSettings,
  gstinOf,
  PLATFORM,
  raise,
  travelTo,
} from '../testing/bookings';
import { refusal, startTestService } from '../testing/harness';
import { addPayee, download, paidRow, sendReply, startRun } from '../testing/payouts';
import { workbook } from '../testing/workbooks';
import { everyRow } from '../testing/world';

const NOW = '2030-02-01T06:00:00Z';

let service;
beforeAll(async () => {
  service = await startTestService({ jobs: [] });
  await fillInSettings(service);
  await travelTo(service, NOW);
});
afterAll(() => service.stop());

const at = ({ id }) => ({ params: { id } });
const ops = (...call) => service.admin.api(...call);
const fileOf = (run) => download(service, 'GET /ops/payout-runs/{id}/file', at(run));
const toPay = async (invoices) =>
  (await ops('GET /ops/payables')).items.filter(({ invoice_id }) =>
    invoices.some(({ id }) => id === invoice_id),
  );
const records = () => everyRow(service.db, ['idempotency_keys', 'sessions', 'outbox']);
const row = (line, cells) => paidRow(line, NOW, cells);

async function runOf(count) {
  const agent = await addPayee(service);
  const invoices = [];
  while (invoices.length < count) invoices.push(await addApprovedInvoice(service, agent));
  return { agent, invoices, run: await startRun(service, invoices) };
}

test('a run fixes each tax and net, and freezes its invoices until it is abandoned', async () => {
  const agent = await addPayee(service, { pan: 'RUNPS0001A' });
  const small = await addApprovedInvoice(service, agent, { amount: 15_000 });
  const large = await addApprovedInvoice(service, agent, { gst_number: gstinOf('RUNPS0001A') });
  expect((await toPay([small, large])).map(({ net }) => net)).toEqual([15_000, 80_900]);
  const submitted = await raise(agent, await addSignedBooking(service, agent));
  expect((await refusal(startRun(service, [small, submitted]))).code).toBe('WRONG_STATE');
  expect((await refusal(startRun(service, [small, small]))).status).toBe(400);
  expect((await refusal(startRun(service, [small, agent]))).status).toBe(404);

  const run = await startRun(service, [small, large]);
  const reference = expect.stringMatching(/^[A-Z][A-Z\d]{11}$/);
  expect(run).toEqual({
    id: expect.any(String),
    total: 95_900,
    lines: [
      { invoice_id: small.id, reference, tax_withheld: 0, net: 15_000 },
      { invoice_id: large.id, reference, tax_withheld: 1700, net: 80_900 },
    ],
  });
  expect(await toPay([small, large])).toEqual([]);
  expect((await ops('GET /ops/invoices/{id}/payee', at(large))).suggested_tax).toBe(1700);
  const staff = deciding(service, small);
  const cancel = () =>
    ops('POST /ops/bookings/{id}/cancel', { params: { id: small.booking_id }, body: { reason: 'No' } });
  for (const step of [staff.pay, staff.reject, cancel, () => startRun(service, [small])])
    expect(await refusal(step())).toMatchObject({ status: 409, code: 'IN_PAYOUT_RUN' });
  // The open run has taken this PAN over the threshold.
  expect(await toPay([await addApprovedInvoice(service, agent, { amount: 1000 })])).toMatchObject([
    { suggested_tax: 20 },
  ]);

  expect((await ops('POST /ops/payout-runs/{id}/abandon', at(run))).state).toBe('abandoned');
  expect((await fileOf(run)).status).toBe(409);
  expect(
    (
      await refusal(
        sendReply(
          service,
          run,
          run.lines.map((line) => row(line)),
        ),
      )
    ).status,
  ).toBe(409);
  const again = await startRun(service, [small, large]);
  expect(
    await sendReply(
      service,
      again,
      run.lines.map((line) => row(line)),
    ),
  ).toMatchObject({ paid: [], unmatched: [{ row: 2 }, { row: 3 }] });
});

test('an invoice whose tax leaves nothing to transfer stays out of a run', async () => {
  const agent = await addPayee(service);
  const invoices = [
    await addApprovedInvoice(service, agent, { amount: 20_000 }),
    await addApprovedInvoice(service, agent, { amount: 100 }),
  ];
  expect(await refusal(startRun(service, invoices))).toMatchObject({
    code: 'NOTHING_TO_PAY',
    details: [{ message: `Invoice ${invoices[1].number}` }],
  });
});

test("the bank's file is plain, follows the settings, has the invoice's account, and is logged", async () => {
  const agents = [
    await addPayee(service, { name: '=+Rao, "Asha"', bank_account: '000012345678901234' }),
    await addPayee(service, { name: 'ಮಾದರಿ', bank_account: '000000001' }),
  ];
  const run = await startRun(service, [
    await addApprovedInvoice(service, agents[0]),
    await addApprovedInvoice(service, agents[1]),
  ]);
  await agents[1].api('PATCH /me', { body: { name: 'Renamed' } });
  const [first, second] = run.lines.map(({ reference }) => reference);
  expect((await fileOf(run)).text).toBe(
    'Name,Account,IFSC,Net,Reference\r\n' +
      `"Rao, ""Asha""",000012345678901234,HDFC0001234,68600,${first}\r\n` +
      `ಮಾದರಿ,000000001,HDFC0001234,68600,${second}\r\n`,
  );
  expect((await ops('GET /ops/log')).items[0].description).toBe(
    'Downloaded the bank details in the payout run of 2 invoices for ₹1,37,200',
  );

  const bank_columns = Object.entries({
    reference: 'CUST_REF',
    net: 'AMT',
    ifsc: 'IFSC',
    account: 'A/C',
    name: 'BENE',
  }).map(([field, heading]) => ({ field, heading }));
  const save = (columns) => ops('PUT /ops/settings', { body: { ...PLATFORM, bank_columns: columns } });
  for (const wrong of [bank_columns.slice(1), bank_columns.with(0, bank_columns[1])])
    expect((await refusal(save(wrong))).status).toBe(400);
  await save(bank_columns);
  await sendReply(
    service,
    run,
    `Payment report\nCUST_REF;AMT;Status;UTR No.;Value Date\n${first};68,600.00;SUCCESS;N0321;01-Feb-2030`,
  );
  expect((await fileOf(run)).text).toBe(
    `CUST_REF,AMT,IFSC,A/C,BENE\r\n${second},68600,HDFC0001234,000000001,ಮಾದರಿ\r\n`,
  );
});

test('a reply is previewed, pays and fails its lines, and changes nothing the second time', async () => {
  const { agent, invoices, run } = await runOf(3);
  const [paid, failed, slow] = run.lines;
  const reply = [
    row(paid),
    row(failed, { status: 'Returned', utr: '', date: '' }),
    row(slow, { status: 'Pending' }),
    row({ reference: 'RENT', net: 5 }),
  ];
  const before = await records();
  const preview = await sendReply(service, run, reply, { dry_run: 'true' });
  expect(preview).toMatchObject({
    paid: [{ ...paid, paid_on: '2030-02-01' }],
    failed: [failed],
    unchanged: 1,
    unmatched: [{ row: 5, reference: 'RENT' }],
    pending: 1,
  });
  expect(await records()).toEqual(before);

  expect(await sendReply(service, run, reply)).toEqual(preview);
  expect(await agent.api('GET /bookings/{id}', { params: { id: invoices[0].booking_id } })).toMatchObject({
    stage: 'paid',
    invoices: [
      {
        state: 'paid',
        tax_withheld: 1400,
        net: 68_600,
        paid_ref: `UTR9${paid.reference}`,
        paid_on: '2030-02-01',
      },
    ],
  });
  expect((await agent.api('GET /me/notices')).items[0].body).toContain('₹68,600 was paid');
  expect(await toPay(invoices)).toMatchObject([{ invoice_id: failed.invoice_id, failed_before: true }]);

  await startRun(service, [invoices[1]]);
  await ops('PATCH /ops/invoices/{id}/payout', {
    ...at(invoices[0]),
    body: { paid_ref: 'CORRECTED1', reason: 'A slip' },
  });
  const after = await records();
  expect(await sendReply(service, run, reply)).toMatchObject({ paid: [], failed: [], unchanged: 3 });
  const contrary = await sendReply(service, run, [row(paid, { utr: 'ANOTHER1' }), row(failed)]);
  expect(contrary.unmatched.map(({ message }) => message)).toEqual([
    expect.stringContaining('paid twice'),
    expect.stringContaining('recorded as failed'),
  ]);
  expect(await records()).toEqual(after);

  const date = { value: new Date('2030-02-01'), format: 'dd/mm/yyyy' };
  const sheet = await workbook([
    ['Date', 'UTR', 'Status', 'Amount', 'Reference'],
    [date, 700712345678, 'Paid', 68_600, slow.reference.toLowerCase()],
  ]);
  expect(await sendReply(service, run, sheet)).toMatchObject({
    paid: [{ utr: '700712345678', paid_on: '2030-02-01' }],
    pending: 0,
  });
  expect(await ops('GET /ops/payout-runs/{id}', at(run))).toMatchObject({
    state: 'closed',
    lines: [{ state: 'paid' }, { state: 'failed' }, { state: 'paid' }],
  });
  expect((await refusal(ops('POST /ops/payout-runs/{id}/abandon', at(run)))).status).toBe(409);
});

test('a UTR that is on another invoice needs the shared transfer to be confirmed', async () => {
  const { agent, run } = await runOf(3);
  await deciding(service, await addApprovedInvoice(service, agent)).pay({ paid_ref: 'used 1' });
  const reply = run.lines.map((line, index) => row(line, { utr: index ? 'BATCH1' : 'USED1' }));
  expect(await sendReply(service, run, reply)).toMatchObject({
    paid: [],
    unmatched: Array(3).fill({ code: 'REFERENCE_USED' }),
  });
  expect((await sendReply(service, run, reply, { shared_transfer: 'true' })).paid).toHaveLength(3);
});

test('a row in any doubt is listed with its cause, and changes nothing', async () => {
  const doubts = [
    [{ amount: '68,600.50' }, 'this line is for ₹68,600'],
    [{ amount: 70_000 }, 'this line is for ₹68,600'],
    [{ status: 'Not paid' }, 'is not known'],
    [{ utr: '' }, 'UTR in full'],
    [{ utr: '7.00712E+11' }, 'UTR in full'],
    [{ date: '' }, 'is not a date'],
    [{ date: '2030-04-01' }, 'has not come yet'],
    [{ date: '02/03/2030' }, 'could be 2 Mar 2030 or 3 Feb 2030'],
  ];
  const { run } = await runOf(doubts.length + 1);
  const twice = run.lines.at(-1);
  await travelTo(service, '2030-03-05T06:00:00Z');
  const reply = [
    ...doubts.map(([cells], index) => row(run.lines[index], cells)),
    row(twice),
    row(twice, { status: 'Failed' }),
  ];
  const { unmatched, pending } = await sendReply(service, run, reply);
  expect(unmatched.map(({ message }) => message)).toEqual(
    [...doubts.map(([, cause]) => cause), 'disagree', 'disagree'].map((cause) =>
      expect.stringContaining(cause),
    ),
  );
  expect(pending).toBe(run.lines.length);
  expect((await refusal(sendReply(service, run, 'Reference,Amount,Status\nA,1,Paid'))).message).toMatch(
    /UTR column is missing.*Date column is missing/,
  );
});

test('a reply with a transaction date and a value date is paid on the value date', async () => {
  await travelTo(service, '2030-03-20T06:00:00Z');
  const { run } = await runOf(1);
  const [{ reference, net }] = run.lines;
  await travelTo(service, '2030-03-21T06:00:00Z');
  const reply = `Reference,Amount,Status,UTR,Transaction Date,Value Date\n${reference},${net},Paid,N0777,20-Mar-2030,21-Mar-2030`;
  expect((await sendReply(service, run, reply)).paid).toMatchObject([{ paid_on: '2030-03-21' }]);
});

test('a run that is still open in April counts towards the year in which it was started', async () => {
  await travelTo(service, '2030-03-31T18:00:00Z');
  const agent = await addPayee(service);
  const inRun = await addApprovedInvoice(service, agent, { amount: 15_000 });
  const other = await addApprovedInvoice(service, agent, { amount: 10_000 });
  await startRun(service, [inRun]);
  await travelTo(service, '2030-03-31T19:00:00Z');
  const taxOn = async (paid_on) =>
    (await ops('GET /ops/invoices/{id}/payable', { ...at(other), query: { paid_on } })).suggested_tax;
  expect([await taxOn('2030-03-31'), await taxOn('2030-04-01')]).toEqual([500, 0]);
});
