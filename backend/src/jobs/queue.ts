import { HOUR, SECOND } from '@rel/domain/rules/ist';
import type { Context } from '../context';
import { STAFF } from '../database';
import {
  dispatchLeads,
  expireOffers,
  forgetOldSkips,
  PositionUpdates,
  runTestOffers,
  turnOfferHours,
} from '../services/queue';
import { staleReads } from '../subscribers/refreshes';
import type { Job } from './loop';

/** Below the shortest offer, so that a deadline set by another process is seen before it passes. */
const LOOK_EVERY_MS = 500;
/** Offers that have stood still for this long are a fault. */
const OFFERS_STUCK_AFTER_MS = 2500;
const RECHECK_REST_MS = { shortest: 50, longest: 250 };

type Rest = { restMs: number; more: boolean };

/** Makes the wakes during a rest add up to one run at its end. */
function resting(round: (ctx: Context) => Promise<Rest>): Job['run'] {
  let restsUntil = 0;
  return async (ctx) => {
    if (restsUntil > performance.now()) return Math.ceil(restsUntil - performance.now());
    const { restMs, more } = await round(ctx);
    restsUntil = performance.now() + restMs;
    return more ? restMs : undefined;
  };
}

/** Rests several times as long as it worked, which leaves the queue's lock free for new visits. */
async function recheckWaitingLeads(ctx: Context): Promise<Rest> {
  const started = performance.now();
  const more = await dispatchLeads(ctx, 'all');
  const restMs = Math.max(8 * (performance.now() - started), RECHECK_REST_MS.shortest);
  return { more, restMs: Math.min(restMs, RECHECK_REST_MS.longest) };
}

const urgent = { everyMs: LOOK_EVERY_MS, stuckAfterMs: OFFERS_STUCK_AFTER_MS };

export const queueJobs = (positions = new PositionUpdates()): Job[] => [
  {
    name: 'dispatch',
    ...urgent,
    wakeOn: ['dispatch.wanted'],
    run: async (ctx) => void (await dispatchLeads(ctx)),
  },
  // These two are apart from dispatch, so that a slow router holds up no deadline, and waiting leads no new visit.
  { name: 'expiry', ...urgent, run: expireOffers },
  {
    name: 'waiting leads',
    everyMs: LOOK_EVERY_MS,
    wakeOn: ['dispatch.wanted'],
    run: resting(recheckWaitingLeads),
  },
  {
    name: 'positions',
    everyMs: 30 * SECOND,
    wakeOn: ['queue.moved'],
    run: resting((ctx) => positions.send(ctx)),
  },
  {
    name: 'offer hours',
    everyMs: LOOK_EVERY_MS,
    run: async (ctx) => ((await turnOfferHours(ctx)) ? 0 : undefined),
  },
  { name: 'test offers', everyMs: LOOK_EVERY_MS, run: runTestOffers },
  // Locations age and slots begin without an event.
  {
    name: 'board',
    everyMs: 30 * SECOND,
    run: async (ctx) => staleReads(STAFF, ['offers'], 'staff').forEach((entry) => ctx.hub.deliver(entry)),
  },
  { name: 'skips', everyMs: HOUR, run: forgetOldSkips },
];
