import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useSnacks } from '../../stores/snacks';

/** Stays above the tabs while the page scrolls, and keeps the snackbar off itself. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { card, outline } = usePalette();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useSnacks.setState({ lift: height });
      return () => useSnacks.setState({ lift: 0 });
    }, [height]),
  );
  return (
    <View
      style={[styles.bar, { backgroundColor: card, borderColor: outline }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderTopWidth: 1, alignItems: 'center' } });
