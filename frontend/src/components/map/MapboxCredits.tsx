import type { ReactElement } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

const CREDITS = [
  ['© Mapbox', 'https://www.mapbox.com/about/maps'],
  ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['Improve this map', 'https://apps.mapbox.com/feedback/'],
] as const;

/**
 * What Mapbox requires on a map of its tiles. It stands at the top, since a chosen pin's card covers the
 * bottom.
 */
export function MapboxCredits({ logo }: { logo: string | null }): ReactElement {
  const { card } = usePalette();
  return (
    <View style={styles.corner}>
      <Row style={[styles.credits, { backgroundColor: card }]}>
        {CREDITS.map(([name, url]) => (
          <Text
            key={name}
            role="link"
            tone="neutral"
            allowFontScaling={false}
            style={styles.credit}
            onPress={() => void Linking.openURL(url)}
          >
            {name}
          </Text>
        ))}
      </Row>
      {logo ? (
        <View style={styles.untouchable}>
          <Image
            source={{ uri: logo }}
            accessibilityLabel="Mapbox"
            resizeMode="contain"
            style={styles.logo}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
  credits: { paddingHorizontal: SPACE.xs },
  credit: { fontSize: 10, lineHeight: 16, letterSpacing: 0 },
  untouchable: { pointerEvents: 'none' },
  logo: { width: 88, height: 23, margin: SPACE.xs },
});
