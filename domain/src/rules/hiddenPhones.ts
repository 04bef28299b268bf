export const HIDDEN_PHONE = '[number hidden]';

const DIGIT = /\p{Nd}/u;
// A comma belongs to amounts and lists, and a colon to times, but neither parts five digits from five.
const DIGIT_RUN =
  /\+?\p{Nd}(?:(?:[\s\p{Pd}\p{Cf}\p{M}−.()/_*]{0,5}|(?<=\p{Nd}{5})[,:;](?=\p{Nd}{5}))\p{Nd})*/gu;
const DATE = /(?:0?[1-9]|[12]\d|3[01])([./-])(?:0?[1-9]|1[0-2])\1(?:20)?[2-4]\d/;
const TIME = /(?:[01]?\d|2[0-3])\.[0-5]\d/;
/** Standing alone, so that "98.45.01.23.45" holds none. */
const DATE_OR_TIME = new RegExp(`(?<![^\\s(])(?:${DATE.source}|${TIME.source})(?![^\\s)])`, 'g');
const INDIAN_NUMBER = /^(?:(?:00)?91)?0?[6-9]\d{9}$|^0\d{10}$/;
const NATIONAL_DIGITS = 10;
const MAX_DIGITS = 15;
/** The part of a number that stays the same however its country and trunk codes are written. */
const TELLING_DIGITS = 8;

/** Unicode keeps each script's digits together and in order, from zero. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}

/** Which of these groups of digits are part of a phone number. */
function phoneParts(groups: string[], afterPlus: boolean): boolean[] {
  const parts = groups.map((group) => group.length >= NATIONAL_DIGITS);
  for (const start of groups.keys()) {
    let digits = '';
    for (const [at, group] of groups.slice(start, start + MAX_DIGITS).entries())
      if (INDIAN_NUMBER.test((digits += group))) parts.fill(true, start, start + at + 1);
  }
  // Where another country's number ends is not known.
  const whole = groups.join('');
  const foreign = afterPlus && whole.length >= NATIONAL_DIGITS && !(whole.startsWith('91') && parts[0]);
  return foreign ? parts.fill(true) : parts;
}

/** Figures beside a number stay, such as the hour in "98450 12345 3 pm". */
function hide(piece: string): string {
  const groups = (piece.match(/\p{Nd}+/gu) ?? []).map((group) => [...group].map(digitValue).join(''));
  const parts = phoneParts(groups, piece.startsWith('+'));
  let at = -1;
  return piece.replace(/([^\p{Nd}+]*)\+?\p{Nd}+/gu, (typed, gap: string) => {
    if (!parts[++at]) return typed;
    return parts[at - 1] ? '' : gap + HIDDEN_PHONE;
  });
}

/** A date beside a time has digits enough for a phone, so each of them ends a number. */
function hideIn(run: string): string {
  let [shown, from] = ['', 0];
  for (const { 0: kept, index } of run.matchAll(DATE_OR_TIME)) {
    shown += hide(run.slice(from, index)) + kept;
    from = index + kept.length;
  }
  return shown + hide(run.slice(from));
}

function hideScattered(text: string, phone: string): string {
  const digits = [...text.matchAll(/\p{Nd}/gu)];
  const at = digits
    .map(([digit]) => digitValue(digit))
    .join('')
    .indexOf(phone.slice(-TELLING_DIGITS));
  const [first, last] = [digits[at], digits[at + TELLING_DIGITS - 1]];
  if (!first || !last) return text;
  const rest = hideScattered(text.slice(last.index + last[0].length), phone);
  return text.slice(0, first.index) + HIDDEN_PHONE + rest;
}

/**
 * Replaces whatever reads as a phone number, in any script, and leaves prices and dates alone. A
 * number that the writer knows goes whatever stands between its digits. Never pass any other: what got
 * hidden would confirm a guess.
 */
export function hidePhones(text: string, knownPhone?: string): string {
  const hidden = text.replace(DIGIT_RUN, hideIn);
  return knownPhone ? hideScattered(hidden, knownPhone) : hidden;
}
