import { Stack, Typography } from '@mui/material';
import type { BuyerDetail } from '@rel/domain/api/buyers';
import { DESK_OUTCOME_LABELS, DESK_OUTCOMES } from '@rel/domain/rules/deskCalls';
import { formatIstDateTime, istInstant, millis } from '@rel/domain/rules/ist';
import type { RatedBuyer } from '@rel/domain/schemas/buyer';
import { deskCallEntry, deskNote } from '@rel/domain/schemas/enquiry';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { Allowed } from '../../components/Allowed';
import { DataTable } from '../../components/DataTable';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { HiddenPhonesWarning } from '../../components/HiddenPhonesWarning';
import { Section } from '../../components/Page';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { showSnackbar } from '../../services/snackbar';

export function callStatus(buyer: RatedBuyer, now: number): string | null {
  const { caller, call_due_at: due } = buyer;
  if (buyer.do_not_call) return 'Do not call';
  if (caller && millis(caller.held_until) > now) return `With ${caller.name}`;
  return due && `${buyer.unanswered_calls ? 'Try again' : 'Call back'}: ${formatIstDateTime(due, now)}`;
}

/** `from` is the buyer whose page it is on. */
export function NextBuyerButton({ from }: { from?: string }): ReactElement {
  const next = useApiMutation('POST /ops/buyers/next');
  const navigate = useNavigate();
  async function take(): Promise<void> {
    const { buyer } = await next.mutateAsync({});
    if (!buyer) showSnackbar('No buyer is due for a call');
    else if (buyer.id === from) showSnackbar('This buyer is yours. Record the call to get the next');
    else await navigate(`/buyers/${buyer.id}`);
  }
  return <ActionButton label="Next buyer" variant="contained" run={take} />;
}

const OUTCOME_OPTIONS = DESK_OUTCOMES.map((value) => ({ value, label: DESK_OUTCOME_LABELS[value] }));

/** From a `datetime-local` field, in IST whatever the browser's zone. */
function toInstant(typed: string): string | undefined {
  const [day = '', clock] = typed.split('T');
  return z.iso.date().safeParse(day).success ? istInstant(day, clock?.slice(0, 5)) : undefined;
}

const callForm = z
  .object({ outcome: z.string().pipe(deskCallEntry.shape.outcome), call_back_at: z.string(), note: deskNote })
  .transform((call) => ({
    ...call,
    call_back_at: call.outcome === 'call_back' ? toInstant(call.call_back_at) : undefined,
  }))
  .refine((call) => call.outcome !== 'call_back' || call.call_back_at, {
    path: ['call_back_at'],
    error: 'Choose a day and a time',
  });

function CallFields({
  control,
  phone,
}: {
  control: Control<z.input<typeof callForm>, unknown, z.output<typeof callForm>>;
  phone: string;
}): ReactElement {
  const { outcome, call_back_at = '', note = '' } = useWatch({ control });
  const due = toInstant(call_back_at);
  const now = useNow();
  const forAgent = outcome === 'qualified';
  return (
    <>
      <Field control={control} name="outcome" label="Outcome" options={OUTCOME_OPTIONS} autoFocus />
      {outcome === 'call_back' && (
        <Field
          control={control}
          name="call_back_at"
          label="Call back at (IST)"
          type="datetime-local"
          helperText={due && formatIstDateTime(due, now)}
        />
      )}
      <Field
        control={control}
        name="note"
        label="Note"
        helperText={forAgent ? 'The agent who takes the visit reads this' : 'Only staff read this'}
        multiline
      />
      {forAgent && <HiddenPhonesWarning text={note} knownPhone={phone} />}
    </>
  );
}

export function CallsSection({ buyer }: { buyer: BuyerDetail }): ReactElement {
  const record = useApiMutation('POST /ops/buyers/{id}/calls');
  const now = useNow();
  const actions = (
    <Stack direction="row" sx={{ gap: 2, alignItems: 'center' }}>
      <Typography variant="body2">{callStatus(buyer, now)}</Typography>
      <Allowed route="POST /ops/buyers/{id}/calls">
        <FormDialogButton
          label="Record call"
          successMessage="Call recorded"
          schema={callForm}
          defaults={{ outcome: '', call_back_at: '', note: '' }}
          send={(body) => record.mutateAsync({ params: { id: buyer.id }, body })}
        >
          {(control) => <CallFields control={control} phone={buyer.phone} />}
        </FormDialogButton>
      </Allowed>
    </Stack>
  );
  return (
    <Section title="Calls" actions={actions}>
      <DataTable
        label="Calls"
        rows={buyer.calls}
        empty="No call is recorded yet."
        columns={{
          When: ({ created_at }) => formatIstDateTime(created_at, now),
          Caller: ({ staff_name }) => staff_name,
          Outcome: ({ outcome, call_back_at: due }) =>
            `${DESK_OUTCOME_LABELS[outcome]}${due ? `: ${formatIstDateTime(due, now)}` : ''}`,
          Note: ({ note }) => note,
        }}
      />
    </Section>
  );
}
