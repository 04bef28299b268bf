import { addAgent, addProject } from '../testing/fixtures';
import { startTestService } from '../testing/harness';

test('every process shows a write in its next read, also when writes commit out of order', async () => {
  const first = await startTestService();
  const second = await startTestService({ env: { DATABASE_URL: first.ctx.settings.DATABASE_URL } });
  try {
    const agents = [await addAgent(first), await addAgent(second)];
    const totals = () => Promise.all(agents.map(async ({ api }) => (await api('GET /projects')).total));
    expect(await totals()).toEqual([0, 0]);

    const slow = await first.db.startTransaction().execute();
    await addProject({ db: slow });
    const params = await addProject(first);
    expect(await totals()).toEqual([1, 1]);
    await slow.commit().execute();
    expect(await totals()).toEqual([2, 2]);

    await second.admin.api('POST /ops/projects/{id}/unverify', { params, body: { reason: 'Stay order' } });
    expect(await totals()).toEqual([1, 1]);
  } finally {
    await second.stop();
    await first.stop();
  }
});
