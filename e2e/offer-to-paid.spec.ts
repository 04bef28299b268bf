import { MINUTE } from '@rel/domain/rules/ist';
import { fillInSettings, gstinOf } from '../backend/src/testing/bookings';
import { addVisit, ONBOARDING, slotIn } from '../backend/src/testing/fixtures';
import { addQueuedAgent } from '../backend/src/testing/queueFixtures';
import { button, expect, expectAccessible, test } from './fixtures';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

test('a lead goes from offer to paid, across the app and the console', async ({
  service,
  openApp,
  openConsole,
}) => {
  await service.clock.freeze();
  await fillInSettings(service);
  const agent = await addQueuedAgent(service);
  const [app, desk] = [await openApp(agent), await openConsole('/bookings')];
  await addVisit(service, { slot: await slotIn(service, 20 * MINUTE) });

  await app.getByRole('button', { name: /^Accept/ }).click();
  await button(app, 'Mark visit done').click();
  await button(app, 'Confirm').click();
  await button(app, 'Mark booked').click();
  await app.getByLabel('Unit value').fill('48 L');
  await button(app, 'Confirm').click();
  await expect(shown(app, 'Moved to Booked')).toBeVisible();
  await app.getByRole('tab', { name: /Bookings/ }).click();
  await expect(shown(app, '₹67,200')).toBeVisible();
  await expect(button(app, 'Raise invoice')).toBeDisabled();

  const link = desk.getByRole('link', { name: 'Sample at Sample Heights' });
  await expect(link).toBeVisible();
  await expectAccessible(desk, 'console-bookings');
  await link.click();
  await button(desk, 'Correct unit value').click();
  await desk.getByLabel('Unit value (₹)').fill('50');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Add L or Cr')).toBeVisible();
  await desk.getByLabel('Unit value (₹)').fill('50 lakh');
  await button(desk, 'Save').click();
  await expect(desk.getByText('₹50,00,000')).toBeVisible();
  await desk
    .locator('input[type=file]')
    .setInputFiles({ name: 'agreement.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') });
  await expect(desk.getByRole('link', { name: 'Open the agreement' })).toBeVisible();
  await button(desk, 'Record agreement').click();
  await button(desk.getByRole('dialog'), 'Record agreement').click();

  await button(app, 'Raise invoice').click();
  await expect(app.getByLabel('Amount (₹)')).toHaveValue('70,000');
  await app.getByLabel('GST number (optional)').fill(gstinOf());
  await button(app, 'Raise invoice').click();
  await expect(app.getByRole('alert')).toContainText('needs your business address');
  await app.getByLabel('Business address').fill('2 Sample Lane, Bengaluru');
  await button(app, 'Raise invoice').click();

  await button(desk, 'Approve').click();
  await button(desk, 'Show bank details').click();
  await expect(desk.getByText(ONBOARDING.bank_account)).toBeVisible();
  await expectAccessible(desk, 'console-booking');
  await button(desk, 'Record payout').click();
  await expect(desk.getByLabel('Tax withheld (₹)')).toHaveValue('1,400');
  await expect(desk.getByRole('dialog')).toContainText('₹81,200');
  await desk.getByLabel('Payment reference').fill('UTR0001');
  await button(desk.getByRole('dialog'), 'Record payout').click();
  await expect(desk.getByText(ONBOARDING.bank_account)).toBeHidden();

  await expect(app.getByText(/^₹81,200 received on/)).toBeVisible();
  await expect(app.getByText('UTR0001')).toBeHidden();
  await button(app, 'Details').click();
  for (const text of ['UTR0001', '− ₹1,400', '₹81,200']) await expect(shown(app, text)).toBeVisible();
  await expect(app.getByRole('listitem', { name: /: \d+ \w+ \d{4}$/ })).toHaveCount(5);
  await expectAccessible(app, 'bookings-paid');
  await app.goto('/');
  await expect(app.getByRole('button', { name: /Earnings/i })).toContainText(/₹70,000[^]*₹81,200 received/);
});
