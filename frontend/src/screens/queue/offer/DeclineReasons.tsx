import { DECLINE_LABELS, DECLINE_REASONS, type DeclineReason } from '@rel/domain/rules/queue';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useApiMutation } from '../../../hooks/useApi';
import { usePalette } from '../../../hooks/usePalette';
import { useOfferSheet } from '../../../stores/offerSheet';
import { showSnackbar } from '../../../stores/snackbar';
import { SPACE, TOUCH_TARGET } from '../../../styles/theme';

const ASKED_FOR_MS = 15_000;
const CLEAR_OF_SNACKBAR = 128;
const QUESTION = 'Why did you decline?';

const dismiss = (): void => useOfferSheet.setState({ declinedId: null });

/** Asked after the decline is sent, so that choosing a reason cannot cause a miss or delay the next agent. */
export function DeclineReasons({ offerId }: { offerId: string }): ReactElement {
  const { scrim } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { mutateAsync, variables, isPending } = useApiMutation('POST /offers/{id}/decline');
  useEffect(() => {
    const timer = setTimeout(dismiss, ASKED_FOR_MS);
    return () => clearTimeout(timer);
  }, [offerId]);

  function give(reason: DeclineReason): void {
    mutateAsync({ params: { id: offerId }, body: { reason } }).then(
      () => {
        dismiss();
        showSnackbar('Thanks. Operations will see your reason');
      },
      (error: Error) => showSnackbar(error.message),
    );
  }

  return (
    <View role="group" aria-label={QUESTION} style={[styles.place, { bottom: bottom + CLEAR_OF_SNACKBAR }]}>
      <Card style={[styles.card, { boxShadow: `0 6px 24px -8px ${scrim}` }]}>
        <Row spread>
          <Text variant="titleMedium" bold style={styles.question}>
            {QUESTION} <Text tone="neutral">Optional</Text>
          </Text>
          <IconButton
            icon="close"
            accessibilityLabel="Give no reason"
            onPress={dismiss}
            style={styles.close}
          />
        </Row>
        <Row wrap style={styles.reasons}>
          {DECLINE_REASONS.map((reason) => (
            <Chip
              key={reason}
              role="button"
              label={DECLINE_LABELS[reason]}
              chosen={isPending && variables.body?.reason === reason}
              onPress={() => give(reason)}
            />
          ))}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, maxWidth: 520 },
  card: { paddingTop: SPACE.xs, paddingRight: SPACE.xs, paddingBottom: SPACE.sm, gap: 0 },
  question: { flex: 1 },
  close: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
  reasons: { rowGap: 0 },
});
