import { millis, formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { isHeld, LEAD_STATUS } from '@rel/domain/rules/stages';
import { BUYER_REQUEST_STATUS, hasVisitAhead, isOverdue } from '@rel/domain/rules/visits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';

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
    <Card onPress={onPress}>
      <View>
        <Row spread wrap>
          <Text variant="titleMedium" bold numberOfLines={2} style={styles.name}>
            {buyer.first_name}
          </Text>
          {unread > 0 && <Pill label={`${unread} unread`} tone="primary" icon="message-text" />}
        </Row>
        <Text tone="neutral" numberOfLines={2}>
          {project.name} · {project.locality}
        </Text>
      </View>
      {hasVisitAhead(lead, now) && <Text>Visit: {formatSlot(lead, now)}</Text>}
      {isOverdue(lead, now) && <Text tone="error">How did it go? {formatSlot(lead, now)}</Text>}
      {lead.buyer_request && <Pill {...BUYER_REQUEST_STATUS[lead.buyer_request]} />}
      <Row spread wrap>
        <Pill {...LEAD_STATUS[stage]} />
        {isHeld(stage) && (
          <Text variant="bodySmall" tone={due && millis(due) <= now ? 'error' : 'neutral'}>
            {due ? `Follow up: ${formatIstDateTime(due, now)}` : 'No follow-up set'}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
