import { CRORE, LAKH, MAX_RUPEES, parseRupees } from '@rel/domain/rules/money';

export const PRICE_UNITS = ['Lakh', 'Crore'] as const;

export interface TypedPrice {
  text: string;
  unit: (typeof PRICE_UNITS)[number];
}

export function toTypedPrice(amount: number | undefined, unitIfBlank: TypedPrice['unit']): TypedPrice {
  if (amount === undefined) return { text: '', unit: unitIfBlank };
  return amount < CRORE
    ? { text: String(amount / LAKH), unit: 'Lakh' }
    : { text: String(amount / CRORE), unit: 'Crore' };
}

/** A price that is written out, as "85,00,000" or "1.2 Cr" is, wins over the chosen unit. */
export function readPrice({ text, unit }: TypedPrice): { amount?: number; error?: string } {
  // A keypad lets "85." and ".5" through on the way to a number.
  const typed = text.trim().replace(/^\./, '0.').replace(/\.$/, '');
  if (!typed) return {};
  const written = parseRupees(typed);
  const amount = written !== null && written >= LAKH ? written : (parseRupees(typed + unit) ?? written);
  if (amount === null) return { error: 'Use a number, such as 85 or 1.25' };
  return amount > MAX_RUPEES ? { error: 'Use at most ₹1,000 crore' } : { amount };
}
