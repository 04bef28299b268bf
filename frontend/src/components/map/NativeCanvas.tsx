import type { Palette } from '@rel/domain/palette';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';
import { RADIUS } from '../../styles/theme';
import { Text } from '../common/Text';
import { type CanvasProps, CLOSEST_ZOOM, type Pin, placeLabels } from './pins';

const NARROWEST_DEGREES = 0.03;
const WITH_MARGIN = 1.4;
const CENTRE = { x: 0.5, y: 0.5 };

function regionAround(pins: Pin[]): Region | undefined {
  if (!pins.length) return undefined;
  const along = (axis: 'lat' | 'lng'): [middle: number, span: number] => {
    const values = pins.map((pin) => pin[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max(NARROWEST_DEGREES, (most - least) * WITH_MARGIN)];
  };
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [along('lat'), along('lng')];
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function PinView({
  label,
  chosen,
  palette,
}: {
  label?: string;
  chosen: boolean;
  palette: Palette;
}): ReactElement {
  if (!label)
    return <View style={[styles.dot, { backgroundColor: palette.success, borderColor: palette.card }]} />;
  const [backgroundColor, borderColor, color] = chosen
    ? [palette.primary, palette.card, palette.onPrimary]
    : [palette.card, palette.success, palette.successText];
  return (
    <View style={[styles.pin, { backgroundColor, borderColor }]}>
      <Text variant="labelLarge" bold numberOfLines={1} allowFontScaling={false} style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

/** The phone's own map view, with Mapbox's tiles in place of its own. */
export function NativeCanvas(props: CanvasProps & { tiles: string }): ReactElement {
  const { pins, framing, chosenId, onChoose, onMove, tiles, palette } = props;
  const map = useRef<MapView>(null);
  const [opening] = useState(() => regionAround(pins));
  const [degreesAcross, setDegreesAcross] = useState(opening?.longitudeDelta ?? NARROWEST_DEGREES);
  const [width, setWidth] = useState(0);

  const frame = useEffectEvent(() => {
    const region = regionAround(pins);
    if (region) map.current?.animateToRegion(region);
  });
  useEffect(() => frame(), [framing]);

  function settle({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    setDegreesAcross(longitudeDelta);
    onMove?.({
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    });
  }

  const scale = width / degreesAcross;
  const labelSpots = placeLabels(pins.map((pin) => ({ ...pin, x: pin.lng * scale, y: pin.lat * scale })));
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={opening}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      toolbarEnabled={false}

      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onChoose?.(null)}
    >
      <UrlTile urlTemplate={tiles} maximumZ={CLOSEST_ZOOM} shouldReplaceMapContent />
      {pins.map(({ id, lat, lng, label, accessibilityLabel }) => {
        const chosen = id === chosenId;
        const labelled = chosen || labelSpots.has(id);
        const coordinate = { latitude: lat, longitude: lng };
        if (!onChoose)
          return (
            <Marker
              key={id}
              coordinate={coordinate}
              accessibilityLabel={accessibilityLabel}
              pinColor={palette.primary}
            />
          );
        return (
          <Marker
            key={id}
            coordinate={coordinate}
            anchor={CENTRE}
            zIndex={Number(labelled) + Number(chosen)}
            accessibilityLabel={accessibilityLabel}
            stopPropagation
            onPress={() => {
              onChoose(id);
              // Clear of the card that may now stand at the bottom.
              map.current?.animateCamera({ center: coordinate });
            }}
          >
            <PinView label={labelled ? label : undefined} chosen={chosen} palette={palette} />
          </Marker>
        );
      })}
    </MapView>
  );
}

const styles = StyleSheet.create({
  pin: {
    maxWidth: 220,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  dot: { width: 14, height: 14, margin: 9, borderWidth: 2, borderRadius: 7 },
});
