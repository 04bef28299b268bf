export const FUNNEL_STEPS = [
  'enquiries',
  'qualified',
  'visits_booked',
  'accepted',
  'done',
  'confirmed',
  'bookings',
] as const;
export type FunnelStep = (typeof FUNNEL_STEPS)[number];

export const FUNNEL_LABELS: Record<FunnelStep, string> = {
  enquiries: 'Enquiries',
  qualified: 'Qualified',
  visits_booked: 'Visits booked',
  accepted: 'Accepted',
  done: 'Done',
  confirmed: 'Confirmed',
  bookings: 'Bookings',
};

export const DEFAULT_PERIOD_DAYS = 30;

/** Such as "12.5%", or a dash for a share of nothing. */
export function formatShare(part: number, whole: number): string {
  return whole ? `${Number(((100 * part) / whole).toFixed(1))}%` : '–';
}
