import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import { event, STAFF } from '../models/outbox';
import { type ListedPlace, listPlaces } from '../models/places';

const SHORTEST_GAP_MS = 250;
const LONGEST_GAP_MS = 30_000;
/** Each offer moves the whole queue, so the further back an agent is, the less often they hear of it. */
const GAP_PER_PLACE_MS = 10;
/** A longer queue costs more to read, so it is read less often. */
const PAUSE_PER_AGENT_MS = 0.1;
const SENDS_PER_SLICE = 20;

interface Told {
  own: string;
  place: string;
  at: number;
}

/** Tells the agents whose sockets this process holds where they stand. */
export class PlaceUpdates {
  private told = new Map<string, Told>();

  constructor(private readonly ctx: Context) {}

  /** Returns how long to rest, and whether some agent is still owed news after that. */
  async send(): Promise<{ restMs: number; owing: boolean }> {
    const agentIds = this.ctx.hub.audiences().filter((audience) => audience !== STAFF);
    const places = agentIds.length ? await listPlaces(this.ctx.db, agentIds) : [];
    const earlier = this.told;
    this.told = new Map();
    let [sent, owing, longest] = [0, false, 0];
    for (const place of places) {
      const [last, news] = [earlier.get(place.id), summarise(place)];
      const changed = news.own !== last?.own || news.place !== last.place;
      const gap = Math.min((place.position ?? place.size) * GAP_PER_PLACE_MS, LONGEST_GAP_MS);
      const tooSoon = news.own === last?.own && news.at - last.at < gap;
      longest = Math.max(longest, place.size);
      owing ||= changed && tooSoon;
      this.told.set(place.id, last && (!changed || tooSoon) ? last : news);
      if (!changed || tooSoon) continue;
      const { id, queue_joined_at, ...data } = place;
      this.ctx.hub.deliver(event(id, 'queue.changed', data));
      // Offers go out between the slices.
      if (++sent % SENDS_PER_SLICE === 0) await setImmediate();
    }
    return { restMs: Math.max(SHORTEST_GAP_MS, longest * PAUSE_PER_AGENT_MS), owing };
  }
}

function summarise({ queue_joined_at, misses, position, size }: ListedPlace): Told {
  return { own: `${queue_joined_at} ${misses}`, place: `${position} of ${size}`, at: performance.now() };
}
