import type { Tone } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Line } from './Line';
import { Panel } from './Panel';
import { Words } from './Words';

const [LEAST_WIDTH, FRAME_WIDTH, DIGIT_WIDTH] = [136, 40, 15];

interface FigureProps {
  icon: IconName;
  label: string;
  value: string;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Shares a wrapping `Line` with its neighbours. */
export function FigureCard({ icon, label, value, subtitle, tone, onPress }: FigureProps): ReactElement {
  // A long amount takes a row of its own, since it misreads when broken over two lines.
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(LEAST_WIDTH, FRAME_WIDTH + value.length * DIGIT_WIDTH * fontScale);
  return (
    <Panel onPress={onPress} style={[styles.figure, { flexBasis }]}>
      <Line>
        <Icon name={icon} size={16} />
        <Words variant="labelSmall" tone="neutral" style={styles.label}>
          {label}
        </Words>
      </Line>
      <Words variant="headlineSmall" bold tone={tone}>
        {value}
      </Words>
      {subtitle ? (
        <Words variant="bodySmall" tone="neutral">
          {subtitle}
        </Words>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: SPACE.xs },
  label: { textTransform: 'uppercase', flexShrink: 1 },
});
