export const REMOVED = '[removed]';
const NATIONAL_DIGITS = 10;
const WORD_CHARACTER = String.raw`[\p{L}\p{M}\p{N}]`;
const SEPARATORS = /[\s,.]+/;

/** Details to take out of free text. */
export interface PersonalDetails {
  /** Names and addresses, matched as whole words. */
  phrases: string[];
  /** Numbers and codes, matched also with spaces or hyphens between their characters. */
  codes: string[];
}

const literal = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** People and carriers leave out the country code, so the rest is what identifies a number. */
export function nationalNumber(phone: string): string {
  return phone.replace(/\D/g, '').slice(-NATIONAL_DIGITS);
}

export function redactor({ phrases, codes }: PersonalDetails): (text: string) => string {
  const longestFirst = (list: string[]): string[] => [...new Set(list)].sort((a, b) => b.length - a.length);
  const wordings = longestFirst(phrases)
    .map((phrase) => phrase.split(SEPARATORS).filter(Boolean).map(literal).join(SEPARATORS.source))
    .filter(Boolean);
  const patterns = [
    ...longestFirst(codes).map((code) => [...code].map(literal).join(String.raw`[\s-]*`)),
    ...wordings.map((words) => `(?<!${WORD_CHARACTER})${words}(?!${WORD_CHARACTER})`),
  ];
  const any = new RegExp(patterns.join('|'), 'giu');
  return (text) => (patterns.length ? text.replace(any, REMOVED) : text);
}
