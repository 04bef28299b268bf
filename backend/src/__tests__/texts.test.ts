import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY, later, MINUTE } from '@rel/domain/rules/ist';
import { TEXT_KINDS } from '@rel/domain/rules/texts';
import { readSettings } from '../config/settings';
import { kannelGateway } from '../gateways/sms';
import { startDueDeliveries } from '../services/accounts/deliveries';
import { pruneTexts } from '../services/accounts/texts';
import { addAgent, addLockedLead, freshPhone } from '../testing/fixtures';
import { refusal, startTestService, TEST_SECRETS } from '../testing/harness';
import { on, tokenIn } from '../testing/leads';

let service, agent, kannel, answer, received;
beforeAll(async () => {
  kannel = createServer((request, response) => {
    received.push(Object.fromEntries(new URL(request.url, 'http://kannel').searchParams));
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(kannel, 'listening');
  const env = {
    SMS_URL: `http://127.0.0.1:${kannel.address().port}/`,
    SMS_TEMPLATE_IDS: 'code=11, visit=12',
  };
  const sms = kannelGateway(readSettings({ ...TEST_SECRETS, ...env }));
  service = await startTestService({ env, gateways: { sms }, jobs: [] });
  agent = await addAgent(service);
});
beforeEach(async () => {
  [answer, received] = [take, []];
  await service.db.deleteFrom('texts').execute();
});
afterAll(() => (kannel.close().closeAllConnections(), service.stop()));

const take = (response) => response.writeHead(202).end();
const refuse = (response) => response.writeHead(503).end();
const askForCode = (phone) => service.anyone.api('POST /auth/otp', { body: { phone } });
const failed = async () => (await service.admin.api('GET /ops/texts/failed')).items;
const reportUrl = (text, status, reply = '') =>
  text['dlr-url'].replace('%d', status).replace('%A', encodeURIComponent(reply));

async function sendDue(afterMs = 0) {
  await service.clock.advance(afterMs);
  const sending = new Map();
  await startDueDeliveries(service.ctx, 'sms', sending);
  await Promise.all(sending.values());
}

test.each([
  ['does not answer in time', () => undefined],
  ['hangs up', (response) => response.destroy()],
  ['is behind a proxy that gives up', (response) => response.writeHead(504).end()],
])('when Kannel %s, the code works and the buyer gets no repeat', async (_name, doubtful) => {
  answer = doubtful;
  const phone = freshPhone();
  const lead = await addLockedLead(service, agent);
  await Promise.all([askForCode(phone), sendDue()]);
  const code = received.find(({ to }) => to === phone).text.slice(0, 6);
  await service.anyone.api('POST /auth/verify', { body: { phone, code } });
  await sendDue(5 * MINUTE);
  expect(received.filter(({ to }) => to === lead.buyer.phone)).toHaveLength(1);
  expect(await failed()).toMatchObject([{ problem: 'unconfirmed' }, { problem: 'unconfirmed' }]);

  for (const text of received) await fetch(reportUrl(text, 1));
  expect(await failed()).toEqual([]);
});

test('a refused text is shown and tried again, with the validity that it has left', async () => {
  answer = refuse;
  const lead = await addLockedLead(service, agent);
  await sendDue();
  expect(await failed()).toMatchObject([
    { kind: 'visit', problem: 'unsent', reason: 'HTTP 503', lead_id: lead.id, name: lead.buyer.first_name },
  ]);
  answer = take;
  await sendDue(10 * MINUTE);
  expect(received[1]).toMatchObject({
    validity: expect.stringMatching(/^14(29|30)$/),
    'meta-data': '?smpp?TEMPLATE_ID=12',
  });
  expect(await failed()).toEqual([]);
});

test('a text is not sent again after a crash between sending it and clearing it', async () => {
  await addLockedLead(service, agent);
  const { id, ...waiting } = await service.db.selectFrom('deliveries').selectAll().executeTakeFirstOrThrow();
  await sendDue();
  await service.db.insertInto('deliveries').values(waiting).execute();
  await sendDue();
  expect(received).toHaveLength(1);
  expect(await service.db.selectFrom('deliveries').select('id').execute()).toEqual([]);
});

test("a report needs its own text's signature, and a delivered text stays delivered", async () => {
  await askForCode(agent.phone);
  await askForCode(freshPhone());
  const [url, other] = received.map((text) => reportUrl(text, 16, 'NACK/validity expired'));
  for (const wrong of [
    url.replace('signature=', 'signature=x'),
    `${url.split('?')[0]}?${other.split('?')[1]}`,
  ])
    expect((await fetch(wrong)).status).toBe(401);
  expect(await failed()).toEqual([]);

  await fetch(url);
  expect(await failed()).toMatchObject([
    {
      problem: 'rejected',
      reason: 'validity expired',
      name: agent.name,
      phone_ending: agent.phone.slice(-4),
    },
  ]);
  for (const status of [1, 2]) await fetch(reportUrl(received[0], status));
  expect(await failed()).toEqual([]);
});

test('a text with no report is shown once one is overdue, and forgotten after a week', async () => {
  await askForCode(freshPhone());
  await service.clock.advance(14 * MINUTE);
  expect(await failed()).toEqual([]);
  await service.clock.advance(2 * MINUTE);
  await pruneTexts(service.ctx);
  expect(await failed()).toMatchObject([{ kind: 'code', problem: 'unreported', name: null }]);
  await service.clock.advance(7 * DAY);
  await pruneTexts(service.ctx);
  expect(await failed()).toEqual([]);
});

test('a text that 0.1.0 queued is sent as it was worded, and its link works', async () => {
  const lead = await addLockedLead(service, agent);
  await service.db.deleteFrom('texts').execute();
  const { vault } = service.ctx;
  const [token, expires_at] = ['Sample_token-of-010___', later(await service.clock.now(), DAY)];
  const sms = {
    to: lead.buyer.phone,
    text: `Your visit to ಮಾದರಿ. Chat with your agent: ${service.url}/chat#${token}`,
  };
  const row = { lead_id: lead.id, expires_at };
  await service.db
    .insertInto('buyer_links')
    .values({ ...row, token_digest: vault.digest(token) })
    .execute();
  const payload_sealed = vault.seal(JSON.stringify(sms));
  await service.db
    .insertInto('deliveries')
    .values({ ...row, channel: 'sms', payload_sealed })
    .execute();
  await sendDue();
  await sendDue(MINUTE);
  expect(received).toMatchObject([{ ...sms, coding: '2' }]);
  const headers = { Authorization: `Bearer ${token}` };
  expect((await fetch(`${service.url}/api/v1/buyer/visit`, { headers })).status).toBe(200);
});

test("deleting an account leaves no record of its texts, nor of its buyers'", async () => {
  const [phone, stranger] = [freshPhone(), freshPhone()];
  await askForCode(phone);
  const leaver = await addAgent(service, { phone });
  const lead = await addLockedLead(service, leaver);
  await sendDue();
  expect(tokenIn(received[1].text)).toMatch(/^[A-Za-z\d]{22}$/);
  await on(leaver, lead)('POST /stage', { stage: 'lost', reason: 'Bought elsewhere' });
  answer = refuse;
  await refusal(askForCode(stranger));
  const params = { id: leaver.id };
  await service.admin.api('POST /ops/agents/{id}/suspend', { params, body: { reason: 'Sample' } });
  await service.admin.api('DELETE /ops/agents/{id}', { params });
  expect(await service.db.selectFrom('texts').select('phone_ending').execute()).toEqual([
    { phone_ending: stranger.slice(-4) },
  ]);
  expect(await service.db.selectFrom('deliveries').select('id').execute()).toEqual([]);
});

test('staff are told which ids are missing, and a mistyped one is refused at the start', async () => {
  expect(await service.admin.api('GET /ops/texts/missing-ids')).toEqual({
    entity: true,
    kinds: TEXT_KINDS.filter((kind) => !['code', 'visit'].includes(kind)),
  });
  const problems = {
    'otp=1': 'Use the kinds code,',
    'code=1&x': 'digits only',
    '11': 'Use kind=id',
    'code=1,code=2': 'once',
  };
  for (const [SMS_TEMPLATE_IDS, problem] of Object.entries(problems))
    expect(() => readSettings({ ...TEST_SECRETS, SMS_TEMPLATE_IDS })).toThrow(problem);
});
