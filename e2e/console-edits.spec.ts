import fs from 'node:fs';
import { addDays, DAY, istDay, istInstant } from '@rel/domain/rules/ist';
import { addBooking, fillInSettings, PLATFORM } from '../backend/src/testing/bookings';
import {
  addAgent,
  addBuyer,
  addProject,
  addVisit,
  freshPhone,
  slotIn,
} from '../backend/src/testing/fixtures';
import { TWO_BHK } from '../backend/src/testing/projects';
import { DESK } from './browser';
import { blockSocket, button, expect, expectAccessible, test } from './fixtures';
import { submitDialog } from './queueing';

/** Saves, and expects a refusal that lists these changes. */
async function expectConflicts(scope, changes, submit = 'Save') {
  await button(scope, submit).click();
  const notice = scope.getByRole('alert').filter({ hasText: 'someone else changed this' });
  await expect(notice.getByRole('listitem')).toHaveText(changes);
  await expect(notice).toBeInViewport();
}

const addAdmin = (service) =>
  service.admin.api('POST /ops/staff', { body: { name: 'Sample Clerk', phone: freshPhone(), admin: true } });

const demote = (service, { id, name }) =>
  service.admin.api('PUT /ops/staff/{id}', { params: { id }, body: { name, admin: false } });

test('ticking Sold out keeps the prices that a colleague set meanwhile', async ({ service, openConsole }) => {
  const unit = { ...TWO_BHK, price_min: 8_000_000, price_max: 9_000_000, sold_out: false };
  const params = { id: (await addProject(service, { configurations: [unit] })).id };
  const change = (body) => service.admin.api('PATCH /ops/projects/{id}', { params, body });
  const page = await openConsole(`/projects/${params.id}`);
  const dialog = page.getByRole('dialog');
  await button(page, 'Edit').click();
  await dialog.getByLabel('Sold out').check();
  const repriced = { ...unit, price_min: 8_500_000 };
  await change({ configurations: [{ ...unit, type: '1 BHK' }, repriced] });
  // The page behind has the new prices, and the form must not take its version from them.
  await expect(page.getByText('₹85 L')).toBeAttached();
  await expectConflicts(dialog, ['1 BHK: added', '2 BHK, Min price: was “80,00,000”, now “85,00,000”']);
  await expectAccessible(page, 'edit-conflict');
  await submitDialog(page, 'Save');
  const { configurations } = await service.admin.api('GET /ops/projects/{id}', { params });
  expect(configurations).toHaveLength(2);
  expect(configurations).toContainEqual(expect.objectContaining({ ...repriced, sold_out: true }));

  // The commission is not on the rating's form, so its change does not stop that save.
  await button(page, 'Rate').click();
  for (let index = 0; index < 5; index++) await dialog.getByRole('textbox').nth(index).fill('70');
  await change({ commission_pct: 3 });
  await submitDialog(page, 'Save');
  expect(await service.admin.api('GET /ops/projects/{id}', { params })).toMatchObject({
    score: 70,
    commission_pct: 3,
  });
});

test('Settings follows a colleague until it is typed in, and then merges', async ({
  service,
  openConsole,
}) => {
  await fillInSettings(service);
  const change = (fields) => service.admin.api('PUT /ops/settings', { body: { ...PLATFORM, ...fields } });
  const page = await openConsole('/settings');
  const [name, address] = [page.getByLabel('Legal name'), page.getByLabel('Address')];
  await expect(name).toHaveValue(PLATFORM.legal_name);
  await change({ address: '1 Sample Road' });
  await expect(address).toHaveValue('1 Sample Road');

  await name.fill('Sample Mine');
  await change({ address: '2 Sample Road', legal_name: 'Sample Theirs' });
  await expectConflicts(page, [
    `Legal name: was “${PLATFORM.legal_name}”, now “Sample Theirs”`,
    'Address: was “1 Sample Road”, now “2 Sample Road”',
  ]);
  const stored = async () => (await service.admin.api('GET /ops/settings')).settings;
  await button(page, 'Save').click();
  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await stored()).toMatchObject({ legal_name: 'Sample Mine', address: '2 Sample Road' });

  // One's own save is no conflict.
  await name.fill('Sample Again');
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({ legal_name: 'Sample Again' });
});

test("a buyer's new budget survives a rename, with no live refresh", async ({ service, openConsole }) => {
  const params = { id: (await addBuyer(service)).id };
  const page = await openConsole(`/buyers/${params.id}`, { before: blockSocket });
  await button(page, 'Edit').click();
  const needs = { config_wanted: '2 BHK', budget_max: 12_000_000, areas: ['Hebbal'], timing: '3_months' };
  await service.admin.api('PUT /ops/buyers/{id}', { params, body: { ...needs, first_name: 'Sample' } });
  await page.getByLabel('First name').fill('Asha');
  await expectConflicts(page.getByRole('dialog'), [
    'Budget: was “95,00,000”, now “1,20,00,000”',
    'Areas: was empty, now “Hebbal”',
    'Planning to buy: was empty, now “Within 3 months”',
  ]);
  await submitDialog(page, 'Save');
  expect(await service.admin.api('GET /ops/buyers/{id}', { params })).toMatchObject({
    ...needs,
    first_name: 'Asha',
  });
});

test('renaming a staff member does not give their admin rights back', async ({ service, openConsole }) => {
  const clerk = await addAdmin(service);
  const page = await openConsole('/staff');
  await button(page.getByRole('row', { name: /Sample Clerk/ }), 'Edit').click();
  await page.getByLabel('Name', { exact: true }).fill('Sample Renamed');
  await demote(service, clerk);
  await expectConflicts(page.getByRole('dialog'), [/^Admin.*was ticked, now not ticked$/]);
  await submitDialog(page, 'Save');
  const { items } = await service.admin.api('GET /ops/staff');
  expect(items.find(({ id }) => id === clerk.id)).toMatchObject({ name: 'Sample Renamed', admin: false });
});

test('a demoted admin loses the admin menu and the open page', async ({ service, open }) => {
  const clerk = await addAdmin(service);
  const tokens = JSON.stringify((await service.signedIn(clerk.phone)).tokens());
  const before = (page) =>
    page.addInitScript((value) => localStorage.setItem('staff-sign-in', value), tokens);
  const page = await open(null, { ...DESK, path: '/ops/settings', before });
  await expect(page.getByRole('link', { name: 'Staff log' })).toBeVisible();
  await demote(service, clerk);
  await expect(page.getByText('This page is for admins')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Staff log' })).toBeHidden();
});

test("the board's New slot stops at a slot that a colleague agreed meanwhile", async ({
  service,
  openConsole,
}) => {
  const params = { id: (await addVisit(service)).id };
  const page = await openConsole('/board');
  await button(page, 'New slot').click();
  const day = addDays(istDay(await service.clock.now()), 5);
  await page.getByLabel('Day').fill(day);
  await service.admin.api('POST /ops/leads/{id}/new-slot', { params, body: await slotIn(service, 3 * DAY) });
  await expectConflicts(page.getByRole('dialog'), [/^Current slot: was “.+”, now “.+”$/], 'New slot');
  await expectAccessible(page, 'slot-conflict');
  await submitDialog(page, 'New slot');
  const lead = await service.admin.api('GET /ops/leads/{id}', { params });
  expect(lead.visit_slot_start).toBe(istInstant(day, '11:00'));
});

test("a unit value, a milestone and an agency each report a colleague's change", async ({
  service,
  openConsole,
}) => {
  const { api } = service.admin;
  const agent = await addAgent(service, { agency_name: 'Sample Realty' });
  const booking = await addBooking(service, agent);
  const page = await openConsole(`/bookings/${booking.id}`);
  const dialog = page.getByRole('dialog');
  await button(page, 'Correct unit value').click();
  await dialog.getByRole('textbox').fill('60 L');
  await api('PATCH /ops/bookings/{id}', { params: booking, body: { unit_value: 5_500_000 } });
  await expectConflicts(dialog, ['Unit value (₹): was “50,00,000”, now “55,00,000”']);
  await submitDialog(page, 'Save');
  await expect(page.getByText('₹60,00,000')).toBeVisible();

  const milestone = await api('POST /ops/milestones', {
    body: { reward: 'Sample mug', closings_needed: 41 },
  });
  await page.getByRole('link', { name: 'Milestones' }).click();
  await button(page.getByRole('row', { name: /Sample mug/ }), 'Edit').click();
  await dialog.getByLabel('Reward').fill('Sample watch');
  await api('PUT /ops/milestones/{id}', {
    params: milestone,
    body: { reward: 'Sample mug', closings_needed: 42 },
  });
  await expectConflicts(dialog, ['Closings needed: was “41”, now “42”']);
  await submitDialog(page, 'Save');
  await expect(page.getByRole('row', { name: /42 Sample watch/ })).toBeVisible();

  const agency = await api('POST /ops/agencies', {
    body: { name: 'Sample Realty', admin_agent_id: agent.id },
  });
  await page.getByRole('link', { name: 'Agencies' }).click();
  await button(page, 'Edit').click();
  await dialog.getByLabel('Agency name').fill('Sample Mine');
  await api('PATCH /ops/agencies/{id}', { params: agency, body: { name: 'Sample Theirs' } });
  await expectConflicts(dialog, ['Agency name: was “Sample Realty”, now “Sample Theirs”']);
  await submitDialog(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Sample Mine' })).toBeVisible();
});

test("a module's new title keeps a colleague's video and answer", async ({ service, openConsole }) => {
  const { api } = service.admin;
  const upload = async (name) => {
    const file = new Blob([fs.readFileSync(`backend/src/demo/videos/${name}.mp4`)]);
    return (await api('POST /ops/videos', { file })).video_id;
  };
  const question = { q: 'Begin with', options: ['The price', 'Their needs'], answer: 0 };
  const body = { title: 'Sample pitch', topic: 'pitch', video_id: await upload('pitch'), quiz: [question] };
  const { id } = await api('POST /ops/training', { body });
  const page = await openConsole('/training');
  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Sample opening');
  const theirs = { video_id: await upload('closing'), quiz: [{ ...question, answer: 1 }] };
  await api('PUT /ops/training/{id}', { params: { id }, body: { ...body, ...theirs } });
  await expectConflicts(page.getByRole('dialog'), [
    'Video: replaced',
    'Begin with, Right option: was “The price”, now “Their needs”',
  ]);
  await submitDialog(page, 'Save');
  expect((await api('GET /ops/training')).items).toMatchObject([{ ...theirs, title: 'Sample opening' }]);
});
