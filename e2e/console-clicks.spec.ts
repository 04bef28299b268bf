import { addDays, istDay } from '@rel/domain/rules/ist';
import { addAgent, addProject, freshPhone } from '../backend/src/testing/fixtures';
import { button, expect, test } from './fixtures';

const rows = (page) => page.locator('tbody tr');

async function centreOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

function recordWrites(page) {
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
  return writes;
}

/**
 * Clicks at a point once the screen has changed, as a second click or a late one does. Animations stand
 * still meanwhile, the guard's among them, so the test does not depend on the machine's speed.
 */
async function clickAfterChange(page, point, change) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await change();
  await page.mouse.click(...point);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

async function addRegistrations(service, count) {
  const project_id = (await addProject(service)).id;
  const expected_visit = addDays(istDay(await service.clock.now()), 2);
  const agent = await addAgent(service);
  for (let added = 0; added < count; added++)
    await agent.api('POST /registrations', {
      body: { buyer_name: 'Sample Client', buyer_phone: freshPhone(), project_id, expected_visit },
    });
  return (await service.admin.api('GET /ops/registrations', { query: { state: 'pending' } })).items;
}

test('a second click on Accept, or a click as the list refreshes, accepts nobody else', async ({
  service,
  openConsole,
}) => {
  const [first, second, third, fourth] = await addRegistrations(service, 5);
  const page = await openConsole('/registrations');
  const writes = recordWrites(page);
  const accept = button(rows(page).first(), 'Accept');
  const point = await centreOf(accept);

  await clickAfterChange(page, point, async () => {
    await page.mouse.click(...point);
    await expect(rows(page)).toHaveCount(4);
  });
  await clickAfterChange(page, point, async () => {
    await service.admin.api('POST /ops/registrations/{id}/reject', { params: { id: second.id } });
    await expect(rows(page)).toHaveCount(3);
  });
  await accept.dblclick();
  await expect(rows(page)).toHaveCount(2);
  await accept.click();
  await expect(rows(page)).toHaveCount(1);
  expect(writes).toEqual([first, third, fourth].map(({ id }) => expect.stringContaining(`${id}/accept`)));
});

test('a double click neither closes the dialog that it opens nor goes through the one that it closes', async ({
  service,
  openConsole,
}) => {
  await addRegistrations(service, 14);
  const page = await openConsole('/registrations');
  const writes = recordWrites(page);
  const dialog = page.getByRole('dialog');
  const target = button(rows(page).nth(5), 'Accept');
  const point = await centreOf(target);
  await button(rows(page).first(), 'Reject').dblclick({ delay: 50 });
  await expect(dialog).toBeVisible();

  // Where a dialog's buttons fall depends on the window, so Cancel is put over another row's Accept.
  const [x, y] = await centreOf(button(dialog, 'Cancel'));
  await dialog.evaluate(
    (paper, shift) => (paper.style.translate = shift),
    `${point[0] - x}px ${point[1] - y}px`,
  );
  await centreOf(button(dialog, 'Cancel'));
  await clickAfterChange(page, point, async () => {
    await page.mouse.click(...point);
    await expect(dialog).toBeHidden();
  });
  expect(writes).toEqual([]);
  await target.click();
  await expect(rows(page)).toHaveCount(13);
  expect(writes).toHaveLength(1);
});
