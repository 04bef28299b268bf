import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioChips } from '../../components/common/Chip';
import { SPACE } from '../../styles/theme';
import { Milestones } from './Milestones';
import { Ranking } from './Ranking';

const VIEWS = ['Ranking', 'Milestones'] as const;

export default function Leaderboard(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Ranking');
  return (
    <>
      <View style={styles.views}>
        <RadioChips label="Show" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'Ranking' ? <Ranking /> : <Milestones />}
    </>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm } });
