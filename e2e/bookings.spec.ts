import { MINUTE } from '@rel/domain/rules/ist';
import {
  addBooking,
  addSignedBooking,
  deciding,
  fillInSettings,
  gstinOf,
} from '../backend/src/testing/bookings';
import { addAgent } from '../backend/src/testing/fixtures';
import { blockSocket, button, expect, expectAccessible, test } from './fixtures';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const storedInvoices = (service) => service.db.selectFrom('invoices').selectAll().orderBy('serial').execute();

test('check 8: Raise invoice is disabled, with the reason, until the agreement is signed', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const page = await openApp(agent, { path: '/bookings' });
  await expect(shown(page, 'No bookings yet')).toBeVisible();
  const { id } = await addBooking(service, agent);
  await expect(button(page, 'Raise invoice')).toBeDisabled();
  await expect(shown(page, 'once the agreement is signed')).toBeVisible();
  await expect(shown(page, '₹50,00,000 × 2% commission × your 70% share')).toBeVisible();
  await expectAccessible(page, 'bookings-booked');

  await page.goto(`/bookings/invoice-form?booking_id=${id}`);
  await expect(page.getByLabel('Amount (₹)')).toBeVisible();
  await expect(button(page, 'Raise invoice')).toBeDisabled();
  await service.admin.api('POST /ops/bookings/{id}/agreement', { params: { id } });
  await expect(button(page, 'Raise invoice')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(button(page, 'Raise invoice')).toBeDisabled();
  await expect(page.getByText("You're offline").filter({ visible: true })).toHaveCount(2);
});

test('check 9: an invoice over the commission saves nothing; a right one is raised, viewed, rejected and raised again', async ({
  service,
  openApp,
}) => {
  await fillInSettings(service);
  const agent = await addAgent(service, { name: 'ಲಕ್ಷ್ಮೀ Sample' });
  await addSignedBooking(service, agent);
  const page = await openApp(agent, { path: '/bookings' });
  await button(page, 'Raise invoice').click();
  const [amount, gstNumber] = [page.getByLabel('Amount (₹)'), page.getByLabel('GST number (optional)')];
  await expect(amount).toHaveValue('70,000');
  const mistakes = {
    '80,000': 'cannot be more than your commission of ₹70,000',
    '0': 'Use an amount above zero',
    '-5': 'Enter whole rupees',
    '100.50': 'Enter whole rupees',
  };
  for (const [typed, message] of Object.entries(mistakes)) {
    await amount.fill(typed);
    await button(page, 'Raise invoice').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await amount.fill('70,000');
  await gstNumber.fill(gstinOf('ZZZPZ9999Z'));
  await page.getByLabel('Business address').fill('2 Sample Lane, Bengaluru');
  await button(page, 'Raise invoice').click();
  await expect(page.getByRole('alert')).toContainText('does not contain the PAN');
  await expectAccessible(page, 'invoice-form');
  expect(await storedInvoices(service)).toEqual([]);

  await page.getByLabel(/back$/i).click();
  await button(page, 'Keep editing').click();
  await gstNumber.fill(gstinOf().toLowerCase());
  await button(page, 'Raise invoice').click();
  await button(page, 'View PDF').click();
  await expect(
    page.frameLocator('iframe').getByRole('img', { name: /Tax invoice.*₹82,600\.00/ }),
  ).toBeVisible();
  await expectAccessible(page, 'invoice-pdf');
  const [invoice] = await storedInvoices(service);
  expect(invoice).toMatchObject({ amount: 70_000, total: 82_600 });

  await page.getByLabel(/back$/i).click();
  await deciding(service, invoice).reject('The address is incomplete');
  await expect(shown(page, 'was rejected: The address is incomplete')).toBeVisible();
  await expectAccessible(page, 'bookings-rejected');
  await button(page, 'Raise invoice').click();
  await expect(gstNumber).toHaveValue(gstinOf());
  await expect(page.getByLabel('Business address')).toHaveValue('2 Sample Lane, Bengaluru');
  await button(page, 'Raise invoice').click();
  await expect(shown(page, /^Invoice .*-0002$/)).toBeVisible();
});

test('operations rejects an invoice and cancels its booking, each with a reason', async ({
  service,
  openConsole,
}) => {
  await fillInSettings(service);
  const agent = await addAgent(service);
  const { id } = await addSignedBooking(service, agent);
  await agent.api('POST /bookings/{id}/invoices', { params: { id }, body: { amount: 70_000 } });
  const desk = await openConsole(`/bookings/${id}`);
  for (const [action, reason] of [
    ['Reject', 'The name differs from the PAN card'],
    ['Cancel booking', 'The buyer withdrew'],
  ]) {
    await button(desk, action).click();
    await desk.getByLabel('Reason').fill(reason);
    await button(desk.getByRole('dialog'), action).click();
    await expect(desk.getByRole('definition').filter({ hasText: reason })).toBeVisible();
  }
  expect((await agent.api('GET /bookings')).items).toMatchObject([
    { stage: 'cancelled', invoices: [{ state: 'rejected' }] },
  ]);
});

test('an invoice still opens from a console page that was left idle', async ({ service, openConsole }) => {
  await fillInSettings(service);
  const agent = await addAgent(service);
  const { id } = await addSignedBooking(service, agent);
  await agent.api('POST /bookings/{id}/invoices', { params: { id }, body: { amount: 70_000 } });
  const before = async (blank) => {
    await blank.clock.install();
    await blockSocket(blank);
  };
  const desk = await openConsole(`/bookings/${id}`, { before });
  const link = desk.getByRole('link', { name: 'Open the invoice' });
  const open = async () => (await fetch(await link.getAttribute('href'))).status;
  expect(await open()).toBe(200);

  await service.clock.advance(11 * MINUTE);
  await desk.clock.fastForward(11 * MINUTE);

  await expect.poll(open).toBe(200);
});

test('on a small phone a large total keeps to one line, and a long number stays on the screen', async ({
  service,
  openApp,
}) => {
  await fillInSettings(service);
  const agent = await addAgent(service);
  await addBooking(service, agent, { unit_value: 140_625_000 });
  const page = await openApp(agent, { path: '/bookings', viewport: { width: 320, height: 568 } });
  expect((await shown(page, '₹19,68,750').boundingBox()).height).toBeLessThan(40);

  await page.goto('/more/profile');
  const { x, width } = await shown(page, '/AG/').boundingBox();
  expect(x + width).toBeLessThan(300);
});
