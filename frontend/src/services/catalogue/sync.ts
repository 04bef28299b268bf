import type { Bucket } from '@rel/domain/api/catalogue';
import { apiQueryKey } from '@rel/domain/client/queries';
import { BUCKET_COUNT, bucketOf, DIGEST_LENGTH, EMPTY_DIGEST } from '@rel/domain/rules/catalogue';
import type { Project } from '@rel/domain/schemas/project';
import { useSession } from '../../stores/session';
import { dropFromShortlist, restoreShortlist, useShortlist } from '../../stores/shortlist';
import { api } from '../api';
import { queryClient } from '../queryClient';
import { type Catalogue, readCatalogue, writeCatalogue } from './storage';

export const CATALOGUE_KEY = apiQueryKey('GET /catalogue');
export const SAVING_KEY = ['save project'];

/** Equal to none of the server's, so that the bucket is fetched again. */
const OUTDATED_DIGEST = '_'.repeat(DIGEST_LENGTH);

export interface Saving {
  id: string;
  saved: boolean;
}

const current = (): Catalogue | undefined => queryClient.getQueryData(CATALOGUE_KEY);

export function cardsOf(buckets: Catalogue['buckets'] = []): Project[] {
  return buckets.flatMap((bucket) => bucket?.cards ?? []);
}

/** Erases what else the phone holds of the projects that are no longer listed. */
function forgetRevoked(after: Catalogue, before: Catalogue | undefined): void {
  const idsOf = (catalogue?: Catalogue): Set<string> =>
    new Set(cardsOf(catalogue?.buckets).map(({ id }) => id));
  const [had, has] = [idsOf(before), idsOf(after)];
  const whole = has.size === after.total;
  // In a large city a card also leaves when it is outranked, so an open screen waits for its own reply.
  const details = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['GET /projects/{id}'], type: whole ? 'all' : 'inactive' });
  for (const { queryKey, state } of details) {
    const project = state.data as Project | undefined;
    const missing = project?.verified && !has.has(project.id) && (whole || had.has(project.id));
    if (missing && state.dataUpdatedAt <= after.checkedAt)
      void queryClient.resetQueries({ queryKey, exact: true });
  }
  for (const id of useShortlist.getState().ids) if (had.has(id) && !has.has(id)) dropFromShortlist(id);
}

function replace(next: Catalogue): Catalogue {
  const [before, { agentId }] = [current(), useSession.getState()];
  queryClient.setQueryData(CATALOGUE_KEY, next);
  forgetRevoked(next, before);
  if (agentId) void writeCatalogue(agentId, next, before);
  return next;
}

function withBuckets(held: Catalogue['buckets'] = [], changed: Bucket[]): Catalogue['buckets'] {
  if (!changed.length) return held;
  const buckets = [...held];
  for (const bucket of changed) buckets[bucket.index] = bucket.digest === EMPTY_DIGEST ? undefined : bucket;
  return buckets;
}

function withSaving(ids: string[], { id, saved }: Saving): string[] {
  const others = ids.filter((other) => other !== id);
  return saved ? [...others, id] : others;
}

export async function restoreCatalogue(agentId: string): Promise<true> {
  const [stored] = await Promise.all([readCatalogue(agentId), restoreShortlist(agentId)]);
  if (stored && useSession.getState().agentId === agentId && !current()) {
    // Stale at once, since events were missed while the app was closed.
    queryClient.setQueryData(CATALOGUE_KEY, stored, { updatedAt: 0 });
    forgetRevoked(stored, undefined);
  }
  return true;
}

/** Fetches the buckets that changed. Each reply is kept as it comes, so a weak signal loses no progress. */
export async function syncCatalogue(signal: AbortSignal): Promise<Catalogue> {
  for (;;) {
    const [held, askedAt] = [current(), Date.now()];
    const digests = Array.from(
      { length: BUCKET_COUNT },
      (_, index) => held?.buckets[index]?.digest ?? EMPTY_DIGEST,
    );
    const query = { digests: digests.join(''), keep: useShortlist.getState().ids };
    const { buckets, more, saved, ...summary } = await api('GET /catalogue', { query }, { signal });
    if (signal.aborted) throw new Error('The fetch was cancelled');
    const unconfirmed = queryClient
      .getMutationCache()
      .findAll({ mutationKey: SAVING_KEY, status: 'pending' });
    const catalogue = replace({
      ...summary,
      saved: unconfirmed.reduce((ids, { state }) => withSaving(ids, state.variables as Saving), saved),
      buckets: withBuckets(current()?.buckets, buckets),
      checkedAt: more && held ? held.checkedAt : askedAt,
    });
    if (!more) return catalogue;
  }
}

export function markSaved(saving: Saving): void {
  const held = current();
  if (held) replace({ ...held, saved: withSaving(held.saved, saving) });
}

/** For a project that its own reply has shown to be unverified. */
export function dropCard(id: string): void {
  const held = current();
  const bucket = held?.buckets[bucketOf(id)];
  if (!held || !bucket?.cards.some((card) => card.id === id)) return;
  const cards = bucket.cards.filter((card) => card.id !== id);
  replace({
    ...held,
    total: held.total - 1,
    saved: withSaving(held.saved, { id, saved: false }),
    buckets: withBuckets(held.buckets, [{ ...bucket, cards, digest: OUTDATED_DIGEST }]),
  });
}
