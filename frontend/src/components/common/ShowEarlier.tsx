import type { Pages } from '@rel/domain/client/queries';
import type { ReactElement } from 'react';
import { Action } from './Action';

interface EarlierProps {
  pages: Pages<unknown, unknown>;
  /** What the list holds, such as "messages". */
  what: string;
}

export function ShowEarlier({ pages, what }: EarlierProps): ReactElement | null {
  if (!pages.hasNextPage) return null;
  return (
    <Action
      mode="text"
      label={`Show earlier ${what}`}
      needsNetwork
      busy={pages.isFetchingNextPage}
      onPress={() => void pages.fetchNextPage()}
    />
  );
}
