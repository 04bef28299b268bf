import { Stack, Typography } from '@mui/material';
import type { RouteKey } from '@rel/domain/api/contract';
import type { Slot } from '@rel/domain/rules/queue';
import type { Dispatch } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { FormDialogButton } from '../../components/FormDialogButton';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { SLOT_DEFAULTS, SlotFields, slotForm } from '../../components/SlotFields';
import { useApiMutation } from '../../hooks/useApi';

const CHANGED: RouteKey[] = ['GET /ops/board', 'GET /ops/leads/{id}'];

const LEAD_ACTIONS = {
  withdraw: { label: 'Withdraw', successMessage: 'Withdrawn. The lead is paused until you offer it again' },
  'offer-again': { label: 'Offer again', successMessage: 'The lead is back in the queue' },
  'new-round': { label: 'New round', successMessage: 'A new round has begun, with those who missed it' },
};

const SLOT_ACTIONS = {
  'new-slot': {
    label: 'New slot',
    title: 'Give the visit a new slot',
    consequence: 'Agree the time with the buyer first. Agents are offered the visit at the new time.',
    successMessage: 'The visit has its new slot',
  },
  release: {
    label: 'Release',
    title: 'Release the lead to the queue',
    consequence:
      'Its notes and chat go to the next agent. The present agent loses it, keeps their points, and is not offered it again.',
    successMessage: 'Released to the queue',
  },
};

export function LeadActionButton({
  id,
  action,
}: {
  id: string;
  action: keyof typeof LEAD_ACTIONS;
}): ReactElement {
  const { mutateAsync } = useApiMutation(`POST /ops/leads/{id}/${action}`, CHANGED);
  return <ActionButton {...LEAD_ACTIONS[action]} run={() => mutateAsync({ params: { id } })} />;
}

function SlotButton({ id, action }: { id: string; action: keyof typeof SLOT_ACTIONS }): ReactElement {
  const { mutateAsync } = useApiMutation(`POST /ops/leads/{id}/${action}`, CHANGED);
  const { consequence, ...labels } = SLOT_ACTIONS[action];
  const send = (body: Slot): Promise<unknown> => mutateAsync({ params: { id }, body });
  return (
    <FormDialogButton {...labels} schema={slotForm} defaults={SLOT_DEFAULTS} send={send}>
      {(control) => (
        <>
          <Typography variant="body2">{consequence}</Typography>
          <SlotFields control={control} />
        </>
      )}
    </FormDialogButton>
  );
}

interface LeadActionsProps {
  id: string;
  /** Null once an agent holds the lead. */
  dispatch: Pick<Dispatch, 'state' | 'reasons'> | null;
  releasable?: boolean;
}

/** The actions that an open lead's state allows. */
export function LeadActions({ id, dispatch, releasable }: LeadActionsProps): ReactElement {
  const close = useApiMutation('POST /ops/leads/{id}/close', CHANGED);
  const state = dispatch?.state;
  const wasOffered = state === 'waiting' && dispatch?.reasons.includes('already_offered');
  return (
    <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
      {(state === 'withdrawn' || state === 'unverified') && <LeadActionButton id={id} action="offer-again" />}
      {wasOffered && <LeadActionButton id={id} action="new-round" />}
      {(state === 'offering' || state === 'waiting') && <LeadActionButton id={id} action="withdraw" />}
      {state && <SlotButton id={id} action="new-slot" />}
      {releasable && <SlotButton id={id} action="release" />}
      <ReasonDialogButton
        label="Close lead"
        title="Close the lead as lost"
        consequence="Nobody is offered it again, and an agent who holds it is told. This can't be undone."
        successMessage="Closed as lost"
        send={(body) => close.mutateAsync({ params: { id }, body })}
      />
    </Stack>
  );
}
