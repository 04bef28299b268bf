import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { addProject } from '../testing/fixtures';
import { eventually, startTestService } from '../testing/harness';
import { freshInstallation, runCommand } from '../testing/processes';

test('a live backup holds the brochure that its rows name, though staff replace it meanwhile', async () => {
  const [from, to] = [await freshInstallation(), await freshInstallation()];
  const service = await startTestService({ env: from.env, jobs: [] });
  const archive = path.join(from.folder, 'sample.backup');
  const { id } = await addProject(service);
  const setBrochure = (text) =>
    service.admin.api('PUT /ops/projects/{id}/brochure', {
      params: { id },
      file: new Blob([`%PDF-${text}`]),
    });
  const { brochure } = await setBrochure('first');

  // The lock stops the backup between its snapshot and its files.
  const backup = await service.db.transaction().execute(async (trx) => {
    await sql`lock table training_modules`.execute(trx);
    const running = runCommand(['backup', archive], from.env);
    const waiting = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await eventually(async () => (await waiting.execute(trx)).rows.length > 0, 50_000);
    await setBrochure('second');
    return running;
  });
  expect((await backup.ended).code).toBe(0);
  expect(fs.readdirSync(service.ctx.files.path('projects'))).toHaveLength(1);

  // Stands in for a copy that outlasts the connection's idle timeout.
  const slowCopy = path.join(to.folder, 'slowCopy.cjs');
  fs.writeFileSync(
    slowCopy,
    `const fs = require('node:fs');
    const { cpSync } = fs;
    fs.cpSync = (...args) => (Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 6000), cpSync(...args));`,
  );
  const restore = runCommand(['restore', archive], { ...to.env, NODE_OPTIONS: `--require ${slowCopy}` });
  expect(await restore.ended).toEqual({ code: 0, output: expect.stringMatching(/^Restored/) });
  const restored = await startTestService({ env: to.env, jobs: [] });
  expect(await restored.db.selectFrom('projects').select('brochure').execute()).toEqual([{ brochure }]);
  expect(await (await fetch(restored.url + brochure)).text()).toBe('%PDF-first');

  await Promise.all([service.stop(), restored.stop()]);
  await Promise.all([from.remove(), to.remove()]);
}, 120_000);
