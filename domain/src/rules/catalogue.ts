/**
 * A phone's copy of its city's cards is split into buckets by id. It tells the server each bucket's digest,
 * and gets back the buckets that differ. So edits, revocations and a restored backup all reach it alike.
 */
export const BUCKET_COUNT = 128;
export const DIGEST_LENGTH = 8;

/** The digest of an empty bucket, so a phone with nothing sends only these. */
export const EMPTY_DIGEST = '-'.repeat(DIGEST_LENGTH);

export function bucketOf(projectId: string): number {
  return parseInt(projectId.slice(0, 2), 16) % BUCKET_COUNT;
}
