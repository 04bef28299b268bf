import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useForeground } from '../../../hooks/useForeground';
import { usePalette } from '../../../hooks/usePalette';
import { useRinging } from '../../../hooks/useRinging';
import { type Answer, changeOpenOffer, type OpenOffer } from '../../../stores/offerSheet';
import { RADIUS, SPACE } from '../../../styles/theme';
import { AnswerBar } from './AnswerBar';
import { Countdown, RING_SIZE } from './Countdown';
import { OfferCover } from './OfferCover';
import { ScrollingFacts } from './ScrollingFacts';

const WIDEST = 520;

interface OfferSheetProps {
  title: string;
  open: OpenOffer;
  onShown(): void;
  onAnswer(answer: Answer): void;
}

/**
 * On a short screen the cover shrinks first, then the facts scroll. The countdown and the buttons stay
 * fixed.
 */
export function OfferSheet({ title, open, onShown, onAnswer }: OfferSheetProps): ReactElement {
  const { offer, deadline, answer, silenced } = open;
  const { card, ground } = usePalette();
  const foreground = useForeground();
  const ringing = useRinging(!silenced && !answer);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const shown = useEffectEvent(onShown);
  useEffect(() => {
    if (foreground) shown();
  }, [foreground]);

  return (
    <View style={[styles.screen, { backgroundColor: ground }]}>
      <View style={[styles.column, { backgroundColor: card }]}>
        <OfferCover
          title={title}
          photo={offer.project.photo}
          ringing={ringing}
          onSilence={() => changeOpenOffer(offer.id, { silenced: true })}
        />
        <View style={[styles.card, { backgroundColor: card }]}>
          <View style={styles.ring}>{foreground && <Countdown offer={offer} deadline={deadline} />}</View>
          <ScrollingFacts offer={offer} />
        </View>
        <AnswerBar open={open} onAnswer={onAnswer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: WIDEST },
  card: {
    flexShrink: 1,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACE.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  ring: { position: 'absolute', zIndex: 1, top: -RING_SIZE * 0.62, right: SPACE.lg },
});
