import { startScratchPostgres } from '../../../scripts/postgres';
import { transact } from '../database';
import { sendNotice } from '../subscribers/notices';
import { addAgent } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';

test('while PostgreSQL is away callers get a clear error, and the service recovers by itself', async () => {
  const postgres = await startScratchPostgres(['fsync=off']);
  const service = await startTestService({ env: { DATABASE_URL: postgres.url } });
  const health = async () => (await fetch(`${service.url}/health`)).json();
  try {
    const agent = await addAgent(service);
    const socket = await agent.listen();
    postgres.stop();
    expect(await refusal(agent.api('GET /me'))).toMatchObject({ status: 503, code: 'DATABASE_UNAVAILABLE' });
    expect((await health()).error.message).toBe('Failing: database');

    postgres.start();
    await eventually(async () => (await health()).success);
    await transact(service.ctx, (trx) =>
      sendNotice(trx, { agent_id: agent.id, kind: 'queue', title: 'Back', body: 'Sample' }),
    );
    expect((await socket.next('notice.new')).title).toBe('Back');
  } finally {
    await service.stop();
    postgres.remove();
  }
});
