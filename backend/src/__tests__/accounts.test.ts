import { HOUR, MINUTE, SECOND } from '@rel/domain/rules/ist';
import request from 'supertest';
import { addAgent, freshPhone, ONBOARDING } from '../testing/fixtures';
import { ADMIN_PHONE, refusal, startTestService, userAt } from '../testing/harness';

let service;
beforeAll(async () => {
  service = await startTestService();
  await service.clock.freeze();
});
afterAll(() => service.stop());

const askForCode = (phone) => service.anyone.api('POST /auth/otp', { body: { phone } });
const verify = (phone, code = service.lastCode(phone)) =>
  service.anyone.api('POST /auth/verify', { body: { phone, code } });
const refresh = ({ refresh_token }) => service.anyone.api('POST /auth/refresh', { body: { refresh_token } });
const wrongCode = (phone) => (service.lastCode(phone) === '000000' ? '000001' : '000000');
const unsentCode = () =>
  ['000000', '000001', '000002'].find((code) => !service.sms.some(({ text }) => text.startsWith(code)));
const postFrom = (address, step, body) =>
  request(service.url).post(`/api/v1/auth/${step}`).set('X-Forwarded-For', `203.0.113.${address}`).send(body);
const statusWith = async ({ access_token }) =>
  (
    await fetch(`${service.url}/api/v1/auth/session`, {
      headers: { Authorization: `Bearer ${access_token}` },
    })
  ).status;

describe('one-time codes', () => {
  test('a new phone signs in, onboards, and returns as an agent however the phone is typed', async () => {
    await askForCode('08123456789');
    const first = await verify('+918123456789');
    expect(first.agent_exists).toBe(false);
    const body = {
      ...ONBOARDING,
      pan: ' abcpe 1234f',
      bank_ifsc: 'hdfc 0001234',
      bank_account: '0012 3456 7890',
    };
    const agent = await userAt(service.url, first).api('POST /me', { body });
    expect(agent).toMatchObject({
      phone: '+918123456789',
      pan: '••••••234F',
      bank_ifsc: 'HDFC0001234',
      bank_account: '••••••7890',
    });
    const row = await service.db
      .selectFrom('agents')
      .selectAll()
      .where('id', '=', agent.id)
      .executeTakeFirst();
    expect(JSON.stringify(row)).not.toMatch(/ABCPE1234F|001234567890/);
    expect(service.ctx.vault.open(row.bank_account_sealed)).toBe('001234567890');

    await askForCode('+91 81234 56789');
    expect(await verify('918123456789', service.lastCode('+918123456789'))).toMatchObject({
      agent_exists: true,
      agent_id: agent.id,
    });
  });

  test('a code works once', async () => {
    const phone = freshPhone();
    await askForCode(phone);
    const results = await Promise.allSettled([verify(phone), verify(phone), verify(phone)]);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code lasts five minutes', async () => {
    const [early, late] = [freshPhone(), freshPhone()];
    await Promise.all([askForCode(early), askForCode(late)]);
    await service.clock.advance(5 * MINUTE);
    await verify(early);
    await service.clock.advance(1);
    expect((await refusal(verify(late))).message).toMatch(/expired/);
  });

  test.each([
    [4, true],
    [5, false],
  ])('after %i wrong tries the right code works: %s', async (tries, works) => {
    const phone = freshPhone();
    await askForCode(phone);
    for (let n = 0; n < tries; n++)
      expect((await refusal(verify(phone, wrongCode(phone)))).details[0].field).toBe('code');
    expect(await verify(phone).then(Boolean, () => false)).toBe(works);
  });

  test('a phone gets five codes an hour from one address, also when they are asked for at once', async () => {
    const phone = freshPhone();
    const results = await Promise.allSettled(Array.from({ length: 8 }, () => askForCode(phone)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
    const response = await fetch(`${service.url}/api/v1/auth/otp`, {
      method: 'POST',
      body: JSON.stringify({ phone }),
    });
    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '3600']);
    await service.clock.advance(HOUR);
    await askForCode(phone);
  });

  test.each([0, 1, 2])('any unexpired code works: number %i of three', async (nth) => {
    const [phone, codes] = [freshPhone(), []];
    for (let n = 0; n < 3; n++) codes.push(await askForCode(phone).then(() => service.lastCode(phone)));
    expect((await verify(phone, codes[nth])).agent_exists).toBe(false);
  });

  test('three addresses that use up their codes and tries do not stop the owner at a fourth', async () => {
    const phone = freshPhone();
    for (const address of [1, 2, 3]) while ((await postFrom(address, 'otp', { phone })).status === 200);
    expect((await postFrom(4, 'otp', { phone })).status).toBe(200);
    const code = service.lastCode(phone);
    for (const address of [1, 2, 3])
      for (let n = 0; n < 10; n++) await postFrom(address, 'verify', { phone, code: unsentCode() });
    expect((await postFrom(4, 'verify', { phone, code })).status).toBe(200);
  });

  test.each([
    [1, 1, 99],
    [3, 3, 33],
    [25, 20, 4],
  ])(
    'with %i codes asked for, many addresses get %i texts and %i tries an hour',
    async (asked, texts, tries) => {
      const phone = freshPhone();
      for (let n = 0; n < asked; n++) await postFrom(n, 'otp', { phone });
      const guess = (_, n) => postFrom(n, 'verify', { phone, code: unsentCode() });
      const replies = await Promise.all(Array.from({ length: tries + 5 }, guess));
      expect(service.sms.filter(({ to }) => to === phone)).toHaveLength(texts);
      expect(replies.map(({ status }) => status).sort()).toEqual([
        ...Array(tries).fill(400),
        ...Array(5).fill(429),
      ]);
      await service.clock.advance(HOUR);
      await askForCode(phone);
      await verify(phone);
    },
  );

  test('a number outside India gets no code unless its country is listed', async () => {
    const [dubai, london] = ['+971501234567', '+447911123456'];
    expect(await refusal(askForCode(dubai))).toMatchObject({ status: 400, details: [{ field: 'phone' }] });
    const other = await startTestService({ env: { SMS_COUNTRIES: 'ae, SG' }, jobs: [] });
    await Promise.allSettled(
      [dubai, london, ADMIN_PHONE].map((phone) => other.anyone.api('POST /auth/otp', { body: { phone } })),
    );
    await other.stop();
    expect(other.sms.map(({ to }) => to).sort()).toEqual([ADMIN_PHONE, dubai]);
  });

  test('an address gets 300 codes an hour', async () => {
    await service.clock.advance(HOUR);
    for (let n = 0; n < 300; n++) await askForCode(freshPhone());
    expect((await refusal(askForCode(freshPhone()))).status).toBe(429);
    await service.clock.advance(HOUR);
  });

  test('known and unknown phones get the same reply, and a landline is refused', async () => {
    expect(await askForCode(ADMIN_PHONE)).toEqual(await askForCode(freshPhone()));
    expect((await refusal(askForCode('011 2345 6789'))).details[0].field).toBe('phone');
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const tokens = (await addAgent(service)).tokens();
    await service.clock.advance(15 * MINUTE - SECOND);
    expect(await statusWith(tokens)).toBe(200);
    await service.clock.advance(2 * SECOND);
    expect(await statusWith(tokens)).toBe(401);
    expect(await statusWith(await refresh(tokens))).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated, also hours later, for a pair that works', async () => {
    const first = (await addAgent(service)).tokens();
    const lost = await refresh(first);
    await service.clock.advance(5 * HOUR);
    const second = await refresh(first);
    expect([second.refresh_token, await statusWith(second)]).toEqual([lost.refresh_token, 200]);
    expect(await statusWith(await refresh(second))).toBe(200);
  });

  test('reusing a refresh token after its successor was used ends the sign-in', async () => {
    const first = (await addAgent(service)).tokens();
    const third = await refresh(await refresh(first));
    await refusal(refresh(first));
    expect((await refusal(refresh(third))).status).toBe(401);
  });

  test('a forged refresh token ends nothing', async () => {
    const tokens = (await addAgent(service)).tokens();
    await refusal(refresh({ refresh_token: tokens.refresh_token.replace('.0.', '.7.') }));
    expect(await statusWith(tokens)).toBe(200);
  });

  test('signing out ends the token and socket of that device only', async () => {
    const phone = await addAgent(service);
    const tablet = await service.signedIn(phone.phone);
    const socket = await phone.listen();
    await phone.api('POST /auth/sign-out');
    expect(await socket.closed).toBe(4401);
    expect([await statusWith(phone.tokens()), await statusWith(tablet.tokens())]).toEqual([401, 200]);
  });
});

describe('onboarding', () => {
  test('is refused for staff, for a second time, and outside the open cities', async () => {
    expect((await refusal(service.admin.api('POST /me', { body: ONBOARDING }))).status).toBe(403);
    expect((await refusal((await addAgent(service)).api('POST /me', { body: ONBOARDING }))).status).toBe(409);
    expect((await refusal(addAgent(service, { city: 'Pune' }))).message).toBe(
      'The service is open only in Bengaluru',
    );
  });
});
