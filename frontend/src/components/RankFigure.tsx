import { ordinal } from '@rel/domain/rules/turns';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { FigureCard } from './common/FigureCard';

export function RankFigure(): ReactElement {
  const navigation = useAppNavigation();
  const me = useLeaderboard().board.first?.me;
  return (
    <FigureCard
      icon="trophy-outline"
      label="Rank"
      value={me?.rank ? ordinal(me.rank) : '–'}
      subtitle={
        me ? `This month · ${me.points ? countOf(me.points, 'point') : 'No points yet'}` : 'This month'
      }
      onPress={() => navigation.navigate('Leaderboard')}
    />
  );
}
