import { addDays, DAY, HOUR, istDay, istInstant, later, MINUTE } from '@rel/domain/rules/ist';
import { demoRouter } from '../backend/src/demo/routes';
import { PLATFORM } from '../backend/src/testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject, slotIn } from '../backend/src/testing/fixtures';
import { addOwnClient, buyerOf, codeOf, doneWithCode, message, on } from '../backend/src/testing/leads';
import { switchOn } from '../backend/src/testing/queueFixtures';
import { button, expect, expectAccessible, storedText, test } from './fixtures';

const SMALL = { width: 360, height: 640 };
const detailOf = ({ id }) => ({ path: `/leads/lead-detail?id=${id}`, viewport: SMALL });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const section = (page, name) => page.getByRole('heading', { name, exact: true }).locator('../..');

const leadFor = async (service, agent, first_name, columns = {}) =>
  addLockedLead(service, agent, { buyer: await addBuyer(service, { first_name }), ...columns });

// Mid-morning, so that no slot crosses midnight.
test.beforeEach(async ({ service }) =>
  service.clock.set(istInstant(addDays(istDay(await service.clock.now()), 1), '10:00')),
);

test("the buyer's code confirms a visit, and an odd price is asked about before it is booked", async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, 'Meera');
  const code = await codeOf(service, lead);
  const page = await openApp(agent, detailOf(lead));
  await expect(page.getByText(/^Leave by/)).toBeVisible();
  await expect(button(page, 'Mark visit done')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: /^Map of/ })).toBeHidden();
  await expect(button(page, "Buyer didn't come")).toBeHidden();
  await expectAccessible(page, 'visit-ahead');

  await button(page, 'Mark visit done').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText('This is required');
  await page.getByLabel("Buyer's code").fill(code === '1111' ? '2222' : '1111');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('4 tries left');
  await expectAccessible(page, 'visit-code');
  await page.getByLabel("Buyer's code").fill(code);
  await button(page, 'Confirm').click();
  await expect(page.getByText(/Confirmed, 2\.2 km from the site$/)).toBeVisible();
  await expect(button(page, 'Mark booked')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'visit-done');

  await button(page, 'Visit slip').click();
  await expect(page.frameLocator('iframe').getByRole('table')).toContainText(lead.buyer.masked_ref);
  await page.goBack();

  await button(page, 'Mark booked').click();
  await page.getByLabel('Unit value').fill('900 Cr');
  await page.getByLabel('Unit number').fill('A-1203');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('₹9,00,00,00,000 is far from the prices');
  await expectAccessible(page, 'visit-unusual');
  await page.getByLabel('Unit value').fill('10 L');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('₹10,00,000 is far from the prices');
  expect((await agent.api('GET /bookings')).items).toEqual([]);
  await button(page, 'It is right').click();
  await expect(page.getByText('Unit A-1203: ₹10,00,000')).toBeVisible();
  await expect(page.getByText('₹14,000')).toBeInViewport();
  await expect(page.getByText(/^Next, the buyer signs/)).toBeVisible();
  await expectAccessible(page, 'visit-booked');

  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('switch', { name: /Show to buyer/ }).click();
  await page.getByRole('tab', { name: 'Leads' }).click();
  await expect(page.getByText('Unit A-1203')).toBeVisible();
  await expect(shown(page, /₹14,000|earn/i)).toHaveCount(0);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Help/ }).click();
  await expect(page.getByText('How turns work')).toBeVisible();
  await expect(shown(page, /commission/)).toHaveCount(0);
});

test('after five wrong codes, a visit that is due can still be marked done, unconfirmed', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, 'Meera');
  const visit_code = (await codeOf(service, lead)) === '1111' ? '2222' : '1111';
  for (let n = 0; n < 5; n++)
    await expect(on(agent, lead)('POST /stage', { stage: 'visit_done', visit_code })).rejects.toThrow();
  const page = await openApp(agent, { ...detailOf(lead), permissions: [] });
  await button(page, 'Mark visit done').click();
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await on(agent, lead)('PUT /slot', await slotIn(service, 20 * MINUTE));
  await button(page, 'Confirm').click();
  await expect(page.getByText(/^Done: .* Unconfirmed$/)).toBeVisible();
});

test('an agent hands a visit back, and after a no-show sets a new time or returns the buyer', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const project = await addProject(service);
  await leadFor(service, agent, 'Meera', { project, ...(await slotIn(service, 2 * DAY)) });
  await leadFor(service, agent, 'Arjun', { project, ...(await slotIn(service, -2 * HOUR)) });
  await leadFor(service, agent, 'Farah', { project, ...(await slotIn(service, -30 * MINUTE)) });
  const page = await openApp(agent, { viewport: SMALL });
  await expect(section(page, "Today's visits")).toContainText('Farah');
  await section(page, 'Coming visits').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'visit-home');

  await section(page, 'How did it go?')
    .getByRole('button', { name: /^Arjun/ })
    .click();
  await expect(page.getByText('How did the visit go?')).toBeVisible();
  await expect(button(page, "Buyer didn't come")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'visit-overdue');
  await button(page, "Buyer didn't come").click();
  await expectAccessible(page, 'visit-no-show');
  await button(page, 'Set a new time').click();
  await expect(button(page, 'Later month')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('The buyer did not come: new time set').locator('../..')).toContainText(
    /You · Today.*Tomorrow, 11 am – 12 pm/,
  );
  await page.goBack();
  await expect(section(page, 'Coming visits')).toContainText(/Arjun.*Meera/);

  await page.getByRole('button', { name: /^Farah/ }).click();
  await button(page, "Buyer didn't come").click();
  await button(page, 'Return to desk').click();
  await expect(shown(page, 'No visits today.')).toBeVisible();

  await page.getByRole('button', { name: /^Meera/ }).click();
  await button(page, 'Hand back').click();
  await page.getByLabel('Reason').fill('I am unwell');
  await expectAccessible(page, 'visit-hand-back');
  await button(page, 'Confirm').click();
  await expect(section(page, 'Coming visits')).toBeVisible();
  await expect(shown(page, 'Meera')).toBeHidden();
  expect((await agent.api('GET /leads')).items).toMatchObject([{ buyer: { first_name: 'Arjun' } }]);
});

test('a second project needs a free time, and the two leads link to each other', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, 'Meera');
  await addProject(service, { name: 'Sample Lakeside' });
  const page = await openApp(agent, { ...detailOf(lead), viewport: { width: 390, height: 844 } });
  await button(page, 'Visit another project').click();
  await expect(button(page, 'Later month')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a project');
  await expectAccessible(page, 'visit-another');
  await page.getByRole('button', { name: /^Sample Lakeside/ }).click();
  await choose(page, '10 am');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This clashes with the visit to Sample Heights');
  await expect(page.getByRole('alert')).toBeInViewport();
  await choose(page, '3 pm');
  await button(page, 'Save').click();
  await expect(section(page, 'Site visit')).toContainText(/Tomorrow, 3 pm – 4 pm.*Sample Lakeside/);
  await button(page, 'Mark visit done').click();
  await expect(page.getByText(/^You added this visit/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Visit another project').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'visit-linked');
  await page.getByRole('button', { name: /^Sample Heights.*Visit booked/ }).click();
  await expect(section(page, 'Other projects')).toContainText('Sample Lakeside');
});

test('an agent cannot register their own number', async ({ service, openApp }) => {
  const [agent, project] = [await addAgent(service), await addProject(service)];
  const page = await openApp(agent, { path: `/leads/register-client?project_id=${project.id}` });
  await page.getByLabel("Client's name").fill('Sample');
  await page.getByLabel("Client's mobile number").fill(agent.phone);
  await button(page, 'Later month').click();
  await page.getByRole('button', { name: /\b10 \w+ \d{4}/ }).click();
  await button(page, 'Submit').click();
  await expect(section(page, 'Client').getByRole('alert')).toContainText(/your own/i);
});

test('an own client is renamed, lost and reopened', async ({ service, openApp }) => {
  const agent = await addAgent(service);
  const lead = await addOwnClient(service, agent, await addProject(service), { name: 'Md Faisal' });
  const page = await openApp(agent, detailOf(lead));
  await button(page, 'Edit name').click();
  await page.getByLabel('Name', { exact: true }).fill('Faisal bhai');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Faisal bhai' })).toBeVisible();
  await expect(button(page, 'Hand back')).toBeHidden();

  await on(agent, lead)('POST /stage', { stage: 'lost', reason: 'Went quiet' });
  await button(page, 'Reopen lead').hover();
  await expectAccessible(page, 'visit-lost');
  await button(page, 'Reopen lead').click();
  await expect(button(page, 'Later month')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Mark visit done')).toBeVisible();
  await on(agent, lead)('POST /stage', await doneWithCode(service, lead));
  await on(agent, lead)('POST /stage', { stage: 'lost', reason: 'Went quiet again' });
  await expect(section(page, 'Lost because')).toContainText('Went quiet again');
  await button(page, 'Reopen lead').click();
  await button(page, 'Confirm').click();
  await expect(button(page, 'Mark booked')).toBeVisible();
});

test("Home ticks off a follow-up, shows a buyer's request and a further visit, and gives no rank for no points", async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, 'Meera');
  await on(agent, lead)('POST /follow-ups', {
    due_at: istInstant(istDay(await service.clock.now()), '18:00'),
  });
  const page = await openApp(agent);
  await expect(page.getByRole('button', { name: /^Rank/i })).toContainText('No points yet');
  await (await buyerOf(service, lead)).api('POST /buyer/requests', { body: { request: 'another_day' } });
  await expect(section(page, 'Coming visits')).toContainText('Wants another day');
  const done = button(page, 'Done Meera, Today, 6 pm');
  await done.scrollIntoViewIfNeeded();
  await expectAccessible(page, 'visit-home-follow-up');
  await done.click();
  await expect(page.getByText('None. Schedule one from a lead.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(done).toBeVisible();

  await on(agent, lead)('POST /stage', await doneWithCode(service, lead));
  await expect(page.getByText('Coming visits')).toBeHidden();
  await on(agent, lead)('PUT /slot', await slotIn(service, 3 * DAY));
  await expect(section(page, 'Coming visits')).toContainText('Meera');
});

test("offline, an older build's leads open in order, and nothing that needs the server can be pressed", async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const first = await leadFor(service, agent, 'Meera', await slotIn(service, 2 * DAY));
  await leadFor(service, agent, 'Arjun');
  await on(agent, first)('POST /follow-ups', { due_at: later(await service.clock.now(), HOUR) });
  const ADDED =
    /^(visit_(pending|confirmed|distance_m)|visited_at|code_\w+|buyer_request|next_due_at|other_leads|booking|actor|action|slot|reason)$/;
  const asBefore = async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ json: JSON.parse(body, (key, value) => (ADDED.test(key) ? undefined : value)) });
  };
  const page = await openApp(agent, {
    path: '/leads',
    before: (blank) => blank.route('**/api/v1/leads/open*', asBefore),
  });
  await expect.poll(() => storedText(page)).toContain('Arjun');
  await page.unrouteAll({ behavior: 'wait' });
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  const cards = page.getByRole('button', { name: /^(Meera|Arjun)/ });
  await expect(cards).toHaveText([/^Meera.*Visit: /, /^Arjun/]);
  await page.context().setOffline(true);
  await cards.first().click();
  for (const name of [
    'Mark visit done',
    'Move visit',
    'Visit slip',
    'Hand back',
    'Visit another project',
    /^Done ./,
  ])
    await expect(page.getByRole('button', { name })).toBeDisabled();
  await expect(button(page, 'Directions')).toBeEnabled();
  await expectAccessible(page, 'visit-offline');
});

test('after a lead changes hands, its chat and timeline say who did what', async ({ service, openApp }) => {
  const [asha, bala] = [await addAgent(service, { name: 'Asha Sample' }), await addAgent(service)];
  const lead = await leadFor(service, asha, 'Meera');
  await on(asha, lead)('POST /messages', message('See you at the gate'));
  await (await buyerOf(service, lead)).say('Which gate?');
  await on(asha, lead)('POST /hand-back', { reason: 'I am unwell' });
  await switchOn(bala);
  const page = await openApp(bala);
  await page.getByRole('button', { name: /^Accept/ }).click();
  await expect(page.getByText('Handed back').locator('../..')).toContainText(/Asha.* · Today.*I am unwell/);
  await on(bala, lead)('POST /messages', message('The north gate'));
  await page.getByRole('button', { name: /^Chat/ }).click();
  const bubble = (text) => page.getByText(text).locator('..');
  await expect(bubble('See you at the gate')).toHaveText('Asha (earlier agent)See you at the gate');
  await expect(bubble('Which gate?')).toHaveText('MeeraWhich gate?');
  await expect(bubble('The north gate')).toHaveText('The north gate');
  await expectAccessible(page, 'visit-chat');
});

test("Help gives operations' number once there is one", async ({ service, openApp }) => {
  const page = await openApp(await addAgent(service), { path: '/more', viewport: SMALL });
  await page.getByRole('button', { name: /^Help/ }).click();
  await expect(page.getByText('Operations has not given a phone number yet.')).toBeVisible();
  await service.admin.api('PUT /ops/settings', { body: { ...PLATFORM, operations_phone: '080 4567 0000' } });
  await expect(button(page, 'Call +918045670000')).toBeVisible();
  await expect(page.getByText(/₹50,00,000 at 2% earns you ₹70,000/)).toBeVisible();
  await expectAccessible(page, 'help');
});

test.describe('in the demo', () => {
  test.use({ assembly: { demo: async (ctx) => demoRouter(ctx, () => undefined) } });

  test("Visit done shows the buyer's code", async ({ service, openApp }) => {
    const agent = await addAgent(service);
    const lead = await leadFor(service, agent, 'Meera');
    const page = await openApp(agent, detailOf(lead));
    await button(page, 'Mark visit done').click();
    await expect(page.getByText(`Demo: the buyer's code is ${await codeOf(service, lead)}`)).toBeVisible();
    await expectAccessible(page, 'visit-demo-code');
  });
});
