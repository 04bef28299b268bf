import { formatAge } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { Callout } from '../../../components/common/Callout';
import { useNow } from '../../../hooks/useApi';
import type { ProjectQuery } from '../../../hooks/useProject';
import { useConnection } from '../../../stores/connection';

type Aging = Pick<ProjectQuery, 'dataUpdatedAt' | 'error' | 'refetch'>;

/** Shows the age of cached data while it cannot be refetched. */
export function LastUpdated({
  query: { dataUpdatedAt, error, refetch },
  note,
}: {
  query: Aging;
  note?: string;
}): ReactElement | null {
  const online = useConnection((connection) => connection.online);
  // Only to re-render each minute: `dataUpdatedAt` is by the phone's clock, not the server's.
  useNow();
  if (!dataUpdatedAt || (online && !error)) return null;
  const age = `${note ? `${note}. ` : ''}Last updated ${formatAge(dataUpdatedAt, Date.now())}`;
  if (!online) return <Callout tone="warning" icon="history" text={age} />;
  const action = { label: 'Retry', onPress: () => void refetch() };
  return <Callout tone="warning" icon="history" text={`${age}. ${error?.message}`} action={action} />;
}
