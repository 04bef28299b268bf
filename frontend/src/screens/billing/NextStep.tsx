import type { Booking } from '@rel/domain/api/billing';
import { currentInvoice, waitingFor } from '@rel/domain/rules/bookingStages';
import { formatIstDate, istDay } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { useNow } from '../../hooks/useApi';

const WAITING = {
  developer: 'Waiting for the developer and the buyer to sign the agreement.',
  agent: 'Waiting for you to raise the invoice.',
  operations: 'Waiting for operations to approve your invoice.',
  finance: 'Waiting for finance to pay your invoice.',
};

function expectation(booking: Booking, late: boolean): string {
  const { expected_on, expected_reason } = booking;
  if (!expected_on) return 'Operations has not yet set a date for the payment.';
  const day = formatIstDate(expected_on);
  if (!expected_reason && !currentInvoice(booking))
    return `If it were invoiced today, payment would be expected by ${day}.`;
  return `Payment ${late ? 'was' : 'is'} expected by ${day}${expected_reason ? `: ${expected_reason}` : '.'}`;
}

/** Whom an unpaid booking waits for, and when its payment is expected. */
export function NextStep({ booking }: { booking: Booking }): ReactElement | null {
  const today = istDay(useNow());
  const { expected_on } = booking;
  const party = waitingFor(booking);
  if (!party) return null;
  const late = Boolean(expected_on && expected_on < today);
  return (
    <Callout
      tone={late ? 'warning' : 'primary'}
      icon="clock-outline"
      text={`${WAITING[party]} ${expectation(booking, late)}`}
    />
  );
}
