import type { BrowseQuery } from '@rel/domain/api/projects';
import { distanceKm, type Point } from '@rel/domain/rules/geo';
import { millis } from '@rel/domain/rules/ist';
import type { ProjectSort } from '@rel/domain/rules/projects';
import { id as idSchema } from '@rel/domain/schemas/fields';
import type { ListedProject } from '@rel/domain/schemas/project';
import { z } from 'zod';
import type { CityIndex } from './cityIndex';
import type { Column } from './columns';
import { toWords } from './vocabulary';

const MAX_SEARCH_WORDS = 8;

/** Above any difference in score. */
const FAVOUR = 1000;

/** A place in the order: lowest rank first, then by id. */
export const positionSchema = z.object({ rank: z.number(), id: idSchema });
type Position = z.output<typeof positionSchema>;

export interface Search extends BrowseQuery {
  /** Localities whose projects lead the order by score. */
  favoured?: string[];
  savedIds: Set<string>;
  origin: Point | null;
  after: Position | null;
  limit: number;
}

export type Hit = Position & Pick<ListedProject, 'matching'>;

type Test = (slot: number) => boolean;

function hasWord(index: CityIndex, typed: string): Test {
  const meant = index.vocabulary.meanings(typed);
  return (slot) => {
    const end = index.projects.wordsEnd.at(slot);
    for (let word = index.firstWord(slot); word < end; word++) if (meant[index.words.at(word)]) return true;
    return false;
  };
}

function within(column: Column, lowest = -Infinity, highest = Infinity): Test[] {
  if (lowest === -Infinity && highest === Infinity) return [];
  return [(slot) => column.at(slot) >= lowest && column.at(slot) <= highest];
}

/** A test for each filter that is set, and none for the others. */
function projectTests(index: CityIndex, search: Search): Test[] {
  const { q = '', possession_by } = search;
  const { score, possession, locality, lat, lng } = index.projects;
  const words = toWords(q).slice(0, MAX_SEARCH_WORDS);
  if (q && !words.length) return [() => false];
  const inLocality = index.localities.among(search.locality);
  const saved = new Set([...search.savedIds].map((id) => index.slots.get(id)));
  return [
    ...(search.saved ? [(slot: number) => saved.has(slot)] : []),
    ...(search.locality ? [(slot: number) => inLocality[locality.at(slot)] === true] : []),
    ...within(score, search.score_min),
    ...within(possession, undefined, possession_by ? millis(possession_by) : undefined),
    ...within(lat, search.south, search.north),
    ...within(lng, search.west, search.east),
    ...words.map((word) => hasWord(index, word)),
  ];
}

/** The configurations that a project's card speaks of. One object serves every project of a scan in turn. */
class FittingUnits {
  count = 0;
  lowestPrice = 0;
  highestEarning = 0;
  private slot = -1;
  private readonly units: number[] = [];
  private readonly wantedType: boolean[];
  private readonly lowest: number;
  private readonly highest: number;
  readonly narrowed: boolean;

  constructor(
    private readonly index: CityIndex,
    { config, price_min = 0, price_max = Infinity }: Search,
  ) {
    this.wantedType = index.types.among(config);
    this.lowest = price_min;
    this.highest = price_max;
    this.narrowed = Boolean(config) || price_min > 0 || price_max < Infinity;
  }

  /** A project that is sold out altogether is listed only while no price or configuration is asked for. */
  choose(slot: number): this {
    if (slot === this.slot) return this;
    this.slot = slot;
    this.gather(slot, true);
    if (!this.count && !this.narrowed) this.gather(slot, false);
    return this;
  }

  describe(): ListedProject['matching'] {
    const { type, priceMax, earning } = this.index.units;
    const units = this.units.slice(0, this.count);
    return {
      types: units.map((unit) => this.index.types.nameOf(type.at(unit))),
      price_min: this.lowestPrice,
      price_max: Math.max(...units.map((unit) => priceMax.at(unit))),
      earning_min: Math.min(...units.map((unit) => earning.at(unit))),
      earning_max: this.highestEarning,
    };
  }

  private gather(slot: number, onSaleOnly: boolean): void {
    const { type, onSale, priceMin, priceMax, earning } = this.index.units;
    this.count = 0;
    this.lowestPrice = Infinity;
    this.highestEarning = 0;
    for (let unit = this.index.firstUnit(slot); unit < this.index.projects.unitsEnd.at(slot); unit++) {
      if ((onSaleOnly && !onSale.at(unit)) || !this.wantedType[type.at(unit)]) continue;
      if (priceMax.at(unit) < this.lowest || priceMin.at(unit) > this.highest) continue;
      this.units[this.count++] = unit;
      this.lowestPrice = Math.min(this.lowestPrice, priceMin.at(unit));
      this.highestEarning = Math.max(this.highestEarning, earning.at(unit));
    }
  }
}

function ranker(
  { projects, localities }: CityIndex,
  { sort, origin, favoured = [] }: Search,
  fitting: FittingUnits,
): (slot: number) => number {
  const isFavoured = localities.among(favoured);
  const ranks: Record<ProjectSort, (slot: number) => number> = {
    score: (slot) => -projects.score.at(slot) - (isFavoured[projects.locality.at(slot)] ? FAVOUR : 0),
    earning: (slot) => -fitting.choose(slot).highestEarning,
    price: (slot) => fitting.choose(slot).lowestPrice,
    possession: (slot) => projects.possession.at(slot),
    distance: (slot) =>
      origin ? distanceKm(origin, { lat: projects.lat.at(slot), lng: projects.lng.at(slot) }) : 0,
  };
  return ranks[sort];
}

const precedes = (rank: number, id: string, other: Position): boolean =>
  rank < other.rank || (rank === other.rank && id < other.id);

export const inRankOrder = (a: Position, b: Position): number => (precedes(a.rank, a.id, b) ? -1 : 1);

/** One pass that counts every match and keeps only the first `limit` after the cursor, in order. */
export function runSearch(index: CityIndex, search: Search): { hits: Hit[]; total: number } {
  const { after, limit } = search;
  const fitting = new FittingUnits(index, search);
  const tests = projectTests(index, search);
  if (fitting.narrowed) tests.push((slot) => fitting.choose(slot).count > 0);
  const rankOf = ranker(index, search, fitting);
  const best: (Position & { slot: number })[] = [];
  const keepBest = (): Position | undefined => {
    best.sort(inRankOrder).splice(limit);
    return best.at(-1);
  };
  let last: Position | undefined;
  let total = 0;
  index.ids.forEach((id, slot) => {
    if (!index.projects.current.at(slot)) return;
    for (const passes of tests) if (!passes(slot)) return;
    total++;
    const rank = rankOf(slot);
    if (last && !precedes(rank, id, last)) return;
    if (after && (precedes(rank, id, after) || id === after.id)) return;
    if (best.push({ rank, id, slot }) === 2 * limit) last = keepBest();
  });
  keepBest();
  return {
    hits: best.map(({ rank, id, slot }) => ({ rank, id, matching: fitting.choose(slot).describe() })),
    total,
  };
}
