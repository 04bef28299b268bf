import {
  addBooking,
  addPaidInvoice,
  addSignedBooking,
  fillInSettings,
} from '../backend/src/testing/bookings';
import { addAgent, addLockedLead } from '../backend/src/testing/fixtures';
import { button, expect, expectAccessible, storedText, test } from './fixtures';

test('an agent changes their details, bank and notifications, and signs out', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const page = await openApp(agent, { path: '/more/profile' });
  await button(page, 'Edit details').click();
  await page.getByLabel('Full name').fill('Renamed Sample');
  await page.getByLabel('Agency name (optional)').fill('Sample Homes');
  await page.getByRole('checkbox', { name: 'Bellandur' }).click();
  await expectAccessible(page, 'profile-details');
  await button(page, 'Save').click();
  await expect(page.getByText('Sample Homes (awaiting approval)')).toBeVisible();

  await button(page, 'Change payout details').click();
  await page.getByLabel('Account number').fill('0000 1111 2222');
  await button(page, 'Send code').click();
  await expect(page.getByText(`Sent to ${agent.phone}`)).toBeVisible();
  const code = service.lastCode(agent.phone);
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Wrong code/)).toBeVisible();
  await expectAccessible(page, 'profile-bank');
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await button(page, 'Save').click();
  await expect(page.getByText('••••••2222')).toBeVisible();
  await expectAccessible(page, 'profile');

  // The second switch is flipped while the first is still being saved.
  let release;
  const slowNetwork = new Promise((resolve) => (release = resolve));
  await page.route('**/api/v1/me', (route) => slowNetwork.then(() => route.continue()));
  for (const name of ['Chat messages', 'Bookings and payouts'])
    await page.getByRole('switch', { name }).click();
  release();
  await expect
    .poll(() => agent.api('GET /me'))
    .toMatchObject({ name: 'Renamed Sample', areas: ['Bellandur'], muted_kinds: ['chat', 'booking'] });
  await expect.poll(() => storedText(page)).toContain('Renamed Sample');
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'profile-end');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(agent.id);
});

test('deletion names what blocks it, asks before giving up commission, and empties the phone', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  await addBooking(service, agent);
  const page = await openApp(agent, { path: '/more/profile' });
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByText('The lead Sample at Sample Heights is open')).toBeVisible();
  await expectAccessible(page, 'deletion-blocked');
  await button(page, 'Keep my account').click();

  await agent.api('POST /leads/{id}/stage', {
    params: { id: lead.id },
    body: { stage: 'lost', reason: 'Bought elsewhere' },
  });
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByText(/gives up ₹70,000/)).toBeVisible();
  await expectAccessible(page, 'deletion-forfeit');
  await expect.poll(() => storedText(page)).toContain(agent.phone);
  await button(page, 'Give it up and delete').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect
    .poll(() => storedText(page))
    .not.toMatch(new RegExp([agent.id, agent.name, agent.phone.slice(3)].join('|')));
});

test("operations forms an agency, and its admin reads a member's leads and payouts", async ({
  service,
  openApp,
  openConsole,
}) => {
  await fillInSettings(service);
  const admin = await addAgent(service, { name: 'Sample Admin', agency_name: 'Sample Homes' });
  const member = await addAgent(service, { name: 'Sample Member', agency_name: 'sample homes' });
  await addPaidInvoice(service, member, await addSignedBooking(service, member));
  const desk = await openConsole('/agencies');
  await button(desk.getByRole('row', { name: /Sample Admin/ }), 'Create agency').click();
  await button(desk.getByRole('dialog'), 'Create agency').click();
  await expect(desk.getByRole('table', { name: 'Members of Sample Homes' })).toBeVisible();
  await expectAccessible(desk, 'console-agencies');
  await button(desk, 'Add to agency').click();
  await button(desk.getByRole('dialog'), 'Add to agency').click();
  await expect(desk.getByText('No agent is waiting')).toBeVisible();

  const page = await openApp(admin, { path: '/more' });
  await page.getByRole('button', { name: /Agency/ }).click();
  await expect(page.getByRole('heading', { name: 'Sample Member' })).toBeVisible();
  await expectAccessible(page, 'agency-leads');
  await page.getByRole('radio', { name: 'Payouts' }).click();
  await expect(page.getByText('₹68,600')).toBeVisible();
  await expectAccessible(page, 'agency-payouts');
});
