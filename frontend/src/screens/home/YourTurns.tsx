import { formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { MAX_DRIVE_MINUTES, MISSES_TO_SWITCH_OFF } from '@rel/domain/rules/queue';
import type { Turn } from '@rel/domain/schemas/offer';
import { turnExplanation, turnStatus } from '@rel/domain/rules/turns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { CardList } from '../../components/common/CardList';
import { Icon } from '../../components/common/Icon';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Pill } from '../../components/common/Pill';
import { Prompt } from '../../components/common/Prompt';
import { Words } from '../../components/common/Words';
import { useNow, useApiList } from '../../hooks/useApi';
import { useGoTo } from '../../hooks/useGoTo';

const RULES = {
  'First come, first offered':
    'Switching on puts you at the back of the queue. Each visit goes to the first agent who can take it.',
  'Skipped, you keep your place': `A visit passes you by if you are over ${MAX_DRIVE_MINUTES} minutes away, have a visit elsewhere at that time, or are answering another offer.`,
  'After an offer, you go to the back':
    'That holds whether you accept it, decline it or let it run out, so that everyone gets a turn.',
  [`${MISSES_TO_SWITCH_OFF} misses in a row switch you off`]:
    'Only an offer that runs out is a miss. Declining is not.',
};

function QueueRules(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Action
        mode="contained-tonal"
        icon="scale-balance"
        label="How the queue works"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Prompt title="How the queue works" closeLabel="Got it" onClose={() => setOpen(false)}>
          {Object.entries(RULES).map(([rule, detail]) => (
            <View key={rule}>
              <Words variant="titleSmall" bold>
                {rule}
              </Words>
              <Words tone="neutral">{detail}</Words>
            </View>
          ))}
        </Prompt>
      )}
    </>
  );
}

function TurnCard({ turn, now }: { turn: Turn; now: number }): ReactElement {
  const navigation = useGoTo();
  const { lead_id: id } = turn;
  return (
    <Panel onPress={id ? () => navigation.navigate('LeadDetail', { id }) : undefined}>
      <Line spread style={styles.top}>
        <View style={styles.fill}>
          <Words variant="titleMedium" bold>
            {turn.project_name}
          </Words>
          <Words variant="bodySmall" tone="neutral">
            {turn.locality} · {formatSlot(turn, now)}
          </Words>
        </View>
        <Words variant="titleMedium" tone={id ? 'success' : 'neutral'}>
          {rupees(turn.est_earning)}
        </Words>
      </Line>
      <Line>
        <Words style={styles.fill}>{turnExplanation(turn)}</Words>
        {id ? <Icon name="chevron-right" size={20} /> : null}
      </Line>
      <Line spread wrap>
        <Pill {...turnStatus(turn)} />
        <Words variant="bodySmall" tone="neutral">
          {formatIstDateTime(turn.at, now)}
        </Words>
      </Line>
    </Panel>
  );
}

export default function YourTurns(): ReactElement {
  const turns = useApiList('GET /me/turns', {}, { offline: true, staleTime: 0 });
  const now = useNow();
  return (
    <CardList
      pages={turns}
      oneColumn
      header={<QueueRules />}
      renderCard={(turn) => <TurnCard turn={turn} now={now} />}
      empty={{
        icon: 'history',
        title: 'No turns yet',
        hint: 'While you take leads, every offer shows here, and so does each visit that passes you by, with the reason.',
      }}
    />
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, fill: { flex: 1 } });
