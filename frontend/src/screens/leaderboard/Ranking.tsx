import type { Score } from '@rel/domain/api/leaderboard';
import { formatIstMonth } from '@rel/domain/rules/ist';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';

function ScoreRow({ score, mine }: { score: Score; mine: boolean }): ReactElement {
  const { primaryTint } = usePalette();
  return (
    <View {...(mine && { role: 'group', 'aria-label': 'Your place' })}>
      <Card style={[styles.row, mine && { backgroundColor: primaryTint }]}>
        <Row>
          <Text variant="titleMedium" bold tone="primary" style={styles.rank}>
            {score.rank ? `#${score.rank}` : '–'}
          </Text>
          <View style={styles.name}>
            <Text variant="titleSmall" numberOfLines={2}>
              {mine ? 'You' : score.name}
            </Text>
            <Text variant="bodySmall" tone="neutral">
              {countOf(score.closings, 'closing')}
            </Text>
          </View>
          <Text variant="titleSmall" bold>
            {countOf(score.points, 'point')}
          </Text>
        </Row>
      </Card>
    </View>
  );
}

export function Ranking(): ReactElement {
  const [monthsBack, setMonthsBack] = useState(0);
  const { month, board } = useLeaderboard(monthsBack);
  const me = board.first?.me;
  return (
    <>
      <Row spread>
        <Button
          mode="text"
          icon="chevron-left"
          label="Earlier"
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text variant="titleMedium" bold>
          {formatIstMonth(month)}
        </Text>
        <Button
          mode="text"
          label="Later"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <CardList
        oneColumn
        pages={{ ...board, items: board.items.map((score) => ({ ...score, id: score.agent_id })) }}
        header={
          <Text tone="neutral">
            A visit done earns 10 points, and a booking 100. Each month starts from zero.
          </Text>
        }
        empty={{ icon: 'trophy-outline', title: 'Nobody had joined yet' }}
        renderCard={(score) => <ScoreRow score={score} mine={score.agent_id === me?.agent_id} />}
      />
      {me && !board.items.some(({ agent_id }) => agent_id === me.agent_id) && (
        <View style={styles.mine}>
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
