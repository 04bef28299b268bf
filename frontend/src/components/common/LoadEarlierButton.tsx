import type { Pages } from '@rel/domain/client/queries';
import type { ReactElement } from 'react';
import { Button } from './Button';

interface LoadEarlierProps {
  pages: Pages<unknown, unknown>;
  /** What the list holds, such as "messages". */
  what: string;
}

export function LoadEarlierButton({ pages, what }: LoadEarlierProps): ReactElement | null {
  if (!pages.hasNextPage) return null;
  return (
    <Button
      mode="text"
      label={`Show earlier ${what}`}
      needsNetwork
      busy={pages.isFetchingNextPage}
      onPress={() => void pages.fetchNextPage()}
    />
  );
}
