import { orNotFound } from '@rel/domain/failure';
import { regulatorIdKind } from '@rel/domain/rules/regulator';
import type { FullProject, StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { advisoryLock, type Db, lockRow, transact, type Trx } from '../../database';
import { emit } from '../../events';
import {
  listVerifications,
  type ProjectRow,
  type ProjectUpdate,
  updateProject,
} from '../../models/projects/projects';
import { requireProjectRow, toFullProject } from './views';

export function verifyBlocker({ regulator_id, register }: FullProject): string | null {
  const kind = regulatorIdKind(regulator_id);
  if (kind === 'agent') return "This is an agent's number, not a project's registration";
  if (kind !== 'registration') return 'This is the number of an application, not of a registration';
  if (!register || register.entry?.approved) return null;
  return register.entry
    ? `The register lists this number as “${register.entry.status}”, not as approved`
    : 'This number is not in the register. Check it, or import a newer register';
}

export async function showProjectToStaff({ db }: { db: Db }, id: string): Promise<StaffProject> {
  const row = await requireProjectRow(db, id);
  const project = await toFullProject(db, row);
  return {
    ...project,
    version: row.version,
    flagged: project.verified && project.register?.entry === null,
    verify_obstacle: verifyBlocker(project),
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
  work: (trx: Trx, row: ProjectRow) => Promise<void>,
): Promise<StaffProject> {
  return changeCatalogue(ctx, async (trx) => {
    await work(trx, orNotFound(await lockRow(trx, 'projects', id), 'Project'));
    return showProjectToStaff({ db: trx }, id);
  });
}

export async function saveProjectChange(trx: Trx, before: ProjectRow, change: ProjectUpdate): Promise<void> {
  await emit(trx, 'project.edited', { project: await updateProject(trx, before.id, change), before });
}
