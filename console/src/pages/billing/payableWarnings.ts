import type { Payable, PayeeChecks } from '@rel/domain/api/payouts';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { countOf } from '@rel/domain/rules/text';

function detailWarnings(
  detail: string,
  { shared_with, names, changed_at }: PayeeChecks['account'],
): (string | false | null)[] {
  return [
    shared_with > 0 &&
      `The ${detail} is shared with ${countOf(shared_with, 'other agent')}: ${names.join(', ')}${shared_with > names.length ? '…' : ''}`,
    changed_at && `The agent changed their ${detail} on ${formatIstDate(changed_at)}`,
  ];
}

/** What finance should look into before they pay. */
export function payableWarnings({ checks, failed_before, net }: Payable): string[] {
  return [
    !checks.pan.valid && 'The PAN cannot be a real one',
    ...detailWarnings('PAN', checks.pan),
    ...detailWarnings('account', checks.account),
    failed_before && 'An earlier transfer failed',
    net === 0 && 'Tax takes all of it, so record it on its own',
  ].filter((warning) => typeof warning === 'string');
}

export function shortfall({ amount, commission }: Pick<Payable, 'amount' | 'commission'>): string | null {
  return amount < commission ? `${rupees(commission - amount)} less than the commission` : null;
}
