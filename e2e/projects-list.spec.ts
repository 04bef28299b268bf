import { readFileSync } from 'node:fs';
import { MINUTE } from '@rel/domain/rules/ist';
import { addAgent, addProject } from '../backend/src/testing/fixtures';
import { PHONE } from './browser';
import { blockSocket, button, expect, expectAccessible, storedText, test } from './fixtures';
import { addCatalogue, card, cards, checkbox, expectListed, flatColour, SMALL_PHONE } from './projects';

const TALL = { path: '/projects', viewport: { width: 390, height: 1800 } };
const radio = (page, name) => page.getByRole('radio', { name }).first();

async function sortBy(page, name) {
  await page.getByRole('button', { name: /^Sort/ }).click();
  await radio(page, name).click();
}

test('filters count their results as they change, and cards speak of the chosen configuration', async ({
  service,
  openApp,
}) => {
  const page = await openApp((await addCatalogue(service)).agent, { path: '/projects' });
  await expect(card(page, 'Alder')).toContainText('₹80 L – ₹1.4 Cr2, 3 BHK · Possession Dec 2028');
  await expect(page.getByText('₹1.19 L – ₹1.82 L')).toBeVisible();
  await expectAccessible(page, 'projects');

  await button(page, 'Filters').click();
  await checkbox(page, '2 BHK').click();
  await expect(button(page, 'Show 2 projects')).toBeVisible();
  await page.getByLabel('Minimum', { exact: true }).fill('60');
  await page.getByLabel('Maximum', { exact: true }).fill('85');
  await expect(button(page, 'Show 1 project')).toBeVisible();
  await expect(button(page, '₹60 L – ₹85 L')).toBeAttached();
  await page.getByLabel('Maximum', { exact: true }).fill('1.2');
  await expect(button(page, 'Show 2 projects')).toBeVisible();
  await page.getByLabel('Minimum', { exact: true }).fill('91');
  await expect(button(page, 'Show 1 project')).toBeVisible();
  await page.getByLabel('Maximum', { exact: true }).fill('0.5');
  await expect(page.getByText('This is below the minimum')).toBeVisible();
  await expectAccessible(page, 'project-filters');
  await checkbox(page, '₹75 L – ₹1 Cr').click();
  await expect(page.getByLabel('Minimum', { exact: true })).toHaveValue('75');
  await radio(page, '80+').click();
  await radio(page, 'By Dec 2027').click();
  await expect(button(page, 'No projects match')).toBeVisible();
  await radio(page, 'By Dec 2028').click();
  await button(page, 'Show 1 project').click();
  await expect(cards(page)).toContainText(['₹80 L – ₹90 L2 BHK']);
  await expect(page.getByText('₹1,19,000')).toBeVisible();

  await button(page, 'Filters, 4 on').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByLabel('Minimum', { exact: true })).toHaveValue('');
  await page.getByRole('heading', { name: 'Filters' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 500, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();

  await checkbox(page, 'My areas').click();
  await expectListed(page, 'Birch Dune');
  await button(page, 'Devanahalli +1').click();
  await checkbox(page, 'Hebbal').click();
  await page.keyboard.press('Escape');
  await expectListed(page, 'Dune');
});

test('search forgives a slip, each sort orders, and neither a search nor a position is stored', async ({
  service,
  openApp,
}) => {
  const page = await openApp((await addCatalogue(service)).agent, TALL);
  await expectListed(page, 'Birch Alder Cedar Dune');
  await page.getByRole('searchbox').fill('whitfield');
  await expectListed(page, 'Alder Cedar');
  await page.getByRole('searchbox').fill('PRM/KA/RERA/1251/446/PR/190826/008878');
  await expectListed(page, 'Alder');
  await page.getByRole('searchbox').fill('Elm Unchecked');
  await expect(page.getByText('No projects match')).toBeVisible();
  await button(page, 'Clear all').click();

  await sortBy(page, 'Nearest');
  await expectListed(page, 'Cedar Alder Birch Dune');
  await expect(card(page, 'Alder')).toContainText('2.2 km');
  await sortBy(page, 'Lowest price');
  await expectListed(page, 'Dune Alder Cedar Birch');
  await sortBy(page, 'Highest earning');
  await expectListed(page, 'Birch Alder Cedar Dune');
  await sortBy(page, 'Earliest possession');
  await expectListed(page, 'Dune Alder Birch Cedar');

  await expect.poll(() => storedText(page)).toContain('Alder Heights');
  const traces = new RegExp(`whitfield|${PHONE.geolocation.latitude}`);
  expect((await storedText(page)) + service.logLines.join()).not.toMatch(traces);

  await page.evaluate(() => (navigator.geolocation.getCurrentPosition = (_found, fail) => fail({})));
  await sortBy(page, 'Nearest');
  await expect(page.getByText("Your position isn't available")).toBeVisible();
  await page.setViewportSize(PHONE.viewport);
  await expectAccessible(page, 'project-sort');
});

test('saving survives a failure and a restart, and offline shows what was loaded with its age', async ({
  service,
  openApp,
}) => {
  const { agent } = await addCatalogue(service);
  const page = await openApp(agent, { path: '/projects', before: (blank) => blank.clock.install() });
  await checkbox(page, 'Saved').click();
  await expect(page.getByText('No saved projects yet')).toBeVisible();
  await button(page, 'Browse projects').click();
  await page.route('**/saved', (route) => route.abort(), { times: 1 });
  await checkbox(page, 'Save Birch Bay').click();
  await expect(page.getByText("Not saved. Can't reach the server")).toBeVisible();
  await expect(checkbox(page, 'Save Birch Bay')).not.toBeChecked();
  await checkbox(page, 'Save Birch Bay').click();
  await checkbox(page, 'Saved').click();
  await expectListed(page, 'Birch');
  await checkbox(page, 'Saved').click();
  await card(page, 'Birch').click();
  await expect(page.getByText('Prices as of')).toBeVisible();
  await expect(checkbox(page, 'Save Birch Bay')).toBeChecked();
  await page.goBack();
  await expect.poll(() => storedText(page)).toContain('floor_plans');

  // A restart with the server out of reach, then with no network at all.
  await page.route(/api\/v1\/(projects|catalogue)/, (route) => route.abort());
  await page.clock.fastForward(12 * MINUTE);
  await page.reload();
  await expect(page.getByText("Last updated 12 min ago. Can't reach the server")).toBeVisible();
  await expect(checkbox(page, 'Save Birch Bay')).toBeChecked();
  await card(page, 'Birch').click();
  await expect(page.getByText('Prices as of')).toBeVisible();
  await page.goBack();
  await page.context().setOffline(true);
  await page.unrouteAll();
  await expect(page.getByText('Last updated 12 min ago', { exact: true })).toBeVisible();
  await expectAccessible(page, 'projects-offline');

  await card(page, 'Alder').click();
  await expect(page.getByRole('group', { name: '2 BHK' })).toContainText('You earn ₹1,19,000');
  await expect(page.getByText('will load when you are back online')).toBeVisible();
  await page.goBack();
  await checkbox(page, 'My areas').click();
  await expectListed(page, 'Birch Dune');
  await page.context().setOffline(false);
  await expect(page.getByText('Last updated')).toBeHidden();
});

test('an empty catalogue fills, scrolls to its end with few cards mounted, and keeps its place', async ({
  service,
  openApp,
}) => {
  const page = await openApp(await addAgent(service), { path: '/projects', before: blockSocket });
  await expect(page.getByText('No verified projects yet')).toBeVisible();
  for (let score = 100; score > 50; score--) await addProject(service, { name: `Tower ${score}`, score });
  await button(page, 'Check again').click();
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, 'Tower 51')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await cards(page).count()).toBeLessThan(15);

  await card(page, 'Tower 51').click();
  await expect(page.getByText('Prices as of')).toBeVisible();
  await page.goBack();
  await expect(card(page, 'Tower 51')).toBeInViewport();
  await button(page, 'Map').click();
  await page.getByRole('button', { name: /^Tower 100 and 49 more here, earn/ }).click();
  await card(page, 'Tower 100').last().click();
  await expect(page.getByText('Prices as of')).toBeVisible();
  await page.goBack();
  await button(page, 'List').click();
  await expect(card(page, 'Tower 51')).toBeInViewport();

  await button(page, 'Score').click();
  await radio(page, '60+').click();
  await button(page, 'Show 41 projects').click();
  await expect(card(page, 'Tower 100')).toBeInViewport();
});

test('the map pins the same results with their earnings, on a plain ground without a token', async ({
  service,
  openApp,
}) => {
  const page = await openApp((await addCatalogue(service)).agent, { path: '/projects' });
  const pins = page.getByRole('button', { name: /, earn / });
  await button(page, 'Map').click();
  await expect(pins).toHaveText(['₹2.94 L', '₹1.82 L', '₹1.29 L', '₹58,800']);
  await expect(page.getByText('© Mapbox')).toBeHidden();
  await pins.last().click();
  await expect(card(page, 'Dune <b>Acres</b>').last()).toBeInViewport();
  await expectAccessible(page, 'projects-map');
  await button(page, 'Configuration').click();
  await checkbox(page, '2 BHK').click();
  await button(page, 'Show 2 projects').click();
  await expect(pins).toHaveText(['₹1.19 L', '₹1.29 L']);
  await pins.last().press('Enter');
  await expect(pins.last()).toHaveAttribute('aria-pressed', 'true');
});

test('phases that share a spot have one pin, and each of them opens', async ({ service, openApp }) => {
  const { agent } = await addCatalogue(service);
  await addProject(service, { name: 'Alder Phase 2', score: 70, commission_bp: 300 });
  await addProject(service, { name: 'Alder Phase 3', score: 60, lat: 12.9699 });
  const page = await openApp(agent, { path: '/projects', viewport: SMALL_PHONE });
  await button(page, 'Map').click();
  const pin = page.getByRole('button', { name: /^Alder Heights and 2 more here/ });
  await expect(pin).toHaveText('₹2.73 L (3)');
  await pin.press('Enter');
  await button(page, 'Next project here').click();
  await expect(page.getByText('2 of 3 at this spot')).toBeVisible();
  await expect(card(page, 'Alder Phase 2').last()).toBeInViewport();
  await expectAccessible(page, 'projects-map-phases');
  await button(page, 'Next project here').click();
  await card(page, 'Alder Phase 3').last().click();
  await expect(page.getByRole('heading', { name: 'Alder Phase 3', level: 2 })).toBeVisible();
});

test.describe('with a Mapbox token', () => {
  const MAPBOX_LOGO = `data:image/png;base64,${readFileSync('frontend/assets/icon.png', 'base64')}`;
  test.use({ assembly: { env: { MAPBOX_TOKEN: 'pk.sample', MAPBOX_LOGO } } });

  test('a crowded map loads the pins in view, and asks Mapbox for tiles only', async ({
    service,
    openApp,
  }) => {
    const tile = await flatColour('wheat').png().toBuffer();
    const outside = [];
    const before = (blank) =>
      blank.route(
        ({ hostname }) => hostname !== '127.0.0.1',
        (route) => {
          outside.push(route.request().url());
          return route.fulfill({ contentType: 'image/png', body: tile });
        },
      );
    await Promise.all(
      Array.from({ length: 200 }, (_, at) => addProject(service, { lat: 12.8 + (at % 2) * 0.4 })),
    );
    await addProject(service, { name: 'Last in line', score: 1, lat: 13 });
    const page = await openApp(await addAgent(service), { path: '/projects', before });
    await button(page, 'Map').click();
    await expect(page.getByText('200 of 201 projects')).toBeVisible();
    await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Mapbox' })).toHaveAttribute('src', MAPBOX_LOGO);
    await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
    await button(page, 'Zoom in').click();
    await expect(page.getByRole('button', { name: /^Last in line/ })).toBeVisible();
    await expect(page.getByText('1 project here')).toBeVisible();
    const TILE =
      /^https:\/\/api\.mapbox\.com\/styles\/v1\/mapbox\/streets-v12\/tiles\/256\/\d+\/\d+\/\d+@2x\?access_token=pk\.sample$/;
    expect(outside.filter((url) => !TILE.test(url))).toEqual([]);
  });
});
