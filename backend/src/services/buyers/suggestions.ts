import type { Suggestion } from '@rel/domain/api/buyers';
import { orNotFound } from '@rel/domain/failure';
import { MAX_AGENTS_COUNTED } from '@rel/domain/rules/buyers';
import { approxDriveMinutes, type Point } from '@rel/domain/rules/geo';
import { localityKey } from '@rel/domain/rules/projects';
import { MAX_DRIVE_MINUTES } from '@rel/domain/rules/queue';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { type Db, decodeCursor, encodeCursor } from '../../database';
import { findBuyer } from '../../models/buyers/buyers';
import { listBriefs, listQueuedPositions } from '../../models/buyers/suggestions';
import { inRankOrder, positionSchema, readCities, runSearch, type Search } from '../projects';

/** Enough of a long queue to fill the count for all but an outlying project. */
const FIRST_SAMPLE = 4 * MAX_AGENTS_COUNTED;

function countNear(agents: Point[], site: Point): number {
  let near = 0;
  for (const at of agents)
    if (approxDriveMinutes(at, site) <= MAX_DRIVE_MINUTES && ++near === MAX_AGENTS_COUNTED) break;
  return near;
}

/** Reads more of a city's queue only for a site that the part already read leaves short. */
function reachCounter(db: Db): (city: string, site: Point) => Promise<number> {
  const read = new Map<string, { agents: Point[]; whole: boolean }>();
  return async (city, site) => {
    for (;;) {
      const { agents, whole } = read.get(city) ?? { agents: [], whole: false };
      const near = countNear(agents, site);
      if (whole || near === MAX_AGENTS_COUNTED) return near;
      const most = agents.length * 4 || FIRST_SAMPLE;
      const more = await listQueuedPositions(db, city, most);
      read.set(city, { agents: more, whole: more.length < most });
    }
  };
}

export async function suggestProjects(
  { db }: Context,
  buyerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Suggestion>> {
  const { areas, budget_max, config_wanted } = orNotFound(await findBuyer(db, buyerId), 'Buyer');
  const search: Search = {
    config: [config_wanted ?? ''],
    price_max: budget_max ?? 0,
    sort: 'score',
    favoured: areas,
    savedIds: new Set(),
    origin: null,
    after: cursor ? decodeCursor(cursor, positionSchema) : null,
    limit: limit + 1,
  };
  const hits = await readCities(db, (cities) =>
    [...cities.values()].flatMap((index) => runSearch(index, search).hits),
  );
  const page = hits.sort(inRankOrder).slice(0, limit);
  const briefs = await listBriefs(
    db,
    page.map(({ id }) => id),
  );

  const countReach = reachCounter(db);
  const items: Suggestion[] = [];
  for (const { id, matching } of page) {
    const brief = briefs.find(({ project }) => project.id === id);
    if (!brief) continue;
    const { city, project } = brief;
    items.push({
      project,
      price_min: matching.price_min,
      price_max: matching.price_max,
      in_wanted_area: areas.map(localityKey).includes(localityKey(project.locality)),
      agents_in_reach: await countReach(city, project),
    });
  }
  return { items, next_cursor: hits.length > limit ? encodeCursor(positionSchema.parse(page.at(-1))) : null };
}
