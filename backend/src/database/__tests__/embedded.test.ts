import fs from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { createLog } from '../../config/log';
import { scratchFolder } from '../../testing/processes';
import { openEmbedded } from '../embedded';

test('opens over a first start that a power cut ended, and syncs each commit to disk', async () => {
  const folder = scratchFolder();
  fs.mkdirSync(path.join(folder, 'database.new'));
  fs.writeFileSync(path.join(folder, 'database.new/PG_VERSION'), 'half written');
  fs.writeFileSync(path.join(folder, 'owner.pid'), String(process.ppid));
  fs.utimesSync(path.join(folder, 'owner.pid'), 0, 0);
  const engine = await openEmbedded(folder, createLog('silent'));
  await sql`create table sample (n int)`.execute(engine.db);

  const fsync = jest.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 5; n++) await sql`insert into sample values (${n})`.execute(engine.db);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);

  fsync.mockRestore();
  await engine.close();
  fs.rmSync(folder, { recursive: true });
});

test("root is refused another user's database", async () => {
  const folder = scratchFolder();
  const database = path.join(folder, 'database');
  fs.mkdirSync(database);
  if (process.getuid() === 0) fs.chownSync(database, 1, 1);
  const getuid = jest.spyOn(process, 'getuid').mockReturnValue(0);
  await expect(openEmbedded(folder, createLog('silent'))).rejects.toThrow('not as root');
  getuid.mockRestore();
  fs.rmSync(folder, { recursive: true });
});
