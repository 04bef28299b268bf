import type { Db } from './tables';

/** Runs reads that must agree with each other, on one snapshot. */
export function readConsistently<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
