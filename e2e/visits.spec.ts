import fs from 'node:fs';
import { addDays, HOUR, istDay } from '@rel/domain/rules/ist';
import { fillInSettings, PLATFORM } from '../backend/src/testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject, slotIn } from '../backend/src/testing/fixtures';
import { buyerOf, codeOf, message, on } from '../backend/src/testing/leads';
import { button, expect, expectAccessible, test } from './fixtures';

test("a buyer's page has the visit and its code, and their request reaches operations", async ({
  service,
  open,
  openConsole,
}) => {
  await fillInSettings(service);
  await service.admin.api('PUT /ops/settings', { body: { ...PLATFORM, operations_phone: '080 4567 0000' } });
  const [agent, project] = [await addAgent(service, { name: 'Ravi Sample' }), await addProject(service)];
  const file = new Blob([fs.readFileSync('backend/src/demo/pictures/towers-1.webp')]);
  await service.admin.api('POST /ops/projects/{id}/pictures', { params: project, file });
  const lead = await addLockedLead(service, agent, { project });
  await on(agent, lead)('POST /messages', message('The plans are at https://example.com/plans.'));
  const web = await open(null, {
    path: (await buyerOf(service, lead)).path,
    viewport: { width: 360, height: 1200 },
  });
  const link = (name) => web.getByRole('link', { name });

  for (const text of [
    `Your visit code is ${await codeOf(service, lead)}`,
    project.regulator_id,
    PLATFORM.legal_name,
    'Ravi ·',
  ])
    await expect(web.getByText(text)).toBeVisible();
  await expect(web.getByRole('img', { name: 'Sample Heights' })).not.toHaveJSProperty('naturalWidth', 0);
  await expect(link('example.com')).toHaveAttribute('href', 'https://example.com/plans');
  await expect(link('4567')).toHaveAttribute('href', 'tel:+918045670000');
  await expect(link('Directions')).toHaveAttribute('href', /12\.9698,77\.75$/);
  const [download] = await Promise.all([web.waitForEvent('download'), link('Add to calendar').click()]);
  expect(download.suggestedFilename()).toBe('visit.ics');
  await button(web, 'Another day').click();
  await expect(web.getByText('You asked for another day')).toBeVisible();
  await expectAccessible(web, 'visits-buyer');

  const desk = await openConsole('/leads?view=requests');
  await expect(desk.getByText('Wants another day')).toBeVisible();
  await expectAccessible(desk, 'visits-requests');
  await desk.getByRole('link', { name: 'Sample', exact: true }).click();
  await button(desk, 'New slot').click();
  const dialog = desk.getByRole('dialog');
  await dialog.getByLabel('Day').fill(addDays(istDay(await service.clock.now()), 3));
  await dialog.getByLabel('From (IST)').fill('22:00');
  await dialog.getByLabel('To (IST)').fill('23:00');
  await button(dialog, 'New slot').click();
  await expect(dialog.getByText('choose a time in the day')).toBeVisible();
  await expectAccessible(desk, 'visits-night');
  await dialog.getByLabel('This visit is at night').check();
  await button(dialog, 'New slot').click();
  await expect(web.getByText('10 pm – 11 pm')).toBeVisible();
  await expect(web.getByText('You asked for another day')).toBeHidden();

  await on(agent, lead)('POST /stage', { stage: 'lost', reason: 'Sample' });
  await expect(web.getByText('This visit is cancelled')).toBeVisible();
  await expectAccessible(web, 'visits-cancelled');
  await button(web, 'Stop contacting me').click();
  await button(web, 'Withdraw consent').click();
  await expect(web.getByRole('heading', { name: 'We will not contact you again' })).toBeVisible();
});

test("operations confirm a visit with no outcome, open its slip, and add another to its agent's day", async ({
  service,
  openConsole,
}) => {
  await fillInSettings(service);
  const [agent, buyer] = [
    await addAgent(service, { name: 'Ravi Sample' }),
    await addBuyer(service, { first_name: 'Meera' }),
  ];
  await addProject(service, { name: 'Sample Orchard' });
  await addLockedLead(service, agent, { buyer, ...(await slotIn(service, -2 * HOUR)) });
  const desk = await openConsole('/leads?view=overdue');
  await desk.getByRole('link', { name: 'Meera' }).click();
  await button(desk, 'Confirm visit').click();
  await button(desk.getByRole('dialog'), 'Confirm visit').click();
  await expect(desk.getByRole('row', { name: /Visit confirmed.*operations/ })).toBeVisible();
  await expectAccessible(desk, 'visits-lead');
  await button(desk, 'Visit slip').click();
  await expect(desk.getByRole('row', { name: /Visit Confirmed on/ })).toBeVisible();
  await expectAccessible(desk, 'visits-slip');

  await desk.goto(`/ops/buyers/${buyer.id}`);
  await button(desk.getByRole('row', { name: /Sample Orchard/ }), 'Book visit').click();
  const dialog = desk.getByRole('dialog');
  await dialog.getByLabel('Day', { exact: true }).fill(addDays(istDay(await service.clock.now()), 2));
  await dialog.getByLabel("Add it to Ravi Sample's day").check();
  await expectAccessible(desk, 'visits-book');
  await button(dialog, 'Book visit').click();
  await expect(desk.getByText('Its agent has been told')).toBeVisible();
  expect((await agent.api('GET /leads')).items).toHaveLength(2);
});
