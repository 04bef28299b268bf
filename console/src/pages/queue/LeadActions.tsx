import { Stack } from '@mui/material';
import type { Dispatch } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { useApiMutation } from '../../hooks/useApi';
import { showSnackbar } from '../../services/snackbar';
import { SlotButton } from './SlotButton';
import { dispatchOutcome } from './trailSteps';

const LEAD_ACTIONS = {
  withdraw: { label: 'Withdraw', done: 'Withdrawn' },
  'offer-again': { label: 'Offer again', done: 'The lead is back in the queue' },
  'new-round': { label: 'New round', done: 'A new round has begun, with those who missed it' },
};

export function LeadActionButton({
  id,
  action,
}: {
  id: string;
  action: keyof typeof LEAD_ACTIONS;
}): ReactElement {
  const { mutateAsync } = useApiMutation(`POST /ops/leads/{id}/${action}`);
  const { label, done } = LEAD_ACTIONS[action];
  const run = async (): Promise<void> =>
    showSnackbar(`${done}. ${dispatchOutcome(await mutateAsync({ params: { id } }))}`);
  return <ActionButton label={label} run={run} />;
}

interface LeadActionsProps {
  id: string;
  /** Null once an agent holds the lead. */
  dispatch: Pick<Dispatch, 'state' | 'reasons'> | null;
  releasable?: boolean;
}

/** The actions that an open lead's state allows. */
export function LeadActions({ id, dispatch, releasable }: LeadActionsProps): ReactElement {
  const close = useApiMutation('POST /ops/leads/{id}/close');
  const state = dispatch?.state;
  const wasOffered = state === 'waiting' && dispatch?.reasons.includes('already_offered');
  return (
    <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
      {(state === 'withdrawn' || state === 'unverified') && <LeadActionButton id={id} action="offer-again" />}
      {wasOffered && <LeadActionButton id={id} action="new-round" />}
      {(state === 'offering' || state === 'waiting') && <LeadActionButton id={id} action="withdraw" />}
      <SlotButton id={id} action="new-slot" />
      {releasable && <SlotButton id={id} action="release" />}
      <ReasonDialogButton
        label="Close lead"
        title="Close the lead as lost"
        consequence="Nobody is offered it again, and an agent who holds it is told. A buyer who expects a visit is texted that it is cancelled, without the reason."
        shownToAgent
        successMessage="Closed as lost"
        send={(body) => close.mutateAsync({ params: { id }, body })}
      />
    </Stack>
  );
}
