import { MINUTE } from '../rules/ist';
import { driveLabel, isOldLocation, ordinal, turnExplanation } from '../rules/turns';

test('places are written as English ordinals', () => {
  expect([1, 2, 3, 4, 10, 11, 12, 13, 21, 22, 23, 101, 111, 112, 1013].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 10th 11th 12th 13th 21st 22nd 23rd 101st 111th 112th 1013th',
  );
});

test('a location is old from five minutes on', () => {
  expect([5 * MINUTE - 1, 5 * MINUTE].map((age) => isOldLocation(0, age))).toEqual([false, true]);
});

test('a straight-line drive is marked as approximate', () => {
  expect(driveLabel({ drive_minutes: 74, drive_approx: false })).toBe('74 min away');
  expect(driveLabel({ drive_minutes: 74, drive_approx: true })).toBe('approx. 74 min away');
  expect(driveLabel({ drive_minutes: 0, drive_approx: true })).toBe('at the site');
});

test.each([
  [
    { outcome: 'skipped', skip_reason: 'too_far', drive_minutes: 74 },
    'You were 74 min away. You kept your place.',
  ],
  [{ outcome: 'skipped', skip_reason: 'clash' }, 'You had a visit then. You kept your place.'],
  [{ outcome: 'skipped', skip_reason: 'busy' }, 'You were answering another offer. You kept your place.'],
  [{ outcome: 'expired', missed: true }, 'Not answered in time, so it counted as a miss.'],
  [{ outcome: 'expired', missed: false }, 'It ran out while our service was down, so it was not a miss.'],
  [{ outcome: 'expired', after_hours: true }, 'It ran out after your offer hours, so it was not a miss.'],
  [
    { outcome: 'skipped', skip_reason: 'off_hours' },
    'It came outside your offer hours. You kept your place.',
  ],
  [{ outcome: 'accepted', lead_fate: 'held' }, 'Locked to you.'],
  [{ outcome: 'accepted', lead_fate: 'closed' }, 'You accepted it. Operations has since closed it.'],
  [{ outcome: 'accepted', lead_fate: 'released' }, 'You accepted it. It has since gone back to the queue.'],
])('a turn like %j is explained', (turn, words) => {
  expect(turnExplanation(turn as never)).toBe(words);
});
