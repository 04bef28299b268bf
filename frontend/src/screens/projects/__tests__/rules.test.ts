import { buyerCardText, toBuyerCard } from '@rel/domain/rules/buyerCard';
import { compare } from '../comparison';
import { againstMedian, spanOf, formatUnitTypes } from '../format';
import { readPrice, toTypedPrice } from '../parts/typedPrice';
import { PROJECT } from './sampleProject';

test.each([
  ['85', 'Lakh', 8_500_000],
  ['1.25', 'Crore', 12_500_000],
  ['74.825', 'Lakh', 7_482_500],
  [' 85. ', 'Lakh', 8_500_000],
  ['.5', 'Crore', 5_000_000],
  ['₹ 85,00,000', 'Crore', 8_500_000],
  ['8500000', 'Lakh', 8_500_000],
  ['1.2 Cr', 'Lakh', 12_000_000],
  ['0.5 L', 'Crore', 50_000],
])('"%s" beside %s is %d rupees', (text, unit, amount) => {
  expect(readPrice({ text, unit })).toEqual({ amount });
  expect(readPrice(toTypedPrice(amount))).toEqual({ amount });
});

test.each([
  ['60', 6_000_000],
  ['90', 9_000_000],
  ['150', 15_000_000],
  ['1.2', 12_000_000],
  ['.9', 9_000_000],
  ['3', 30_000_000],
])('"%s" with no unit chosen is %d rupees', (text, amount) => {
  expect(readPrice({ text })).toEqual({ amount });
});

test('typing 90 over the "1" of a band up to one crore means lakh', () => {
  expect(readPrice({ ...toTypedPrice(10_000_000), text: '90' })).toEqual({ amount: 9_000_000 });
});

test.each(['abc', '-5', '1.2.5', '1,5', '1e3', '1001', '9'.repeat(20)])('"%s" crore is refused', (text) => {
  expect(readPrice({ text, unit: 'Crore' })).toEqual({ error: expect.any(String) });
});

test('configurations and medians read as an agent would say them', () => {
  expect(formatUnitTypes(['2 BHK', '2.5 BHK', '3 BHK', 'Villa'])).toBe('2, 2.5, 3 BHK, Villa');
  expect(formatUnitTypes(['1 RK', '1 BHK'])).toBe('1 RK, 1 BHK');
  expect([9000, 10_020, 12_500].map((rate) => againstMedian(rate, 10_000))).toEqual([
    '10% below',
    'In line with',
    '25% above',
  ]);
});

test("a sold-out configuration adds nothing to a project's prices or earning", () => {
  expect(spanOf(PROJECT)).toMatchObject({ types: ['2 BHK'], price_max: 9_000_000, earning_max: 119_000 });
});

test('a buyer is not given the RERA number of an unverified project', () => {
  expect(buyerCardText(toBuyerCard({ ...PROJECT, verified: false }, null), String)).not.toMatch(/RERA/i);
});

test('a comparison marks no best among equals, nor one that nothing on sale contests', () => {
  const onSale = PROJECT.configurations.map((unit) => ({ ...unit, sold_out: false }));
  const rival = { ...PROJECT, score: 90, possession: '2028-12-01', configurations: onSale };
  const marked = compare([PROJECT, rival], false).flatMap(({ title, rows }) =>
    rows.flatMap(({ label, cells }) =>
      cells.flatMap(({ best }, column) => (best ? `${title}, ${label}: ${column}` : [])),
    ),
  );
  expect(marked).toEqual(['At a glance, Score: 1', 'At a glance, You earn: 1']);
});
