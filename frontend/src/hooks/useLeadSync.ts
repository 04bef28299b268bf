import { refreshRoutes } from '@rel/domain/client/queries';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { startLeadEviction } from '../services/leadEviction';
import { startNoteSync } from '../services/noteOutbox';
import { useSession } from '../stores/session';
import { useSocketEvent } from './useApi';
import { useLeadsIn, useOpenLeads, useRegistrations } from './useLeads';

/** Mounted once while an agent is signed in: sends their notes, and keeps their leads ready for offline use. */
export function useLeadSync(): void {
  const cache = useQueryClient();
  const { agentId } = useSession();
  useEffect(() => (agentId ? startNoteSync(agentId) : undefined), [agentId]);
  useEffect(startLeadEviction, []);

  const { hasNextPage, isFetching, isError, isPaused, fetchNextPage } = useOpenLeads();
  const wantsMore = hasNextPage && !isFetching && !isError && !isPaused;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage]);
  useLeadsIn('closed', '');
  useRegistrations('');

  useSocketEvent('message.new', () => void refreshRoutes(cache, ['GET /leads/{id}/messages']));
}
