import { useMediaQuery } from '@mui/material';
import { DARK, LIGHT, type Palette } from '@rel/domain/palette';

export function usePalette(): Palette {
  return useMediaQuery('(prefers-color-scheme: dark)', { noSsr: true }) ? DARK : LIGHT;
}
