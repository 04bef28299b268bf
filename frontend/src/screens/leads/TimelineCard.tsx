import { formatIstDateTime } from '@rel/domain/rules/ist';
import { entryActor, entryDetail, entryTitle, NOTE_TITLES } from '@rel/domain/rules/leadWork';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { useNow } from '../../hooks/useApi';
import { useTimeline } from '../../hooks/useLeads';
import { useMe } from '../../hooks/useMe';
import { usePalette } from '../../hooks/usePalette';
import type { QueuedNote } from '../../stores/outbox';
import { SPACE } from '../../styles/theme';

function Entry({
  title,
  aside,
  children,
}: {
  title: string;
  aside: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.entry, { borderColor: usePalette().outline }]}>
      <Row spread wrap style={styles.heading}>
        <Text variant="titleSmall">{title}</Text>
        {aside}
      </Row>
      {children}
    </View>
  );
}

export function TimelineCard({ leadId, pending }: { leadId: string; pending: QueuedNote[] }): ReactElement {
  const now = useNow();
  const myId = useMe().data?.id;
  const timeline = useTimeline(leadId);
  // After a lost reply, a note is both stored and still waiting.
  const unseen = pending.filter(({ id }) => !timeline.data?.some((entry) => entry.id === id)).reverse();
  return (
    <Card title="Timeline" icon="history">
      {unseen.map(({ id, kind, text }) => (
        <Entry
          key={id}
          title={NOTE_TITLES[kind]}
          aside={<Pill label="Pending" tone="warning" icon="clock-outline" />}
        >
          <Text tone="neutral">{text}</Text>
        </Entry>
      ))}
      <QueryView query={timeline} skeleton={<Skeleton count={1} />}>
        {(entries) =>
          entries.map((entry) => (
            <Entry
              key={entry.id}
              title={entryTitle(entry)}
              aside={
                <Text variant="bodySmall" tone="neutral">
                  {[entryActor(entry, myId), formatIstDateTime(entry.created_at, now)]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              }
            >
              {entryDetail(entry, now) ? <Text selectable>{entryDetail(entry, now)}</Text> : null}
            </Entry>
          ))
        }
      </QueryView>
      {timeline.showOlder && (
        <Button
          mode="text"
          label="Show older"
          needsNetwork
          busy={timeline.busy}
          onPress={timeline.showOlder}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACE.sm, gap: SPACE.xs },
  heading: { rowGap: 0 },
});
