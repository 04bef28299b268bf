import type { CostLine } from '@rel/domain/rules/costSheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACE } from '../../../styles/theme';

/** `blank` keeps the lines in place, without figures, while a field holds an error. */
export function CostLines({ lines, blank }: { lines: CostLine[]; blank?: boolean }): ReactElement {
  const { primaryTint } = usePalette();
  return (
    <View style={styles.lines}>
      {lines.map(({ label, value, result }, index) =>
        result ? (
          <Row
            key={index}
            spread
            wrap
            aria-live="polite"
            style={[styles.result, { backgroundColor: primaryTint }]}
          >
            <Text variant="titleSmall">{label}</Text>
            <Text variant="titleMedium" bold tone="primary">
              {blank ? '—' : value}
            </Text>
          </Row>
        ) : (
          <Row key={index} style={styles.line}>
            <Text tone="neutral" style={styles.label}>
              {label}
            </Text>
            <Text variant="titleSmall">{blank ? '—' : value}</Text>
          </Row>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { alignItems: 'flex-start' },
  label: { flex: 1 },
  result: { borderRadius: RADIUS.field, paddingHorizontal: 12, paddingVertical: SPACE.sm, rowGap: 0 },
});
