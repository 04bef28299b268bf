import type { PlatformBuyer, RatedBuyer } from '../schemas/buyer';
import { TIMING_LABELS } from './buyers';
import { rupeesShort } from './money';

export type ReadinessParts = Record<'budget' | 'timing' | 'answers', number>;
export type ScoredBuyer = PlatformBuyer & { parts: ReadinessParts };

export type AssessedBuyer = ScoredBuyer & {
  readiness: number;
  /** The lowest price of the wanted configuration in a verified project. */
  entry_price: number | undefined;
};

function budgetReason({ config_wanted: type, entry_price, parts }: AssessedBuyer): string {
  if (!entry_price) return `No verified project has a ${type} for sale`;
  return `Budget ${parts.budget ? 'fits' : 'is too low'}: a verified ${type} starts at ${rupeesShort(entry_price)}`;
}

function answersReason({ areas, timing }: AssessedBuyer): string {
  const missing = [...(areas.length ? [] : ['areas']), ...(timing ? [] : ['timing'])];
  return missing.length ? `Gave no ${missing.join(' or ')}` : 'Answered everything';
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
