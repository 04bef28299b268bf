import { type Tone, toneColors } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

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
      <Row style={styles.message}>
        <Icon name={icon} size={20} color={colors.text} />
        <Text style={styles.text}>{text}</Text>
      </Row>
      {action && <Button {...action} mode="text" textColor={colors.text} style={styles.action} />}
    </View>
  );
}

export function ErrorCard({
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
