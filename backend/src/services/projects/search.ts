import type { BrowseQuery } from '@rel/domain/api/projects';
import { distanceKm, type Point } from '@rel/domain/geo';
import { millis } from '@rel/domain/ist';
import { localityKey, type ProjectSort } from '@rel/domain/projects';
import type { CityIndex, Entry, Unit } from './searchIndex';
import { toWords } from './vocabulary';

const MOST_SEARCH_WORDS = 8;

/** A place in the order: lowest rank first, then by id. */
export interface Position {
  rank: number;
  id: string;
}

export interface Search extends BrowseQuery {
  savedIds: Set<string>;
  origin: Point | null;
  after: Position | null;
  limit: number;
}

export interface Hit extends Position {
  entry: Entry;
  units: Unit[];
}

const precedes = (rank: number, id: string, other: Position): boolean =>
  rank < other.rank || (rank === other.rank && id < other.id);

const RANKS: Record<ProjectSort, (entry: Entry, units: Unit[], origin: Point | null) => number> = {
  score: (entry) => -entry.score,
  earning: (_entry, units) => -units.reduce((most, unit) => Math.max(most, unit.est_earning), 0),
  price: (_entry, units) => units.reduce((least, unit) => Math.min(least, unit.price_min), Infinity),
  possession: (entry) => entry.possession,
  distance: (entry, _units, origin) => distanceKm(origin ?? entry, entry),
};

function projectFilter(index: CityIndex, search: Search): (entry: Entry) => boolean {
  const { score_min = 0, south = -90, north = 90, west = -180, east = 180, q = '', saved, savedIds } = search;
  const latest = search.possession_by ? millis(search.possession_by) : Infinity;
  const localities = search.locality && new Set(search.locality.map(localityKey));
  const meanings = toWords(q)
    .slice(0, MOST_SEARCH_WORDS)
    .map((word) => index.vocabulary.meanings(word));
  if (q && !meanings.length) return () => false;
  return (entry) =>
    entry.score >= score_min &&
    entry.possession <= latest &&
    (!localities || localities.has(entry.locality.key)) &&
    (!saved || savedIds.has(entry.id)) &&
    entry.lat >= south &&
    entry.lat <= north &&
    entry.lng >= west &&
    entry.lng <= east &&
    meanings.every((meant) => entry.words.some((word) => meant[word]));
}

/** The configurations that a card speaks of. One must meet the price and the type together. */
function unitFilter({ config, price_min, price_max }: Search): (entry: Entry) => Unit[] {
  const [lowest, highest] = [price_min ?? 0, price_max ?? Infinity];
  const narrowed = Boolean(config) || lowest > 0 || highest < Infinity;
  const fits = (unit: Unit): boolean =>
    !unit.sold_out &&
    unit.price_max >= lowest &&
    unit.price_min <= highest &&
    (!config || config.includes(unit.type));
  return ({ units }) => {
    const fitting = units.filter(fits);
    return fitting.length || narrowed ? fitting : units;
  };
}

/** One pass that counts every match and keeps only the first `limit` after the cursor, in order. */
export function runSearch(index: CityIndex, search: Search): { hits: Hit[]; total: number } {
  const { after, limit, origin } = search;
  const [passes, unitsOf, rankOf] = [projectFilter(index, search), unitFilter(search), RANKS[search.sort]];
  const hits: Hit[] = [];
  let total = 0;
  for (const entry of index.entries.values()) {
    if (!passes(entry)) continue;
    const units = unitsOf(entry);
    if (!units.length) continue;
    total++;
    const { id } = entry;
    const rank = rankOf(entry, units, origin);
    const last = hits[limit - 1];
    if (last && !precedes(rank, id, last)) continue;
    if (after && (precedes(rank, id, after) || id === after.id)) continue;
    const place = hits.findIndex((hit) => precedes(rank, id, hit));
    hits.splice(place < 0 ? hits.length : place, 0, { rank, id, entry, units });
    if (hits.length > limit) hits.pop();
  }
  return { hits, total };
}
