import type { Status } from '@rel/domain/palette';

export function projectStatus({ verified, flagged }: { verified: boolean; flagged: boolean }): Status {
  if (flagged) return { label: 'Verified, not in register', tone: 'warning' };
  return verified ? { label: 'Verified', tone: 'success' } : { label: 'Not verified', tone: 'neutral' };
}
