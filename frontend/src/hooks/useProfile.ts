import type { CallInput } from '@rel/domain/api/contract';
import { apiQueryKey } from '@rel/domain/client/queries';
import type { Failure } from '@rel/domain/failure';
import { useQueryClient } from '@tanstack/react-query';
import { eraseAccount } from '../services/accountStorage';
import { clearSession } from '../services/session';
import { showSnackbar } from '../stores/snackbar';
import { useApiMutation } from './useApi';

/** Saves, and shows the reply at once on every screen. */
export function useSaveProfile(): (body: NonNullable<CallInput<'PATCH /me'>['body']>) => Promise<void> {
  const cache = useQueryClient();
  const { mutateAsync } = useApiMutation('PATCH /me');
  return async (body) => void cache.setQueryData(apiQueryKey('GET /me'), await mutateAsync({ body }));
}

export function useDeleteAccount(agentId: string): {
  request(forfeit: boolean): void;
  busy: boolean;
  failure: Failure | null;
} {
  const { mutateAsync, isPending, error } = useApiMutation('DELETE /me');
  async function forget(): Promise<void> {
    await clearSession();
    // The closing socket may have signed the app out first, which keeps unsent notes.
    await eraseAccount(agentId);
    showSnackbar('Your account is deleted');
  }
  return {
    request: (forfeit) =>
      void mutateAsync({ query: { forfeit: `${forfeit}` } }).then(forget, () => undefined),
    busy: isPending,
    failure: error,
  };
}
