import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { dismissSnackbar, useSnackbar } from '../../stores/snackbar';

const SHOWN_FOR_MS = 5000;
const CLEAR_OF_TABS = 64;

export function SnackbarHost(): ReactElement | null {
  const message = useSnackbar(({ current, queued }) => current ?? queued);
  const bottomOffset = useSnackbar((state) => state.bottomOffset);
  if (!message) return null;
  return (
    <Snackbar
      key={message.serial}
      visible
      duration={SHOWN_FOR_MS}
      onDismiss={() => dismissSnackbar(message)}
      wrapperStyle={{ bottom: CLEAR_OF_TABS + bottomOffset }}
      style={styles.bar}
    >
      {message.text}
    </Snackbar>
  );
}

// It has no action, so taps go through to whatever it covers.
const styles = StyleSheet.create({
  bar: { pointerEvents: 'none' },
});
