export { forEachYielding, inBatches } from './batches';
export { clockAt, NOW, readClock } from './clock';
export { committedSince, contains, everyWord, hasId, idList, pointsToName } from './expressions';
export { type Rewrite, rewriteText } from './freeText';
export { advisoryLock, lockRow, lockRows } from './locks';
export {
  deleteFrames,
  deleteFramesAbout,
  EVERY_AGENT,
  frame,
  isLocal,
  type OutboxEntry,
  pruneOutbox,
  publish,
  readOutbox,
  SERVICE,
  signal,
  type Signal,
  STAFF,
  watchPublished,
} from './outbox';
export { decodeCursor, decodeKeys, encodeCursor, fetchPage } from './paging';
export { countRows, exists, requireVersion, rowsOf } from './rows';
export type { Db, Tables, Trx } from './tables';
export { isLockConflict, readConsistently, sqlState, transact, violates } from './transaction';
