import fc from 'fast-check';
import { HIDDEN_PHONE, hidePhones } from '../rules/hiddenPhones';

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
  '119845012345',
  '೯೮೪೫೦ ೧೨೩೪೫',
  '९८४५० १२३४५',
  '９８４５０１２３４５',
  '𝟗𝟖𝟒𝟓𝟎 𝟙𝟚𝟛𝟜𝟝',
])('%j is hidden', (typed) => {
  expect(hidePhones(`Call ${typed} after 5`)).toBe(`Call ${HIDDEN_PHONE} after 5`);
});

test.each([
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
