/** Groups of digits that would make a phone number if they were joined. */
export interface DigitGroups {
  groups: string[];
  /** What was typed between each group and the next. */
  gaps: string[];
  /** The text just before and after the groups. */
  before: string;
  after: string;
  /** The text just before and after the whole run of figures that they are part of. */
  beforeRun: string;
  afterRun: string;
}

/** Matches text that ends in one of these words, as in "A/c no: ". */
export function labelPattern(words: string): RegExp {
  return new RegExp(
    `(?<![a-z])(?:${words})(?:[\\s.:#=-]*(?:no|nos|number|id|is|are|of|me|on|at))*[\\s.:#=(-]*$`,
    'i',
  );
}

const BANK_LABEL = labelPattern('utr|rrn|ref|reference|txn|transaction|neft|rtgs|imps|a/c|acc?t?|account');
const MEASURE_LABEL = labelPattern('₹|rs|inr|emi|rent|price|budget|cost|rate|salary|range|sizes?|areas?');
const FLAT_LABEL = labelPattern('flats?|units?|apartments?|apts?|plots?|villas?');
const FLOOR_LABEL = labelPattern('floors?');
const UNIT = /^\s*(?:sq|sft|lakh|lacs?\b|cr\b|crore|bhk|rupees|per\b|emi\b|\/-|\/\s?(?:mo|sq))|^[lk]\b/i;
const DASH = /^\s*[\p{Pd}−]\s*$/u;
const TOP_FLOOR = 60;
const MOST_FLATS_ON_A_FLOOR = 20;

/** Each figure is above the last and of its order, as in a range or a list of sizes. */
function risesSteadily(figures: number[]): boolean {
  return figures.every((figure, at) => {
    const last = figures[at - 1];
    return last === undefined || (figure > last && figure <= last * 3);
  });
}

function multiplesOf(step: number, figures: number[]): boolean {
  return figures.every((figure) => figure % step === 0);
}

/** "60000-65000" or "7200-7800 3-4", but not "98450-12345". */
function holdsRange(figures: number[], { gaps }: DigitGroups): boolean {
  return gaps.some((gap, at) => {
    const ends = figures.slice(at, at + 2);
    return DASH.test(gap) && multiplesOf(50, ends) && risesSteadily(ends);
  });
}

/** "7200000 (950 sqft)" or "65000/12000". */
function holdsAmount(figures: number[], { gaps, before, after }: DigitGroups): boolean {
  const [first = 0, last = 0] = [figures[0], figures.at(-1)];
  const spaced = gaps.every((gap) => gap === ' ');
  return (
    figures.some((figure) => figure >= 100_000 && figure % 1000 === 0) ||
    (multiplesOf(500, figures) && !spaced) ||
    (first >= 100_000 && (MEASURE_LABEL.test(before) || /[(.\n/]/.test(gaps[0] ?? ''))) ||
    (last < 10_000 && UNIT.test(after))
  );
}

/** "6 7 8 9 10 11 12", "650 850 1200", or any rising figures that are said to be prices or sizes. */
function isSeries(figures: number[], { gaps, beforeRun, afterRun }: DigitGroups): boolean {
  if (!risesSteadily(figures)) return false;
  if (figures.length > 3 || MEASURE_LABEL.test(beforeRun) || UNIT.test(afterRun)) return true;
  if (figures.length === 2) return multiplesOf(500, figures);
  return multiplesOf(10, figures) || gaps.every((gap) => gap.includes('/'));
}

function isFlatNumber(figure: number): boolean {
  return figure > 100 && figure < TOP_FLOOR * 100 && figure % 100 <= MOST_FLATS_ON_A_FLOOR;
}

/** "802/803/1104" or "Flats 701 702 1203". With only spaces and no such word, it could be either. */
function listsFlatsOrFloors(figures: number[], { gaps, beforeRun }: DigitGroups): boolean {
  if (figures.every(isFlatNumber))
    return FLAT_LABEL.test(beforeRun) || gaps.every((gap) => gap.includes('/'));
  return FLOOR_LABEL.test(beforeRun) && figures.every((figure) => figure <= TOP_FLOOR);
}

/** Whether the groups are written as a range, an amount, a list or a bank reference. */
export function isLookalike(typed: DigitGroups): boolean {
  const { groups, before } = typed;
  // Ten digits stay a phone even after "account", since UPI accounts go by phone number.
  if (groups.length === 1) return groups.join('').length > 10 && BANK_LABEL.test(before);
  if (groups.some((group) => group.startsWith('0'))) return false;
  const figures = groups.map(Number);
  return [holdsRange, holdsAmount, isSeries, listsFlatsOrFloors].some((check) => check(figures, typed));
}
