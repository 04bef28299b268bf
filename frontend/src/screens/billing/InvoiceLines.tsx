import type { Invoice } from '@rel/domain/api/billing';
import { invoiceFigures, invoiceStatus } from '@rel/domain/rules/bookingStages';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { DetailRow } from '../../components/common/DetailRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { WithdrawInvoice } from './WithdrawInvoice';

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { navigate } = useAppNavigation();
  const view = { label: 'View PDF', onPress: () => navigate('InvoicePdf', { id: invoice.id }) };
  if (invoice.state === 'rejected') {
    const text = invoice.withdrawn
      ? `You withdrew invoice ${invoice.number}`
      : `Invoice ${invoice.number} was rejected: ${invoice.reject_reason}`;
    return (
      <Callout
        tone={invoice.withdrawn ? 'neutral' : 'warning'}
        icon="file-cancel-outline"
        text={text}
        action={view}
      />
    );
  }
  return (
    <>
      <DetailRow label={`Invoice ${invoice.number}`}>{invoiceStatus(invoice).label}</DetailRow>
      {Object.entries(invoiceFigures(invoice)).map(([label, value]) => (
        <DetailRow key={label} label={label}>
          {value}
        </DetailRow>
      ))}
      <Button mode="outlined" icon="file-pdf-box" {...view} />
      {invoice.state === 'submitted' && <WithdrawInvoice invoice={invoice} />}
    </>
  );
}
