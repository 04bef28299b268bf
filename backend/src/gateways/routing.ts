import type { Point } from '@rel/domain/rules/geo';
import { z } from 'zod';
import { describeError, type Log } from '../config/log';
import type { Settings } from '../config/settings';

const TIMEOUT_MS = 800;
const REST_MS = 5000;
const REFUSED = 400;
/** Left to itself, Valhalla times the drive from the nearest road up to 35 km away. */
const NEAREST_ROAD_METRES = 2000;

type Seconds = (number | null)[];

export interface RoutingGateway {
  /** `resting` follows a failure, so that a dead router costs one timeout and not one for each offer. */
  status(): 'ready' | 'resting' | 'absent';
  /** Seconds from each source to the target, or null where routing gave none. Never throws. */
  driveSeconds(sources: Point[], target: Point, giveUp: AbortSignal): Promise<Seconds>;
}

const matrixSchema = z.object({
  sources_to_targets: z.array(z.tuple([z.object({ time: z.number().nonnegative().nullish() })])),
});

const toLocation = ({ lat, lng }: Point): object => ({ lat, lon: lng, search_cutoff: NEAREST_ROAD_METRES });

export function routingGateway({ ROUTING_URL }: Pick<Settings, 'ROUTING_URL'>, log: Log): RoutingGateway {
  let restsUntil = 0;

  function status(): ReturnType<RoutingGateway['status']> {
    if (!ROUTING_URL) return 'absent';
    return performance.now() < restsUntil ? 'resting' : 'ready';
  }

  /** Null when Valhalla refuses the request, as it does for all if one place is off its map. */
  async function requestMatrix(
    sources: Point[],
    target: Point,
    signal: AbortSignal,
  ): Promise<Seconds | null> {
    const response = await fetch(`${ROUTING_URL}/sources_to_targets`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        sources: sources.map(toLocation),
        targets: [toLocation(target)],
        costing: 'auto',
      }),
      signal,
    });
    const body = await response.text();
    if (response.status === REFUSED) return null;
    if (!response.ok) throw new Error(`Valhalla answered ${response.status}`);
    const rows = matrixSchema.parse(JSON.parse(body)).sources_to_targets;
    if (rows.length !== sources.length) throw new Error('Valhalla answered for another number of sources');
    return rows.map(([{ time }]) => time ?? null);
  }

  async function driveSeconds(sources: Point[], target: Point, giveUp: AbortSignal): Promise<Seconds> {
    const unknown = sources.map(() => null);
    if (status() !== 'ready') return unknown;
    const timeout = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const seconds = await requestMatrix(sources, target, AbortSignal.any([giveUp, timeout]));
      if (seconds || sources.length === 1) return seconds ?? unknown;
    } catch (error) {
      if (giveUp.aborted && !timeout.aborted) return unknown;
      if (status() === 'ready') log.warn('routing failed', describeError(error));
      restsUntil = performance.now() + REST_MS;
      return unknown;
    }
    const middle = Math.ceil(sources.length / 2);
    const halves = [sources.slice(0, middle), sources.slice(middle)];
    return (await Promise.all(halves.map((half) => driveSeconds(half, target, giveUp)))).flat();
  }

  return { status, driveSeconds };
}
