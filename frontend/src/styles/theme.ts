import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { DARK, LIGHT, type Palette } from '@rel/domain/palette';
import type { MD3Theme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { field: 8, card: 12, chip: 16, sheet: 28 } as const;
export const TOUCH_TARGET = 48;
/** Forms and details stop growing here on a tablet. */
export const READING_WIDTH = 720;

export function columnsAt(width: number): number {
  return width >= 1024 ? 3 : width >= 768 ? 2 : 1;
}

type PaperTheme = Pick<MD3Theme, 'version' | 'dark' | 'colors'>;

/** Names every colour itself: importing one of Paper's own themes bundles the whole library. */
function themePaper(palette: Palette): PaperTheme {
  const { card } = palette;
  return {
    version: 3,
    dark: palette === DARK,
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryTint,
      onPrimaryContainer: palette.primaryText,
      secondary: palette.primaryText,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.primaryText,
      onSecondary: palette.onPrimary,
      tertiary: palette.success,
      onTertiary: palette.onSuccess,
      tertiaryContainer: palette.successTint,
      onTertiaryContainer: palette.successText,
      error: palette.errorText,
      onError: palette.onError,
      errorContainer: palette.errorTint,
      onErrorContainer: palette.errorText,
      background: palette.ground,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.variant,
      onSurfaceVariant: palette.quietText,
      outline: palette.fieldOutline,
      outlineVariant: palette.outline,
      inverseSurface: palette.text,
      inverseOnSurface: palette.ground,
      inversePrimary: (palette === DARK ? LIGHT : DARK).primaryText,
      surfaceDisabled: palette.outline,
      onSurfaceDisabled: palette.fieldOutline,
      shadow: palette.scrim,
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

function themeNavigation(palette: Palette): Theme {
  const {
    primaryText: primary,
    ground: background,
    card,
    text,
    outline: border,
    error: notification,
  } = palette;
  return {
    ...(palette === DARK ? DarkTheme : DefaultTheme),
    colors: { primary, background, card, text, border, notification },
  };
}

/** Makes each theme once, because a new object redraws everything under its provider. */
function perPalette<Made>(make: (palette: Palette) => Made): (palette: Palette) => Made {
  const [light, dark] = [make(LIGHT), make(DARK)];
  return (palette) => (palette === DARK ? dark : light);
}

export const paperTheme = perPalette(themePaper);
export const navigationTheme = perPalette(themeNavigation);
