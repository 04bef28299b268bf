import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Card } from './Card';

const BAR_WIDTHS = ['55%', '85%', '35%'] as const;

/** Card-shaped skeletons. */
export function Skeleton({ count = 3, photoHeight }: { count?: number; photoHeight?: number }): ReactElement {
  const { variant: backgroundColor } = usePalette();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          {photoHeight ? <View style={[styles.bar, { backgroundColor, height: photoHeight }]} /> : null}
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { backgroundColor, width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  bar: { height: SPACE.md, borderRadius: RADIUS.field },
});
