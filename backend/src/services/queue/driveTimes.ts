import { approxDriveMinutes, distanceKm, type Point } from '@rel/domain/rules/geo';
import type { RoutingGateway } from '../../gateways/routing';

/** Under a second, since a visit may wait for the pass under way before it gets its own. */
const BUDGET_MS = 900;
/** Bounds the rounds of asking, however fast the router is. */
const LEAST_ROUND_MS = 50;
const SOURCES_PER_REQUEST = 25;
const REQUESTS_AT_ONCE = 4;
/** No car covers this in an hour, so the router need not be asked. */
const BEYOND_ANY_DRIVE_KM = 150;

export interface Drive {
  drive_minutes: number;
  drive_approx: boolean;
}

export interface Trip {
  from: Point;
  to: Point;
}

const placeKey = ({ lat, lng }: Point): string => `${lat},${lng}`;
const tripKey = ({ from, to }: Trip): string => `${placeKey(from)} ${placeKey(to)}`;

function toRequests(trips: Trip[]): { to: Point; sources: Point[] }[] {
  const requests: { to: Point; sources: Point[] }[] = [];
  const filling = new Map<string, Point[]>();
  for (const { from, to } of new Map(trips.map((trip) => [tripKey(trip), trip])).values()) {
    const sources = filling.get(placeKey(to));
    if (sources && sources.length < SOURCES_PER_REQUEST) sources.push(from);
    else {
      const fresh = [from];
      filling.set(placeKey(to), fresh);
      requests.push({ to, sources: fresh });
    }
  }
  return requests;
}

/** The drive times of one decision. They are kept by place, so an agent who moves is timed again. */
export class DriveTimes {
  private readonly seconds = new Map<string, number | null>();
  private budgetMs = BUDGET_MS;
  private routing: boolean;

  constructor(private readonly router: RoutingGateway) {
    this.routing = router.status() === 'ready';
  }

  /** Undefined until `learn` has been given the trip, unless the router has failed or had its time. */
  lookUp(trip: Trip): Drive | undefined {
    const seconds = this.seconds.size ? this.seconds.get(tripKey(trip)) : undefined;
    if (typeof seconds === 'number') return { drive_minutes: Math.ceil(seconds / 60), drive_approx: false };
    if (seconds === undefined && this.routing && distanceKm(trip.from, trip.to) <= BEYOND_ANY_DRIVE_KM)
      return undefined;
    return { drive_minutes: approxDriveMinutes(trip.from, trip.to), drive_approx: true };
  }

  /** Asks in the order given. Never call it inside a transaction. */
  async learn(trips: Trip[]): Promise<void> {
    const started = performance.now();
    const budget = AbortSignal.timeout(Math.ceil(this.budgetMs));
    const requests = toRequests(trips).values();
    const work = async (): Promise<void> => {
      for (const { to, sources } of requests) {
        if (budget.aborted) return;
        const answers = await this.router.driveSeconds(sources, to, budget);
        sources.forEach((from, index) => this.seconds.set(tripKey({ from, to }), answers[index] ?? null));
      }
    };
    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
    this.budgetMs -= Math.max(performance.now() - started, LEAST_ROUND_MS);
    this.routing = this.budgetMs >= LEAST_ROUND_MS && this.router.status() === 'ready';
  }
}
