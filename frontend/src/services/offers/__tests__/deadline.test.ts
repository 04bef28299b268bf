import { later, MINUTE } from '@rel/domain/rules/ist';
import { deadlineFrom, deadlineIn, msLeft } from '../deadline';

const SENT = '2027-01-06T08:00:00.000Z';
const copyAt = (ms) => ({ expires_at: later(SENT, MINUTE), server_time: later(SENT, ms) });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([5, -5])("the phone's clock being %d minutes off changes nothing", (minutes) => {
  jest.setSystemTime(new Date(later(SENT, minutes * MINUTE)));
  const deadline = deadlineFrom(copyAt(30_000), {});
  jest.advanceTimersByTime(12_000);
  expect(msLeft(deadline)).toBe(18_000);
});

test('it runs on while the phone sleeps, and when its clock is set back', () => {
  const deadline = deadlineIn(MINUTE);
  jest.setSystemTime(Date.now() + 20_000);
  expect(msLeft(deadline)).toBe(40_000);
  jest.setSystemTime(Date.now() - 10 * MINUTE);
  jest.advanceTimersByTime(25_000);
  expect(msLeft(deadline)).toBe(35_000);
});

test.each([
  ['takes half the trip off a first fetch', undefined, 2000, 49_000],
  ['shortens one that arrived late', 58_000, 200, 50_000],
  ['is not lengthened by a slow reply', 47_000, 4000, 47_000],
  ['is not lengthened by a repeated event', 20_000, undefined, 20_000],
  ['restores one that a jump of the clock cut short', 0, 200, 49_800],
])('a copy with 50 s left %s', (_name, cached, roundTripMs, expected) => {
  const known = { cached: cached === undefined ? undefined : deadlineIn(cached), roundTripMs };
  expect(msLeft(deadlineFrom(copyAt(10_000), known))).toBe(expected);
});
