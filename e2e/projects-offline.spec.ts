import { DAY } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { addAgent, addProject } from '../backend/src/testing/fixtures';
import { blockSocket, button, expect, expectAccessible, storedText, test } from './fixtures';
import { addCatalogue, card, cards, checkbox, detailOf, expectListed, group, SMALL_PHONE } from './projects';

const TALL = { width: 390, height: 1800 };

/** A browser cannot load the page itself offline, so the API is cut off first and the network after. */
async function restartOffline(page, path) {
  await page.route('**/api/v1/**', (route) => route.abort());
  await blockSocket(page);
  await page.goto(path);
  await page.waitForLoadState('networkidle');
}

const unverify = (service, { id }) =>
  service.admin.api('POST /ops/projects/{id}/unverify', { params: { id }, body: { reason: 'Lapsed' } });

test('an agent who never opened Projects can search, filter and open them with no signal', async ({
  service,
  openApp,
}) => {
  const page = await openApp((await addCatalogue(service)).agent, { viewport: TALL });
  await expect.poll(() => storedText(page), { timeout: 15_000 }).toContain('cost_rates');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expectListed(page, 'Birch Alder Cedar Dune');
  await page.getByRole('searchbox').fill('whitfield');
  await expectListed(page, 'Alder Cedar');
  await button(page, 'Filters').click();
  await checkbox(page, '3 BHK').click();
  await checkbox(page, 'Whitefield').click();
  await button(page, 'Show 1 project').click();
  await card(page, 'Alder').click();
  await expect(group(page, '2 BHK')).toContainText("below Whitefield's median");
  await button(page, 'Cost sheet').click();
  await expect(group(page, 'Costs')).toContainText('All-in total₹90,08,000');
});

test('Saved, Compare and the pins survive a restart with no signal', async ({ service, openApp }) => {
  const page = await openApp((await addCatalogue(service)).agent, { path: '/projects', viewport: TALL });
  for (const name of ['Alder Heights', 'Birch Bay', 'Cedar Court']) {
    await Promise.all([page.waitForResponse('**/saved'), checkbox(page, `Save ${name}`).click()]);
    await checkbox(page, `Compare ${name}`).click();
  }
  await expect.poll(() => storedText(page)).toContain('developer_record');
  await restartOffline(page, '/projects');
  await button(page, 'Map').click();
  await expect(page.getByRole('button', { name: /, earn / })).toHaveCount(4);
  await page.context().setOffline(true);
  await checkbox(page, 'Saved').click();
  await expect(page.getByRole('button', { name: /, earn / })).toHaveCount(3);
  await button(page, 'List').click();
  await expectListed(page, 'Birch Alder Cedar');
  await button(page, 'Compare 3').click();
  await expect(group(page, 'Score').getByRole('img')).toHaveText(['84', '91', '72']);
  await expect(group(page, 'Legal approvals').getByRole('img')).toHaveText(['94', '—', '—']);
});

test("staff's changes show in an open list, and a revoked project stays gone offline", async ({
  service,
  openApp,
}) => {
  const { agent, alder, birch } = await addCatalogue(service);
  const page = await openApp(agent, { path: '/projects', viewport: TALL });
  await checkbox(page, 'Compare Alder Heights').click();
  await checkbox(page, 'Compare Birch Bay').click();
  await expect.poll(() => storedText(page)).toContain('developer_record');
  await service.admin.api('PATCH /ops/projects/{id}', { params: { id: birch.id }, body: { score: 10 } });
  await expectListed(page, 'Alder Cedar Dune Birch');
  await unverify(service, alder);
  await expectListed(page, 'Cedar Dune Birch');
  await expect(group(page, 'Projects to compare')).toContainText('Pick another');

  await restartOffline(page, detailOf(alder));
  await expect(page.getByText("This project isn't listed")).toBeVisible();
  await expect(page.getByText('Alder Heights')).toHaveCount(0);
});

test('a revocation that only the project itself revealed takes its card too', async ({
  service,
  openApp,
}) => {
  const { agent, alder } = await addCatalogue(service);
  const page = await openApp(agent, { path: '/projects', viewport: TALL, before: blockSocket });
  await expect.poll(() => storedText(page)).toContain('cost_rates');
  await unverify(service, alder);
  await card(page, 'Alder').click();
  await expect(page.getByText("This project isn't listed")).toBeVisible();
  await restartOffline(page, '/projects');
  await expectListed(page, 'Birch Cedar Dune');
});

test('a registration that ends while the phone has no signal takes its project off the list', async ({
  service,
  openApp,
}) => {
  const { agent } = await addCatalogue(service);
  await addProject(service, { name: 'Fir Ending', score: 99, rera_valid_until: '2027-01-06' });
  const page = await openApp(agent, {
    path: '/projects',
    viewport: TALL,
    before: (blank) => blank.clock.install(),
  });
  await expect.poll(() => storedText(page)).toContain('cost_rates');
  await expect(card(page, 'Fir')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward(DAY);
  await expectListed(page, 'Birch Alder Cedar Dune');
});

test('a city too large for the phone is searched on the server, and offline the list says what it covers', async ({
  service,
  openApp,
}) => {
  const [saved] = [
    await addProject(service, { name: 'Yew Saved', score: 2 }),
    await addProject(service, { name: 'Zelkova Last', score: 1 }),
  ];
  await sql`insert into projects (city, name, developer, regulator_id, verified, score, locality, lat, lng, possession, commission_bp, configurations)
    select city, 'Tower ' || copy, developer, regulator_id || copy, true, 50, locality, lat, lng, possession, commission_bp, configurations
    from projects, generate_series(1, 2000) as copy where id = ${saved.id}`.execute(service.db);
  const page = await openApp(await addAgent(service), { path: '/projects', viewport: SMALL_PHONE });
  await expect(page.getByText('2,002 projects')).toBeVisible();
  await page.getByRole('searchbox').fill('zelkova');
  await expectListed(page, 'Zelkova');
  await page.getByRole('searchbox').fill('yew');
  await checkbox(page, 'Save Yew Saved').click();
  const storedCards = async () => (await storedText(page)).match(/Tower \d|Yew Saved/g)?.length;
  await expect.poll(storedCards, { timeout: 15_000 }).toBe(2001);

  await page.context().setOffline(true);
  await expect(page.getByText('Searching only the 2,001 of 2,002 projects on this phone')).toBeVisible();
  await expectListed(page, 'Yew');
  await page.getByRole('searchbox').fill('zelkova');
  await expect(page.getByText('No match on this phone')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
  await expectAccessible(page, 'projects-part');
  await page.context().setOffline(false);
  await expectListed(page, 'Zelkova');
});
