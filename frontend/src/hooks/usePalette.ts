import { DARK, LIGHT, type Palette } from '@rel/domain/palette';
import { useColorScheme } from 'react-native';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
