import { orNotFound } from '@rel/domain/failure';
import { estimateEarning } from '@rel/domain/rules/money';
import { pricePerSqft } from '@rel/domain/rules/projects';
import type { ProjectBrief } from '@rel/domain/schemas/lead';
import type { FullProject, Project } from '@rel/domain/schemas/project';
import type { Db } from '../../database';
import { isOpenToAgent } from '../../models/projects/catalogue';
import { findProjectRow, type ProjectCore, type ProjectRow } from '../../models/projects/projects';
import { lookUpInRegister } from '../../models/projects/register';

export function toProject(row: ProjectCore): Project {
  return {
    id: row.id,
    name: row.name,
    developer: row.developer,
    regulator_id: row.regulator_id,
    verified: row.verified,
    score: row.score,
    locality: row.locality,
    lat: row.lat,
    lng: row.lng,
    possession: row.possession,
    photos: row.photos,
    rera_valid_until: row.rera_valid_until,
    completed: row.completed,
    // A row that was read as JSON spells its times another way.
    priced_at: new Date(row.priced_at).toISOString(),
    payout_days: row.payout_days,
    configurations: row.configurations.map((unit) => ({
      type: unit.type,
      label: unit.label,
      carpet_sqft: unit.carpet_sqft,
      price_min: unit.price_min,
      price_max: unit.price_max,
      sold_out: unit.sold_out,
      est_earning: estimateEarning(unit, row.commission_bp),
      price_per_sqft: pricePerSqft(unit),
    })),
    commission_pct: row.commission_bp / 100,
  };
}

export async function requireProjectRow(db: Db, id: string): Promise<ProjectRow> {
  return orNotFound(await findProjectRow(db, id), 'Project');
}

export async function toFullProject(db: Db, row: ProjectRow): Promise<FullProject> {
  const { floor_plans, brochure, score_factors, rated_at, verified_at } = row;
  return {
    ...toProject(row),
    ...{ floor_plans, brochure, score_factors, rated_at, verified_at },
    register: (await lookUpInRegister(db, [row.regulator_id]))(row.regulator_id),
  };
}

const HIDDEN_DETAILS = {
  name: 'A project that is no longer verified',
  developer: '',
  locality: '',
  lat: 0,
  lng: 0,
  score: 0,
  verified: false,
  photo: null,
};

/** An agent keeps their own offer or registration, but sees its unverified project only through a lead. */
export async function hideUnverifiedDetails<Owned extends { project: ProjectBrief }>(
  db: Db,
  agentId: string,
  owned: Owned,
): Promise<Owned> {
  const { id, verified } = owned.project;
  return verified || (await isOpenToAgent(db, id, agentId))
    ? owned
    : { ...owned, project: { id, ...HIDDEN_DETAILS } };
}
