import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { PACKAGE_ROOT } from '../config/folders';
import { embeddedEngine, startPGlite } from '../database/embedded';
import { migrate } from '../database/migrate';

/** Set by the test command when it has started a PostgreSQL server. Without it, tests run on PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(server, statement) {
  const client = new pg.Client(server);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase(server = POSTGRES_URL) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(server, `create database ${name}`);
  const url = new URL(server);
  url.pathname = name;
  return { url: url.href, drop: () => administer(server, `drop database ${name} with (force)`) };
}

/** A migrated database is dumped once for each version of the migrations; loading it skips initdb. */
async function migratedDump() {
  const folder = path.join(PACKAGE_ROOT, 'backend/src/migrations');
  const hash = createHash('sha1').update(fs.readFileSync(path.join(PACKAGE_ROOT, 'package.json')));
  for (const name of fs.readdirSync(folder)) hash.update(fs.readFileSync(path.join(folder, name)));
  const file = path.join(PACKAGE_ROOT, '.cache', `database-${hash.digest('hex')}.tar`);
  if (!fs.existsSync(file)) {
    const pglite = await startPGlite({});
    await migrate(embeddedEngine(pglite).db);
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(`${file}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    fs.renameSync(`${file}.${process.pid}`, file);
  }
  return new Blob([fs.readFileSync(file)]);
}

export async function inMemoryEngine() {
  return embeddedEngine(await startPGlite({ loadDataDir: await migratedDump() }));
}
