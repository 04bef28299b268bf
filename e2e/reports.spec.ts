import fs from 'node:fs';
import { DAY, HOUR, istDay, later } from '@rel/domain/rules/ist';
import { addApprovedInvoice, fillInSettings } from '../backend/src/testing/bookings';
import {
  addAgent,
  addBuyer,
  addLockedLead,
  addProject,
  addVisit,
  freshPhone,
  slotIn,
} from '../backend/src/testing/fixtures';
import { doneWithCode, on } from '../backend/src/testing/leads';
import { DESK } from './browser';
import { button, expect, expectAccessible, test } from './fixtures';

const LONG_NAME = 'Venkatanarasimharajuvaripeta'.repeat(3);

test('a member sees only the pages and actions of their roles, and a granted role at once', async ({
  service,
  open,
  openConsole,
}) => {
  const lead = await addVisit(service);
  const { phone } = await service.admin.api('POST /ops/staff', {
    body: { name: 'Sample Caller', phone: freshPhone(), roles: ['pre-sales'] },
  });
  const tokens = JSON.stringify((await service.signedIn(phone)).tokens());
  const before = (page) =>
    page.addInitScript((value) => localStorage.setItem('staff-sign-in', value), tokens);
  const caller = await open(null, { ...DESK, path: `/ops/leads/${lead.id}`, before });
  await expect(caller.getByRole('navigation').getByRole('link')).toHaveText([
    'Overview',
    'Agents',
    'Buyers',
    'Leads',
    'Own clients',
    'Failed texts',
  ]);
  await expect(caller.getByRole('link', { name: /platform buyer/ })).toBeVisible();
  await expect(caller.getByRole('link', { name: 'Sample Heights' })).toBeHidden();
  await expect(caller.getByRole('region', { name: 'Queue trail' })).toContainText('Entered the queue');
  await expect(button(caller, 'Close lead')).toBeHidden();
  await caller.goto('/ops/bookings');
  await expect(caller.getByText('This page is for staff with the role Finance')).toBeVisible();

  const admin = await openConsole('/staff');
  await button(admin.getByRole('row', { name: /Sample Caller/ }), 'Edit').click();
  await admin.getByLabel(/^Finance/).check();
  await expectAccessible(admin, 'ops-roles');
  await button(admin, 'Save').click();
  await expect(caller.getByRole('heading', { name: 'Bookings' })).toBeVisible();
});

test("the first page shows the funnel, and an agent's page leads to their filtered list and its download", async ({
  service,
  openConsole,
}) => {
  await service.clock.freeze();
  const [agent, other] = [
    await addAgent(service, { name: LONG_NAME }),
    await addAgent(service, { name: 'Farah Khan' }),
  ];
  const project = await addProject(service);
  const buyers = [];
  for (const source of ['meta', 'meta', 'meta', 'meta', 'website']) {
    buyers.push(await addBuyer(service));
    const qualified_at = source === 'meta' ? await service.clock.now() : null;
    await service.db
      .insertInto('enquiries')
      .values({ buyer_id: buyers.at(-1).id, source, qualified_at })
      .execute();
  }
  await fillInSettings(service);
  await addApprovedInvoice(service, agent, {}, { project, buyer: buyers[0] });
  const visit = await addLockedLead(service, other, { project, buyer: buyers[1] });
  await on(other, visit)('POST /stage', await doneWithCode(service, visit));
  await addVisit(service, { project, buyer: buyers[2], slot: await slotIn(service, HOUR) });
  await service.clock.advance(3 * HOUR);

  const page = await openConsole();
  await expect(page.getByRole('row', { name: /^meta/ }).getByRole('cell')).toHaveText([
    'meta',
    '4',
    '4',
    '3',
    '2',
    '1',
    '1',
    '1',
    '25%',
  ]);
  await expect(page.getByText('3 (60%)')).toBeVisible();
  await expect(page.getByRole('row', { name: /^Whitefield/ })).toBeVisible();
  await page.setViewportSize({ width: 1280, height: 1400 });
  await expectAccessible(page, 'ops-overview');
  await page.setViewportSize(DESK.viewport);
  await page.getByLabel('To', { exact: true }).fill(istDay(later(await service.clock.now(), -2 * DAY)));
  await expect(page.getByText('No enquiry came in this period.')).toBeVisible();

  for (const list of ['Bookings', 'Leads', 'Agents']) {
    await page.getByRole('navigation').getByRole('link', { name: list }).click();
    const table = page.getByRole('table', { name: list });
    await expect(table).toContainText(LONG_NAME);
    const { x, width } = await table.boundingBox();
    expect(x + width, list).toBeLessThanOrEqual(DESK.viewport.width);
    if (list === 'Bookings') await expectAccessible(page, 'ops-long-name');
  }
  await page.getByRole('link', { name: LONG_NAME }).click();
  await expect(page.getByRole('group', { name: 'Paid, before tax' })).toContainText('₹70,000 is due');
  await expectAccessible(page, 'ops-agent');
  await page.getByRole('link', { name: 'Their leads' }).click();
  await expect(page.getByRole('row')).toContainText([/Buyer/, /Booked/]);

  await page.getByRole('combobox', { name: 'Agent' }).fill('khan');
  await page.getByRole('option', { name: /Farah Khan/ }).click();
  await page.getByLabel('Stage').selectOption('Visit done');
  await expect(page.getByRole('row')).toContainText([/Buyer/, /Farah Khan/]);
  await expectAccessible(page, 'ops-lead-filters');
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  expect(file.suggestedFilename()).toMatch(/^leads-.+\.csv$/);
  expect(
    fs
      .readFileSync(await file.path(), 'utf8')
      .trim()
      .split('\r\n'),
  ).toEqual([expect.stringContaining('Reference,Buyer'), expect.stringContaining('Farah Khan,Visit done')]);
});

test('a search of own clients finds a surname, and warns of an earlier rejection', async ({
  service,
  openConsole,
}) => {
  const [agent, project] = [await addAgent(service), await addProject(service)];
  const expected_visit = istDay(later(await service.clock.now(), DAY));
  const client = {
    buyer_name: 'Anil Gowda',
    buyer_phone: freshPhone(),
    project_id: project.id,
    expected_visit,
  };
  const { id } = await agent.api('POST /registrations', { body: client });
  await service.admin.api('POST /ops/registrations/{id}/reject', { params: { id } });
  await agent.api('POST /registrations', { body: client });
  const page = await openConsole('/registrations');
  await page.getByRole('searchbox').fill('gowda');
  await expect(page.getByRole('row')).toContainText([/Client/, /Staff rejected this client/, /Anil Gowda/]);
  await expectAccessible(page, 'ops-rejected-before');
});

test("the server's objection names a field as the form does", async ({ openConsole }) => {
  const page = await openConsole('/staff');
  const details = [
    { field: 'phone', message: 'Too short' },
    { field: 'start_day', message: 'Too early' },
  ];
  const error = { code: 'INVALID_INPUT', message: 'phone: Too short; start_day: Too early', details };
  await page.route('**/api/v1/ops/staff', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 400, json: { success: false, error } })
      : route.continue(),
  );
  await button(page, 'Add staff member').click();
  await page.getByLabel('Name', { exact: true }).fill('Sample Clerk');
  await page.getByLabel('Mobile number').fill('98450 77777');
  await button(page.getByRole('dialog'), 'Add staff member').click();
  await expect(page.getByRole('alert')).toHaveText('Mobile number: Too short; Start day: Too early');
});
