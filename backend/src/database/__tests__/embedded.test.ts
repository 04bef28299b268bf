import fs from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { createLog } from '../../config/log';
import { inMemoryEngine } from '../../testing/databases';
import { freshPhone } from '../../testing/fixtures';
import { ADMIN_PHONE, eventually, refusal, startTestService, userAt } from '../../testing/harness';
import { freshInstallation, scratchFolder, startServe } from '../../testing/processes';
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

test('a long transaction lets timers and sockets run', async () => {
  const engine = await inMemoryEngine();
  await engine.db.transaction().execute(async (trx) => {
    let heard = false;
    setImmediate(() => (heard = true));
    for (let n = 0; n < 3; n++) await sql`select pg_sleep(0.01)`.execute(trx);
    expect(heard).toBe(true);
  });
  await engine.close();
});

const sampleBuyer = () => ({
  body: { first_name: 'Sample', phone: freshPhone(), budget_max: 9_000_000, config_wanted: '2 BHK' },
});

test('on a low disk it refuses writes and uploads, serves reads, and recovers', async () => {
  const folder = scratchFolder();
  const service = await startTestService({ engine: await openEmbedded(folder, createLog('silent')) });
  const { api } = service.admin;
  const health = async () => (await fetch(`${service.url}/health`)).json();
  const video = { file: new Blob([fs.readFileSync('backend/src/demo/videos/pitch.mp4')]) };
  const DISK_FULL = { status: 503, code: 'DISK_FULL' };
  const buyer = await api('POST /ops/buyers', sampleBuyer());

  const statfs = jest.spyOn(fs, 'statfsSync');
  const fillingTheDisk = service.db.transaction().execute(async (trx) => {
    await sql`update buyers set first_name = 'Changed'`.execute(trx);
    statfs.mockReturnValue({ bsize: 4096, bavail: 4000 });
    await sql`update buyers set first_name = 'Changed again'`.execute(trx);
  });
  expect(await refusal(fillingTheDisk)).toMatchObject(DISK_FULL);
  expect(await refusal(api('POST /ops/buyers', sampleBuyer()))).toMatchObject(DISK_FULL);
  expect(await refusal(api('POST /ops/videos', video))).toMatchObject(DISK_FULL);
  expect(await refusal(service.ctx.files.put('videos/sample.mp4', Buffer.from('sample')))).toMatchObject(
    DISK_FULL,
  );
  expect(fs.readdirSync(service.ctx.files.path('videos'))).toEqual([]);
  expect((await api('GET /ops/buyers')).items).toMatchObject([{ id: buyer.id, first_name: 'Sample' }]);
  expect((await health()).error.message).toContain('disk');

  statfs.mockRestore();
  await api('POST /ops/buyers', sampleBuyer());
  await api('POST /ops/videos', video);
  await eventually(async () => (await health()).success);
  await service.stop();
  fs.rmSync(folder, { recursive: true });
});

test('a failed write to its log ends the process with one line', async () => {
  const installation = await freshInstallation({ postgres: false });
  const [full, preload] = ['full', 'preload.cjs'].map((name) => path.join(installation.folder, name));
  fs.writeFileSync(
    preload,
    `const fs = require('node:fs');
    const { writeSync } = fs;
    fs.writeSync = (descriptor, ...rest) => {
      if (descriptor > 2 && fs.existsSync(${JSON.stringify(full)})) throw Object.assign(new Error(), { code: 'ENOSPC' });
      return writeSync(descriptor, ...rest);
    };`,
  );
  try {
    const service = await startServe({ ...installation.env, NODE_OPTIONS: `--require ${preload}` });
    const { api } = userAt(service.url, await installation.signIn(service.url, ADMIN_PHONE));
    await api('POST /ops/buyers', sampleBuyer());
    const before = service.output();
    fs.writeFileSync(full, '');
    await refusal(api('POST /ops/buyers', sampleBuyer()));
    const { code, output } = await service.ended;
    expect(code).toBe(1);
    expect(output.slice(before.length)).toMatch(/^The embedded database has stopped: .*No space left.*\n$/);
  } finally {
    await installation.remove();
  }
}, 120_000);
