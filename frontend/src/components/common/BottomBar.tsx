import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useSnackbar } from '../../stores/snackbar';

/** A bar fixed above the tabs. While it shows, the snackbar moves up to clear it. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { card, outline } = usePalette();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useSnackbar.setState({ bottomOffset: height });
      return () => useSnackbar.setState({ bottomOffset: 0 });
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
