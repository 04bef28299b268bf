import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import * as tar from 'tar';
import { createLog } from '../config/log';
import { readSettings } from '../config/settings';
import { openEngine } from '../database/open';
import { addAgent } from '../testing/fixtures';
import { startTestService } from '../testing/harness';
import { freshInstallation, runCommand, scratchFolder } from '../testing/processes';
import { everyRow, populate } from '../testing/world';

const RELEASES = 'backend/src/__tests__/releases';
const SLOW = 240_000;
const DONE = { code: 0, output: expect.stringMatching(/^(Wrote|Restored)/) };

const installations = [];
afterAll(() => Promise.all(installations.map((installation) => installation.remove())));

async function install(options = {}) {
  installations.push(await freshInstallation(options));
  return installations.at(-1);
}

async function serving({ env }, work) {
  const engine = await openEngine(readSettings(env), createLog('silent'));
  const service = await startTestService({ env, engine, jobs: [] });
  return work(service).finally(service.stop);
}

const command = (args, env) => runCommand(args, env).ended;
const refusedWith = (words) => ({ code: 1, output: expect.stringContaining(words) });

function unpack(archive) {
  const folder = scratchFolder();
  tar.extract({ file: archive, cwd: folder, sync: true });
  return folder;
}

// On PostgreSQL this is also the move from an embedded installation.
test(
  'a restored backup has every row and file, and goes on working',
  async () => {
    const [from, to] = [await install({ postgres: false }), await install()];
    const archive = path.join(from.folder, 'backup.tar.gz');
    const { world, rows } = await serving(from, async (service) => ({
      world: await populate(service),
      rows: await everyRow(service.db),
    }));
    expect(await command(['backup', archive], { ...from.env, DATA_KEY: 'x'.repeat(32) })).toEqual(
      refusedWith('DATA_KEY is not the key'),
    );
    expect(await command(['backup', archive], from.env)).toEqual(DONE);
    expect(fs.readdirSync(from.env.DATA_DIR).sort()).toEqual(['database', 'files']);
    expect(await command(['backup', archive], from.env)).toEqual(refusedWith('exists already'));

    expect(await command(['restore', archive], { ...to.env, DATA_KEY: 'x'.repeat(32) })).toEqual(
      refusedWith('DATA_KEY is not the key'),
    );
    expect(await command(['restore', archive], to.env)).toEqual(DONE);
    expect(await command(['restore', archive], to.env)).toEqual(refusedWith('in use'));

    const video = ({ env }) => fs.readFileSync(path.join(env.DATA_DIR, 'files/videos', world.ids.videos));
    expect(video(to)).toEqual(video(from));
    await serving(to, async (service) => {
      // Starting the test service adds a sign-in of its own.
      expect(await everyRow(service.db)).toEqual({
        ...rows,
        sessions: expect.arrayContaining(rows.sessions),
      });
      const owner = await service.signedIn(world.owner.phone);
      const onLead = { params: { id: world.ids.leads } };
      await owner.api('POST /leads/{id}/stage', { ...onLead, body: { stage: 'follow_up' } });
      expect((await owner.api('GET /leads/{id}/timeline', onLead)).items[0].event).toMatchObject({
        stage: 'follow_up',
      });
      expect((await addAgent(service)).id).toBeDefined();
      await sql`insert into kysely_migration values ('999-from-the-future', '2099-01-01T00:00:00.000Z')`.execute(
        service.db,
      );
    });
    expect(await command(['serve'], to.env)).toEqual(refusedWith('written by a newer release'));
    fs.rmSync(path.join(to.env.DATA_DIR, 'files'), { recursive: true });
    expect(await command(['backup', `${archive}2`], to.env)).toEqual(refusedWith('stored files are not in'));
    if (process.env.KEEP_RELEASE)
      fs.copyFileSync(archive, path.join(RELEASES, `${process.env.KEEP_RELEASE}.tar.gz`));
  },
  SLOW,
);

test.each(fs.readdirSync(RELEASES))(
  'the data of release %s opens whole',
  async (name) => {
    const archive = path.resolve(RELEASES, name);
    const installation = await install();
    expect(await command(['restore', archive], installation.env)).toEqual(DONE);
    const kept = unpack(archive);
    await serving(installation, async (service) => {
      const rows = await everyRow(service.db);
      for (const file of fs.readdirSync(path.join(kept, 'tables'))) {
        const lines = fs
          .readFileSync(path.join(kept, 'tables', file), 'utf8')
          .split('\n')
          .filter(Boolean);
        for (const line of lines)
          expect(rows[path.parse(file).name]).toContainEqual(expect.objectContaining(JSON.parse(line)));
      }
      const payee = await service.signedIn(
        rows.agents.find(({ id }) => id === rows.invoices[0].agent_id).phone,
      );
      expect((await payee.api('GET /me')).bank_account).toBe('••••••7890');
      expect((await payee.api('GET /bookings')).totals.paid).toBe(70_000);
    });
    fs.rmSync(kept, { recursive: true });
  },
  SLOW,
);
