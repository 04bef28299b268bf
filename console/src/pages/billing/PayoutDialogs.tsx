import type { Invoice } from '@rel/domain/api/billing';
import { payoutSchema } from '@rel/domain/api/payouts';
import { useSubmission } from '@rel/domain/client/forms';
import { istDay } from '@rel/domain/rules/ist';
import { groupDigits, parseRupees, rupees } from '@rel/domain/rules/money';
import { day, optionalText, reasonEntry, typed } from '@rel/domain/schemas/fields';
import { invalid } from '@rel/domain/failure';
import type { ReactElement } from 'react';
import { type Control, useWatch, Watch } from 'react-hook-form';
import type { z } from 'zod';
import { CheckboxField } from '../../components/CheckboxField';
import { DescriptionList } from '../../components/DescriptionList';
import { DialogButton } from '../../components/DialogButton';
import { Field } from '../../components/Field';
import { FormDialog } from '../../components/FormDialog';

import { HiddenPhonesWarning } from '../../components/HiddenPhonesWarning';
import { useApiMutation, useApiQuery, useNow } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSnackbar } from '../../services/snackbar';

const payoutForm = payoutSchema.extend({
  tax_withheld: typed(parseRupees, 'Enter whole rupees, or 0'),
  paid_on: day,
  reason: optionalText(500),
});

interface PayoutFieldsProps {
  total: number;
  control: Control<z.input<typeof payoutForm>, unknown, z.output<typeof payoutForm>>;
  taxHint?: string;
  /** Asks whether one transfer paid several invoices. */
  referenceUsed: boolean;
}

function PayoutFields({ total, control, taxHint, referenceUsed }: PayoutFieldsProps): ReactElement {
  const [tax, shared] = useWatch({ control, name: ['tax_withheld', 'shared_transfer'] });
  const withheld = parseRupees(tax);
  const net = withheld !== null && withheld <= total ? rupees(total - withheld) : '–';
  return (
    <>
      <Field control={control} name="paid_on" label="Value date" type="date" />
      <Field control={control} name="tax_withheld" label="Tax withheld (₹)" helperText={taxHint} />
      <DescriptionList items={{ 'Invoice total': rupees(total), 'Net to transfer': <b>{net}</b> }} />
      <Field
        control={control}
        name="paid_ref"
        label="Payment reference"
        helperText="The bank's UTR. Record it once the transfer has cleared"
      />
      {(referenceUsed || shared) && (
        <CheckboxField
          control={control}
          name="shared_transfer"
          label="One transfer paid all of these invoices"
        />
      )}
    </>
  );
}

function RecordPayoutDialog({
  invoice,
  suggestedToday,
  onClose,
}: {
  invoice: Invoice;
  suggestedToday: number;
  onClose(): void;
}): ReactElement {
  const params = { id: invoice.id };
  const pay = useApiMutation('POST /ops/invoices/{id}/pay');
  const form = useSchemaForm(payoutForm, {
    paid_on: istDay(useNow()),
    tax_withheld: groupDigits(suggestedToday),
    paid_ref: '',
    reason: '',
    shared_transfer: false,
  });
  const { control } = form;
  const [valueDate, tax] = useWatch({ control, name: ['paid_on', 'tax_withheld'] });
  // A value date in the last financial year has that year's suggestion.
  const onValueDate = useApiQuery(
    'GET /ops/invoices/{id}/payable',
    { params, query: { paid_on: day.safeParse(valueDate).data } },
    { keepPrevious: true },
  );
  const suggested = onValueDate.data?.suggested_tax ?? suggestedToday;
  const submission = useSubmission(form, async ({ reason, ...payout }) => {
    const differs = payout.tax_withheld !== suggested;
    if (differs && !reason) throw invalid('reason', `Say why the tax is not ${rupees(suggested)}`);
    await pay.mutateAsync({ params, body: { ...payout, ...(differs && { reason }) } });
    showSnackbar('Payout recorded');
    onClose();
  });
  return (
    <FormDialog
      title="Record payout"
      submitLabel="Record payout"
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <PayoutFields
        total={invoice.total}
        control={control}
        taxHint={`${rupees(suggested)} is due, from what this PAN was paid in the financial year`}
        referenceUsed={pay.error?.code === 'REFERENCE_USED'}
      />
      {parseRupees(tax) !== suggested && (
        <Field control={control} name="reason" label="Reason for another tax" multiline />
      )}
    </FormDialog>
  );
}

function CorrectPayoutDialog({ invoice, onClose }: { invoice: Invoice; onClose(): void }): ReactElement {
  const correct = useApiMutation('PATCH /ops/invoices/{id}/payout');
  const form = useSchemaForm(payoutForm.extend(reasonEntry.shape), {
    paid_on: invoice.paid_on ?? '',
    tax_withheld: groupDigits(invoice.tax_withheld ?? 0),
    paid_ref: invoice.paid_ref ?? '',
    reason: '',
    shared_transfer: false,
  });
  const {
    control,
    formState: { dirtyFields, isDirty },
  } = form;
  const submission = useSubmission(form, async ({ paid_on, paid_ref, tax_withheld, ...rest }) => {
    // Only what was typed over, so that a colleague's correction of another field stands.
    const changes = {
      ...(dirtyFields.paid_on && { paid_on }),
      ...(dirtyFields.paid_ref && { paid_ref }),
      ...(dirtyFields.tax_withheld && { tax_withheld }),
    };
    await correct.mutateAsync({ params: { id: invoice.id }, body: { ...changes, ...rest } });
    showSnackbar('Payout corrected');
    onClose();
  });
  return (
    <FormDialog
      title="Correct payout"
      submitLabel="Save"
      submission={submission}
      dirty={isDirty}
      onClose={onClose}
    >
      <PayoutFields
        total={invoice.total}
        control={control}
        referenceUsed={correct.error?.code === 'REFERENCE_USED'}
      />
      <Field control={control} name="reason" label="Reason" helperText="The agent reads this" multiline />
      <Watch control={control} name="reason" render={(text) => <HiddenPhonesWarning text={text} />} />
    </FormDialog>
  );
}

export function CorrectPayoutButton({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <DialogButton label="Correct payout">
      {(onClose) => <CorrectPayoutDialog invoice={invoice} onClose={onClose} />}
    </DialogButton>
  );
}

export function RecordPayoutButton(props: { invoice: Invoice; suggestedToday: number }): ReactElement {
  return (
    <DialogButton label="Record payout" button={{ variant: 'contained' }}>
      {(onClose) => <RecordPayoutDialog {...props} onClose={onClose} />}
    </DialogButton>
  );
}
