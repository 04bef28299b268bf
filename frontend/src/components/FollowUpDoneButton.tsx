import type { FollowUp } from '@rel/domain/schemas/leadWork';
import type { ReactElement } from 'react';
import { useApiMutation } from '../hooks/useApi';
import { showSnackbar } from '../stores/snackbar';
import { blockTaps } from '../stores/tapShield';
import { Button } from './common/Button';

interface DoneButtonProps {
  followUp: FollowUp;
  /** Tells this follow-up from the others, for a screen reader. */
  name: string;
  onFailure(failure: Error | null): void;
}

/** Ticks off a follow-up, and offers Undo. Its list calls `useRowShiftGuard`. */
export function FollowUpDoneButton({ followUp, name, onFailure }: DoneButtonProps): ReactElement {
  const change = useApiMutation('PATCH /leads/{id}/follow-ups/{follow_up_id}');
  const params = { id: followUp.lead_id, follow_up_id: followUp.id };

  function undo(): void {
    change
      .mutateAsync({ params, body: { done: false } })
      .catch(({ message }: Error) => showSnackbar(`Not undone. ${message}`));
  }

  function markDone(): void {
    blockTaps();
    onFailure(null);
    // Not `mutate`'s callbacks: they are dropped if the refreshed list has already removed this row.
    change
      .mutateAsync({ params, body: { done: true } })
      .then(() => showSnackbar('Marked as done', { label: 'Undo', onPress: undo }), onFailure);
  }

  return (
    <Button
      mode="text"
      label="Done"
      accessibilityLabel={`Done ${name}`}
      needsNetwork="silently"
      busy={change.isPending}
      onPress={markDone}
    />
  );
}
