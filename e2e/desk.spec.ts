import { addDays, DAY, istDay } from '@rel/domain/rules/ist';
import { fillInSettings, PLATFORM } from '../backend/src/testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject, freshPhone } from '../backend/src/testing/fixtures';
import { PHONE } from './browser';
import { button, expect, expectAccessible, storedText, test } from './fixtures';
import { sheetOf } from './offerSheet';
import { queuedAgent, submitDialog } from './queueing';

test("an enquiry is qualified and becomes an offer on an agent's screen", async ({
  service,
  open,
  openApp,
  openConsole,
}) => {
  await addProject(service);
  const dear = {
    type: '2 BHK',
    carpet_sqft: 900,
    price_min: 9_500_000,
    price_max: 9_900_000,
    sold_out: false,
  };
  await addProject(service, { name: 'Sample Crest', configurations: [dear] });
  const app = await openApp(await queuedAgent(service, 'Sample Agent'));
  const buyer = await open(null, { ...PHONE, path: '/enquiry?utm_source=Hoarding&campaign=Diwali' });
  await buyer.getByLabel('First name').fill('Asha');
  await buyer.getByLabel('Mobile number').fill('081234 56789');
  await buyer.getByLabel('Budget').fill('90');
  await buyer.getByLabel('Configuration').selectOption('2 BHK');
  await buyer.getByLabel('Areas').fill('White');
  await buyer.getByRole('option', { name: 'Whitefield' }).click();
  for (const [typed, key] of [
    ['hebbal ', 'Tab'],
    ['varthur', 'Enter'],
    ['J P Nagar', 'Enter'],
    ['Kadugodi', 'Enter'],
    ['Kodathi', 'Tab'],
    ['', 'Tab'],
  ]) {
    await buyer.getByRole('combobox', { name: 'Areas' }).click();
    await buyer.keyboard.type(typed);
    await buyer.keyboard.press(key);
  }
  await buyer.getByLabel('Planning to buy').selectOption('Within 3 months');
  await button(buyer, 'Send enquiry').click();
  await expect(buyer.getByText('Tick the box')).toBeVisible();
  await expect(buyer.getByText('Add L or Cr')).toBeVisible();
  await expectAccessible(buyer, 'enquiry');
  await buyer.getByLabel('Budget').fill('90 L');
  await buyer.getByRole('checkbox').check();
  await button(buyer, 'Send enquiry').click();
  await expect(buyer.getByText('We have your enquiry')).toBeVisible();

  const desk = await openConsole();
  const waiting = desk.getByRole('link', { name: 'New enquiries 1' });
  await expect(waiting).toBeVisible();
  await expectAccessible(desk, 'ops-waiting');
  await waiting.click();
  await expect(desk.getByRole('row', { name: /Asha.*90 Budget fits/ })).toBeVisible();
  await expectAccessible(desk, 'ops-buyers');
  await desk.getByRole('link', { name: 'Asha' }).click();
  await expect(
    desk.getByText('Whitefield, Hebbal, Varthur, JP Nagar, Kadugodi, Kodathi', { exact: true }),
  ).toBeVisible();
  await expect(desk.getByRole('table', { name: 'Enquiries' })).toContainText(/hoarding.*Diwali.*Given/s);
  await button(desk, 'Qualify').click();
  await expect(desk.getByRole('row', { name: /Sample Heights Whitefield \(wanted\).* 84 1 / })).toBeVisible();
  await expectAccessible(desk, 'ops-buyer');
  await button(desk, 'Book visit').click();
  const Day = addDays(istDay(await service.clock.now()), 3);
  await desk.getByLabel('Day').fill(Day);
  await expect(desk.getByRole('dialog').getByRole('status')).toHaveText(
    new RegExp(`^\\w{3} ${Number(Day.slice(8))} .*, 11 am – 12 pm`),
  );
  await submitDialog(desk, 'Book visit');
  await expect(sheetOf(app)).toContainText('Sample Heights');

  await desk.getByLabel('Search all verified projects').fill('crest');
  await button(desk.getByRole('row', { name: /Sample Crest.*₹95 L/ }), 'Book visit').click();
  await submitDialog(desk, 'Book visit', { Day: addDays(Day, 1) });
  await expect(desk.getByRole('table', { name: 'Visits' })).toContainText('Sample Crest');
});

test('a caller imports a file, maps a column, calls down the list, and erases a buyer', async ({
  service,
  openConsole,
}) => {
  await addProject(service);
  const rows = [
    'Name,Ring,Budget,BHK',
    'ASHA RAO,9000020001,80-90 L,2bhk',
    'Uma,9000020002,not sure,',
    'Lost,9.19E+11,,',
  ];
  const desk = await openConsole('/buyers/import');
  await desk.getByRole('combobox', { name: 'Source' }).fill('Fair');
  await desk
    .getByLabel('Choose a file')
    .setInputFiles({ name: 'fair.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
  await expect(desk.getByText('No column is known to hold the mobile number')).toBeVisible();
  await desk.getByLabel('Ring').selectOption('Mobile number');
  await expect(desk.getByRole('row', { name: /4 Mobile number A spreadsheet has rounded/ })).toBeVisible();
  await expectAccessible(desk, 'ops-enquiry-import');
  await button(desk, 'Import').click();
  await expect(desk.getByText('The enquiries are imported')).toBeVisible();

  await desk.getByRole('link', { name: 'Buyers' }).click();
  await expect(desk.getByRole('row', { name: /Uma Not known yet.*fair/ })).toBeVisible();
  await button(desk, 'Next buyer').click();
  await expect(desk.getByRole('heading', { name: 'Asha' })).toBeVisible();
  await button(desk, 'Record call').click();
  await desk.getByLabel('Outcome').selectOption('Call back');
  await desk.getByLabel('Call back at').fill(`${addDays(istDay(await service.clock.now()), 1)}T16:30`);
  await expectAccessible(desk, 'ops-record-call');
  await submitDialog(desk, 'Record call', { Note: 'Driving' });
  await expect(desk.getByRole('row', { name: /Call back: Tomorrow, 4:30 pm Driving/ })).toBeVisible();

  await button(desk, 'Next buyer').click();
  await expect(desk.getByText('Budget: not sure')).toBeVisible();
  await button(desk, 'Edit').click();
  await submitDialog(desk, 'Save', { 'Mobile number': '90000 20003' });
  await expect(desk.getByRole('link', { name: '+919000020003' })).toBeVisible();
  await service.anyone.api('POST /enquiries', {
    body: { phone: '9000020003', config_wanted: 'Villa', consent: true },
  });
  await expect(desk.getByText('This buyer has enquired again')).toBeVisible();
  await expectAccessible(desk, 'ops-returning-buyer');
  await button(desk, 'Erase').click();
  await submitDialog(desk, 'Erase');
  await expect(desk.getByRole('table', { name: 'Buyers' }).getByRole('link')).toHaveText(['Asha']);
  await expectAccessible(desk, 'ops-buyers-due');
});

test("an agent reads the desk's handover", async ({ service, openApp }) => {
  const agent = await addAgent(service);
  const handover_note = 'Comes with her father, who cannot climb stairs. Show a low floor first.';
  const buyer = await addBuyer(service, {
    areas: ['Whitefield', 'Kadugodi'],
    timing: '3_months',
    handover_note,
  });
  const lead = await addLockedLead(service, agent, { buyer });
  const app = await openApp(agent, { path: `/leads/lead-detail?id=${lead.id}` });
  await app.getByText(handover_note).scrollIntoViewIfNeeded();
  await expect(app.getByText('Whitefield, Kadugodi')).toBeVisible();
  await expect(app.getByText('Within 3 months')).toBeVisible();
  await expectAccessible(app, 'lead-handover');
});

test('the app links to the privacy notice, before and after signing in', async ({ service, openApp }) => {
  for (const [agent, path] of [
    [null, '/'],
    [await addAgent(service), '/more'],
  ]) {
    const app = await openApp(agent, { path });
    await expect(button(app, 'Privacy notice')).toBeVisible();
    await expectAccessible(app, agent ? 'more-privacy' : 'sign-in-privacy');
    const opening = app.context().waitForEvent('page');
    await button(app, 'Privacy notice').click();
    await expect((await opening).getByText('If you are an agent')).toBeVisible();
  }
});

async function registerMeera(page, phone, today) {
  await page.getByLabel("Client's name").fill('Meera Rao');
  await page.getByLabel("Client's mobile number").fill(phone);
  await page
    .getByRole('button', { name: new RegExp(` ${Number(today.slice(8))} \\w+ ${today.slice(0, 4)}`) })
    .click();
  await button(page, 'Submit').click();
}

test('check 7: a client whom an agent registered 30 days ago is a duplicate for another', async ({
  service,
  openApp,
  openConsole,
}) => {
  await fillInSettings(service);
  await service.clock.set('2027-03-10T06:00:00Z');
  const project = await addProject(service);
  const app = await openApp(await addAgent(service), { path: '/leads?tab=own' });
  await app.getByRole('searchbox').fill('someone else');
  await button(app, 'Register own client').click();
  await button(app, 'Submit').click();
  await expect(app.getByText('Choose a project')).toBeVisible();
  await button(app, 'Submit').scrollIntoViewIfNeeded();
  await expect(app.getByText('The project is missing')).toBeInViewport();
  await expectAccessible(app, 'register-client');
  await button(app, 'Sample Heights, Whitefield').click();
  await registerMeera(app, '08123456789', '2027-03-12');
  await expect(app.getByText('Pending', { exact: true })).toBeVisible();

  const desk = await openConsole('/registrations');
  await expect(desk.getByRole('row', { name: /Meera Rao \+918123456789/ })).toBeVisible();
  await expectAccessible(desk, 'ops-registrations');
  await button(desk, 'Accept').click();
  const accepted = app.getByRole('button', { name: /Meera Rao.*90 days left/ });
  await expect(accepted).toContainText(PLATFORM.regulator_agent_id);
  await expectAccessible(app, 'own-clients');

  await service.clock.advance(30 * DAY);
  const rival = await openApp(await addAgent(service), { path: `/projects/project-detail?id=${project.id}` });
  await rival.getByRole('button', { name: /Register/ }).click();
  await registerMeera(rival, '+91 81234 56789', '2027-04-12');
  await expect(rival.getByText('Duplicate', { exact: true })).toBeVisible();
});

test('registrations are listed offline before their tab was opened, and search finds them', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const project_id = (await addProject(service)).id;
  const expected_visit = addDays(istDay(await service.clock.now()), 2);
  for (const buyer_name of ['Farah Khan', 'Anil Kumar', 'Meera Rao', 'Sunita Reddy'])
    await agent.api('POST /registrations', {
      body: { buyer_name, buyer_phone: freshPhone(), project_id, expected_visit },
    });
  const app = await openApp(agent, { path: '/leads' });
  await expect(app.getByText('No leads yet')).toBeVisible();
  await expect.poll(() => storedText(app)).toContain('Sunita');

  await app.context().setOffline(true);
  await app.getByRole('radio', { name: 'Own clients' }).click();
  await expect(app.getByText('Sunita Reddy')).toBeVisible();
  await app.getByRole('searchbox').fill('rao');
  await expect(app.getByText('Sunita Reddy')).toBeHidden();
  await expect(app.getByText('Meera Rao')).toBeVisible();

  await app.context().setOffline(false);
  await app.getByRole('searchbox').fill('khan');
  await expect(app.getByText('Farah Khan')).toBeVisible();
});

test('an admin fills in the settings, adds and removes staff, and finds it in the log', async ({
  open,
  openConsole,
}) => {
  const desk = await openConsole('/settings');
  await desk.getByLabel('Legal name').fill(PLATFORM.legal_name);
  await desk.getByLabel('Address').fill(PLATFORM.address);
  await desk.getByLabel('GST number').fill(PLATFORM.gstin.toLowerCase());
  await desk.getByLabel('RERA agent number').fill(PLATFORM.regulator_agent_id);
  await desk.getByLabel('Privacy email').fill('privacy@sample.example');
  await desk.getByLabel('Months that buyers are kept').fill('24');
  await button(desk, 'Save').click();
  await expect(desk.getByLabel('GST number')).toHaveValue(PLATFORM.gstin);
  await expectAccessible(desk, 'ops-settings');

  const enquiry = await open(null, { ...PHONE, path: '/enquiry' });
  const opening = enquiry.context().waitForEvent('page');
  await enquiry.getByRole('link', { name: 'Privacy notice' }).click();
  const notice = await opening;
  await expect(notice.getByRole('main')).toContainText(
    new RegExp(`${PLATFORM.legal_name}.*privacy@sample.example.*once 24 months`),
  );
  await expectAccessible(notice, 'privacy');

  await desk.getByRole('link', { name: 'Staff', exact: true }).click();
  await button(desk, 'Add staff member').click();
  await submitDialog(desk, 'Add staff member', { Name: 'Sample Clerk', 'Mobile number': '98450 77777' });
  const clerk = desk.getByRole('row', { name: /Sample Clerk/ });
  await expect(clerk).toBeVisible();
  await expectAccessible(desk, 'ops-staff');
  await button(clerk, 'Remove').click();
  await submitDialog(desk, 'Remove');
  await expect(clerk).toBeHidden();

  await desk.getByRole('link', { name: 'Staff log' }).click();
  await expect(desk.getByRole('row')).toContainText([
    /Who/,
    /Removed Sample Clerk from the staff/,
    /Added Sample Clerk to the staff/,
    /settings/,
  ]);
  await expectAccessible(desk, 'ops-log');
});
