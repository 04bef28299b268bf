import {
  type Booking,
  invoiceRequest,
  overCommission,
  requireSupplierAddress,
} from '@rel/domain/api/billing';
import { invoiceBlocker } from '@rel/domain/rules/bookingStages';
import { useSubmission } from '@rel/domain/client/forms';
import { groupDigits, rupees } from '@rel/domain/rules/money';
import { typedAmount } from '@rel/domain/schemas/fields';
import { type ReactElement, useRef, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Callout, ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { ControlledField } from '../../components/common/ControlledField';
import { DetailRow } from '../../components/common/DetailRow';
import { Dialog } from '../../components/common/Dialog';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { Text } from '../../components/common/Text';
import { EarningsHidden } from '../../components/EarningsHidden';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { useEarningsHidden } from '../../stores/buyerMode';
import { showSnackbar } from '../../stores/snackbar';
import { Commission } from './Commission';

function Form({ booking, onRaised }: { booking: Booking; onRaised(): void }): ReactElement {
  const { id, commission, project, invoices } = booking;
  const me = useMe().data;
  const schema = invoiceRequest
    .extend({
      amount: typedAmount.refine((amount) => amount <= commission, overCommission(commission)),
    })
    .superRefine(requireSupplierAddress);
  const form = useSchemaForm(schema, {
    amount: groupDigits(commission),
    gst_number: invoices[0]?.gst_number ?? '',
    address: invoices[0]?.address ?? '',
  });
  const raise = useApiMutation('POST /bookings/{id}/invoices');
  const [askingAbout, setAskingAbout] = useState<number | null>(null);
  const confirmedAmount = useRef(commission);
  const { submit, busy, failure } = useSubmission(form, async ({ address, ...body }) => {
    if (body.amount < commission && body.amount !== confirmedAmount.current)
      return setAskingAbout(body.amount);
    const { number } = await raise.mutateAsync({
      params: { id },
      body: { ...body, address: body.gst_number && address },
    });
    showSnackbar(`Invoice ${number} raised`);
    onRaised();
  });

  function giveUpTheRest(amount: number): void {
    confirmedAmount.current = amount;
    setAskingAbout(null);
    submit();
  }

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
            label="Business address"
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
      {askingAbout !== null && (
        <Dialog
          title={`Give up ${rupees(commission - askingAbout)}?`}
          closeLabel="Change amount"
          onClose={() => setAskingAbout(null)}
          confirm={{ label: `Invoice ${rupees(askingAbout)}`, onPress: () => giveUpTheRest(askingAbout) }}
        >
          <Text>
            Your commission is {rupees(commission)}, and this invoice is for {rupees(askingAbout)}. Once it is
            approved, you cannot invoice the rest.
          </Text>
        </Dialog>
      )}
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
  if (useEarningsHidden()) return <EarningsHidden />;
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
