import { Card, Container, Stack, Typography } from '@mui/material';
import { type ReactElement, type ReactNode, useEffect } from 'react';

interface HeadingProps {
  title: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

function Heading({
  level,
  title,
  actions,
}: Omit<HeadingProps, 'children'> & { level: 'h1' | 'h2' }): ReactElement {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
      <Typography
        component={level}
        variant={level === 'h1' ? 'h5' : 'subtitle1'}
        sx={{ flexGrow: 1, fontWeight: 700, overflowWrap: 'anywhere' }}
      >
        {title}
      </Typography>
      {actions}
    </Stack>
  );
}

export function Page({ children, ...heading }: HeadingProps): ReactElement {
  useEffect(() => {
    document.title = heading.title;
  }, [heading.title]);
  return (
    <Stack sx={{ gap: 2 }}>
      <Heading level="h1" {...heading} />
      {children}
    </Stack>
  );
}

/** A titled card. */
export function Section({ children, ...heading }: HeadingProps): ReactElement {
  return (
    <Card component="section" aria-label={heading.title} sx={{ p: 2 }}>
      <Stack sx={{ gap: 1.5 }}>
        <Heading level="h2" {...heading} />
        {children}
      </Stack>
    </Card>
  );
}

/** A narrow page with no menu: sign-in, and the buyer's pages. */
export function StandalonePage(props: HeadingProps): ReactElement {
  return (
    <Container component="main" maxWidth="sm" sx={{ py: { xs: 2, sm: 8 } }}>
      <Card sx={{ p: { xs: 2, sm: 3 } }}>
        <Page {...props} />
      </Card>
    </Container>
  );
}
