import { type Booking, invoiceRequest, overCommission } from '@rel/domain/api/billing';
import { invoiceBlocker } from '@rel/domain/rules/bookingStages';
import { useSubmission } from '@rel/domain/client/forms';
import { groupDigits } from '@rel/domain/rules/money';
import { typedAmount } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { Action } from '../../components/common/Action';
import { Callout, FailureCard } from '../../components/common/Callout';
import { Fact } from '../../components/common/Fact';
import { Field } from '../../components/common/Field';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { say } from '../../stores/snacks';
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
  const raise = useApiMutation('POST /bookings/{id}/invoices', ['GET /bookings', 'GET /bookings/{id}']);
  const { submit, busy, failure } = useSubmission(form, async ({ address, ...body }) => {
    const { number } = await raise.mutateAsync({
      params: { id },
      body: { ...body, address: body.gst_number && address },
    });
    say(`Invoice ${number} raised`);
    onRaised();
  });
  const { control } = form;
  const obstacle = invoiceBlocker(booking);
  return (
    <>
      <Panel title={project.name} icon="office-building-outline">
        <Commission booking={booking} />
        {me && <Fact label="To be paid to">{`${me.bank_account} · ${me.bank_ifsc}`}</Fact>}
      </Panel>
      <Panel title="Your invoice" icon="file-document-edit-outline">
        <Field control={control} name="amount" label="Amount (₹)" hint="Before tax" inputMode="numeric" />
        <Field
          control={control}
          name="gst_number"
          label="GST number (optional)"
          hint="With one, 18% GST is added to the amount"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {form.watch('gst_number')?.trim() ? (
          <Field
            control={control}
            name="address"
            label="Business address (optional)"
            hint="As on your GST registration"
            autoComplete="street-address"
          />
        ) : null}
      </Panel>
      {obstacle && !busy ? (
        <Callout tone="warning" icon="information-outline" text={obstacle} />
      ) : (
        <FailureCard failure={failure} />
      )}
      <Action label="Raise invoice" needsNetwork disabled={Boolean(obstacle)} busy={busy} onPress={submit} />
      <LeaveGuard active={form.formState.isDirty && !busy && !obstacle} />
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
      <Loaded query={query}>
        {(booking) => (
          <Form key={prefillOf(booking)} booking={booking} onRaised={() => navigation.goBack()} />
        )}
      </Loaded>
    </Page>
  );
}
