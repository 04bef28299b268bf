import { DAY, HOUR, later, millis, formatSlot } from '@rel/domain/rules/ist';
import type { Lead } from '@rel/domain/schemas/lead';
import { isHeld } from '@rel/domain/rules/stages';
import { type ReactElement, useState } from 'react';
import { Action } from '../../components/common/Action';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { PlaceMap } from '../../components/map/PinMap';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { useGoTo } from '../../hooks/useGoTo';
import { LEAD_ROUTES } from '../../hooks/useLeads';
import { openDirections } from '../../services/directions';
import { say } from '../../stores/snacks';
import { MomentPrompt } from './MomentPrompt';

export function VisitPanel({ lead }: { lead: Lead }): ReactElement {
  const { id, project, visit_slot_start, visit_slot_end } = lead;
  const now = useNow();
  const { navigate } = useGoTo();
  const [moving, setMoving] = useState(false);
  const move = useApiMutation('PUT /leads/{id}/slot', [...LEAD_ROUTES]);

  async function moveTo(start: string): Promise<void> {
    const length = millis(visit_slot_end) - millis(visit_slot_start);
    // An own client's first slot is their whole expected day.
    const body = { visit_slot_start: start, visit_slot_end: later(start, length < DAY / 2 ? length : HOUR) };
    await move.mutateAsync({ params: { id }, body });
    say('Visit moved');
  }

  return (
    <Panel title="Site visit" icon="map-marker-outline">
      <Words variant="titleMedium">{formatSlot(lead, now)}</Words>
      <Words tone="neutral">
        {project.name} · {project.locality}
      </Words>
      <PlaceMap place={project} />
      <Action
        mode="outlined"
        icon="directions"
        label="Directions"
        onPress={() => void openDirections(project)}
      />
      <Line spread wrap>
        <Action
          mode="text"
          label="View project"
          onPress={() => navigate('ProjectDetail', { id: project.id })}
        />
        {isHeld(lead.stage) && <Action mode="text" label="Move visit" onPress={() => setMoving(true)} />}
      </Line>
      {moving && (
        <MomentPrompt
          title="Move the visit"
          hint="The buyer gets an SMS."
          initial={visit_slot_start}
          save={moveTo}
          onClose={() => setMoving(false)}
        />
      )}
    </Panel>
  );
}
