import { millis, formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { isHeld, LEAD_STATUS } from '@rel/domain/rules/stages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Pill } from '../../components/common/Pill';
import { Words } from '../../components/common/Words';

export function LeadRow({
  lead,
  now,
  onPress,
}: {
  lead: AgentLead;
  now: number;
  onPress(): void;
}): ReactElement {
  const { buyer, project, stage, next_follow_up_at: due, unread_messages: unread } = lead;
  return (
    <Panel onPress={onPress}>
      <View>
        <Line spread wrap>
          <Words variant="titleMedium" bold numberOfLines={2} style={styles.name}>
            {buyer.first_name}
          </Words>
          {unread > 0 && <Pill label={`${unread} unread`} tone="primary" icon="message-text" />}
        </Line>
        <Words tone="neutral" numberOfLines={2}>
          {project.name} · {project.locality}
        </Words>
      </View>
      {stage === 'locked' && <Words>Visit: {formatSlot(lead, now)}</Words>}
      <Line spread wrap>
        <Pill {...LEAD_STATUS[stage]} />
        {isHeld(stage) && (
          <Words variant="bodySmall" tone={due && millis(due) <= now ? 'error' : 'neutral'}>
            {due ? `Follow up: ${formatIstDateTime(due, now)}` : 'No follow-up set'}
          </Words>
        )}
      </Line>
    </Panel>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
