import type { ReactElement } from 'react';
import { Text } from '../../../components/common/Text';
import { useApiMutation } from '../../../hooks/useApi';
import { showSnackbar } from '../../../stores/snackbar';
import type { ActionProps } from './ActionButton';
import { ConfirmDialog } from './ConfirmDialog';

export function FollowUpStageDialog({ lead, onClose }: ActionProps): ReactElement {
  const move = useApiMutation('POST /leads/{id}/stage');

  async function save(): Promise<void> {
    await move.mutateAsync({ params: { id: lead.id }, body: { stage: 'follow_up' } });
    showSnackbar('Moved to Follow-up');
  }

  return (
    <ConfirmDialog title="Mark follow-up?" save={save} onClose={onClose}>
      <Text>For a buyer who is still deciding. You can mark the lead booked or lost later.</Text>
    </ConfirmDialog>
  );
}
