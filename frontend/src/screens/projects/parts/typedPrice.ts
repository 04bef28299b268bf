import { CRORE, LAKH, MAX_RUPEES, parseRupees } from '@rel/domain/rules/money';

export const PRICE_UNITS = ['Lakh', 'Crore'] as const;
type PriceUnit = (typeof PRICE_UNITS)[number];

/** No home costs 9 lakh, and few cost 10 crore. */
const LAKHS_FROM = 10;

export interface TypedPrice {
  text: string;
  /** Absent until one is chosen, and till then it follows the number. */
  unit?: PriceUnit;
}

/** "60" means lakh and "1.2" means crore, as they do in speech. */
export function unitOf({ text, unit }: TypedPrice): PriceUnit {
  return unit ?? (Number(text) > 0 && Number(text) < LAKHS_FROM ? 'Crore' : 'Lakh');
}

export function toTypedPrice(amount: number | undefined): TypedPrice {
  if (amount === undefined) return { text: '' };
  const unit = amount < CRORE ? 'Lakh' : 'Crore';
  const text = String(amount / (unit === 'Lakh' ? LAKH : CRORE));
  return unitOf({ text }) === unit ? { text } : { text, unit };
}

/** A price that is written out, as "85,00,000" or "1.2 Cr" is, wins over the unit. */
export function readPrice(price: TypedPrice): { amount?: number; error?: string } {
  // A keypad lets "85." and ".5" through on the way to a number.
  const typed = price.text.trim().replace(/^\./, '0.').replace(/\.$/, '');
  if (!typed) return {};
  const written = parseRupees(typed);
  const amount =
    written !== null && written >= LAKH ? written : (parseRupees(typed + unitOf(price)) ?? written);
  if (amount === null) return { error: 'Use a number, such as 85 or 1.25' };
  return amount > MAX_RUPEES ? { error: 'Use at most ₹1,000 crore' } : { amount };
}
