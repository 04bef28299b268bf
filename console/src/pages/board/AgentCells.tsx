import { Box, Typography } from '@mui/material';
import { formatAge } from '@rel/domain/rules/ist';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import { isOldLocation } from '@rel/domain/rules/turns';
import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Pill } from '../../components/Facts';
import { ReasonButton } from '../../components/ReasonButton';
import { useApiMutation } from '../../hooks/useApi';

export function TwoLines({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  return (
    <Box sx={{ overflowWrap: 'break-word', maxWidth: 320 }}>
      {first}
      <Typography variant="caption" component="div" color="textSecondary">
        {second}
      </Typography>
    </Box>
  );
}

export function LocationAge({ at, now }: { at: string | null; now: number }): ReactNode {
  if (!at) return '–';
  const age = formatAge(at, now);
  return isOldLocation(at, now) ? <Pill label={age} tone="warning" /> : age;
}

export function StandingButton({ agent }: { agent: RosterAgent }): ReactElement {
  const suspend = useApiMutation('POST /ops/agents/{id}/suspend', ['GET /ops/agents', 'GET /ops/board']);
  const restore = useApiMutation('POST /ops/agents/{id}/restore', ['GET /ops/agents']);
  const params = { id: agent.id };
  if (agent.status === 'suspended') {
    const done = `${agent.name} can sign in again`;
    return <ActionButton label="Restore" done={done} run={() => restore.mutateAsync({ params })} />;
  }
  const keptLeads = agent.open_leads ? ' Their open leads stay theirs until you release them.' : '';
  return (
    <ReasonButton
      label="Suspend"
      title={`Suspend ${agent.name}`}
      consequence={`They are signed out and leave the queue, and a pending offer goes to the next agent.${keptLeads}`}
      done={`${agent.name} is suspended`}
      send={(body) => suspend.mutateAsync({ params, body })}
    />
  );
}
