import { orNotFound } from '@rel/domain/failure';
import { istDay } from '@rel/domain/rules/ist';
import { lapseReason, regulatorIdKind, type Validity } from '@rel/domain/rules/regulator';
import type { FullProject, StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { advisoryLock, type Db, lockRow, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { type ProjectRow, type ProjectUpdate, updateProject } from '../../models/projects/projects';
import { listVerifications } from '../../models/projects/verifications';
import { requireProjectRow, toFullProject } from './views';

type Listed = Pick<FullProject, 'regulator_id' | 'register' | 'verified'> & Validity;

/** A project that was added after the register was imported has yet to take its dates. */
export function validityWithRegister({ rera_valid_until, completed, register }: Listed): Validity {
  return {
    rera_valid_until: rera_valid_until ?? register?.entry?.rera_valid_until ?? null,
    completed: completed || Boolean(register?.entry?.completed),
  };
}

export function verifyBlocker(project: Listed, today: string): string | null {
  const { regulator_id, register } = project;
  const kind = regulatorIdKind(regulator_id);
  if (kind === 'agent') return "This is an agent's number, not a project's registration";
  if (kind !== 'registration') return 'This is the number of an application, not of a registration';
  if (!register || register.entry?.approved) return lapseReason(validityWithRegister(project), today);
  return register.entry
    ? `The register lists this number as “${register.entry.status}”, not as approved`
    : 'This number is not in the register. Check it, or import a newer register';
}

export function verificationStatus(
  project: Listed,
  today: string,
): Pick<StaffProject, 'flagged' | 'verify_obstacle'> {
  return {
    flagged: project.verified && project.register?.entry === null,
    verify_obstacle: verifyBlocker(project, today),
  };
}

export async function showProjectToStaff({ db }: { db: Db }, id: string): Promise<StaffProject> {
  const row = await requireProjectRow(db, id);
  const project = await toFullProject(db, row);
  return {
    ...project,
    version: row.version,
    ...verificationStatus(project, istDay(await readClock(db))),
    verifications: await listVerifications(db, id),
  };
}

/** One lock covers projects and the register, so that no edit, verification or import acts on a stale reading. */
export function changeCatalogue<Result>(ctx: Context, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  return transact(ctx, (trx) => advisoryLock(trx, 'catalogue').then(() => work(trx)));
}

export function changeProject(
  ctx: Context,
  id: string,
  work: (trx: Trx, row: ProjectRow) => Promise<unknown>,
): Promise<StaffProject> {
  return changeCatalogue(ctx, async (trx) => {
    await work(trx, orNotFound(await lockRow(trx, 'projects', id), 'Project'));
    return showProjectToStaff({ db: trx }, id);
  });
}

export async function saveProjectChange(
  trx: Trx,
  before: ProjectRow,
  change: ProjectUpdate,
): Promise<ProjectRow> {
  const project = await updateProject(trx, before.id, change);
  await emit(trx, 'project.edited', { project, before });
  return project;
}
