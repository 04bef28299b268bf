import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { countOf } from '@rel/domain/rules/text';
import { EVERY_AGENT, type Trx } from '../database';
import type { Subscribers } from '../events';
import { listAgentsAtProjects, type ProjectEvents, type ProjectRow } from '../services/projects';
import { pauseLeadsAt, wakeLeadsAt } from '../services/queue';
import { everyAgent, itsAgent, refresh, touches } from './refreshes';
import { added, comparing, log, saved } from './staffLog';

function priceOf({ configurations }: ProjectRow, type: string): string | undefined {
  const unit = configurations.find((one) => one.type === type);
  const price = unit && `${unit.carpet_sqft} sq ft, ${rupees(unit.price_min)} to ${rupees(unit.price_max)}`;
  return unit?.sold_out ? `${price}, sold out` : price;
}

const projectChanges = comparing<ProjectRow>((...states) => ({
  Name: (project) => project.name,
  Developer: (project) => project.developer,
  'RERA number': (project) => project.regulator_id,
  Locality: (project) => project.locality,
  Position: ({ lat, lng }) => `${lat}, ${lng}`,
  Possession: (project) => formatIstDate(project.possession),
  Commission: (project) => `${project.commission_bp / 100}%`,
  Score: (project) => project.score,
  Photos: (project) => project.photos.length || null,
  'Floor plans': (project) => project.floor_plans.length || null,
  Brochure: (project) => project.brochure?.split('/').at(-1),
  ...Object.fromEntries(
    states.flatMap(({ configurations }) =>
      configurations.map(({ type }) => [type, (project: ProjectRow) => priceOf(project, type)]),
    ),
  ),
}));

/** A project shows in everyone's browser, and in the work of those who have clients there. */
async function refreshProjects(trx: Trx, ids: string[], sitesToo = true): Promise<void> {
  await refresh(trx, sitesToo ? ['projects', 'sites'] : ['projects'], EVERY_AGENT);
  await refresh(trx, ['leads', 'bookings'], await listAgentsAtProjects(trx, ids));
}

export const projectSubscribers: Subscribers<ProjectEvents> = {
  'project.created': [
    log(({ project }) => saved(`project ${project.name}`, projectChanges, project)),
    touches(['projects']),
  ],
  'project.edited': [
    log(({ project, before }) => saved(`project ${before.name}`, projectChanges, project, before)),
    async (trx, { project: { id, lat, lng }, before }): Promise<void> => {
      const moved = lat !== before.lat || lng !== before.lng;
      if (moved) await wakeLeadsAt(trx, [id]);
      await refreshProjects(trx, [id], moved);
    },
  ],
  'project.verified': [
    log(({ project }) => `Verified the project ${project.name}`),
    (trx, { project }) => refreshProjects(trx, [project.id]),
  ],
  'projects.unverified': [
    log(({ projects }) => ({
      text: `Took back the verification of ${projects.map(({ name }) => name).join(', ')}`,
      changes: projects.flatMap(({ name, reason }) => added(`Reason for ${name}`, reason)),
    })),
    async (trx, { projects }): Promise<void> => {
      const ids = projects.map(({ id }) => id);
      await pauseLeadsAt(trx, ids);
      await refreshProjects(trx, ids);
    },
  ],
  'projects.imported': [
    log(
      ({ created, updated }) =>
        `Imported a sheet that added ${countOf(created, 'project')} and changed ${updated}`,
    ),
    (trx, { project_ids }) => wakeLeadsAt(trx, project_ids),
    (trx, { project_ids }) => refreshProjects(trx, project_ids),
  ],
  'register.imported': [
    log(({ rows, registered }) => `Imported the register: ${countOf(rows, 'row')}, ${registered} registered`),
    touches(['projects'], everyAgent),
  ],
  'project.saved': [touches(['projects'], itsAgent)],
};
