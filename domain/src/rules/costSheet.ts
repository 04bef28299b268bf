/** What a home costs its buyer in all. Each line is rounded to the rupee, and the total is their sum. */
import type { CostRates, CostSheet, CostTerms } from '../schemas/costSheet';
import { formatIstDate } from './ist';
import { divideRounded, rupees, rupeesRange, toBasisPoints } from './money';
import { countOf } from './text';

export const GST_BASES = ['under_construction', 'affordable', 'completed', 'land'] as const;
export const LONGEST_LOAN_YEARS = 30;

const SQM_PER_SQFT = 0.09290304;
/** A yearly rate in basis points, over this, is the monthly rate. */
const MONTHLY_BASIS = 120_000n;

interface Home {
  type: string;
  label: string;
  carpet_sqft: number;
  /** The project has its completion or occupancy certificate. */
  completed: boolean;
}

function share(amount: number, percent: number): number {
  return divideRounded(BigInt(amount) * BigInt(toBasisPoints(percent)), 10_000n);
}

/** The instalment of a reducing-balance loan, worked out as one exact fraction. */
export function monthlyInstalment(loan: number, yearlyPct: number, months: number): number {
  const rate = BigInt(toBasisPoints(yearlyPct));
  if (!rate) return divideRounded(BigInt(loan), BigInt(months));
  // A loop, because Babel may turn ** into Math.pow, which refuses a BigInt.
  let [grown, base] = [1n, 1n];
  for (let month = 0; month < months; month++)
    [grown, base] = [grown * (MONTHLY_BASIS + rate), base * MONTHLY_BASIS];
  return divideRounded(BigInt(loan) * rate * grown, MONTHLY_BASIS * (grown - base));
}

function stampDutyPct({ type }: Home, price: number, rates: CostRates): number {
  const isFlat = type !== 'Plot' && type !== 'Villa';
  const slab = isFlat ? rates.flat_slabs.find(({ up_to }) => price <= up_to) : undefined;
  return slab?.pct ?? rates.stamp_duty_pct;
}

function gstBasis(home: Home, terms: CostTerms, rates: CostRates): CostSheet['gst_basis'] {
  if (home.type === 'Plot') return 'land';
  if (home.completed) return 'completed';
  // The limit is on all that the developer charges, parking and amenities included.
  const affordable =
    terms.price + terms.other_charges <= rates.affordable_price_max &&
    home.carpet_sqft * SQM_PER_SQFT <= rates.affordable_carpet_sqm;
  return affordable ? 'affordable' : 'under_construction';
}

export function computeCostSheet(home: Home, terms: CostTerms, rates: CostRates): CostSheet {
  const { price, other_charges, down_payment_pct, loan_rate_pct, loan_years } = terms;
  const stamp_duty_pct = stampDutyPct(home, price, rates);
  const stamp_duty = share(price, stamp_duty_pct);
  const cess_and_surcharge = share(stamp_duty, rates.cess_pct + rates.surcharge_pct);
  const registration = share(price, rates.registration_pct);
  const gst_basis = gstBasis(home, terms, rates);
  const gst_pct = {
    under_construction: rates.gst_pct,
    affordable: rates.affordable_gst_pct,
    completed: 0,
    land: 0,
  }[gst_basis];
  const gst = share(price, gst_pct);
  const total = price + stamp_duty + cess_and_surcharge + registration + gst + other_charges;
  const loan = price - share(price, down_payment_pct);
  return {
    label: home.label,
    carpet_sqft: home.carpet_sqft,
    rates_as_of: rates.as_of,
    price,
    stamp_duty_pct,
    stamp_duty,
    cess_and_surcharge,
    registration_pct: rates.registration_pct,
    registration,
    gst_basis,
    gst_pct,
    gst,
    other_charges,
    total,
    down_payment_pct,
    loan,
    own_funds: total - loan,
    loan_rate_pct,
    loan_years,
    emi: monthlyInstalment(loan, loan_rate_pct, 12 * loan_years),
  };
}

/** Catches a slip such as crore for lakh before a buyer sees it. */
export function implausibleTerms(
  unit: { price_min: number; price_max: number },
  { price, other_charges }: Pick<CostTerms, 'price' | 'other_charges'>,
): { field: 'price' | 'other_charges'; message: string } | undefined {
  if (2 * price < unit.price_min || price > 2 * unit.price_max)
    return {
      field: 'price',
      message: `This is far from the listed ${rupeesRange(unit.price_min, unit.price_max)}`,
    };
  if (2 * other_charges > price) return { field: 'other_charges', message: 'This is over half the price' };
  return undefined;
}

export interface CostLine {
  label: string;
  value: string;
  /** The figure that its section leads up to. */
  result?: true;
}

function gstLine({ gst_basis, gst_pct, gst }: CostSheet): CostLine {
  if (gst_basis === 'land') return { label: 'GST', value: 'None on a plot' };
  if (gst_basis === 'completed') return { label: 'GST', value: 'None once completed' };
  const why = gst_basis === 'affordable' ? 'affordable home' : 'under construction';
  return { label: `GST, ${gst_pct}% (${why})`, value: rupees(gst) };
}

/** The sheet in words, the same in the app, on the buyer's page and in shared text. */
export function costSections(sheet: CostSheet): [costs: CostLine[], loan: CostLine[]] {
  const costs: CostLine[] = [
    { label: 'Price', value: rupees(sheet.price) },
    { label: `Stamp duty, ${sheet.stamp_duty_pct}%`, value: rupees(sheet.stamp_duty) },
    { label: 'Cess and surcharge', value: rupees(sheet.cess_and_surcharge) },
    { label: `Registration, ${sheet.registration_pct}%`, value: rupees(sheet.registration) },
    gstLine(sheet),
    { label: 'Other charges', value: sheet.other_charges ? rupees(sheet.other_charges) : 'Not included' },
    { label: 'All-in total', value: rupees(sheet.total), result: true },
  ];
  const loan: CostLine[] = [
    { label: `${sheet.down_payment_pct}% down, with taxes and charges`, value: rupees(sheet.own_funds) },
    {
      label: `Loan at ${sheet.loan_rate_pct}% for ${countOf(sheet.loan_years, 'year')}`,
      value: rupees(sheet.loan),
    },
    { label: 'Monthly EMI', value: rupees(sheet.emi), result: true },
  ];
  return [costs, sheet.loan ? loan : []];
}

export function costDisclaimer({ rates_as_of }: CostSheet): string {
  return `An estimate, not a quote. Rates as of ${formatIstDate(rates_as_of)}. Duty and registration are due on the guidance value if that is higher.`;
}
