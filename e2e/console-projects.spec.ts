import fs from 'node:fs';

import { addDays, istDay, istInstant } from '@rel/domain/rules/ist';
import { addAgent, addProject } from '../backend/src/testing/fixtures';
import { registerCsv, reraNumber, SHEET_HEADER, sheetRow, toCsv } from '../backend/src/testing/projects';
import { button, expect, expectAccessible, test } from './fixtures';

const upload = (page, label, name, content) =>
  page
    .getByLabel(label, { exact: true })
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });

async function fill(scope, fields) {
  for (const [label, value] of Object.entries<string>(fields))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

test('staff create, rate, picture, verify and edit a project, then take the verification back', async ({
  service,
  openConsole,
}) => {
  const agent = await addAgent(service);
  const page = await openConsole('/projects');
  const dialog = page.getByRole('dialog');
  await expect(page.getByText('No projects yet')).toBeVisible();

  await button(page, 'New project').click();
  await fill(dialog, {
    Project: 'Sample Gardens',
    'RERA number': ` ${reraNumber(1).toLowerCase()}`,
    Developer: 'Sample Builders',
    Locality: 'whitefield',
    Latitude: '77.75',
    Longitude: '12.97',
    Possession: 'Dec 2028',
    'Commission %': '2%',
    Score: '70',
    'RERA valid until': 'Jun 2099',
    'Days to payout': '45',
    Type: '2bhk',
    'Carpet sq ft': '900',
    'Min price': '85',
    'Max price': '95 L',
  });
  await button(dialog, 'Create').click();
  await expect(dialog.getByText('This is under ₹1 lakh')).toBeVisible();
  await fill(dialog, { 'Min price': '85 L' });
  await button(dialog, 'Create').click();
  await expect(dialog.getByText('Latitude and longitude are swapped')).toBeVisible();
  await expectAccessible(page, 'project-form');
  await fill(dialog, { Latitude: `12°58'12"N`, Longitude: '77.75' });
  await button(dialog, 'Create').click();
  await expect(page.getByRole('row', { name: /2 BHK.*₹1,26,000/ })).toBeVisible();

  await button(page, 'Rate').click();
  for (const [index, mark] of ['90', '80', '70', '60', '100'].entries())
    await dialog.getByRole('textbox').nth(index).fill(mark);
  await expect(dialog.getByText('These give a score of 81.')).toBeVisible();
  await button(dialog, 'Save').click();
  await expect(page.getByText('81 of 100')).toBeVisible();

  const picture = (name) => fs.readFileSync(`backend/src/demo/pictures/${name}.webp`);
  await page.getByLabel('Add photos').setInputFiles([
    { name: 'pool.webp', mimeType: 'image/webp', buffer: picture('pool-2') },
    { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('No picture') },
    { name: 'towers.webp', mimeType: 'image/webp', buffer: picture('towers-1') },
  ]);
  await expect(page.getByText('notes.png was not added')).toBeVisible();
  await upload(page, 'Add for 2 BHK', 'plan.webp', picture('plan-2bhk'));
  for (const name of ['Cover', 'Photo 2', '2 BHK floor plan'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await page.getByRole('group', { name: 'Cover' }).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'project-photos');
  const second = await page.getByRole('link', { name: 'Open Photo 2' }).getAttribute('href');
  await button(page.getByRole('group', { name: 'Photo 2' }), 'Earlier').click();
  await expect(page.getByRole('link', { name: 'Open Cover' })).toHaveAttribute('href', second);

  expect((await agent.api('GET /projects')).total).toBe(0);
  await button(page, 'Verify').click();
  await button(dialog, 'I checked it with the regulator').click();
  await expect(page.getByRole('row', { name: /Verified Admin Checked with the regulator/ })).toBeVisible();
  await expectAccessible(page, 'project-pictures');
  const [listed] = (await agent.api('GET /projects')).items;
  expect(listed).toMatchObject({
    locality: 'Whitefield',
    lat: 12.97,
    possession: '2028-12-31',
    score: 81,
    rera_valid_until: '2099-06-30',
    payout_days: 45,
  });

  await button(page, 'Edit').click();
  await dialog.getByLabel('Sold out').check();
  await service.admin.api('PATCH /ops/projects/{id}', { params: listed, body: { commission_pct: 3 } });
  await button(dialog, 'Add a configuration').click();
  const added = dialog.getByRole('group', { name: 'Configuration 2' });
  await fill(added, { Type: '2 BHK', 'Carpet sq ft': '1,300', 'Min price': '1.2 Cr', 'Max price': '1.4 Cr' });
  await button(dialog, 'Save').click();
  await expect(added.getByText('2 BHK is listed twice')).toBeVisible();
  await fill(added, { Type: '3B + 2T', 'Carpet sq ft': '120.8 sq m' });
  await expect(added).toContainText(/Listed under 3 BHK.*Read as 1,300 sq ft/);
  await expectAccessible(page, 'project-units');
  await button(dialog, 'Save').click();
  await expect(dialog.getByText('Commission %: was “2%”, now “3%”')).toBeVisible();
  await button(dialog, 'Save').click();
  await expect(page.getByRole('row', { name: /2 BHK.*Sold out/ })).toBeVisible();
  // The commission that a colleague set while the form was open is kept.
  await expect(page.getByRole('row', { name: /3 BHK.*₹2,73,000/ })).toBeVisible();
  await expect(page.getByText('Legal approvals')).toBeVisible();
  await expectAccessible(page, 'project');

  await button(page.getByRole('group', { name: 'Photo 2' }), 'Remove').click();
  await button(dialog, 'Remove').click();
  await expect(page.getByRole('link', { name: 'Open Photo 2', includeHidden: true })).toHaveCount(0);
  await button(page, 'Take back').click();
  await dialog.getByLabel('Reason').fill('Stay order');
  await button(dialog, 'Take back').click();
  await expect(page.getByRole('row', { name: /Taken back Admin Stay order/ })).toBeVisible();
  expect((await agent.api('GET /projects')).total).toBe(0);
});

test('staff import a sheet and the register, and verify against it', async ({ service, openConsole }) => {
  await addProject(service, { name: 'Sample Revoked', regulator_id: reraNumber(8) });
  await addProject(service, { name: 'Sample Unlisted', regulator_id: reraNumber(9) });
  const page = await openConsole('/projects');
  const toList = () => page.getByRole('link', { name: 'Projects', exact: true }).click();
  const stored = async () => (await service.admin.api('GET /ops/projects')).items.length;

  await page.getByRole('link', { name: 'Import a sheet' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download the template' }).click();
  await upload(page, 'Choose a file', 'template.csv', fs.readFileSync(await (await download).path()));
  await expect(page.getByText('Not saved yet: 1 new')).toBeVisible();

  const sheet = (price) =>
    toCsv(
      [
        ['Price list'],
        SHEET_HEADER,
        sheetRow(1),
        [],
        sheetRow(2, { Project: 'Sample Court', 'Min price': price }),
      ],
      ';',
    );
  await upload(page, 'Choose a file', 'prices.csv', sheet('85'));
  await expect(page.getByRole('row', { name: /5 Min price “85”: This is under ₹1 lakh/ })).toBeVisible();
  await expect(button(page, 'Import')).toBeHidden();
  await expectAccessible(page, 'sheet-errors');
  await upload(page, 'Choose a file', 'prices.csv', sheet('85 L'));
  await expect(page.getByRole('row', { name: /^5 Sample Court New 2 BHK ?: 900 sq ft/ })).toBeVisible();
  expect(await stored()).toBe(2);
  await button(page, 'Import').click();
  await expect(page.getByText('Imported: 2 new, 0 updated')).toBeVisible();
  expect(await stored()).toBe(4);
  await upload(page, 'Choose a file', 'prices.csv', sheet('85 L'));
  await expect(page.getByText('Nothing to import')).toBeVisible();
  await upload(
    page,
    'Choose a file',
    'new-prices.csv',
    toCsv([
      ['RERA number', 'Configuration', 'Carpet sqft', 'Min price', 'Max price', 'Remarks'],
      [reraNumber(1), '3BHK+3T', '1133 - 1384', '1.2 Cr', '1.4 Cr'],
      [reraNumber(2), '2 BHK', '', '88 L', '106 Cr'],
    ]),
  );
  await expect(page.getByRole('row').nth(1)).toContainText(/₹90 L → ₹106 Cr.*The price rises by 11,678 %/);
  await expect(page.getByRole('row').nth(2)).toContainText('“1133 - 1384” is read as 1,259 sq ft');
  await expectAccessible(page, 'sheet-preview');

  await toList();
  await page.getByRole('link', { name: "Regulator's register" }).click();
  await upload(page, 'Choose a file', 'prices.csv', sheet('85 L'));
  await expect(page.getByText('column is missing')).toBeVisible();
  await upload(
    page,
    'Choose a file',
    'register.csv',
    registerCsv([
      [reraNumber(1), 'Approved'],
      [reraNumber(8), 'Revoked'],
    ]),
  );
  await expect(page.getByRole('definition')).toHaveText(['2', '1', '1', '1']);
  await expect(page.getByRole('row', { name: /Sample Revoked.*“Revoked”/ })).toBeVisible();
  await expectAccessible(page, 'register');
  await button(page, 'Import').click();
  await expect(page.getByText(/Imported on .*, with 1 registered/)).toBeVisible();

  await toList();
  await expect(page.getByRole('row', { name: /Sample Revoked.*Not verified/ })).toBeVisible();
  await expectAccessible(page, 'projects');
  await button(page, 'Not in register').click();
  await expect(page.getByRole('row')).toHaveText([/Project/, /Sample Unlisted/]);
  await button(page, 'All').click();
  await page.getByRole('searchbox').fill('heights');
  await expect(page.getByRole('row')).toHaveText([/Project/, /Sample Heights/]);
  await page.getByRole('link', { name: 'Sample Heights' }).click();
  await button(page, 'Verify').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('row', { name: 'Name Sample Heights SAMPLE HEIGHTS & PARK' })).toBeVisible();
  await expectAccessible(page, 'project-verify');
  await button(dialog, 'This is the same project').click();
  await expect(page.getByRole('row', { name: /Approved in the register/ })).toBeVisible();
});

test('staff verify many at once, and list what ends soon or has old prices', async ({
  service,
  openConsole,
}) => {
  const today = istDay(await service.clock.now());
  const unverified = (name, columns) => addProject(service, { name, verified: false, ...columns });
  await unverified('Sample Ending', { rera_valid_until: addDays(today, 10) });
  await unverified('Sample Lapsed', { rera_valid_until: addDays(today, -2) });
  await unverified('Sample Undated', { priced_at: istInstant(addDays(today, -70)) });
  const page = await openConsole('/projects?view=unverified');
  await button(page, 'Choose all shown').click();
  await expect(page.getByRole('checkbox', { name: 'Choose Sample Lapsed' })).toBeDisabled();
  await expectAccessible(page, 'projects-unverified');
  await button(page, 'Verify 2 projects').click();
  await expectAccessible(page, 'projects-verify-many');
  await button(page.getByRole('dialog'), 'I checked each with the regulator').click();
  await expect(page.getByRole('row')).toHaveText([/Project/, /Sample Lapsed.*registration ended/]);

  for (const [view, name] of [
    ['Ends within 30 days', /Sample Ending/],
    ['No end date', /Sample Undated/],
    ['Prices over 60 days old', /Sample Undated/],
  ]) {
    await button(page, view).click();
    await expect(page.getByRole('row')).toHaveText([/Project/, name]);
  }
  await page.getByRole('link', { name: 'Sample Undated' }).click();
  await button(page, 'Confirm prices').click();
  await expect(page.getByText('The prices are now as of today')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('No project matches')).toBeVisible();
});
