import { formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { MAX_DRIVE_MINUTES, MISSES_TO_SWITCH_OFF } from '@rel/domain/rules/queue';
import type { Turn } from '@rel/domain/schemas/offer';
import { turnExplanation, turnStatus } from '@rel/domain/rules/turns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { Dialog } from '../../components/common/Dialog';
import { Icon } from '../../components/common/Icon';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useNow, useApiList } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEarningsHidden } from '../../stores/buyerMode';

const RULES = {
  'First come, first offered':
    'Switching on puts you at the back of the queue. Each visit goes to the first agent who can take it.',
  'Skipped, you keep your place': `A visit passes you by if you are over ${MAX_DRIVE_MINUTES} minutes away, have a visit elsewhere at that time, are answering another offer, or are outside your offer hours.`,
  'After an offer, you go to the back':
    'That holds whether you accept it, decline it or let it run out, so that everyone gets a turn.',
  [`${MISSES_TO_SWITCH_OFF} misses in a row switch you off`]:
    'Only an offer that runs out is a miss. Declining is not.',
};

function QueueRules(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        mode="contained-tonal"
        icon="scale-balance"
        label="How the queue works"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title="How the queue works" closeLabel="Got it" onClose={() => setOpen(false)}>
          {Object.entries(RULES).map(([rule, detail]) => (
            <View key={rule}>
              <Text variant="titleSmall" bold>
                {rule}
              </Text>
              <Text tone="neutral">{detail}</Text>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

function TurnCard({ turn, now }: { turn: Turn; now: number }): ReactElement {
  const navigation = useAppNavigation();
  const earningsHidden = useEarningsHidden();
  const { lead_id: id } = turn;
  return (
    <Card onPress={id ? () => navigation.navigate('LeadDetail', { id }) : undefined}>
      <Row spread style={styles.top}>
        <View style={styles.fill}>
          <Text variant="titleMedium" bold>
            {turn.project_name}
          </Text>
          <Text variant="bodySmall" tone="neutral">
            {turn.locality} · {formatSlot(turn, now)}
          </Text>
        </View>
        {!earningsHidden && (
          <Text variant="titleMedium" tone={id ? 'success' : 'neutral'}>
            {rupees(turn.est_earning)}
          </Text>
        )}
      </Row>
      <Row>
        <Text style={styles.fill}>{turnExplanation(turn)}</Text>
        {id ? <Icon name="chevron-right" size={20} /> : null}
      </Row>
      <Row spread wrap>
        <Pill {...turnStatus(turn)} />
        <Text variant="bodySmall" tone="neutral">
          {formatIstDateTime(turn.at, now)}
        </Text>
      </Row>
    </Card>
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
