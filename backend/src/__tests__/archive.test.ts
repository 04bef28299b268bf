import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { istDay } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import * as tar from 'tar';
import { decryptArchive, encryptArchive } from '../commands/archiveCipher';
import { createLog } from '../config/log';
import { readSettings } from '../config/settings';
import { openEngine } from '../database/open';
import { fileStore, holdingRemovedFiles, storedFiles } from '../gateways/files';
import { addSignedBooking, raise } from '../testing/bookings';
import { addAgent } from '../testing/fixtures';
import { startTestService, TEST_SECRETS } from '../testing/harness';
import { readPdf } from '../testing/pdfText';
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

async function unpack(archive) {
  const folder = scratchFolder();
  tar.extract({ cwd: folder, sync: true }).end(await buffer(decryptArchive(archive, TEST_SECRETS.DATA_KEY)));
  return folder;
}

// On PostgreSQL this is also the move from an embedded installation.
test(
  'a restored backup has every row and file, and goes on working',
  async () => {
    const [from, to] = [await install({ postgres: false }), await install()];
    const archive = path.join(from.folder, 'sample.backup');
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
    const invoiceAgain = async (service) => {
      const owner = { ...world.owner, ...(await service.signedIn(world.owner.phone)) };
      return (await raise(owner, await addSignedBooking(service, owner))).number;
    };
    const lostNumber = await serving(from, invoiceAgain);
    expect(() => tar.list({ file: archive, sync: true, strict: true })).toThrow();

    const cutShort = path.join(from.folder, 'short.backup');
    fs.writeFileSync(cutShort, fs.readFileSync(archive).subarray(0, -1));
    expect(await command(['restore', cutShort], to.env)).toEqual(refusedWith('cut short or altered'));

    expect(await command(['restore', archive], { ...to.env, DATA_KEY: 'x'.repeat(32) })).toEqual(
      refusedWith('DATA_KEY is not the key'),
    );
    expect(await command(['restore', archive], to.env)).toEqual(DONE);
    expect(await command(['restore', archive], to.env)).toEqual(refusedWith('in use'));
    expect(fs.readdirSync(to.env.DATA_DIR).filter((name) => name !== 'database')).toEqual(['files']);

    const video = ({ env }) => fs.readFileSync(path.join(env.DATA_DIR, 'files/videos', world.ids.videos));
    expect(video(to)).toEqual(video(from));
    await serving(to, async (service) => {
      // Starting the test service adds a sign-in of its own.
      expect(await everyRow(service.db)).toEqual({
        ...rows,
        sessions: expect.arrayContaining(rows.sessions),
        invoice_series: rows.invoice_series.map((series) => ({ ...series, open: false })),
      });
      const number = await invoiceAgain(service);
      expect([lostNumber.slice(-4), number.slice(-4)]).toEqual(['0002', '0001']);
      expect(number).not.toBe(rows.invoices[0].number);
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
      fs.copyFileSync(archive, path.join(RELEASES, `${process.env.KEEP_RELEASE}.backup`));
  },
  SLOW,
);

test.each(fs.readdirSync(RELEASES))(
  'the data of release %s opens whole',
  async (name) => {
    const archive = path.resolve(RELEASES, name);
    const installation = await install();
    expect(await command(['restore', archive], { ...installation.env, DATA_KEY: 'x'.repeat(32) })).toEqual(
      refusedWith('DATA_KEY is not the key'),
    );
    expect(await command(['restore', archive], installation.env)).toEqual(DONE);
    const kept = await unpack(archive);
    await serving(installation, async (service) => {
      const rows = await everyRow(service.db);
      for (const file of fs.readdirSync(path.join(kept, 'tables'))) {
        const lines = fs
          .readFileSync(path.join(kept, 'tables', file), 'utf8')
          .split('\n')
          .filter(Boolean);
        for (const row of lines.map((line) => JSON.parse(line))) {
          for (const unit of row.configurations ?? []) unit.label ??= unit.type;
          expect(rows[path.parse(file).name]).toContainEqual(expect.objectContaining(row));
        }
      }
      const payee = await service.signedIn(
        rows.agents.find(({ id }) => id === rows.invoices[0].agent_id).phone,
      );
      expect((await payee.api('GET /me')).bank_account).toBe('••••••7890');
      const {
        items: [
          {
            invoices: [invoice],
          },
        ],
        totals,
      } = await payee.api('GET /bookings');
      expect([totals.paid, invoice.paid_on]).toEqual([70_000, istDay(invoice.paid_at)]);
      expect((await readPdf(invoice.pdf_url.replace(installation.env.PUBLIC_URL, service.url))).text).toMatch(
        /R[\dA-F]{4}-.* Bengaluru, state code 29 .*a home \(SAC 997222\)/,
      );
      expect(rows.payee_digests).toContainEqual(
        expect.objectContaining({
          agent_id: rows.invoices[0].agent_id,
          pan_digest: rows.invoices[0].pan_digest,
        }),
      );

      const leadOf = ({ lead_id }) => rows.leads.find(({ id }) => id === lead_id);
      for (const lead of rows.leads)
        expect(lead).toMatchObject({ all_day: false, config_wanted: '2 BHK', budget_max: 9_500_000 });
      for (const turn of [rows.offers[0], rows.skips[0]]) {
        const { visit_slot_start, visit_slot_end } = leadOf(turn);
        expect(turn).toMatchObject({ visit_slot_start, visit_slot_end });
      }
      expect(rows.enquiries.map(({ buyer_id }) => buyer_id).sort()).toEqual(
        rows.buyers.flatMap(({ id, source }) => (source === 'platform' ? id : [])).sort(),
      );
      expect(rows.messages[0].agent_id).toBe(leadOf(rows.messages[0]).agent_id);
      const { items: log } = await service.admin.api('GET /ops/log');
      expect(new Set(log.map(({ staff_name }) => staff_name))).toEqual(new Set([rows.staff[0].name]));
      expect((await payee.api('GET /me/notices')).items).toContainEqual(
        expect.objectContaining({ title: 'Invoice paid', body: expect.stringContaining('₹68,600 was paid') }),
      );
    });
    fs.rmSync(kept, { recursive: true });
  },
  SLOW,
);

test('an archive with any one byte changed, or cut anywhere, gives nothing', async () => {
  const file = path.join(scratchFolder(), 'sample.backup');
  const plain = Buffer.from('Sample Buyer, +919000000009');
  const whole = await buffer(encryptArchive([plain], TEST_SECRETS.DATA_KEY));
  const open = (bytes) => (fs.writeFileSync(file, bytes), decryptArchive(file, TEST_SECRETS.DATA_KEY));
  expect(whole.includes('Sample')).toBe(false);
  expect(await buffer(open(whole))).toEqual(plain);
  // Without its first line, it is not taken for an encrypted archive at all.
  for (let at = whole.indexOf('\n') + 1; at < whole.length; at++) {
    const altered = Buffer.from(whole);
    altered[at] ^= 1;
    await expect(open(altered).next()).rejects.toThrow(/altered|is not the key/);
    await expect(open(whole.subarray(0, at)).next()).rejects.toThrow('cut short');
  }
  fs.rmSync(path.dirname(file), { recursive: true });
});

test('a backup gets the files that are removed while it runs, and then they are gone', async () => {
  const folder = scratchFolder();
  const files = fileStore(folder);
  const keys = ['agreements/a.pdf', 'projects/b.pdf', 'projects/c.pdf', 'videos/d.mp4'];
  for (const key of [...keys, 'projects/earlier.pdf']) await files.put(key, Buffer.from(key));
  await files.remove('projects/earlier.pdf');
  const packed = [];
  await holdingRemovedFiles(folder, async () => {
    await files.remove(keys[1]);
    for await (const [key, file] of storedFiles(folder)) {
      await Promise.all(keys.map(files.remove));
      packed.push([key, await file.readFile('utf8')]);
    }
  });
  expect(packed.sort()).toEqual(keys.map((key) => [key, key]));
  expect(fs.readdirSync(folder, { recursive: true }).filter((name) => name.includes('.'))).toEqual([]);
  fs.rmSync(folder, { recursive: true });
});
