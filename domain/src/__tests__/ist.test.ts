import { addMonths, formatAge, istInstant, istMonth, formatSlot } from '../rules/ist';

const slot = (day, from, to, toDay = day) => ({
  visit_slot_start: istInstant(day, from),
  visit_slot_end: istInstant(toDay, to),
});
const LATE_EVENING = istInstant('2027-01-06', '23:50');

test('February begins at 31 January 18:30 UTC', () => {
  expect([istMonth('2027-01-31T18:29:59.999Z'), istMonth('2027-01-31T18:30:00Z')]).toEqual([
    '2027-01',
    '2027-02',
  ]);
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test.each([
  [slot('2027-01-07', '11:00', '12:00'), 'Tomorrow, 11 am – 12 pm'],
  [slot('2027-01-07', '00:15', '01:00'), 'Tomorrow, 12:15 am – 1 am'],
  [slot('2027-01-06', '14:30', '15:30'), 'Today, 2:30 pm – 3:30 pm'],
  [{ ...slot('2027-01-09', '00:00', '00:00', '2027-01-10'), all_day: true }, 'Sat 9 Jan'],
  [slot('2026-12-30', '09:00', '10:00'), 'Wed 30 Dec 2026, 9 am – 10 am'],
])('a slot in words: %#', (times, words) => expect(formatSlot(times, LATE_EVENING)).toBe(words));

test('ages in words', () => {
  const ages = ['23:50', '23:38', '20:00'].map((clock) =>
    formatAge(istInstant('2027-01-06', clock), LATE_EVENING),
  );
  expect(ages).toEqual(['just now', '12 min ago', '3 h ago']);
});
