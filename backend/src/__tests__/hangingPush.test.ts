import { SECOND } from '@rel/domain/rules/ist';
import { eventually } from '../testing/harness';
import { addQueuedAgents, withQueueService } from '../testing/queueFixtures';

const sent = [];
let service, queue, endHang;
const hang = new Promise((resolve) => (endHang = resolve));
const push = {
  async send({ token }) {
    sent.push(token);
    if (token === 'hangs') await hang;
  },
};
withQueueService(
  (...given) => ([service, queue] = given),
  () => ({ gateways: { push } }),
);

test('a push that hangs delays no other, and is not sent again while it hangs', async () => {
  const tokens = ['hangs', 'second', 'third'];
  for (const [index, agent] of (await addQueuedAgents(service, 3)).entries())
    await agent.api('PUT /me/push-token', { body: { token: tokens[index], platform: 'android' } });
  try {
    for (const token of tokens) {
      // Past the time at which a failed push is tried again.
      await service.clock.advance(11 * SECOND);
      await queue.visit();
      await eventually(() => sent.includes(token));
    }
    expect(sent.filter((token) => token === 'hangs')).toHaveLength(1);
  } finally {
    endHang();
  }
});
