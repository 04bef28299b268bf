import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useApiList } from '../../hooks/useApi';
import { usePalette } from '../../hooks/usePalette';

export function Milestones(): ReactElement {
  const milestones = useApiList('GET /milestones', {}, { offline: true });
  const { outline, primary } = usePalette();
  const closings = milestones.first?.closings ?? 0;
  return (
    <CardList
      pages={milestones}
      empty={{
        icon: 'gift-outline',
        title: 'No milestones yet',
        hint: 'Operations sets the rewards that closings unlock.',
      }}
      renderCard={({ reward, closings_needed, unlocked }) => (
        <Card title={reward} icon="gift-outline">
          <Row spread wrap>
            <Text tone="neutral">{`${Math.min(closings, closings_needed)} of ${countOf(closings_needed, 'closing')}`}</Text>
            <Pill
              label={unlocked ? 'Unlocked' : 'Locked'}
              tone={unlocked ? 'success' : 'neutral'}
              icon={unlocked ? 'lock-open-variant' : 'lock'}
            />
          </Row>
          <View style={[styles.bar, { backgroundColor: outline }]}>
            <View
              style={[
                styles.bar,
                { backgroundColor: primary, width: `${Math.min(100, (100 * closings) / closings_needed)}%` },
              ]}
            />
          </View>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
