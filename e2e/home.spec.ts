import { MINUTE } from '@rel/domain/rules/ist';
import { addAgent, addProject, addVisit, slotIn, WHITEFIELD } from '../backend/src/testing/fixtures';
import { button, expect, expectAccessible, test } from './fixtures';
import { doubleText, pendingOffer, tapSocket } from './offerSheet';
import { FAR_AWAY, letRunOut, placeInLine, queuedAgent, takingLeads } from './queueing';

const moveTo = (page, { lat, lng }) => page.context().setGeolocation({ latitude: lat, longitude: lng });

test('check 2: without location the switch stays off, and a permission prompt appears', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  await addProject(service);
  const page = await openApp(agent, { permissions: [] });
  await takingLeads(page).click();
  const prompt = page.getByRole('dialog', { name: 'Allow location to take leads' });
  await expect(prompt).toContainText('no longer asks');
  await expectAccessible(page, 'home-location-denied');
  await button(page, 'Try again').click();
  await button(page, 'Not now').click();
  await expect(takingLeads(page)).not.toBeChecked();
  expect(await agent.api('GET /me/queue')).toMatchObject({ taking_leads: false, last_location: null });

  await takingLeads(page).click();
  await expect(prompt).toBeVisible();
  await page.context().grantPermissions(['geolocation']);
  await expect(takingLeads(page)).toBeChecked();
  const banner = page.getByText('Notifications are off, so you will miss offers');
  await expect(banner).toBeVisible();
  await expectAccessible(page, 'home-notifications-off');
  await page.context().grantPermissions(['notifications']);
  await expect(banner).toBeHidden();
});

test('the switch explains before it asks, and turns off when location is revoked', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const page = await openApp(agent, { permissions: undefined });
  await expect(takingLeads(page)).toBeVisible();
  await expectAccessible(page, 'home-off');
  await expect(button(page, 'Send me a visit')).toBeHidden();
  await takingLeads(page).click();
  await expect(page.getByRole('dialog')).toContainText('only the last one is kept');
  await expectAccessible(page, 'home-explain');
  await page.context().grantPermissions(['geolocation', 'notifications']);
  await page.context().setGeolocation(null);
  await page.route('**/me/taking-leads', (route) => route.abort(), { times: 1 });
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog', { name: "Couldn't find your location" })).toBeVisible();
  await moveTo(page, WHITEFIELD);
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(takingLeads(page)).not.toBeChecked();
  await takingLeads(page).click();
  await expect(takingLeads(page)).toBeChecked();

  await page.context().clearPermissions();
  await expect(page.getByText('because location permission was removed')).toBeVisible();
  await expect(takingLeads(page)).not.toBeChecked();
  expect(await agent.api('GET /me/queue')).toMatchObject({ off_reason: 'location_revoked' });
});

test('check 6: a third miss switches Taking leads off, and a notice arrives', async ({
  service,
  openApp,
}) => {
  const project = await addProject(service);
  const agent = await queuedAgent(service, 'Sample Asha');
  const page = await openApp(agent);
  const miss = async () => {
    await addVisit(service, { project });
    expect(await letRunOut(service, agent)).toBe('expired');
  };
  await expect(takingLeads(page)).toBeChecked();
  await miss();
  await expect(page.getByText('1 missed; 2 more in a row switch you off')).toBeVisible();
  await miss();
  await expect(page.getByText('2 missed in a row; one more switches you off')).toBeVisible();
  await expectAccessible(page, 'home-two-misses');
  await miss();
  await expect(takingLeads(page)).not.toBeChecked();
  await expect(page.getByText('because you missed 3 offers in a row')).toBeVisible();
  await expectAccessible(page, 'home-switched-off');

  await button(page, 'Inbox, 1 unread').click();
  const [notice] = (await agent.api('GET /me/notices')).items;
  await expect(page.getByRole('button', { name: notice.body })).toContainText('New');
  await expectAccessible(page, 'inbox');
  await page.goBack();
  await expect(button(page, 'Inbox')).toBeVisible();
  await takingLeads(page).click();
  await expect(placeInLine(page, '1st of 1')).toBeVisible();
  await expect(page.getByText(/missed/).filter({ visible: true })).toHaveCount(0);
});

test('the place moves live on two devices, only one of which sends the location', async ({
  service,
  openApp,
}) => {
  await addProject(service);
  const first = await queuedAgent(service, 'Sample Asha');
  await queuedAgent(service, 'Sample Bala');
  const agent = await addAgent(service);
  const [phone, tablet] = [await openApp(agent), await openApp(agent, { permissions: [] })];
  await expect(tablet.getByText('2 agents are in the queue')).toBeVisible();
  await takingLeads(phone).click();
  await expect(placeInLine(tablet, '3rd of 3')).toBeVisible();
  for (const name of ['Chitra', 'Dev', 'Esha', 'Farid']) await queuedAgent(service, `Sample ${name}`);
  await expect(placeInLine(phone, '3rd of 7')).toBeVisible();
  await expectAccessible(phone, 'home-on');

  await tablet.setViewportSize({ width: 320, height: 568 });
  await doubleText(tablet.locator('body'));
  await expect(takingLeads(tablet)).toBeInViewport({ ratio: 1 });
  await tablet.reload();
  await first.api('PUT /me/taking-leads', { body: { taking_leads: false } });
  await expect(placeInLine(phone, '2nd of 6')).toBeVisible();
  await expect(placeInLine(tablet, '2nd of 6')).toBeVisible();

  const elsewhere = (page) => page.getByText('Your location comes from another device');
  await expect(elsewhere(tablet)).toBeVisible();
  await tablet.context().grantPermissions(['geolocation']);
  await moveTo(tablet, FAR_AWAY);
  await button(tablet, 'Update now').click();
  await expect(elsewhere(phone)).toBeVisible();
  await expect(elsewhere(tablet)).toBeHidden();
  expect((await agent.api('GET /me/queue')).last_location).toMatchObject(FAR_AWAY);

  await takingLeads(tablet).click();
  await expect(takingLeads(phone)).not.toBeChecked();
  expect(await agent.api('GET /me/queue')).toMatchObject({ off_reason: 'by_agent' });
});

test('idle, Home sends only its location; it warns of distance, age and a lost connection', async ({
  service,
  openApp,
}) => {
  await addProject(service);
  const agent = await addAgent(service);
  let wire, catalogueLoaded;
  const before = async (blank) => {
    catalogueLoaded = blank.waitForResponse(/\/catalogue\?/, { timeout: 0 });
    await blank.clock.install();
    wire = await tapSocket(blank);
  };
  const page = await openApp(agent, { before });
  await expect.poll(() => wire.connects).toBeGreaterThan(0);
  await takingLeads(page).click();
  await expect(placeInLine(page, '1st of 1')).toBeVisible();
  // The heartbeat must be answered before the next jump, or the app would take the link for dead.
  const pass = async (ms) => {
    const pongs = () => wire.received.filter(({ type }) => type === 'pong').length;
    const earlier = pongs();
    await service.clock.advance(ms);
    await page.clock.fastForward(ms);
    await expect.poll(pongs).toBeGreaterThan(earlier);
  };
  const aMinutePasses = () => Promise.all([page.waitForResponse('**/me/location'), pass(MINUTE)]);
  await expect.poll(() => wire.received.some(({ data }) => data?.position === 1)).toBe(true);
  await aMinutePasses();
  await catalogueLoaded;

  const calls = [];
  page.on(
    'request',
    (request) => request.url().includes('/api/') && calls.push(request.url().split('/v1')[1]),
  );
  await aMinutePasses();
  await aMinutePasses();
  expect(calls).toEqual(['/me/location', '/me/location']);

  await moveTo(page, FAR_AWAY);
  await aMinutePasses();
  await expect(page.getByText('No verified project is within 60 minutes')).toBeVisible();
  expect((await agent.api('GET /me/queue')).last_location).toMatchObject(FAR_AWAY);

  await page.context().setGeolocation(null);
  await pass(7 * MINUTE);
  await expect(
    page.getByText(/Your location is old, so offers go by where you were \d+ min ago/),
  ).toBeVisible();
  await expectAccessible(page, 'home-risks');
  await moveTo(page, WHITEFIELD);
  await button(page, 'Update now').click();
  await expect(page.getByText(/Your location is old|No verified project/)).toHaveCount(0);

  await page.context().setOffline(true);
  await expect(page.getByText('Connection lost')).toBeVisible();
  await takingLeads(page).click();
  await expect(page.getByText('Connect to switch off')).toBeVisible();
  await expectAccessible(page, 'home-offline');
  await page.context().setOffline(false);
  await expect(page.getByText('Connection lost')).toBeHidden();
  await expect(takingLeads(page)).toBeChecked();
});

test('Your turns tells how each offer ended and why a visit passed by, and names nobody', async ({
  service,
  openApp,
}) => {
  const agent = await queuedAgent(service, 'Sample Asha');
  const page = await openApp(agent, { path: '/your-turns', permissions: [] });
  await expect(page.getByText('No turns yet')).toBeVisible();
  const visitAt = async (name, { slot = undefined, ...columns } = {}) =>
    addVisit(service, { project: await addProject(service, { name, ...columns }), slot });
  const answer = async (verb) =>
    agent.api(`POST /offers/{id}/${verb}`, { params: { id: (await pendingOffer(agent)).id }, body: {} });

  await visitAt('Sample Meadows');
  await answer('decline');
  const slot = await slotIn(service);
  await visitAt('Sample Heights', { slot });
  await answer('accept');
  await visitAt('Sample Towers', { slot });
  await visitAt('Sample Ridge', {
    ...FAR_AWAY,
    locality: 'Devanahalli',
    slot: await slotIn(service, 300 * MINUTE),
  });

  // A skip sends no event, since one visit can pass hundreds of agents by.
  await expect.poll(async () => (await agent.api('GET /me/turns')).items.length).toBe(4);
  await page.reload();
  await expect(page.getByText('You were approx. 74 min away. You kept your place.')).toBeVisible();
  await expect(page.getByText('You had a visit then')).toBeVisible();
  await expect(page.getByText('You declined')).toBeVisible();
  await expectAccessible(page, 'your-turns');
  await button(page, 'How the queue works').click();
  await expectAccessible(page, 'queue-rules');
  await button(page, 'Got it').click();
  await page.getByRole('button', { name: /Sample Heights.*Locked to you/ }).click();
  await expect(page).toHaveURL(/lead-detail/);
});
