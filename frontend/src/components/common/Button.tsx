import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { OFFLINE_MESSAGE, useConnection } from '../../stores/connection';
import { RADIUS, TOUCH_TARGET } from '../../styles/theme';
import { Text } from './Text';

type ButtonProps = Omit<ComponentProps<typeof PaperButton>, 'children' | 'loading'> & {
  label: string;
  busy?: boolean;
  /** Disables it while offline, and says so under it unless `silently`, for a button among several. */
  needsNetwork?: boolean | 'silently';
};

/** A thumb-sized button: filled unless `mode` says otherwise. */
export function Button({
  label,
  busy,
  needsNetwork,
  disabled,
  mode = 'contained',
  style,
  ...props
}: ButtonProps): ReactElement {
  const { primaryText } = usePalette();
  const offline = useConnection(({ online }) => Boolean(needsNetwork) && !online);
  return (
    <>
      <PaperButton
        accessibilityLabel={label}
        textColor={mode === 'contained' ? undefined : primaryText}
        {...props}
        mode={mode}
        loading={busy}
        disabled={disabled || busy || offline}
        style={[styles.button, style]}
        contentStyle={styles.content}
      >
        {label}
      </PaperButton>
      {offline && needsNetwork === true && (
        <Text variant="bodySmall" tone="error" style={styles.reason}>
          {OFFLINE_MESSAGE}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card },
  content: { minHeight: TOUCH_TARGET },
  reason: { textAlign: 'center' },
});
