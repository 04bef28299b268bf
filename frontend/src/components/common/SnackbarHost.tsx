import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { dismissSnackbar, useSnackbar } from '../../stores/snackbar';
import { blockTaps } from '../../stores/tapShield';

const SHOWN_FOR_MS = 5000;
const SHOWN_WITH_ACTION_MS = 8000;
const CLEAR_OF_TABS = 64;

export function SnackbarHost(): ReactElement | null {
  const message = useSnackbar(({ current, queued }) => current ?? queued);
  const bottomOffset = useSnackbar((state) => state.bottomOffset);
  if (!message) return null;
  const action = message.action && {
    label: message.action.label,
    onPress(): void {
      // The snackbar goes at once, and uncovers whatever is beneath it.
      blockTaps();
      message.action?.onPress();
    },
  };
  return (
    <Snackbar
      key={message.serial}
      visible
      action={action}
      duration={action ? SHOWN_WITH_ACTION_MS : SHOWN_FOR_MS}
      onDismiss={() => dismissSnackbar(message)}
      wrapperStyle={{ bottom: CLEAR_OF_TABS + bottomOffset }}
      style={!action && styles.passive}
    >
      {message.text}
    </Snackbar>
  );
}

// Without an action, taps go through to whatever it covers.
const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
});
