import { useSubmission } from '@rel/domain/client/forms';
import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import { hasVisitAhead } from '@rel/domain/rules/visits';
import { reasonEntry } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { ErrorCard } from '../../../components/common/Callout';
import { ControlledField } from '../../../components/common/ControlledField';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { useApiMutation, useNow } from '../../../hooks/useApi';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSnackbar } from '../../../stores/snackbar';
import type { ActionProps } from './ActionButton';

interface ReasonDialogProps {
  title: string;
  effect: string;
  save(reason: string): Promise<unknown>;
  onClose(): void;
}

function ReasonDialog({ title, effect, save, onClose }: ReasonDialogProps): ReactElement {
  const form = useSchemaForm(reasonEntry, { reason: '' });
  const { submit, busy, failure } = useSubmission(form, ({ reason }) => save(reason).then(onClose));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      confirm={{ label: 'Confirm', onPress: submit, busy, needsNetwork: true }}
    >
      <Text>{effect}</Text>
      <ControlledField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        warning={hiddenPhonesWarning(form.watch('reason'))}
      />
      <ErrorCard failure={failure} />
    </Dialog>
  );
}

export function LostDialog({ lead, onClose }: ActionProps): ReactElement {
  const move = useApiMutation('POST /leads/{id}/stage');
  const cancels = hasVisitAhead(lead, useNow()) ? 'The buyer gets an SMS that the visit is cancelled. ' : '';
  const reopening = lead.registered_until
    ? 'You can reopen the lead while its registration is valid.'
    : 'You cannot reopen this lead.';

  async function save(reason: string): Promise<void> {
    await move.mutateAsync({ params: { id: lead.id }, body: { stage: 'lost', reason } });
    showSnackbar('Moved to Lost');
  }

  return <ReasonDialog title="Mark lost?" effect={cancels + reopening} save={save} onClose={onClose} />;
}

export function HandBackDialog({ lead, onClose }: ActionProps): ReactElement {
  const navigation = useAppNavigation();
  const handBack = useApiMutation('POST /leads/{id}/hand-back');

  async function save(reason: string): Promise<void> {
    await handBack.mutateAsync({ params: { id: lead.id }, body: { reason } });
    showSnackbar('Handed back');
    if (navigation.isFocused()) navigation.popToTop();
  }

  return (
    <ReasonDialog
      title="Hand this visit back?"
      effect="If you can't attend, another agent is found and the buyer is told. You will not be offered this lead again."
      save={save}
      onClose={onClose}
    />
  );
}
