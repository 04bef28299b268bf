import type { PayoutRun, RunLine } from '@rel/domain/api/payouts';
import type { Status } from '@rel/domain/palette';

export const RUN_STATUS: Record<PayoutRun['state'] | RunLine['state'], Status> = {
  open: { label: 'Open', tone: 'warning' },
  closed: { label: 'Closed', tone: 'success' },
  abandoned: { label: 'Abandoned', tone: 'neutral' },
  pending: { label: 'No result yet', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};
