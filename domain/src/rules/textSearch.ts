/** Finds typed words in a text, and forgives one typo in each. */

const MIN_TYPO_LENGTH = 4;
/** A shorter word is often one letter from an unrelated one ("hill", "mill"), so an exact match wins. */
const MIN_LENGTH_FOR_BOTH = 7;

/** The short forms of addresses and project names. Either form finds the other. */
const ABBREVIATIONS = new Map(
  Object.entries({
    apt: 'apartment',
    apts: 'apartments',
    blk: 'block',
    ext: 'extension',
    extn: 'extension',
    hts: 'heights',
    hwy: 'highway',
    jn: 'junction',
    lyt: 'layout',
    ngr: 'nagar',
    ph: 'phase',
    rd: 'road',
    st: 'street',
    stg: 'stage',
  }),
);

/** Lower case, with no accents or punctuation, and initials joined: "J.P. Nagar" gives "jp" and "nagar". */
export function toWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/(?<=\b[a-z])[. ]+(?=[a-z]\b)/g, '');
  return plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** The form that `wordMatcher` searches: every word after a space. */
export function toSearchText(fields: string[]): string {
  const words = toWords(fields.join('|'));
  return ['', ...words, ...words.flatMap((word) => ABBREVIATIONS.get(word) ?? [])].join(' ');
}

/** A pattern for `typed` with one letter wrong, added, missing or swapped. A word holds nothing to escape. */
function oneTypoPattern(typed: string): string {
  const [first, rest] = [typed.charAt(0), typed.slice(1)];
  const choices = [`[^ ]?${rest}`, `[^ ]${typed}`];
  if (rest) choices.push(rest.charAt(0) + first + rest.slice(1), first + oneTypoPattern(rest));
  return `(?:${choices.join('|')})`;
}

/**
 * A test of one search text for one typed word. A short word, or one with digits, must start a word.
 * `typed` comes from `toWords`. `isInAnyText` looks through all the texts, since less is forgiven in
 * a word that exists as typed.
 */
export function wordMatcher(
  typed: string,
  isInAnyText: (letters: string) => boolean,
): (text: string) => boolean {
  const inFull = ABBREVIATIONS.get(typed);
  if (inFull) {
    const either = new RegExp(` (?:${typed}|${inFull})`);
    return (text) => either.test(text);
  }
  if (typed.length < MIN_TYPO_LENGTH || /\d/.test(typed)) {
    const wordStart = ` ${typed}`;
    return (text) => text.includes(wordStart);
  }
  const exists = isInAnyText(typed);
  if (exists && typed.length < MIN_LENGTH_FOR_BOTH) return (text) => text.includes(typed);
  // A word that exists nowhere may also be unfinished, so it need only start a word.
  const pattern = new RegExp(`${typed}| ${oneTypoPattern(typed)}${exists ? '(?: |$)' : ''}`);
  return (text) => pattern.test(text);
}
