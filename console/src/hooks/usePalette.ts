import { useTheme } from '@mui/material';
import { DARK, LIGHT, type Palette } from '@rel/domain/palette';

export function usePalette(): Palette {
  return useTheme().palette.mode === 'dark' ? DARK : LIGHT;
}
