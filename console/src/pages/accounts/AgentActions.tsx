import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { useApiMutation } from '../../hooks/useApi';

export function AgentActions({ agent }: { agent: RosterAgent }): ReactElement {
  const suspend = useApiMutation('POST /ops/agents/{id}/suspend', ['GET /ops/agents', 'GET /ops/board']);
  const restore = useApiMutation('POST /ops/agents/{id}/restore', ['GET /ops/agents']);
  const params = { id: agent.id };
  if (agent.status === 'suspended') {
    const successMessage = `${agent.name} can sign in again`;
    return (
      <ActionButton
        label="Restore"
        successMessage={successMessage}
        run={() => restore.mutateAsync({ params })}
      />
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
