import { rupees, rupeesShort } from '@rel/domain/rules/money';
import { validityLabel } from '@rel/domain/rules/registrations';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { isHeld, LEAD_STATUS } from '@rel/domain/rules/stages';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { Fact } from '../../components/common/Fact';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Pill } from '../../components/common/Pill';
import { Words } from '../../components/common/Words';
import { useNow } from '../../hooks/useApi';
import { useGoTo } from '../../hooks/useGoTo';
import { ContactActions } from './ContactActions';
import { NeedsPrompt } from './NeedsPrompt';

const UNKNOWN = 'Not filled in';

export function BuyerPanel({ lead }: { lead: AgentLead }): ReactElement {
  const { buyer, stage, registered_until } = lead;
  const now = useNow();
  const { navigate } = useGoTo();
  const [editing, setEditing] = useState(false);
  const ownClient = buyer.source === 'agent_own';
  return (
    <Panel>
      <View>
        <Line spread wrap>
          <Words variant="headlineSmall" role="heading" aria-level={2} bold style={styles.name}>
            {buyer.first_name}
          </Words>
          <Pill {...LEAD_STATUS[stage]} />
        </Line>
        <Words tone="neutral">
          {ownClient ? 'Own client' : 'Platform buyer'} · {buyer.masked_ref}
        </Words>
      </View>
      <ContactActions lead={lead} />
      <Fact label="Budget">{buyer.budget_max ? `Up to ${rupeesShort(buyer.budget_max)}` : UNKNOWN}</Fact>
      <Fact label="Looking for">{buyer.config_wanted ?? UNKNOWN}</Fact>
      <Fact label="Estimated earning">{rupees(lead.est_earning)}</Fact>
      {registered_until && isHeld(stage) ? (
        <Fact label="Registration">{validityLabel(registered_until, now)}</Fact>
      ) : null}
      {lead.lost_reason ? <Fact label="Lost because">{lead.lost_reason}</Fact> : null}
      {ownClient && isHeld(stage) && (
        <Action mode="text" label="Edit needs" onPress={() => setEditing(true)} />
      )}
      {stage === 'booked' && (
        <Action
          mode="text"
          label="Open Bookings"
          onPress={() => navigate('BookingsTab', { screen: 'Bookings' })}
        />
      )}
      {editing && <NeedsPrompt lead={lead} onClose={() => setEditing(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
