import { conflict, invalid } from '@rel/domain/failure';
import type { StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import type { Trx } from '../../database';
import { type VerificationNote, writeVerification } from '../../models/projects/projects';
import { pauseLeadsOfProject } from '../queue';
import { changeProject, verifyBlocker } from './changes';
import { toFullProject } from './views';

type Grounds = Omit<VerificationNote, 'verified'>;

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
  });
}

export async function clearVerification(trx: Trx, id: string, grounds: Grounds): Promise<void> {
  await writeVerification(trx, id, { verified: false, ...grounds });
  await pauseLeadsOfProject(trx, id);
}

export function unverifyProject(ctx: Context, id: string, grounds: Grounds): Promise<StaffProject> {
  return changeProject(ctx, id, async (trx, row) => {
    if (row.verified) await clearVerification(trx, id, grounds);
  });
}
