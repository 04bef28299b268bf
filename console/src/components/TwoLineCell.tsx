import { Box, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function TwoLineCell({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  return (
    <Box sx={{ maxWidth: 320 }}>
      {first}
      <Typography variant="caption" component="div" color="textSecondary">
        {second}
      </Typography>
    </Box>
  );
}
