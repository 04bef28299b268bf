import { istDay, millis, formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import type { Lead } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useNow } from '../hooks/useApi';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenLeads } from '../hooks/useLeads';
import { SPACE, TOUCH_TARGET } from '../styles/theme';
import { Card } from './common/Card';
import { Icon } from './common/Icon';
import { QueryView } from './common/QueryView';
import { Skeleton } from './common/Skeleton';
import { Text } from './common/Text';

const FOLLOW_UPS_SHOWN = 5;

function AgendaRow({ lead, when, late }: { lead: Lead; when: string; late?: boolean }): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigate('LeadDetail', { id: lead.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={2}>
          {lead.buyer.first_name} · {lead.project.name}
        </Text>
        <Text tone={late ? 'error' : 'neutral'}>{late ? `Due ${when}` : when}</Text>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}

/** Derived from the offline copy of the open leads, so that it stays right offline past midnight. */
export function TodayAgenda(): ReactElement {
  const open = useOpenLeads();
  const now = useNow();
  const visits = open.items
    .map(({ lead }) => lead)
    .filter(({ visit_slot_start: start }) => istDay(start) === istDay(now))
    .filter(({ stage, visit_slot_start: start }) => stage === 'locked' || millis(start) > now)
    .sort((a, b) => millis(a.visit_slot_start) - millis(b.visit_slot_start));
  const followUps = open.items
    .flatMap(({ lead, follow_ups }) => follow_ups.map((followUp) => ({ ...followUp, lead })))
    .sort((a, b) => millis(a.due_at) - millis(b.due_at));
  return (
    <QueryView query={open} skeleton={<Skeleton count={1} />}>
      {() => (
        <>
          <Card title="Today's visits" icon="map-marker-outline">
            {visits.map((lead) => (
              <AgendaRow key={lead.id} lead={lead} when={formatSlot(lead, now)} />
            ))}
            {!visits.length && <Text tone="neutral">No visits today.</Text>}
          </Card>
          <Card title="Pending follow-ups" icon="bell-outline">
            {followUps.slice(0, FOLLOW_UPS_SHOWN).map(({ id, lead, due_at }) => (
              <AgendaRow
                key={id}
                lead={lead}
                when={formatIstDateTime(due_at, now)}
                late={millis(due_at) <= now}
              />
            ))}
            {followUps.length > FOLLOW_UPS_SHOWN && (
              <Text tone="neutral">And {followUps.length - FOLLOW_UPS_SHOWN} more, shown in Leads.</Text>
            )}
            {!followUps.length && <Text tone="neutral">None. Schedule one from a lead.</Text>}
          </Card>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
});
