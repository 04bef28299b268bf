import type { RatedBuyer } from '../schemas/buyer';
import { TIMING_LABELS } from './buyers';
import { rupeesShort } from './money';

export type ReadinessParts = Record<'budget' | 'timing' | 'answers', number>;
export type ScoredBuyer = Omit<RatedBuyer, 'readiness' | 'reasons'> & { parts: ReadinessParts };

export type AssessedBuyer = ScoredBuyer & {
  readiness: number;
  /** The lowest price of the wanted configuration in a verified project of their city. */
  entry_price: number | undefined;
};

function budgetReason({ config_wanted: type, budget_max, entry_price, parts }: AssessedBuyer): string {
  if (!type || !budget_max) return `The ${type ? 'budget' : 'configuration'} is not known yet`;
  if (!entry_price) return `No verified project has a ${type} for sale`;
  return `Budget ${parts.budget ? 'fits' : 'is too low'}: a verified ${type} starts at ${rupeesShort(entry_price)}`;
}

function answersReason({ areas, timing }: AssessedBuyer): string {
  const given = [...(areas.length ? ['areas'] : []), ...(timing ? ['a timing'] : [])];
  return given.length ? `Gave ${given.join(' and ')}` : 'Areas and timing are not known yet';
}

/** Puts a sentence beside each part of a buyer's readiness. */
export function explainReadiness(assessed: AssessedBuyer): RatedBuyer {
  const { parts, entry_price, ...buyer } = assessed;
  const timing = buyer.timing && `Plans to buy ${TIMING_LABELS[buyer.timing].toLowerCase()}`;
  const reasons = [
    { points: parts.budget, text: budgetReason(assessed) },
    ...(timing ? [{ points: parts.timing, text: timing }] : []),
    { points: parts.answers, text: answersReason(assessed) },
  ];
  return { ...buyer, reasons };
}
