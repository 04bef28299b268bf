import type { Failure } from '@rel/domain/failure';
import type { AgentProject, ListedProject, Project } from '@rel/domain/schemas/project';
import {
  type InfiniteData,
  type Query,
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { api } from '../services/api';
import { OFFLINE_MESSAGE, useConnection } from '../stores/connection';
import { showSnackbar } from '../stores/snackbar';
import { useApiQuery } from './useApi';

type Listing = { items: ListedProject[] };
type ProjectReply = Listing | InfiniteData<Listing> | AgentProject;
type Details = Omit<AgentProject, keyof Project | 'saved'>;

export type CachedUnit = Project['configurations'][number] & { locality_median_per_sqft?: number | null };

/** A whole project, or as much of it as a list held. */
export type CachedProject = Omit<Project, 'configurations'> &
  Partial<Details> & { configurations: CachedUnit[]; saved: boolean };

export interface ProjectQuery {
  data: CachedProject | undefined;
  dataUpdatedAt: number;
  error: Failure | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

const ROUTES: unknown[] = ['GET /projects', 'GET /projects/map', 'GET /projects/{id}'];

/** Newest first. */
function cachedReplies(cache: QueryClient): { query: Query; reply: ProjectReply }[] {
  return cache
    .getQueryCache()
    .findAll({ predicate: ({ queryKey, state }) => ROUTES.includes(queryKey[0]) && state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ query, reply: query.state.data as ProjectReply }));
}

function projectsIn(reply: ProjectReply): CachedProject[] {
  if ('pages' in reply) return reply.pages.flatMap(projectsIn);
  return 'items' in reply ? reply.items : [reply];
}

/** Until its own reply comes, and offline, a project is shown from the list that it was opened from. */
export function useProject(id: string | undefined): ProjectQuery {
  const cache = useQueryClient();
  const { data, dataUpdatedAt, error, isPaused, refetch } = useApiQuery(
    'GET /projects/{id}',
    { params: { id: id ?? '' } },
    { offline: true, enabled: Boolean(id) },
  );
  const own = { data, dataUpdatedAt, error, isPaused, refetch };
  if (data || !id) return own;
  for (const { query, reply } of cachedReplies(cache)) {
    const listed = projectsIn(reply).find((project) => project.id === id);
    if (listed) return { ...own, data: listed, dataUpdatedAt: query.state.dataUpdatedAt };
  }
  return own;
}

type Saving = Pick<CachedProject, 'id' | 'saved'>;

function markSaved(cache: QueryClient, { id, saved }: Saving): void {
  const mark = (reply: ProjectReply | ListedProject): object => {
    if ('pages' in reply) return { ...reply, pages: reply.pages.map(mark) };
    if ('items' in reply) return { ...reply, items: reply.items.map(mark) };
    return reply.id === id ? { ...reply, saved } : reply;
  };
  for (const { query, reply } of cachedReplies(cache))
    if (projectsIn(reply).some((project) => project.id === id))
      cache.setQueryData(query.queryKey, mark(reply), { updatedAt: query.state.dataUpdatedAt });
}

/** Saves or unsaves a project with an optimistic update, rolled back on failure. */
export function useToggleSaved(): (project: Saving) => void {
  const cache = useQueryClient();
  const { mutate } = useMutation<unknown, Failure, Saving>({
    // One at a time, so that a quick second tap cannot overtake the first.
    scope: { id: 'saved projects' },
    networkMode: 'always',
    mutationFn: ({ id, saved }) =>
      api(saved ? 'PUT /projects/{id}/saved' : 'DELETE /projects/{id}/saved', { params: { id } }),
    onMutate: (wanted) => markSaved(cache, wanted),
    onError({ message }, { id, saved }) {
      markSaved(cache, { id, saved: !saved });
      showSnackbar(`${saved ? 'Not saved' : 'Still saved'}. ${message}`);
    },
    onSuccess(_reply, wanted) {
      // Set again, since a fetch that was in flight may have restored the old value.
      if (cache.isMutating() === 1) markSaved(cache, wanted);
      for (const route of ROUTES)
        void cache.invalidateQueries({ queryKey: [route, { query: { saved: 'true' } }] });
    },
  });
  return ({ id, saved }) =>
    useConnection.getState().online ? mutate({ id, saved: !saved }) : showSnackbar(OFFLINE_MESSAGE);
}
