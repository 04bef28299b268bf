import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, useEffect, useReducer } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Callout, ErrorCard } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { type Deadline, secondsLeft } from '../../../services/offers/deadline';
import { cancelTestOffer, requestTestOffer } from '../../../services/offers/testOffer';
import { type TestResult, useTestOffer } from '../../../stores/testOffer';
import { SPACE } from '../../../styles/theme';

const TICK_MS = 250;
const DISC = 64;
const LEAVE = Platform.OS === 'web' ? 'Switch to another tab' : 'Lock your phone';

const RESULTS: Record<TestResult, ComponentProps<typeof Callout>> = {
  in_background: {
    tone: 'success',
    icon: 'check-circle-outline',
    text: 'It arrived on time while you were away from the app. If you heard it ring, you are ready.',
  },
  on_screen: {
    tone: 'primary',
    icon: 'information-outline',
    text: `It arrived while the app was open. ${LEAVE} next time, to see that it rings then too.`,
  },
  late: {
    tone: 'warning',
    icon: 'clock-alert-outline',
    text: 'It reached the app late. If nothing rang, go through the settings above and test again.',
  },
  never: {
    tone: 'error',
    icon: 'alert-circle-outline',
    text: 'It did not arrive. Check your connection and the settings above, then test again.',
  },
};

function Waiting({ due }: { due: Deadline }): ReactElement {
  const { primaryTint } = usePalette();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const seconds = secondsLeft(due);
  return (
    <>
      <Row style={styles.waiting}>
        <View aria-hidden style={[styles.disc, { backgroundColor: primaryTint }]}>
          <Text variant="headlineMedium" tone="primary" bold allowFontScaling={false}>
            {seconds}
          </Text>
        </View>
        <View role="status" accessibilityLiveRegion="polite" style={styles.fill}>
          <Text variant="titleMedium" bold>
            {seconds ? `${LEAVE} now` : 'On its way'}
          </Text>
          <Text tone="neutral">Wait for it to ring.</Text>
        </View>
      </Row>
      <Button mode="outlined" label="Cancel the test" onPress={cancelTestOffer} />
    </>
  );
}

export function TestOfferCard(): ReactElement {
  const { due, result } = useTestOffer();
  const { mutate, isPending, error } = useMutation({ mutationFn: requestTestOffer, networkMode: 'always' });
  return (
    <Card title="Test offer" icon="flask-outline">
      {due ? (
        <Waiting due={due} />
      ) : (
        <>
          {result ? (
            <Callout {...RESULTS[result]} />
          ) : (
            <Text tone="neutral">
              It comes from the server after 15 seconds, the way a real one does. It counts for nothing in the
              queue.
            </Text>
          )}
          <ErrorCard failure={error} />
          <Button
            icon="send"
            label={result ? 'Test again' : 'Send a test offer'}
            needsNetwork
            busy={isPending}
            onPress={() => mutate()}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { gap: SPACE.md, paddingVertical: SPACE.sm },
  disc: { width: DISC, height: DISC, borderRadius: DISC / 2, alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
});
