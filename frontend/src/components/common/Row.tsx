import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../styles/theme';

type RowProps = ViewProps & { spread?: boolean; wrap?: boolean };

/** Children side by side: pushed apart with `spread`, and onto more lines with `wrap`. */
export function Row({ spread, wrap, style, ...props }: RowProps): ReactElement {
  return <View {...props} style={[styles.line, spread && styles.spread, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
