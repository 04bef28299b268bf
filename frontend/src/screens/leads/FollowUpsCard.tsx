import { addDays, istDay, istInstant, millis, formatIstDateTime } from '@rel/domain/rules/ist';
import type { FollowUp } from '@rel/domain/schemas/leadWork';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { FollowUpDoneButton } from '../../components/FollowUpDoneButton';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { useFollowUps } from '../../hooks/useLeads';
import { useRowShiftGuard } from '../../hooks/useRowShiftGuard';
import { DateTimeDialog } from './DateTimeDialog';

function FollowUpRow({ followUp, now }: { followUp: FollowUp; now: number }): ReactElement {
  const [moving, setMoving] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);
  const move = useApiMutation('PATCH /leads/{id}/follow-ups/{follow_up_id}');
  const params = { id: followUp.lead_id, follow_up_id: followUp.id };
  const when = formatIstDateTime(followUp.due_at, now);
  const late = millis(followUp.due_at) <= now;

  return (
    <>
      <Row>
        <Text tone={late ? 'error' : undefined} style={styles.when}>
          {late ? `Due ${when}` : when}
        </Text>
        <Button
          mode="text"
          label="Move"
          accessibilityLabel={`Move ${when}`}
          needsNetwork="silently"
          onPress={() => setMoving(true)}
        />
        <FollowUpDoneButton followUp={followUp} name={when} onFailure={setFailure} />
      </Row>
      <ErrorCard failure={failure} />
      {moving && (
        <DateTimeDialog
          title="Move the follow-up"
          initial={followUp.due_at}
          save={(due_at) => move.mutateAsync({ params, body: { due_at } })}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}

export function FollowUpsCard({ leadId }: { leadId: string }): ReactElement {
  const now = useNow();
  const [adding, setAdding] = useState(false);
  const add = useApiMutation('POST /leads/{id}/follow-ups');
  const followUps = useFollowUps(leadId);
  useRowShiftGuard(followUps.data?.map(({ id }) => id) ?? []);
  return (
    <Card title="Follow-ups" icon="bell-outline">
      <QueryView query={followUps} skeleton={<Skeleton count={1} />}>
        {(pending) =>
          pending.length ? (
            pending.map((followUp) => <FollowUpRow key={followUp.id} followUp={followUp} now={now} />)
          ) : (
            <Text tone="neutral">None pending. You get a notice when one is due.</Text>
          )
        }
      </QueryView>
      <Button
        mode="outlined"
        icon="calendar-plus"
        label="Add follow-up"
        needsNetwork="silently"
        onPress={() => setAdding(true)}
      />
      {adding && (
        <DateTimeDialog
          title="Add a follow-up"
          initial={istInstant(addDays(istDay(now), 1), '11:00')}
          save={(due_at) => add.mutateAsync({ params: { id: leadId }, body: { due_at } })}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ when: { flex: 1 } });
