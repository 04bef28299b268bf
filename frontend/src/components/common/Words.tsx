import { type Tone, toneColors } from '@rel/domain/palette';
import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';

type WordsProps = ComponentProps<typeof Text> & { tone?: Tone; bold?: boolean };

/** Paper's text in one of the palette's tones. `neutral` is the quiet grey. */
export function Words({ tone, bold, style, variant = 'bodyMedium', ...props }: WordsProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...props}
      variant={variant}
      style={[tone && { color: toneColors(palette, tone).text }, bold && { fontWeight: '700' }, style]}
    />
  );
}
