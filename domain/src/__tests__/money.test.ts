import fc from 'fast-check';
import {
  computeCommission,
  estimateEarning,
  groupDigits,
  MAX_RUPEES,
  parseRupees,
  rupeesRange,
  rupeesShort,
  toBasisPoints,
} from '../rules/money';
import { earningLabel } from '../rules/offerText';

const SEEDED = { seed: 20270106, numRuns: 2000 };
const price = fc.integer({ min: 1, max: MAX_RUPEES });
const rate = fc.integer({ min: 1, max: 10_000 });

/** `result` is the multiple of `step` nearest to numerator ÷ denominator, a half going up. */
function expectNearest(result, step, numerator, denominator) {
  const twiceTheGap = 2n * (BigInt(result) * denominator - numerator);
  expect(result % step).toBe(0);
  expect(twiceTheGap <= BigInt(step) * denominator && twiceTheGap > -BigInt(step) * denominator).toBe(true);
}

test('1 % of ₹41.5 lakh earns ₹29,100, where floating point says ₹29,000', () => {
  expect(estimateEarning({ price_min: 4_150_000, price_max: 4_150_000 }, 100)).toBe(29_100);
});

test('the estimate is the nearest ₹100 to the exact product', () => {
  fc.assert(
    fc.property(price, price, rate, (price_min, price_max, bp) =>
      expectNearest(
        estimateEarning({ price_min, price_max }, bp),
        100,
        BigInt(price_min + price_max) * BigInt(bp) * 7n,
        200_000n,
      ),
    ),
    SEEDED,
  );
});

test('the commission is the nearest rupee to the exact product', () => {
  expect(computeCommission(5_000_000, 200)).toBe(70_000);
  fc.assert(
    fc.property(price, rate, (value, bp) =>
      expectNearest(computeCommission(value, bp), 1, BigInt(value) * BigInt(bp) * 7n, 100_000n),
    ),
    SEEDED,
  );
});

test('every rate with two decimals survives as basis points', () => {
  for (let bp = 1; bp <= 10_000; bp++) expect(toBasisPoints(bp / 100)).toBe(bp);
});

test('digits are grouped the Indian way, and read back', () => {
  fc.assert(
    fc.property(price, (amount) => {
      expect(groupDigits(amount)).toBe(amount.toLocaleString('en-IN'));
      expect(parseRupees(`₹ ${groupDigits(amount)}`)).toBe(amount);
    }),
    SEEDED,
  );
});

test.each([
  [70_000, '₹70,000'],
  [8_500_000, '₹85 L'],
  [7_482_000, '₹74.82 L'],
  [9_999_999, '₹1 Cr'],
  [12_500_000, '₹1.25 Cr'],
])('%i is written %s', (amount, written) => {
  expect(rupeesShort(amount)).toBe(written);
  expect(rupeesRange(amount, amount)).toBe(written);
});

test.each([
  [8_000_000, 9_000_000, '₹85 L'],
  [12_000_000, 13_000_000, '₹1.25 Cr'],
  [13_200_000, 14_900_000, '₹1,40,50,000'],
  [7_482_000, 8_801_000, '₹81,41,500'],
])("an offer's sum for %i to %i starts from %s, so that it adds up", (price_min, price_max, midpoint) => {
  const earning_basis = { price_min, price_max, commission_pct: 2, agent_share_pct: 70 };
  expect(earningLabel({ earning_basis })).toBe(`${midpoint} mid price × 2% commission × 70% your share`);
});

test.each([
  ['70,000', 70_000],
  ['Rs. 70000/-', 70_000],
  ['8,500,000.00', 8_500_000],
  ['85 L', 8_500_000],
  ['74.82 lakh', 7_482_000],
  ['1.25 Cr', 12_500_000],
  ['70000.50', null],
  ['1,25 Cr', null],
  ['70.000', null],
  ['-5', null],
  ['', null],
])('"%s" is read as %p', (typed, amount) => expect(parseRupees(typed)).toBe(amount));
