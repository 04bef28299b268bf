import { addDays, DAY, type Instant, istDay, istInstant, istWeekday, later, millis } from './ist';

/** In IST, with Sunday as 0. Hours that end at or before their start run into the next day. */
export interface OfferHours {
  days: number[];
  from: string;
  to: string;
}

export interface OfferPeriod {
  start: string;
  end: string;
}

/** One for each chosen day, from yesterday to a week ahead. */
function periodsAround({ days, from, to }: OfferHours, at: Instant): OfferPeriod[] {
  const [today, weekday] = [istDay(at), istWeekday(at)];
  return [-1, 0, 1, 2, 3, 4, 5, 6, 7]
    .filter((offset) => days.includes((weekday + offset + 7) % 7))
    .map((offset) => addDays(today, offset))
    .map((day) => ({ start: istInstant(day, from), end: later(istInstant(day, to), to > from ? 0 : DAY) }));
}

/** The unbroken stretch of offer hours that `at` is in, as far as a week ahead. Its end is not part of it. */
export function offerPeriodAt(hours: OfferHours, at: Instant): OfferPeriod | undefined {
  const joined: OfferPeriod[] = [];
  for (const period of periodsAround(hours, at)) {
    const last = joined[joined.length - 1];
    if (last?.end === period.start) last.end = period.end;
    else joined.push(period);
  }
  return joined.find(({ start, end }) => millis(start) <= millis(at) && millis(at) < millis(end));
}

/** Always true for an agent who chose no hours. */
export function withinOfferHours(hours: OfferHours | null, at: Instant): boolean {
  return !hours || Boolean(offerPeriodAt(hours, at));
}

/** The first start after `at`. */
export function nextOfferHoursStart(hours: OfferHours, at: Instant): string {
  const next = periodsAround(hours, at).find(({ start }) => millis(start) > millis(at));
  if (!next) throw new RangeError('Offer hours need at least one day');
  return next.start;
}
