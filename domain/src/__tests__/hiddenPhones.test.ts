import fc from 'fast-check';
import { HIDDEN_PHONE, hiddenParts, hiddenPhonesWarning, hidePhones } from '../rules/hiddenPhones';

test.each([
  '9845012345',
  '98450 12345',
  '+91 98450-12345',
  '+919845012345',
  '0091 98450 12345',
  '098450–12345',
  '9 8 4 5 0 1 2 3 4 5',
  '984.501.2345',
  '98.45.01.23.45',
  '9-8-45-01-23-45',
  '98450,12345',
  '98450:12345',
  '98450\n12345',
  '98450\u200b12345',
  '080 4567 0001',
  '+971 50 123 4567',
  '+971 50 123 45 67',
  '00971 50 123 4567',
  '+1 415 555 2500',
  '+91 11 2345 6789',
  '080-45670001',
  '98450-12345',
  '98450/12345',
  '70190-82345',
  '098450 12345',
  '919845012345',
  '984-501-2345',
  '9845 012 345',
  '984500 1234',
  '9 8 7 6 5 4 3 2 1 0',
  '+91 60000-65000',
  '701 702 1203',
  '೯೮೪೫೦ ೧೨೩೪೫',
  '९८४५० १२३४५',
  '９８４５０１２３４５',
  '𝟗𝟖𝟒𝟓𝟎 𝟙𝟚𝟛𝟜𝟝',
])('%j is hidden', (typed) => {
  expect(hidePhones(`Call ${typed} after 5`)).toBe(`Call ${HIDDEN_PHONE} after 5`);
  expect(hidePhones(typed)).toBe(HIDDEN_PHONE);
  expect(hiddenParts(`Try ${typed} after 5`)).toEqual([typed]);
});

test.each(['119845012345', '971501234567', '90000-95000'])(
  '%j is hidden only when called a phone',
  (typed) => {
    expect(hidePhones(`Call ${typed} after 5`)).toBe(`Call ${HIDDEN_PHONE} after 5`);
    expect(hidePhones(`Sent ${typed} after 5`)).toBe(`Sent ${typed} after 5`);
  },
);

test.each(['Budget', 'Flat', 'Floor 7', 'Account', 'Price 7200000'])(
  'a number after %j is hidden',
  (label) => {
    for (const typed of ['9845012345', '98450-12345', '984 501 2345'])
      expect(hidePhones(`${label} ${typed}`)).toBe(`${label} ${HIDDEN_PHONE}`);
  },
);

test.each([
  'EMI 60000-65000',
  '75000-85000',
  '62500 – 67750',
  '60000 65000 70000',
  'EMI of 61234-64890',
  '61234-64890 per month',
  '65000/12000',
  '7200-7800 3-4 BHK',
  '650-850-1200 sqft',
  '655-875-1245-1410 sq ft',
  '650 950 1200',
  '802/803/1104',
  '1104/802/803/1201',
  'Flats 701 702 1203',
  'Floors 6 7 8 9 10 11 12',
  '5-6-7-8-9-10-11-12-14',
  'Floors 9 7 12 18 15 21',
  'Price 7200000 (950 sqft)',
  '7234567 (950 sqft)',
  '7200000 950',
  '1,20,00,000 - 13000000',
  '7200000+350000-400000',
  'Parking +350000-400000',
  'Rates 8.75-9.25-10.75',
  '7/10/2027-9/10/2027',
  'Paid, 412345678901',
  '701234567890',
  'UTR no: 917012345678',
  'HDFCN52027010912345678',
  '50100123456789',
  '00123456789012',
  'A/c 06412345678, IFSC SBIN0001234',
  'Order 1234567890',
  'Budget 85,00,000 - 95,00,000',
  'Between 8500000-9500000',
  'On 09-01-2027 at 11:30',
  '2027-01-09 11:30',
  'Visit 07/01/2027 4.30 pm',
  'Come 6/1/2027 10.30 am',
  '08-01-2027 - 5.00',
  '7.1.27 10.30 - 11.30',
  '07/01/2027 10:30',
  'Slots 6.30 - 7.30 / 10.30',
  'Between 8500000,9500000',
  '650, 950, 1200 sqft',
  'PRM/KA/RERA/1251/446/PR/190826/008878',
  'Flat 1204, tower 3, PIN 560066',
  'ಮನೆ घर 🏠 <b>2 BHK</b>',
])('%j is left alone', (text) => {
  expect(hidePhones(text, '+919845012345')).toBe(text);
  expect(hiddenPhonesWarning(text, '+919845012345')).toBeNull();
});

test('a number beside a date and a time goes, and they stay', () => {
  expect(hidePhones('07/01/2027 98450 12345 4.30 pm')).toBe(`07/01/2027 ${HIDDEN_PHONE} 4.30 pm`);
});

test.each([
  ['Call ', ' 3pm'],
  ['Call ', '. 2 of us are coming'],
  ['Tower 2 - ', '\n85 L, 3 BHK'],
  ['Flat 1204 (', ') 2nd floor'],
])('the figures in %j and %j stay beside a number', (before, after) => {
  for (const typed of ['9845012345', '98450 12345', '098450-12345', '+91 98450 12345', '+919845012345'])
    expect(hidePhones(before + typed + after)).toBe(before + HIDDEN_PHONE + after);
});

test('no digit of a number is left, whatever figures stand beside it', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' '), { minLength: 10, maxLength: 10 });
  const figures = fc.stringMatching(/^[067 ]{0,12}$/);
  fc.assert(
    fc.property(gaps, figures, figures, (between, before, after) => {
      const typed = [...'9845912345'].map((digit, at) => digit + between[at]).join('');
      expect(hidePhones(`${before} ${typed} ${after}`)).not.toMatch(/[1-589]/);
    }),
    { seed: 6 },
  );
});

test("the writer's own number goes whatever stands between its digits", () => {
  const filler = fc.constantFrom('', ' ', ', ', ' then ', 'x', '🙂', '\uFE0F\u20E3', ' -- ');
  fc.assert(
    fc.property(fc.array(filler, { minLength: 10, maxLength: 10 }), (gaps) => {
      const typed = [...'9845012345'].map((digit, at) => digit + gaps[at]).join('');
      expect(hidePhones(`${typed} or ${typed}`, '+919845012345').replace(/\D/g, '')).toMatch(/^(98){0,2}$/);
    }),
    { seed: 6 },
  );
});

test("the words between the halves of the writer's own number stay", () => {
  expect(hidePhones('98450 is where it starts, and it ends 12345', '+919845012345')).toBe(
    `98${HIDDEN_PHONE} is where it starts, and it ends ${HIDDEN_PHONE}`,
  );
});

test("the writer's own number goes even where it reads as a range", () => {
  expect(hidePhones('60000-65000', '+916000065000')).toBe(`60${HIDDEN_PHONE}`);
});

test('the warning quotes what will be hidden', () => {
  expect(hiddenPhonesWarning('Saw 701 702 1203, EMI 60000-65000')).toBe(
    '“701 702 1203” will be hidden as a phone number, so reword it if it is not one.',
  );
  expect(hiddenPhonesWarning('9845012345, 9845012346, 9845012345, 9845012347, 9845012348')).toBe(
    '“9845012345”, “9845012346” and 2 more will be hidden as phone numbers, so reword any that is not one.',
  );
});

test('in a note of figures and a phone, the phone alone goes', () => {
  const whole = (min, max) => fc.integer({ min, max });
  const flat = fc.tuple(whole(1, 30), whole(1, 12)).map(([floor, door]) => floor * 100 + door);
  const figures = fc.oneof(
    fc.tuple(whole(20, 400), whole(1, 20)).map(([low, more]) => `${low * 500}-${(low + more) * 500}`),
    fc.tuple(whole(400, 999), whole(1, 400)).map(([a, step]) => `${a}-${a + step}-${a + 2 * step} sqft`),
    fc.array(flat, { minLength: 2, maxLength: 6 }).map((flats) => flats.join('/')),
    whole(1, 30).map((low) => Array.from({ length: 9 }, (_, at) => low + at).join(' ')),
    fc.tuple(whole(2e6, 9e7), whole(400, 4000)).map(([price, area]) => `${price} (${area} sqft)`),
    fc.stringMatching(/^(UTR \d{12}|a\/c \d{11,16}|[1-8]\d{11,15})$/),
  );
  const spellings = [
    '##########',
    '##### #####',
    '+91 #####-#####',
    '0##### #####',
    '###-###-####',
    '#### ### ###',
  ];
  const phone = fc
    .tuple(fc.stringMatching(/^[6-9]\d{3}[1-4][1-4]\d{3}[1-4]$/), fc.constantFrom(...spellings))
    .map(([number, spelling]) => [...number].reduce((typed, digit) => typed.replace('#', digit), spelling));
  fc.assert(
    fc.property(figures, phone, figures, (before, typed, after) => {
      expect(hidePhones(`${before}, ${typed}, ${after}`)).toBe(`${before}, ${HIDDEN_PHONE}, ${after}`);
    }),
    { seed: 12, numRuns: 1000 },
  );
});
