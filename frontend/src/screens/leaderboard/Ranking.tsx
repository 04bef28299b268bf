import type { Score } from '@rel/domain/api/leaderboard';
import { formatIstMonth } from '@rel/domain/rules/ist';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { CardList } from '../../components/common/CardList';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { usePalette } from '../../hooks/usePalette';
import { useStandings } from '../../hooks/useStandings';
import { SPACE } from '../../styles/theme';

function ScoreRow({ score, mine }: { score: Score; mine: boolean }): ReactElement {
  const { primaryTint } = usePalette();
  return (
    <Panel style={[styles.row, mine && { backgroundColor: primaryTint }]}>
      <Line>
        <Words variant="titleMedium" bold tone="primary" style={styles.rank}>{`#${score.rank}`}</Words>
        <View style={styles.name}>
          <Words variant="titleSmall" numberOfLines={2}>
            {mine ? 'You' : score.name}
          </Words>
          <Words variant="bodySmall" tone="neutral">
            {countOf(score.closings, 'closing')}
          </Words>
        </View>
        <Words variant="titleSmall" bold>
          {countOf(score.points, 'point')}
        </Words>
      </Line>
    </Panel>
  );
}

export function Ranking(): ReactElement {
  const [monthsBack, setMonthsBack] = useState(0);
  const { month, board } = useStandings(monthsBack);
  const me = board.first?.me;
  return (
    <>
      <Line spread>
        <Action
          mode="text"
          icon="chevron-left"
          label="Earlier"
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Words variant="titleMedium" bold>
          {formatIstMonth(month)}
        </Words>
        <Action
          mode="text"
          label="Later"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Line>
      <CardList
        oneColumn
        pages={{ ...board, items: board.items.map((score) => ({ ...score, id: score.agent_id })) }}
        header={
          <Words tone="neutral">
            A visit done earns 10 points, and a booking 100. Each month starts from zero.
          </Words>
        }
        empty={{ icon: 'trophy-outline', title: 'Nobody had joined yet' }}
        renderCard={(score) => <ScoreRow score={score} mine={score.agent_id === me?.agent_id} />}
      />
      {me && (
        <View role="group" aria-label="Your place" style={styles.mine}>
          <ScoreRow score={me} mine />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  rank: { minWidth: 40 },
  name: { flex: 1 },
  mine: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
