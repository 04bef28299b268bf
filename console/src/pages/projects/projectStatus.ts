import type { RouteKey } from '@rel/domain/api/contract';
import type { Status } from '@rel/domain/palette';

/** What any write to a project or the register makes out of date. */
export const PROJECT_READS: RouteKey[] = ['GET /ops/projects', 'GET /ops/projects/{id}', 'GET /ops/register'];

export function projectStatus({ verified, flagged }: { verified: boolean; flagged: boolean }): Status {
  if (flagged) return { label: 'Verified, not in register', tone: 'warning' };
  return verified ? { label: 'Verified', tone: 'success' } : { label: 'Not verified', tone: 'neutral' };
}
