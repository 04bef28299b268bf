import { type Tone, toneColors } from '@rel/domain/palette';
import type { ComponentProps, ReactElement } from 'react';
import { Text as PaperText } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';

type TextProps = ComponentProps<typeof PaperText> & { tone?: Tone; bold?: boolean };

/** Paper's text in one of the palette's tones. `neutral` is the quiet grey. */
export function Text({ tone, bold, style, variant = 'bodyMedium', ...props }: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <PaperText
      {...props}
      variant={variant}
      style={[tone && { color: toneColors(palette, tone).text }, bold && { fontWeight: '700' }, style]}
    />
  );
}
