import { rupees } from '@rel/domain/rules/money';
import type { Tone } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import type { CachedProject } from '../../../hooks/useProject';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { earningLabel, isSoldOut, type Span, unitsOnSale } from '../format';

function describe(
  project: CachedProject,
  span: Span,
  earningsHidden: boolean,
): [caption: string, figure: string, tone?: Tone] {
  if (isSoldOut(project)) return ['Nothing is on sale', 'Sold out', 'error'];
  if (!earningsHidden) return ['You earn about', earningLabel(span), 'success'];
  const rates = unitsOnSale(project).flatMap(({ type, price_per_sqft }) =>
    span.types.includes(type) ? price_per_sqft : [],
  );
  return ['Per sq ft, from', rupees(Math.min(...rates))];
}

/** The earning or, in front of a buyer, the rate, so that no gap shows where it was. */
export function EarningLine({ project, span }: { project: CachedProject; span: Span }): ReactElement {
  const [caption, figure, tone] = describe(project, span, useEarningsHidden());
  return (
    <View style={styles.earning}>
      <Text variant="bodySmall" tone="neutral">
        {caption}
      </Text>
      <Text variant="titleMedium" bold tone={tone}>
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ earning: { flexGrow: 1, flexShrink: 1 } });
