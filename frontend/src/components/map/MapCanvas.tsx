import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import LeafletCanvas from './LeafletCanvas';
import { NativeCanvas } from './NativeCanvas';
import type { CanvasProps } from './pins';

// Stays on Expo's own webview: react-native-webview garbles props that hold a quotation mark.
const WEBVIEW = { scrollEnabled: false, style: { flex: 1 } };

export default function MapCanvas(props: CanvasProps): ReactElement {
  // Android's map view crashes without a Google key, and without tiles either phone would draw its maker's map.
  const mountable = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);
  return mountable && props.tiles ? (
    <NativeCanvas {...props} tiles={props.tiles} />
  ) : (
    <LeafletCanvas {...props} dom={WEBVIEW} />
  );
}
