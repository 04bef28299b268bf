import fs from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import * as tar from 'tar';
import { z } from 'zod';
import { type Environment, type Settings, StartupError } from '../config/settings';
import { createVault } from '../config/vault';
import type { Db } from '../database';
import {
  dataTables,
  dumpRows,
  dumpSize,
  liftTimeouts,
  loadRows,
  readSequences,
  refersToFiles,
  reloadTables,
  schemaVersion,
  storedKeyDigest,
  writeSequences,
} from '../database/dump';
import { isKnownMigration, migrate, NEWER_DATA } from '../database/migrate';
import { fileStore, holdingRemovedFiles, storedFiles } from '../gateways/files';
import { checkDataKey } from '../services/accounts';
import { closeInvoiceSeries } from '../services/billing';
import { decryptArchive, encryptArchive } from './archiveCipher';
import { withDatabase } from './withDatabase';

const FORMAT = 1;
const TAR_BLOCK = 512;
const MANIFEST = 'manifest.json';
const manifestSchema = z.object({
  format: z.int(),
  schema: z.string(),
  sequences: z.record(z.string(), z.int()),
});

const rowsFile = (table: string): string => `tables/${table}.jsonl`;

/** Also when the command is interrupted. */
function removeOnExit(leftover: string): void {
  process.once('exit', () => fs.rmSync(leftover, { recursive: true, force: true }));
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(name, () => process.exit(1));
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

/** `tar.create` packs only what is on disk, where rows would lie unencrypted. */
async function* tarEntry(
  name: string,
  size: number,
  content: AsyncIterable<string | Buffer> | string[],
): AsyncGenerator<string | Buffer> {
  const header = new tar.Header({ path: name, size, type: 'File', mode: 0o600, mtime: new Date() });
  if (header.encode()) throw new StartupError(`The name ${name} is too long for an archive.`);
  yield header.block as Buffer;
  yield* content;
  yield Buffer.alloc(Math.ceil(size / TAR_BLOCK) * TAR_BLOCK - size);
}

async function* tarOfEverything(db: Db, dataDir: string): AsyncGenerator<string | Buffer> {
  // One snapshot, so that a running service on PostgreSQL need not stop.
  const trx = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    await liftTimeouts(trx);
    for (const table of await dataTables(trx))
      yield* tarEntry(rowsFile(table), await dumpSize(trx, table), dumpRows(trx, table));
    const manifest = JSON.stringify({
      format: FORMAT,
      schema: await schemaVersion(trx),
      sequences: await readSequences(trx),
    });
    yield* tarEntry(MANIFEST, Buffer.byteLength(manifest), [manifest]);
  } finally {
    await trx.rollback().execute();
  }
  for await (const [key, file] of storedFiles(dataDir))
    yield* tarEntry(`files/${key}`, (await file.stat()).size, file.createReadStream());
  yield Buffer.alloc(2 * TAR_BLOCK);
}

export function backup(environment: Environment, archive: string): Promise<void> {
  if (fs.existsSync(archive)) throw new StartupError(`${archive} exists already. Choose another name.`);
  if (!fs.existsSync(path.dirname(archive)))
    throw new StartupError(`The folder ${path.dirname(archive)} does not exist.`);
  return withDatabase(environment, async (db, settings) => {
    await checkSource(db, settings);
    const unfinished = `${archive}.part`;
    await holdingRemovedFiles(settings.DATA_DIR, async () => {
      removeOnExit(unfinished);
      await pipeline(
        tarOfEverything(db, settings.DATA_DIR),
        createGzip(),
        (packed) => encryptArchive(packed, settings.DATA_KEY),
        fs.createWriteStream(unfinished, { mode: 0o600, flush: true }),
      );
    });
    fs.renameSync(unfinished, archive);
    console.log(
      `Wrote ${archive}. It opens only with this DATA_KEY, so keep the key safe, and apart from it.`,
    );
  });
}

/** Into DATA_DIR, which is private and has room for the files. What a killed restore left there goes first. */
async function unpack(
  archive: string,
  scratch: string,
  key: string,
): Promise<z.output<typeof manifestSchema>> {
  fs.rmSync(scratch, { recursive: true, force: true });
  fs.mkdirSync(scratch, { recursive: true, mode: 0o700 });
  removeOnExit(scratch);
  try {
    await pipeline(
      decryptArchive(archive, key),
      tar.extract({ cwd: scratch, strict: true, preserveOwner: false }),
    );
    return manifestSchema.parse(JSON.parse(fs.readFileSync(path.join(scratch, MANIFEST), 'utf8')));
  } catch (error) {
    if (error instanceof StartupError || (error as NodeJS.ErrnoException).code === 'ENOSPC') throw error;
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
  return withDatabase(environment, async (db, settings) => {
    if (await storedKeyDigest(db))
      throw new StartupError('This database is in use. Restore into a new DATA_DIR or a new database.');
    const scratch = path.join(settings.DATA_DIR, 'restore');
    const { format, schema, sequences } = await unpack(archive, scratch, settings.DATA_KEY);
    if (format > FORMAT || !isKnownMigration(schema)) throw new StartupError(NEWER_DATA);
    // The rows fit the schema that they were written with; later migrations then run over them.
    await migrate(db, schema);
    await db.transaction().execute(async (trx) => {
      await liftTimeouts(trx);
      const tables = await dataTables(trx);
      await reloadTables(trx, tables, async () => {
        for (const table of tables) await loadRows(trx, table, linesOf(path.join(scratch, rowsFile(table))));
      });
      await writeSequences(trx, sequences);
      if (tables.includes('invoice_series')) await closeInvoiceSeries(trx);
      await checkDataKey({ db: trx, vault: createVault(settings) });
      const files = path.join(scratch, 'files');
      if (fs.existsSync(files)) fs.cpSync(files, fileStore(settings.DATA_DIR).root, { recursive: true });
    });
    await migrate(db);

    console.log(`Restored ${archive}.`);
  });
}
