/** The fourth letter: P for a person, C for a company, F for a firm, and so on. K is an old kind of trust. */
const HOLDER_KINDS = 'ABCFGHJKLPT';

/** What is wrong with a PAN that has the right shape, or null. Its last letter follows an unpublished rule. */
export function panProblem(pan: string): string | null {
  if (!HOLDER_KINDS.includes(pan.charAt(3)))
    return "A PAN's fourth letter is its kind of holder, such as P for a person or C for a company";
  return pan.slice(5, 9) === '0000' ? "A PAN's four digits are never 0000" : null;
}
