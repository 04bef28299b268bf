import type { Statement } from '../api/payouts';
import { rupees } from './money';

/** From the amount down to what reached the bank, in lines that add up. */
export function statementFigures({
  amount,
  gst,
  tax_withheld,
  net,
}: Statement['totals']): [string, string][] {
  return [
    ['Amount', rupees(amount)],
    ['GST', `+ ${rupees(gst)}`],
    ['Tax withheld', `− ${rupees(tax_withheld)}`],
    ['Net paid', rupees(net)],
  ];
}

export function sumPayouts(
  payouts: { amount: number; total: number; tax_withheld: number }[],
): Statement['totals'] {
  const sum = (field: 'amount' | 'total' | 'tax_withheld'): number =>
    payouts.reduce((total, payout) => total + payout[field], 0);
  const [amount, total, tax_withheld] = [sum('amount'), sum('total'), sum('tax_withheld')];
  return { amount, gst: total - amount, tax_withheld, net: total - tax_withheld };
}
