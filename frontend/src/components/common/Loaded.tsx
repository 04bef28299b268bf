import type { Failure } from '@rel/domain/failure';
import type { ReactElement, ReactNode } from 'react';
import { OFFLINE_MESSAGE } from '../../stores/connection';
import { Bones } from './Bones';
import { FailureCard } from './Callout';
import { Empty } from './Empty';

interface Query<Data> {
  data: Data | undefined;
  error: Failure | null;
  isPaused: boolean;
  refetch(): unknown;
}

interface LoadedProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
  skeleton?: ReactElement;
}

/** Shows a query's data, or why there is none. A kept reply outlives a network fault, but not a refusal. */
export function Loaded<Data>({ query, children, skeleton = <Bones /> }: LoadedProps<Data>): ReactElement {
  const { data, error, isPaused, refetch } = query;
  if (data !== undefined && (!error || error.retryable)) return <>{children(data)}</>;
  if (error) return <FailureCard failure={error} onRetry={refetch} />;
  if (isPaused)
    return <Empty icon="wifi-off" title={OFFLINE_MESSAGE} hint="This will load when you are back online." />;
  return skeleton;
}
