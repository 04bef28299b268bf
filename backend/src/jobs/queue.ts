import { HOUR, SECOND } from '@rel/domain/rules/ist';
import type { Context } from '../context';
import { STAFF, stale } from '../database';
import { dispatchLeads, expireOffers, forgetOldSkips, PlaceUpdates } from '../services/queue';
import type { Job } from './loop';

/** Below the shortest offer, so that a deadline set by another process is seen before it passes. */
const LOOK_EVERY_MS = 500;
const BOARD_REST_MS = 500;

type Round = () => Promise<{ restMs: number; owing: boolean }>;

/** Makes the wakes during a rest add up to one run at its end. `start` is called once for each service. */
function coalesced(start: (ctx: Context) => Round): Job['run'] {
  const states = new WeakMap<Context, { round: Round; restsUntil: number }>();
  return async (ctx) => {
    const state = states.get(ctx) ?? { round: start(ctx), restsUntil: 0 };
    states.set(ctx, state);
    const left = state.restsUntil - performance.now();
    if (left > 0) return Math.ceil(left);
    const { restMs, owing } = await state.round();
    state.restsUntil = performance.now() + restMs;
    return owing ? restMs : undefined;
  };
}

export const queueJobs: Job[] = [
  { name: 'dispatch', everyMs: LOOK_EVERY_MS, wakeOn: ['dispatch.wanted'], run: dispatchLeads },
  // Apart from dispatch, so that a slow router holds up no deadline.
  { name: 'expiry', everyMs: LOOK_EVERY_MS, run: expireOffers },
  {
    name: 'places',
    everyMs: 30 * SECOND,
    wakeOn: ['queue.moved'],
    run: coalesced((ctx) => {
      const updates = new PlaceUpdates(ctx);
      return () => updates.send();
    }),
  },
  {
    name: 'board',
    // Locations age and slots begin without a signal.
    everyMs: 30 * SECOND,
    wakeOn: ['queue.moved', 'offers.changed'],
    run: coalesced((ctx) => () => {
      ctx.hub.deliver(stale(STAFF, 'GET /ops/board', 'GET /ops/leads/{id}', 'GET /ops/agents'));
      return Promise.resolve({ restMs: BOARD_REST_MS, owing: false });
    }),
  },
  { name: 'skips', everyMs: HOUR, run: forgetOldSkips },
];
