import type { Suggestion } from '@rel/domain/api/buyers';
import { orNotFound } from '@rel/domain/failure';
import { MAX_AGENTS_COUNTED } from '@rel/domain/rules/buyers';
import { approxDriveMinutes, type Point } from '@rel/domain/rules/geo';
import { localityKey } from '@rel/domain/rules/projects';
import { type ProjectSearch, searchProjects } from '@rel/domain/rules/projectSearch';
import { MAX_DRIVE_MINUTES } from '@rel/domain/rules/queue';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { type Db, decodeCursor, encodeCursor } from '../../database';
import { findBuyer } from '../../models/buyers/buyers';
import { listBriefs, listQueuedPositions } from '../../models/buyers/suggestions';
import { sortKeySchema, verifiedProjects } from '../projects';

/** The count stops at MAX_AGENTS_COUNTED, so for most projects this part of a long queue is enough. */
const FIRST_SAMPLE = 4 * MAX_AGENTS_COUNTED;

function countNear(agents: Point[], site: Point): number {
  let near = 0;
  for (const at of agents)
    if (approxDriveMinutes(at, site) <= MAX_DRIVE_MINUTES && ++near === MAX_AGENTS_COUNTED) break;
  return near;
}

/** Counts the queued agents near a site. It reads more of the queue only while the count is below its cap. */
function reachCounter(db: Db): (city: string, site: Point) => Promise<number> {
  const read = new Map<string, { agents: Point[]; whole: boolean }>();
  return async (city, site) => {
    for (;;) {
      const { agents, whole } = read.get(city) ?? { agents: [], whole: false };
      const near = countNear(agents, site);
      if (whole || near === MAX_AGENTS_COUNTED) return near;
      const limit = agents.length * 4 || FIRST_SAMPLE;
      const more = await listQueuedPositions(db, city, limit);
      read.set(city, { agents: more, whole: more.length < limit });
    }
  };
}

export async function suggestProjects(
  { db }: Context,
  buyerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Suggestion>> {
  const { areas, budget_max, config_wanted, city } = orNotFound(await findBuyer(db, buyerId), 'Buyer');
  const search: ProjectSearch = {
    config: [config_wanted ?? ''],
    price_max: budget_max ?? 0,
    sort: 'score',
    preferredLocalities: areas,
  };
  const after = cursor ? decodeCursor(cursor, sortKeySchema) : null;
  const { items: page, next } = searchProjects(await verifiedProjects(db, city), search, { after, limit });
  const briefs = await listBriefs(
    db,
    page.map(({ id }) => id),
  );

  const countReach = reachCounter(db);
  const items: Suggestion[] = [];
  for (const { id, matching } of page) {
    const brief = briefs.find(({ project }) => project.id === id);
    if (!brief) continue;
    const { project } = brief;
    items.push({
      project,
      price_min: matching.price_min,
      price_max: matching.price_max,
      in_wanted_area: areas.map(localityKey).includes(localityKey(project.locality)),
      agents_in_reach: await countReach(city, project),
    });
  }
  return { items, next_cursor: next && encodeCursor(next) };
}
