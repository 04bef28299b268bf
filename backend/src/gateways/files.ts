import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { diskFull, diskIsLow } from '../config/diskSpace';
import { StartupError } from '../config/settings';

type Content = Uint8Array | AsyncIterable<Uint8Array>;

/** Uploaded and generated files. A key, such as `photos/ab12.webp`, is made by the service, never by a user. */
export interface FileStore {
  root: string;
  path(key: string): string;
  /** Whole or not at all, and on disk before it returns. */
  put(key: string, content: Content): Promise<void>;
  /** Call once the rows that referred to the file are committed without it. */
  remove(key: string): Promise<void>;
}

/** A backup's rows may refer to a file that is removed while it runs, so such a file waits in this folder. */
const heldFolder = (dataDir: string): string => path.join(dataDir, 'backup');
const BACKUP_LOCK = { realpath: false };

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function* whileThereIsRoom(folder: string, content: Content): AsyncGenerator<Uint8Array> {
  for await (const chunk of content instanceof Uint8Array ? [content] : content) {
    if (diskIsLow(folder, chunk.length)) throw diskFull();
    yield chunk;
  }
}

export function fileStore(dataDir: string): FileStore {
  const [root, held] = [path.join(dataDir, 'files'), heldFolder(dataDir)];
  return {
    root,
    path: (key) => path.join(root, key),
    async put(key, content): Promise<void> {
      const target = path.join(root, key);
      const [folder, unfinished] = [path.dirname(target), `${target}.${randomUUID()}.part`];
      try {
        await fs.mkdir(folder, { recursive: true, mode: 0o700 });
        await fs.writeFile(unfinished, whileThereIsRoom(folder, content), { flush: true });
        await fs.rename(unfinished, target);
      } catch (error) {
        await fs.rm(unfinished, { force: true });
        throw (error as NodeJS.ErrnoException).code === 'ENOSPC' ? diskFull() : error;
      }
    },
    async remove(key): Promise<void> {
      if (await lockfile.check(held, BACKUP_LOCK))
        await fs.rename(path.join(root, key), path.join(held, encodeURIComponent(key))).catch(unlessMissing);
      await fs.rm(path.join(root, key), { force: true });
    },
  };
}

/** While `work` runs, `storedFiles` also gives the files that any process removes. */
export async function holdingRemovedFiles(dataDir: string, work: () => Promise<void>): Promise<void> {
  const held = heldFolder(dataDir);
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  // The retries outlast the lock of a backup that was killed.
  const retries = { retries: 12, factor: 1 };
  const release = await lockfile.lock(held, { ...BACKUP_LOCK, retries }).catch((error) => {
    throw error.code === 'ELOCKED' ? new StartupError('Another backup is running.') : error;
  });
  const clear = (): void => rmSync(held, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', clear);
  try {
    clear();
    await fs.mkdir(held, 0o700);
    // The service must be able to write here, also when root makes the backup.
    await fs.chown(held, (await fs.stat(dataDir)).uid, -1);
    await work();
  } finally {
    process.off('exit', clear);
    clear();
    await release();
  }
}

/** Each file, open for reading. Files only ever move to the held folder, so it is looked at last. */
export async function* storedFiles(dataDir: string): AsyncGenerator<[key: string, file: fs.FileHandle]> {
  const [{ root }, held] = [fileStore(dataDir), heldFolder(dataDir)];
  const given = new Set<string>();
  for (const folder of [root, held]) {
    for (const name of (await fs.readdir(folder, { recursive: true }).catch(unlessMissing)) ?? []) {
      const key = folder === held ? decodeURIComponent(name) : name;
      if (key.endsWith('.part') || given.has(key)) continue;
      const file = await fs.open(path.join(folder, name)).catch(unlessMissing);
      if (file && (await file.stat()).isFile()) {
        given.add(key);
        yield [key, file];
      }
      await file?.close();
    }
  }
}
