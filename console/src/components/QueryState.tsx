import { Alert, Button, LinearProgress } from '@mui/material';
import { Failure } from '@rel/domain/failure';
import type { ReactElement, ReactNode } from 'react';
import { describeFailure } from '../hooks/useFieldLabel';
import { BulletList } from './BulletList';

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
  // A conflict's details say what stands in the way. Those of bad input are shown beside their fields.
  const blockers =
    failure instanceof Failure && failure.status === 409
      ? failure.details.map(({ message }) => message).filter((message) => message !== failure.message)
      : [];
  return (
    failure && (
      <Alert severity="error" action={retry}>
        {describeFailure(failure)}
        {blockers.length > 0 && <BulletList items={blockers} />}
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
