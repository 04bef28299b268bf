import { formatIstTime, istInstant } from '@rel/domain/rules/ist';
import type { OfferHours } from '@rel/domain/rules/offerHours';

export const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Monday first, so that the weekend stays together. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** "2:30 pm", from "14:30". */
export function formatClock(clock: string): string {
  return formatIstTime(istInstant('2000-01-01', clock));
}

function formatDays(days: number[]): string {
  const chosen = WEEK.filter((day) => days.includes(day));
  if (chosen.length === WEEK.length) return 'Every day';
  const names = chosen.map((day) => DAY_NAMES[day]);
  const unbroken = chosen.length > 2 && WEEK.join().includes(chosen.join());
  return unbroken ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** "Mon–Sat, 9 am – 7 pm" */
export function formatOfferHours(hours: OfferHours | null): string {
  return hours
    ? `${formatDays(hours.days)}, ${formatClock(hours.from)} – ${formatClock(hours.to)}`
    : 'Any time';
}
