import { formatIstDateTime, formatSlot, millis } from '@rel/domain/rules/ist';
import { isHeld } from '@rel/domain/rules/stages';
import { distanceLabel, hasVisitAhead, isOverdue } from '@rel/domain/rules/visits';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { PlaceMap } from '../../components/map/PinMap';
import { useNow } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServerConfig } from '../../hooks/useServerConfig';
import { openDirections } from '../../services/directions';
import { ActionButton } from './actions/ActionButton';
import { HandBackDialog, LostDialog } from './actions/reasonDialogs';
import { MoveVisitDialog, NoShowDialog } from './actions/visitDialogs';
import { VisitDoneDialog } from './actions/VisitDoneDialog';
import { LeaveBy } from './LeaveBy';

function proofOf({ visit_confirmed, visit_distance_m: metres }: AgentLead): string {
  return `${visit_confirmed ? 'Confirmed' : 'Unconfirmed'}${metres === null ? '' : `, ${distanceLabel(metres)}`}`;
}

function titleOf(lead: AgentLead, now: number): string {
  if (lead.stage === 'lost' && !lead.visited_at) return 'Site visit, not done';
  return isOverdue(lead, now) ? 'How did the visit go?' : 'Site visit';
}

export function VisitCard({ lead }: { lead: AgentLead }): ReactElement {
  const { id, project, stage, visited_at, visit_pending } = lead;
  const now = useNow();
  const { navigate } = useAppNavigation();
  const hasTiles = Boolean(useServerConfig()?.mapbox_token);
  const awaitsOutcome = stage === 'locked';
  const ahead = hasVisitAhead(lead, now);
  const begun = millis(lead.visit_slot_start) <= now;
  return (
    <Card title={titleOf(lead, now)} icon="map-marker-outline">
      <View>
        {(visit_pending || !visited_at) && <Text variant="titleMedium">{formatSlot(lead, now)}</Text>}
        <Text tone="neutral">
          {project.name} · {project.locality}
        </Text>
        {visited_at && (
          <Text>
            Done: {formatIstDateTime(visited_at, now)}. {proofOf(lead)}
          </Text>
        )}
      </View>
      {awaitsOutcome && (
        <ActionButton lead={lead} mode="contained" label="Mark visit done" dialog={VisitDoneDialog} />
      )}
      {awaitsOutcome && begun && (
        <ActionButton lead={lead} mode="contained-tonal" label="Buyer didn't come" dialog={NoShowDialog} />
      )}
      <Button
        mode="outlined"
        icon="directions"
        label="Directions"
        onPress={() => void openDirections(project)}
      />
      {ahead && !begun && !lead.all_day && <LeaveBy lead={lead} now={now} />}
      {hasTiles && <PlaceMap place={project} />}
      <Row wrap style={styles.links}>
        {isHeld(stage) && (
          <ActionButton
            lead={lead}
            label={awaitsOutcome || ahead ? 'Move visit' : 'Plan another visit'}
            dialog={MoveVisitDialog}
          />
        )}
        <Button
          mode="text"
          label="Visit slip"
          needsNetwork="silently"
          onPress={() => navigate('VisitSlip', { id })}
        />
        <Button
          mode="text"
          label="View project"
          onPress={() => navigate('ProjectDetail', { id: project.id })}
        />
        {awaitsOutcome && lead.buyer.source === 'platform' && (
          <ActionButton lead={lead} label="Hand back" dialog={HandBackDialog} />
        )}
        {awaitsOutcome && <ActionButton lead={lead} label="Mark lost" dialog={LostDialog} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ links: { rowGap: 0, columnGap: 0 } });
