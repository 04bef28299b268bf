import type { Invoice } from '@rel/domain/api/billing';
import { INVOICE_STATUS, invoiceFigures } from '@rel/domain/rules/bookingStages';
import type { ReactElement } from 'react';
import { Action } from '../../components/common/Action';
import { Callout } from '../../components/common/Callout';
import { Fact } from '../../components/common/Fact';
import { useGoTo } from '../../hooks/useGoTo';

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { navigate } = useGoTo();
  const view = { label: 'View PDF', onPress: () => navigate('InvoicePdf', { id: invoice.id }) };
  if (invoice.state === 'rejected') {
    const text = `Invoice ${invoice.number} was rejected: ${invoice.reject_reason}`;
    return <Callout tone="warning" icon="file-cancel-outline" text={text} action={view} />;
  }
  return (
    <>
      <Fact label={`Invoice ${invoice.number}`}>{INVOICE_STATUS[invoice.state].label}</Fact>
      {Object.entries(invoiceFigures(invoice)).map(([label, value]) => (
        <Fact key={label} label={label}>
          {value}
        </Fact>
      ))}
      <Action mode="outlined" icon="file-pdf-box" {...view} />
    </>
  );
}
