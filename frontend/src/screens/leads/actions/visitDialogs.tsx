import { invalid } from '@rel/domain/failure';
import type { Slot } from '@rel/domain/rules/queue';
import { hasVisitAhead } from '@rel/domain/rules/visits';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { useApiMutation, useNow } from '../../../hooks/useApi';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { showSnackbar } from '../../../stores/snackbar';
import { ProjectChooser } from '../../buyers/ProjectChooser';
import type { ActionProps } from './ActionButton';
import { ConfirmDialog } from './ConfirmDialog';
import { SlotDialog } from './SlotDialog';

export function MoveVisitDialog({ lead, onClose }: ActionProps): ReactElement {
  const move = useApiMutation('PUT /leads/{id}/slot');
  const now = useNow();
  // The lead changes under the dialog once it is saved.
  const [further] = useState(lead.stage !== 'locked' && !hasVisitAhead(lead, now));

  async function save(body: Slot): Promise<void> {
    await move.mutateAsync({ params: { id: lead.id }, body });
    showSnackbar(further ? 'Visit planned' : 'Visit moved');
  }

  return (
    <SlotDialog
      title={further ? 'Plan another visit' : 'Move the visit'}
      lead={lead}
      save={save}
      onClose={onClose}
    />
  );
}

export function NoShowDialog({ lead, onClose }: ActionProps): ReactElement {
  const navigation = useAppNavigation();
  const noShow = useApiMutation('POST /leads/{id}/no-show');
  // An own client has no desk to go back to.
  const [keeping, setKeeping] = useState(lead.buyer.source === 'agent_own');
  const params = { id: lead.id };

  async function setNewTime(body: Slot): Promise<void> {
    await noShow.mutateAsync({ params, body });
    showSnackbar('Visit moved');
  }

  async function returnToDesk(): Promise<void> {
    await noShow.mutateAsync({ params, body: {} });
    showSnackbar('Returned to the desk');
    if (navigation.isFocused()) navigation.popToTop();
  }

  if (keeping) return <SlotDialog title="Set a new time" lead={lead} save={setNewTime} onClose={onClose} />;
  return (
    <ConfirmDialog title="The buyer didn't come" label="Return to desk" save={returnToDesk} onClose={onClose}>
      <Text>If you have agreed on another time, you keep the lead.</Text>
      <Button mode="contained-tonal" label="Set a new time" onPress={() => setKeeping(true)} />
      <Text>Otherwise return the buyer to the operations desk. The lead is then no longer yours.</Text>
    </ConfirmDialog>
  );
}

export function ReopenDialog({ lead, onClose }: ActionProps): ReactElement {
  const reopen = useApiMutation('POST /leads/{id}/reopen');

  async function save(slot?: Slot): Promise<void> {
    await reopen.mutateAsync({ params: { id: lead.id }, body: slot ?? {} });
    showSnackbar('Lead reopened');
  }

  if (!lead.visited_at)
    return <SlotDialog title="Reopen with a visit" lead={lead} save={save} onClose={onClose} />;
  return (
    <ConfirmDialog title="Reopen this lead?" save={save} onClose={onClose}>
      <Text>The visit is done, so it goes on from Follow-up.</Text>
    </ConfirmDialog>
  );
}

export function AnotherProjectDialog({ lead, onClose }: ActionProps): ReactElement {
  const navigation = useAppNavigation();
  const add = useApiMutation('POST /leads/{id}/another-project');
  const [project_id, setProjectId] = useState('');

  async function save(slot: Slot): Promise<void> {
    if (!project_id) throw invalid('project_id', 'Choose a project');
    const { id, project } = await add.mutateAsync({ params: { id: lead.id }, body: { ...slot, project_id } });
    showSnackbar(`Visit added at ${project.name}`);
    if (navigation.isFocused()) navigation.navigate('LeadDetail', { id });
  }

  return (
    <SlotDialog
      title="Visit another project"
      lead={lead}
      suggested={lead.visit_slot_end}
      save={save}
      onClose={onClose}
    >
      <ProjectChooser projectId={project_id} onChange={setProjectId} />
    </SlotDialog>
  );
}
