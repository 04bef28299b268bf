import { HOUR, later } from '@rel/domain/rules/ist';
import { addAgent, addLockedLead, slotIn } from '../backend/src/testing/fixtures';
import { CALL_SETTINGS, on } from '../backend/src/testing/leads';
import { button, expect, expectAccessible, test } from './fixtures';
import { addCatalogue, checkbox, expectListed } from './projects';

test.use({ assembly: { env: CALL_SETTINGS } });

const BETWEEN_TAPS_MS = 300;
const detailOf = ({ id }) => ({ path: `/leads/lead-detail?id=${id}` });
const withClock = { before: (page) => page.clock.install() };

/**
 * Two real presses on one spot, 300 ms apart by the page's clock. That clock stands still between them
 * until `settled` holds, so the second press always meets the changed screen, however slow the machine.
 */
async function doubleTap(target, settled) {
  const page = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await settled()).toBe(true);
  }).toPass({ intervals: [50] });
  await page.clock.runFor(BETWEEN_TAPS_MS);
  await tap();
  await page.clock.resume();
}

function recordWrites(page, path) {
  const writes = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET' && path.test(request.url())) writes.push(request.url());
  });
  return writes;
}

test('two taps on Done finish one follow-up, which Undo brings back, and two on Call ask once', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  const now = await service.clock.now();
  for (const hours of [1, 2, 3])
    await on(agent, lead)('POST /follow-ups', { due_at: later(now, hours * HOUR) });
  const pending = async () => (await on(agent, lead)('GET /follow-ups')).items.map(({ id }) => id);
  const all = await pending();
  const page = await openApp(agent, { ...detailOf(lead), ...withClock });
  const writes = recordWrites(page, /follow-ups|call$/);

  const done = page.getByRole('button', { name: /^Done ./ });
  await doubleTap(done.first(), async () => (await done.count()) === 2);
  // A hover waits until taps get through again.
  await button(page, 'Undo').hover();
  expect(writes).toHaveLength(1);
  expect(await pending()).toEqual(all.slice(1));
  await button(page, 'Undo').click();
  await expect(done).toHaveCount(3);
  expect(await pending()).toEqual(all);
  await expect(page.getByText('Follow-up done')).toBeHidden();

  await done.first().click();
  await expect(button(page, 'Undo')).toBeVisible();
  await expectAccessible(page, 'leads-undo');

  // Last, because Chromium may drop clicks once it has been asked to open a tel: link.
  await doubleTap(button(page, 'Call'), () => page.getByText(/^Dial /).isVisible());
  await button(page, 'Call').hover();
  expect(writes.filter((url) => url.endsWith('/call'))).toHaveLength(1);
});

test('two taps on Discard note discard one', async ({ service, openApp }) => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  const page = await openApp(agent, { ...detailOf(lead), ...withClock });
  await page.route('**/notes', (route) => route.abort());
  for (const text of ['First', 'Second']) {
    await page.getByLabel('Note', { exact: true }).fill(text);
    await button(page, 'Save note').click();
    await expect(page.getByLabel('Note', { exact: true })).toHaveValue('');
  }
  const body = await slotIn(service, HOUR);
  await service.admin.api('POST /ops/leads/{id}/release', { params: { id: lead.id }, body });
  await page.unrouteAll();
  await page.goto('/leads');

  const discard = button(page, 'Discard note');
  await expect(discard).toHaveCount(2);
  await doubleTap(discard.first(), async () => (await discard.count()) === 1);
  await discard.hover();
  await expect(page.getByText('Second', { exact: true })).toBeVisible();
});

test('two taps unsave one project, and remove one from the comparison', async ({ service, openApp }) => {
  const { agent, alder, birch, cedar } = await addCatalogue(service);
  for (const { id } of [alder, birch, cedar]) await agent.api('PUT /projects/{id}/saved', { params: { id } });
  const page = await openApp(agent, { path: '/projects', ...withClock });
  const writes = recordWrites(page, /saved$/);
  await checkbox(page, 'Saved').click();
  await expectListed(page, 'Birch Alder Cedar');

  const heart = checkbox(page, 'Save Birch Bay');
  await doubleTap(heart, () => heart.isHidden());
  await checkbox(page, 'Compare Alder Heights').click();
  expect(writes).toHaveLength(1);
  await expectListed(page, 'Alder Cedar');

  await checkbox(page, 'Compare Cedar Court').click();
  const remove = button(page, 'Remove Alder Heights');
  await doubleTap(remove, () => remove.isHidden());
  await button(page, 'Remove Cedar Court').hover();
});

test('two taps on Done at Home finish one follow-up', async ({ service, openApp }) => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  for (const hours of [1, 2])
    await on(agent, lead)('POST /follow-ups', { due_at: later(await service.clock.now(), hours * HOUR) });
  const page = await openApp(agent, withClock);
  const writes = recordWrites(page, /follow-ups/);
  const done = page.getByRole('button', { name: /^Done ./ });
  await doubleTap(done.first(), async () => (await done.count()) === 1);
  await button(page, 'Undo').hover();
  expect(writes).toHaveLength(1);
});
