import { toConfigurationType } from '../rules/configurations';
import { toE164 } from '../rules/phone';
import { instant, text } from '../schemas/fields';

test.each([
  ['08123456789', '+918123456789'],
  ['+91 81234 56789', '+918123456789'],
  ['918123456789', '+918123456789'],
  ['0091-81234-56789', '+918123456789'],
  ['\u202a+91\u00a081234\u00a056789\u202c', '+918123456789'],
  ['9123456789', '+919123456789'],
  ['011 2345 6789', null],
  ['81234', null],
  ['call 8123456789', null],
])('the phone "%s" is %p', (typed, number) => expect(toE164(typed)).toBe(number));

test.each([
  ['2BHK', '2 BHK'],
  ['2-bhk', '2 BHK'],
  ['2 Bedroom', '2 BHK'],
  [' 2.5 BHK ', '2.5 BHK'],
  ['1rk', '1 RK'],
  ['VILLAS', 'Villa'],
  ['2', null],
])('the configuration "%s" is %p', (typed, type) => expect(toConfigurationType(typed)).toBe(type));

test('text keeps scripts and emoji, and refuses what PostgreSQL cannot store', () => {
  expect(text(20).parse(' ಮನೆ घर 🏠 ')).toBe('ಮನೆ घर 🏠');
  for (const unstorable of ['a\0b', '🏠'.slice(0, 1), '   '])
    expect(text(20).safeParse(unstorable).success).toBe(false);
});

test('a time with an offset becomes UTC, and one without is refused', () => {
  expect(instant.parse('2027-02-01T00:00:00+05:30')).toBe('2027-01-31T18:30:00.000Z');
  for (const bad of ['2027-02-01T00:00:00', '2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z'])
    expect(instant.safeParse(bad).success).toBe(false);
});
