import { Link } from '@mui/material';
import { type Invoice, type Payee, payoutSchema } from '@rel/domain/api/billing';
import { INVOICE_STATUS, invoiceFigures, UNPAID_STATES } from '@rel/domain/rules/bookingStages';
import { suggestWithholding } from '@rel/domain/rules/gst';
import { formatIstDate } from '@rel/domain/rules/ist';
import { groupDigits, parseRupees, rupees } from '@rel/domain/rules/money';
import { typed } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { DescriptionList } from '../../components/DescriptionList';
import { Pill } from '../../components/Pill';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { Section } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApi';

const payoutForm = payoutSchema.extend({ tax_withheld: typed(parseRupees, 'Enter whole rupees, or 0') });

interface PayoutProps {
  total: number;
  control: Control<z.input<typeof payoutForm>, unknown, z.output<typeof payoutForm>>;
}

function PayoutFields({ total, control }: PayoutProps): ReactElement {
  const withheld = parseRupees(useWatch({ control, name: 'tax_withheld' }));
  const net = withheld !== null && withheld <= total ? rupees(total - withheld) : '–';
  return (
    <>
      <Field
        control={control}
        name="tax_withheld"
        label="Tax withheld (₹)"
        helperText="2% of the amount before GST is suggested"
      />
      <DescriptionList items={{ 'Invoice total': rupees(total), 'Net to transfer': <b>{net}</b> }} />
      <Field
        control={control}
        name="paid_ref"
        label="Payment reference"
        helperText="The bank's UTR. Record it once the transfer has cleared: a payout is final"
      />
    </>
  );
}

function payeeDetails({ name, pan, bank_ifsc, bank_account }: Payee): Record<string, string> {
  return { Payee: name, PAN: pan, IFSC: bank_ifsc, 'Account number': bank_account };
}

export function InvoiceSection({ invoice }: { invoice: Invoice }): ReactElement {
  const { state } = invoice;
  const params = { id: invoice.id };
  const approve = useApiMutation('POST /ops/invoices/{id}/approve');
  const reject = useApiMutation('POST /ops/invoices/{id}/reject');
  const pay = useApiMutation('POST /ops/invoices/{id}/pay');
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
          <FormDialogButton
            label="Record payout"
            successMessage="Payout recorded"
            button={{ variant: 'contained' }}
            schema={payoutForm}
            defaults={{ paid_ref: '', tax_withheld: groupDigits(suggestWithholding(invoice.amount)) }}
            send={(body) => pay.mutateAsync({ params, body })}
          >
            {(control) => <PayoutFields total={invoice.total} control={control} />}
          </FormDialogButton>
          {!payee.data && (
            <ActionButton
              label="Show bank details"
              successMessage="This look is logged"
              run={() => payee.mutateAsync({ params })}
            />
          )}
        </>
      )}
      {UNPAID_STATES.includes(state) && (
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
      <DescriptionList
        items={{
          Status: <Pill {...INVOICE_STATUS[state]} />,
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
