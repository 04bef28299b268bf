import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../../components/common/Words';
import type { KnownProject } from '../../../hooks/useProject';
import { earningLabel, isSoldOut, type Span } from '../wording';

export function EarningLine({ project, span }: { project: KnownProject; span: Span }): ReactElement {
  const soldOut = isSoldOut(project);
  return (
    <View style={styles.earning}>
      <Words variant="bodySmall" tone="neutral">
        {soldOut ? 'Nothing is on sale' : 'You earn about'}
      </Words>
      <Words variant="titleMedium" bold tone={soldOut ? 'error' : 'success'}>
        {soldOut ? 'Sold out' : earningLabel(span)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ earning: { flexGrow: 1, flexShrink: 1 } });
