import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../context';
import { event, STAFF } from '../../database';
import type { Standing } from '../../models/queue/positions';
import { listPlaces } from './positions';

const SHORTEST_REST_MS = 250;
const LONGEST_GAP_MS = 30_000;
/** Each offer moves the whole queue, so the further back an agent is, the less often they hear of it. */
const GAP_PER_PLACE_MS = 10;
/** A round costs more with more agents connected, so there are fewer rounds. */
const REST_PER_AGENT_MS = 0.5;
const LONGEST_REST_MS = 5000;
const SENDS_PER_SLICE = 20;

interface Told {
  standing: Standing;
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
    const places = await listPlaces(this.ctx.db, agentIds);
    const at = performance.now();
    let [sent, owing] = [0, false];
    for (const { standing, place } of places) {
      const [{ id }, { position, size }] = [standing, place];
      const last = earlier.get(id);
      if (last?.standing === standing) {
        const moved = last.position !== position || last.size !== size;
        if (!moved || at - last.at < Math.min((position ?? size) * GAP_PER_PLACE_MS, LONGEST_GAP_MS)) {
          owing ||= moved;
          this.told.set(id, last);
          continue;
        }
      }
      this.told.set(id, { standing, position, size, at });
      this.ctx.hub.deliver(event(id, 'queue.changed', place));
      // Offers go out between the slices.
      if (++sent % SENDS_PER_SLICE === 0) await setImmediate();
    }
    return {
      restMs: Math.min(Math.max(SHORTEST_REST_MS, places.length * REST_PER_AGENT_MS), LONGEST_REST_MS),
      owing,
    };
  }
}
