import type { Failure } from '@rel/domain/failure';
import type { ReactElement, ReactNode } from 'react';
import { OFFLINE_MESSAGE } from '../../stores/connection';
import { ErrorCard } from './Callout';
import { EmptyView } from './EmptyView';
import { Skeleton } from './Skeleton';

interface Query<Data> {
  data: Data | undefined;
  error: Failure | null;
  isPaused: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
  skeleton?: ReactElement;
}

/**
 * A query's data, or its loading, offline or error state. Cached data is shown after a network error, but
 * not after a 4xx.
 */
export function QueryView<Data>({
  query,
  children,
  skeleton = <Skeleton />,
}: QueryViewProps<Data>): ReactElement {
  const { data, error, isPaused, refetch } = query;
  if (data !== undefined && (!error || error.retryable)) return <>{children(data)}</>;
  if (error) return <ErrorCard failure={error} onRetry={refetch} />;
  if (isPaused)
    return (
      <EmptyView icon="wifi-off" title={OFFLINE_MESSAGE} hint="This will load when you are back online." />
    );
  return skeleton;
}
