import { divideRounded, groupDigits } from './money';
import { code } from '../schemas/fields';

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const GSTIN = /^(?:0[1-9]|[12]\d|3[0-8]|97)[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/;
const GST_PCT = 18;

/** The fifteenth character of a GST number, from its first fourteen: Luhn's rule in base 36. */
export function gstinCheckCharacter(body: string): string {
  const base = ALPHABET.length;
  const sum = [...body].reduce((total, character, index) => {
    const weighted = ALPHABET.indexOf(character) * (index % 2 ? 2 : 1);
    return total + Math.floor(weighted / base) + (weighted % base);
  }, 0);
  return ALPHABET.charAt((base - (sum % base)) % base);
}

export const gstin = code(
  GSTIN,
  'A GST number has 15 characters: a state code, the PAN and three more',
).refine(
  (value) => value.endsWith(gstinCheckCharacter(value.slice(0, -1))),
  'This GST number has a typing mistake: its last character does not match the rest',
);

export function panInGstin(gstNumber: string): string {
  return gstNumber.slice(2, 12);
}

export interface TaxLine {
  name: 'CGST' | 'SGST' | 'IGST';
  pct: number;
  paise: number;
}

function taxLines(amount: number, gstNumber: string | null, projectStateCode: string): TaxLine[] {
  if (!gstNumber) return [];
  const names = gstNumber.startsWith(projectStateCode) ? (['CGST', 'SGST'] as const) : (['IGST'] as const);
  const pct = GST_PCT / names.length;
  return names.map((name) => ({ name, pct, paise: amount * pct }));
}

/** The tax on an amount to the paisa, and the total to the nearest rupee. */
export function addGst(
  amount: number,
  gstNumber: string | null,
  projectStateCode: string,
): { taxes: TaxLine[]; total: number } {
  const taxes = taxLines(amount, gstNumber, projectStateCode);
  const paise = taxes.reduce((sum, line) => sum + line.paise, amount * 100);
  return { taxes, total: divideRounded(BigInt(paise), 100n) };
}

/** 630045 → "₹6,300.45" */
export function paiseInRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '−' : ''}₹${groupDigits(Number(digits.slice(0, -2)))}.${digits.slice(-2)}`;
}
