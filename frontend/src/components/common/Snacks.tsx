import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { dismissSnack, useSnacks } from '../../stores/snacks';

const SHOWN_FOR_MS = 5000;
const CLEAR_OF_TABS = 64;

export function Snacks(): ReactElement | null {
  const snack = useSnacks(({ result, news }) => result ?? news);
  const lift = useSnacks((snacks) => snacks.lift);
  if (!snack) return null;
  return (
    <Snackbar
      key={snack.serial}
      visible
      duration={SHOWN_FOR_MS}
      onDismiss={() => dismissSnack(snack)}
      wrapperStyle={{ bottom: CLEAR_OF_TABS + lift }}
      style={styles.bar}
    >
      {snack.text}
    </Snackbar>
  );
}

// It has no action, so taps go through to whatever it covers.
const styles = StyleSheet.create({
  bar: { pointerEvents: 'none' },
});
