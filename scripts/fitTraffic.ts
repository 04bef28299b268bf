/** Fits a city's `traffic` to measured trips. See "Traffic" in docs/queue.md. */
import fs from 'node:fs';
import { approxDriveMinutes, distanceKm, type Point } from '@rel/domain/rules/geo';
import { istInstant, later, MINUTE } from '@rel/domain/rules/ist';
import {
  dayKind,
  type DayKind,
  distanceFactor,
  hoursSinceMidnight,
  type Traffic,
  trafficMinutes,
} from '@rel/domain/rules/traffic';
import { Command } from 'commander';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const DAYTIME = { from: '08:00', to: '21:00' };
const FITTING_ROUNDS = 8;

const degrees = z.string().min(1).pipe(z.coerce.number<string>().min(-180).max(180));
const rowSchema = z.object({
  route: z.string().min(1),
  date: z.iso.date(),
  time_ist: z.iso.time({ precision: -1 }),
  from_lat: degrees,
  from_lng: degrees,
  to_lat: degrees,
  to_lng: degrees,
  minutes: z.coerce.number().positive(),
});

interface Trip {
  route: string;
  from: Point;
  to: Point;
  km: number;
  minutes: number;
  daytime: boolean;
  arrives: string;
  /** The kind of day and the full hour nearest to its arrival. */
  cell: string;
}

function readTrips(file: string): Trip[] {
  return parse(fs.readFileSync(file), { columns: true, bom: true }).map((record, index) => {
    const { data: row, error } = rowSchema.safeParse(record);
    if (error) throw new Error(`Row ${index + 2}: ${z.prettifyError(error)}`);
    const from = { lat: row.from_lat, lng: row.from_lng };
    const to = { lat: row.to_lat, lng: row.to_lng };
    const arrives = later(istInstant(row.date, row.time_ist), row.minutes * MINUTE);
    const rounded = later(arrives, 30 * MINUTE);
    const cell = `${dayKind(rounded)} ${Math.floor(hoursSinceMidnight(rounded))}`;
    const daytime = row.time_ist >= DAYTIME.from && row.time_ist < DAYTIME.to;
    return {
      route: row.route,
      from,
      to,
      km: distanceKm(from, to),
      minutes: row.minutes,
      daytime,
      arrives,
      cell,
    };
  });
}

const median = (values: number[]): number => Float64Array.from(values).sort()[values.length >> 1] ?? NaN;
const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const rounded = (value: number, places: number): number => Number(value.toFixed(places));
const percent = (share: number): string => `${(share * 100).toFixed(1)} %`;

function groupBy(trips: Trip[], key: 'route' | 'cell'): Map<string, Trip[]> {
  const groups = new Map(trips.map((trip): [string, Trip[]] => [trip[key], []]));
  for (const trip of trips) groups.get(trip[key])?.push(trip);
  return groups;
}

/** Least squares. Routes of one length say nothing of it, so they keep a steady speed. */
function slope(points: { x: number; y: number }[]): number {
  const [meanX, meanY] = [mean(points.map(({ x }) => x)), mean(points.map(({ y }) => y))];
  const spread = mean(points.map(({ x }) => (x - meanX) ** 2));
  return spread > 1e-9 ? mean(points.map(({ x, y }) => (x - meanX) * (y - meanY))) / spread : 1;
}

/** Fits the table of hours and the power in turn. Medians keep floods and holidays from pulling either. */
function fit(trips: Trip[], credit: string): Traffic {
  const cells = [...groupBy(trips, 'cell')];
  const routes = [...groupBy(trips, 'route').values()].map((own) => ({
    own,
    km: median(own.map(({ km }) => km)),
  }));
  const lengths = routes.map(({ km }) => rounded(km, 1));
  const curve = { min_km: Math.min(...lengths), max_km: Math.max(...lengths), exponent: 1 };
  const fitTable = (): Map<string, number> =>
    new Map(
      cells.map(([cell, own]) => [
        cell,
        median(own.map(({ minutes, km }) => minutes / distanceFactor(curve, km))),
      ]),
    );
  let table = fitTable();
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    const relative = ({ minutes, cell }: Trip): number => minutes / (table.get(cell) ?? NaN);
    const power = slope(
      routes.map(({ own, km }) => ({ x: Math.log(km), y: Math.log(median(own.map(relative))) })),
    );
    // A longer trip never takes less time.
    curve.exponent = rounded(Math.max(power, 0), 2);
    table = fitTable();
  }
  const hoursOf = (kind: DayKind): number[] =>
    Array.from({ length: 24 }, (_, hour) => {
      const minutes = table.get(`${kind} ${hour}`);
      if (!minutes) throw new Error(`No trip arrives on a ${kind} at about ${hour}:00`);
      return rounded(minutes, 1);
    });
  return {
    ...curve,
    minutes: { weekday: hoursOf('weekday'), saturday: hoursOf('saturday'), sunday: hoursOf('sunday') },
    credit,
  };
}

/** Each route's daytime trips, predicted by a fit that never saw that route. */
function reportErrors(trips: Trip[]): void {
  const routes = [...groupBy(trips, 'route')];
  if (routes.length < 2) throw new Error('At least two routes are needed');
  const heldOut = routes.map(([route, own]) => {
    const traffic = fit(
      trips.filter((trip) => trip.route !== route),
      '',
    );
    const errors = own
      .filter(({ daytime }) => daytime)
      .map(({ from, to, arrives, minutes }) => ({
        fitted: trafficMinutes(traffic, from, to, arrives) / minutes - 1,
        straight: approxDriveMinutes(from, to) / minutes - 1,
      }));
    return { name: `Route ${route}, ${own[0]?.km.toFixed(1)} km`, errors };
  });
  console.error(
    `Median error of trips that start from ${DAYTIME.from} to ${DAYTIME.to}, leaving one route out`,
  );
  for (const { name, errors } of [
    ...heldOut,
    { name: 'All', errors: heldOut.flatMap(({ errors }) => errors) },
  ]) {
    const [fitted, straight] = (['fitted', 'straight'] as const).map((model) => {
      const short = mean(errors.map((error) => Number(error[model] < 0)));
      return `${percent(median(errors.map((error) => Math.abs(error[model]))))} (too short in ${percent(short)})`;
    });
    console.error(`${name}, ${errors.length} trips: fitted ${fitted}, straight line ${straight}`);
  }
}

const program = new Command('fitTraffic')
  .description("Prints a city's traffic as JSON, and its errors on stderr")
  .argument('<csv>', `trips, with the columns ${Object.keys(rowSchema.shape).join(', ')}`)
  .option('--credit <text>', 'whose data it is', '')
  .action((file: string, { credit }: { credit: string }) => {
    const trips = readTrips(file);
    reportErrors(trips);
    console.log(JSON.stringify(fit(trips, credit)));
  });
await program.parseAsync().catch((error: Error) => program.error(error.message));
