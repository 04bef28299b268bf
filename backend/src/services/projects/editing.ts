import type { Reply } from '@rel/domain/api/contract';
import type { StaffProjectQuery } from '@rel/domain/api/projects';
import { conflict, invalid } from '@rel/domain/failure';
import { labelKey } from '@rel/domain/rules/configurations';
import { istDay } from '@rel/domain/rules/ist';
import { toBasisPoints } from '@rel/domain/rules/money';
import { weightedScore } from '@rel/domain/rules/projects';
import { lapseReason } from '@rel/domain/rules/regulator';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { NewProject, ProjectChange, StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { NOW, readClock, requireVersion, type Trx, violates } from '../../database';
import { emit } from '../../events';
import { insertProject, pageProjects, updateProject } from '../../models/projects/projects';
import { lookUpInRegister } from '../../models/projects/register';
import type { StoredConfiguration } from '../../models/projects/tables';
import { listOpenCities } from '../accounts';
import {
  changeCatalogue,
  changeProject,
  saveProjectChange,
  showProjectToStaff,
  verificationStatus,
} from './changes';
import { projectLocator } from './placement';
import { clearVerifications } from './verification';
import { toProject } from './views';

export async function listProjectsForStaff(
  { db }: Context,
  query: StaffProjectQuery,
): Promise<Reply<'GET /ops/projects'>> {
  const today = istDay(await readClock(db));
  const { items, next_cursor } = await pageProjects(db, query, today);
  const listing = await lookUpInRegister(
    db,
    items.map((row) => row.regulator_id),
  );
  const projects = items.map((row) => ({ ...toProject(row), register: listing(row.regulator_id) }));
  return {
    items: projects.map((project) => ({ ...project, ...verificationStatus(project, today) })),
    next_cursor,
  };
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

/** Whether a configuration is new or has another price. One that is only renamed keeps its position. */
function isRepriced(before: StoredConfiguration[], after: StoredConfiguration[]): boolean {
  return after.some(({ label, price_min, price_max }, index) => {
    const old = before.find((unit) => labelKey(unit.label) === labelKey(label)) ?? before[index];
    return old?.price_min !== price_min || old.price_max !== price_max;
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
    const project = await saveProjectChange(trx, row, {
      ...fields,
      ...(await locate(trx, { ...row, ...fields })),
      ...(rating && { ...rating, rated_at: now }),
      ...(configurations && { configurations: JSON.stringify(configurations) }),
      ...(configurations && isRepriced(row.configurations, configurations) && { priced_at: now }),
      ...(commission_pct && { commission_bp: toBasisPoints(commission_pct) }),
    }).catch(refuseTakenNumber);
    const reason =
      project.regulator_id === row.regulator_id
        ? lapseReason(project, istDay(now))
        : `The RERA number changed from ${row.regulator_id}`;
    if (row.verified && reason) await clearVerifications(trx, staff_id, [{ ...project, reason }]);
  });
}

export function confirmPrices(ctx: Context, id: string, version?: number): Promise<StaffProject> {
  return changeProject(ctx, id, async (trx, row) => {
    requireVersion(row, version);
    const project = await updateProject(trx, id, { priced_at: NOW });
    await emit(trx, 'project.prices_confirmed', { project, before: row });
  });
}
