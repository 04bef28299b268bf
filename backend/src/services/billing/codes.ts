import { randomInt } from 'node:crypto';

// Without vowels, so that no code spells a word, and without 0 and 1, which people misread.
const LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';
const CHARACTERS = `${LETTERS}23456789`;

const pick = (from: string): string => from.charAt(randomInt(from.length));

/**
 * Starts with a letter, so that no spreadsheet takes it for a number. It is random because a counter would
 * go back with a restored backup, and give out the same codes again.
 */
export function randomCode(length: number): string {
  return pick(LETTERS) + Array.from({ length: length - 1 }, () => pick(CHARACTERS)).join('');
}
