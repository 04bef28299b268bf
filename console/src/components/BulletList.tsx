import { Box } from '@mui/material';
import type { ReactElement } from 'react';

export function BulletList({ items }: { items: string[] }): ReactElement {
  return (
    <Box component="ul" sx={{ my: 0.5, pl: 2.5, overflowWrap: 'anywhere' }}>
      {items.map((item, index) => (
        <li key={index}>{item}</li>
      ))}
    </Box>
  );
}
