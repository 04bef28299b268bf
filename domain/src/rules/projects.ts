import { divideRounded } from './money';

export const PROJECT_SORTS = ['score', 'earning', 'price', 'possession', 'distance'] as const;
export type ProjectSort = (typeof PROJECT_SORTS)[number];

/** Staff are shown the projects whose prices are older than this many days. */
export const OLD_PRICES_DAYS = 60;

/** What staff rate from 0 to 100. A weight is the factor's share of the score, in percent. */
export const SCORE_FACTORS = [
  { key: 'developer_record', label: "Developer's record", weight: 25 },
  { key: 'legal_approvals', label: 'Legal approvals', weight: 25 },
  { key: 'location', label: 'Location', weight: 20 },
  { key: 'value_for_money', label: 'Value for money', weight: 15 },
  { key: 'construction_progress', label: 'Construction progress', weight: 15 },
] as const;
export type ScoreFactors = Record<(typeof SCORE_FACTORS)[number]['key'], number>;

export function weightedScore(factors: ScoreFactors): number {
  return Math.round(SCORE_FACTORS.reduce((sum, { key, weight }) => sum + factors[key] * weight, 0) / 100);
}

/** The midpoint of the price over the carpet area, to the nearest rupee. */
export function pricePerSqft(unit: { price_min: number; price_max: number; carpet_sqft: number }): number {
  return divideRounded(BigInt(unit.price_min + unit.price_max), BigInt(2 * unit.carpet_sqft));
}

/** The rendition of a photo or floor plan for cards and thumbnails. */
export function smallPicture(path: string): string {
  return path.replace(/\.webp$/, '-small.webp');
}

/** Equal for "J.P. Nagar" and "jp nagar". */
export function localityKey(name: string): string {
  return name.toLowerCase().replace(/[\s.,'-]/g, '');
}
