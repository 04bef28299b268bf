import { type Tone, toneColors } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Action } from './Action';
import { Icon, type IconName } from './Icon';
import { Line } from './Line';
import { Words } from './Words';

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  text: string;
  action?: { label: string; onPress(): void };
}

/** A tinted banner, with at most one action. */
export function Callout({ tone, icon, text, action }: CalloutProps): ReactElement {
  const colors = toneColors(usePalette(), tone);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: colors.tint }]}
    >
      <Line style={styles.message}>
        <Icon name={icon} size={20} color={colors.text} />
        <Words style={styles.text}>{text}</Words>
      </Line>
      {action && <Action {...action} mode="text" textColor={colors.text} style={styles.action} />}
    </View>
  );
}

export function FailureCard({
  failure,
  onRetry,
}: {
  failure: Error | null;
  onRetry?: () => void;
}): ReactElement | null {
  const action = onRetry && { label: 'Retry', onPress: () => onRetry() };
  return (
    failure && <Callout tone="error" icon="alert-circle-outline" text={failure.message} action={action} />
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: RADIUS.card },
  message: { alignItems: 'flex-start', padding: 12 },
  text: { flex: 1 },
  action: { alignSelf: 'flex-end', marginTop: -SPACE.md, marginRight: SPACE.xs },
});
