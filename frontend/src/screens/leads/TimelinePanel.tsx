import { formatIstDateTime } from '@rel/domain/rules/ist';
import { entryTitle, NOTE_TITLES } from '@rel/domain/rules/leadWork';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { Bones } from '../../components/common/Bones';
import { Line } from '../../components/common/Line';
import { Loaded } from '../../components/common/Loaded';
import { Panel } from '../../components/common/Panel';
import { Pill } from '../../components/common/Pill';
import { Words } from '../../components/common/Words';
import { useNow } from '../../hooks/useApi';
import { useTimeline } from '../../hooks/useLeads';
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
      <Line spread wrap style={styles.heading}>
        <Words variant="titleSmall">{title}</Words>
        {aside}
      </Line>
      {children}
    </View>
  );
}

export function TimelinePanel({ leadId, pending }: { leadId: string; pending: QueuedNote[] }): ReactElement {
  const now = useNow();
  const timeline = useTimeline(leadId);
  // After a lost reply, a note is both stored and still waiting.
  const unseen = pending.filter(({ id }) => !timeline.data?.some((entry) => entry.id === id)).reverse();
  return (
    <Panel title="Timeline" icon="history">
      {unseen.map(({ id, kind, text }) => (
        <Entry
          key={id}
          title={NOTE_TITLES[kind]}
          aside={<Pill label="Pending" tone="warning" icon="clock-outline" />}
        >
          <Words tone="neutral">{text}</Words>
        </Entry>
      ))}
      <Loaded query={timeline} skeleton={<Bones count={1} />}>
        {(entries) =>
          entries.map((entry) => (
            <Entry
              key={entry.id}
              title={entryTitle(entry)}
              aside={
                <Words variant="bodySmall" tone="neutral">
                  {formatIstDateTime(entry.created_at, now)}
                </Words>
              }
            >
              {entry.event.type === 'note' && <Words selectable>{entry.event.text}</Words>}
            </Entry>
          ))
        }
      </Loaded>
      {timeline.showOlder && (
        <Action
          mode="text"
          label="Show older"
          needsNetwork
          busy={timeline.busy}
          onPress={timeline.showOlder}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  entry: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACE.sm, gap: SPACE.xs },
  heading: { rowGap: 0 },
});
