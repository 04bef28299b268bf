import { transact } from '../database';
import { sendNotice } from '../subscribers/notices';
import { addAgent } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';

let service;
beforeAll(async () => void (service = await startTestService()));
afterAll(() => service.stop());

const draft = (agent, title, kind = 'queue') => ({ agent_id: agent.id, kind, title, body: 'Sample body' });
const send = (...args) => transact(service.ctx, (trx) => sendNotice(trx, draft(...args)));

test('an event goes out only if its cause commits, and only to its agent', async () => {
  const [agent, other] = [await addAgent(service), await addAgent(service)];
  const [socket, otherSocket] = [await agent.listen(), await other.listen()];
  const failing = transact(service.ctx, async (trx) => {
    await sendNotice(trx, draft(agent, 'Rolled back'));
    throw new Error('The cause failed');
  });
  await expect(failing).rejects.toThrow('The cause failed');
  await send(agent, 'Committed');
  await send(other, 'For the other');
  expect((await socket.next('notice.new')).title).toBe('Committed');
  expect((await otherSocket.next('notice.new')).title).toBe('For the other');
});

test('transactions that commit out of order each reach the socket once', async () => {
  const agent = await addAgent(service);
  const socket = await agent.listen();
  const titles = Array.from({ length: 40 }, (_, n) => `Notice ${n}`);
  await Promise.all(
    titles.map((title, n) =>
      transact(service.ctx, async (trx) => {
        await sendNotice(trx, draft(agent, title));
        await new Promise((resolve) => setTimeout(resolve, (n * 7) % 20));
      }),
    ),
  );
  await send(agent, 'Last');
  await socket.next('notice.new', ({ title }) => title === 'Last');
  const received = socket.frames.filter(({ type }) => type === 'notice.new').map(({ data }) => data.title);
  expect(received.sort()).toEqual([...titles, 'Last'].sort());
});

test('the inbox pages newest first, and reading one marks the older ones', async () => {
  const agent = await addAgent(service);
  for (const title of ['a', 'b', 'c']) await send(agent, title);
  const first = await agent.api('GET /me/notices', { query: { limit: 2 } });
  const second = await agent.api('GET /me/notices', { query: { limit: 2, cursor: first.next_cursor } });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['c', 'b', 'a']);
  expect(second.next_cursor).toBeNull();
  await agent.api('POST /me/notices/{id}/read', { params: { id: first.items[1].id } });
  expect((await agent.api('GET /me/notices')).unread).toBe(1);
  for (const cursor of ['nonsense', Buffer.from('["text"]').toString('base64url')]) {
    expect((await refusal(agent.api('GET /me/notices', { query: { cursor } }))).details[0].field).toBe(
      'cursor',
    );
  }
});

test('a device token belongs to the agent who gave it last, and a muted kind is not pushed', async () => {
  const [former, agent] = [await addAgent(service), await addAgent(service)];
  for (const user of [former, agent])
    await user.api('PUT /me/push-token', { body: { token: 'device', platform: 'android' } });
  await service.db
    .updateTable('agents')
    .set({ muted_kinds: ['booking'] })
    .where('id', '=', agent.id)
    .execute();
  await send(former, 'For the former owner');
  await send(agent, 'Muted', 'booking');
  await send(agent, 'Rings');
  await eventually(() => service.pushes.length > 0);
  expect(service.pushes).toEqual([expect.objectContaining({ token: 'device', title: 'Rings' })]);
});
