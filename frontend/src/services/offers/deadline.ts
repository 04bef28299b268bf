import { millis, SECOND } from '@rel/domain/rules/ist';
import type { Offer } from '@rel/domain/schemas/offer';

/** The time that was left at one moment. Only durations are taken from the phone, so its clock may be wrong. */
export interface Deadline {
  leftMs: number;
  wallAt: number;
  monotonicAt: number;
}

export function deadlineIn(leftMs: number): Deadline {
  return { leftMs, wallAt: Date.now(), monotonicAt: performance.now() };
}

/**
 * The monotonic clock stops during sleep and the wall clock can be set back, so use whichever advanced
 * more.
 */
export function msLeft({ leftMs, wallAt, monotonicAt }: Deadline): number {
  return Math.max(0, leftMs - Math.max(Date.now() - wallAt, performance.now() - monotonicAt));
}

export function secondsLeft(deadline: Deadline): number {
  return Math.ceil(msLeft(deadline) / SECOND);
}

/**
 * The deadline after a copy of the offer arrives. The server stamped that copy at most `roundTripMs`
 * ago, or at any earlier time if it was pushed. A cached deadline is clamped to the range that this allows.
 */
export function deadlineFrom(
  { expires_at, server_time }: Pick<Offer, 'expires_at' | 'server_time'>,
  { cached, roundTripMs }: { cached?: Deadline; roundTripMs?: number },
): Deadline {
  const most = millis(expires_at) - millis(server_time);
  const least = most - (roundTripMs ?? Infinity);
  const guess = cached ? msLeft(cached) : most - (roundTripMs ?? 0) / 2;
  return deadlineIn(Math.min(most, Math.max(least, guess)));
}
