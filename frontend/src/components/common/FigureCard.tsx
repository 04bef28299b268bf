import type { Tone } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '../../styles/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const [MIN_WIDTH, FRAME_WIDTH, DIGIT_WIDTH] = [136, 40, 15];

interface FigureProps {
  icon: IconName;
  label: string;
  value: string;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Shares a wrapping `Row` with its neighbours. */
export function FigureCard({ icon, label, value, subtitle, tone, onPress }: FigureProps): ReactElement {
  // A long amount takes a row of its own, since it misreads when broken over two lines.
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(MIN_WIDTH, FRAME_WIDTH + value.length * DIGIT_WIDTH * fontScale);
  return (
    <Card onPress={onPress} style={[styles.figure, { flexBasis }]}>
      <Row>
        <Icon name={icon} size={16} />
        <Text variant="labelSmall" tone="neutral" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text variant="headlineSmall" bold tone={tone}>
        {value}
      </Text>
      {subtitle ? (
        <Text variant="bodySmall" tone="neutral">
          {subtitle}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: SPACE.xs },
  label: { textTransform: 'uppercase', flexShrink: 1 },
});
