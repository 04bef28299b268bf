import { isDeepStrictEqual } from 'node:util';
import type { Reply } from '@rel/domain/api/contract';
import type { StaffProjectQuery } from '@rel/domain/api/projects';
import { conflict, invalid } from '@rel/domain/failure';
import { toBasisPoints } from '@rel/domain/rules/money';
import { weightedScore } from '@rel/domain/rules/projects';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { NewProject, ProjectChange, StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { readClock, requireVersion, type Trx, violates } from '../../database';
import { emit } from '../../events';
import { insertProject, pageProjects } from '../../models/projects/projects';
import { listOpenCities } from '../accounts';
import { changeCatalogue, changeProject, saveProjectChange, showProjectToStaff } from './changes';
import { projectLocator } from './placement';
import { clearVerifications } from './verification';
import { toProject } from './views';

export async function listProjectsForStaff(
  { db }: Context,
  query: StaffProjectQuery,
): Promise<Reply<'GET /ops/projects'>> {
  const { items, next_cursor } = await pageProjects(db, query);
  return { items: items.map((row) => ({ ...toProject(row), flagged: row.flagged })), next_cursor };
}

function refuseTakenNumber(error: unknown): never {
  if (!violates(error, 'projects_regulator_id_key')) throw error;
  const message = 'Another project has this RERA number';
  throw conflict('REGULATOR_ID_TAKEN', message, [{ field: 'regulator_id', message }]);
}

function toRating({
  score,
  score_factors,
}: ProjectChange): { score: number; score_factors: string | null } | null {
  if (!score_factors) return score === undefined ? null : { score, score_factors: null };
  const mean = weightedScore(score_factors);
  if (score !== undefined && score !== mean)
    throw invalid('score', `These factors give ${mean}. Send either the score or its factors`);
  return { score: mean, score_factors: JSON.stringify(score_factors) };
}

async function locate(
  trx: Trx,
  project: Pick<NewProject, 'lat' | 'lng' | 'locality'>,
): Promise<{ city: string; locality: string }> {
  const placement = projectLocator(await listOpenCities(trx))(project);
  if ('problem' in placement) throw invalid(placement.problem.field, placement.problem.message);
  return placement;
}

export function createProject(ctx: Context, project: NewProject): Promise<StaffProject> {
  const { commission_pct, configurations, ...fields } = project;
  const rating = toRating(project);
  if (!rating) throw invalid('score', 'Give a score, or its five factors');
  return changeCatalogue(ctx, async (trx) => {
    const created = await insertProject(trx, {
      ...fields,
      ...rating,
      ...(await locate(trx, project)),
      commission_bp: toBasisPoints(commission_pct),
      configurations: JSON.stringify(configurations),
    }).catch(refuseTakenNumber);
    await emit(trx, 'project.created', { project: created });
    return showProjectToStaff({ db: trx }, created.id);
  });
}

export function editProject(
  ctx: Context,
  id: string,
  staff_id: string,
  change: IfVersion<ProjectChange>,
): Promise<StaffProject> {
  const { version, commission_pct, configurations, score, score_factors, ...fields } = change;
  return changeProject(ctx, id, async (trx, row) => {
    requireVersion(row, version);
    const now = await readClock(trx);
    // Sending back the score that the factors gave must not drop them.
    const rating = !score_factors && score === row.score ? null : toRating(change);
    const repriced = configurations && !isDeepStrictEqual(configurations, row.configurations);
    await saveProjectChange(trx, row, {
      ...fields,
      ...(await locate(trx, { ...row, ...fields })),
      ...(rating && { ...rating, rated_at: now }),
      ...(repriced && { configurations: JSON.stringify(configurations), priced_at: now }),
      ...(commission_pct && { commission_bp: toBasisPoints(commission_pct) }),
    }).catch(refuseTakenNumber);
    if (row.verified && (fields.regulator_id ?? row.regulator_id) !== row.regulator_id)
      await clearVerifications(trx, staff_id, [
        { ...row, reason: `The RERA number changed from ${row.regulator_id}` },
      ]);
  });
}
