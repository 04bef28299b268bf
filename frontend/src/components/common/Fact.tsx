import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';
import { Line } from './Line';
import { Words } from './Words';

/** A label and its value under a hairline. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { outline } = usePalette();
  return (
    <Line spread wrap style={[styles.fact, { borderColor: outline }]}>
      <Words tone="neutral">{label}</Words>
      <Words variant="titleSmall" style={styles.value}>
        {children}
      </Words>
    </Line>
  );
}

const styles = StyleSheet.create({
  fact: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACE.sm, rowGap: 0 },
  value: { flexShrink: 1, maxWidth: '100%' },
});
