const SHORTEST_FORGIVEN = 4;
/** A shorter word is often one letter from an unrelated one: "hill", "mill". */
const SHORTEST_ALWAYS_FORGIVEN = 7;

/** Lower case, with no accents or punctuation, and initials joined: "J.P. Nagar" gives "jp" and "nagar". */
export function toWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/(?<=\b[a-z])[. ]+(?=[a-z]\b)/g, '');
  return plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Whether `typed` is `word`, or with `partial` its start, but for one letter missing, added, wrong or swapped. */
function isOneSlipFrom(typed: string, word: string, partial: boolean): boolean {
  if (word.length < typed.length - 1 || (!partial && word.length > typed.length + 1)) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const restAgrees = (typedSkip: number, wordSkip: number): boolean =>
    (partial || word.length - wordSkip === typed.length - typedSkip) &&
    word.startsWith(typed.slice(at + typedSkip), at + wordSkip);
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return restAgrees(1, 1) || restAgrees(0, 1) || restAgrees(1, 0) || (swapped && restAgrees(2, 2));
}

/** Numbers each distinct word, so that a search compares text once a word and not once a project. */
export class Vocabulary {
  private readonly numbers = new Map<string, number>();
  private readonly words: { text: string; uses: number }[] = [];

  add(texts: string[]): number[] {
    return [...new Set(texts)].map((text) => {
      if (!this.numbers.has(text)) this.numbers.set(text, this.words.push({ text, uses: 0 }) - 1);
      return this.countUse(this.numbers.get(text) ?? 0, 1);
    });
  }

  release(numbers: number[]): void {
    for (const number of numbers) this.countUse(number, -1);
  }

  /** For each word's number, whether someone who typed this may have meant that word. */
  meanings(typed: string): boolean[] {
    const forgivable = typed.length >= SHORTEST_FORGIVEN && !/\d/.test(typed);
    const asTyped = this.words.map(
      ({ text, uses }) => uses > 0 && (forgivable ? text.includes(typed) : text.startsWith(typed)),
    );
    const unknown = !asTyped.includes(true);
    if (!forgivable || !(unknown || typed.length >= SHORTEST_ALWAYS_FORGIVEN)) return asTyped;
    return this.words.map(({ text }, number) => asTyped[number] || isOneSlipFrom(typed, text, unknown));
  }

  private countUse(number: number, change: number): number {
    const word = this.words[number];
    if (word) word.uses += change;
    return number;
  }
}
