import { LEAD_STATUS } from '@rel/domain/rules/stages';
import { BUYER_REQUEST_STATUS } from '@rel/domain/rules/visits';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { ContactActions } from './ContactActions';

export function LeadHeader({ lead }: { lead: AgentLead }): ReactElement {
  const { buyer, stage, buyer_request } = lead;
  return (
    <Card>
      <View>
        <Row spread wrap>
          <Text variant="headlineSmall" role="heading" aria-level={2} bold style={styles.name}>
            {buyer.first_name}
          </Text>
          <Pill {...LEAD_STATUS[stage]} />
        </Row>
        <Text tone="neutral">
          {buyer.source === 'agent_own' ? 'Own client' : 'Platform buyer'} · {buyer.masked_ref}
        </Text>
      </View>
      {buyer_request && <Pill {...BUYER_REQUEST_STATUS[buyer_request]} icon="alert-outline" />}
      <ContactActions lead={lead} />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
