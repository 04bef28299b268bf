import type { Tone } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Line } from './Line';
import { Panel } from './Panel';
import { Words } from './Words';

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
  return (
    <Panel onPress={onPress} style={styles.figure}>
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
  figure: { flexGrow: 1, flexBasis: 136, alignSelf: 'stretch', gap: SPACE.xs },
  label: { textTransform: 'uppercase', flexShrink: 1 },
});
