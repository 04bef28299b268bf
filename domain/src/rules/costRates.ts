import type { CostRates } from '../schemas/costSheet';
import { formatIstDate } from './ist';
import { rupeesExact } from './money';

export const COST_RATE_LABELS: Record<keyof CostRates, string> = {
  as_of: 'Rates as of',
  stamp_duty_pct: 'Stamp duty',
  flat_slabs: 'Lower duty on flats',
  cess_pct: 'Cess on the duty',
  surcharge_pct: 'Surcharge on the duty',
  registration_pct: 'Registration fee',
  gst_pct: 'GST under construction',
  affordable_gst_pct: 'GST on an affordable home',
  affordable_price_max: 'Affordable up to this price',
  affordable_carpet_sqm: 'Affordable up to this carpet area',
  loan_rate_pct: 'Usual loan interest',
};
export const COST_RATE_FIELDS = Object.keys(COST_RATE_LABELS) as (keyof CostRates)[];

export function formatCostRate(rates: CostRates, field: keyof CostRates): string {
  switch (field) {
    case 'as_of':
      return formatIstDate(rates.as_of);
    case 'flat_slabs':
      return (
        rates.flat_slabs.map(({ up_to, pct }) => `${pct}% up to ${rupeesExact(up_to)}`).join(', ') || 'None'
      );
    case 'affordable_price_max':
      return rupeesExact(rates[field]);
    case 'affordable_carpet_sqm':
      return `${rates[field]} sq m`;
    default:
      return `${rates[field]}%`;
  }
}
