import { Alert, Button, LinearProgress } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function Problem({
  failure,
  onRetry,
}: {
  failure: Error | null;
  onRetry?: () => unknown;
}): ReactElement | null {
  const retry = onRetry && (
    <Button color="inherit" size="small" onClick={() => onRetry()}>
      Retry
    </Button>
  );
  return (
    failure && (
      <Alert severity="error" action={retry}>
        {failure.message}
      </Alert>
    )
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data, and why it is missing or out of date. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactElement {
  return (
    <>
      <Problem failure={error} onRetry={refetch} />
      {data === undefined ? !error && <LinearProgress aria-label="Loading" /> : children(data)}
    </>
  );
}
