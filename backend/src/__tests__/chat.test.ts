import { DAY, HOUR, later, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { alertBuyers } from '../services/leads/prompts';
import { sendReminders } from '../services/leads/reminders';
import { addAgent, addLockedLead, slotIn } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { doneWithCode, buyerOf, CALL_SETTINGS, message, note, on, switchAt, textsTo } from '../testing/leads';
import { switchOn } from '../testing/queueFixtures';

let service, agent, row, lead, buyer;
beforeAll(async () => (service = await startTestService({ env: CALL_SETTINGS })));
beforeEach(async () => {
  agent = await addAgent(service);
  row = await addLockedLead(service, agent);
  [lead, buyer] = [on(agent, row), await buyerOf(service, row)];
});
afterAll(() => service.stop());

const textsOf = ({ items }) => items.map(({ text }) => text);
const read = ({ id }) => lead('POST /messages/{message_id}/read', undefined, { message_id: id });

test('agent and buyer share one thread, which staff read, and each message is live', async () => {
  const [phone, desk] = [await agent.listen(), await service.admin.listen()];
  expect(textsTo(service, row)[0].text).toMatch(
    /^Your Real Estate Lead visit code is \d{4} for \d+ \w+ at .+ [ap]m at Sample Heights\./,
  );
  expect(await buyer.api('GET /buyer/visit')).toMatchObject({ visit_slot_start: row.visit_slot_start });
  const sent = [await lead('POST /messages', message('ನಮಸ್ಕಾರ 🙏')), await buyer.say('<i>नमस्ते</i>')];
  expect(sent).toMatchObject([
    { sender: 'agent', text: 'ನಮಸ್ಕಾರ 🙏' },
    { sender: 'buyer', text: '<i>नमस्ते</i>' },
  ]);
  expect([await phone.next('message.new'), await phone.next('message.new')]).toEqual(sent);
  // Not every member may read a chat, so staff are told only that it changed.
  expect(await desk.next('chat.changed')).toEqual({ lead_id: row.id });
  expect(JSON.stringify(desk.frames)).not.toContain(sent[0].text);
  for (const socket of [phone, desk]) socket.close();
  for (const thread of [
    await lead('GET /messages'),
    await buyer.api('GET /buyer/messages'),
    await service.admin.api('GET /ops/leads/{id}/messages', { params: { id: row.id } }),
  ])
    expect(thread.items).toEqual(sent.toReversed());
});

test('a message sent twice is stored and announced once', async () => {
  const socket = await agent.listen();
  const body = message('Once');
  await Promise.all([1, 2, 3].map(() => buyer.api('POST /buyer/messages', { body })));
  expect((await refusal(lead('POST /messages', body))).status).toBe(409);
  await buyer.say('Last');
  await socket.next('message.new', ({ text }) => text === 'Last');
  expect(socket.frames.filter(({ type }) => type === 'message.new')).toHaveLength(2);
  expect(textsOf(await lead('GET /messages'))).toEqual(['Last', 'Once']);
  socket.close();
});

test('unread messages are counted, and ring once unless they are read at once', async () => {
  await service.clock.freeze();
  const noticesSoon = async () => {
    await service.clock.advance(5 * SECOND);
    await sendReminders(service.ctx, 'chat');
    return (await agent.api('GET /me/notices')).items;
  };
  await read(await buyer.say('Seen at once'));
  expect(await noticesSoon()).toEqual([]);

  const first = await buyer.say('One');
  await buyer.say('Two');
  await lead('POST /messages', message('Mine'));
  expect((await agent.api('GET /leads')).items).toMatchObject([{ unread_messages: 2 }]);
  expect(await noticesSoon()).toMatchObject([{ kind: 'chat', lead_id: row.id }]);
  await read(first);
  expect((await lead('GET')).unread_messages).toBe(1);
  expect(await noticesSoon()).toHaveLength(1);
  await service.clock.set(await service.clock.now());
});

test('a message over 5,000 characters is refused, and so is the 201st in an hour', async () => {
  expect((await refusal(buyer.say('x'.repeat(5001)))).message).toContain('at most 5,000');
  const earlier = { lead_id: row.id, sender: 'buyer', unread: false };
  const flood = Array.from({ length: 199 }, () => ({ ...earlier, ...message('Hello') }));
  await service.db.insertInto('messages').values(flood).execute();
  await buyer.say('The last');
  expect((await refusal(buyer.say('Too many'))).status).toBe(429);
  await lead('POST /messages', message('The agent still can'));
  await service.clock.advance(HOUR);
  expect((await buyer.say('Later')).text).toBe('Later');
});

test("a link expires after 30 days, and the agent's next message sends one new link", async () => {
  await service.clock.advance(20 * DAY);
  await Promise.all([
    agent.api('GET /me'),
    service.admin.api('GET /auth/session'),
    buyer.api('GET /buyer/visit'),
  ]);
  await service.clock.advance(10 * DAY);
  expect((await refusal(buyer.say('Hello'))).status).toBe(401);
  await lead('POST /messages', message('Still looking?'));
  await lead('POST /messages', message('Prices have dropped'));
  await service.clock.advance(2 * MINUTE);
  await alertBuyers(service.ctx);
  const again = await buyerOf(service, row, 2);
  expect(textsOf(await again.api('GET /buyer/messages'))).toHaveLength(2);
  expect(
    await service.db.selectFrom('buyer_links').selectAll().where('lead_id', '=', row.id).execute(),
  ).toHaveLength(2);
});

test('a lead lost after its visit ends the link and the chat; a booked one keeps both', async () => {
  await lead('POST /stage', await doneWithCode(service, row));
  await lead('POST /stage', { stage: 'lost', reason: 'Sample' });
  expect((await refusal(buyer.api('GET /buyer/messages'))).status).toBe(401);
  expect((await refusal(lead('POST /messages', message('Hello')))).status).toBe(409);

  const booked = await addLockedLead(service, agent);
  await on(agent, booked)('POST /stage', await doneWithCode(service, booked));
  await on(agent, booked)('POST /stage', { stage: 'booked', unit_value: 5_000_000 });
  await (await buyerOf(service, booked)).say('When do we sign?');
  expect(textsOf(await on(agent, booked)('GET /messages'))).toEqual(['When do we sign?']);
});

test('a released lead takes its notes and chat to the next agent, and leaves the former nothing', async () => {
  await lead('POST /notes', note('Wants a corner flat'));
  await lead('POST /follow-ups', { due_at: later(await service.clock.now(), HOUR) });
  await read(await buyer.say('Hello'));
  await lead('POST /call');
  const [next, former] = [await addAgent(service), await agent.listen()];
  await switchOn(next);
  await service.admin.api('POST /ops/leads/{id}/release', {
    params: { id: row.id },
    body: await slotIn(service, 2 * DAY),
  });
  await former.next(
    'data.stale',
    ({ routes }) => routes.includes('GET /leads') && routes.includes('GET /leads/open'),
  );
  expect((await refusal(buyer.say('Hello?'))).status).toBe(409);
  expect((await refusal(switchAt(service).dial(agent.phone))).status).toBe(404);

  const offer = await eventually(async () => (await next.api('GET /offers')).items[0]);
  await next.api('POST /offers/{id}/accept', { params: { id: offer.id } });
  expect(await on(next, row)('GET')).toMatchObject({ unread_messages: 1, next_follow_up_at: null });
  expect(textsOf(await on(next, row)('GET /notes'))).toEqual(['Wants a corner flat']);
  expect((await on(next, row)('GET /calls')).items).toMatchObject([{ outcome: 'failed' }]);

  const socket = await next.listen();
  await (await buyerOf(service, row, 2)).say('Hello again');
  await socket.next('message.new');
  expect(JSON.stringify(former.frames)).not.toContain('Hello again');
  expect((await refusal(lead('GET /messages'))).status).toBe(404);
  expect((await agent.api('GET /leads/open')).items).toEqual([]);
  for (const open of [socket, former]) open.close();
});
