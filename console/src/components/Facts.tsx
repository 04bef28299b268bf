import { Box, Chip, Typography } from '@mui/material';
import { type Status, toneColors } from '@rel/domain/palette';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { usePalette } from '../hooks/usePalette';

/** Labels with their values. One whose value is null or undefined is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'max-content 1fr',
        columnGap: 3,
        rowGap: 1,
        alignItems: 'baseline',
        m: 0,
      }}
    >
      {Object.entries(facts)
        .filter(([, value]) => value !== null && value !== undefined)
        .map(([label, value]) => (
          <Fragment key={label}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" variant="body2" sx={{ overflowWrap: 'anywhere' }}>
              {value}
            </Typography>
          </Fragment>
        ))}
    </Box>
  );
}

export function Pill({ label, tone }: Status): ReactElement {
  const { text, tint } = toneColors(usePalette(), tone);
  return <Chip size="small" label={label} sx={{ color: text, bgcolor: tint, fontWeight: 600 }} />;
}
