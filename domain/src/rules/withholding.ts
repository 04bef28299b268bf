import { addMonths, istMonth, type Instant } from './ist';
import { divideRounded, toBasisPoints } from './money';

const MONTHS_BEFORE_APRIL = 3;
const MONTHS_IN_QUARTER = 3;

export interface TaxRule {
  tax_pct: number;
  tax_threshold: number;
}

/** Commission under section 194H, since 1 April 2025. */
export const DEFAULT_TAX_RULE: TaxRule = { tax_pct: 2, tax_threshold: 20_000 };

/** What a PAN has been paid in a financial year, before GST, and the tax withheld on that. */
export interface YearToDate {
  amount: number;
  tax_withheld: number;
}

/** From one day up to, but without, another. */
export interface DayRange {
  from: string;
  before: string;
}

/** A financial year goes by the year in which its April falls. */
export function financialYear(at: Instant): number {
  return Number(addMonths(istMonth(at), -MONTHS_BEFORE_APRIL).slice(0, 4));
}

/** 2026 → "2026-27" */
export function formatFinancialYear(year: number): string {
  return `${year}-${String(year + 1).slice(2)}`;
}

/** Quarter 1 is April to June. */
export function financialQuarter(at: Instant): number {
  return Math.ceil(Number(addMonths(istMonth(at), -MONTHS_BEFORE_APRIL).slice(5)) / MONTHS_IN_QUARTER);
}

/** The days of a financial year, or of one of its quarters. */
export function financialPeriod(year: number, quarter?: number): DayRange {
  const first = addMonths(`${year}-04`, quarter ? (quarter - 1) * MONTHS_IN_QUARTER : 0);
  return { from: `${first}-01`, before: `${addMonths(first, quarter ? MONTHS_IN_QUARTER : 12)}-01` };
}

/**
 * Nothing while the year's total is at most the threshold; then the rate on the whole total, less what was
 * withheld already. It is never more than the amount, so the next payout takes what this one cannot bear.
 */
export function taxToWithhold(amount: number, earlier: YearToDate, rule: TaxRule): number {
  const total = earlier.amount + amount;
  if (total <= rule.tax_threshold) return 0;
  const owed = divideRounded(BigInt(total) * BigInt(toBasisPoints(rule.tax_pct)), 10_000n);
  return Math.min(amount, Math.max(0, owed - earlier.tax_withheld));
}
