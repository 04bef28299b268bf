import { Box, Card, CardActionArea, Stack, SvgIcon, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

interface FigureCardProps {
  label: string;
  /** A path from @mdi/js. */
  icon: string;
  value: string;
  subtitle?: string;
  /** The page that it opens. */
  to?: string;
}

export function FigureCard({ label, icon, value, subtitle, to }: FigureCardProps): ReactElement {
  const figure = (
    <Box sx={{ p: 2 }}>
      <Stack direction="row" sx={{ gap: 1, alignItems: 'center', color: 'text.secondary' }}>
        <SvgIcon fontSize="small">
          <path d={icon} />
        </SvgIcon>
        <Typography component="p" variant="overline" sx={{ lineHeight: 1.5, letterSpacing: 0.4 }}>
          {label}
        </Typography>
      </Stack>
      <Typography
        component="p"
        variant="h4"
        color={value === '0' ? 'textSecondary' : 'primary'}
        sx={{ fontWeight: 700, mt: 0.5, overflowWrap: 'anywhere' }}
      >
        {value}
      </Typography>
      {subtitle && (
        <Typography variant="body2" color="textSecondary">
          {subtitle}
        </Typography>
      )}
    </Box>
  );
  return (
    <Card role="group" aria-label={label}>
      {to ? (
        <CardActionArea component={Link} to={to} sx={{ height: '100%' }}>
          {figure}
        </CardActionArea>
      ) : (
        figure
      )}
    </Card>
  );
}

export function FigureGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))', gap: 2 }}>
      {children}
    </Box>
  );
}
