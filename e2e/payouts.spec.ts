import fs from 'node:fs';
import {
  addApprovedInvoice,
  addBooking,
  addPaidInvoice,
  addSignedBooking,
  deciding,
  fillInSettings,
} from '../backend/src/testing/bookings';
import { addProject } from '../backend/src/testing/fixtures';
import { addPayee, paidRow, replyCsv } from '../backend/src/testing/payouts';
import { button, expect, expectAccessible, test } from './fixtures';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function downloaded(page, click) {
  const [file] = await Promise.all([page.waitForEvent('download'), click()]);
  return fs.readFileSync(await file.path(), 'utf8');
}

test.beforeEach(async ({ service }) => {
  await service.clock.freeze('2027-01-15T06:00:00Z');
  await fillInSettings(service);
});

test('finance pays everything that is due with one file each way', async ({ service, openConsole }) => {
  const bank_account = '000123456789';
  const asha = await addPayee(service, { name: 'Sample Asha', bank_account });
  await addApprovedInvoice(service, asha, { amount: 15_000 }, { unit_value: 10_000_000 });
  await addApprovedInvoice(service, asha);
  await service.clock.advance(1000);
  await addApprovedInvoice(service, await addPayee(service, { name: 'Sample Ravi', bank_account }));

  const desk = await openConsole('/settings');
  await desk.getByLabel('Heading 2').fill('Beneficiary account');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Settings saved')).toBeVisible();
  await expectAccessible(desk, 'console-settings');

  await desk.goto('/ops/bookings?view=pay');
  for (const text of [
    '₹1,51,900 to pay on 3 invoices',
    '₹1,25,000 less than the commission',
    'account is shared with 1 other agent: Sample Ravi',
  ])
    await expect(shown(desk, text)).toBeVisible();
  await desk.getByLabel('Select all').check();
  await expectAccessible(desk, 'console-to-pay');
  await button(desk, 'Start a run of 3 invoices').click();
  const file = await downloaded(desk, () => button(desk, "Download the bank's file").click());
  const [headings, ...rows] = file
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  expect([headings[1], rows[0].slice(0, 4)]).toEqual([
    'Beneficiary account',
    ['Sample Asha', bank_account, 'HDFC0001234', '15000'],
  ]);

  const now = await service.clock.now();
  const reply = rows.map(([name, , , net, reference]) =>
    paidRow({ reference, net }, now, name === 'Sample Ravi' ? { status: 'Failed' } : {}),
  );
  const buffer = Buffer.from(replyCsv([...reply, paidRow({ reference: 'RENT', net: 9 }, now)]));
  await desk.locator('input[type=file]').setInputFiles({ name: 'reply.csv', mimeType: 'text/csv', buffer });
  await expect(shown(desk, '2 invoices, ₹83,300')).toBeVisible();
  await expect(desk.getByRole('table', { name: 'Unmatched rows' })).toContainText('RENT');
  await expectAccessible(desk, 'console-run');
  await button(desk, 'Record results').click();
  await expect(shown(desk, 'Closed')).toBeVisible();

  await desk.getByRole('link', { name: 'Payout runs' }).click();
  await expectAccessible(desk, 'console-runs');
  await button(desk, 'Tax withheld by PAN').click();
  expect(await downloaded(desk, () => button(desk, 'Download').click())).toContain('Sample Asha,85000,1700');
  await desk.getByRole('link', { name: 'New run' }).click();
  await expect(shown(desk, '₹68,600 to pay on 1 invoice')).toBeVisible();
  await expect(shown(desk, 'An earlier transfer failed')).toBeVisible();
});

test('a single payout asks why the tax differs and whether a reference is shared, and can be corrected', async ({
  service,
  openConsole,
}) => {
  const agent = await addPayee(service);
  await deciding(service, await addApprovedInvoice(service, agent, { amount: 15_000 })).pay({
    paid_ref: 'UTR0001',
    tax_withheld: 0,
  });
  const desk = await openConsole(`/bookings/${(await addApprovedInvoice(service, agent)).booking_id}`);
  await button(desk, 'Record payout').click();
  const save = button(desk.getByRole('dialog'), 'Record payout');
  await expect(desk.getByLabel('Tax withheld (₹)')).toHaveValue('1,700');
  await desk.getByLabel('Tax withheld (₹)').fill('1,400');
  await desk.getByLabel('Payment reference').fill('UTR0001');
  await save.click();
  await expect(desk.getByText('Say why the tax is not ₹1,700')).toBeVisible();
  await desk.getByLabel('Reason for another tax').fill('The rest was recovered by cheque');
  await save.click();
  await expect(desk.getByText('This reference is already on invoice')).toBeVisible();
  await desk.getByLabel('One transfer paid all of these invoices').check();
  await expectAccessible(desk, 'console-payout');
  await save.click();

  await button(desk, 'Correct payout').click();
  await desk.getByLabel('Value date').fill('2027-01-14');
  await desk.getByLabel('Reason').fill('As on the bank statement');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Payout corrected')).toBeVisible();
  expect((await agent.api('GET /me/statement')).lines[0]).toMatchObject({
    paid_on: '2027-01-14',
    paid_ref: 'UTR0001',
    tax_withheld: 1400,
  });
});

test('an agent confirms a short invoice, withdraws it, and sees when they will be paid', async ({
  service,
  openApp,
  openConsole,
}) => {
  const agent = await addPayee(service);
  const { id } = await addSignedBooking(service, agent, {
    project: await addProject(service, { payout_days: 30 }),
  });
  const page = await openApp(agent, { path: '/bookings' });
  await expect(shown(page, 'Waiting for you to raise the invoice')).toBeVisible();
  await button(page, 'Raise invoice').click();
  await page.getByLabel('Amount (₹)').fill('7,000');
  await button(page, 'Raise invoice').click();
  await expect(page.getByRole('dialog', { name: 'Give up ₹63,000?' })).toBeVisible();
  await expectAccessible(page, 'invoice-short');
  expect((await agent.api('GET /bookings')).items[0].invoices).toEqual([]);
  await button(page, 'Invoice ₹7,000').click();
  await expect(shown(page, 'Invoiced, out of a commission of ₹70,000')).toBeVisible();
  await expect(shown(page, 'approve your invoice. Payment is expected by 14 Feb 2027.')).toBeVisible();
  await expectAccessible(page, 'bookings-waiting');

  const desk = await openConsole(`/bookings/${id}`);
  await expect(desk.getByText('This invoice is ₹63,000 less than the commission')).toBeVisible();
  await button(desk, 'Set expected date').click();
  await desk.getByLabel('Payment expected by').fill('2027-01-15');
  await desk.getByLabel('Reason').fill('The developer paid early');
  await button(desk, 'Save').click();
  await expect(shown(page, 'expected by 15 Jan 2027: The developer paid early')).toBeVisible();

  await button(page, 'Withdraw invoice').click();
  await button(page, 'Withdraw').click();
  await expect(shown(page, 'You withdrew invoice')).toBeVisible();
  await expect(button(page, 'Raise invoice')).toBeEnabled();

  await service.clock.freeze('2027-01-15T18:30:00Z');
  await desk.goto('/ops/bookings?view=overdue');
  await expect(desk.getByRole('table')).toContainText('Waits for: agent');
  await expectAccessible(desk, 'console-overdue');
});

test('Bookings filters by Due and Paid, and gives a statement', async ({ service, openApp }) => {
  const agent = await addPayee(service);
  await addBooking(service, agent, { project: await addProject(service, { name: 'Sample Gardens' }) });
  await addPaidInvoice(service, agent, await addSignedBooking(service, agent));
  const page = await openApp(agent, { path: '/bookings' });
  const [due, paid] = ['Sample Gardens', 'Sample Heights'].map((name) => page.getByRole('heading', { name }));
  await page.getByRole('radio', { name: 'Due' }).click();
  await expect(due).toBeVisible();
  await expect(paid).toBeHidden();
  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(paid).toBeVisible();
  await expect(due).toBeHidden();
  await expectAccessible(page, 'bookings-folded');

  await button(page, 'Statement').click();
  await expect(page.getByRole('dialog')).toContainText('₹68,600');
  await expectAccessible(page, 'statement');
  const [request] = await Promise.all([
    page.context().waitForEvent('request', (one) => one.url().includes('.csv')),
    button(page, 'Download CSV').click(),
  ]);
  expect(await (await fetch(request.url())).text()).toContain('Total,,70000,0,1400,68600');

  await page.goto('/');
  await expect(shown(page, '₹68,600 received this month')).toBeVisible();
  await expectAccessible(page, 'home-earnings');
});

test("an agency's admin filters by member", async ({ service, openApp }) => {
  const [admin, member] = [
    await addPayee(service, { name: 'Sample Admin', agency_name: 'Sample' }),
    await addPayee(service, { name: 'Sample Member', agency_name: 'Sample' }),
  ];
  const { id } = await service.admin.api('POST /ops/agencies', {
    body: { name: 'Sample Realty', admin_agent_id: admin.id },
  });
  await service.admin.api('PUT /ops/agencies/{id}/members/{agent_id}', {
    params: { id, agent_id: member.id },
  });
  for (const agent of [admin, member]) await addBooking(service, agent);
  const page = await openApp(admin, { path: '/more/agency' });
  await expect(shown(page, '2 members')).toBeVisible();
  await page.getByRole('radio', { name: 'Payouts' }).click();
  await expect(shown(page, '₹1,40,000')).toBeVisible();
  await button(page, 'All members').click();
  await page.getByRole('radio', { name: 'Sample Member' }).click();
  await expect(page.getByRole('heading', { name: 'Sample Member' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sample Admin' })).toBeHidden();
  await expectAccessible(page, 'agency-member');
});
