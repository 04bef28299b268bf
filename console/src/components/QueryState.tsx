import { Alert, Button, LinearProgress } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function ErrorAlert({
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

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data, and why it is missing or out of date. */
export function QueryState<Data>({
  query: { data, error, refetch },
  children,
}: QueryStateProps<Data>): ReactElement {
  return (
    <>
      <ErrorAlert failure={error} onRetry={refetch} />
      {data === undefined ? !error && <LinearProgress aria-label="Loading" /> : children(data)}
    </>
  );
}
