import { isLookalike, labelPattern } from './phoneLookalikes';

export const HIDDEN_PHONE = '[number hidden]';

interface Span {
  start: number;
  end: number;
}

/** Unbroken digits of any script, with their value in ASCII. */
interface Group extends Span {
  digits: string;
}

const DIGIT = /\p{Nd}/u;
// A comma belongs to amounts and lists, and a colon to times, unless five digits stand on each side.
const DIGIT_RUN = /\p{Nd}(?:(?:[\s\p{Pd}\p{Cf}\p{M}−.()/_*]{0,5}|(?<=\p{Nd}{5})[,:;](?=\p{Nd}{5}))\p{Nd})*/gu;
const DATE = ['\\.', '/', '-']
  .map((mark) => ['(?:0?[1-9]|[12]\\d|3[01])', '(?:0?[1-9]|1[0-2])', '(?:20)?[2-4]\\d'].join(mark))
  .join('|');
const DATE_OR_DECIMAL = `(?:${DATE}|\\d\\d?\\.\\d\\d?)`;
/** Dates, times such as "4.30" and decimals, alone or in a range. "98.45.01.23.45" holds none. */
const DATES_AND_DECIMALS = new RegExp(
  `(?<![^\\s(])${DATE_OR_DECIMAL}(?:[-–/]${DATE_OR_DECIMAL})*(?![^\\s)])`,
  'g',
);
const INDIAN_NUMBER = /^(?:(?:00)?91)?0?[6-9]\d{9}$|^0[1-9]\d{9}$/;
const PHONE_LABEL = labelPattern('call|dial|phone|ph|tel|mobile|mob|cell|contact|whatsapp|wa\\.me/');
/** A plus straight after a figure is a sum. */
const PLUS = /(?<!\p{Nd})\+$/u;
const NATIONAL_DIGITS = 10;
const MAX_DIGITS = 15;
/** The end of a number, which stays the same however its country and trunk codes are written. */
const SUBSCRIBER_DIGITS = 8;
/** How many characters around some figures are read for a label or a unit. */
const CONTEXT = 30;
/** Up to one short word between a known number's digits goes with them. More is the writer's text. */
const MAX_FILLER = 6;

/** Unicode keeps each script's digits together and in order, from zero. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}

function findGroups(text: string, pattern: RegExp, offset = 0): Group[] {
  return [...text.matchAll(pattern)].map(({ 0: typed, index }) => ({
    start: offset + index,
    end: offset + index + typed.length,
    digits: [...typed].map(digitValue).join(''),
  }));
}

/** Runs of figures, cut at dates and decimals: a date beside a time has digits enough for a phone. */
function findRuns(text: string): Group[][] {
  return [...text.matchAll(DIGIT_RUN)].flatMap(({ 0: run, index }) => {
    const blanked = run.replace(DATES_AND_DECIMALS, (kept) => 'x'.repeat(kept.length));
    return [...blanked.matchAll(/[^x]+/g)]
      .map((piece) => findGroups(piece[0], /\p{Nd}+/gu, index + piece.index))
      .filter((groups) => groups.length);
  });
}

function spanOf(groups: Span[]): Span {
  return { start: groups[0]?.start ?? 0, end: groups.at(-1)?.end ?? 0 };
}

function digitsOf(groups: Group[]): string {
  return groups.map((group) => group.digits).join('');
}

function textAround(text: string, groups: Group[]): { before: string; after: string } {
  const { start, end } = spanOf(groups);
  return { before: text.slice(Math.max(0, start - CONTEXT), start), after: text.slice(end, end + CONTEXT) };
}

function readsAsFigures(text: string, groups: Group[], run: Group[]): boolean {
  const { before: beforeRun, after: afterRun } = textAround(text, run);
  return isLookalike({
    groups: groups.map((group) => group.digits),
    gaps: groups.slice(1).map((group, at) => text.slice(groups[at]?.end, group.start)),
    ...textAround(text, groups),
    beforeRun,
    afterRun,
  });
}

/** Figures beside a number stay, such as the hour in "98450 12345 3 pm". */
function findIndianNumbers(text: string, run: Group[]): Span[] {
  const found: Span[] = [];
  for (const from of run.keys())
    for (let to = from + 1; to <= run.length; to++) {
      const groups = run.slice(from, to);
      const digits = digitsOf(groups);
      if (digits.length > MAX_DIGITS) break;
      if (!INDIAN_NUMBER.test(digits)) continue;
      const { before } = textAround(text, groups);
      const announced = PHONE_LABEL.test(before) || (digits.length > NATIONAL_DIGITS && PLUS.test(before));
      if (announced || !readsAsFigures(text, groups, run)) found.push(spanOf(groups));
    }
  return found;
}

/** Another country's number is known by its "+" or "00", or by a word such as "call". Its length is not. */
function findForeignNumber(text: string, run: Group[]): Span[] {
  const groups = run
    .slice(0, MAX_DIGITS)
    .filter((_, at) => digitsOf(run.slice(0, at + 1)).length <= MAX_DIGITS);
  const { before } = textAround(text, run);
  const first = digitsOf(run.slice(0, 1));
  const marked = (PLUS.test(before) && !first.startsWith('0')) || /^00[1-9]\d{0,2}$/.test(first);
  if (marked && digitsOf(groups).length >= NATIONAL_DIGITS)
    return first.length > 3 && readsAsFigures(text, groups, run) ? [] : [spanOf(groups)];
  const announced = PHONE_LABEL.test(before) && first.length >= NATIONAL_DIGITS;
  return announced ? groups.slice(0, 1) : [];
}

function findNumbers(text: string, run: Group[]): Span[] {
  const indian = findIndianNumbers(text, run);
  const startsIndian = indian[0]?.start === run[0]?.start && /^(?:00)?91/.test(digitsOf(run));
  return [...indian, ...(startsIndian ? [] : findForeignNumber(text, run))].map(({ start, end }) => ({
    start: text[start - 1] === '+' ? start - 1 : start,
    end,
  }));
}

/** Each digit of the number, whatever stands between them. */
function findKnownNumber(text: string, phone: string): Span[] {
  const digits = findGroups(text, /\p{Nd}/gu);
  const [typed, wanted] = [digitsOf(digits), phone.slice(-SUBSCRIBER_DIGITS)];
  const found: Span[] = [];
  for (let at = typed.indexOf(wanted); at >= 0; at = typed.indexOf(wanted, at + wanted.length))
    found.push(...merge(digits.slice(at, at + wanted.length), (gap) => gap.end - gap.start <= MAX_FILLER));
  return found;
}

/** Joins spans that overlap, or that have nothing worth keeping between them. */
function merge(spans: Span[], joins: (gap: Span) => boolean): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && (start <= last.end || joins({ start: last.end, end: start })))
      last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

function findHidden(text: string, knownPhone: string | undefined): Span[] {
  const written = findRuns(text).flatMap((run) => findNumbers(text, run));
  return merge([...written, ...(knownPhone ? findKnownNumber(text, knownPhone) : [])], () => false);
}

/**
 * Replaces what is written as a phone number, in any script, and keeps prices, ranges, lists, dates and
 * bank references. A number that the writer knows goes whatever stands between its digits. Never pass any
 * other: what got hidden would confirm a guess.
 */
export function hidePhones(text: string, knownPhone?: string): string {
  let [shown, from] = ['', 0];
  for (const { start, end } of findHidden(text, knownPhone)) {
    shown += text.slice(from, start) + HIDDEN_PHONE;
    from = end;
  }
  return shown + text.slice(from);
}

/** What `hidePhones` would replace, as it was typed. */
export function hiddenParts(text: string, knownPhone?: string): string[] {
  return findHidden(text, knownPhone).map(({ start, end }) => text.slice(start, end));
}

/** Tells the writer what will be hidden, while they can still reword it. */
export function hiddenPhonesWarning(text: string, knownPhone?: string): string | null {
  const [first, second, ...others] = [...new Set(hiddenParts(text, knownPhone))].map((part) => `“${part}”`);
  if (!first) return null;
  if (!second) return `${first} will be hidden as a phone number, so reword it if it is not one.`;
  const named = others.length ? `${first}, ${second} and ${others.length} more` : `${first} and ${second}`;
  return `${named} will be hidden as phone numbers, so reword any that is not one.`;
}
