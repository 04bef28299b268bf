import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { SECOND } from '@rel/domain/rules/ist';
import { readSettings } from '../config/settings';
import { pushSender } from '../gateways/push';
import { addAgent, addBuyer, addVisit, WHITEFIELD } from '../testing/fixtures';
import { eventually, startTestService, TEST_SECRETS } from '../testing/harness';

const NOTICE = { type: 'notice.new', title: 'T', body: 'B', data: { id: '1' } };
const PUSH = { ...NOTICE, token: 'device', platform: 'ios', ttl_seconds: 9 };
const hmac = (key, message) => createHmac('sha256', key).update(message).digest('hex');

let posts, statuses, PUSH_URL;
const relay = http.createServer(async (request, response) => {
  posts.push({ headers: request.headers, raw: await text(request) });
  response.writeHead(statuses.shift() ?? 202, { Location: '/elsewhere' }).end();
});

const signedWith = (key, { headers, raw }) =>
  headers['x-push-signature'] === `sha256=${hmac(key, `${headers['x-push-timestamp']}.${raw}`)}`;
const senderWith = (env) => pushSender(readSettings({ ...TEST_SECRETS, PUSH_URL, ...env }), console);

beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  PUSH_URL = `http://127.0.0.1:${relay.address().port}/push`;
});
beforeEach(() => void ([posts, statuses] = [[], []]));
afterAll(() => void relay.close().closeAllConnections());

test('with only PUSH_URL set, an offer is posted signed, with its seconds left and no buyer', async () => {
  const service = await startTestService({ env: { PUSH_URL } });
  try {
    await service.clock.freeze();
    const agent = await addAgent(service);
    await agent.api('PUT /me/push-token', { body: { token: 'device', platform: 'android' } });
    await agent.api('PUT /me/taking-leads', { body: { taking_leads: true, location: WHITEFIELD } });
    const buyer = await addBuyer(service, { first_name: 'Zarina' });
    statuses.push(503);
    await addVisit(service, { buyer });
    await eventually(() => posts.length === 1);
    await service.clock.advance(11 * SECOND);
    await eventually(() => posts.length === 2);

    const [{ id, expires_at }] = (await agent.api('GET /offers')).items;
    expect(JSON.parse(posts[0].raw)).toEqual({
      token: 'device',
      platform: 'android',
      type: 'offer.new',
      title: 'Site visit: earn ₹1,19,000',
      body: expect.stringContaining('Sample Heights'),
      data: { id, expires_at },
      ttl_seconds: 60,
      priority: 'high',
      sound: 'offer_alert.wav',
      channel: 'offers',
      category: 'offer',
      collapse_key: `offer.new:${id}`,
    });
    expect(JSON.parse(posts[1].raw).ttl_seconds).toBe(49);
    for (const post of posts) {
      expect(signedWith(hmac(TEST_SECRETS.TOKEN_SECRET, 'push relay'), post)).toBe(true);
      expect(post.raw).not.toMatch(new RegExp(`Zarina|${buyer.phone.slice(3)}|${buyer.id}`));
    }
  } finally {
    await service.stop();
  }
});

test('PUSH_SECRET is the key when it is set, and a notice is an ordinary push', async () => {
  const PUSH_SECRET = 'a relay key that only the tests ever use';
  await senderWith({ PUSH_SECRET }).send(PUSH);
  expect(signedWith(PUSH_SECRET, posts[0])).toBe(true);
  expect(JSON.parse(posts[0].raw)).toMatchObject({ priority: 'normal', channel: 'updates' });
});

test('a device that is gone is given up, and a redirect is not followed', async () => {
  statuses.push(410, 307);
  await senderWith().send(PUSH);
  await expect(senderWith().send(PUSH)).rejects.toThrow();
  expect(posts).toHaveLength(2);
});

test('a password in PUSH_URL is refused at start, since it would reach the log', () => {
  expect(() => senderWith({ PUSH_URL: 'http://me:secret@127.0.0.1:1/' })).toThrow('PUSH_URL');
});
