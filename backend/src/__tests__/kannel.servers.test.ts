import fs from 'node:fs';
import { DAY, millis, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { freePort } from '../../../scripts/postgres';
import { findProgram } from '../../../scripts/programs';
import { readSettings } from '../config/settings';
import { kannelGateway } from '../gateways/sms';
import { addAgent, addLockedLead, addProject, freshPhone } from '../testing/fixtures';
import { eventually, refusal, startTestService, TEST_SECRETS } from '../testing/harness';
import { tokenIn } from '../testing/leads';
import { launch, scratchFolder } from '../testing/processes';
import { startSmppServer } from '../testing/smppServer';

const ENTITY = '1101000000000000001';
const TEMPLATES = { code: '1107000000000000001', visit: '1107000000000000002' };
const SUBMIT_FAILED = 0x45;

const folder = scratchFolder();
const boxes = [];
let service, operator, ports;

/** The shipped file, with only its addresses and folders changed. */
function writeConfig() {
  for (const name of ['texts', 'reports']) fs.mkdirSync(`${folder}/${name}`);
  const config = fs
    .readFileSync('deploy/kannel.conf', 'utf8')
    .replace('CHANGE.invalid', '127.0.0.1')
    .replace(/(?<=port = )\d+/g, (port) => ports[port])
    .replace(/\/var\/\w+\/kannel/g, folder);
  fs.writeFileSync(`${folder}/kannel.conf`, config);
}

async function startKannel() {
  // As Debian's init script starts them.
  const start = (box) => boxes.push(launch(findProgram([box]), ['-v', '4', '--', `${folder}/kannel.conf`]));
  const statusUrl = `http://127.0.0.1:${ports[13000]}/status.txt?password=CHANGE-admin`;
  const reports = (words) => eventually(async () => words.test(await (await fetch(statusUrl)).text()));
  start('bearerbox');
  await reports(/operator.*online/);
  start('smsbox');
  await reports(/smsbox:.*on-line/);
}

beforeAll(async () => {
  operator = await startSmppServer(({ tlvs }) => (tlvs['0x1401'] ? 0 : SUBMIT_FAILED));
  ports = { 2775: operator.port, 13000: await freePort(), 13001: await freePort(), 13013: await freePort() };
  writeConfig();
  const env = {
    SMS_URL: `http://127.0.0.1:${ports[13013]}/cgi-bin/sendsms?username=app&password=CHANGE-app`,
    SMS_ENTITY_ID: ENTITY,
    SMS_TEMPLATE_IDS: `code=${TEMPLATES.code},visit=${TEMPLATES.visit}`,
  };
  const sms = kannelGateway(readSettings({ ...TEST_SECRETS, ...env }));
  service = await startTestService({ env, gateways: { sms } });
});
afterAll(async () => {
  await Promise.all(boxes.map((box) => box.kill('SIGKILL')));
  operator.close();
  await service.stop();
  fs.rmSync(folder, { recursive: true });
});

const askForCode = (phone) => service.anyone.api('POST /auth/otp', { body: { phone } });
const partsTo = (phone) => operator.submitted.filter(({ to }) => `+${to}` === phone);
const arrival = (phone) => eventually(() => partsTo(phone)[0]);
const recordOf = (phone, state) =>
  eventually(() =>
    service.db
      .selectFrom('texts')
      .selectAll()
      .where('phone_digest', '=', service.ctx.vault.digest(phone))
      .where('state', '=', state)
      .executeTakeFirst(),
  );
const validFor = ({ expires_at }) => millis(expires_at) - Date.now();

test('an outage is a clear error, and then a code reaches the operator with its ids and is reported', async () => {
  const phone = freshPhone();
  // More failures than the five codes of an hour: none of them may count.
  for (let n = 0; n < 6; n++)
    expect(await refusal(askForCode(phone))).toMatchObject({ status: 503, code: 'SMS_UNAVAILABLE' });
  expect(await recordOf(phone, 'unsent')).toMatchObject({ reason: 'ECONNREFUSED' });

  await startKannel();
  await eventually(() => askForCode(phone));
  const text = await arrival(phone);
  expect(text).toMatchObject({ from: 'CHANGE', source_ton: 5, coding: 0, wants_receipt: true });
  expect(text.tlvs).toEqual({ '0x1400': ENTITY, '0x1401': TEMPLATES.code });
  expect(Math.round(validFor(text) / MINUTE)).toBe(5);
  expect(
    await service.anyone.api('POST /auth/verify', { body: { phone, code: text.text.slice(0, 6) } }),
  ).toMatchObject({ agent_exists: false });
  operator.report(text, 'DELIVRD');
  await recordOf(phone, 'delivered');
});

test.each([
  ['UNDELIV', '001'],
  ['REJECTD', '5105'],
  ['EXPIRED', '000'],
])('a receipt that says %s is shown to staff, without the code that it quotes', async (stat, err) => {
  const phone = freshPhone();
  await askForCode(phone);
  operator.report(await arrival(phone), stat, err);
  const { id } = await recordOf(phone, 'undelivered');
  expect((await service.admin.api('GET /ops/texts/failed')).items[0]).toMatchObject({
    id,
    problem: 'undelivered',
    reason: `stat:${stat} err:${err}`,
  });
});

test("every part of a buyer's long text has the ids, and its link arrives whole", async () => {
  const project = await addProject(service, { name: 'Sample Lakeside Habitat Phase 2 (Tower B)' });
  const { buyer } = await addLockedLead(service, await addAgent(service), { project });
  const parts = await eventually(() => partsTo(buyer.phone).length === 2 && partsTo(buyer.phone));
  for (const { tlvs } of parts) expect(tlvs).toMatchObject({ '0x1400': ENTITY, '0x1401': TEMPLATES.visit });
  expect(DAY - validFor(parts[0])).toBeLessThan(2 * MINUTE);
  const headers = { Authorization: `Bearer ${tokenIn(parts.map(({ text }) => text).join(''))}` };
  expect((await fetch(`${service.url}/api/v1/buyer/visit`, { headers })).status).toBe(200);
  operator.report(parts[0], 'DELIVRD');
  await recordOf(buyer.phone, 'delivered');
});

test('a kind without an id is still sent, and its refusal by the operator is recorded', async () => {
  const { id, phone } = await addAgent(service);
  await service.admin.api('POST /ops/agents/{id}/suspend', { params: { id }, body: { reason: 'Sample' } });
  expect((await arrival(phone)).tlvs).toEqual({ '0x1400': ENTITY });
  expect(await recordOf(phone, 'rejected')).toMatchObject({ reason: '0x00000045/Submit failed' });
});

test('a code that Kannel gets to after the timeout arrives once, and works', async () => {
  const [phone, smsbox] = [freshPhone(), boxes[1]];
  process.kill(smsbox.pid, 'SIGSTOP');
  await askForCode(phone).finally(() => process.kill(smsbox.pid, 'SIGCONT'));
  await recordOf(phone, 'unconfirmed');
  const text = await arrival(phone);
  await service.anyone.api('POST /auth/verify', { body: { phone, code: text.text.slice(0, 6) } });
  operator.report(text, 'DELIVRD');
  await recordOf(phone, 'delivered');
  expect(partsTo(phone)).toHaveLength(1);
});

test('Kannada in a text that 0.1.0 queued goes as UCS-2', async () => {
  const phone = freshPhone();
  await service.ctx.sms.send(phone, 'ಮನೆ ₹', { validityMs: 10 * SECOND });
  expect(await arrival(phone)).toMatchObject({ text: 'ಮನೆ ₹', coding: 8 });
});

test('no log holds a code, a link or a number', () => {
  const files = fs.readdirSync(folder).filter((name) => name.endsWith('.log'));
  expect(files.sort()).toEqual(['bearerbox.log', 'smsbox.log']);
  const logs = [
    ...files.map((name) => fs.readFileSync(`${folder}/${name}`, 'utf8')),
    ...boxes.map((box) => box.output()),
    ...service.logLines,
  ].join('\n');
  expect(logs).toContain('Submit failed');
  for (const { to } of operator.submitted) expect(logs).not.toContain(to.slice(2));
  expect(logs).not.toMatch(/is.your.Real|\d{6}\+is|chat\?t=/);
});
