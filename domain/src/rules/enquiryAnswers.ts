/** An enquiry's answers as forms and portals write them. Each reader gives null for what it cannot be sure of. */
import { MAX_BUDGET, type Timing } from './buyers';
import { istInstant, later, MINUTE } from './ist';
import { LAKH, parseRupees } from './money';
import { toE164 } from './phone';
import { readDay, withDecimalPoint } from './spellings';

/** The first mobile number of a cell such as "p:+91…" or "98… / 99…". */
export function readPhone(typed: string): string | null {
  const numbers = typed.replace(/^('|p:|tel:)/i, '').replace(/\.0+$/, '');
  // A spreadsheet may have grouped the digits with commas.
  const candidates = [numbers, ...numbers.split(/[/,;|&]|\bor\b/i), numbers.replaceAll(',', '')];
  return candidates.reduce<string | null>((found, candidate) => found ?? toE164(candidate), null);
}

const QUALIFIER = /^(up ?to|below|under|less than|within|max(imum)?|around|about|approx\.?|between|[<~])/;
const UNIT = /(l|lacs?|lakhs?|cr|crs|crores?)\.?$/;

/** The most that they would spend: the top of "80-90 L". "Above 1.5 Cr" names no most, so it is not read. */
export function readBudget(typed: string): number | null {
  const ends = typed
    .toLowerCase()
    .replaceAll('_', ' ')
    .trim()
    .replace(QUALIFIER, '')
    .replace(/\/-/g, '')
    .split(/[\u2010-\u2015-]|to|and/)
    .map((end) => withDecimalPoint(end.trim()));
  const [from = '', to = from, ...more] = ends;
  const most = parseRupees(to);
  if (more.length || most === null || most < LAKH || most > MAX_BUDGET) return null;
  // In "80-1 Cr" the first number is in lakhs, and in "1-1.5 Cr" it shares the unit.
  const leasts = [from, from + (UNIT.exec(to)?.[0] ?? ''), `${from}l`].map(parseRupees);
  return leasts.some((least) => least === 0 || (least && least >= LAKH && least <= most)) ? most : null;
}

export function readTiming(typed: string): Timing | null {
  const words = typed.toLowerCase().replaceAll('_', ' ');
  if (/^(immediate(ly)?|now|asap|this month|within a month)$/.test(words)) return '1_month';
  if (/^(later|next year|within a year)$/.test(words)) return 'later';
  const [, count, plus, unit = ''] = /(\d+) ?(\+?) ?(day|week|month|year)s?\b/.exec(words) ?? [];
  if (!count) return null;
  const months = Number(count) * ({ day: 1 / 30, week: 1 / 4, year: 12 }[unit] ?? 1);
  const beyond = plus || /after|more than|above|beyond|[>+]/.test(words);
  if (beyond) return months >= 6 ? 'later' : null;
  if (months <= 1) return '1_month';
  if (months <= 3) return '3_months';
  return months <= 6 ? '6_months' : 'later';
}

const CLOCK =
  /(?:,? (?:at )?|t)(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)? ?([ap]m)? ?(?:ist|(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d))?)$/;

/** To the minute, since spreadsheets drop seconds. It is IST unless it names a zone, and the day comes first. */
export function readInstant(typed: string): string | null {
  const text = typed.trim().toLowerCase();
  const [clock = '', hours = '0', minutes = '0', half, utc, sign, zoneHours, zoneMinutes] =
    CLOCK.exec(text) ?? [];
  const day = readDay(text.slice(0, text.length - clock.length));
  if (!day || day < '1990' || Number(hours) > (half ? 12 : 23) || Number(minutes) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  const offset = sign ? Number(`${sign}1`) * (Number(zoneHours) * 60 + Number(zoneMinutes)) : 0;
  return later(utc || sign ? day : istInstant(day), (hour * 60 + Number(minutes) - offset) * MINUTE);
}

/** "ASHA RAO" and "asha rao" give "Asha Rao". Mixed case is left as its writer meant it. */
export function tidyCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/[\p{L}\p{M}]+/gu, (word) => {
    const isInitials = /^(?!mr|ms|dr)[^aeiouy]{2}$/.test(word);
    return isInitials ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1);
  });
}
