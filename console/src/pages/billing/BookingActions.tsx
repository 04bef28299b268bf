import { Typography } from '@mui/material';
import { expectedDay, type OpsBooking } from '@rel/domain/api/billing';
import { FINAL_STAGES } from '@rel/domain/rules/bookingStages';
import { groupDigits, rupees } from '@rel/domain/rules/money';
import { typedHomePrice } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { Watch } from 'react-hook-form';
import { z } from 'zod';
import { FileButton } from '../../components/ActionButton';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { HiddenPhonesWarning } from '../../components/HiddenPhonesWarning';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { useApiMutation } from '../../hooks/useApi';

export function BookingActions({ booking }: { booking: OpsBooking }): ReactElement {
  const params = { id: booking.id };
  const correct = useApiMutation('PATCH /ops/bookings/{id}');
  const sign = useApiMutation('POST /ops/bookings/{id}/agreement');
  const attach = useApiMutation('PUT /ops/bookings/{id}/document');
  const reschedule = useApiMutation('PUT /ops/bookings/{id}/expected');
  const cancel = useApiMutation('POST /ops/bookings/{id}/cancel');
  return (
    <>
      {booking.stage === 'booked' && (
        <>
          <FormDialogButton
            label="Record agreement"
            successMessage="Agreement recorded"
            button={{ variant: 'contained' }}
            schema={z.object({})}
            defaults={{}}
            send={() => sign.mutateAsync({ params })}
          >
            {() => (
              <Typography>
                Check that the signed agreement says {rupees(booking.unit_value)}. After this the unit value
                cannot change, and the agent can invoice {rupees(booking.commission)}.
              </Typography>
            )}
          </FormDialogButton>
          <EditDialogButton
            title="Correct unit value"
            label="Correct unit value"
            successMessage="Unit value corrected"
            schema={z.object({ unit_value: typedHomePrice })}
            record={booking}
            toInput={({ unit_value }) => ({ unit_value: groupDigits(unit_value) })}
            send={(body) => correct.mutateAsync({ params, body })}
          >
            {(control) => <Field control={control} name="unit_value" label="Unit value (₹)" autoFocus />}
          </EditDialogButton>
        </>
      )}
      <FileButton
        label={booking.document_url ? 'Replace document' : 'Attach document'}
        successMessage="Document attached"
        accept=".pdf,.jpg,.jpeg,.png"
        run={(file) => attach.mutateAsync({ params, file })}
      />
      {!FINAL_STAGES.includes(booking.stage) && (
        <FormDialogButton
          label="Set expected date"
          submitLabel="Save"
          successMessage="Expected date set"
          schema={expectedDay}
          defaults={{ expected_on: booking.expected_on ?? '', reason: '' }}
          send={(body) => reschedule.mutateAsync({ params, body })}
        >
          {(control) => (
            <>
              <Field control={control} name="expected_on" label="Payment expected by" type="date" />
              <Field
                control={control}
                name="reason"
                label="Reason"
                helperText="The agent reads this"
                multiline
              />
              <Watch control={control} name="reason" render={(text) => <HiddenPhonesWarning text={text} />} />
            </>
          )}
        </FormDialogButton>
      )}
      {!FINAL_STAGES.includes(booking.stage) && (
        <ReasonDialogButton
          label="Cancel booking"
          successMessage="Booking cancelled"
          shownToAgent
          consequence="This cannot be undone. An open invoice is rejected, and the agent loses the commission and the points."
          send={(body) => cancel.mutateAsync({ params, body })}
        />
      )}
    </>
  );
}
