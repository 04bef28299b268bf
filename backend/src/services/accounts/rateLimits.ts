import { TooManyRequests } from '@rel/domain/failure';
import { millis, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { countOf } from '@rel/domain/rules/text';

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
  const inWords = minutes > 60 ? countOf(Math.ceil(minutes / 60), 'hour') : countOf(minutes, 'minute');
  throw new TooManyRequests(`${cause}. Try again in ${inWords}`, Math.ceil(wait / SECOND));
}
