import { orNotFound } from '@rel/domain/failure';
import type { QueuePosition } from '@rel/domain/schemas/offer';
import type { Db } from '../../database';
import { readStandings, type Standing, type StandingChanges } from '../../models/queue/positions';
import { mirror } from '../projects';

type Queued = Standing & { joined: number };

interface Placed {
  standing: Standing;
  place: QueuePosition;
}

const isQueued = (standing?: Standing): standing is Queued => typeof standing?.joined === 'number';

function countAhead(queue: Queued[], { joined, id }: Queued): number {
  let [low, high] = [0, queue.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const other = queue[middle] as Queued;
    if (other.joined < joined || (other.joined === joined && other.id < id)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Each city's queue in order. The database would have to count the whole queue to give one place. */
class Queues {
  private readonly standings = new Map<string, Standing>();
  private readonly byCity = new Map<string, Queued[]>();

  set(standing: Standing): void {
    const earlier = this.standings.get(standing.id);
    this.standings.set(standing.id, standing);
    if (isQueued(earlier)) {
      const queue = this.queueOf(earlier);
      queue.splice(countAhead(queue, earlier), 1);
    }
    if (isQueued(standing)) {
      const queue = this.queueOf(standing);
      queue.splice(countAhead(queue, standing), 0, standing);
    }
  }

  find(agentId: string, server_time: string): Placed | undefined {
    const standing = this.standings.get(agentId);
    if (!standing) return undefined;
    const queue = this.queueOf(standing);
    const position = isQueued(standing) ? countAhead(queue, standing) + 1 : null;
    const { misses } = standing;
    return {
      standing,
      place: { taking_leads: position !== null, position, size: queue.length, misses, server_time },
    };
  }

  private queueOf({ city }: Standing): Queued[] {
    const queue = this.byCity.get(city) ?? [];
    this.byCity.set(city, queue);
    return queue;
  }
}

const readQueues = mirror<Standing, Queues, StandingChanges>({
  readChanges: readStandings,
  empty: () => new Queues(),
  apply: (queues, standing) => queues.set(standing),
});

export function readPlace(db: Db, agentId: string): Promise<QueuePosition> {
  return readQueues(db, (queues, { now }) => orNotFound(queues.find(agentId, now), 'Agent').place);
}

export function listPlaces(db: Db, agentIds: string[]): Promise<Placed[]> {
  return readQueues(db, (queues, { now }) => agentIds.flatMap((id) => queues.find(id, now) ?? []));
}
