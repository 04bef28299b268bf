import type { Point } from '@rel/domain/geo';
import { DARK } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useInstallation } from '../../hooks/useInstallation';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Line } from '../common/Line';
import { onDemand } from '../common/onDemand';
import { Words } from '../common/Words';
import { type PinsProps, tileTemplate } from './pins';

const MapCanvas = onDemand(() => import('./MapCanvas'));

const CREDITS = [
  ['© Mapbox', 'https://www.mapbox.com/about/maps'],
  ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['Improve this map', 'https://apps.mapbox.com/feedback/'],
] as const;

/** Fills its parent with pins, on Mapbox's tiles if the server has a token and on a plain ground if not. */
export function PinMap({ label, ...props }: PinsProps & { label: string }): ReactElement {
  const palette = usePalette();
  const installation = useInstallation();
  const token = installation?.mapbox_token;
  const landmarks = token ? [] : (installation?.cities.flatMap(({ localities }) => localities) ?? []);
  return (
    <View role="group" aria-label={label} style={[styles.fill, { backgroundColor: palette.variant }]}>
      <View style={[styles.fill, !props.onChoose && styles.still]}>
        <MapCanvas
          {...props}
          tiles={token ? tileTemplate(token, palette === DARK) : null}
          landmarks={landmarks}
          palette={palette}
        />
      </View>
      {token ? (
        <Line style={[styles.credits, { backgroundColor: palette.card }]}>
          {CREDITS.map(([name, url]) => (
            <Words
              key={name}
              role="link"
              tone="neutral"
              allowFontScaling={false}
              style={styles.credit}
              onPress={() => void Linking.openURL(url)}
            >
              {name}
            </Words>
          ))}
        </Line>
      ) : null}
    </View>
  );
}

/** A still map of one place, for a card in a scrolling page. */
export function PlaceMap({ place }: { place: Point & { name: string } }): ReactElement {
  const { name, lat, lng } = place;
  return (
    <View style={styles.place}>
      <PinMap
        label={`Map of ${name}`}
        pins={[{ id: 'place', lat, lng, label: name, spoken: name }]}
        chosenId="place"
        framing={`${lat},${lng}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  still: { pointerEvents: 'none' },
  place: { height: 180, borderRadius: RADIUS.field, overflow: 'hidden' },
  credits: { position: 'absolute', top: 0, right: 0, paddingHorizontal: SPACE.xs },
  credit: { fontSize: 10, lineHeight: 16, letterSpacing: 0 },
});
