import { DAY, HOUR, MINUTE } from '@rel/domain/rules/ist';
import { entryActor, entryTitle } from '@rel/domain/rules/leadWork';
import { addAgent, addLockedLead, addProject, addVisit, slotIn } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import {
  asStaff,
  codeFrom,
  addOwnClient,
  buyerOf,
  codeOf,
  doneWithCode,
  message,
  on,
  textOf,
  textsTo,
} from '../testing/leads';
import { settle, switchOn } from '../testing/queueFixtures';

let service, agent, row, lead;
beforeAll(async () => (service = await startTestService()));
beforeEach(async () => {
  agent = await addAgent(service, { name: 'Ravi Sample' });
  row = await addLockedLead(service, agent);
  lead = on(agent, row);
});
afterAll(() => service.stop());

const trail = ({ id }) => service.admin.api('GET /ops/leads/{id}', { params: { id } });
const pointsOf = async (one) => (await one.api('GET /leaderboard')).me.points;
const begun = async (columns) =>
  addLockedLead(service, agent, { ...(await slotIn(service, -10 * MINUTE)), ...columns });

async function kindsOfText({ id }) {
  const texts = await service.db.selectFrom('texts').select('kind').where('lead_id', '=', id).execute();
  return texts.map(({ kind }) => kind);
}

async function lastLine({ id }) {
  const [entry] = (await service.admin.api('GET /ops/leads/{id}/timeline', { params: { id } })).items;
  return [entryTitle(entry), entryActor(entry), entry.event.reason];
}

/** Another agent joins the queue, accepts the lead, and leaves again. */
async function nextAgent({ id }) {
  const next = await addAgent(service, { name: 'Meena Sample' });
  await switchOn(next);
  const offer = await eventually(async () =>
    (await next.api('GET /offers')).items.find(({ lead_id }) => lead_id === id),
  );
  await next.api('POST /offers/{id}/accept', { params: { id: offer.id } });
  await next.api('PUT /me/taking-leads', { body: { taking_leads: false } });
  return next;
}

describe('handing back', () => {
  test('the lead goes to the next agent with its slot and code, and the buyer is told twice', async () => {
    const [buyer, code] = [await buyerOf(service, row), await codeOf(service, row)];
    await lead('POST /messages', message('See you there'));
    await switchOn(agent);
    await lead('POST /hand-back', { reason: 'Unwell, call 98450 12345' });
    expect(await lastLine(row)).toEqual(['Handed back', 'Ravi Sample', 'Unwell, call [number hidden]']);
    expect((await refusal(lead('GET'))).status).toBe(404);
    await textOf(service, row, 'finding_agent');
    expect(await buyer.api('GET /buyer/visit')).toMatchObject({
      state: 'finding_agent',
      agent_first_name: null,
    });
    await asStaff(service, 'new-round', row);
    await settle(service);
    expect((await agent.api('GET /offers')).items).toEqual([]);
    await agent.api('PUT /me/taking-leads', { body: { taking_leads: false } });

    const next = await nextAgent(row);
    await textOf(service, row, 'visit', 2);
    expect(await buyer.api('GET /buyer/visit')).toMatchObject({
      state: 'planned',
      agent_first_name: 'Meena',
      visit_code: code,
      visit_slot_start: row.visit_slot_start,
    });
    await on(next, row)('POST /messages', message('I will meet you'));
    expect((await on(next, row)('GET /messages')).items).toMatchObject([
      { agent_id: next.id, agent_name: 'Meena' },
      { agent_id: agent.id, agent_name: 'Ravi' },
    ]);
  });

  test('a buyer who asked to cancel waits for staff, and is promised no agent', async () => {
    await (await buyerOf(service, row)).api('POST /buyer/requests', { body: { request: 'cancel' } });
    const next = await addAgent(service);
    await switchOn(next);
    await lead('POST /hand-back', { reason: 'They cancelled' });
    await settle(service);
    expect((await next.api('GET /offers')).items).toEqual([]);
    expect((await trail(row)).dispatch.state).toBe('withdrawn');
    expect(await kindsOfText(row)).toEqual(['visit']);
    await next.api('PUT /me/taking-leads', { body: { taking_leads: false } });
  });

  test('a visit that has begun waits for staff, and an own client or a done visit stays', async () => {
    const late = await begun();
    await on(agent, late)('POST /hand-back', { reason: 'Puncture' });
    expect((await trail(late)).dispatch.state).toBe('slot_begun');
    await textOf(service, late, 'needs_time');

    const own = await addOwnClient(service, agent, row.project);
    expect(await codeFrom(on(agent, own)('POST /hand-back', { reason: 'Busy' }))).toBe('OWN_CLIENT');
    await lead('POST /stage', await doneWithCode(service, row));
    expect(await codeFrom(lead('POST /hand-back', { reason: 'Busy' }))).toBe('WRONG_STAGE');
  });
});

test('a no-show, once the slot has begun, gets a new time or goes back to the desk', async () => {
  const slot = await slotIn(service, 3 * DAY);
  for (const body of [slot, {}]) expect(await codeFrom(lead('POST /no-show', body))).toBe('VISIT_NOT_DUE');
  const [kept, returned] = [await begun(), await begun()];
  await textOf(service, kept, 'visit');
  expect(
    (await refusal(on(agent, kept)('POST /no-show', { visit_slot_start: slot.visit_slot_start }))).status,
  ).toBe(400);
  expect(await on(agent, kept)('POST /no-show', slot)).toMatchObject({ ...slot, stage: 'locked' });
  expect(await lastLine(kept)).toEqual(['The buyer did not come: new time set', 'Ravi Sample', null]);
  await textOf(service, kept, 'visit', 2);

  expect(await on(agent, returned)('POST /no-show', {})).toBeNull();
  expect(await trail(returned)).toMatchObject({ agent_id: null, dispatch: { state: 'slot_begun' } });
  expect(await pointsOf(agent)).toBe(0);
});

test("staff's new slot moves an accepted visit, and both sides hear of it", async () => {
  await textOf(service, row, 'visit');
  const slot = await slotIn(service, 4 * DAY);
  expect(await asStaff(service, 'new-slot', row, slot)).toMatchObject({
    ...slot,
    stage: 'locked',
    agent_id: agent.id,
  });
  await textOf(service, row, 'visit', 2);
  expect((await agent.api('GET /me/notices')).items).toMatchObject([
    { title: 'Operations moved a visit of yours', lead_id: row.id },
  ]);
  const { staff } = await service.admin.api('GET /auth/session');
  expect(await lastLine(row)).toEqual(['Visit moved', `${staff.name} (operations)`, null]);
});

test.each([
  ['the agent', () => lead('POST /stage', { stage: 'lost', reason: 'Private reason' })],
  ['staff', () => asStaff(service, 'close', row, { reason: 'Private reason' })],
])('when %s close a lead before its visit, the buyer is told', async (_who, close) => {
  const buyer = await buyerOf(service, row);
  await close();
  expect((await textOf(service, row, 'cancelled')).text).toMatch(
    /^Your visit to Sample Heights on .+ is cancelled/,
  );
  const page = await buyer.api('GET /buyer/visit');
  expect(page).toMatchObject({ state: 'cancelled', visit_code: null });
  expect(JSON.stringify(page)).not.toContain('Private');
  for (const call of [
    () => buyer.say('Hello'),
    () => buyer.api('POST /buyer/requests', { body: { request: 'cancel' } }),
  ])
    expect((await refusal(call())).status).toBe(409);
});

test('a booking tells the buyer that a further visit is off, unless it has begun', async () => {
  const booked = { stage: 'booked', unit_value: 8_000_000 };
  const atSite = await addLockedLead(service, agent, await slotIn(service, 2 * DAY));
  for (const [one, wait] of [
    [row, 3 * DAY],
    [atSite, MINUTE],
  ]) {
    await on(agent, one)('POST /stage', await doneWithCode(service, one));
    await on(agent, one)('PUT /slot', await slotIn(service, wait));
  }
  await service.clock.advance(2 * MINUTE);
  for (const one of [row, atSite]) await on(agent, one)('POST /stage', booked);
  await textOf(service, row, 'cancelled');
  expect(await kindsOfText(atSite)).not.toContain('cancelled');
});

describe('a cancelled booking', () => {
  const BOOKED = { stage: 'booked', unit_value: 8_000_000 };
  async function book(one) {
    await on(agent, one)('POST /stage', await doneWithCode(service, one));
    return (await on(agent, one)('POST /stage', BOOKED)).booking;
  }
  const cancel = ({ id }) =>
    service.admin.api('POST /ops/bookings/{id}/cancel', { params: { id }, body: { reason: 'Loan refused' } });

  test('puts its lead back in follow-up, to be booked again', async () => {
    for (const one of [row, await addOwnClient(service, agent, row.project)]) {
      const first = await book(one);
      await cancel(first);
      expect(await on(agent, one)('GET')).toMatchObject({ stage: 'follow_up', booking: null });
      expect(await lastLine(one)).toEqual([
        'Booking cancelled',
        expect.stringContaining('operations'),
        'Loan refused',
      ]);
      expect((await on(agent, one)('POST /stage', BOOKED)).booking.id).not.toBe(first.id);
    }
    expect(await pointsOf(agent)).toBe(220);
  });

  test('closes its lead if the buyer has a newer one there', async () => {
    const booking = await book(row);
    const newer = await addVisit(service, row);
    await cancel(booking);
    expect(await lead('GET')).toMatchObject({ stage: 'lost', lost_reason: 'Loan refused' });
    await asStaff(service, 'close', newer, { reason: 'Sample' });
  });
});

test('points for a visit that nobody confirmed go with the lead, and a confirmed visit keeps them', async () => {
  const unproven = await begun();
  await on(agent, unproven)('POST /stage', { stage: 'visit_done' });
  await lead('POST /stage', await doneWithCode(service, row));
  for (const [one, left] of [
    [unproven, 10],
    [row, 10],
  ]) {
    await asStaff(service, 'release', one, await slotIn(service, 5 * HOUR));
    const next = await nextAgent(one);
    expect(await on(next, one)('GET')).toMatchObject({ visited_at: null, visit_confirmed: false });
    await on(next, one)('POST /stage', await doneWithCode(service, one));
    expect([await pointsOf(agent), await pointsOf(next)]).toEqual([left, 10]);
  }
});

test("an own client's name can be corrected, and the agent's own number is no client", async () => {
  const own = on(agent, await addOwnClient(service, agent, row.project, { name: 'Md Faisal' }));
  expect((await own('GET')).buyer.first_name).toBe('Faisal');
  expect((await own('PUT /name', { first_name: 'Faisal Khan' })).buyer.first_name).toBe('Faisal Khan');
  expect(await codeFrom(lead('PUT /name', { first_name: 'Other' }))).toBe('NOT_OWN_CLIENT');
  expect(await refusal(addOwnClient(service, agent, row.project, { phone: agent.phone }))).toMatchObject({
    status: 400,
    details: [{ field: 'buyer_phone' }],
  });
});

test('a client who withdrew their consent is not reopened', async () => {
  const client = await addOwnClient(service, agent, row.project);
  await (await buyerOf(service, client)).api('POST /buyer/withdraw-consent');
  expect(await codeFrom(on(agent, client)('POST /reopen', {}))).toBe('CONSENT_WITHDRAWN');
});

test('an own client whom staff closed is not reopened', async () => {
  const client = await addOwnClient(service, agent, row.project);
  await asStaff(service, 'close', client, { reason: 'Not a real buyer' });
  expect(await codeFrom(on(agent, client)('POST /reopen', {}))).toBe('CLOSED_BY_STAFF');
});

test('a lost own client is reopened where they were, while the registration is valid', async () => {
  const client = await addOwnClient(service, agent, await addProject(service));
  const own = on(agent, client);
  const lose = (one) => one('POST /stage', { stage: 'lost', reason: 'Went quiet' });
  expect(await codeFrom(own('POST /reopen', {}))).toBe('WRONG_STAGE');
  await lose(own);
  expect(await own('POST /reopen', {})).toMatchObject({ stage: 'locked', lost_reason: null });
  await eventually(() => textsTo(service, client).at(-1)?.kind === 'visit');
  await own('POST /stage', await doneWithCode(service, client));
  await lose(own);
  expect(await own('POST /reopen', {})).toMatchObject({ stage: 'follow_up', visit_pending: false });
  expect(await lastLine(client)).toEqual(['Reopened', 'Ravi Sample', null]);

  await Promise.all([lose(own), lose(lead)]);
  expect(await codeFrom(lead('POST /reopen', {}))).toBe('NOT_OWN_CLIENT');
  await service.clock.advance(92 * DAY);
  expect(await codeFrom(on(await service.signedIn(agent.phone), client)('POST /reopen', {}))).toBe(
    'REGISTRATION_ENDED',
  );
});
