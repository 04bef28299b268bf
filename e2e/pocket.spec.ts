import { addDays, istDay, istInstant, SECOND } from '@rel/domain/rules/ist';
import { CRORE } from '@rel/domain/rules/money';
import { addAgent, addProject } from '../backend/src/testing/fixtures';
import { button, expect, expectAccessible, test } from './fixtures';
import { alertsOf, doubleText, recordAlerts, sendOffer, setVisibility, sheetOf } from './offerSheet';
import { placeInLine, queuedAgent, takingLeads } from './queueing';

const SMALL = { width: 360, height: 640 };

test('"Will I get offers?" finds what is off, and its test offer comes from the server', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const before = (blank) => blank.addInitScript(recordAlerts);
  const page = await openApp(agent, { before, viewport: SMALL, permissions: undefined });
  await expect(page.getByText('Before you switch on')).toBeVisible();
  await expectAccessible(page, 'home-first-time');
  await button(page, 'Will I get offers?').click();
  await expect(page.getByText('2 things to fix')).toBeVisible();
  await expectAccessible(page, 'check-to-fix');
  await page.context().grantPermissions(['geolocation', 'notifications']);
  await expect(page.getByText('Your settings are right')).toBeVisible();

  await button(page, 'Send a test offer').click();
  await expect(page.getByText('Switch to another tab now')).toBeVisible();
  await expectAccessible(page, 'check-waiting');
  await setVisibility(page, 'hidden');
  await service.clock.advance(15 * SECOND);
  await expect.poll(() => alertsOf(page)).toMatchObject({ tray: [expect.stringContaining('Test offer')] });
  await setVisibility(page, 'visible');
  await expect(page.getByRole('dialog', { name: 'Test offer' })).toBeVisible();
  await button(page, 'Accept').click();
  await expect(page.getByText('It arrived on time while you were away')).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });
  await expectAccessible(page, 'check-passed');
  await expect.poll(async () => (await agent.api('GET /offers')).items).toEqual([]);
  expect((await agent.api('GET /me/turns')).items).toEqual([]);
});

test('an agent chooses offer hours, and Home says when they are outside them', async ({
  service,
  openApp,
}) => {
  await service.clock.set(istInstant(addDays(istDay(Date.now()), 1), '07:00'));
  await addProject(service);
  const agent = await addAgent(service);
  const page = await openApp(agent, { viewport: SMALL });
  await takingLeads(page).click();
  await expect(placeInLine(page, '1st of 1')).toBeVisible();
  await button(page, 'Offer hours Any time').click();
  await page.getByRole('switch', { name: 'Only at certain hours' }).click();
  await button(page, 'Until 8 pm').click();
  await page.getByRole('radio', { name: '9 am' }).click();
  await expectAccessible(page, 'hours-time');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('differs from the start');
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Until 9 am').click();
  await page.getByRole('radio', { name: '6 pm' }).click();
  await page.getByRole('radio', { name: ':30' }).click();
  await button(page, 'Done').click();
  await expectAccessible(page, 'hours-form');
  await button(page, 'Save').click();

  await expect(page.getByText('On, but outside your offer hours')).toBeVisible();
  await expect(page.getByText('Next offers: Today, 9 am. Until then')).toBeVisible();
  await expectAccessible(page, 'home-off-hours');
  expect((await agent.api('GET /me')).offer_hours).toMatchObject({ from: '09:00', to: '18:30' });

  await button(page, 'Offer hours Every day, 9 am – 6:30 pm').click();
  await page.getByRole('switch', { name: 'Only at certain hours' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('On. You are in the queue')).toBeVisible();
});

test("the text's link opens the offer with its likely drive, and the lead says when to leave", async ({
  service,
  openApp,
}) => {
  const agent = await queuedAgent(service, 'Sample Asha');
  const project = await addProject(service, {
    lat: 13.0358,
    lng: 77.65,
    configurations: [
      { type: '2 BHK', carpet_sqft: 9000, price_min: 90 * CRORE, price_max: 95 * CRORE, sold_out: false },
    ],
  });
  const { traffic_minutes } = await sendOffer(service, agent, { project });
  const page = await openApp(agent, { path: '/open' });
  const drive = sheetOf(page).getByText(`Allow about ${traffic_minutes} min at that hour`, { exact: true });
  await expectAccessible(page, 'offer-drive');
  await page.setViewportSize(SMALL);
  await expect(drive).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'offer-drive-small');

  await doubleText(sheetOf(page));
  const earning = sheetOf(page).getByText(/^₹[\d,]+$/);
  expect(await earning.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await button(page, 'Accept').click();
  const leave = page.getByText(/^Leave by .* from where you are now/);
  await leave.scrollIntoViewIfNeeded();
  await expectAccessible(page, 'lead-leave-by');
});

test("in a phone's browser, the text's link hands over to the installed app", async ({ openApp }) => {
  const asked = [];
  const before = async (blank) => {
    const session = await blank.context().newCDPSession(blank);
    await session.send('Page.enable');
    session.on('Page.frameRequestedNavigation', ({ url }) => asked.push(url));
  };
  const userAgent = 'Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile';
  const page = await openApp(null, { path: '/open', before, userAgent, viewport: SMALL });
  await expect(button(page, 'Open the app')).toBeVisible();
  await expect.poll(() => asked).toEqual(['realestatelead://open']);
  await expectAccessible(page, 'open-in-app');
});

test('a suspended agent is told so', async ({ service, openApp }) => {
  const agent = await addAgent(service);
  const page = await openApp(agent, { viewport: SMALL });
  await expect(takingLeads(page)).toBeVisible();
  await service.admin.api('POST /ops/agents/{id}/suspend', {
    params: { id: agent.id },
    body: { reason: 'Sample reason' },
  });
  await expect(page.getByRole('alert')).toContainText('suspended');
  await expectAccessible(page, 'suspended');
});

test('while the phone is shown to a buyer, the earning appears only after a tap', async ({
  service,
  openApp,
}) => {
  const agent = await queuedAgent(service, 'Sample Asha');
  const before = (blank) => blank.addInitScript(() => localStorage.setItem('show-to-buyer', 'on'));
  const page = await openApp(agent, { before, viewport: SMALL });
  await expect(page.getByText('Rank')).toBeVisible();
  await expect(page.getByText('Earnings')).toBeHidden();
  await sendOffer(service, agent);
  await expect(button(page, 'Show earning')).toBeVisible();
  await expect(sheetOf(page)).not.toContainText('1,19,000');
  await expectAccessible(page, 'offer-for-buyer');
  await button(page, 'Show earning').click();
  await expect(sheetOf(page)).toContainText('₹1,19,000');
  await button(page, 'Accept').click();
  await expect(page.getByText('Looking for')).toBeVisible();
  await expect(page.getByText('1,19,000')).toBeHidden();
  await page.goto('/your-turns');
  await expect(page.getByText('Locked to you')).toBeVisible();
  await expect(page.getByText('1,19,000')).toBeHidden();
});
