import type { Failure } from '@rel/domain/failure';
import { istDay } from '@rel/domain/rules/ist';
import { lapseReason } from '@rel/domain/rules/regulator';
import type { CostRates } from '@rel/domain/schemas/costSheet';
import type { Project } from '@rel/domain/schemas/project';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Catalogue } from '../services/catalogue/storage';
import { cardsOf, CATALOGUE_KEY, restoreCatalogue, syncCatalogue } from '../services/catalogue/sync';
import { useSession } from '../stores/session';
import { useNow } from './useApi';

export interface KeptProjects {
  /** Those whose registration holds today, even if the server has not been heard from since. */
  cards: Project[];
  /** How many the city has. */
  total: number;
  /** The phone has every project of the city. */
  whole: boolean;
  savedIds: ReadonlySet<string>;
  hasAllSaved: boolean;
  costRates: CostRates | null;
}

export interface CatalogueQuery {
  data: KeptProjects | undefined;
  dataUpdatedAt: number;
  /** The copy is still being read from storage. */
  restoring: boolean;
  error: Failure | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

/** The phone's copy of the city's projects, kept up to date while any caller is mounted. */
export function useCatalogue(): CatalogueQuery {
  const agentId = useSession().agentId ?? '';
  const today = istDay(useNow());
  const { isSuccess: restored } = useQuery({
    queryKey: ['stored catalogue', agentId],
    queryFn: () => restoreCatalogue(agentId),
    networkMode: 'always',
    staleTime: 'static',
  });
  const { data, error, isPaused, refetch } = useQuery<Catalogue, Failure>({
    queryKey: CATALOGUE_KEY,
    queryFn: ({ signal }) => syncCatalogue(signal),
    enabled: restored,
    // Unchanged buckets are reused as they are, so there is no need to compare 2,000 cards.
    structuralSharing: false,
  });
  const { buckets, total = 0, saved, cost_rates: costRates = null } = data ?? {};
  const kept = useMemo(() => {
    if (!buckets) return undefined;
    const [held, savedIds] = [cardsOf(buckets), new Set(saved)];
    return {
      cards: held.filter((card) => !lapseReason(card, today)),
      total,
      whole: held.length === total,
      savedIds,
      hasAllSaved: held.filter(({ id }) => savedIds.has(id)).length === savedIds.size,
      costRates,
    };
  }, [buckets, total, saved, costRates, today]);
  return { data: kept, dataUpdatedAt: data?.checkedAt ?? 0, restoring: !restored, error, isPaused, refetch };
}
