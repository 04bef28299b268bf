import { create } from 'zustand';
import type { CachedProject } from '../../hooks/useProject';
import { useSession } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';

const MAX_COMPARED = 3;

export type Shortlisted = Pick<CachedProject, 'id' | 'name' | 'photos'>;

/** The projects picked for comparing. */
export const useShortlist = create<{ picked: Shortlisted[] }>(() => ({ picked: [] }));

function clearShortlist(): void {
  useShortlist.setState({ picked: [] });
}

useSession.subscribe(clearShortlist);

export function useIsShortlisted(id: string): boolean {
  return useShortlist(({ picked }) => picked.some((project) => project.id === id));
}

export function dropFromShortlist(id: string): void {
  useShortlist.setState(({ picked }) => ({ picked: picked.filter((project) => project.id !== id) }));
}

export function toggleShortlisted({ id, name, photos }: Shortlisted): void {
  const { picked } = useShortlist.getState();
  if (picked.some((project) => project.id === id)) dropFromShortlist(id);
  else if (picked.length < MAX_COMPARED) useShortlist.setState({ picked: [...picked, { id, name, photos }] });
  else showSnackbar(`Compare up to ${MAX_COMPARED} projects. Remove one first`);
}
