import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/** Uploaded and generated files. A key, such as `photos/ab12.webp`, is made by the service, never by a user. */
export interface FileStore {
  root: string;
  path(key: string): string;
  /** Whole or not at all, and on disk before it returns. */
  put(key: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  remove(key: string): Promise<void>;
}

export function fileStore(dataDir: string): FileStore {
  const root = path.join(dataDir, 'files');
  return {
    root,
    path: (key) => path.join(root, key),
    async put(key, content): Promise<void> {
      const target = path.join(root, key);
      const unfinished = `${target}.${randomUUID()}.part`;
      await fs.mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
      await fs.writeFile(unfinished, content, { flush: true });
      await fs.rename(unfinished, target);
    },
    remove: (key) => fs.rm(path.join(root, key), { force: true }),
  };
}
