import type { Offer } from '@rel/domain/schemas/offer';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { SPACE } from '../../../styles/theme';
import { OfferFacts } from './OfferFacts';

/** When the facts overflow, a divider shows it, and the risk of being late is repeated below the divider. */
export function ScrollingFacts({ offer }: { offer: Offer }): ReactElement {
  const { outline } = usePalette();
  // Not state, so that measuring facts that fit redraws nothing.
  const heights = useRef({ room: Infinity, facts: 0 });
  const [overflowing, setOverflowing] = useState(false);
  function measured(which: 'room' | 'facts', height: number): void {
    heights.current[which] = height;
    setOverflowing(heights.current.facts - heights.current.room > SPACE.lg);
  }

  // The measured height includes the divider. Otherwise showing the divider could itself cause the overflow.
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => measured('room', nativeEvent.layout.height)}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        style={styles.facts}
        onContentSizeChange={(_width, height) => measured('facts', height)}
      >
        <OfferFacts offer={offer} />
      </ScrollView>
      {overflowing && (
        <View style={[styles.overflowHint, { borderColor: outline }]}>
          {offer.late_risk && (
            <Text variant="labelMedium" tone="warning" bold style={styles.risk}>
              Risk: {offer.late_risk.minutes_short} min late
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexShrink: 1 },
  facts: { flexGrow: 0 },
  overflowHint: { borderTopWidth: 1, paddingHorizontal: SPACE.md },
  risk: { marginTop: SPACE.sm, textAlign: 'center' },
});
