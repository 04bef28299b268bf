import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../context';
import { frame } from '../../database';
import { listPositions, type RankedAgent } from '../../models/queue/positions';

const SHORTEST_REST_MS = 250;
const LONGEST_REST_MS = 5000;
/** A round costs more with more agents connected and a longer queue, so there are fewer rounds. */
const REST_PER_AGENT_MS = 0.5;
/** Each offer moves the whole queue, so the further back an agent is, the less often they hear of it. */
const GAP_PER_POSITION_MS = 10;
const LONGEST_GAP_MS = 30_000;
const SENDS_PER_SLICE = 20;

/** Sends their position to the agents whose sockets this process holds. */
export class PositionUpdates {
  private sent = new Map<string, RankedAgent & { at: number }>();

  /** Returns how long to rest, and whether an update is still owed after that. */
  async send({ db, hub }: Context): Promise<{ restMs: number; more: boolean }> {
    const agentIds = hub.connectedAgents();
    const agents = agentIds.length ? await listPositions(db, agentIds) : [];
    const [earlier, at] = [this.sent, performance.now()];
    this.sent = new Map();
    let [count, more] = [0, false];
    for (const agent of agents) {
      const { id, joined, ...status } = agent;
      const last = earlier.get(id);
      if (last && last.joined === joined && last.misses === status.misses) {
        const moved = last.position !== status.position || last.size !== status.size;
        const gap = Math.min((status.position ?? status.size) * GAP_PER_POSITION_MS, LONGEST_GAP_MS);
        if (!moved || at - last.at < gap) {
          more ||= moved;
          this.sent.set(id, last);
          continue;
        }
      }
      this.sent.set(id, { ...agent, at });
      hub.deliver(frame(id, 'queue.changed', status));
      // Offers go out between the slices.
      if (++count % SENDS_PER_SLICE === 0) await setImmediate();
    }
    const load = Math.max(agents.length, (agents[0]?.size ?? 0) / 10);
    return { restMs: Math.min(Math.max(SHORTEST_REST_MS, load * REST_PER_AGENT_MS), LONGEST_REST_MS), more };
  }
}
