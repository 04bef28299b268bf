import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaperIcon } from './src/components/common/Icon';
import { SnackbarHost } from './src/components/common/SnackbarHost';
import { TapShield } from './src/components/common/TapShield';
import { usePalette } from './src/hooks/usePalette';
import { Root } from './src/navigation/Root';
import { paperTheme } from './src/styles/theme';

const PAPER_SETTINGS = { icon: PaperIcon };

export default function App(): ReactElement {
  const palette = usePalette();
  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme(palette)} settings={PAPER_SETTINGS}>
        <View style={[styles.app, { backgroundColor: palette.ground }]}>
          <StatusBar style="light" />
          <Root />
          <SnackbarHost />
          <TapShield />
        </View>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
