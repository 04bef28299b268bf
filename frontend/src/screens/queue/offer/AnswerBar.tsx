import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useForeground } from '../../../hooks/useForeground';
import { usePalette } from '../../../hooks/usePalette';
import { OFFLINE_MESSAGE, useConnection } from '../../../stores/connection';
import type { Answer, OpenOffer } from '../../../stores/offerSheet';
import { RADIUS, SPACE } from '../../../styles/theme';

/** Longer than it takes to see a change and stop a thumb, shorter than it takes to read the offer. */
const IGNORE_PRESSES_MS = 700;

/** False for a moment after the sheet comes into view. */
function useAcceptsPresses(): boolean {
  const foreground = useForeground();
  const [acceptsPresses, setAcceptsPresses] = useState(false);
  useEffect(() => {
    if (!foreground) return;
    const timer = setTimeout(() => setAcceptsPresses(true), IGNORE_PRESSES_MS);
    return () => {
      clearTimeout(timer);
      setAcceptsPresses(false);
    };
  }, [foreground]);
  return acceptsPresses;
}

interface AnswerButtonProps {
  label: string;
  color: string;
  appearance: ViewStyle;
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

/** Paper's button cuts its label short at large text sizes, and would grey out while presses are ignored. */
function AnswerButton({
  label,
  color,
  appearance,
  busy,
  disabled,
  onPress,
}: AnswerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, appearance, pressed && styles.pressed]}
    >
      {busy && <ActivityIndicator aria-label="Sending" color={color} style={StyleSheet.absoluteFill} />}
      <Text variant="titleMedium" bold style={[styles.label, { color }, busy && styles.invisible]}>
        {label}
      </Text>
    </Pressable>
  );
}

interface AnswerBarProps {
  open: OpenOffer;
  onAnswer(answer: Answer): void;
}

export function AnswerBar({ open, onAnswer }: AnswerBarProps): ReactElement {
  const { answer, resending, practice, previous } = open;
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const acceptsPresses = useAcceptsPresses();
  const offline = useConnection(({ online }) => !online && !practice && !answer);
  const locked = !acceptsPresses || answer !== null;
  const note = offline ? OFFLINE_MESSAGE : resending && 'Poor connection. Sending your accept again…';
  const [accept, onAccept] = offline
    ? [palette.outline, palette.quietText]
    : [palette.success, palette.onSuccess];
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom + SPACE.sm, SPACE.md) }]}>
      {previous && !note && (
        <Text variant="bodySmall" tone="neutral" style={styles.note}>
          Your last offer: {previous}
        </Text>
      )}
      {note && (
        <Text
          role="status"
          accessibilityLiveRegion="polite"
          tone={offline ? 'error' : 'warning'}
          bold
          style={styles.note}
        >
          {note}
        </Text>
      )}
      <Row wrap style={styles.buttons}>
        <AnswerButton
          label="Decline"
          color={palette.text}
          appearance={{ flexGrow: 1, borderWidth: 1, borderColor: palette.fieldOutline }}
          busy={answer === 'decline'}
          disabled={locked}
          onPress={() => onAnswer('decline')}
        />
        <AnswerButton
          label="Accept"
          color={onAccept}
          appearance={{ flexGrow: 4, backgroundColor: accept }}
          busy={answer === 'accept'}
          disabled={locked || offline}
          onPress={() => onAnswer('accept')}
        />
      </Row>
      {/* Captures a touch that starts too early, so that releasing it later presses nothing. */}
      {!acceptsPresses && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  note: { textAlign: 'center' },
  buttons: { gap: 12, alignItems: 'stretch' },
  button: {
    minHeight: 60,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 18, letterSpacing: 0 },
  pressed: { opacity: 0.75 },
  invisible: { opacity: 0 },
});
