import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapShield } from '../../stores/tapShield';

/** Longer than the slowest double tap, and shorter than it takes to read a row and aim at it. */
const BLOCKED_FOR_MS = 600;

/** Covers the app, invisibly, after `blockTaps`. The offer sheet opens above it. */
export function TapShield(): ReactElement | null {
  const { up, serial } = useTapShield();
  useEffect(() => {
    if (!up) return;
    const timer = setTimeout(() => useTapShield.setState({ up: false }), BLOCKED_FOR_MS);
    return () => clearTimeout(timer);
  }, [up, serial]);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
