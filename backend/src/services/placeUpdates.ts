import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import { event, STAFF } from '../models/outbox';
import { listPlaces } from '../models/places';

const SHORTEST_REST_MS = 250;
const LONGEST_GAP_MS = 30_000;
/** Each offer moves the whole queue, so the further back an agent is, the less often they hear of it. */
const GAP_PER_PLACE_MS = 10;
/** A longer queue costs more to read, so it is read less often. */
const REST_PER_AGENT_MS = 0.25;
const LONGEST_REST_MS = 5000;
const SENDS_PER_SLICE = 20;

interface Told {
  own: string;
  position: number | null;
  size: number;
  at: number;
}

/** Tells the agents whose sockets this process holds where they stand. */
export class PlaceUpdates {
  private told = new Map<string, Told>();

  constructor(private readonly ctx: Context) {}

  /** Returns how long to rest, and whether some agent is still owed news after that. */
  async send(): Promise<{ restMs: number; owing: boolean }> {
    const agentIds = this.ctx.hub.audiences().filter((audience) => audience !== STAFF);
    const earlier = this.told;
    this.told = new Map();
    if (!agentIds.length) return { restMs: SHORTEST_REST_MS, owing: false };
    const { places, now } = await listPlaces(this.ctx.db, agentIds);
    const at = performance.now();
    let [sent, owing, longest] = [0, false, 0];
    for (const [id, own, misses, position, size] of places) {
      const last = earlier.get(id);
      longest = Math.max(longest, size);
      if (last?.own === own) {
        const moved = last.position !== position || last.size !== size;
        if (!moved || at - last.at < Math.min((position ?? size) * GAP_PER_PLACE_MS, LONGEST_GAP_MS)) {
          owing ||= moved;
          this.told.set(id, last);
          continue;
        }
      }
      this.told.set(id, { own, position, size, at });
      const place = { taking_leads: position !== null, position, size, misses, server_time: now };
      this.ctx.hub.deliver(event(id, 'queue.changed', place));
      // Offers go out between the slices.
      if (++sent % SENDS_PER_SLICE === 0) await setImmediate();
    }
    return {
      restMs: Math.min(Math.max(SHORTEST_REST_MS, longest * REST_PER_AGENT_MS), LONGEST_REST_MS),
      owing,
    };
  }
}
