import { addDays, istDay, istInstant, millis, formatIstDateTime } from '@rel/domain/rules/ist';
import type { FollowUp } from '@rel/domain/schemas/leadWork';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/common/Action';
import { Bones } from '../../components/common/Bones';
import { FailureCard } from '../../components/common/Callout';
import { Line } from '../../components/common/Line';
import { Loaded } from '../../components/common/Loaded';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { LEAD_ROUTES, useFollowUps } from '../../hooks/useLeads';
import { MomentPrompt } from './MomentPrompt';

const CHANGE = 'PATCH /leads/{id}/follow-ups/{follow_up_id}';

function FollowUpRow({ followUp, now }: { followUp: FollowUp; now: number }): ReactElement {
  const [moving, setMoving] = useState(false);
  const [move, finish] = [useApiMutation(CHANGE, [...LEAD_ROUTES]), useApiMutation(CHANGE, [...LEAD_ROUTES])];
  const params = { id: followUp.lead_id, follow_up_id: followUp.id };
  const when = formatIstDateTime(followUp.due_at, now);
  const late = millis(followUp.due_at) <= now;
  return (
    <>
      <Line>
        <Words tone={late ? 'error' : undefined} style={styles.when}>
          {late ? `Due ${when}` : when}
        </Words>
        <Action
          mode="text"
          label="Move"
          accessibilityLabel={`Move ${when}`}
          onPress={() => setMoving(true)}
        />
        <Action
          mode="text"
          label="Done"
          accessibilityLabel={`Done ${when}`}
          busy={finish.isPending}
          onPress={() => finish.mutate({ params, body: { done: true } })}
        />
      </Line>
      <FailureCard failure={finish.error} />
      {moving && (
        <MomentPrompt
          title="Move the follow-up"
          initial={followUp.due_at}
          save={(due_at) => move.mutateAsync({ params, body: { due_at } })}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}

export function FollowUpsPanel({ leadId }: { leadId: string }): ReactElement {
  const now = useNow();
  const [adding, setAdding] = useState(false);
  const add = useApiMutation('POST /leads/{id}/follow-ups', [...LEAD_ROUTES]);
  return (
    <Panel title="Follow-ups" icon="bell-outline">
      <Loaded query={useFollowUps(leadId)} skeleton={<Bones count={1} />}>
        {(pending) =>
          pending.length ? (
            pending.map((followUp) => <FollowUpRow key={followUp.id} followUp={followUp} now={now} />)
          ) : (
            <Words tone="neutral">None pending. You get a notice when one is due.</Words>
          )
        }
      </Loaded>
      <Action mode="outlined" icon="calendar-plus" label="Add follow-up" onPress={() => setAdding(true)} />
      {adding && (
        <MomentPrompt
          title="Add a follow-up"
          initial={istInstant(addDays(istDay(now), 1), '11:00')}
          save={(due_at) => add.mutateAsync({ params: { id: leadId }, body: { due_at } })}
          onClose={() => setAdding(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ when: { flex: 1 } });
