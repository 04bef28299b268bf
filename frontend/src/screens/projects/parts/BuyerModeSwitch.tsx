import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../../components/common/Dialog';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { setEarningsHidden, useEarningsHidden } from '../../../stores/buyerMode';
import { showSnackbar } from '../../../stores/snackbar';
import { RADIUS } from '../../../styles/theme';
import { Touchable } from './Touchable';

const LABEL = 'Show to buyer';

/** For a header. Switching it off asks first, so that a buyer's stray tap reveals nothing. */
export function BuyerModeSwitch({ labelled }: { labelled?: boolean }): ReactElement {
  const { header, onHeader } = usePalette();
  const on = useEarningsHidden();
  const [asking, setAsking] = useState(false);
  const color = on ? header : onHeader;

  function switchOn(): void {
    setEarningsHidden(true);
    showSnackbar('Ready to show. Your own figures are hidden');
  }

  function switchOff(): void {
    setEarningsHidden(false);
    setAsking(false);
  }

  return (
    <>
      <Touchable
        role="switch"
        aria-label={LABEL}
        aria-checked={on}
        onPress={on ? () => setAsking(true) : switchOn}
      >
        <Row style={[styles.pill, on && { backgroundColor: onHeader }]}>
          <Icon name="account-eye-outline" size={labelled ? 20 : 24} color={color} />
          {labelled && (
            <Text variant="labelLarge" bold maxFontSizeMultiplier={1.2} style={{ color }}>
              {LABEL}
            </Text>
          )}
        </Row>
      </Touchable>
      {asking && (
        <Dialog
          title="Back to your own view?"
          onClose={() => setAsking(false)}
          confirm={{ label: 'Switch off', onPress: switchOff }}
        >
          <Text>Switch off {LABEL} once the phone is back with its agent.</Text>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 6, borderRadius: RADIUS.chip, paddingHorizontal: 8, paddingVertical: 5 },
});
