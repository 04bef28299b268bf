import { readBudget, readInstant, readPhone, readTiming, tidyCase } from '../rules/enquiryAnswers';
import { mapColumns } from '../rules/enquiryColumns';

test.each([
  ['80-90 L', 9_000_000],
  ['80 L to 1 Cr', 10_000_000],
  ['1 – 1,5 Cr', 15_000_000],
  ['₹70_lakh_-_₹1.1_cr', 11_000_000],
  ['Between 60 and 75 lacs', 7_500_000],
  ['below_50_lakh', 5_000_000],
  ['Rs. 85,00,000/-', 8_500_000],
  ['above 2 cr', null],
  ['2 Cr+', null],
  ['85', null],
  ['90-80 L', null],
  ['98450 12345', null],
  ['not sure', null],
])('the budget %s is %s', (typed, most) => expect(readBudget(typed)).toBe(most));

test.each([
  ['p:+919000020001', '+919000020001'],
  ['91-9000020001', '+919000020001'],
  ['919000020001.0', '+919000020001'],
  ['9,000,020,001', '+919000020001'],
  ['12345 / 09000020001, 9000020002', '+919000020001'],
  ['9.19E+11', null],
])('the phone %s is %s', (typed, phone) => expect(readPhone(typed)).toBe(phone));

test.each([
  ['2026-03-04T14:30:59+05:30', '2026-03-04T09:00:00.000Z'],
  ['2026-03-04T03:00:00-0600', '2026-03-04T09:00:00.000Z'],
  ['2026-03-04T09:00:00.000Z', '2026-03-04T09:00:00.000Z'],
  ['04/03/2026 2:30 PM', '2026-03-04T09:00:00.000Z'],
  ['Mar 4, 2026, 14:30 IST', '2026-03-04T09:00:00.000Z'],
  ['04-Mar-26', '2026-03-03T18:30:00.000Z'],
  ['4.3.2026 12:00 am', '2026-03-03T18:30:00.000Z'],
  ['04/03/2026 25:00', null],
  ['yesterday', null],
])('the time %s is %s', (typed, instant) => expect(readInstant(typed)).toBe(instant));

test.each([
  ['Immediately', '1_month'],
  ['within_3_months', '3_months'],
  ['3-6 months', '6_months'],
  ['6+ months', 'later'],
  ['after 6 months', 'later'],
  ['after 2 months', null],
  ['just looking', null],
])('the timing %s is %s', (typed, timing) => expect(readTiming(typed)).toBe(timing));

test('a name in one case gets capitals, and keeps its initials', () => {
  expect(['MR. KS RAMESH', "anil d'souza", 'McKenzie'].map(tidyCase)).toEqual([
    'Mr. KS Ramesh',
    "Anil D'Souza",
    'McKenzie',
  ]);
});

test("a field has one column, which is staff's choice or the first", () => {
  const headings = ['ad_name', 'Mobile No.', 'Phone', 'Budget', 'Max budget', 'Need a loan?', 'ಹೆಸರು'];
  expect(mapColumns(headings, {})).toEqual([
    'ignored',
    'phone',
    'ignored',
    'budget',
    'note',
    'note',
    'ignored',
  ]);
  expect(mapColumns(headings, { PHONE: 'phone', ಹೆಸರು: 'name' })).toEqual([
    'ignored',
    'ignored',
    'phone',
    'budget',
    'note',
    'note',
    'name',
  ]);
});
