import { millis, SECOND } from '@rel/domain/rules/ist';
import type { Offer } from '@rel/domain/schemas/offer';

/** The time that was left at one moment. Only durations are taken from the phone, so its clock may be wrong. */
export interface Deadline {
  leftMs: number;
  wallAt: number;
  steadyAt: number;
}

export function deadlineIn(leftMs: number): Deadline {
  return { leftMs, wallAt: Date.now(), steadyAt: performance.now() };
}

/** The steady clock stops while a phone sleeps and the wall clock can be set back, so the further one counts. */
export function msLeft({ leftMs, wallAt, steadyAt }: Deadline): number {
  return Math.max(0, leftMs - Math.max(Date.now() - wallAt, performance.now() - steadyAt));
}

export function secondsLeft(deadline: Deadline): number {
  return Math.ceil(msLeft(deadline) / SECOND);
}

/**
 * The deadline after a copy of the offer arrives. The server stamped that copy at most `roundTripMs`
 * ago, or at any earlier time if it came unasked. A held deadline moves only as far as that proves it wrong.
 */
export function deadlineFrom(
  { expires_at, server_time }: Pick<Offer, 'expires_at' | 'server_time'>,
  { held, roundTripMs }: { held?: Deadline; roundTripMs?: number },
): Deadline {
  const most = millis(expires_at) - millis(server_time);
  const least = most - (roundTripMs ?? Infinity);
  const guess = held ? msLeft(held) : most - (roundTripMs ?? 0) / 2;
  return deadlineIn(Math.min(most, Math.max(least, guess)));
}
