import { addDays, DAY, HOUR, istDay, istInstant, istWeekday } from '@rel/domain/rules/ist';
import { addAgent, addProject, addVisit, slotIn } from '../backend/src/testing/fixtures';
import { switchOff } from '../backend/src/testing/queueFixtures';
import { button, expect, expectAccessible, test } from './fixtures';
import { pendingOffer } from './offerSheet';
import { FAR_AWAY, letRunOut, queuedAgent, submitDialog } from './queueing';

const rows = (page, table) => page.getByRole('table', { name: table }).locator('tbody tr');

test('the board follows a lead live, and each action moves it on', async ({ service, openConsole }) => {
  const project = await addProject(service);
  const page = await openConsole('/board');
  await expect(page.getByText('Nobody is taking leads.')).toBeVisible();
  await queuedAgent(service, 'Sample Farid', FAR_AWAY);
  const asha = await queuedAgent(service, 'Sample Asha');
  const bala = await queuedAgent(service, 'Sample Bala');
  await expect(rows(page, 'Agents in the queue')).toHaveText([
    /^1Sample Farid/,
    /^2Sample Asha/,
    /^3Sample Bala/,
  ]);

  const lead = await addVisit(service, { project, slot: await slotIn(service, HOUR) });
  const [offers, waiting] = [rows(page, 'Offers counting down'), rows(page, 'Waiting leads')];
  await expect(offers).toHaveText([/Sample Asha.*Not shown yet\d+ s/]);
  const params = { id: (await pendingOffer(asha)).id };
  await asha.api('POST /offers/{id}/shown', { params, body: { how: 'notification' } });
  await expect(offers).toContainText('Rang in the background');
  await asha.api('POST /offers/{id}/shown', { params });
  await expect(offers).toContainText('Shown on the phone');
  await asha.api('POST /offers/{id}/decline', { params, body: { reason: 'bad_time' } });
  await expect(offers).toContainText('Sample Bala');
  await letRunOut(service, bala);
  await expect(waiting).toContainText('Waiting');

  await button(waiting, 'New round').click();
  await expect(offers).toContainText('Sample Bala');
  await addVisit(service, {
    project: await addProject(service, { name: 'Sample Ridge', lat: 12.6, lng: 77.4 }),
  });
  await expect(waiting).toContainText('Sample Ridge');
  await expectAccessible(page, 'board');
  await button(offers, 'Withdraw').click();
  const ours = waiting.filter({ hasText: 'Sample Heights' });
  await expect(ours).toContainText('Paused');
  await service.clock.advance(2 * HOUR);
  await button(ours, 'New slot').click();
  const day = addDays(istDay(await service.clock.now()), 2);
  const chitra = await queuedAgent(service, 'Sample Chitra');
  await expect(page.getByText('Held while you choose')).toBeVisible();
  await submitDialog(page, 'New slot', { Day: day });
  await expect(page.getByText('It stays paused until you offer it again')).toBeVisible();
  await expect(rows(page, 'Agents in the queue').last()).toContainText('Sample Chitra');
  await button(ours, 'Offer again').click();
  await expect(page.getByText('It is being offered to Sample Asha')).toBeVisible();
  await asha.api('POST /offers/{id}/shown', {
    params: { id: (await pendingOffer(asha)).id },
    body: { how: 'notification' },
  });
  const inThreeDays = (istWeekday(await service.clock.now()) + 3) % 7;
  await bala.api('PATCH /me', { body: { offer_hours: { days: [inThreeDays], from: '09:00', to: '19:00' } } });
  await letRunOut(service, asha);
  await page.mouse.move(0, 0);
  await expect(rows(page, 'Agents in the queue').filter({ hasText: 'Sample Bala' })).toContainText(
    'Off hours',
  );
  await expect(offers).toHaveText([/Sample Chitra/]);
  const offer = await pendingOffer(chitra);
  expect(offer.visit_slot_start).toBe(istInstant(day, '11:00'));

  await offers.getByRole('link').click();
  await expect(page).toHaveURL(`/ops/leads/${lead.id}`);
  await chitra.api('POST /offers/{id}/accept', { params: { id: offer.id } });
  const trail = rows(page, 'Offers and skips');
  await expect(trail.first()).toContainText(/Sample FaridSkippedToo far: approx. 74 min away/);
  await expect(trail.filter({ hasText: 'Declined' })).toContainText(/Sample Asha.*Bad time/);
  await expect(trail.filter({ hasText: 'Ran out' })).toHaveText([
    /Sample Bala.*Never reached the phone/,
    /Sample Asha.*Rang in the background, but not answered/,
  ]);
  await expect(trail.filter({ hasText: 'Outside their offer hours' })).toContainText('Sample Bala');
  await expect(trail.last()).toContainText('Sample ChitraAccepted');
  await expectAccessible(page, 'lead-trail');

  await button(page, 'Release').click();
  await button(page.getByRole('dialog'), 'Release').click();
  await expect(page.getByRole('dialog').getByLabel('Day')).toHaveAttribute('aria-invalid', 'true');
  await switchOff(asha);
  await submitDialog(page, 'Release', { Day: istDay(Date.parse(offer.visit_slot_start) + DAY) });
  await expect(
    page.getByText(/Nobody can get it yet.*outside their offer hours or was already offered it/),
  ).toBeVisible();
  await expectAccessible(page, 'lead-released');
  await expect(button(page, 'New round')).toBeVisible();
  await button(page, 'Close lead').click();
  await submitDialog(page, 'Close lead', { Reason: 'Bought elsewhere' });
  await expect(button(page, 'Close lead')).toBeHidden();
  expect(await service.admin.api('GET /ops/leads/{id}', { params: { id: lead.id } })).toMatchObject({
    stage: 'lost',
    agent_id: null,
    lost_reason: 'Bought elsewhere',
  });
  await page.getByRole('link', { name: 'platform buyer' }).click();
  await expect(page.getByRole('link', { name: /^\+91/ })).toBeVisible();
});

test('staff find an agent, suspend them out of the queue and the app, and restore them', async ({
  service,
  openConsole,
  openApp,
}) => {
  const asha = await queuedAgent(service, 'Sample Asha');
  const bala = await addAgent(service, { name: 'Sample <b>Bala</b>' });
  const [page, app] = [await openConsole('/agents'), await openApp(asha)];
  const agents = rows(page, 'Agents');
  const search = page.getByLabel('Search by name or phone');
  await expect(agents).toHaveCount(2);
  await search.fill(bala.phone.slice(-7));
  await expect(agents).toHaveText([/Sample <b>Bala<\/b>/]);
  await search.fill('nobody');
  await expect(page.getByText('No agent matches that search.')).toBeVisible();
  await search.fill('asha');
  await expect(agents).toHaveText([/Sample Asha.*Taking leads/]);

  await button(agents, 'Suspend').click();
  await submitDialog(page, 'Suspend', { Reason: 'Did not attend two visits' });
  await expect(app.getByLabel('Mobile number')).toBeVisible();
  expect((await service.admin.api('GET /ops/board')).queue_size).toBe(0);
  await page.reload();
  await expect(search).toHaveValue('asha');
  await expect(agents).toHaveCount(1);
  await page.getByRole('link', { name: 'Agents' }).click();
  await expect(search).toHaveValue('');
  await expect(agents).toHaveCount(2);
  await expectAccessible(page, 'agents');
  await button(page, 'Suspended').click();
  await expect(agents).toHaveText([/Sample Asha.*Did not attend two visits/]);
  await button(agents, 'Restore').click();
  await expect(page.getByText('Nobody is suspended.')).toBeVisible();
});
