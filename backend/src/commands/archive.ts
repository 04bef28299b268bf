import fs from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import { z } from 'zod';
import { createLog } from '../config/log';
import { type Environment, readSettings, type Settings, StartupError } from '../config/settings';
import { createVault } from '../config/vault';
import type { Db } from '../database';
import {
  dataTables,
  dumpRows,
  loadRows,
  readSequences,
  refersToFiles,
  reloadTables,
  schemaVersion,
  storedKeyDigest,
  writeSequences,
} from '../database/dump';
import { isKnownMigration, migrate, NEWER_DATA } from '../database/migrate';
import { openEngine } from '../database/open';
import { fileStore } from '../gateways/files';
import { checkDataKey } from '../services/accounts';

const FORMAT = 1;
const MANIFEST = 'manifest.json';
const manifestSchema = z.object({
  format: z.int(),
  schema: z.string(),
  sequences: z.record(z.string(), z.int()),
});

const rowsFile = (folder: string, table: string): string => path.join(folder, 'tables', `${table}.jsonl`);

/** Half-made archives hold personal data in the clear, so they go also when the command is interrupted. */
function removeOnExit(leftover: string): void {
  process.once('exit', () => fs.rmSync(leftover, { recursive: true, force: true }));
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(name, () => process.exit(1));
}

/** The scratch folder is in DATA_DIR, which is private and has room for the files. */
async function withDatabase(
  environment: Environment,
  work: (db: Db, settings: Settings, scratch: string) => Promise<void>,
): Promise<void> {
  const settings = readSettings(environment);
  const engine = await openEngine(settings, createLog('warn'));
  fs.mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const scratch = fs.mkdtempSync(path.join(settings.DATA_DIR, 'archive-'));
  removeOnExit(scratch);
  await work(engine.db, settings, scratch).finally(() => engine.close());
}

/** Other settings than the service's would make an archive that disappoints only when it is needed. */
async function checkSource(db: Db, settings: Settings): Promise<void> {
  if (!(await storedKeyDigest(db)))
    throw new StartupError('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  await checkDataKey({ db, vault: createVault(settings) });
  const { root } = fileStore(settings.DATA_DIR);
  if (!fs.existsSync(root) && (await refersToFiles(db)))
    throw new StartupError(`The stored files are not in ${root}. Check DATA_DIR.`);
}

export function backup(environment: Environment, archive: string): Promise<void> {
  if (fs.existsSync(archive)) throw new StartupError(`${archive} exists already. Choose another name.`);
  if (!fs.existsSync(path.dirname(archive)))
    throw new StartupError(`The folder ${path.dirname(archive)} does not exist.`);
  return withDatabase(environment, async (db, settings, scratch) => {
    await checkSource(db, settings);
    const unfinished = `${archive}.part`;
    const output = await open(unfinished, 'w', 0o600);
    removeOnExit(unfinished);
    fs.mkdirSync(path.join(scratch, 'tables'));
    // One snapshot, so that a running service on PostgreSQL need not stop.
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        for (const table of await dataTables(trx))
          await writeFile(rowsFile(scratch, table), dumpRows(trx, table));
      });
    const manifest = { format: FORMAT, schema: await schemaVersion(db), sequences: await readSequences(db) };
    fs.writeFileSync(path.join(scratch, MANIFEST), JSON.stringify(manifest));
    const { root } = fileStore(settings.DATA_DIR);
    if (fs.existsSync(root)) fs.symlinkSync(root, path.join(scratch, 'files'), 'junction');
    const packed = tar.create(
      {
        cwd: scratch,
        gzip: true,
        portable: true,
        follow: true,
        strict: true,
        filter: (name) => !name.endsWith('.part'),
      },
      fs.readdirSync(scratch),
    );
    await writeFile(output, packed);
    await output.sync();
    await output.close();
    fs.renameSync(unfinished, archive);
    console.log(
      `Wrote ${archive}. It opens only with this DATA_KEY, so keep the key safe, and apart from it.`,
    );
  });
}

async function unpack(archive: string, scratch: string): Promise<z.output<typeof manifestSchema>> {
  try {
    await tar.extract({ file: archive, cwd: scratch, strict: true, preserveOwner: false });
    return manifestSchema.parse(JSON.parse(fs.readFileSync(path.join(scratch, MANIFEST), 'utf8')));
  } catch (error) {
    throw new StartupError(`${archive} is not a whole backup: ${(error as Error).message}`);
  }
}

/** Not `readLines`, which also breaks at separators that JSON allows inside a text. */
async function* linesOf(file: string): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of (await open(file)).createReadStream({ encoding: 'utf8' })) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop() ?? '';
    yield* lines;
  }
}

export function restore(environment: Environment, archive: string): Promise<void> {
  return withDatabase(environment, async (db, settings, scratch) => {
    if (await storedKeyDigest(db))
      throw new StartupError('This database is in use. Restore into a new DATA_DIR or a new database.');
    const { format, schema, sequences } = await unpack(archive, scratch);
    if (format > FORMAT || !isKnownMigration(schema)) throw new StartupError(NEWER_DATA);
    // The rows fit the schema that they were written with; later migrations then run over them.
    await migrate(db, schema);
    await db.transaction().execute(async (trx) => {
      const tables = await dataTables(trx);
      await reloadTables(trx, tables, async () => {
        for (const table of tables) await loadRows(trx, table, linesOf(rowsFile(scratch, table)));
      });
      await writeSequences(trx, sequences);
      await checkDataKey({ db: trx, vault: createVault(settings) });
      const files = path.join(scratch, 'files');
      if (fs.existsSync(files)) fs.cpSync(files, fileStore(settings.DATA_DIR).root, { recursive: true });
    });
    await migrate(db);
    console.log(`Restored ${archive}.`);
  });
}
