import { approxDriveMinutes, distanceKm, type Point } from './geo';
import { HOUR, type Instant, istDay, istInstant, istWeekday, millis } from './ist';

export type DayKind = 'weekday' | 'saturday' | 'sunday';

/** A city's drive times, as `scripts/fitTraffic.ts` fits them. Distances are straight lines. */
export interface Traffic {
  /** The shortest and the longest route that was measured. */
  min_km: number;
  max_km: number;
  /** Between the two, time grows as this power of the distance. */
  exponent: number;
  /** Minutes for a trip of `min_km` that arrives at each full hour, from midnight IST. */
  minutes: Record<DayKind, number[]>;
  credit: string;
}

export function dayKind(at: Instant): DayKind {
  const weekday = istWeekday(at);
  if (weekday === 0) return 'sunday';
  return weekday === 6 ? 'saturday' : 'weekday';
}

export function hoursSinceMidnight(at: Instant): number {
  return (millis(at) - millis(istInstant(istDay(at)))) / HOUR;
}

/**
 * How many times as long as the shortest route a trip takes. Outside the measured range it keeps the
 * speed at that end of it: the power alone would make 1 km take 13 minutes, and 50 km run at 70 km/h.
 */
export function distanceFactor(
  { min_km, max_km, exponent }: Omit<Traffic, 'minutes' | 'credit'>,
  km: number,
): number {
  const measured = Math.min(Math.max(km, min_km), max_km);
  return (measured / min_km) ** exponent * (km / measured);
}

/** The likely drive that ends at `arriveAt`, rounded up. A city with no figures gets the straight line. */
export function trafficMinutes(traffic: Traffic | null, from: Point, to: Point, arriveAt: Instant): number {
  if (!traffic) return approxDriveMinutes(from, to);
  const atHourOf = (at: number): number =>
    traffic.minutes[dayKind(at)][Math.floor(hoursSinceMidnight(at))] ?? 0;
  const past = hoursSinceMidnight(arriveAt) % 1;
  const minutes = atHourOf(millis(arriveAt)) * (1 - past) + atHourOf(millis(arriveAt) + HOUR) * past;
  return Math.ceil(minutes * distanceFactor(traffic, distanceKm(from, to)));
}
