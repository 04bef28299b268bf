import { clearSession } from '../services/session';
import { showSnackbar } from '../stores/snackbar';
import { useApiMutation } from './useApi';

/**
 * Signing out needs the server. Done only on the phone, it would leave the agent in the queue, missing
 * offers.
 */
export function useSignOut(): { signOut(): void; busy: boolean } {
  const { mutateAsync, isPending } = useApiMutation('POST /auth/sign-out');
  return {
    signOut: () => void mutateAsync({}).then(clearSession, (error: Error) => showSnackbar(error.message)),
    busy: isPending,
  };
}
