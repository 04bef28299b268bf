import { COST_RATE_FIELDS, COST_RATE_LABELS, formatCostRate } from '@rel/domain/rules/costRates';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { Validity } from '@rel/domain/rules/regulator';
import { countOf } from '@rel/domain/rules/text';
import type { CostRates } from '@rel/domain/schemas/costSheet';
import { EVERY_AGENT, type Trx } from '../database';
import type { Subscribers } from '../events';
import { listAgentsAtProjects, type ProjectEvents, type ProjectRow } from '../services/projects';
import { pauseLeadsAt, wakeLeadsAt } from '../services/queue';
import { everyAgent, itsAgent, refresh, touches } from './refreshes';
import { added, comparing, type FieldChanges, log, saved } from './staffLog';

const MOST_NAMES = 5;
const MOST_REDATED_LOGGED = 200;

function priceOf({ configurations }: ProjectRow, label: string): string | undefined {
  const unit = configurations.find((one) => one.label === label);
  const price = unit && `${unit.carpet_sqft} sq ft, ${rupees(unit.price_min)} to ${rupees(unit.price_max)}`;
  return unit?.sold_out ? `${price}, sold out` : price;
}

const validityFields = {
  'RERA valid until': ({ rera_valid_until }: Validity): string | null =>
    rera_valid_until && formatIstDate(rera_valid_until),
  Completed: ({ completed }: Validity): boolean => completed,
};
const validityChanges = comparing<Validity>(validityFields);

/** Lists one project's changes among those of many. */
const named = (name: string, changes: FieldChanges): FieldChanges =>
  changes.map(({ field, from, to }) => ({ field: `${name}, ${field}`, from, to }));

const namesOf = (projects: { name: string }[]): string =>
  projects.length > MOST_NAMES
    ? countOf(projects.length, 'project')
    : projects.map(({ name }) => name).join(', ');

const projectChanges = comparing<ProjectRow>((...states) => ({
  Name: (project) => project.name,
  Developer: (project) => project.developer,
  'RERA number': (project) => project.regulator_id,
  Locality: (project) => project.locality,
  Position: ({ lat, lng }) => `${lat}, ${lng}`,
  Possession: (project) => formatIstDate(project.possession),
  Commission: (project) => `${project.commission_bp / 100}%`,
  ...validityFields,
  'Days to payout': (project) => project.payout_days,
  'Prices as of': (project) => formatIstDate(project.priced_at),
  Score: (project) => project.score,
  Photos: (project) => project.photos.length || null,
  'Floor plans': (project) => project.floor_plans.length || null,
  Brochure: (project) => project.brochure?.split('/').at(-1),
  ...Object.fromEntries(
    states.flatMap(({ configurations }) =>
      configurations.map(({ label }) => [label, (project: ProjectRow) => priceOf(project, label)]),
    ),
  ),
}));

const rateChanges = comparing<CostRates>(
  Object.fromEntries(
    COST_RATE_FIELDS.map((field) => [
      COST_RATE_LABELS[field],
      (rates: CostRates) => formatCostRate(rates, field),
    ]),
  ),
);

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
  'project.prices_confirmed': [
    log(({ project, before }) => ({
      text: `Confirmed the prices of ${project.name}`,
      changes: [
        {
          field: 'Prices as of',
          from: formatIstDate(before.priced_at),
          to: formatIstDate(project.priced_at),
        },
      ],
    })),
    (trx, { project }) => refreshProjects(trx, [project.id], false),
  ],
  'projects.verified': [
    log(({ projects }) => ({
      text: `Verified ${projects.length > 1 ? '' : 'the project '}${namesOf(projects)}`,
      changes:
        projects.length > MOST_NAMES ? projects.flatMap(({ name, reason }) => added(name, reason)) : [],
    })),
    (trx, { projects }) =>
      refreshProjects(
        trx,
        projects.map(({ id }) => id),
      ),
  ],
  'projects.unverified': [
    log(({ projects }) => ({
      text: `Took back the verification of ${namesOf(projects)}`,
      changes: projects.flatMap(({ name, reason }) => added(`Reason for ${name}`, reason)),
    })),
    async (trx, { projects }): Promise<void> => {
      const ids = projects.map(({ id }) => id);
      await pauseLeadsAt(trx, ids);
      await refreshProjects(trx, ids);
    },
  ],
  'projects.imported': [
    log(({ created, updated, confirmed, changes }) => ({
      text: `Imported a sheet that added ${countOf(created, 'project')} and changed ${updated}${confirmed ? `, and confirmed the prices of ${confirmed}` : ''}`,
      changes: changes.flatMap(({ name, created, details }) =>
        created
          ? []
          : named(
              name,
              details.filter(({ from, to }) => from !== to),
            ),
      ),
    })),
    (trx, { project_ids }) => wakeLeadsAt(trx, project_ids),
    (trx, { project_ids }) => refreshProjects(trx, project_ids),
  ],
  'register.imported': [
    log(({ rows, registered, redated }) => ({
      text: `Imported the register: ${countOf(rows, 'row')}, ${registered} registered`,
      changes: redated
        .slice(0, MOST_REDATED_LOGGED)
        .flatMap(({ name, before, after }) => named(name, validityChanges(after, before))),
    })),
    touches(['projects'], everyAgent),
  ],
  'cost_rates.saved': [
    log(({ city, rates, before }) => saved(`cost sheet rates of ${city}`, rateChanges, rates, before)),
    touches(['settings'], everyAgent),
  ],
  'project.saved': [touches(['projects'], itsAgent)],
};
