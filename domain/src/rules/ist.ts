/** Days and months are India's, whatever zone the phone or server is in. IST has no daylight saving. */
export type Instant = string | number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const IST_OFFSET = 5.5 * HOUR;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function millis(at: Instant): number {
  return new Date(at).getTime();
}

export function later(at: Instant, ms: number): string {
  return new Date(millis(at) + ms).toISOString();
}

/** "2027-01-31" */
export function istDay(at: Instant): string {
  return later(at, IST_OFFSET).slice(0, 10);
}

/** "2027-01" */
export function istMonth(at: Instant): string {
  return istDay(at).slice(0, 7);
}

/** 0 for Sunday. */
export function istWeekday(at: Instant): number {
  return new Date(millis(at) + IST_OFFSET).getUTCDay();
}

/** "14:30" */
export function istClock(at: Instant): string {
  return later(at, IST_OFFSET).slice(11, 16);
}

/** The instant at which a clock in India shows `clock` on `day`. */
export function istInstant(day: string, clock = '00:00'): string {
  return later(`${day}T${clock}:00Z`, -IST_OFFSET);
}

export function addDays(day: string, days: number): string {
  return later(day, days * DAY).slice(0, 10);
}

export function daysBetween(fromDay: string, toDay: string): number {
  return (millis(toDay) - millis(fromDay)) / DAY;
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

/** "Dec 2028", from a month or a day. */
export function formatIstMonth(month: string): string {
  return `${MONTH_NAMES[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;
}

/** "6 Jan 2027" */
export function formatIstDate(at: Instant): string {
  const day = istDay(at);
  return `${Number(day.slice(8))} ${formatIstMonth(day)}`;
}

/** "Today", "Tomorrow", "Sat 9 Jan", with the year only when it is another. */
export function formatIstDay(at: Instant, now: Instant): string {
  const [day, today] = [istDay(at), istDay(now)];
  const date = formatIstDate(at).replace(` ${today.slice(0, 4)}`, '');
  return NEAR_DAYS[daysBetween(today, day)] ?? `${WEEKDAY_NAMES[istWeekday(at)]} ${date}`;
}

/** "11 am", "2:30 pm" */
export function formatIstTime(at: Instant): string {
  const clock = istClock(at);
  const hour = Number(clock.slice(0, 2));
  const minutes = clock.endsWith(':00') ? '' : clock.slice(2);
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "Tomorrow, 11 am" */
export function formatIstDateTime(at: Instant, now: Instant): string {
  return `${formatIstDay(at, now)}, ${formatIstTime(at)}`;
}

/** "Tomorrow, 11 am – 12 pm", or only the day for a slot that fills it. */
export function formatSlot(
  slot: { visit_slot_start: string; visit_slot_end: string; all_day?: boolean },
  now: Instant,
): string {
  const { visit_slot_start: start, visit_slot_end: end } = slot;
  if (slot.all_day) return formatIstDay(start, now);
  return `${formatIstDateTime(start, now)} – ${formatIstTime(end)}`;
}

/** "just now", "12 min ago", "3 h ago", "2 days ago" */
export function formatAge(at: Instant, now: Instant): string {
  const age = millis(now) - millis(at);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}
