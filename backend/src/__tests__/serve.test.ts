import { freshPhone } from '../testing/fixtures';
import { ADMIN_PHONE, eventually, refusal, userAt } from '../testing/harness';
import { freshInstallation, runCommand, startServe } from '../testing/processes';

let installation;
beforeAll(async () => void (installation = await freshInstallation()));
afterAll(() => installation.remove());

test('names every missing or bad setting and exits', async () => {
  const { code, output } = await runCommand(['serve'], { DATA_KEY: 'short' }).ended;
  expect(code).toBe(1);
  for (const problem of ['TOKEN_SECRET: This is required', 'DATA_KEY: Use 32', 'SMS_URL', 'PUBLIC_URL'])
    expect(output).toContain(problem);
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
