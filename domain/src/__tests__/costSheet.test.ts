import fc from 'fast-check';
import { computeCostSheet, costSections, implausibleTerms, monthlyInstalment } from '../rules/costSheet';
import { LAKH, MAX_RUPEES } from '../rules/money';
import { costSheetSchema } from '../schemas/costSheet';

const RATES = {
  as_of: '2025-08-31',
  stamp_duty_pct: 5,
  flat_slabs: [
    { up_to: 20 * LAKH, pct: 2 },
    { up_to: 45 * LAKH, pct: 3 },
  ],
  cess_pct: 10,
  surcharge_pct: 2,
  registration_pct: 2,
  gst_pct: 5,
  affordable_gst_pct: 1,
  affordable_price_max: 45 * LAKH,
  affordable_carpet_sqm: 60,
  loan_rate_pct: 8.5,
};
const TERMS = { other_charges: 0, down_payment_pct: 20, loan_rate_pct: 8.5, loan_years: 20 };

const sheet = (price, home = {}, terms = {}) =>
  computeCostSheet(
    { type: '2 BHK', label: '2 BHK', carpet_sqft: 645, completed: false, ...home },
    { ...TERMS, price, ...terms },
    RATES,
  );

test('a flat of one crore, line by line', () => {
  expect(
    costSections(sheet(100 * LAKH, {}, { other_charges: 350_000 }))
      .flat()
      .map(({ label, value }) => `${label}: ${value}`),
  ).toEqual([
    'Price: ₹1,00,00,000',
    'Stamp duty, 5%: ₹5,00,000',
    'Cess and surcharge: ₹60,000',
    'Registration, 2%: ₹2,00,000',
    'GST, 5% (under construction): ₹5,00,000',
    'Other charges: ₹3,50,000',
    'All-in total: ₹1,16,10,000',
    '20% down, with taxes and charges: ₹36,10,000',
    'Loan at 8.5% for 20 years: ₹80,00,000',
    'Monthly EMI: ₹69,426',
  ]);
});

test.each([
  [20 * LAKH, {}, {}, 2, 1],
  [20 * LAKH + 1, {}, {}, 3, 1],
  [45 * LAKH, {}, {}, 3, 1],
  [45 * LAKH + 1, {}, {}, 5, 5],
  [45 * LAKH, {}, { other_charges: 1 }, 3, 5],
  [45 * LAKH, { carpet_sqft: 646 }, {}, 3, 5],
  [45 * LAKH, { completed: true }, {}, 3, 0],
  [19 * LAKH, { type: 'Plot' }, {}, 5, 0],
  [40 * LAKH, { type: 'Villa', carpet_sqft: 1500 }, {}, 5, 5],
])('₹%d for %j with %j pays %d %% duty and %d %% GST', (price, home, terms, stamp_duty_pct, gst_pct) => {
  expect(sheet(price, home, terms)).toMatchObject({ stamp_duty_pct, gst_pct });
});

test('with no interest a loan is repaid evenly, and with no loan there is no EMI line', () => {
  expect(monthlyInstalment(1_200_000, 0, 120)).toBe(10_000);
  expect(costSections(sheet(80 * LAKH, {}, { down_payment_pct: 100 }))[1]).toEqual([]);
});

test('any sheet is whole rupees that add up, and its EMI is worth the loan', () => {
  const terms = fc.record({
    price: fc.integer({ min: LAKH, max: MAX_RUPEES }),
    other_charges: fc.nat(50 * LAKH),
    down_payment_pct: fc.nat(100),
    loan_rate_pct: fc.nat(3000).map((bp) => bp / 100),
    loan_years: fc.integer({ min: 1, max: 30 }),
  });
  const holds = fc.property(terms, (chosen) => {
    const made = costSheetSchema.parse(sheet(chosen.price, {}, chosen));
    const { price, stamp_duty, cess_and_surcharge, registration, gst, other_charges } = made;
    expect(price + stamp_duty + cess_and_surcharge + registration + gst + other_charges).toBe(
      made.own_funds + made.loan,
    );
    let worthOfOneRupee = 0;
    for (let month = 1; month <= 12 * made.loan_years; month++)
      worthOfOneRupee += (1 + made.loan_rate_pct / 1200) ** -month;
    expect(Math.abs(made.emi - made.loan / worthOfOneRupee)).toBeLessThan(0.501);
  });
  fc.assert(holds, { seed: 1, numRuns: 200 });
});

test('crore for lakh is caught, and a discount is not', () => {
  const unit = { price_min: 80 * LAKH, price_max: 90 * LAKH };
  const fieldOf = (price, other_charges = 0) => implausibleTerms(unit, { price, other_charges })?.field;
  expect([
    fieldOf(8500 * LAKH),
    fieldOf(8.5 * LAKH),
    fieldOf(70 * LAKH),
    fieldOf(85 * LAKH, 50 * LAKH),
  ]).toEqual(['price', 'price', undefined, 'other_charges']);
});
