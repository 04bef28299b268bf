import { addDays, istDay, istInstant, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { LIGHT } from '@rel/domain/palette';
import sharp from 'sharp';
import { addLockedLead, addProject } from '../backend/src/testing/fixtures';
import { eventually } from '../backend/src/testing/harness';
import { addQueuedAgent } from '../backend/src/testing/queueFixtures';
import { button, expect, expectAccessible, test } from './fixtures';
import {
  alertsOf,
  doubleText,
  pendingOffer,
  recordAlerts,
  sendOffer,
  setVisibility,
  sheetOf,
  tapSocket,
} from './offerSheet';

const snackbar = (page, text) => page.getByText(text, { exact: true });
const stateOf = async (agent, { id }) => (await agent.api('GET /offers/{id}', { params: { id } })).state;
const leadOf = (service, offer) =>
  service.admin.api('GET /ops/leads/{id}', { params: { id: offer.lead_id } });

/** An agent in the queue with the app connected. The server's clock stands still unless a test moves it. */
async function waitingAgent(service, openApp, { clockError = 0, ...options } = {}) {
  await service.clock.freeze();
  const agent = await addQueuedAgent(service);
  let wire;
  const page = await openApp(agent, {
    ...options,
    async before(blank) {
      await blank.clock.install({ time: Date.now() + clockError });
      await blank.addInitScript(recordAlerts);
      wire = await tapSocket(blank);
    },
  });
  await eventually(() => wire.connects > 0);
  return {
    agent,
    page,
    wire,
    stopPhoneClock: async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 7 * SECOND),
    async pass(seconds) {
      await service.clock.advance(seconds * SECOND);
      await page.clock.fastForward(seconds * SECOND);
    },
  };
}

async function shownOffer(service, agent) {
  const offer = await sendOffer(service, agent);
  await eventually(async () => (await leadOf(service, offer)).offers[0].shown_at);
  return offer;
}

test('check 3: Accept at 40 s locks the lead and opens Lead Detail', async ({ service, openApp }) => {
  const { agent, page, stopPhoneClock, pass } = await waitingAgent(service, openApp);
  await stopPhoneClock();
  const offer = await shownOffer(service, agent);
  const [sheet, ring] = [sheetOf(page), page.getByRole('timer')];
  const arc = ring.locator('circle').last();
  const accepts = [];
  page.on('request', (request) => request.url().endsWith('/accept') && accepts.push(request));
  await expect(ring).toHaveText('60');
  await expect(arc).toHaveAttribute('stroke', LIGHT.primary);
  await expect(sheet.getByRole('alert')).toHaveText(/^Earn about ₹1,19,000.*60 seconds to answer$/);
  await expect.poll(() => alertsOf(page)).toEqual({ ringing: true, buzzing: true, tray: [] });

  await test.step('a tap or key that was already on its way answers nothing', async () => {
    const { x, y } = await button(page, 'Accept').boundingBox();
    await page.mouse.click(x + 20, y + 20);
    await page.mouse.down();
    await pass(1);
    await expect(button(page, 'Accept')).toBeEnabled();
    await page.mouse.up();
    for (const key of ['Enter', 'Space', 'Escape']) await page.keyboard.press(key);
    await expect(ring).toHaveText('59');
    expect(accepts).toEqual([]);
  });

  await test.step('a tick redraws only the ring', async () => {
    await sheet.evaluate((root) => {
      window.redrawn = new Set();
      const note = ({ target }) => window.redrawn.add(root.querySelector('[role=timer]').contains(target));
      const everything = { subtree: true, childList: true, attributes: true, characterData: true };
      new MutationObserver((changes) => changes.forEach(note)).observe(root, everything);
    });
    await pass(2);
    await expect(ring).toHaveText('57');
    expect(await page.evaluate(() => [...window.redrawn])).toEqual([true]);
  });

  await pass(37);
  await expect(ring).toHaveText('20');
  await expect(arc).toHaveAttribute('stroke', LIGHT.warning);
  await expect(sheet.getByRole('alert')).toHaveText('30 seconds left');
  const { x, y } = await button(page, 'Accept').boundingBox();
  await button(page, 'Accept').dblclick();
  await expect(sheet).toBeHidden();
  await page.mouse.click(x + 50, y + 40);
  await page.clock.resume();
  await expect(snackbar(page, 'Lead locked to you')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL(new RegExp(`lead-detail\\?id=${offer.lead_id}`));
  expect(await leadOf(service, offer)).toMatchObject({ stage: 'locked', agent_id: agent.id });
  expect(accepts).toHaveLength(1);
  expect(await alertsOf(page)).toEqual({ ringing: false, buzzing: false, tray: [] });
});

test('check 4: after 60 s the sheet closes, and the next agent gets the offer', async ({
  service,
  openApp,
}) => {
  const { agent, page, stopPhoneClock, pass } = await waitingAgent(service, openApp);
  await service.clock.advance(SECOND);
  const next = await addQueuedAgent(service);
  const nextPage = await openApp(next);
  await stopPhoneClock();
  const offer = await shownOffer(service, agent);
  await pass(51);
  await expect(page.getByRole('timer')).toHaveText('9');
  await expect(page.getByRole('timer').locator('circle').last()).toHaveAttribute('stroke', LIGHT.error);
  await expect(sheetOf(page).getByRole('alert')).toHaveText('10 seconds left');
  await expect(sheetOf(nextPage)).toBeHidden();
  await page.clock.resume();
  await pass(9.01);
  await expect(snackbar(page, 'Time ran out on that offer')).toBeVisible();
  await expect(sheetOf(page)).toBeHidden();
  await expect(sheetOf(nextPage)).toBeVisible();
  expect(await stateOf(agent, offer)).toBe('expired');
  expect((await pendingOffer(next)).lead_id).toBe(offer.lead_id);
});

test('check 5: a late accept says "Offer expired" and leaves the lead unassigned', async ({
  service,
  openApp,
}) => {
  const { agent, page, wire, stopPhoneClock, pass } = await waitingAgent(service, openApp);
  await stopPhoneClock();
  const offer = await shownOffer(service, agent);
  await pass(1);
  wire.silent = true;
  await page.route(`**/offers/${offer.id}`, () => undefined);
  await service.clock.advance(MINUTE);
  await button(page, 'Accept').click();
  await expect(snackbar(page, 'Offer expired')).toBeVisible();
  await expect(sheetOf(page)).toBeHidden();
  expect(await leadOf(service, offer)).toMatchObject({ stage: 'offered', agent_id: null });
});

for (const minutes of [5, -5]) {
  test(`the countdown is right with the phone's clock ${minutes} minutes off, after the background and a reload`, async ({
    service,
    openApp,
  }) => {
    const { agent, page, stopPhoneClock, pass } = await waitingAgent(service, openApp, {
      clockError: minutes * MINUTE,
    });
    const ring = page.getByRole('timer');
    await stopPhoneClock();
    await setVisibility(page, 'hidden');
    const offer = await sendOffer(service, agent);
    await expect.poll(() => alertsOf(page)).toMatchObject({ tray: ['Site visit: earn ₹1,19,000'] });
    await pass(18);
    if (minutes > 0) {
      await page.evaluate(() => dispatchEvent(new Event('pagehide')));
      expect(await alertsOf(page), 'a page that closes takes its notification along').toMatchObject({
        tray: [],
      });
    }
    await expect.poll(async () => (await leadOf(service, offer)).offers[0].shown_how).toBe('notification');

    await setVisibility(page, 'visible');
    await expect(ring).toHaveText('42');
    await expect.poll(() => alertsOf(page)).toMatchObject({ tray: [] });

    await service.clock.advance(12 * SECOND);
    await page.reload();
    await expect(async () => {
      await page.clock.runFor(1);
      await expect(ring).toHaveText('30', { timeout: 200 });
    }).toPass();
  });
}

test('an offer survives a silent link, an expired token, going offline and a lost reply', async ({
  service,
  openApp,
}) => {
  const { agent, page, wire, stopPhoneClock } = await waitingAgent(service, openApp);
  await stopPhoneClock();
  wire.silent = true;
  await page.route('**/api/v1/**', () => undefined);
  await service.clock.advance(20 * MINUTE);
  const offer = await sendOffer(service, agent);
  await service.clock.advance(15 * SECOND);
  await page.clock.runFor(15 * SECOND);
  await expect(sheetOf(page)).toBeHidden();

  wire.silent = false;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.clock.resume();
  await expect(sheetOf(page)).toBeVisible();
  await eventually(() => wire.connects > 1);
  expect(wire.received.map(({ type }) => type)).not.toContain('offer.new');

  await page.context().setOffline(true);
  await expect(sheetOf(page).getByText("You're offline")).toBeVisible();
  await expect(button(page, 'Accept')).toBeDisabled();
  await expectAccessible(page, 'offer-offline');
  await page.context().setOffline(false);

  wire.silent = true;
  await page.route(`**/offers/${offer.id}`, (route) => route.abort());
  const replies = [];
  await page.route('**/accept', async (route) => {
    const response = await route.fetch();
    replies.push(response.status());
    await (replies.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await button(page, 'Accept').click();
  await expect(snackbar(page, 'Lead locked to you')).toBeVisible();
  expect(replies).toEqual([200, 200]);
  expect(await leadOf(service, offer)).toMatchObject({ stage: 'locked', agent_id: agent.id });
});

test('two tabs: a decline with its reason, a withdrawal, an accept, and nothing reopens', async ({
  service,
  openApp,
}) => {
  const { agent, page, wire } = await waitingAgent(service, openApp);
  const other = await page.context().newPage();
  await other.goto('/more');
  const bothOpen = () => Promise.all([page, other].map((tab) => expect(sheetOf(tab)).toBeVisible()));

  const declined = await sendOffer(service, agent);
  await bothOpen();
  await button(page, 'Decline').click();
  await Promise.all([
    expect(snackbar(page, 'Offer declined')).toBeVisible(),
    expect(snackbar(other, 'Answered on another device: declined')).toBeVisible(),
  ]);
  await button(page, 'Too far').click();
  await eventually(async () => (await leadOf(service, declined)).offers[0].decline_reason === 'too_far');

  const withdrawn = await sendOffer(service, agent);
  await bothOpen();
  await service.admin.api('POST /ops/leads/{id}/withdraw', { params: { id: withdrawn.lead_id } });
  await expect(snackbar(page, 'Offer withdrawn')).toBeVisible();
  for (const data of [declined, withdrawn]) wire.inject({ type: 'offer.new', data });
  wire.inject({ type: 'notice.new', data: { id: declined.id, title: 'A sample notice', muted: false } });
  await expect(snackbar(page, 'A sample notice')).toBeVisible();
  await expect(sheetOf(page)).toBeHidden();

  await sendOffer(service, agent);
  await bothOpen();
  await button(other, 'Accept').click();
  await expect(snackbar(page, 'Answered on another device: accepted')).toBeVisible();
  await expect(page).not.toHaveURL(/lead-detail/);
  await expect(other).toHaveURL(/lead-detail/);
});

test('the sheet reads at a glance, fits a small phone at double text, and keeps what was typed', async ({
  service,
  openApp,
}) => {
  const { agent, page } = await waitingAgent(service, openApp, { path: '/projects' });
  const tomorrow = addDays(istDay(await service.clock.now()), 1);
  const slot = (from, to) => ({
    visit_slot_start: istInstant(tomorrow, from),
    visit_slot_end: istInstant(tomorrow, to),
  });
  const elsewhere = await addProject(service, { name: 'Sample Lakeview', lat: 13.0358, lng: 77.597 });
  await addLockedLead(service, agent, { project: elsewhere, ...slot('09:30', '10:30') });
  const project = await addProject(service, { photos: ['/cover.png'] });
  const cover = sharp({ create: { width: 8, height: 6, channels: 3, background: LIGHT.primaryTint } });
  await page.route('**/cover.png*', async (route) => route.fulfill({ body: await cover.png().toBuffer() }));
  const search = page.getByRole('searchbox');
  await search.fill('white');

  // The minutes depend on the day of the week.
  const { late_risk } = await sendOffer(service, agent, { project, slot: slot('11:00', '12:00') });
  const sheet = sheetOf(page);
  for (const words of [
    '₹1,19,000',
    '₹85 L mid price × 2% commission × 70% your share',
    'Sample Heights',
    'Whitefield',
    '84',
    'RERA verified',
    'Drive, approx.',
    '2 BHK',
    '₹95 L',
    'Tomorrow, 11 am – 12 pm',
    'Also 9:30 am – 10:30 am at Sample Lakeview',
    `You could be ${late_risk.minutes_short} min late, coming from Sample Lakeview`,
  ])
    await expect(sheet.getByText(words, { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(sheet.locator('img')).toHaveJSProperty('naturalWidth', 8);
  await expect(sheet.locator('img')).toBeInViewport({ ratio: 1 });
  expect((await sheet.locator('img').boundingBox()).height).toBeGreaterThan(150);
  await expectAccessible(page, 'offer');

  const reminder = sheet.getByText(`Risk: ${late_risk.minutes_short} min late`);
  const lastLine = sheet.getByText(/^Also/);
  await test.step('the reminder goes as soon as the facts fit without it', async () => {
    await page.setViewportSize({ width: 320, height: 440 });
    await expect(reminder).toBeInViewport({ ratio: 1 });
    await expect(sheet.getByText('₹1,19,000', { exact: true })).toHaveCSS('font-size', '40px');
    const [last, repeated] = [await lastLine.boundingBox(), await reminder.boundingBox()];
    const lacking = Math.ceil(last.y + last.height - (repeated.y + repeated.height));
    await page.setViewportSize({ width: 320, height: 440 + lacking });
    await expect(reminder).toBeHidden();
    await expect(lastLine).toBeInViewport({ ratio: 1 });
  });

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(lastLine).toBeInViewport({ ratio: 1 });
  await doubleText(sheet);
  for (const part of [button(page, 'Accept'), button(page, 'Decline'), page.getByRole('timer')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expect(reminder).toBeInViewport({ ratio: 1 });
  await lastLine.scrollIntoViewIfNeeded();
  await expect(lastLine).toBeInViewport({ ratio: 0.9 });

  await button(page, 'Accept').click();
  await expect(page).toHaveURL(/lead-detail/);
  await page.goBack();
  await expect(search).toHaveValue('white');
});

test('a practice offer rings, touches nothing, and gives way to a real one', async ({ service, openApp }) => {
  const { agent, page } = await waitingAgent(service, openApp);
  const practice = page.getByRole('dialog', { name: 'Practice offer' });
  const offerWrites = [];
  page.on('request', (sent) => sent.url().includes('/offers/') && offerWrites.push(sent.url()));
  const before = await agent.api('GET /me/queue');

  await button(page, 'Try a practice offer').click();
  await expect(practice.getByRole('timer')).toBeVisible();
  await page.waitForFunction(() => window.alerts.sound?.currentTime > 0);
  await button(page, 'Silence this offer').click();
  await expect.poll(() => alertsOf(page)).toMatchObject({ ringing: false, buzzing: false });
  await button(page, 'Decline').click();
  await expect(page.getByText('Practice over')).toBeVisible();
  expect(offerWrites).toEqual([]);
  expect(await agent.api('GET /me/queue')).toMatchObject({ position: before.position, misses: 0 });

  await button(page, 'Try a practice offer').click();
  await sendOffer(service, agent);
  await expect(sheetOf(page)).toBeVisible();
  await expect(practice).toBeHidden();
});
