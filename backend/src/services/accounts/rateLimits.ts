import { Failure, TooManyRequests } from '@rel/domain/failure';
import { millis, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { countOf } from '@rel/domain/rules/text';
import { Semaphore } from 'async-mutex';
import { MemoryStore, type Options } from 'express-rate-limit';

/** A quarter of the connection pool. */
const RUNNING_PER_USER = 3;
const MIN_WAITING = 100;
const MAX_REFUSED_TOKENS = 10_000;

export function tooManyRequests(from: string, resetTime = new Date()): TooManyRequests {
  const seconds = Math.max(1, Math.ceil((resetTime.getTime() - Date.now()) / SECOND));
  return new TooManyRequests(`Too many requests from this ${from}. Try again later`, seconds);
}

/** Refuses until `span` has passed since the oldest of the uses that fill an allowance. */
export function enforceRateLimit(
  oldestUse: string | undefined,
  span: number,
  now: string,
  cause: string,
): void {
  const wait = oldestUse ? millis(oldestUse) + span - millis(now) : 0;
  if (wait <= 0) return;
  const minutes = Math.ceil(wait / MINUTE);
  const label = minutes > 60 ? countOf(Math.ceil(minutes / 60), 'hour') : countOf(minutes, 'minute');
  throw new TooManyRequests(`${cause}. Try again in ${label}`, Math.ceil(wait / SECOND));
}

/** Runs a step of a request once its user has a free slot. */
export type Throttle = <Result>(step: () => Result | Promise<Result>) => Promise<Result>;

/** Counts a request against its user, in memory, so that a flood is refused before the database. */
export function limitPerUser(
  perMinute: number,
): (sender: { user: string; token?: string }) => Promise<Throttle> {
  const counts = new MemoryStore();
  counts.init({ windowMs: MINUTE } as Options);
  // Five seconds of the allowance may wait.
  const maxPending = RUNNING_PER_USER + Math.max(MIN_WAITING, perMinute / 12);
  const queues = new Map<string, { slots: Semaphore; pending: number }>();
  // A dead token still names its user, and must not spend their allowance.
  const refused = new Map<string, Failure>();

  return async ({ user, token = '' }) => {
    const refusal = refused.get(token);
    if (refusal) throw refusal;
    const { totalHits, resetTime } = await counts.increment(user);
    if (totalHits > perMinute) throw tooManyRequests('account', resetTime);
    return async (step) => {
      const queue = queues.get(user) ?? { slots: new Semaphore(RUNNING_PER_USER), pending: 0 };
      if (queue.pending >= maxPending) throw tooManyRequests('account');
      queues.set(user, queue);
      queue.pending++;
      try {
        return await queue.slots.runExclusive(step);
      } catch (error) {
        if (refused.size >= MAX_REFUSED_TOKENS) refused.clear();
        if (error instanceof Failure && error.status === 401 && token) refused.set(token, error);
        throw error;
      } finally {
        if (!--queue.pending) queues.delete(user);
      }
    };
  };
}
