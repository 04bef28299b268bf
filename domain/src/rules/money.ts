export const AGENT_SHARE_PCT = 70;
export const LAKH = 100_000;
export const CRORE = 100 * LAKH;
/** ₹1,000 crore: the most that any price, budget or amount may be. */
export const MAX_RUPEES = 1000 * CRORE;

const BASIS_POINTS = 10_000n;

/** Halves round up. BigInt, because price × rate × share passes 2^53. */
export function divideRounded(numerator: bigint, denominator: bigint): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

export function toBasisPoints(percent: number): number {
  return Math.round(percent * 100);
}

function agentShare(twiceThePrice: number, commissionBp: number, step: number): number {
  const numerator = BigInt(twiceThePrice) * BigInt(commissionBp) * BigInt(AGENT_SHARE_PCT);
  return divideRounded(numerator, 2n * BASIS_POINTS * 100n * BigInt(step)) * step;
}

/** Midpoint × commission × the agent's share, to the nearest ₹100. */
export function estimateEarning(
  prices: { price_min: number; price_max: number },
  commissionBp: number,
): number {
  return agentShare(prices.price_min + prices.price_max, commissionBp, 100);
}

/** Unit value × commission × the agent's share, to the nearest rupee. */
export function computeCommission(unitValue: number, commissionBp: number): number {
  return agentShare(2 * unitValue, commissionBp, 1);
}

/** 1234567 → "12,34,567". Written out because Hermes's Intl differs from phone to phone. */
export function groupDigits(whole: number): string {
  return String(whole).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

export function rupees(amount: number): string {
  return `₹${groupDigits(amount)}`;
}

/** "₹70,000", "₹85 L", "₹1.25 Cr": rounded to two decimals, so not for amounts that are owed. */
export function rupeesShort(amount: number): string {
  if (amount < LAKH) return rupees(amount);
  const lakhs = Math.round(amount / (LAKH / 100)) / 100;
  return lakhs < 100 ? `₹${lakhs} L` : `₹${Math.round(amount / LAKH) / 100} Cr`;
}

/** The short form only where it loses nothing, for a sum that someone may check. */
export function rupeesExact(amount: number): string {
  const short = rupeesShort(amount);
  return parseRupees(short) === amount ? short : rupees(amount);
}

export function rupeesRange(min: number, max: number): string {
  const [from, to] = [rupeesShort(min), rupeesShort(max)];
  return from === to ? from : `${from} – ${to}`;
}

const TYPED_AMOUNT =
  /^(?:₹|rs\.?|inr)?(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?(?:(l|lacs?|lakhs?)|(cr|crs|crores?))?\.?(?:\/-)?$/;

/** Reads "70,000", "₹ 85,00,000", "74.82 lakh" or "1.25 Cr". Null unless it is whole rupees. */
export function parseRupees(typed: string): number | null {
  const match = TYPED_AMOUNT.exec(typed.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, whole = '', fraction = '', lakh, crore] = match;
  // "70.000" is seventy thousand to some people and seventy to others.
  if (!lakh && !crore && fraction.length > 2) return null;
  const unit = crore ? CRORE : lakh ? LAKH : 1;
  const scaled = BigInt(whole.replace(/,/g, '') + fraction) * BigInt(unit);
  const scale = BigInt(`1${'0'.repeat(fraction.length)}`);
  return scaled % scale === 0n ? Number(scaled / scale) : null;
}
