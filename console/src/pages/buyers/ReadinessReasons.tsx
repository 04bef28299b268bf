import { Typography } from '@mui/material';
import type { RatedBuyer } from '@rel/domain/schemas/buyer';
import type { ReactElement } from 'react';

export function ReadinessReasons({ reasons }: Pick<RatedBuyer, 'reasons'>): ReactElement {
  return (
    <>
      {reasons.map(({ points, text }) => (
        <Typography key={text} variant="body2" color={points ? 'textPrimary' : 'textSecondary'}>
          {text} (+{points})
        </Typography>
      ))}
    </>
  );
}
