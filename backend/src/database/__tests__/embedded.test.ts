import fs from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { createLog } from '../../config/log';
import { scratchFolder } from '../../testing/processes';
import { openEmbedded } from '../embedded';

test('opens over a first start that was killed, and syncs each commit to disk', async () => {
  const folder = scratchFolder();
  fs.mkdirSync(path.join(folder, 'database.new'));
  fs.writeFileSync(path.join(folder, 'database.new/PG_VERSION'), 'half written');
  const engine = await openEmbedded(folder, createLog('silent'));
  await sql`create table sample (n int)`.execute(engine.db);

  const fsync = jest.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 5; n++) await sql`insert into sample values (${n})`.execute(engine.db);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);

  fsync.mockRestore();
  await engine.close();
  fs.rmSync(folder, { recursive: true });
});
