import { type Failure, notFound } from '@rel/domain/failure';
import { istDay } from '@rel/domain/rules/ist';
import { lapseReason } from '@rel/domain/rules/regulator';
import { localityMedians } from '@rel/domain/rules/projectStatistics';
import type { AgentProject, Project } from '@rel/domain/schemas/project';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { api } from '../services/api';
import { CATALOGUE_KEY, dropCard, markSaved, type Saving, SAVING_KEY } from '../services/catalogue/sync';
import { OFFLINE_MESSAGE, useConnection } from '../stores/connection';
import { showSnackbar } from '../stores/snackbar';
import { useApiQuery, useNow } from './useApi';
import { type KeptProjects, useCatalogue } from './useCatalogue';

type Details = Omit<AgentProject, keyof Project | 'saved'>;

export type CachedUnit = Project['configurations'][number] & { locality_median_per_sqft?: number | null };

/** A whole project, or as much of it as its card holds. */
export type CachedProject = Omit<Project, 'configurations'> &
  Partial<Details> & { configurations: CachedUnit[]; saved: boolean };

export interface ProjectQuery {
  data: CachedProject | undefined;
  dataUpdatedAt: number;
  error: Failure | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

const NOT_LISTED = notFound('Project');

/** A card's facts, over whatever else an older reply knew. */
function fromCard(
  card: Project,
  older: AgentProject | undefined,
  kept: KeptProjects,
): Omit<CachedProject, 'saved'> {
  const medianOf = kept.whole
    ? localityMedians(kept.cards, card)
    : (type: string) => older?.configurations.find((unit) => unit.type === type)?.locality_median_per_sqft;
  return {
    ...older,
    ...card,
    photos: older && older.photos[0] === card.photos[0] ? older.photos : card.photos,
    configurations: card.configurations.map((unit) => ({
      ...unit,
      locality_median_per_sqft: medianOf(unit.type),
    })),
  };
}

/** A project from its own reply or from its card on the phone, whichever is newer. */
export function useProject(id: string | undefined): ProjectQuery {
  const today = istDay(useNow());
  const { data: kept, dataUpdatedAt: checkedAt, restoring } = useCatalogue();
  const {
    data: reply,
    dataUpdatedAt,
    error,
    errorUpdatedAt,
    isPaused,
    refetch,
  } = useApiQuery(
    'GET /projects/{id}',
    { params: { id: id ?? '' } },
    { offline: true, enabled: Boolean(id) },
  );
  const refused = error?.status === 404;
  const card = useMemo(() => kept?.cards.find((one) => one.id === id), [kept, id]);
  const cardIsNewer = card !== undefined && checkedAt > (refused ? errorUpdatedAt : dataUpdatedAt);

  const revoked = card !== undefined && !cardIsNewer && (refused || reply?.verified === false);
  useEffect(() => {
    if (revoked && id) dropCard(id);
  }, [revoked, id]);

  const data = useMemo(() => {
    const project = kept && card && cardIsNewer ? fromCard(card, reply, kept) : reply;
    // The stored cards may yet say that it was revoked.
    if (!project || restoring) return undefined;
    const saved = kept ? kept.savedIds.has(project.id) : Boolean(reply?.saved);
    return { ...project, saved, verified: project.verified && !lapseReason(project, today) };
  }, [kept, card, cardIsNewer, reply, restoring, today]);

  if (cardIsNewer)
    return { data, dataUpdatedAt: checkedAt, error: refused ? null : error, isPaused, refetch };
  const knownGone = !reply && kept?.whole && (isPaused || error?.retryable);
  return {
    data,
    dataUpdatedAt,
    error: knownGone ? NOT_LISTED : error,
    isPaused: isPaused && !restoring,
    refetch,
  };
}

/** Saves or unsaves a project with an optimistic update, rolled back on failure. */
export function useToggleSaved(): (project: Saving) => void {
  const cache = useQueryClient();
  const { mutate } = useMutation<unknown, Failure, Saving>({
    mutationKey: SAVING_KEY,
    // One at a time, so that a quick second tap cannot overtake the first.
    scope: { id: 'saved projects' },
    networkMode: 'always',
    mutationFn: ({ id, saved }) =>
      api(saved ? 'PUT /projects/{id}/saved' : 'DELETE /projects/{id}/saved', { params: { id } }),
    onMutate: markSaved,
    onError({ message }, { id, saved }) {
      markSaved({ id, saved: !saved });
      showSnackbar(`${saved ? 'Not saved' : 'Still saved'}. ${message}`);
    },
    // This also cancels a fetch in flight, which could bring back the old value.
    onSuccess: () => void cache.invalidateQueries({ queryKey: CATALOGUE_KEY }),
  });
  return ({ id, saved }) =>
    useConnection.getState().online ? mutate({ id, saved: !saved }) : showSnackbar(OFFLINE_MESSAGE);
}
