import fs from 'node:fs';
import path from 'node:path';
import { readSettings } from '../config/settings';
import { freshPhone, ONBOARDING } from '../testing/fixtures';
import { ADMIN_PHONE, eventually, refusal, TEST_SECRETS, userAt } from '../testing/harness';
import { freshInstallation, launch, runCommand, startServe } from '../testing/processes';

let installation;
beforeAll(async () => void (installation = await freshInstallation()));
afterAll(() => installation.remove());

test('names every missing or bad setting and exits', async () => {
  const { code, output } = await runCommand(['serve'], { DATA_KEY: 'short' }).ended;
  expect(code).toBe(1);
  for (const problem of ['TOKEN_SECRET: This is required', 'DATA_KEY: Use 32', 'SMS_URL', 'PUBLIC_URL'])
    expect(output).toContain(problem);
});

test.each([
  ['SMS_URL', 'http://app:secret@127.0.0.1/cgi-bin/sendsms', 'Leave out "user:password@"'],
  ['PUBLIC_URL', 'leads.example.com', 'Use an http or https URL'],
  ['PUBLIC_URL', 'https://example.com/leads', 'Use a URL with no path'],
  ['CORS_ORIGINS', 'http://localhost:8081, localhost', 'Use an http or https URL'],
  ['TRUST_PROXY', 'true', 'Use addresses'],
  ['CALL_SECRET', 'a', 'Use 32 characters'],
  ['SMS_COUNTRIES', 'AE,971', 'Use country codes'],
  ['ADMIN_PHONE', '+971501234567', 'Use an Indian number'],
  ['PORT', 'abc', 'Use a whole number from 0 to 65535'],
  ['OFFER_SECONDS', '0', 'Use a whole number from 1 to 600'],
])('refuses %s=%s', (name, value, problem) => {
  expect(() => readSettings({ ...TEST_SECRETS, [name]: value })).toThrow(`${name}: ${problem}`);
});

test('prints the templates to register, before there are any secrets', async () => {
  const { code, output } = await runCommand(['sms-templates'], { PUBLIC_URL: 'https://leads.example.com/' })
    .ended;
  expect(code).toBe(0);
  for (const line of [
    'https://leads.example.com/chat?\n',
    '{#numeric#} sec: https://leads.example.com/open',
    'code=…,visit=…',
  ])
    expect(output).toContain(line);
  expect(await runCommand(['sms-templates'], {}).ended).toEqual({
    code: 1,
    output: expect.stringContaining('PUBLIC_URL'),
  });
});

test('reads origins as a browser sends them, and proxies of every kind', () => {
  const given = { CORS_ORIGINS: 'https://App.example.com:443/', TRUST_PROXY: 'loopback, 10.0.0.0/8, ::1' };
  expect(readSettings({ ...TEST_SECRETS, ...given })).toMatchObject({
    CORS_ORIGINS: ['https://app.example.com'],
    TRUST_PROXY: ['loopback', '10.0.0.0/8', '::1'],
  });
});

test('a folder that cannot be made is one line, not a stack', async () => {
  const DATA_DIR = path.join(process.execPath, 'data');
  expect(await runCommand(['serve'], { ...installation.env, DATABASE_URL: '', DATA_DIR }).ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^ENOTDIR.*\n$/),
  });
});

test('has no demo, stops gracefully, and refuses another DATA_KEY', async () => {
  const service = await startServe(installation.env);
  expect((await refusal(userAt(service.url).api('GET /demo/phones'))).status).toBe(404);
  if (!installation.env.DATABASE_URL) {
    expect(await runCommand(['serve'], installation.env).ended).toEqual({
      code: 1,
      output: expect.stringContaining('Another process is using'),
    });
  }
  expect((await service.kill()).code).toBe(0);
  const otherKey = await runCommand(['serve'], { ...installation.env, DATA_KEY: 'x'.repeat(32) }).ended;
  expect(otherKey).toEqual({ code: 1, output: expect.stringContaining('DATA_KEY is not the key') });
}, 120_000);

test('the admin command lets another phone in, but not an agent', async () => {
  const [phone, agentPhone] = [freshPhone(), freshPhone()];
  const admin = (typed) => runCommand(['admin', typed], installation.env).ended;
  const refusedWith = (words) => ({ code: 1, output: expect.stringContaining(words) });
  let service = await startServe(installation.env);
  await userAt(service.url, await installation.signIn(service.url, agentPhone)).api('POST /me', {
    body: ONBOARDING,
  });
  if (!installation.env.DATABASE_URL) {
    expect(await admin(phone)).toEqual(refusedWith('Stop it first'));
    await service.kill();
  }
  expect(await admin('12345')).toEqual(refusedWith('not a mobile number'));
  expect(await admin('+971501234567')).toEqual(refusedWith('SMS_COUNTRIES'));
  expect(await admin(agentPhone)).toEqual(refusedWith("an agent's phone"));
  expect((await admin(phone.slice(3))).code).toBe(0);
  if (!installation.env.DATABASE_URL) service = await startServe(installation.env);
  const { api } = userAt(service.url, await installation.signIn(service.url, phone));
  expect((await api('GET /auth/session')).staff.admin).toBe(true);
  await service.kill();
}, 120_000);

test.each([
  ['run', 'start'],
  ['run', 'serve'],
  ['exec', '-c', 'node --liftoff-only dist/server/cli.js serve; exit'],
])('SIGTERM to npm %s %s stops the server', async (...args) => {
  // The real scripts, around a build that does nothing and a command that always serves.
  const { scripts } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  const cwd = fs.mkdtempSync(path.join(installation.folder, 'clone-'));
  fs.symlinkSync(path.resolve('dist'), path.join(cwd, 'dist'));
  const start = scripts.start.replace('demo', 'serve');
  fs.writeFileSync(
    path.join(cwd, 'package.json'),
    JSON.stringify({ scripts: { ...scripts, start, build: 'true' } }),
  );
  const env = { ...installation.env, PATH: process.env.PATH, npm_config_update_notifier: 'false' };
  const npm = launch('npm', args, { cwd, env });
  const url = await eventually(() => /"url":"(.*?)"/.exec(npm.output())?.[1], 50_000);
  // Ends only once the server has closed the output that it shares with npm.
  await npm.kill();
  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');
});

test('SIGKILL under writes, again and again, loses nothing that was acknowledged', async () => {
  const acknowledged = [];
  let tokens;
  for (const writes of [5, 20, 12]) {
    const service = await startServe(installation.env);
    const { api } = userAt(service.url, (tokens ??= await installation.signIn(service.url, ADMIN_PHONE)));
    const keepWriting = async () => {
      for (;;) {
        const body = {
          first_name: 'Sample',
          phone: freshPhone(),
          budget_max: 9_000_000,
          config_wanted: '2 BHK',
        };
        acknowledged.push((await api('POST /ops/buyers', { body })).id);
      }
    };
    const target = acknowledged.length + writes;
    const writers = Promise.allSettled([keepWriting(), keepWriting(), keepWriting()]);
    await eventually(() => acknowledged.length >= target);
    await service.kill('SIGKILL');
    await writers;
  }
  const service = await startServe(installation.env);
  const { api } = userAt(service.url, tokens);
  for (const id of acknowledged)
    expect((await api('POST /ops/buyers/{id}/qualify', { params: { id } })).id).toBe(id);
  await service.kill();
}, 180_000);
