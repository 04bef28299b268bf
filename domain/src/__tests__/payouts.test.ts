import fc from 'fast-check';
import { readDays, readTransferStatus } from '../rules/bankReply';
import {
  DEFAULT_TAX_RULE,
  financialPeriod,
  financialQuarter,
  financialYear,
  taxToWithhold,
} from '../rules/withholding';
import { onboardingSchema } from '../schemas/agent';

function taxesOn(amounts) {
  const year = { amount: 0, tax_withheld: 0 };
  return amounts.map((amount) => {
    const tax = taxToWithhold(amount, year, DEFAULT_TAX_RULE);
    year.amount += amount;
    year.tax_withheld += tax;
    return tax;
  });
}

test.each([
  [
    [15_000, 70_000],
    [0, 1700],
  ],
  [[20_000], [0]],
  [[20_001], [400]],
  [
    [70_024, 1],
    [1400, 1],
  ],
  [
    [20_000, 100, 1000],
    [0, 100, 322],
  ],
])('payouts of %j in one year withhold %j', (amounts, taxes) => expect(taxesOn(amounts)).toEqual(taxes));

test("however a year is split, its tax is 2 % of the whole, and never more than a payout's amount", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 300_000 })), (earlier) => {
      const amounts = [...earlier, 25_000];
      const taxes = taxesOn(amounts);
      const sum = (values) => values.reduce((a, b) => a + b, 0);
      expect(sum(taxes)).toBe(Math.floor((sum(amounts) + 25) / 50));
      expect(taxes.every((tax, index) => tax >= 0 && tax <= amounts[index])).toBe(true);
    }),
    { seed: 1 },
  );
});

test('tax that was withheld in excess is set against later payouts, and never refunded', () => {
  const after = (amount) => taxToWithhold(amount, { amount: 15_000, tax_withheld: 1000 }, DEFAULT_TAX_RULE);
  expect([after(10_000), after(70_000)]).toEqual([0, 700]);
});

test('a financial year and its quarters turn at midnight IST', () => {
  const [before, after] = ['2027-03-31T18:29:59Z', '2027-03-31T18:30:00Z'];
  expect([before, after].map((at) => [financialYear(at), financialQuarter(at)])).toEqual([
    [2026, 4],
    [2027, 1],
  ]);
  expect(financialPeriod(2026)).toEqual({ from: '2026-04-01', before: '2027-04-01' });
  expect(financialPeriod(2026, 3)).toEqual({ from: '2026-10-01', before: '2027-01-01' });
});

test.each([
  ['ABCPE1234F', undefined],
  ['aaacs 0001k', undefined],
  ['ABCDE1234F', expect.stringContaining('fourth letter')],
  ['ABCPE0000F', expect.stringContaining('never 0000')],
])('the PAN %s', (pan, message) => {
  expect(onboardingSchema.shape.pan.safeParse(pan).error?.issues[0].message).toEqual(message);
});

test.each([
  ...[
    '2027-01-15',
    '15/01/2027',
    '15-01-27',
    '1/15/2027',
    '15-Jan-2027',
    '15 January 2027',
    'Jan 15, 2027',
    '15.01.2027 14:05:09',
    '2027-01-15T14:05:09+05:30',
    '20270115',
    '46402',
  ].map((text) => [text, ['2027-01-15']]),
  ['01/02/2027', ['2027-02-01', '2027-01-02']],
  ...['', '31/02/2027', 'Friday', '15 Jax 2027', '15/01'].map((text) => [text, []]),
])('the date “%s” may mean %j', (text, days) => expect(readDays(text)).toEqual(days));

test('only a whole word is a status', () => {
  expect(
    ['SUCCESS', 'Returned', 'In process', 'Not paid', 'Unpaid', 'Unsuccessful', ''].map(readTransferStatus),
  ).toEqual(['paid', 'failed', 'pending', undefined, undefined, undefined, undefined]);
});
