import { forgetSession } from '../services/session';
import { say } from '../stores/snacks';
import { useApiMutation } from './useApi';

/** It needs the server: an agent who only seemed signed out would stay in the queue and miss offers. */
export function useSignOut(): { signOut(): void; busy: boolean } {
  const { mutateAsync, isPending } = useApiMutation('POST /auth/sign-out');
  return {
    signOut: () => void mutateAsync({}).then(forgetSession, (error: Error) => say(error.message)),
    busy: isPending,
  };
}
