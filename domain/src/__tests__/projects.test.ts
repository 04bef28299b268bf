import { pricePerSqft, weightedScore } from '../rules/projects';
import { regulatorIdKind, toRegulatorId } from '../rules/regulator';
import { typedProjectFields } from '../schemas/typedProject';

test.each([
  ['PRM/KA/RERA/1251/446/PR/190826/008878', 'registration'],
  [' tor/prm/ka/rera/1251/ 446/pr/999999/000000 ', 'registration'],
  ['ACK/KA/RERA/1251/310/PR/080322/005756', 'application'],
  ['TOR/ACK/KA/RERA/1251/310/PR/080322/005756', 'application'],
  ['PR/KN/170731/000123', 'application'],
  ['PRM/KA/RERA/1251/309/AG/170824/000123', 'agent'],
])('%s is the number of: %s', (typed, kind) => expect(regulatorIdKind(toRegulatorId(typed))).toBe(kind));

test.each(['', 'P51800001234', 'PRM/KA/RERA/1251/446/PR/190826/00887'])(
  '"%s" is no Karnataka number',
  (typed) => expect(toRegulatorId(typed)).toBeNull(),
);

test('the score weighs the factors 25, 25, 20, 15 and 15, and a half rounds up', () => {
  const none = {
    developer_record: 0,
    legal_approvals: 0,
    location: 0,
    value_for_money: 0,
    construction_progress: 0,
  };
  expect(Object.keys(none).map((key) => weightedScore({ ...none, [key]: 100 }))).toEqual([
    25, 25, 20, 15, 15,
  ]);
  expect(weightedScore({ ...none, developer_record: 2 })).toBe(1);
});

test('the price per sq ft is the midpoint over the carpet area', () =>
  expect(pricePerSqft({ price_min: 8_000_000, price_max: 9_000_000, carpet_sqft: 900 })).toBe(9444));

test.each([
  ['price_min', 8_500_000, ['₹ 85,00,000', '85 L', '8,500,000.00', 'Rs. 85 lakhs', '0.85 Cr']],
  ['price_min', 7_482_000, ['74.82 lakh', '74,82 lakh']],
  ['commission_pct', 2, ['2', '2%', '2.00 %']],
  ['commission_pct', 2.25, ['2.25', '2,25%']],
  ['commission_pct', 0.15, ['0.15%']],
  ['carpet_sqft', 1250, ['1,250', '1250 sq. ft.', '1250.00']],
  [
    'possession',
    '2028-12-31',
    ['31-12-2028', '31/12/2028', '31.12.28', '2028-12-31', '2028-12-31 00:00:00', '31st Dec 2028'],
  ],
  [
    'possession',
    '2028-12-31',
    ['Dec 2028', 'December, 2028', 'Dec-28', '12/2028', '2028-12', 'Dec 31, 2028'],
  ],
  ['possession', '2028-02-29', ['Feb 2028']],
  ['possession', '2028-02-01', ['01/02/2028', '1-Feb-28']],
  [
    'lat',
    13.2498889,
    [`13°14'59.6"N`, '13° 14’ 59.6” N', '13 14 59.6', '13 degree 14 minutes 59.6 seconds', '13o14’59.6”'],
  ],
  ['lat', 12.9698, ['12.9698', '12,9698', '12.9698° N', 'N12.9698']],
  ['lat', -12.5, ['12.5 S', '-12.5']],
  ['lng', 77.75, [`77°45'E`, '77.75 E']],
])('%s is %s when typed as %j', (field, value, spellings) => {
  for (const typed of spellings) expect(typedProjectFields[field].parse(typed)).toBe(value);
});

test.each([
  ['price_min', /under ₹1 lakh/, ['85', '1.00']],
  ['price_min', /one amount in whole rupees/, ['1.25', '85-90 L', '8.5E+06', 'On request']],
  ['commission_pct', /fraction or a percentage/, ['0.02']],
  ['commission_pct', /at most 20/, ['225']],
  ['commission_pct', /two decimals/, ['2.125']],
  [
    'possession',
    /day first/,
    ['12/31/2028', '31-02-2028', '00-12-2028', '2028', 'Dec 28', '47118', 'Ready', '12-9999'],
  ],
  ['lat', /one latitude/, ['12.87, 77.69', '12 77 72', '12 52', '12.48.32', '77.5 E', 'not mentioned']],
  ['lat', /in degrees/, ['131']],
  ['score', /0 to 100/, ['8.4', '101']],
])('%s is refused with %s when typed as %j', (field, message, spellings) => {
  for (const typed of spellings)
    expect(typedProjectFields[field].safeParse(typed).error?.issues[0].message).toMatch(message);
});
