import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';
import { Row } from './Row';
import { Text } from './Text';

/** A label and its value under a hairline. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { outline } = usePalette();
  return (
    <Row spread wrap style={[styles.fact, { borderColor: outline }]}>
      <Text tone="neutral">{label}</Text>
      <Text variant="titleSmall" style={styles.value}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACE.sm, rowGap: 0 },
  value: { flexShrink: 1, maxWidth: '100%' },
});
