import { type Status, toneColors } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Pill({
  label,
  tone,
  icon,
  accessibilityLabel,
}: Status & { icon?: IconName; accessibilityLabel?: string }): ReactElement {
  const { text, tint } = toneColors(usePalette(), tone);
  const description = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : {};
  return (
    <Row style={[styles.pill, { backgroundColor: tint }]} {...description}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="labelMedium" tone={tone} bold style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function scoreTone(score: number): 'success' | 'warning' | 'error' {
  return score >= 80 ? 'success' : score >= 60 ? 'warning' : 'error';
}

export function ScorePill({ score }: { score: number }): ReactElement {
  return (
    <Pill
      label={String(score)}
      tone={scoreTone(score)}
      icon="star"
      accessibilityLabel={`Score ${score} of 100`}
    />
  );
}

export function VerifiedPill(): ReactElement {
  return <Pill label="RERA verified" tone="primary" icon="check-decagram" />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    borderRadius: RADIUS.chip,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
