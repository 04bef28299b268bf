import { type Booking, invoiceRequest, overCommission } from '@rel/domain/api/billing';
import { invoiceBlocker } from '@rel/domain/rules/bookingStages';
import { useSubmission } from '@rel/domain/client/forms';
import { groupDigits } from '@rel/domain/rules/money';
import { typedAmount } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Callout, ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { ControlledField } from '../../components/common/ControlledField';
import { DetailRow } from '../../components/common/DetailRow';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { showSnackbar } from '../../stores/snackbar';
import { Commission } from './Commission';

function Form({ booking, onRaised }: { booking: Booking; onRaised(): void }): ReactElement {
  const { id, commission, project, invoices } = booking;
  const me = useMe().data;
  const schema = invoiceRequest.extend({
    amount: typedAmount.refine((amount) => amount <= commission, overCommission(commission)),
  });
  const form = useSchemaForm(schema, {
    amount: groupDigits(commission),
    gst_number: invoices[0]?.gst_number ?? '',
    address: invoices[0]?.address ?? '',
  });
  const raise = useApiMutation('POST /bookings/{id}/invoices');
  const { submit, busy, failure } = useSubmission(form, async ({ address, ...body }) => {
    const { number } = await raise.mutateAsync({
      params: { id },
      body: { ...body, address: body.gst_number && address },
    });
    showSnackbar(`Invoice ${number} raised`);
    onRaised();
  });
  const { control } = form;
  const blocker = invoiceBlocker(booking);
  return (
    <>
      <Card title={project.name} icon="office-building-outline">
        <Commission booking={booking} />
        {me && <DetailRow label="To be paid to">{`${me.bank_account} · ${me.bank_ifsc}`}</DetailRow>}
      </Card>
      <Card title="Your invoice" icon="file-document-edit-outline">
        <ControlledField
          control={control}
          name="amount"
          label="Amount (₹)"
          hint="Before tax"
          inputMode="numeric"
        />
        <ControlledField
          control={control}
          name="gst_number"
          label="GST number (optional)"
          hint="With one, 18% GST is added to the amount"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {form.watch('gst_number')?.trim() ? (
          <ControlledField
            control={control}
            name="address"
            label="Business address (optional)"
            hint="As on your GST registration"
            autoComplete="street-address"
          />
        ) : null}
      </Card>
      {blocker && !busy ? (
        <Callout tone="warning" icon="information-outline" text={blocker} />
      ) : (
        <ErrorCard failure={failure} />
      )}
      <Button label="Raise invoice" needsNetwork disabled={Boolean(blocker)} busy={busy} onPress={submit} />
      <LeaveGuard active={form.formState.isDirty && !busy && !blocker} />
    </>
  );
}

/** Changes when the form must be filled afresh, since it may have opened on a cached booking. */
function prefillOf({ commission, invoices }: Booking): string {
  return `${commission} ${invoices.find(({ state }) => state === 'rejected')?.id}`;
}

export default function InvoiceForm({ route, navigation }: ScreenProps<'InvoiceForm'>): ReactElement {
  const query = useApiQuery('GET /bookings/{id}', { params: { id: route.params.booking_id } });
  return (
    <Page>
      <QueryView query={query}>
        {(booking) => (
          <Form key={prefillOf(booking)} booking={booking} onRaised={() => navigation.goBack()} />
        )}
      </QueryView>
    </Page>
  );
}
