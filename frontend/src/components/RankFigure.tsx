import { ordinal } from '@rel/domain/rules/turns';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { useGoTo } from '../hooks/useGoTo';
import { useStandings } from '../hooks/useStandings';
import { FigureCard } from './common/FigureCard';

export function RankFigure(): ReactElement {
  const navigation = useGoTo();
  const me = useStandings().board.first?.me;
  return (
    <FigureCard
      icon="trophy-outline"
      label="Rank"
      value={me ? ordinal(me.rank) : '–'}
      subtitle={me ? `This month · ${countOf(me.points, 'point')}` : 'This month'}
      onPress={() => navigation.navigate('Leaderboard')}
    />
  );
}
