import { Dialog, DialogContent, Typography } from '@mui/material';
import { formatSlot } from '@rel/domain/rules/ist';
import type { LeadTrail } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { DescriptionList } from '../../components/DescriptionList';
import { DialogButton } from '../../components/DialogButton';
import { EditDialog } from '../../components/EditDialog';
import { ErrorAlert } from '../../components/QueryState';
import { SLOT_DEFAULTS, SlotFields, slotForm } from '../../components/SlotFields';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useFieldLabel } from '../../hooks/useFieldLabel';
import { showSnackbar } from '../../services/snackbar';
import { dispatchOutcome } from './trailSteps';

const SLOT_ACTIONS = {
  'new-slot': {
    label: 'New slot',
    title: 'Give the visit a new slot',
    consequence:
      'Agree the time with the buyer first, who then gets a text. An agent who holds the lead keeps it. Otherwise those who declined or missed it can be asked again, but not one who has held it.',
    done: 'The visit has its new slot',
  },
  release: {
    label: 'Release',
    title: 'Release the lead to the queue',
    consequence:
      'Its notes and chat go to the next agent. The present agent loses it, with the points for a visit that nobody confirmed, and is not offered it again.',
    done: 'Released to the queue',
  },
};

interface SlotButtonProps {
  id: string;
  action: keyof typeof SLOT_ACTIONS;
}

/** What the new slot replaces. These are read-only values of the form, so a change to them stops a save. */
function currentVisit(lead: LeadTrail, now: string): { slot: string; agent: string } {
  return { slot: formatSlot(lead, now), agent: lead.agent_name ?? '' };
}

function CurrentVisit({ control, lead }: { control: object; lead: LeadTrail }): ReactElement {
  useFieldLabel(control, 'slot', { label: 'Current slot' });
  useFieldLabel(control, 'agent', { label: 'Agent' });
  return (
    <DescriptionList items={{ 'Current slot': formatSlot(lead, lead.server_time), Agent: lead.agent_name }} />
  );
}

function SlotDialog({ id, action, onClose }: SlotButtonProps & { onClose(): void }): ReactElement | null {
  const params = { id };
  const { mutateAsync } = useApiMutation(`POST /ops/leads/{id}/${action}`);
  // The board's rows carry no version.
  const { data: lead, error, refetch } = useApiQuery('GET /ops/leads/{id}', { params });
  const { label, title, consequence, done } = SLOT_ACTIONS[action];
  if (!lead)
    return (
      error && (
        <Dialog open aria-label={title} onClose={onClose}>
          <DialogContent>
            <ErrorAlert failure={error} onRetry={refetch} />
          </DialogContent>
        </Dialog>
      )
    );
  return (
    <EditDialog
      title={title}
      submitLabel={label}
      schema={slotForm}
      record={lead}
      toInput={(record) => ({ ...SLOT_DEFAULTS, ...currentVisit(record, lead.server_time) })}
      send={async (body) => showSnackbar(`${done}. ${dispatchOutcome(await mutateAsync({ params, body }))}`)}
      onClose={onClose}
    >
      {(control) => (
        <>
          <Typography variant="body2">{consequence}</Typography>
          <CurrentVisit control={control} lead={lead} />
          <SlotFields control={control} />
        </>
      )}
    </EditDialog>
  );
}

export function SlotButton(props: SlotButtonProps): ReactElement {
  return (
    <DialogButton label={SLOT_ACTIONS[props.action].label}>
      {(onClose) => <SlotDialog {...props} onClose={onClose} />}
    </DialogButton>
  );
}
