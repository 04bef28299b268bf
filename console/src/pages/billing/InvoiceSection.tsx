import { Alert, Link } from '@mui/material';
import type { Invoice, Payee } from '@rel/domain/api/billing';
import { invoiceFigures, invoiceStatus, UNPAID_STATES } from '@rel/domain/rules/bookingStages';
import { formatIstDate } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { ActionButton } from '../../components/ActionButton';
import { BulletList } from '../../components/BulletList';
import { DescriptionList } from '../../components/DescriptionList';
import { Pill } from '../../components/Pill';
import { ErrorAlert } from '../../components/QueryState';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { Section } from '../../components/Page';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { payableWarnings, shortfall } from './payableWarnings';
import { CorrectPayoutButton, RecordPayoutButton } from './PayoutDialogs';

function payeeDetails({ name, pan, bank_ifsc, bank_account }: Payee): Record<string, string> {
  return { Payee: name, PAN: pan, IFSC: bank_ifsc, 'Account number': bank_account };
}

export function InvoiceSection({
  invoice,
  commission,
}: {
  invoice: Invoice;
  commission: number;
}): ReactElement {
  const { state } = invoice;
  const params = { id: invoice.id };
  const approve = useApiMutation('POST /ops/invoices/{id}/approve');
  const reject = useApiMutation('POST /ops/invoices/{id}/reject');
  const query = useApiQuery('GET /ops/invoices/{id}/payable', { params }, { enabled: state === 'approved' });
  const payable = state === 'approved' ? query.data : undefined;
  const runId = payable?.run_id;
  const warnings = payable ? payableWarnings(payable) : [];
  const short = state !== 'rejected' && shortfall({ ...invoice, commission });
  // Not a query: every read is logged, so none may happen without a click.
  const payee = useApiMutation('GET /ops/invoices/{id}/payee');
  const actions = (
    <>
      {state === 'submitted' && (
        <ActionButton
          label="Approve"
          variant="contained"
          successMessage="Invoice approved"
          run={() => approve.mutateAsync({ params })}
        />
      )}
      {state === 'approved' && (
        <>
          {payable && !runId && (
            <RecordPayoutButton invoice={invoice} suggestedToday={payable.suggested_tax} />
          )}
          {!payee.data && (
            <ActionButton
              label="Show bank details"
              successMessage="This look is logged"
              run={() => payee.mutateAsync({ params })}
            />
          )}
        </>
      )}
      {state === 'paid' && <CorrectPayoutButton invoice={invoice} />}
      {UNPAID_STATES.includes(state) && !runId && (
        <ReasonDialogButton
          label="Reject"
          successMessage="Invoice rejected"
          shownToAgent
          consequence="The booking stays open, and the agent can raise a new invoice."
          send={(body) => reject.mutateAsync({ params, body })}
        />
      )}
    </>
  );
  return (
    <Section title={`Invoice ${invoice.number}`} actions={actions}>
      {state === 'approved' && <ErrorAlert failure={query.error} onRetry={query.refetch} />}
      {short && <Alert severity="warning">This invoice is {short}.</Alert>}
      {warnings.length > 0 && (
        <Alert severity="warning">
          <BulletList items={warnings} />
        </Alert>
      )}
      {runId && (
        <Alert severity="info">
          It is in{' '}
          <Link component={RouterLink} to={`/payout-runs/${runId}`} color="inherit">
            an open payout run
          </Link>
          , so it cannot be paid or rejected on its own.
        </Alert>
      )}
      <DescriptionList
        items={{
          Status: <Pill {...invoiceStatus(invoice)} />,
          'Rejected because': invoice.reject_reason,
          Raised: formatIstDate(invoice.created_at),
          'GST number': invoice.gst_number,
          ...invoiceFigures(invoice),
          ...(state === 'approved' && payee.data && payeeDetails(payee.data)),
          PDF: (
            <Link href={invoice.pdf_url} target="_blank" rel="noreferrer">
              Open the invoice
            </Link>
          ),
        }}
      />
    </Section>
  );
}
