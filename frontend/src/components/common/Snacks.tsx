import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSnacks } from '../../stores/snacks';

const SHOWN_FOR_MS = 5000;
const CLEAR_OF_TABS = 64;

export function Snacks(): ReactElement {
  const { text, shown, serial } = useSnacks();
  return (
    <Snackbar
      key={serial}
      visible={shown}
      duration={SHOWN_FOR_MS}
      onDismiss={() => useSnacks.setState({ shown: false })}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

// It has no action, so taps go through to whatever it covers.
const styles = StyleSheet.create({
  wrapper: { bottom: CLEAR_OF_TABS },
  bar: { pointerEvents: 'none' },
});
