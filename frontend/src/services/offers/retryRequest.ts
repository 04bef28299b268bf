import { Failure } from '@rel/domain/failure';

// The first wait is short because an offer has a minute. Later ones allow for a network that is only slow.
const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 10_000;
const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 2000;
// By then the offer is long over, and the battery matters more.
const EAGER_TRIES = 60;
const IDLE_PAUSE_MS = 20_000;

interface RetryOptions {
  /** Asked before each further try. */
  shouldRetry(triesSoFar: number): boolean;
  onRetry?(): void;
}

/** Repeats a request that is safe to repeat until the server answers it, or it is no longer wanted. */
export async function retryRequest<Reply>(
  send: (options: { timeoutMs: number }) => Promise<Reply>,
  { shouldRetry, onRetry }: RetryOptions,
): Promise<Reply | undefined> {
  for (let tries = 1; ; tries++) {
    const growth = 2 ** (tries - 1);
    try {
      return await send({ timeoutMs: Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * growth) });
    } catch (error) {
      if (!(error instanceof Failure && error.retryable)) throw error;
    }
    if (!shouldRetry(tries)) return undefined;
    onRetry?.();
    const pause = tries > EAGER_TRIES ? IDLE_PAUSE_MS : Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * growth);
    await new Promise((resume) => setTimeout(resume, pause));
    if (!shouldRetry(tries)) return undefined;
  }
}
