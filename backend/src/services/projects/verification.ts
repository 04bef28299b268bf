import { conflict, invalid, orNotFound } from '@rel/domain/failure';
import type { StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { lockRow, type Trx } from '../../database';
import { emit } from '../../events';
import { type ProjectRow, writeVerification } from '../../models/projects/projects';
import { changeProject, verifyBlocker } from './changes';
import type { ProjectEvents } from './events';
import { toFullProject } from './views';

export function verifyProject(
  ctx: Context,
  id: string,
  { staff_id, checked_with_regulator }: { staff_id: string; checked_with_regulator?: boolean },
): Promise<StaffProject> {
  return changeProject(ctx, id, async (trx, row) => {
    if (row.verified) return;
    const project = await toFullProject(trx, row);
    const obstacle = verifyBlocker(project);
    if (obstacle) throw conflict('NOT_VERIFIABLE', obstacle);
    if (!project.register && !checked_with_regulator)
      throw invalid('checked_with_regulator', 'Confirm that you checked this number with the regulator');
    const reason = project.register ? 'Approved in the register' : 'Checked with the regulator';
    await writeVerification(trx, id, { verified: true, staff_id, reason });
    await emit(trx, 'project.verified', { project: row });
  });
}

/** The caller has locked the projects. */
export async function clearVerifications(
  trx: Trx,
  staff_id: string,
  projects: ProjectEvents['projects.unverified']['projects'],
): Promise<void> {
  for (const { id, reason } of projects)
    await writeVerification(trx, id, { verified: false, staff_id, reason });
  if (projects.length) await emit(trx, 'projects.unverified', { projects });
}

export function unverifyProject(
  ctx: Context,
  id: string,
  { staff_id, reason }: { staff_id: string; reason: string },
): Promise<StaffProject> {
  return changeProject(ctx, id, async (trx, row) => {
    if (row.verified) await clearVerifications(trx, staff_id, [{ ...row, reason }]);
  });
}

/** The project cannot lose its verification before the transaction ends. */
export async function lockVerifiedProject(trx: Trx, id: string): Promise<ProjectRow> {
  const project = orNotFound(await lockRow(trx, 'projects', id, 'share'), 'Project');
  if (!project.verified) throw conflict('PROJECT_NOT_VERIFIED', 'This project is not verified');
  return project;
}
