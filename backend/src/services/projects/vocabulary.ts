import { Column, Numbering } from './columns';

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
  private readonly words = new Numbering();
  private readonly uses = new Column();
  /** Every word after a space. One native search of this is far quicker than one for each word. */
  private text = '';
  private readonly ends = new Column();

  use(word: string): number {
    const number = this.words.numberOf(word);
    if (number === this.uses.length) {
      this.text += ` ${word}`;
      this.ends.push(this.text.length);
      this.uses.push(0);
    }
    this.uses.add(number, 1);
    return number;
  }

  release(number: number): void {
    this.uses.add(number, -1);
  }

  /** By each word's number, 1 if someone who typed this may have meant that word. */
  meanings(typed: string): Uint8Array {
    const meant = new Uint8Array(this.uses.length);
    const forgivable = typed.length >= SHORTEST_FORGIVEN && !/\d/.test(typed);
    const asTyped = this.containing(forgivable ? typed : ` ${typed}`);
    for (const number of asTyped) meant[number] = 1;
    if (!forgivable || (asTyped.length && typed.length < SHORTEST_ALWAYS_FORGIVEN)) return meant;

    // One slip leaves the letters before the middle one, or those after it, as they should be.
    const middle = (typed.length - 1) >> 1;
    for (const half of [` ${typed.slice(0, middle)}`, typed.slice(middle + 1)])
      for (const number of this.containing(half))
        if (isOneSlipFrom(typed, this.words.nameOf(number), !asTyped.length)) meant[number] = 1;
    return meant;
  }

  private containing(letters: string): number[] {
    const found: number[] = [];
    let number = 0;
    for (
      let at = this.text.indexOf(letters);
      at >= 0;
      at = this.text.indexOf(letters, this.ends.at(number))
    ) {
      while (this.ends.at(number) <= at) number++;
      if (this.uses.at(number)) found.push(number);
    }
    return found;
  }
}
