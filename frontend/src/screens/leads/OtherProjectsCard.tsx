import { isHeld, LEAD_STATUS } from '@rel/domain/rules/stages';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionButton } from './actions/ActionButton';
import { AnotherProjectDialog } from './actions/visitDialogs';

/** The agent's other leads for the same buyer. */
export function OtherProjectsCard({ lead }: { lead: AgentLead }): ReactElement | null {
  const { navigate } = useAppNavigation();
  const held = isHeld(lead.stage);
  if (!held && !lead.other_leads.length) return null;
  return (
    <Card title="Other projects" icon="office-building-outline">
      {lead.other_leads.map(({ id, project_name, stage }) => (
        <Card key={id} onPress={() => navigate('LeadDetail', { id })}>
          <Row>
            <Row spread wrap style={styles.fill}>
              <Text variant="titleSmall" style={styles.name}>
                {project_name}
              </Text>
              <Pill {...LEAD_STATUS[stage]} />
            </Row>
            <Icon name="chevron-right" />
          </Row>
        </Card>
      ))}
      {held && (
        <ActionButton
          lead={lead}
          mode="outlined"
          icon="calendar-plus"
          label="Visit another project"
          dialog={AnotherProjectDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, name: { flexShrink: 1 } });
