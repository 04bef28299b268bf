import type { Dispatch } from '../schemas/offer';
import { type DispatchState, MAX_DRIVE_MINUTES, WAIT_REASONS, type WaitReason } from './queue';

/** A dispatch before it is put in words. */
export type DispatchStatus = Omit<Dispatch, 'cause'> & { queue_empty: boolean };

const STATE_CAUSES: Record<DispatchState, string> = {
  offering: 'An agent is deciding',
  waiting: 'Looking for an agent',
  slot_begun: 'Its slot began before anyone took it',
  withdrawn: 'Withdrawn by operations',
  unverified: "Its project's verification was taken back",
};

const REASON_CAUSES: Record<WaitReason, string> = {
  too_far: `is over ${MAX_DRIVE_MINUTES} min away`,
  clash: 'has a visit then',
  busy: 'holds another offer',
  off_hours: 'is outside their offer hours',
  already_offered: 'was already offered it',
};

function causeOf({ state, reasons, queue_empty }: DispatchStatus): string {
  if (state === 'waiting' && queue_empty) return 'Nobody is taking leads';
  if (state !== 'waiting' || !reasons.length) return STATE_CAUSES[state];
  const causes = WAIT_REASONS.filter((reason) => reasons.includes(reason)).map((one) => REASON_CAUSES[one]);
  return `Every agent in the queue ${causes.join(' or ')}`;
}

export function wordDispatch<Row extends DispatchStatus>(
  row: Row,
): Omit<Row, 'queue_empty'> & { cause: string } {
  const { queue_empty, ...shown } = row;
  return { ...shown, cause: causeOf(row) };
}
