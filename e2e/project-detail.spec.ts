import { transact } from '../backend/src/database';
import { replaceRegister } from '../backend/src/models/projects/register';
import { addAgent, addLockedLead, addProject } from '../backend/src/testing/fixtures';
import { button, expect, expectAccessible, test } from './fixtures';
import { addCatalogue, card, checkbox, detailOf, group, SMALL_PHONE } from './projects';

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

/** Notes the addresses that the app hands to other apps, without opening them. */
function catchHandOffs() {
  window.handed = [];
  window.open = (url) => void window.handed.push(url);
}

test('a project shows what can be checked, calculates any price, and shares no commission', async ({
  service,
  openApp,
}) => {
  const { agent, alder } = await addCatalogue(service);
  const entry = {
    regulator_id: alder.regulator_id,
    name: 'ALDER HEIGHTS PHASE 1',
    promoter: 'SAMPLE BUILDERS LLP',
    status: 'APPROVED',
    approved: true,
  };
  await transact(service.ctx, (trx) => replaceRegister(trx, [[entry]], { rows: 1, registered: 1 }));
  const page = await openApp(agent, {
    path: detailOf(alder),
    permissions: ['clipboard-read', 'clipboard-write'],
    before: (blank) => blank.addInitScript(catchHandOffs),
  });
  for (const fact of [
    'Prices as of 28 Dec 2026',
    'Rated 10 Dec 2026',
    '3 Nov 2026',
    '31 Dec 2028',
    'No date recorded',
    entry.name,
    entry.promoter,
  ])
    await expect(page.getByText(fact)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Value for money: 55 of 100, 15% of the score' })).toBeVisible();
  await expect(group(page, '1 BHK')).toContainText('Sold out');
  await expect(group(page, '2 BHK')).toContainText(
    /₹80\sL\s– ₹90\sL900 sq ft carpet₹9,444 per sq ft\d+% below Whitefield's median of ₹[\d,]+ per sq ftYou earn ₹1,19,000/,
  );
  await expect(group(page, 'Map of Alder Heights')).toContainText('Alder Heights');
  await expectAccessible(page, 'project');

  const sum = group(page, 'The sum');
  await expect(sum).toHaveText(
    "Midpoint of ₹80 L – ₹90 L₹85,00,000Project's commission× 2%Your share× 70%You earn₹1,19,000",
  );
  await expect(page.getByRole('radiogroup', { name: 'Earning on' }).getByRole('radio')).toHaveText([
    '2 BHK',
    '3 BHK',
  ]);
  await page.getByRole('radio', { name: '3 BHK' }).click();
  await expect(sum).toContainText('₹1,82,000');
  await page.getByLabel('Any unit price', { exact: true }).fill('74.82');
  await expect(sum).toContainText(/₹74,82,000.*₹1,04,748/);
  await page.getByLabel('Any unit price', { exact: true }).fill('1.25');
  await page.getByRole('radio', { name: 'Crore' }).click();
  await expect(sum).toContainText('₹1,75,000');
  await page.getByLabel('Any unit price', { exact: true }).fill('1.2.5');
  await expect(page.getByText('Use a number')).toBeVisible();
  await expect(sum).not.toContainText('₹1,82,000');

  await button(page, 'Copy the RERA number').click();
  await expect.poll(() => clipboard(page)).toBe(alder.regulator_id);
  await button(page, 'Directions').click();
  await button(page, 'Brochure').click();
  expect(await page.evaluate(() => window.handed)).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=12.9698,77.75',
    service.url + alder.brochure,
  ]);

  await button(page, 'Share').click();
  await expect(button(page, 'Send')).toBeVisible();
  await expectAccessible(page, 'project-share');
  await button(page, 'Copy').click();
  await expect.poll(() => clipboard(page)).toMatch(/^Alder Heights\n[^]*2 BHK, 900 sq ft: ₹80\sL/);
  expect(await clipboard(page)).toContain(`${alder.regulator_id}\nCheck it at https://rera.karnataka.gov.in`);
  expect(await clipboard(page)).not.toMatch(/commission|earn|%|1,19,000|1\.19/i);

  await page.getByTestId('gallery').hover();
  await page.mouse.wheel(360, 0);
  await expect(page.getByText('Photo · 2 of 3')).toBeVisible();
  await button(page, '3 BHK floor plan').click();
  await expect(page.getByText('3 BHK floor plan · 3 of 3')).toBeVisible();
  await button(page, 'Enlarge 3 BHK floor plan').click();
  await expect(button(page, 'Shrink 3 BHK floor plan')).toBeInViewport();
  await expectAccessible(page, 'project-pictures');
  await page.goBack();
  await expect(page.getByText('Photo · 2 of 3')).toBeVisible();

  await button(page, 'Register a client').click();
  await expect(page).toHaveURL(new RegExp(`register-client\\?project_id=${alder.id}`));
});

test('configurations group under their type, and one that sells out is not quoted', async ({
  service,
  openApp,
}) => {
  const unit = (label, carpet_sqft, price_min) => ({
    type: '3 BHK',
    label,
    carpet_sqft,
    price_min,
    price_max: price_min + 1_000_000,
    sold_out: false,
  });
  const configurations = [
    unit('3 BHK + 2 Toilet', 1100, 11_000_000),
    unit('3 BHK + 3 Toilet + Study', 1400, 15_000_000),
  ];
  const project = await addProject(service, {
    configurations,
    rera_valid_until: '2099-06-30',
    payout_days: 45,
  });
  const page = await openApp(await addAgent(service), { path: detailOf(project), viewport: SMALL_PHONE });
  await expect(group(page, '3 BHK')).toContainText(/2 Toilet.*You earn ₹1,61,000.*Study.*You earn ₹2,17,000/);
  await expect(page.getByText('30 Jun 2099')).toBeVisible();
  await expect(group(page, 'The sum')).toContainText(/₹1,61,000.*45 days/);
  await group(page, '3 BHK').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'project-units');

  const sellOut = (count) =>
    service.admin.api('PATCH /ops/projects/{id}', {
      params: { id: project.id },
      body: { configurations: configurations.map((one, at) => ({ ...one, sold_out: at < count })) },
    });
  await sellOut(1);
  await expect(group(page, 'The sum')).toContainText('₹2,17,000');
  await sellOut(2);
  await expect(page.getByText('Everything here is sold out')).toBeVisible();
  await expect(page.getByText('You earn')).toHaveCount(0);
});

test("an unverified project opens only through the agent's own lead, with a warning", async ({
  service,
  openApp,
}) => {
  const { agent, unverified } = await addCatalogue(service);
  const page = await openApp(agent, { path: detailOf(unverified) });
  await expect(page.getByText("This project isn't listed")).toBeVisible();
  await addLockedLead(service, agent, { project: unverified });
  await page.reload();
  await expect(page.getByText('This project is not verified')).toBeVisible();
  await expect(button(page, 'Register a client')).toBeHidden();
  await expectAccessible(page, 'project-unverified');
});

test('up to three projects compare side by side, with the best of each row marked', async ({
  service,
  openApp,
}) => {
  const { agent, birch } = await addCatalogue(service);
  const page = await openApp(agent, { path: '/projects', viewport: { width: 800, height: 1000 } });
  await card(page, 'Alder').click();
  await checkbox(page, 'Compare').click();
  await page.goBack();
  await expect(group(page, 'Projects to compare')).toContainText('Pick another to compare');
  for (const name of ['Birch Bay', 'Cedar Court', 'Dune <b>Acres</b>'])
    await checkbox(page, `Compare ${name}`).click();
  const snack = await page.getByText('Compare up to 3 projects').boundingBox();
  expect(snack.y + snack.height).toBeLessThan((await group(page, 'Projects to compare').boundingBox()).y);
  await button(page, 'Compare 3').click();

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(group(page, 'Score').getByRole('img')).toHaveText(['84', '91', '72']);
  await expect(group(page, 'Score').getByLabel('Birch Bay: 91, the best')).toBeVisible();
  await expect(group(page, 'Price per sq ft').nth(1).getByRole('img')).toHaveText(['₹9,444', '—', '₹11,500']);
  await expectAccessible(page, 'project-compare');

  await service.admin.api('POST /ops/projects/{id}/unverify', {
    params: { id: birch.id },
    body: { reason: 'Lapsed' },
  });
  await page.reload();
  await expect(page.getByText('no longer listed')).toBeVisible();
  await expect(group(page, 'Score').getByRole('img')).toHaveText(['84', '72']);
});
