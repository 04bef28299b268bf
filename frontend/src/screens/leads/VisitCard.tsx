import { HOUR, later, millis, formatSlot } from '@rel/domain/rules/ist';
import type { Lead } from '@rel/domain/schemas/lead';
import { isHeld } from '@rel/domain/rules/stages';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { PlaceMap } from '../../components/map/PinMap';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openDirections } from '../../services/directions';
import { showSnackbar } from '../../stores/snackbar';
import { DateTimeDialog } from './DateTimeDialog';
import { LeaveBy } from './LeaveBy';

export function VisitCard({ lead }: { lead: Lead }): ReactElement {
  const { id, project, visit_slot_start, visit_slot_end, all_day } = lead;
  const now = useNow();
  const { navigate } = useAppNavigation();
  const [moving, setMoving] = useState(false);
  const move = useApiMutation('PUT /leads/{id}/slot');
  const upcoming = lead.stage === 'locked' && !all_day && millis(visit_slot_start) > now;

  async function moveTo(start: string): Promise<void> {
    const length = all_day ? HOUR : millis(visit_slot_end) - millis(visit_slot_start);
    const body = { visit_slot_start: start, visit_slot_end: later(start, length) };
    await move.mutateAsync({ params: { id }, body });
    showSnackbar('Visit moved');
  }

  return (
    <Card title="Site visit" icon="map-marker-outline">
      <Text variant="titleMedium">{formatSlot(lead, now)}</Text>
      <Text tone="neutral">
        {project.name} · {project.locality}
      </Text>
      {upcoming && <LeaveBy lead={lead} now={now} />}
      <PlaceMap place={project} />
      <Button
        mode="outlined"
        icon="directions"
        label="Directions"
        onPress={() => void openDirections(project)}
      />
      <Row spread wrap>
        <Button
          mode="text"
          label="View project"
          onPress={() => navigate('ProjectDetail', { id: project.id })}
        />
        {isHeld(lead.stage) && <Button mode="text" label="Move visit" onPress={() => setMoving(true)} />}
      </Row>
      {moving && (
        <DateTimeDialog
          title="Move the visit"
          hint="The buyer gets an SMS."
          initial={visit_slot_start}
          save={moveTo}
          onClose={() => setMoving(false)}
        />
      )}
    </Card>
  );
}
