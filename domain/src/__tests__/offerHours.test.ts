import { istInstant } from '../rules/ist';
import { nextOfferHoursStart, offerPeriodAt, withinOfferHours } from '../rules/offerHours';

/** 10 January 2027 is a Sunday. */
const at = (day, clock) => istInstant(`2027-01-${day}`, clock);
const OFFICE = { days: [1, 2, 3, 4, 5], from: '09:00', to: '19:00' };
const SATURDAY_NIGHT = { days: [6], from: '22:00', to: '02:00' };
const WEEKEND = { days: [0, 6], from: '00:00', to: '00:00' };

test.each([
  [OFFICE, 11, '08:59', false, at(11, '09:00')],
  [OFFICE, 11, '09:00', true, at(12, '09:00')],
  [OFFICE, 11, '18:59', true, at(12, '09:00')],
  [OFFICE, 15, '19:00', false, at(18, '09:00')],
  [OFFICE, 10, '12:00', false, at(11, '09:00')],
  [SATURDAY_NIGHT, 16, '01:00', false, at(16, '22:00')],
  [SATURDAY_NIGHT, 16, '22:00', true, at(23, '22:00')],
  [SATURDAY_NIGHT, 17, '01:59', true, at(23, '22:00')],
  [SATURDAY_NIGHT, 17, '02:00', false, at(23, '22:00')],
  [WEEKEND, 16, '00:00', true, at(17, '00:00')],
  [WEEKEND, 18, '00:00', false, at(23, '00:00')],
])('%j on the %ith at %s', (hours, day, clock, within, next) => {
  expect(withinOfferHours(hours, at(day, clock))).toBe(within);
  expect(nextOfferHoursStart(hours, at(day, clock))).toBe(next);
});

test('an agent who chose no hours is always within them', () => {
  expect(withinOfferHours(null, at(10, '03:00'))).toBe(true);
});

test('whole days in a row are one stretch, with no break at midnight', () => {
  expect(offerPeriodAt(WEEKEND, at(17, '00:00'))).toEqual({ start: at(16, '00:00'), end: at(18, '00:00') });
});
