import { create } from 'zustand';
import { accountStorage } from '../services/accountStorage';
import { useSession } from './session';
import { showSnackbar } from './snackbar';

const MAX_COMPARED = 3;
const STORAGE_NAME = 'compared';

/** The projects picked for comparing. */
export const useShortlist = create<{ ids: string[] }>(() => ({ ids: [] }));

useSession.subscribe(() => useShortlist.setState({ ids: [] }));

function setShortlist(ids: string[]): void {
  const { agentId } = useSession.getState();
  useShortlist.setState({ ids });
  // If it cannot be stored, it still holds until the app closes.
  if (agentId)
    accountStorage(agentId)
      .setItem(STORAGE_NAME, ids.join())
      .catch(() => undefined);
}

export async function restoreShortlist(agentId: string): Promise<void> {
  const stored = await accountStorage(agentId)
    .getItem(STORAGE_NAME)
    .catch(() => null);
  const ids = stored?.match(/[\da-f-]{36}/g)?.slice(0, MAX_COMPARED);
  if (ids && useSession.getState().agentId === agentId) useShortlist.setState({ ids });
}

export function useIsShortlisted(id: string): boolean {
  return useShortlist(({ ids }) => ids.includes(id));
}

export function dropFromShortlist(id: string): void {
  setShortlist(useShortlist.getState().ids.filter((other) => other !== id));
}

export function toggleShortlisted(id: string): void {
  const { ids } = useShortlist.getState();
  if (ids.includes(id)) dropFromShortlist(id);
  else if (ids.length < MAX_COMPARED) setShortlist([...ids, id]);
  else showSnackbar(`Compare up to ${MAX_COMPARED} projects. Remove one first`);
}
