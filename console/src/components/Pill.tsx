import { Chip } from '@mui/material';
import { type Status, toneColors } from '@rel/domain/palette';
import type { ReactElement } from 'react';
import { usePalette } from '../hooks/usePalette';

export function Pill({ label, tone }: Status): ReactElement {
  const { text, tint } = toneColors(usePalette(), tone);
  return <Chip size="small" label={label} sx={{ color: text, bgcolor: tint, fontWeight: 600 }} />;
}
