import { jest } from '@jest/globals';
import { HOUR, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { standInSwitch } from '../demo/calls';
import { giveUpOnCalls } from '../services/leads/calls';
import { addAgent, addLockedLead, freshPhone } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { CALL_SETTINGS, on, switchAt, VIRTUAL_NUMBER } from '../testing/leads';

let service, exchange, agent, row, lead;
beforeAll(async () => {
  service = await startTestService({ env: CALL_SETTINGS });
  exchange = switchAt(service);
  await service.clock.freeze();
});
beforeEach(async () => {
  agent = await addAgent(service);
  row = await addLockedLead(service, agent);
  lead = on(agent, row);
});
afterAll(() => service.stop());

const outcomes = async (of = lead) => (await of('GET /calls')).items.map(({ outcome }) => outcome);
const statusOf = async (call) => (await refusal(call)).status;

test('the log is written with the dial target, and the first report from the switch completes it', async () => {
  expect(await lead('POST /call')).toEqual({ dial_target: VIRTUAL_NUMBER });
  expect(await outcomes()).toEqual([null]);
  const call = await exchange.dial(`0${agent.phone.slice(3)}`, `0${VIRTUAL_NUMBER.slice(3)}`);
  expect(call).toMatchObject({ connect_to: row.buyer.phone, caller_id: VIRTUAL_NUMBER });
  await exchange.end(call, 'answered', 95);
  await exchange.end(call, 'missed', 0);
  expect((await lead('GET /calls')).items).toMatchObject([{ outcome: 'answered', duration_s: 95 }]);
});

test('a dial target works once, for that agent, on that number', async () => {
  await lead('POST /call');
  for (const from of [freshPhone(), (await addAgent(service)).phone, row.buyer.phone, 'anonymous'])
    expect(await statusOf(exchange.dial(from))).toBe(404);
  expect(await statusOf(exchange.dial(agent.phone, '+918045679999'))).toBe(404);
  const tries = await Promise.allSettled([1, 2, 3].map(() => exchange.dial(agent.phone)));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('the switch needs its secret, and reports only on calls that it connected', async () => {
  await lead('POST /call');
  const [log] = (await lead('GET /calls')).items;
  for (const bearer of ['', 'wrong', agent.tokens().access_token]) {
    expect(await statusOf(switchAt(service, bearer).dial(agent.phone))).toBe(401);
    expect(await statusOf(switchAt(service, bearer).end(log, 'answered', 1))).toBe(401);
  }
  expect(await statusOf(exchange.end(log, 'answered', 1))).toBe(404);
  expect(await outcomes()).toEqual([null]);
});

test('tapping Call on a second lead fails the first, so the wrong buyer cannot ring', async () => {
  const second = await addLockedLead(service, agent);
  await Promise.all([lead('POST /call'), lead('POST /call')]);
  await on(agent, second)('POST /call');
  expect((await exchange.dial(agent.phone)).connect_to).toBe(second.buyer.phone);
  expect(await outcomes()).toEqual(['failed', 'failed']);
});

test('a call that never reaches the switch fails after two minutes; one that does, only if never reported', async () => {
  await lead('POST /call');
  await service.clock.advance(2 * MINUTE);
  await exchange.dial(agent.phone);
  await lead('POST /call');
  await service.clock.advance(2 * MINUTE);
  await giveUpOnCalls(service.ctx);
  expect(await outcomes()).toEqual([null, null]);
  await service.clock.advance(1);
  expect(await statusOf(exchange.dial(agent.phone))).toBe(404);
  await eventually(async () => (await outcomes())[0]);
  expect(await outcomes()).toEqual(['failed', null]);
  await service.clock.advance(3 * HOUR);
  expect(await eventually(async () => (await outcomes())[1])).toBe('failed');
});

test("losing the lead, or the agent's suspension, ends a waiting dial target", async () => {
  await lead('POST /call');
  await lead('POST /stage', { stage: 'lost', reason: 'Sample' });
  expect(await statusOf(exchange.dial(agent.phone))).toBe(404);
  expect(await statusOf(lead('POST /call'))).toBe(409);
  expect(await outcomes()).toEqual(['failed']);

  await on(agent, await addLockedLead(service, agent))('POST /call');
  await service.admin.api('POST /ops/agents/{id}/suspend', {
    params: { id: agent.id },
    body: { reason: 'Sample' },
  });
  expect(await statusOf(exchange.dial(agent.phone))).toBe(404);
});

test.each(['CALL_NUMBERS', 'CALL_SECRET'])('without %s a call is refused and writes no log', async (name) => {
  const { settings } = service.ctx;
  service.ctx.settings = { ...settings, [name]: undefined };
  const failure = await refusal(lead('POST /call')).finally(() => (service.ctx.settings = settings));
  expect(failure).toMatchObject({ status: 409, message: expect.stringContaining('not set up') });
  expect(await outcomes()).toEqual([]);
});

test("the demo's stand-in answers a call, and says that it is a stand-in", async () => {
  const log = jest.spyOn(console, 'log').mockImplementation(() => undefined);
  await lead('POST /call');
  await service.clock.advance(3 * SECOND);
  await standInSwitch.run(service.ctx);
  expect(await outcomes()).toEqual(['answered']);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('stand-in'));
  log.mockRestore();
});
