import { addAgent, addLockedLead, slotIn } from '../backend/src/testing/fixtures';
import { button, expect, expectAccessible, test } from './fixtures';

// The service runs in this process. At 18:29:59 UTC it is in the next month already, and the phone is not.
const MACHINE_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
test.beforeEach(() => void (process.env.TZ = 'Pacific/Kiritimati'));
test.afterEach(() => void (process.env.TZ = MACHINE_ZONE));

test('staff make a module; an agent watches it, fails, and passes on a retake', async ({
  service,
  openApp,
  openConsole,
}) => {
  const desk = await openConsole('/training');
  await button(desk, 'Add module').click();
  await desk.getByLabel('Title').fill('Sample pitch');
  await desk.locator('input[type=file]').setInputFiles('backend/src/demo/videos/pitch.mp4');
  await expect(desk.getByText('Video attached')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Question' }).fill('Begin with');
  await desk.getByLabel('Options, one to a line').fill(`The price\n\n${'Long '.repeat(50)}`);
  await button(desk, 'Save').click();
  await expect(desk.getByText('Option 2: Use at most 200 characters')).toBeVisible();
  await expectAccessible(desk, 'console-module');
  await desk.getByLabel('Options, one to a line').fill('\nThe price\n\nTheir needs\n');
  await desk.getByLabel('Right option').selectOption({ label: 'Their needs' });
  await button(desk, 'Save').click();
  await expect(desk.getByRole('cell', { name: 'Sample pitch' })).toBeVisible();

  const watch = desk.getByRole('link', { name: 'Watch' });
  const firstVideo = await watch.getAttribute('href');
  let release;
  const slowUpload = new Promise((resolve) => (release = resolve));
  await desk.route('**/ops/videos', (route) => slowUpload.then(() => route.continue()));
  await button(desk, 'Edit').click();
  await desk.locator('input[type=file]').setInputFiles('backend/src/demo/videos/closing.mp4');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Save once the upload ends')).toBeVisible();
  release();
  await expect(desk.getByText('Video attached')).toBeVisible();
  await button(desk, 'Save').click();
  await expect(watch).not.toHaveAttribute('href', firstVideo);

  const page = await openApp(await addAgent(service), { path: '/more/training' });
  await page.getByRole('button', { name: /Sample pitch.*Not started/ }).click();
  const video = page.frameLocator('iframe').locator('video');
  await video.evaluate((player) => Object.assign(player, { muted: true }).play());
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(0.2);
  await video.evaluate((player) => (player.currentTime = player.duration - 0.1));
  await expect(page.getByText('Video watched').filter({ visible: true })).toBeVisible();
  for (const [option, result] of [
    ['The price', 'You scored 0 %'],
    ['Their needs', 'You scored 100 %. Passed'],
  ]) {
    await page.getByRole('radio', { name: option }).click();
    await button(page, 'Submit answers').click();
    await expect(page.getByText(result)).toBeVisible();
  }
  await expectAccessible(page, 'lesson');
  const [module] = (await service.admin.api('GET /ops/training')).items;
  await service.admin.api('PUT /ops/training/{id}', {
    params: { id: module.id },
    body: { ...module, quiz: [{ ...module.quiz[0], answer: 0 }] },
  });
  await expect(page.getByText('Operations has just changed this quiz')).toBeVisible();
  await expect(button(page, 'Submit answers')).toBeDisabled();
  await page.goBack();
  await expect(page.getByRole('button', { name: /Sample pitch.*Passed · 100 %/ })).toBeVisible();
  await expectAccessible(page, 'training');
});

test('check 12: the month rolls over at 18:30:00 UTC, and the last one is kept', async ({
  service,
  openApp,
  openConsole,
}) => {
  await service.clock.freeze('2027-01-31T18:29:59Z');
  expect(new Date(await service.clock.now()).getDate()).toBe(1);
  const [agent, rival] = [await addAgent(service), await addAgent(service, { name: 'Sample Rival' })];
  for (const [worker, stages] of [
    [agent, ['visit_done', 'booked']],
    [rival, ['visit_done']],
  ]) {
    const { id } = await addLockedLead(service, worker, await slotIn(service, 0));
    for (const stage of stages)
      await worker.api('POST /leads/{id}/stage', { params: { id }, body: { stage, unit_value: 5_000_000 } });
  }
  // The phone's clock stands still too, and on another day.
  const page = await openApp(agent, {
    path: '/more/leaderboard',
    before: (blank) => blank.clock.setFixedTime('2027-01-20T00:00:00Z'),
  });
  const mine = page.getByRole('group', { name: 'Your place' });
  await expect(page.getByText('Jan 2027')).toBeVisible();
  await expect(mine).toContainText('110 points');
  await expect(page.getByText('10 points', { exact: true })).toBeVisible();
  await expectAccessible(page, 'leaderboard');

  await service.clock.advance(1000);
  await page.reload();
  await expect(page.getByText('Feb 2027')).toBeVisible();
  await expect(page.getByText('0 points', { exact: true })).toHaveCount(2);
  await expect(page.getByText('You', { exact: true })).toHaveCount(1);
  await button(page, 'Earlier').click();
  await expect(mine).toContainText('110 points');

  const desk = await openConsole('/milestones');
  await button(desk, 'Add milestone').click();
  await desk.getByLabel('Closings needed').fill('1');
  await desk.getByLabel('Reward').fill('Sample reward');
  await button(desk, 'Save').click();
  await button(desk, 'Show agents').click();
  await expect(desk.getByRole('cell', { name: 'Sample Agent' })).toBeVisible();
  await page.getByRole('radio', { name: 'Milestones' }).click();
  await expect(page.getByText('Unlocked')).toBeVisible();
  await expectAccessible(page, 'milestones');
});

test('an agent’s own row leaves room for the board, and has no rank from before they joined', async ({
  service,
  openApp,
}) => {
  await service.clock.freeze('2027-01-15T06:00:00Z');
  const agent = await addAgent(service, { name: 'Venkatanarasimharaju Subrahmanyam Sample' });
  const page = await openApp(agent, { path: '/more/leaderboard', viewport: { width: 320, height: 568 } });
  const mine = page.getByRole('group', { name: 'Your place' });
  await expect(mine).toHaveText(/^–You.*0 points$/);
  expect((await mine.boundingBox()).height).toBeLessThan(100);
  await button(page, 'Earlier').click();
  await expect(page.getByText('Nobody had joined yet')).toBeVisible();
  await expect(mine).toBeHidden();
});
