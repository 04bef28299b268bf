import { Stack, Typography } from '@mui/material';
import type { RouteKey } from '@rel/domain/api/contract';
import type { Slot } from '@rel/domain/rules/queue';
import type { Dispatch } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { FormButton } from '../../components/FormButton';
import { ReasonButton } from '../../components/ReasonButton';
import { SLOT_DEFAULTS, SlotFields, slotForm } from '../../components/SlotFields';
import { useApiMutation } from '../../hooks/useApi';

const CHANGED: RouteKey[] = ['GET /ops/board', 'GET /ops/leads/{id}'];

const STEPS = {
  withdraw: { label: 'Withdraw', done: 'Withdrawn. The lead is paused until you offer it again' },
  'offer-again': { label: 'Offer again', done: 'The lead is back in the queue' },
  'new-round': { label: 'New round', done: 'A new round has begun, with those who missed it' },
};

const SLOT_STEPS = {
  'new-slot': {
    label: 'New slot',
    title: 'Give the visit a new slot',
    consequence: 'Agree the time with the buyer first. Agents are offered the visit at the new time.',
    done: 'The visit has its new slot',
  },
  release: {
    label: 'Release',
    title: 'Release the lead to the queue',
    consequence:
      'Its notes and chat go to the next agent. The present agent loses it, keeps their points, and is not offered it again.',
    done: 'Released to the queue',
  },
};

export function StepButton({ id, step }: { id: string; step: keyof typeof STEPS }): ReactElement {
  const { mutateAsync } = useApiMutation(`POST /ops/leads/{id}/${step}`, CHANGED);
  return <ActionButton {...STEPS[step]} run={() => mutateAsync({ params: { id } })} />;
}

function SlotButton({ id, step }: { id: string; step: keyof typeof SLOT_STEPS }): ReactElement {
  const { mutateAsync } = useApiMutation(`POST /ops/leads/{id}/${step}`, CHANGED);
  const { consequence, ...words } = SLOT_STEPS[step];
  const send = (body: Slot): Promise<unknown> => mutateAsync({ params: { id }, body });
  return (
    <FormButton {...words} schema={slotForm} defaults={SLOT_DEFAULTS} send={send}>
      {(control) => (
        <>
          <Typography variant="body2">{consequence}</Typography>
          <SlotFields control={control} />
        </>
      )}
    </FormButton>
  );
}

interface LeadActionsProps {
  id: string;
  /** Null once an agent holds the lead. */
  dispatch: Pick<Dispatch, 'state' | 'reasons'> | null;
  releasable?: boolean;
}

/** The steps that an open lead allows where it now stands. */
export function LeadActions({ id, dispatch, releasable }: LeadActionsProps): ReactElement {
  const close = useApiMutation('POST /ops/leads/{id}/close', CHANGED);
  const state = dispatch?.state;
  const someoneHadIt = state === 'waiting' && dispatch?.reasons.includes('already_offered');
  return (
    <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
      {(state === 'withdrawn' || state === 'unverified') && <StepButton id={id} step="offer-again" />}
      {someoneHadIt && <StepButton id={id} step="new-round" />}
      {(state === 'offering' || state === 'waiting') && <StepButton id={id} step="withdraw" />}
      {state && <SlotButton id={id} step="new-slot" />}
      {releasable && <SlotButton id={id} step="release" />}
      <ReasonButton
        label="Close lead"
        title="Close the lead as lost"
        consequence="Nobody is offered it again, and an agent who holds it is told. This can't be undone."
        done="Closed as lost"
        send={(body) => close.mutateAsync({ params: { id }, body })}
      />
    </Stack>
  );
}
