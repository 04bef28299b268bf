import type { Offer } from '@rel/domain/schemas/offer';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Words } from '../../components/common/Words';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';
import { OfferFacts } from './OfferFacts';

/** When some facts are out of sight, a line marks the fold and the risk of being late is repeated below it. */
export function ScrollingFacts({ offer }: { offer: Offer }): ReactElement {
  const { outline } = usePalette();
  // Not state, so that measuring facts that fit redraws nothing.
  const heights = useRef({ room: Infinity, facts: 0 });
  const [folded, setFolded] = useState(false);
  function measured(which: 'room' | 'facts', height: number): void {
    heights.current[which] = height;
    setFolded(heights.current.facts - heights.current.room > SPACE.lg);
  }

  // The room includes the fold, which would otherwise hide enough facts to keep itself there.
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
      {folded && (
        <View style={[styles.fold, { borderColor: outline }]}>
          {offer.late_risk && (
            <Words variant="labelMedium" tone="warning" bold style={styles.risk}>
              Risk: {offer.late_risk.minutes_short} min late
            </Words>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexShrink: 1 },
  facts: { flexGrow: 0 },
  fold: { borderTopWidth: 1, paddingHorizontal: SPACE.md },
  risk: { marginTop: SPACE.sm, textAlign: 'center' },
});
