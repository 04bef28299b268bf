import { groupDigits } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { projectCount } from '../format';
import { LastUpdated } from '../parts/LastUpdated';
import type { Results } from './useResults';

/** How old the results are, and whether they miss part of the city, while the server is out of reach. */
export function Freshness({ results: { pages, source, kept } }: { results: Results }): ReactElement {
  const note =
    source === 'part' && kept
      ? `Searching only the ${groupDigits(kept.cards.length)} of ${projectCount(kept.total)} on this phone`
      : undefined;
  return <LastUpdated query={pages} note={note} />;
}
