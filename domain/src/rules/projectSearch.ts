/** Search, filters and sorting over a plain array of projects. Nothing here needs a server or a database. */
import type { BrowseQuery } from '../api/projects';
import type { ListedProject, Project } from '../schemas/project';
import { distanceKm, type Point } from './geo';
import { bareNumber, keysOf } from './projectKeys';
import { localityKey, type ProjectSort, smallPicture } from './projects';
import { toWords, wordMatcher } from './textSearch';

export const MAX_PINS = 200;
const MAX_SEARCH_WORDS = 8;

/** Above any difference in score. */
const PREFERRED_BONUS = 1000;

export interface ProjectSearch extends Omit<BrowseQuery, 'lat' | 'lng'> {
  /** Where distances are measured from. */
  origin?: Point | null;
  savedIds?: ReadonlySet<string>;
  /** Their projects come first in the order by score. */
  preferredLocalities?: string[];
}

/** A project's place in the order: lowest rank first, then by id. */
export interface SortKey {
  rank: number;
  id: string;
}

interface SearchResults {
  items: ListedProject[];
  /** Of all pages. */
  total: number;
  /** To pass as `after` for the next page, if there is one. */
  next: SortKey | null;
}

type Unit = Project['configurations'][number];
type Filter = (project: Project) => boolean;

function unitFits(unit: Unit, { config, price_min = 0, price_max = Infinity }: ProjectSearch): boolean {
  return (
    !unit.sold_out &&
    unit.price_max >= price_min &&
    unit.price_min <= price_max &&
    (!config || config.includes(unit.type))
  );
}

/** The configurations that a card describes: those that fit, or all if the project is sold out. */
function matchingUnits({ configurations }: Project, search: ProjectSearch): Unit[] {
  const fitting = configurations.filter((unit) => unitFits(unit, search));
  return fitting.length ? fitting : configurations;
}

const lowest = (units: Unit[], field: 'price_min' | 'est_earning'): number =>
  units.reduce((least, unit) => Math.min(least, unit[field]), Infinity);
const highest = (units: Unit[], field: 'price_max' | 'est_earning'): number =>
  units.reduce((most, unit) => Math.max(most, unit[field]), 0);

function textFilters(projects: readonly Project[], q: string): Filter[] {
  const words = toWords(q).slice(0, MAX_SEARCH_WORDS);
  if (!words.length) return [() => false];
  return words.map((word) => {
    const matches = wordMatcher(word, (letters) =>
      projects.some((one) => keysOf(one).text.includes(letters)),
    );
    return (project) => matches(keysOf(project).text);
  });
}

/** A RERA number is found by its start or by any four digits, also when pasted with its caption. */
function searchFilter(projects: readonly Project[], q: string): Filter {
  const words = textFilters(projects, q);
  const byWords: Filter = (project) => words.every((passes) => passes(project));
  const number = /PRM(?:KA?|$).*|.*\d{4}.*/.exec(bareNumber(q).replace(/^.*(?=PRMKA)/, ''))?.[0];
  return number ? (project) => keysOf(project).number.includes(number) || byWords(project) : byWords;
}

function filtersOf(projects: readonly Project[], search: ProjectSearch): Filter[] {
  const { q = '', saved, savedIds, locality, score_min = 0, possession_by } = search;
  const { south = -90, north = 90, west = -180, east = 180 } = search;
  const filters: Filter[] = [
    ({ score, lat, lng }) => score >= score_min && lat >= south && lat <= north && lng >= west && lng <= east,
  ];
  if (saved) filters.push(({ id }) => Boolean(savedIds?.has(id)));
  if (possession_by) filters.push(({ possession }) => possession <= possession_by);
  if (locality) {
    const wanted = new Set(locality.map(localityKey));
    filters.push((project) => wanted.has(keysOf(project).locality));
  }
  // A project that is sold out is listed only while no price or configuration is asked for.
  if (search.config || search.price_min || search.price_max !== undefined)
    filters.push(({ configurations }) => configurations.some((unit) => unitFits(unit, search)));
  return q ? [...filters, searchFilter(projects, q)] : filters;
}

function rankerOf(search: ProjectSearch): (project: Project) => number {
  const { origin, preferredLocalities = [] } = search;
  const preferred = new Set(preferredLocalities.map(localityKey));
  const rankers: Record<ProjectSort, (project: Project) => number> = {
    score: (project) =>
      -project.score - (preferred.size && preferred.has(keysOf(project).locality) ? PREFERRED_BONUS : 0),
    earning: (project) => -highest(matchingUnits(project, search), 'est_earning'),
    price: (project) => lowest(matchingUnits(project, search), 'price_min'),
    possession: (project) => keysOf(project).possession,
    distance: (project) => (origin ? distanceKm(origin, project) : 0),
  };
  return rankers[search.sort];
}

function compare(a: SortKey, b: SortKey): number {
  return a.rank - b.rank || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/**
 * The first `count` in order, without sorting the rest. At 20,000 projects a list takes 13–30 ms at p95
 * this way, and 42–72 ms with a full sort.
 */
function firstInOrder<Key extends SortKey>(keys: Key[], count: number): Key[] {
  const best: Key[] = [];
  let cutoff: Key | undefined;
  for (const key of keys) {
    if (cutoff && compare(key, cutoff) > 0) continue;
    if (best.push(key) < 2 * count) continue;
    best.sort(compare).splice(count);
    cutoff = best[count - 1];
  }
  return best.sort(compare).slice(0, count);
}

function toListed(project: Project, search: ProjectSearch): ListedProject {
  const { origin, savedIds } = search;
  const units = matchingUnits(project, search);
  return {
    ...project,
    cover: project.photos[0] ? smallPicture(project.photos[0]) : null,
    saved: Boolean(savedIds?.has(project.id)),
    matching: {
      types: [...new Set(units.map(({ type }) => type))],
      price_min: lowest(units, 'price_min'),
      price_max: highest(units, 'price_max'),
      earning_min: lowest(units, 'est_earning'),
      earning_max: highest(units, 'est_earning'),
    },
    distance_km: origin ? Math.round(distanceKm(origin, project) * 10) / 10 : null,
  };
}

/** One page of the projects that match, or all of them if no `limit` is given. */
export function searchProjects(
  projects: readonly Project[],
  search: ProjectSearch,
  { after, limit = Infinity }: { after?: SortKey | null; limit?: number } = {},
): SearchResults {
  const filters = filtersOf(projects, search);
  const rankOf = rankerOf(search);
  const matches = projects.filter((project) => filters.every((passes) => passes(project)));
  const remaining = matches
    .map((project) => ({ rank: rankOf(project), id: project.id, project }))
    .filter((key) => !after || compare(key, after) > 0);
  const page = firstInOrder(remaining, limit);
  const last = remaining.length > limit ? page[limit - 1] : undefined;
  return {
    items: page.map(({ project }) => toListed(project, search)),
    total: matches.length,
    next: last ? { rank: last.rank, id: last.id } : null,
  };
}

/** The first `count` in the order by score. */
export function bestProjects(projects: readonly Project[], count: number): Project[] {
  const keys = projects.map((project) => ({ rank: -project.score, id: project.id, project }));
  return firstInOrder(keys, count).map(({ project }) => project);
}
