import type { Invoice } from '@rel/domain/api/billing';
import { INVOICE_STATUS, invoiceFigures } from '@rel/domain/rules/bookingStages';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { DetailRow } from '../../components/common/DetailRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { navigate } = useAppNavigation();
  const view = { label: 'View PDF', onPress: () => navigate('InvoicePdf', { id: invoice.id }) };
  if (invoice.state === 'rejected') {
    const text = `Invoice ${invoice.number} was rejected: ${invoice.reject_reason}`;
    return <Callout tone="warning" icon="file-cancel-outline" text={text} action={view} />;
  }
  return (
    <>
      <DetailRow label={`Invoice ${invoice.number}`}>{INVOICE_STATUS[invoice.state].label}</DetailRow>
      {Object.entries(invoiceFigures(invoice)).map(([label, value]) => (
        <DetailRow key={label} label={label}>
          {value}
        </DetailRow>
      ))}
      <Button mode="outlined" icon="file-pdf-box" {...view} />
    </>
  );
}
