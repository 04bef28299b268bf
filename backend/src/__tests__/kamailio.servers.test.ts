import fs from 'node:fs';
import path from 'node:path';
import { freePort } from '../../../scripts/postgres';
import { findProgram } from '../../../scripts/programs';
import { PACKAGE_ROOT } from '../config/folders';
import { addAgent, addBuyer, addLockedLead } from '../testing/fixtures';
import { eventually, startTestService } from '../testing/harness';
import { CALL_SETTINGS, on, VIRTUAL_NUMBER } from '../testing/leads';
import { launch, scratchFolder } from '../testing/processes';

const [AGENT, BUYER, STRANGER] = ['+919731100011', '+919632200022', '+919533300033'];

const send = (text, retrans = true) =>
  `<send${retrans ? ' retrans="500"' : ''}><![CDATA[\n${text}\nContent-Length: 0\n\n]]></send>`;

/** The headers in which a carrier names the party that it speaks for. */
const naming = (number) => `Contact: <sip:${number}@[local_ip]:[local_port]>
P-Asserted-Identity: <sip:${number}@carrier.example>
Remote-Party-ID: <sip:${number}@carrier.example>`;

const opening = (method, from, uri, sequence, branch = '[branch]') => `${method} ${uri} SIP/2.0
Via: SIP/2.0/UDP [local_ip]:[local_port];branch=${branch}
From: "${from}" <sip:${from}@carrier.example>;tag=caller[pid]
To: <sip:${VIRTUAL_NUMBER}@carrier.example>[peer_tag_param]
Call-ID: [call_id]
CSeq: ${sequence} ${method}
Max-Forwards: 70`;

const TARGET = `sip:${VIRTUAL_NUMBER}@[remote_ip]:[remote_port]`;
const FIRST_BRANCH = 'z9hG4bK-first-[pid]';
const invite = (from) => `${send(`${opening('INVITE', from, TARGET, 1, FIRST_BRANCH)}\n${naming(from)}`)}
<recv response="100" optional="true"/>`;

const callAndTalk = (from) => `${invite(from)}<recv response="200" rrs="true"/>
${send(`${opening('ACK', from, '[next_url]', 1)}\n[routes]`, false)}
<pause milliseconds="2000"/>
${send(`${opening('BYE', from, '[next_url]', 2)}\n[routes]\n${naming(from)}`)}<recv response="200"/>`;

const callAndHear = (from, status) => `${invite(from)}<recv response="${status}"/>
${send(opening('ACK', from, TARGET, 1, FIRST_BRANCH), false)}`;

const reply = (status, tag) => `SIP/2.0 ${status}
[last_Via:]
[last_Record-Route:]
[last_From:]
[last_To:]${tag}
[last_Call-ID:]
[last_CSeq:]
${naming(BUYER)}`;

const refuse = (status) =>
  `<recv request="INVITE"/>${send(reply(status, ';tag=buyer'))}<recv request="ACK"/>`;
const answer = `${refuse('200 OK')}<recv request="BYE"/>${send(reply('200 OK', ''), false)}`;

let service, folder, kamailio, switchPort, trunkPort, agent, lead;
let runs = 0;

/** Plays one side of a call, and gives all that it sent and received. */
async function sipp(steps, { port = 0, address = '127.0.0.1' } = {}) {
  const base = path.join(folder, `side-${++runs}`);
  fs.writeFileSync(`${base}.xml`, `<?xml version="1.0"?><scenario name="side">${steps}</scenario>`);
  const options = `-sf ${base}.xml -i ${address} -bind_local -p ${port || (await freePort())} -mi ${address} -ci ${address} -m 1 -nostdin -timeout 30 -timeout_error -trace_msg -message_file ${base}.log`;
  const remote = port ? [] : [`127.0.0.1:${switchPort}`];
  const { code, output } = await launch(findProgram(['sipp']), [...remote, ...options.split(' ')], {
    cwd: folder,
  }).ended;
  const trace = fs.existsSync(`${base}.log`) ? fs.readFileSync(`${base}.log`, 'utf8') : output;
  if (code !== 0) throw new Error(`sipp failed:\n${trace}\n${kamailio.output()}`);
  return trace;
}

const bothSides = (caller, buyer) => Promise.all([sipp(caller), sipp(buyer, { port: trunkPort })]);
const latestCall = () =>
  eventually(async () => {
    const [call] = (await on(agent, lead)('GET /calls')).items;
    return call.outcome && call;
  });

beforeAll(async () => {
  service = await startTestService({ env: CALL_SETTINGS });
  agent = await addAgent(service, { phone: AGENT });
  lead = await addLockedLead(service, agent, { buyer: await addBuyer(service, { phone: BUYER }) });
  [folder, switchPort, trunkPort] = [scratchFolder(), await freePort(), await freePort()];
  const config = path.join(PACKAGE_ROOT, 'deploy/kamailio.cfg');
  kamailio = launch(findProgram(['kamailio']), ['-f', config, '-DD', '-Y', folder, '-w', folder], {
    env: {
      SIP_LISTEN: `udp:127.0.0.1:${switchPort}`,
      TRUNK_IP: '127.0.0.1',
      TRUNK_PORT: String(trunkPort),
      BACKEND_URL: service.url,
      CALL_SECRET: CALL_SETTINGS.CALL_SECRET,
    },
  });
  await sipp(`${send(opening('OPTIONS', STRANGER, TARGET, 1))}<recv response="200"/>`);
}, 90_000);

afterAll(async () => {
  await kamailio.kill();
  await service.stop();
  fs.rmSync(folder, { recursive: true });
});

test("check 10: a call connects through Kamailio, neither side sees the other's number, and the log gets its duration", async () => {
  await on(agent, lead)('POST /call');
  await sipp(callAndHear(STRANGER, 403));

  const [agentTrace, buyerTrace] = await bothSides(callAndTalk(AGENT), answer);
  expect(buyerTrace).toMatch(new RegExp(`INVITE sip:\\${BUYER}@[^]*From: *<sip:\\${VIRTUAL_NUMBER}@`));
  expect(buyerTrace).not.toContain(AGENT.slice(3));
  expect(agentTrace).not.toContain(BUYER.slice(3));
  const call = await latestCall();
  expect(call.outcome).toBe('answered');
  expect(call.duration_s).toBeGreaterThanOrEqual(1);

  await sipp(callAndHear(AGENT, 403));
  expect(kamailio.output()).not.toContain(BUYER.slice(3));
}, 90_000);

test.each([
  ['486 Busy Here', 'missed'],
  ['302 Moved Temporarily', 'failed'],
])(
  '%s is logged as %s and names nobody',
  async (status, outcome) => {
    await on(agent, lead)('POST /call');
    const [agentTrace] = await bothSides(callAndHear(AGENT, 480), refuse(status));
    expect(agentTrace).not.toContain(BUYER.slice(3));
    expect(await latestCall()).toMatchObject({ outcome, duration_s: 0 });
  },
  90_000,
);
