export { forEachYielding, inBatches } from './batches';
export { type Changes, committedSince, type Listing, readListings } from './changes';
export { NOW, readClock } from './clock';
export { compiledOnce } from './compiledOnce';
export { contains, idList } from './expressions';
export { advisoryLock, lockRow } from './locks';
export {
  event,
  isLocal,
  type OutboxEntry,
  pruneOutbox,
  publish,
  readOutbox,
  SERVICE,
  signal,
  type Signal,
  STAFF,
  stale,
  watchPublished,
} from './outbox';
export { decodeCursor, decodePlace, encodeCursor, fetchPage } from './paging';
export type { Db, Tables, Trx } from './tables';
export { isLockConflict, readConsistently, sqlState, transact, violates } from './transaction';
export { requireVersion } from './versions';
