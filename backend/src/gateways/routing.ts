import type { Point } from '@rel/domain/geo';
import type { Log } from '../config/log';
import type { Settings } from '../config/settings';

export interface RoutingGateway {
  /** Seconds from each source to the target, or null where routing gave none. Never throws. */
  driveSeconds(sources: Point[], target: Point): Promise<(number | null)[]>;
}

export function routingGateway(_settings: Settings, _log: Log): RoutingGateway {
  return { driveSeconds: (sources) => Promise.resolve(sources.map(() => null)) };
}
