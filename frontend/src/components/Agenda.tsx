import { istDay, millis, formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import { BUYER_REQUEST_STATUS, hasVisitAhead, isOverdue } from '@rel/domain/rules/visits';
import type { Lead } from '@rel/domain/schemas/lead';
import type { OfflineLead } from '@rel/domain/schemas/leadWork';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useNow } from '../hooks/useApi';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenLeads } from '../hooks/useLeads';
import { useRowShiftGuard } from '../hooks/useRowShiftGuard';
import { SPACE, TOUCH_TARGET } from '../styles/theme';
import { ErrorCard } from './common/Callout';
import { Card } from './common/Card';
import { Icon, type IconName } from './common/Icon';
import { Pill } from './common/Pill';
import { QueryView } from './common/QueryView';
import { Row } from './common/Row';
import { Skeleton } from './common/Skeleton';
import { Text } from './common/Text';
import { FollowUpDoneButton } from './FollowUpDoneButton';

const ROWS_SHOWN = 5;

function AgendaRow({
  lead,
  children,
  action,
}: {
  lead: Lead;
  children: ReactNode;
  action?: ReactNode;
}): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Row>
      <Pressable
        role="button"
        onPress={() => navigate('LeadDetail', { id: lead.id })}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.texts}>
          <Text variant="titleSmall" numberOfLines={2}>
            {lead.buyer.first_name} · {lead.project.name}
          </Text>
          {children}
        </View>
        {!action && <Icon name="chevron-right" />}
      </Pressable>
      {action}
    </Row>
  );
}

function Remainder({ count }: { count: number }): ReactElement | null {
  return count > 0 ? <Text tone="neutral">And {count} more, shown in Leads.</Text> : null;
}

interface VisitsProps {
  title: string;
  icon: IconName;
  leads: Lead[];
  now: number;
  limit?: number;
  /** Without it, a card with no visits is left out. */
  empty?: string;
}

function Visits({ title, icon, leads, now, limit = ROWS_SHOWN, empty }: VisitsProps): ReactElement | null {
  if (!leads.length && !empty) return null;
  return (
    <Card title={title} icon={icon}>
      {leads.slice(0, limit).map((lead) => (
        <AgendaRow key={lead.id} lead={lead}>
          <Text tone="neutral">{formatSlot(lead, now)}</Text>
          {lead.buyer_request && <Pill {...BUYER_REQUEST_STATUS[lead.buyer_request]} />}
        </AgendaRow>
      ))}
      <Remainder count={leads.length - limit} />
      {!leads.length && <Text tone="neutral">{empty}</Text>}
    </Card>
  );
}

function FollowUps({ open, now }: { open: OfflineLead[]; now: number }): ReactElement {
  const [failure, setFailure] = useState<Error | null>(null);
  const pending = open
    .flatMap(({ lead, follow_ups }) => follow_ups.map((followUp) => ({ ...followUp, lead })))
    .sort((a, b) => millis(a.due_at) - millis(b.due_at));
  const shown = pending.slice(0, ROWS_SHOWN);
  useRowShiftGuard(shown.map(({ id }) => id));
  return (
    <Card title="Pending follow-ups" icon="bell-outline">
      {shown.map(({ lead, ...followUp }) => {
        const when = formatIstDateTime(followUp.due_at, now);
        const late = millis(followUp.due_at) <= now;
        const name = `${lead.buyer.first_name}, ${when}`;
        return (
          <AgendaRow
            key={followUp.id}
            lead={lead}
            action={<FollowUpDoneButton followUp={followUp} name={name} onFailure={setFailure} />}
          >
            <Text tone={late ? 'error' : 'neutral'}>{late ? `Due ${when}` : when}</Text>
          </AgendaRow>
        );
      })}
      <ErrorCard failure={failure} />
      <Remainder count={pending.length - shown.length} />
      {!pending.length && <Text tone="neutral">None. Schedule one from a lead.</Text>}
    </Card>
  );
}

/** Derived from the offline copy of the open leads, so that it stays right offline past midnight. */
export function Agenda(): ReactElement {
  const open = useOpenLeads();
  const now = useNow();
  const leads = open.items
    .map(({ lead }) => lead)
    .sort((a, b) => millis(a.visit_slot_start) - millis(b.visit_slot_start));
  const ahead = leads.filter((lead) => hasVisitAhead(lead, now));
  const onLaterDay = ({ visit_slot_start }: Lead): boolean => istDay(visit_slot_start) > istDay(now);
  return (
    <QueryView query={open} skeleton={<Skeleton count={1} />}>
      {() => (
        <>
          <Visits
            title="Today's visits"
            icon="map-marker-outline"
            leads={ahead.filter((lead) => !onLaterDay(lead))}
            now={now}
            limit={Infinity}
            empty="No visits today."
          />
          <Visits
            title="How did it go?"
            icon="clock-alert-outline"
            leads={leads.filter((lead) => isOverdue(lead, now))}
            now={now}
          />
          <Visits title="Coming visits" icon="calendar-outline" leads={ahead.filter(onLaterDay)} now={now} />
          <FollowUps open={open.items} now={now} />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
});
