import { Alert, FormControlLabel, Radio, RadioGroup } from '@mui/material';
import { type ReactElement, useEffect, useState } from 'react';
import { FormDialogButton } from '../../components/FormDialogButton';
import { SLOT_DEFAULTS, SlotFields, slotForm } from '../../components/SlotFields';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';

interface AgentChoiceProps {
  buyerId: string;
  /** Empty for the queue. */
  agentId: string;
  onChange(agentId: string): void;
}

/** Shown only if an agent already holds the buyer. */
function AgentChoice({ buyerId, agentId, onChange }: AgentChoiceProps): ReactElement | null {
  const agents = useApiQuery('GET /ops/buyers/{id}/agents', { params: { id: buyerId } }).data?.agents ?? [];
  const gone = !agents.some(({ id }) => id === agentId);
  useEffect(() => {
    if (gone) onChange('');
  }, [gone, onChange]);
  if (!agents.length) return null;
  return (
    <>
      <Alert severity="info" role="note">
        {agents
          .map(({ name, project_names }) => `${name} already has this buyer at ${project_names.join(', ')}.`)
          .join(' ')}
      </Alert>
      <RadioGroup aria-label="Who takes the visit" value={agentId} onChange={(_, chosen) => onChange(chosen)}>
        <FormControlLabel value="" control={<Radio />} label="Offer it to the queue" />
        {agents.map(({ id, name }) => (
          <FormControlLabel key={id} value={id} control={<Radio />} label={`Add it to ${name}'s day`} />
        ))}
      </RadioGroup>
    </>
  );
}

export function BookButton({
  buyer,
  project,
}: {
  buyer: { id: string };
  project: { id: string; name: string };
}): ReactElement {
  const book = useApiMutation('POST /ops/leads');
  const [agentId, setAgentId] = useState('');
  const visit = { buyer_id: buyer.id, project_id: project.id, agent_id: agentId || undefined };
  return (
    <FormDialogButton
      label="Book visit"
      title={`Book a visit at ${project.name}`}
      successMessage={
        agentId ? 'Visit booked. Its agent has been told' : 'Visit booked. It now goes to the queue'
      }
      schema={slotForm}
      defaults={SLOT_DEFAULTS}
      send={(slot) => book.mutateAsync({ body: { ...slot, ...visit } })}
    >
      {(control) => (
        <>
          <SlotFields control={control} />
          <AgentChoice buyerId={buyer.id} agentId={agentId} onChange={setAgentId} />
        </>
      )}
    </FormDialogButton>
  );
}
