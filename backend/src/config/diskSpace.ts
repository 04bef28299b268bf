import fs from 'node:fs';
import { type Failure, unavailable } from '@rel/domain/failure';

/** Four segments of the embedded database's log, which cannot survive a failed write. */
const RESERVE_BYTES = 64 * 1024 * 1024;

/** Whether writing `bytes` in `folder` would eat into the reserve. */
export function diskIsLow(folder: string, bytes = 0): boolean {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize - bytes < RESERVE_BYTES;
}

export const diskFull = (): Failure =>
  unavailable('DISK_FULL', "The server's disk is nearly full, so nothing can be saved now. Try again later");
