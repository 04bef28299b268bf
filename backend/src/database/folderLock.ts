import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { SECOND } from '@rel/domain/rules/ist';
import lockfile from 'proper-lockfile';
import { StartupError } from '../config/settings';

const STALE_AFTER_MS = 5000;

function ownerIsAlive(ownerFile: string): boolean {
  try {
    // After a power cut, the id is some other program's.
    if (fs.statSync(ownerFile).mtimeMs < Date.now() - os.uptime() * SECOND) return false;
    const pid = Number(fs.readFileSync(ownerFile, 'utf8'));
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/**
 * Two processes on one embedded database silently lose rows. A dead owner's lock goes stale and is
 * taken over. A long query can starve a live owner's heartbeat, so its process id is checked too.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const ownerFile = path.join(folder, 'owner.pid');
  const lockfilePath = path.join(folder, 'owner.lock');
  const inUse = new StartupError(
    `Another process is using ${folder}. Stop it first, or set DATABASE_URL to run several. If none is running, delete ${ownerFile}.`,
  );
  if (ownerIsAlive(ownerFile)) throw inUse;
  const retries = { retries: 14, factor: 1, minTimeout: 500 };
  const release = await lockfile
    .lock(folder, { lockfilePath, stale: STALE_AFTER_MS, retries })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? inUse : error;
    });
  fs.writeFileSync(ownerFile, String(process.pid));
  return async () => {
    fs.rmSync(ownerFile, { force: true });
    await release();
  };
}
