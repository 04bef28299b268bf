import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, Animated, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { usePalette } from '../../hooks/usePalette';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SPACE } from '../../styles/theme';

const THUMB = 32;
const SLIDE_MS = 180;

interface BigSwitchProps {
  label: string;
  caption: string;
  on: boolean;
  busy: boolean;
  onPress(): void;
}

/** The whole row is the switch. The stock one flips before the server has agreed, and can't show a wait. */
export function BigSwitch({ label, caption, on, busy, onPress }: BigSwitchProps): ReactElement {
  const palette = usePalette();
  const [track, edge, thumb] = on
    ? [palette.primary, palette.primary, palette.onPrimary]
    : [palette.variant, palette.fieldOutline, palette.fieldOutline];
  const reducedMotion = useReducedMotion();
  const [left] = useState(() => new Animated.Value(on ? THUMB : 0));
  useEffect(() => {
    const slide = { toValue: on ? THUMB : 0, duration: reducedMotion ? 0 : SLIDE_MS, useNativeDriver: false };
    Animated.timing(left, slide).start();
  }, [on, reducedMotion, left]);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      accessibilityHint={caption}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <Text variant="titleLarge" bold>
          {label}
        </Text>
        <Text tone={on ? 'primary' : 'neutral'}>{caption}</Text>
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: track, borderColor: edge }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: thumb, left }]}>
          {busy ? (
            <ActivityIndicator color={track} />
          ) : (
            <Icon name={on ? 'check-bold' : 'power'} size={20} color={track} />
          )}
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  pressed: { opacity: 0.7 },
  texts: { flex: 1 },
  track: { width: 2 * THUMB + SPACE.sm, padding: 2, borderWidth: 2, borderRadius: THUMB },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB, alignItems: 'center', justifyContent: 'center' },
});
