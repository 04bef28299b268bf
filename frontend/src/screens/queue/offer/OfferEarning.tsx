import { rupees } from '@rel/domain/rules/money';
import { earningLabel } from '@rel/domain/rules/offerText';
import type { Offer } from '@rel/domain/schemas/offer';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { SPACE } from '../../../styles/theme';
import { RING_SIZE } from './Countdown';

/** In a wide bold font. */
const [DIGIT_EMS, COMMA_EMS] = [0.7, 0.38];
const LETTER_SPACING = -1;
const MOST_TEXT_SCALE = 1.3;

/** While the phone is being shown to a buyer, the amount waits for a tap. */
export function OfferEarning({ offer, tall }: { offer: Offer; tall: boolean }): ReactElement {
  const { width } = useWindowDimensions();
  const [revealed, setRevealed] = useState(false);
  if (useEarningsHidden() && !revealed)
    return (
      <Button
        mode="outlined"
        icon="eye-outline"
        label="Show earning"
        onPress={() => setRevealed(true)}
        style={styles.reveal}
      />
    );

  const earning = rupees(offer.est_earning);
  // An amount cut short would be misread, so it must fit at the largest text size too. A browser neither
  // shrinks text to fit nor says how much it has enlarged it.
  const ems = [...earning].reduce((sum, sign) => sum + (sign === ',' ? COMMA_EMS : DIGIT_EMS), 0);
  const fitting = (width - 2 * SPACE.md - earning.length * LETTER_SPACING) / (ems * MOST_TEXT_SCALE);
  const fontSize = Math.min(tall ? 57 : 40, fitting);
  return (
    <View accessible>
      <Text variant="labelLarge" tone="neutral" style={styles.besideRing}>
        You could earn
      </Text>
      <Text
        tone="success"
        bold
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={[styles.earning, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {earning}
      </Text>
      <Text variant={tall ? 'bodyMedium' : 'bodySmall'} tone="neutral" style={styles.sum}>
        {earningLabel(offer)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reveal: { alignSelf: 'flex-start' },
  besideRing: { marginRight: RING_SIZE },
  earning: { letterSpacing: LETTER_SPACING },
  sum: { letterSpacing: 0 },
});
