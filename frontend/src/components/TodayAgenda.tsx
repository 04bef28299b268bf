import { istDay, millis, formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import type { Lead } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useNow } from '../hooks/useApi';
import { useGoTo } from '../hooks/useGoTo';
import { useOpenLeads } from '../hooks/useLeads';
import { SPACE, TOUCH } from '../styles/theme';
import { Bones } from './common/Bones';
import { Icon } from './common/Icon';
import { Loaded } from './common/Loaded';
import { Panel } from './common/Panel';
import { Words } from './common/Words';

const FOLLOW_UPS_SHOWN = 5;

function AgendaRow({ lead, when, late }: { lead: Lead; when: string; late?: boolean }): ReactElement {
  const { navigate } = useGoTo();
  return (
    <Pressable
      role="button"
      onPress={() => navigate('LeadDetail', { id: lead.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Words variant="titleSmall" numberOfLines={2}>
          {lead.buyer.first_name} · {lead.project.name}
        </Words>
        <Words tone={late ? 'error' : 'neutral'}>{late ? `Due ${when}` : when}</Words>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}

/** Worked out from the phone's copy of the open leads, so that it stays right offline past midnight. */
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
    <Loaded query={open} skeleton={<Bones count={1} />}>
      {() => (
        <>
          <Panel title="Today's visits" icon="map-marker-outline">
            {visits.map((lead) => (
              <AgendaRow key={lead.id} lead={lead} when={formatSlot(lead, now)} />
            ))}
            {!visits.length && <Words tone="neutral">No visits today.</Words>}
          </Panel>
          <Panel title="Pending follow-ups" icon="bell-outline">
            {followUps.slice(0, FOLLOW_UPS_SHOWN).map(({ id, lead, due_at }) => (
              <AgendaRow
                key={id}
                lead={lead}
                when={formatIstDateTime(due_at, now)}
                late={millis(due_at) <= now}
              />
            ))}
            {followUps.length > FOLLOW_UPS_SHOWN && (
              <Words tone="neutral">And {followUps.length - FOLLOW_UPS_SHOWN} more, shown in Leads.</Words>
            )}
            {!followUps.length && <Words tone="neutral">None. Schedule one from a lead.</Words>}
          </Panel>
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  pressed: { opacity: 0.6 },
  words: { flex: 1 },
});
