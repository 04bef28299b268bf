import { rupees, rupeesShort } from '@rel/domain/rules/money';
import { validityLabel } from '@rel/domain/rules/registrations';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { isHeld, LEAD_STATUS } from '@rel/domain/rules/stages';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useNow } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ContactActions } from './ContactActions';
import { useEarningsHidden } from '../../stores/buyerMode';
import { NeedsDialog } from './NeedsDialog';

const UNKNOWN = 'Not filled in';

export function BuyerCard({ lead }: { lead: AgentLead }): ReactElement {
  const { buyer, stage, registered_until } = lead;
  const now = useNow();
  const { navigate } = useAppNavigation();
  const [editing, setEditing] = useState(false);
  const ownClient = buyer.source === 'agent_own';
  const earningsHidden = useEarningsHidden();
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
          {ownClient ? 'Own client' : 'Platform buyer'} · {buyer.masked_ref}
        </Text>
      </View>
      <ContactActions lead={lead} />
      <DetailRow label="Budget">
        {buyer.budget_max ? `Up to ${rupeesShort(buyer.budget_max)}` : UNKNOWN}
      </DetailRow>
      <DetailRow label="Looking for">{buyer.config_wanted ?? UNKNOWN}</DetailRow>
      {!earningsHidden && <DetailRow label="Estimated earning">{rupees(lead.est_earning)}</DetailRow>}
      {registered_until && isHeld(stage) ? (
        <DetailRow label="Registration">{validityLabel(registered_until, now)}</DetailRow>
      ) : null}
      {lead.lost_reason ? <DetailRow label="Lost because">{lead.lost_reason}</DetailRow> : null}
      {ownClient && isHeld(stage) && (
        <Button mode="text" label="Edit needs" onPress={() => setEditing(true)} />
      )}
      {stage === 'booked' && (
        <Button
          mode="text"
          label="Open Bookings"
          onPress={() => navigate('BookingsTab', { screen: 'Bookings' })}
        />
      )}
      {editing && <NeedsDialog lead={lead} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
