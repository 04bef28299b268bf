import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import type { CachedProject } from '../../../hooks/useProject';
import { earningLabel, isSoldOut, type Span } from '../format';

export function EarningLine({ project, span }: { project: CachedProject; span: Span }): ReactElement {
  const soldOut = isSoldOut(project);
  return (
    <View style={styles.earning}>
      <Text variant="bodySmall" tone="neutral">
        {soldOut ? 'Nothing is on sale' : 'You earn about'}
      </Text>
      <Text variant="titleMedium" bold tone={soldOut ? 'error' : 'success'}>
        {soldOut ? 'Sold out' : earningLabel(span)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ earning: { flexGrow: 1, flexShrink: 1 } });
