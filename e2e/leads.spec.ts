import { addDays, HOUR, istDay, istInstant, later } from '@rel/domain/rules/ist';
import { addAgent, addBuyer, addLockedLead, addProject, slotIn } from '../backend/src/testing/fixtures';
import {
  buyerOf,
  CALL_SETTINGS,
  codeOf,
  note,
  on,
  switchAt,
  VIRTUAL_NUMBER,
} from '../backend/src/testing/leads';
import { button, expect, expectAccessible, storedText, test } from './fixtures';

test.use({ assembly: { env: CALL_SETTINGS } });

const MARKUP = '<img src=x onerror=alert(1)>';
const detailOf = ({ id }) => ({ path: `/leads/lead-detail?id=${id}` });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const tab = (page, name) => page.getByRole('radio', { name, exact: true });
const goBack = (page) =>
  page
    .getByRole('link', { name: /back$/i })
    .or(page.getByRole('button', { name: /(Go|,) back$/i }))
    .click();
const visitCard = (page) => page.getByRole('heading', { name: 'Site visit' }).locator('../..');
const notesOf = async (agent, lead) =>
  (await on(agent, lead)('GET /notes')).items.map(({ text }) => text).reverse();

async function leadFor(service, agent, first_name, { source = 'platform', ...columns } = {}) {
  return addLockedLead(service, agent, {
    buyer: await addBuyer(service, { first_name, source }),
    ...columns,
  });
}

async function release(service, { id }) {
  await service.admin.api('POST /ops/leads/{id}/release', {
    params: { id },
    body: await slotIn(service, HOUR),
  });
}

async function writeNote(page, text) {
  await page.getByLabel('Note', { exact: true }).fill(text);
  await button(page, 'Save note').click();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('');
}

async function confirmStage(page, name, field = null, value = '') {
  await button(page, name).click();
  if (field) await page.getByLabel(field).fill(value);
  await button(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('check 1: a fresh account sees the empty message, and leads then arrive in their tabs', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const page = await openApp(agent);
  await page.getByLabel('Leads', { exact: true }).click();
  await expect(page.getByText('No leads yet — turn on Taking leads')).toBeVisible();
  await expectAccessible(page, 'leads-empty');

  await leadFor(service, agent, 'Meera');
  await leadFor(service, agent, 'ಕಾವ್ಯ', {
    stage: 'follow_up',
    project: await addProject(service, { name: 'Sample Lakeside' }),
  });
  await leadFor(service, agent, 'Arjun', { stage: 'lost' });
  const { id } = await agent.api('POST /registrations', {
    body: {
      buyer_name: 'Farah Khan',
      buyer_phone: '8123456789',
      project_id: (await addProject(service)).id,
      expected_visit: addDays(istDay(await service.clock.now()), 2),
    },
  });
  await service.admin.api('POST /ops/registrations/{id}/accept', { params: { id } });
  await expect(card(page, 'Meera')).toContainText(/Sample Heights.*Visit booked.*No follow-up set/);
  await expect(card(page, 'ಕಾವ್ಯ')).toBeVisible();
  await expectAccessible(page, 'leads-list');
  await page.getByRole('searchbox').fill('lakeside');
  await expect(card(page, 'Meera')).toBeHidden();
  await expect(card(page, 'ಕಾವ್ಯ')).toBeVisible();
  await tab(page, 'Closed').click();
  await expect(page.getByText('No match in Closed')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(card(page, 'Arjun')).toContainText('Lost');

  await tab(page, 'Own clients').click();
  const farah = card(page, 'Farah.*Visit booked');
  await expect(farah).toBeVisible();
  await expectAccessible(page, 'leads-own');
  await farah.click();
  await expect(page.getByText(/^Registration90 days left · Valid until/)).toBeVisible();
  await expect(visitCard(page)).not.toContainText(/[ap]m – /);
  await button(page, 'Move visit').click();
  await expect(button(page, 'Later month')).toBeVisible();
  await button(page, 'Save').click();
  await expect(visitCard(page)).toContainText(', 11 am – 12 pm');
  await button(page, 'Edit needs').click();
  await page.getByLabel('Budget').fill('1.4 Cr');
  await tab(page, '3 BHK').click();
  await expectAccessible(page, 'leads-needs');
  await button(page, 'Save').click();
  await expect(page.getByText('₹1,82,000')).toBeVisible();
  await confirmStage(page, 'Mark lost', 'Reason', 'Bought elsewhere');
  await expect(page.getByText('Bought elsewhere').first()).toBeVisible();
});

test('check 10: a lead is called, rescheduled, followed up and booked', async ({ service, openApp }) => {
  // The calendar shows one month, so today must not be its last day.
  const today = `${addDays(istDay(await service.clock.now()), 31).slice(0, 7)}-10`;
  await service.clock.set(istInstant(today, '09:00'));
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, 'Meera');
  const calls = async () => (await on(agent, lead)('GET /calls')).items;
  const page = await openApp(agent, detailOf(lead));
  await expect(page.getByText('Up to ₹95 L')).toBeVisible();
  await expectAccessible(page, 'leads-detail');

  await button(page, 'Move visit').click();
  await page.getByRole('button', { name: /\b10 \w+ \d{4}/ }).click();
  await tab(page, '4 pm').click();
  await tab(page, ':30').click();
  await expectAccessible(page, 'leads-calendar');
  await button(page, 'Save').click();
  await expect(visitCard(page)).toContainText('Today, 4:30 pm – 5:30 pm');
  await button(page, 'Add follow-up').click();
  await button(page, 'Save').click();
  await button(page, 'Move Tomorrow, 11 am').click();
  await tab(page, '6 pm').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Done Tomorrow, 6 pm')).toBeVisible();

  await page.getByLabel('Home', { exact: true }).click();
  await expect(page.getByRole('button', { name: /Meera.*Today, 4:30 pm/ })).toBeVisible();
  await page.getByRole('button', { name: /^Meera.*Tomorrow, 6 pm/ }).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'leads-agenda');
  await page.getByRole('button', { name: /^Meera.*Tomorrow, 6 pm/ }).click();
  await expect(button(page, 'Done Tomorrow, 6 pm')).toBeVisible();
  await goBack(page);
  await page.getByLabel('Leads', { exact: true }).click();
  await button(page, 'Done Tomorrow, 6 pm').click();
  await expect(shown(page, 'Follow-up done')).toBeVisible();
  await confirmStage(page, 'Mark visit done', "Buyer's code", await codeOf(service, lead));
  await button(page, 'Mark booked').click();
  await page.getByLabel('Unit value').fill('85');
  await button(page, 'Confirm').click();
  await expect(page.getByText('Add L or Cr')).toBeVisible();
  await button(page, 'Cancel').click();
  await confirmStage(page, 'Mark booked', 'Unit value', '85 L');
  await expect(shown(page, 'Stage: Booked')).toBeVisible();
  expect((await agent.api('GET /bookings')).items).toMatchObject([{ unit_value: 8_500_000 }]);

  await page.route('**/call', (route) => route.abort(), { times: 1 });
  await button(page, 'Call').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  expect(await calls()).toEqual([]);
  await button(page, 'Call').click();
  await expect(page.getByText(`Dial ${VIRTUAL_NUMBER}`)).toBeVisible();
  const call = await switchAt(service).dial(agent.phone);
  expect(call).toMatchObject({ connect_to: lead.buyer.phone, caller_id: VIRTUAL_NUMBER });
  await expect(page.getByText(`Dial ${VIRTUAL_NUMBER}`)).toBeHidden();
  await switchAt(service).end(call, 'answered', 95);
  await expect(shown(page, 'Call answered, 1 min 35 s')).toBeVisible();
  expect(await calls()).toHaveLength(1);
  expect((await page.content()) + (await storedText(page))).not.toContain(lead.buyer.phone.slice(3));
});

test('check 11: notes written offline are pending, and are stored once and in order', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const [lead, released] = [await leadFor(service, agent, 'Meera'), await leadFor(service, agent, 'Arjun')];
  await on(agent, lead)('POST /notes', note('Earlier'));
  const page = await openApp(agent, detailOf(released));
  await expect(button(page, 'Save note')).toBeVisible();
  await goBack(page);
  await expect(card(page, 'Meera')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Earlier');

  await page.context().setOffline(true);
  await card(page, 'Arjun').click();
  await writeNote(page, 'Too late');
  await goBack(page);
  await card(page, 'Meera').click();
  await expect(page.getByText('Earlier')).toBeVisible();
  await expect(button(page, 'Call')).toBeDisabled();
  await expect(page.getByText("You're offline", { exact: true }).first()).toBeVisible();
  await page.getByLabel('Note', { exact: true }).fill('x'.repeat(5001));
  await button(page, 'Save note').click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 5,000 characters');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('x'.repeat(5001));
  await writeNote(page, 'First');
  await writeNote(page, 'ಎರಡನೆಯದು 🏠');
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(2);
  await page.getByText('Earlier').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'leads-offline');

  // A restart on which the page loads but the server cannot be reached.
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText('Earlier')).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(2);

  await release(service, released);
  await page.unrouteAll();
  await page.route(`**/${lead.id}/notes`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.reload();
  await expect.poll(() => notesOf(agent, lead)).toEqual(['Earlier', 'First', 'ಎರಡನೆಯದು 🏠']);
  await expect(page.getByText(/notes? waiting/)).toBeHidden();
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
  await expect(page.getByText('First', { exact: true })).toHaveCount(1);

  await goBack(page);
  await expect(page.getByText('This note was not saved. This lead is no longer yours')).toBeVisible();
  await expect(page.getByText('Too late')).toBeVisible();
  await expectAccessible(page, 'leads-refused');
  await button(page, 'Discard note').click();
  await expect(page.getByText('Too late')).toBeHidden();

  await expect.poll(() => storedText(page)).not.toContain('Arjun');
  await page.goto(detailOf(released).path);
  await expect(page.getByText('This lead is no longer yours')).toBeVisible();
  await expectAccessible(page, 'leads-gone');
});

test('agent, buyer and operations see one chat, with markup as text and numbers hidden', async ({
  service,
  open,
  openApp,
  openConsole,
}) => {
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, '<b>Meera</b>');
  await on(agent, lead)('POST /notes', note(`${MARKUP} note`));
  const buyer = await buyerOf(service, lead);
  const phone = await openApp(agent, { path: '/leads', viewport: { width: 320, height: 568 } });
  const web = await open(null, { path: buyer.path, viewport: { width: 390, height: 844 } });
  const desk = await openConsole('/leads');
  const send = async (page, text) => {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await button(page, 'Send').click();
  };

  await desk.getByRole('searchbox').fill('<b>mee');
  await expectAccessible(desk, 'leads-console');
  await desk.getByRole('link', { name: '<b>Meera</b>' }).click();
  await expect(desk.getByText(`${MARKUP} note`)).toBeVisible();
  await send(web, `${MARKUP} नमस्ते, I am on ${lead.buyer.phone.replace(/(\d{5})$/, '-$1')}`);
  await expect(card(phone, '<b>Meera</b>')).toContainText('1 unread');
  await card(phone, '<b>Meera</b>').click();
  await expect(phone.getByText(`${MARKUP} note`)).toBeVisible();
  const cutOff = await phone.getByText('Chat (1)').evaluate((label) => label.scrollWidth > label.clientWidth);
  expect(cutOff).toBe(false);
  await button(phone, 'Chat (1)').click();

  await send(phone, 'x'.repeat(5001));
  await expect(phone.getByRole('alert')).toHaveText('Use at most 5,000 characters');
  await expect(phone.getByRole('textbox', { name: 'Message' })).toHaveValue('x'.repeat(5001));
  await phone.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await send(phone, 'ನಾಳೆ ಸಿಗೋಣ 🙏');
  await expect(phone.getByRole('alert')).toContainText("Can't reach the server");
  await button(phone, 'Send').click();
  await expect(phone.getByRole('textbox', { name: 'Message' })).toHaveValue('');

  await phone.context().setOffline(true);
  await expect(button(phone, 'Send')).toBeDisabled();
  await buyer.say('Sent while you were away');
  await phone.context().setOffline(false);
  for (const [name, page] of Object.entries({ phone, web, desk })) {
    await expect(page.getByText('Sent while you were away')).toBeVisible();
    await expect(page.getByText(`${MARKUP} नमस्ते, I am on [number hidden]`)).toBeVisible();
    await expect(page.getByText('ನಾಳೆ ಸಿಗೋಣ 🙏')).toHaveCount(1);
    await expect(page.getByText(/operations (team )?can read this/)).toBeVisible();
    await expectAccessible(page, `leads-chat-${name}`);
  }
  await expect.poll(async () => (await on(agent, lead)('GET')).unread_messages).toBe(0);

  const start = istInstant(addDays(istDay(await service.clock.now()), 3), '17:00');
  await on(agent, lead)('PUT /slot', { visit_slot_start: start, visit_slot_end: later(start, 2 * HOUR) });
  await expect(web.getByText('5 pm – 7 pm')).toBeVisible();

  await on(agent, lead)('POST /stage', { stage: 'lost', reason: 'Sample' });
  await expect(web.getByText('This visit is cancelled')).toBeVisible();
});

test('a long chat is read back to its start, and closes when the lead is released', async ({
  service,
  openApp,
}) => {
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, 'Meera');
  const buyer = await buyerOf(service, lead);
  for (let nth = 1; nth <= 21; nth++) await buyer.say(`Question ${nth}?`);
  const page = await openApp(agent, detailOf(lead));
  await button(page, 'Chat (21)').click();
  await button(page, 'Show earlier messages').click();
  await expect(page.getByText('Question 1?')).toBeVisible();
  await expect(button(page, 'Show earlier messages')).toBeHidden();

  await release(service, lead);
  await expect(shown(page, 'This lead is no longer yours')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
  await expectAccessible(page, 'leads-chat-gone');
});

test('the offline copy follows the unread count', async ({ service, openApp }) => {
  const agent = await addAgent(service);
  const lead = await leadFor(service, agent, 'Meera');
  const page = await openApp(agent, { path: '/leads' });
  const kept = async () => /unread_messages\W+(\d+)/.exec(await storedText(page))?.[1];
  await expect.poll(kept).toBe('0');
  const { id } = await (await buyerOf(service, lead)).say('Hello');
  await expect.poll(kept).toBe('1');
  await on(agent, lead)('POST /messages/{message_id}/read', undefined, { message_id: id });
  await expect.poll(kept).toBe('0');
});

test("a notice does not cover the chat's message box", async ({ service, openApp }) => {
  const agent = await addAgent(service);
  const [lead, other] = [await leadFor(service, agent, 'Meera'), await leadFor(service, agent, 'Arjun')];
  const page = await openApp(agent, { path: `/leads/chat?id=${lead.id}` });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await (await buyerOf(service, other)).say('Hello');
  const notice = await page.getByText('New message from a buyer').boundingBox();
  const box = await page.getByRole('textbox', { name: 'Message' }).boundingBox();
  expect(notice.y + notice.height).toBeLessThan(box.y);
  await expectAccessible(page, 'leads-chat-empty');
});
