import type { Point } from '@rel/domain/rules/geo';
import { DARK } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useServerConfig } from '../../hooks/useServerConfig';
import { RADIUS } from '../../styles/theme';
import { lazyComponent } from '../common/lazyComponent';
import { MapboxCredits } from './MapboxCredits';
import { type PinsProps, tileTemplate } from './pins';

const MapCanvas = lazyComponent(() => import('./MapCanvas'));

/** Fills its parent with pins, on Mapbox's tiles if the server has a token and on a plain ground if not. */
export function PinMap({ label, ...props }: PinsProps & { label: string }): ReactElement {
  const palette = usePalette();
  const config = useServerConfig();
  const token = config?.mapbox_token;
  const landmarks = token ? [] : (config?.cities.flatMap(({ localities }) => localities) ?? []);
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
      {token ? <MapboxCredits logo={config.mapbox_logo} /> : null}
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
        pins={[{ id: 'place', lat, lng, label: name, accessibilityLabel: name }]}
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
});
