import { describeError } from '../config/log';
import type { Context } from '../context';
import type { Signal } from '../database';

const RETRY_MS = 500;
const STUCK_AFTER_MS = 30_000;

/** Background work. Every process runs every job, so a job must be safe to run twice at once. */
export interface Job {
  name: string;
  /** The longest sleep between runs. */
  everyMs: number;
  /** Signals that cut the sleep short. A moved clock always does. */
  wakeOn?: Signal[];
  /** May return the milliseconds after which it wants to run again. */
  run(ctx: Context): Promise<number | void>;
  /** How long a run may take before `/health` calls the job failing. */
  stuckAfterMs?: number;
  /** Waits for work that runs have left under way. */
  finish?(): Promise<unknown>;
}

export interface Loop {
  name: string;
  wake(): void;
  /** False while its last run has failed, or a run is stuck. */
  healthy(): boolean;
  stop(): Promise<void>;
}

/** Runs a job one run at a time. Wakes during a run add up to one more run. */
export function startLoop(ctx: Context, job: Job): Loop {
  let stopped = false;
  let woken = false;
  let failing = false;
  let dueBy = Infinity;
  let endSleep = (): void => undefined;

  function wake(): void {
    woken = true;
    endSleep();
  }

  function sleep(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      endSleep = (): void => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function runOnce(): Promise<number> {
    try {
      const wanted = (await job.run(ctx)) ?? job.everyMs;
      failing = false;
      return Math.min(wanted, job.everyMs);
    } catch (error) {
      if (!failing) ctx.log.error('job failed', { job: job.name, ...describeError(error) });
      failing = true;
      return RETRY_MS;
    }
  }

  async function runUntilStopped(): Promise<void> {
    while (!stopped) {
      woken = false;
      dueBy = performance.now() + (job.stuckAfterMs ?? STUCK_AFTER_MS) + job.everyMs;
      const pause = await runOnce();
      if (!woken && pause > 0) await sleep(pause);
    }
    await job.finish?.();
  }

  const unsubscribes = [...(job.wakeOn ?? []), 'clock.moved' as const].map((type) => ctx.hub.on(type, wake));
  const running = runUntilStopped();
  return {
    name: job.name,
    wake,
    healthy: () => !failing && performance.now() < dueBy,
    stop(): Promise<void> {
      stopped = true;
      for (const unsubscribe of unsubscribes) unsubscribe();
      wake();
      return running;
    },
  };
}
