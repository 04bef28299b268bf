import type { Reply } from '@rel/domain/api/contract';
import { conflict, invalid, notFound, orNotFound } from '@rel/domain/failure';
import { addDays, istDay, istInstant, millis } from '@rel/domain/rules/ist';
import { lapseReason, type Validity } from '@rel/domain/rules/regulator';
import type { ProjectReason, StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { lockRow, lockRows, readClock, type Trx } from '../../database';
import { emit } from '../../events';
import type { ProjectRow } from '../../models/projects/projects';
import { lookUpInRegister } from '../../models/projects/register';
import {
  listLapsedProjectIds,
  writeValidities,
  writeVerifications,
} from '../../models/projects/verifications';
import { changeCatalogue, changeProject, validityWithRegister, verifyBlocker } from './changes';

interface Verifier {
  staff_id: string;
  checked_with_regulator?: boolean;
}
type VerifyOutcome = Reply<'POST /ops/projects/verify'>;

async function verifyLocked(
  trx: Trx,
  rows: ProjectRow[],
  { staff_id, checked_with_regulator }: Verifier,
): Promise<VerifyOutcome> {
  const today = istDay(await readClock(trx));
  const listing = await lookUpInRegister(
    trx,
    rows.map((row) => row.regulator_id),
  );
  const verifiable: (ProjectReason & Validity)[] = [];
  const refused: ProjectReason[] = [];
  for (const row of rows.filter(({ verified }) => !verified)) {
    const { id, name, regulator_id } = row;
    const project = { ...row, register: listing(regulator_id) };
    const obstacle = verifyBlocker(project, today);
    const reason = project.register ? 'Approved in the register' : 'Checked with the regulator';
    if (obstacle) refused.push({ id, name, reason: obstacle });
    else if (project.register || checked_with_regulator)
      verifiable.push({ id, name, reason, ...validityWithRegister(project) });
    else throw invalid('checked_with_regulator', 'Confirm that you checked this number with the regulator');
  }
  if (verifiable.length) {
    await writeValidities(trx, verifiable);
    await writeVerifications(trx, verifiable, { verified: true, staff_id });
    await emit(trx, 'projects.verified', { projects: verifiable });
  }
  return { verified: verifiable.length, refused };
}

export function verifyProject(ctx: Context, id: string, verifier: Verifier): Promise<StaffProject> {
  return changeProject(ctx, id, async (trx, row) => {
    const [refusal] = (await verifyLocked(trx, [row], verifier)).refused;
    if (refusal) throw conflict('NOT_VERIFIABLE', refusal.reason);
  });
}

export function verifyProjects(ctx: Context, ids: string[], verifier: Verifier): Promise<VerifyOutcome> {
  return changeCatalogue(ctx, async (trx) => {
    const rows = await lockRows(trx, 'projects', ids);
    if (rows.length < new Set(ids).size) throw notFound('Project');
    return verifyLocked(trx, rows, verifier);
  });
}

/** The caller has locked the projects. */
export async function clearVerifications(
  trx: Trx,
  staff_id: string | null,
  projects: ProjectReason[],
): Promise<void> {
  if (!projects.length) return;
  await writeVerifications(trx, projects, { verified: false, staff_id });
  await emit(trx, 'projects.unverified', { projects });
}

/** Takes back the verifications whose registration has ended. Gives the milliseconds until the next can end. */
export async function clearLapsedVerifications(ctx: Context): Promise<number> {
  const now = await readClock(ctx.db);
  const today = istDay(now);
  if (!(await listLapsedProjectIds(ctx.db, today)).length)
    return millis(istInstant(addDays(today, 1))) - millis(now);
  await changeCatalogue(ctx, async (trx) => {
    const rows = await lockRows(trx, 'projects', await listLapsedProjectIds(trx, today));
    await clearVerifications(
      trx,
      null,
      rows.flatMap((row) => {
        const reason = lapseReason(row, today);
        return reason ? [{ ...row, reason }] : [];
      }),
    );
  });
  return 0;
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
  // The job may not have run yet on the day after a registration's last.
  if (!project.verified || lapseReason(project, istDay(await readClock(trx))))
    throw conflict('PROJECT_NOT_VERIFIED', 'This project is not verified');
  return project;
}
