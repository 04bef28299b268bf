import { randomUUID } from 'node:crypto';
import { ROUTES } from '@rel/domain/api/contract';
import { DAY, HOUR, istDay, later, MINUTE } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { addSignedBooking, deciding, fillInSettings, raise } from '../testing/bookings';
import {
  addAgent,
  addBuyer,
  addLockedLead,
  addProject,
  addVisit,
  slotIn,
  WHITEFIELD,
} from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { addOwnClient, buyerOf, CALL_SETTINGS, codeOf, note, on, switchAt } from '../testing/leads';
import { readPdf } from '../testing/pdfText';
import { switchOn } from '../testing/queueFixtures';

const PLANTED = { offered: '+919731864205', booked: '+919632750418', own: '+918123759046' };
const AGENT_ROUTES = Object.keys(ROUTES).filter((key) =>
  ['agent', 'agency_admin', 'signed_in'].includes(ROUTES[key].access),
);
const LEAD_ROUTES = AGENT_ROUTES.filter((key) => key.includes(' /leads/{id}'));
const QUERIES = [{ tab: 'own', state: 'all' }, { tab: 'closed' }, {}];

let service;
beforeAll(async () => (service = await startTestService({ env: CALL_SETTINGS })));
afterAll(() => service.stop());

/** The planted numbers that `value` holds, however their digits are spaced. */
function leaksIn(value) {
  const squeezed = JSON.stringify(value).replace(/[\s\-.,()]/g, '');
  return Object.values(PLANTED).filter((phone) => squeezed.includes(phone.slice(3)));
}

/** One body that suits most routes, since each takes only the fields that it declares. */
async function bodyForAll(text) {
  return {
    ...note(text),
    ...(await slotIn(service, 2 * DAY)),
    ...WHITEFIELD,
    reason: text,
    first_name: text,
    due_at: later(await service.clock.now(), HOUR),
    stage: 'visit_done',
    budget_max: 9_000_000,
    config_wanted: '2 BHK',
    taking_leads: true,
    amount: 1000,
    project_id: randomUUID(),
  };
}

test("a buyer's number reaches no agent by any route, event, push or PDF, and no log or table", async () => {
  await fillInSettings(service);
  const [agent, project] = [await addAgent(service), await addProject(service)];
  const agency = { id: randomUUID(), name: 'Sample Agency', admin_agent_id: agent.id };
  await service.db.insertInto('agencies').values(agency).execute();
  await service.db.updateTable('agents').set({ agency_id: agency.id }).where('id', '=', agent.id).execute();
  await agent.api('PUT /me/push-token', { body: { token: 'sample-device', platform: 'android' } });
  const socket = await agent.listen();
  const heard = [];
  const succeeded = new Set();
  const ask = (key, input) =>
    agent.api(key, input).then(
      (reply) => (heard.push([key, reply]), succeeded.add(key), reply),
      ({ status, message, details }) => {
        expect([key, status >= 400 && status < 500]).toEqual([key, true]);
        heard.push([key, message, details]);
      },
    );

  await switchOn(agent);
  const buyer = await addBuyer(service, { phone: PLANTED.offered });
  const lead = { ...(await addVisit(service, { project, buyer })), buyer };
  const offer = await socket.next('offer.new');
  await eventually(() => service.pushes.length > 0);
  await ask('POST /offers/{id}/accept', { params: { id: offer.id } });
  const chat = await buyerOf(service, lead);
  for (const typed of [
    '97318 64205',
    '+91-97318-64205',
    '9 7 3 1 8 6 4 2 0 5',
    '(973) 186.4205',
    '97318, 64205',
  ])
    await chat.say(`Ring me on ${typed}`);
  await ask('POST /leads/{id}/call', { params: { id: lead.id } });
  await switchAt(service).end(await switchAt(service).dial(agent.phone), 'answered', 30);
  await service.clock.advance(MINUTE);
  await socket.next('notice.new');

  const booking = await addSignedBooking(service, agent, {
    buyer: await addBuyer(service, { phone: PLANTED.booked }),
  });
  heard.push(await readPdf((await raise(agent, booking)).pdf_url));

  const client = await addBuyer(service, { phone: PLANTED.own, source: 'agent_own' });
  await buyerOf(service, await addLockedLead(service, agent, { buyer: client, project }));

  // Each route is tried with every id that the agent has been told, so a new route is covered as it is declared.
  const body = {
    ...(await bodyForAll(`The client is on ${PLANTED.own}`)),
    buyer_name: 'Sample',
    buyer_phone: PLANTED.own,
    project_id: (await addProject(service)).id,
    expected_visit: istDay(later(await service.clock.now(), 3 * DAY)),
  };
  const knownIds = () => new Set(JSON.stringify(heard).match(/(?<="id":")[\da-f-]{36}/g));
  async function walk(keys) {
    const ids = [...knownIds()];
    for (const key of keys)
      for (const id of key.includes('{') ? ids : ['']) {
        const inner = [...key.matchAll(/\{(\w+_id)\}/g)].map(([, name]) => name);
        const input = { body: ROUTES[key].body && body };
        if (!inner.length)
          for (const query of id ? [{}] : QUERIES) await ask(key, { ...input, query, params: { id } });
        else await ask(key, { ...input, params: { id: lead.id, [inner[0]]: id } });
      }
  }
  const last = ['DELETE /me', 'POST /auth/sign-out'];
  const reads = AGENT_ROUTES.filter((key) => key.startsWith('GET'));
  const handBack = 'POST /leads/{id}/hand-back';
  const writes = AGENT_ROUTES.filter((key) => ![...reads, ...last, handBack].includes(key));
  await walk(reads.filter((key) => !key.includes('{')));
  await walk(writes);
  await walk(reads);
  await walk(writes.filter((key) => key.includes('_id}')));
  // These need a lead in a state of its own.
  const missed = await addLockedLead(service, agent, await slotIn(service, -MINUTE));
  await ask('POST /leads/{id}/no-show', { params: missed, body: await slotIn(service, 9 * DAY) });
  const params = await addOwnClient(service, agent, await addProject(service), { phone: PLANTED.own });
  await ask('POST /leads/{id}/another-project', {
    params,
    body: { project_id: (await addProject(service)).id, ...(await slotIn(service, 8 * DAY)) },
  });
  await ask('POST /leads/{id}/stage', { params, body: { ...body, stage: 'lost' } });
  await ask('POST /leads/{id}/reopen', { params, body: {} });
  await walk([handBack]);
  for (const key of last) await ask(key, {});
  await socket.closed;

  expect(LEAD_ROUTES.filter((key) => !succeeded.has(key))).toEqual([]);
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    service.db,
  );
  const stored = [];
  for (const { tablename } of tables)
    stored.push([tablename, await service.db.selectFrom(tablename).selectAll().execute()]);
  for (const records of [heard, socket.frames, service.pushes, service.logLines, stored])
    expect(records.filter((record) => leaksIn(record).length)).toEqual([]);
  expect(leaksIn(service.sms)).toEqual(Object.values(PLANTED));
});

test("a reason from staff loses the buyer's number, however it is written, and a budget cannot hold one", async () => {
  await service.db.deleteFrom('platform_settings').execute();
  await fillInSettings(service);
  const [agent, buyer] = [await addAgent(service), await addBuyer(service, { phone: '+971501234567' })];
  const body = { reason: 'Rang from 971 50 123 4567' };
  const booking = await addSignedBooking(service, agent, { buyer });
  await deciding(service, await raise(agent, booking)).reject(body.reason);
  await service.admin.api('POST /ops/bookings/{id}/cancel', { params: { id: booking.id }, body });
  const { id } = await addLockedLead(service, agent, { buyer });
  await service.admin.api('POST /ops/leads/{id}/close', { params: { id }, body });
  for (const [route, times] of Object.entries({ 'GET /bookings': 2, 'GET /me/notices': 3, 'GET /leads': 1 }))
    expect(
      JSON.stringify(await agent.api(route, { query: { tab: 'closed' } })).match(/Rang from[^"]*/g),
    ).toEqual(Array(times).fill('Rang from 971 5[number hidden]'));

  const enquiry = {
    first_name: 'Sample',
    phone: '6362012345',
    budget_max: 6_362_012_345,
    config_wanted: '2 BHK',
    consent: true,
  };
  expect((await refusal(service.anyone.api('POST /enquiries', { body: enquiry }))).details).toEqual([
    { field: 'budget_max', message: 'This is too large for a budget' },
  ]);
});

test("an agent's own number is hidden from the buyer", async () => {
  const agent = await addAgent(service, { phone: '+919845671230' });
  const lead = await addLockedLead(service, agent);
  await on(agent, lead)('POST /messages', note('Use 98456 71230, or 98456 then 71230'));
  const { items } = await (await buyerOf(service, lead)).api('GET /buyer/messages');
  expect(items[0].text).toBe('Use [number hidden], or 98[number hidden]');
});

test("another agent's lead is 404 on every route and silent on the socket", async () => {
  const [owner, other] = [await addAgent(service), await addAgent(service)];
  const socket = await other.listen();
  const lead = await addLockedLead(service, owner, {
    buyer: await addBuyer(service, { source: 'agent_own' }),
  });
  const body = {
    ...(await bodyForAll('Sample')),
    project_id: (await addProject(service)).id,
    visit_code: await codeOf(service, lead),
  };
  const params = {
    id: lead.id,
    follow_up_id: (await on(owner, lead)('POST /follow-ups', body)).id,
    message_id: (await (await buyerOf(service, lead)).say('Hello')).id,
  };
  for (const key of LEAD_ROUTES) {
    const input = { params, body: ROUTES[key].body && body };
    expect([key, await refusal(other.api(key, input))]).toMatchObject([
      key,
      { status: 404, message: 'Lead not found' },
    ]);
    // The owner may be refused too, but never as a stranger.
    await owner.api(key, input).catch(({ status }) => expect([key, status]).toEqual([key, 409]));
  }

  // Events keep their order, so by the time this one arrives any stray one has too.
  await (await buyerOf(service, await addLockedLead(service, other))).say('For you');
  await socket.next('message.new');
  expect(JSON.stringify(socket.frames)).not.toContain(lead.id);
  expect(socket.frames.filter(({ type }) => type === 'message.new')).toHaveLength(1);
  socket.close();
});
