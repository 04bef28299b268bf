import { Stack } from '@mui/material';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { useApiMutation } from '../../hooks/useApi';
import { DeleteAgentDialog } from './DeleteAgentDialog';

export function AgentActions({ agent }: { agent: RosterAgent }): ReactElement {
  const suspend = useApiMutation('POST /ops/agents/{id}/suspend');
  const restore = useApiMutation('POST /ops/agents/{id}/restore');
  const params = { id: agent.id };
  if (agent.status === 'suspended') {
    const successMessage = `${agent.name} can sign in again`;
    return (
      <Stack direction="row" sx={{ gap: 1 }}>
        <ActionButton
          label="Restore"
          successMessage={successMessage}
          run={() => restore.mutateAsync({ params })}
        />
        <DialogButton label="Delete account" button={{ color: 'error', variant: 'text' }}>
          {(onClose) => <DeleteAgentDialog agent={agent} onClose={onClose} />}
        </DialogButton>
      </Stack>
    );
  }
  const openLeadsNote = agent.open_leads ? ' Their open leads stay theirs until you release them.' : '';
  return (
    <ReasonDialogButton
      label="Suspend"
      title={`Suspend ${agent.name}`}
      consequence={`They are signed out and leave the queue, and a pending offer goes to the next agent.${openLeadsNote}`}
      successMessage={`${agent.name} is suspended`}
      send={(body) => suspend.mutateAsync({ params, body })}
    />
  );
}
