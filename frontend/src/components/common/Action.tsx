import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { OFFLINE_MESSAGE, useConnection } from '../../stores/connection';
import { RADIUS, TOUCH } from '../../styles/theme';
import { Words } from './Words';

type ActionProps = Omit<ComponentProps<typeof Button>, 'children' | 'loading'> & {
  label: string;
  busy?: boolean;
  /** Disables it while offline, and says so under it. */
  needsNetwork?: boolean;
};

/** A thumb-sized button: filled unless `mode` says otherwise. */
export function Action({
  label,
  busy,
  needsNetwork,
  disabled,
  mode = 'contained',
  style,
  ...props
}: ActionProps): ReactElement {
  const { primaryText } = usePalette();
  const offline = useConnection(({ online }) => Boolean(needsNetwork) && !online);
  return (
    <>
      <Button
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
      </Button>
      {offline && (
        <Words variant="bodySmall" tone="error" style={styles.reason}>
          {OFFLINE_MESSAGE}
        </Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card },
  content: { minHeight: TOUCH },
  reason: { textAlign: 'center' },
});
