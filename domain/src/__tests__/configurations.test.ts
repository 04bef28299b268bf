import { labelKey, rangeOfType, readUnitType } from '../rules/configurations';
import { readArea } from '../rules/spellings';

test.each([
  ['1 RK', ['1rk', '1-RK', '1 R.K.', 'Studio', 'Studio Apartment', '1 RK Studio']],
  ['1 BHK', ['1 BR', 'One Bedroom', '1 BHK + 1 Bath + Study', '1BHK(EWS)']],
  ['2 BHK', ['2-bhk', '2 B.H.K.', '2 Bed Room', '2B2T', '2B+2T+S', '02 BHK', '2.0 BHK', '2BHK_A', 'Two BHK']],
  ['2 BHK', ['Type 1 - 2 BHK', 'Tower 3, 2 BHK', 'T1-2BHK', 'A3 2BHK', 'Type 2 BHK', '2BHKType A', '2BHK2T']],
  ['2.5 BHK', ['2½ BHK', '2. 5 BHK', '2 1/2 BHK', '2.5B - 2T', '2.5 Bedrooms + 2 Baths']],
  ['3 BHK', ['3 BHK + 2 Toilet', '3 BHK + Studio', '3 BHK Villament', '3BHK-1B', '3 BHK (1450 sft)']],
  [
    '3 BHK',
    [
      '3BHKLarge',
      '3-B-H-K',
      'Flat 101 - 3 BHK',
      '3 BHK Penthouse',
      '3 BHK + Home office',
      '3 BHK Villa view',
      '3 BHK / 3 Bedroom',
    ],
  ],
  ['Villa', ['VILLAS', '4 BHK Villa', 'Villa - 4BHK + 4T', '3 & 4 BHK Villas', 'Rowhouse', 'Town Houses']],
  ['Plot', ['Plots', 'Villa Plot', '30x40 Site', 'Park facing plot', 'Plotted Development']],
])('%s is read from %j', (type, labels) => {
  for (const label of labels) expect([label, readUnitType(label)]).toEqual([label, { type }]);
});

test.each([
  [/names no type/, ['Apartment', 'Penthouse', 'Type 2B', '2', '2 RK', 'Club House', 'CA Site', '2 Brigade']],
  [/more than one type: 2 BHK, 3 BHK/, ['2/3 BHK', '2 & 3 BHK', '2-3 BHK', '2 to 3 BHK', '2BHK, 3BHK']],
  [
    /more than one type/,
    [
      '1, 2, and 3 BHK',
      '3+1 BHK',
      '2 3 BHK',
      '1 BHK, 4 BHK Villa',
      'Villa or 4 BHK',
      'Studio / 1 BHK',
      'Villas & Plots',
      '4 BHK / Villa',
    ],
  ],
  [/1 to 9 bedrooms/, ['12 BHK', '0 BHK', '2.25 BHK']],
])('%s is the cause for %j', (cause, labels) => {
  for (const label of labels)
    expect([label, readUnitType(label)]).toEqual([label, { problem: expect.stringMatching(cause) }]);
});

test('labels are equal whatever their spelling, and differ by what they say', () => {
  const alike = [
    ['2 BHK', '2-bhk', '2 Bedrooms', '2 B.H.K.', '2BR'],
    ['2.5 BHK', '2½ BHK'],
    ['2 BHK+'],
    ['2 BHK + 2 Toilet', '2BHK+2T', '2B - 2T'],
    ['2 BHK + 3 Toilet'],
    ['2 BHK ಪೂರ್ವ'],
    ['Villa', 'VILLAS'],
  ].map((labels) => [...new Set(labels.map(labelKey))]);
  expect(alike.map((keys) => keys.length)).toEqual(alike.map(() => 1));
  expect(new Set(alike.flat()).size).toBe(alike.length);
});

test("a type's range spans what is on sale, or everything once nothing is", () => {
  const unit = (type, price_min, price_max, sold_out = false) => ({ type, price_min, price_max, sold_out });
  const units = [
    unit('3 BHK', 5, 6),
    unit('3 BHK', 1, 2, true),
    unit('3 BHK', 3, 4),
    unit('Villa', 8, 9, true),
  ];
  expect(['3 BHK', 'Villa', 'Plot'].map((type) => rangeOfType(units, type))).toEqual([
    unit('3 BHK', 3, 6),
    unit('Villa', 8, 9, true),
    undefined,
  ]);
});

test.each([
  [1016, ['1015.5', '1015,5', '1,015.50 Sq. Ft.', '1016 ft²', '1016 square feet']],
  [1259, ['1133 - 1384', '1,133–1,384 sft', '1133 to 1384', '1133 sq ft - 1384 sq ft']],
  [1076, ['100 sq m', '100Sq. Meter', '100 sqm', '100 m²', '100 m2', '100 Sq.Mtrs', '90 - 110 sq m']],
  [1360, ['151.11Sq. Yards', '151.11 sq yd', '151.11 gaj']],
  [null, ['', '1384 - 1133', '900 - 1000 - 1100', '900 -', '-900', '900/1100', '30x40', '2 acres', '100 m']],
])('the area %p is read from %j', (sqft, spellings) => {
  for (const typed of spellings) expect([typed, readArea(typed)]).toEqual([typed, sqft]);
});
