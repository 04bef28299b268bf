/** Numbers, areas, days and coordinates as people type them. Each reader gives null for what it cannot be sure of. */
import { addDays, addMonths } from './ist';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

/** No grouping puts one or two digits after a lone comma, so "2,25" can only mean 2.25. */
export function withDecimalPoint(typed: string): string {
  return typed.replace(/^([^\d,]*\d+),(\d{1,2}[^\d,.]*)$/, '$1.$2');
}

/** "1,250", "1250.00" or "2,25", followed by `unit` or not. */
export function readNumber(typed: string, unit: RegExp): number | null {
  const digits = withDecimalPoint(typed.replace(/\s/g, '').replace(unit, ''));
  return /^((\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?|\.\d+)$/.test(digits)
    ? Number(digits.replace(/,/g, ''))
    : null;
}

/** Each unit of area, without spaces or points, and the square feet in one. */
const AREA_UNITS: [RegExp, number][] = [
  [/^((sq|square)(ft|feet|foot)|sft|sqf|ft[2²])?$/, 1],
  [/^((sq|square)(m|mts?|mtrs?|met(er|re)s?)|smt|m[2²])$/, 1 / 0.3048 ** 2],
  [/^((sq|square)(yds?|yrds?|yards?)|yd[2²]|gaj)$/, 9],
];

/** Whole square feet, from "1015.5", "94.3 sq m" or "150 Sq. Yards". A range gives its middle. */
export function readArea(typed: string): number | null {
  const ends = typed
    .toLowerCase()
    .split(/[\u2010-\u2015-]|to/)
    .map((end) => /^([\d,. ]*\d)(.*)$/.exec(end.trim().replace(/\s/g, ' ')) ?? []);
  const unitOf = (end: string[] = []): string => end[2]?.replace(/[ .]/g, '') ?? '';
  const areas = ends.map((end) => {
    const unit = unitOf(end) || unitOf(ends.at(-1)) || unitOf(ends[0]);
    const sqft = AREA_UNITS.find(([spelling]) => spelling.test(unit))?.[1];
    return (readNumber(end[1] ?? '', /$/) ?? NaN) * (sqft ?? NaN);
  });
  const [from = NaN, to = from, ...more] = areas;
  return from <= to && !more.length ? Math.round((from + to) / 2) : null;
}

/** A tick or a cross in words. `yes` and `no` are the column's own words for them. */
export function readFlag(typed: string, yes: string[], no: string[]): boolean | null {
  const word = typed.toLowerCase().replace(/[\s.-]/g, '');
  if (['yes', 'y', 'true', '1', '✓', '✔', ...yes].includes(word)) return true;
  return ['no', 'n', 'false', '0', ...no].includes(word) ? false : null;
}

function monthNumber(month: string): number {
  if (/^\d+$/.test(month)) return Number(month);
  return month.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(month)) + 1;
}

const BREAK = "[-/.,' ]+";
const DAY_FORMS = [
  `(?<year>\\d{4})${BREAK}(?<month>\\d\\d?|[a-z]+)(?:${BREAK}(?<day>\\d\\d?))?`,
  `(?:(?<day>\\d\\d?)${BREAK})?(?<month>\\d\\d?|[a-z]+)${BREAK}(?<year>\\d{4})`,
  `(?<day>\\d\\d?)${BREAK}(?<month>\\d\\d?|[a-z]+)${BREAK}(?<year>\\d\\d)`,
  `(?<month>[a-z]+)${BREAK}(?<day>\\d\\d?)${BREAK}(?<year>\\d{4})`,
  // How Excel writes a month. With a space, "Dec 28" could be a day.
  `(?<month>[a-z]+)(?:-| ?')(?<year>\\d\\d)`,
].map((form) => new RegExp(`^${form}$`));

/** The day comes before the month, as in India, and a month alone means its last day. */
export function readDay(typed: string): string | null {
  const date = typed
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'")
    .replace(/[ t]\d\d?:\d\d[\d:.]*( ?[ap]m|z|[+-][\d:]+)?$/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const { year, month = '', day } = DAY_FORMS.map((form) => form.exec(date)?.groups).find(Boolean) ?? {};
  const number = monthNumber(month);
  if (!year || number < 1 || number > 12) return null;
  const fullYear = year.padStart(4, '20');
  if (fullYear > '9998') return null;
  const yearAndMonth = `${fullYear}-${String(number).padStart(2, '0')}`;
  const lastDay = addDays(`${addMonths(yearAndMonth, 1)}-01`, -1);
  if (day === undefined) return lastDay;
  const chosen = `${yearAndMonth}-${day.padStart(2, '0')}`;
  return Number(day) > 0 && chosen <= lastDay ? chosen : null;
}

const ANGLE_MARKS = /degrees?|deg|minutes?|min|seconds?|sec|[°º˚od*'’‘′`"”“″]/g;
const ANGLE = /^(-?)(\d{1,3}(?:\.\d+)?)$|^(-?)(\d{1,3}) (?:(\d\d?\.\d+)|(\d\d?)(?: (\d\d?(?:\.\d+)?))?)$/;

/** Decimal degrees, or degrees, minutes and seconds. `hemispheres` names the positive side, then the negative. */
export function readAngle(typed: string, hemispheres: 'ns' | 'ew'): number | null {
  // With no marks, "12 52" may as well be 12.52 that has lost its point.
  if (/^\s*\d+\s+\d+\s*$/.test(typed)) return null;
  const lower = typed
    .trim()
    .toLowerCase()
    .replace(/^(-?\d+),(\d+)$/, '$1.$2')
    .replace(ANGLE_MARKS, ' ')
    .trim();
  const side = new RegExp(`^[${hemispheres}]|[${hemispheres}]$`);
  const match = ANGLE.exec(lower.replace(side, '').trim().replace(/\s+/g, ' '));
  if (!match) return null;
  const sign = match[1] || match[3] || side.exec(lower)?.[0] === hemispheres[1] ? -1 : 1;
  if (match[2]) return sign * Number(match[2]);
  const [minutes, seconds] = [Number(match[5] ?? match[6]), Number(match[7] ?? 0)];
  if (minutes >= 60 || seconds >= 60) return null;
  return sign * Number((Number(match[4]) + minutes / 60 + seconds / 3600).toFixed(7));
}
