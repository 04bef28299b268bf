import { Link } from '@mui/material';
import { type ReactNode, use } from 'react';
import { Link as RouterLink } from 'react-router';
import { MayOpenContext } from '../hooks/useAccess';

/** A link to another page, or plain text for a member who may not open it. */
export function PageLink({ to, children }: { to: string; children: ReactNode }): ReactNode {
  if (!use(MayOpenContext)(to)) return children;
  return (
    <Link component={RouterLink} to={to}>
      {children}
    </Link>
  );
}
