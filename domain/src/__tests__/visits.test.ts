import { HOUR, istInstant, later, MINUTE } from '../rules/ist';
import { toOfficeNumber } from '../rules/phone';
import { visitCalendar } from '../rules/visitCalendar';
import { isNightClock, remindUpTo } from '../rules/visits';

test('a visit at any time is due its reminder by day, from 2 to 14 hours ahead', () => {
  const quarters = (day, count) =>
    Array.from({ length: count }, (_, nth) => later(istInstant(day), nth * 15 * MINUTE));
  for (const start of quarters('2027-01-12', 96)) {
    const at = quarters('2027-01-11', 192).find((now) => remindUpTo(now) >= start);
    const hoursAhead = (Date.parse(start) - Date.parse(at)) / HOUR;
    expect(isNightClock(later(at, 5.5 * HOUR).slice(11, 16))).toBe(false);
    expect(hoursAhead).toBeGreaterThanOrEqual(2);
    expect(hoursAhead).toBeLessThanOrEqual(14);
  }
});

test('a calendar file folds long lines within 75 bytes, and gives an all-day visit as dates', () => {
  const name = `${'ಮಾದರಿ 🏠 '.repeat(9)}${'Sample '.repeat(20)}Heights`;
  const slot = { visit_slot_start: istInstant('2027-01-12'), visit_slot_end: istInstant('2027-01-13') };
  const file = visitCalendar(
    {
      ...slot,
      id: 'one',
      all_day: true,
      stage: 'locked',
      project: { name, locality: 'Hebbal', lat: 13, lng: 77 },
    },
    '2027-01-11T06:00:00.000Z',
  );
  for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  expect(file.replaceAll('\r\n ', '')).toContain(
    `DTSTART;VALUE=DATE:20270112\r\nDTEND;VALUE=DATE:20270113\r\nSUMMARY:Site visit: ${name}\r\n`,
  );
});

test.each([
  ['(080) 4567-0000', '+918045670000'],
  ['+91 98450 12345', '+919845012345'],
  ['1800 123 4567', '18001234567'],
  ['4567 0000', null],
])('the office number %s is dialled as %s', (typed, dialled) => expect(toOfficeNumber(typed)).toBe(dialled));
