import { DARK, LIGHT, type Palette } from '@rel/domain/palette';
import { Appearance } from 'react-native';
import { create } from 'zustand';

// `useColorScheme` asks the browser at each render, and Chromium sends no event for a change already read.
const useScheme = create<{ dark: boolean }>(() => ({ dark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ dark: colorScheme === 'dark' }));

export function usePalette(): Palette {
  return useScheme(({ dark }) => (dark ? DARK : LIGHT));
}
