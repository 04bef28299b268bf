import { DECLINE_LABELS, DECLINE_REASONS, type DeclineReason } from '@rel/domain/rules/queue';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Choice } from '../../components/common/Choice';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { useApiMutation } from '../../hooks/useApi';
import { usePalette } from '../../hooks/usePalette';
import { useOfferSheet } from '../../stores/offerSheet';
import { say } from '../../stores/snacks';
import { SPACE, TOUCH } from '../../styles/theme';

const ASKED_FOR_MS = 15_000;
const CLEAR_OF_SNACKBAR = 128;
const QUESTION = 'Why did you decline?';

const dismiss = (): void => useOfferSheet.setState({ declinedId: null });

/** Asked after the decline, so that choosing never runs the clock into a miss or keeps the next agent waiting. */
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
        say('Thanks. Operations will see your reason');
      },
      (error: Error) => say(error.message),
    );
  }

  return (
    <View role="group" aria-label={QUESTION} style={[styles.place, { bottom: bottom + CLEAR_OF_SNACKBAR }]}>
      <Panel style={[styles.card, { boxShadow: `0 6px 24px -8px ${scrim}` }]}>
        <Line spread>
          <Words variant="titleMedium" bold style={styles.question}>
            {QUESTION} <Words tone="neutral">Optional</Words>
          </Words>
          <IconButton
            icon="close"
            accessibilityLabel="Give no reason"
            onPress={dismiss}
            style={styles.close}
          />
        </Line>
        <Line wrap style={styles.reasons}>
          {DECLINE_REASONS.map((reason) => (
            <Choice
              key={reason}
              role="button"
              label={DECLINE_LABELS[reason]}
              chosen={isPending && variables.body?.reason === reason}
              onPress={() => give(reason)}
            />
          ))}
        </Line>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, maxWidth: 520 },
  card: { paddingTop: SPACE.xs, paddingRight: SPACE.xs, paddingBottom: SPACE.sm, gap: 0 },
  question: { flex: 1 },
  close: { width: TOUCH, height: TOUCH, margin: 0 },
  reasons: { rowGap: 0 },
});
