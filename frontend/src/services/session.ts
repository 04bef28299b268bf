import type { Tokens } from '@rel/domain/api/accounts';
import type { TokenStore } from '@rel/domain/client/http';
import type { Failure } from '@rel/domain/failure';
import { useConnection } from '../stores/connection';
import { type SessionState, useSession, useSuspension } from '../stores/session';
import { showSnackbar } from '../stores/snackbar';
import { eraseAccount } from './accountStorage';
import { onForegroundChange } from './foreground';
import { clearPersistedQueries, queryClient } from './queryClient';
import { secureStorage } from './secureStorage';

interface StoredSignIn extends Tokens {
  agent_id: string | null;
}

function readStored(): StoredSignIn | null {
  try {
    const stored = JSON.parse(secureStorage.read() ?? '') as StoredSignIn;
    return typeof stored.access_token === 'string' && typeof stored.refresh_token === 'string'
      ? stored
      : null;
  } catch {
    return null;
  }
}

function stateOf(stored: StoredSignIn | null): SessionState {
  if (!stored) return { phase: 'signed_out', agentId: null };
  return stored.agent_id
    ? { phase: 'agent', agentId: stored.agent_id }
    : { phase: 'onboarding', agentId: null };
}

/** The one place where the sign-in state changes: it always follows what is stored. */
function followStored(): void {
  const [before, after] = [useSession.getState(), stateOf(readStored())];
  if (before.phase === after.phase && before.agentId === after.agentId) return;
  useSession.setState(after);
  if (!before.agentId) return;
  queryClient.clear();
  useConnection.setState({ waitingNotes: 0 });
}

function store(signIn: StoredSignIn | null): void {
  secureStorage.write(signIn && JSON.stringify(signIn));
  followStored();
}

export function restoreSession(): () => void {
  followStored();
  // An iPhone can start the app before its first unlock, when the secure store cannot be read.
  const stops = [secureStorage.watch(followStored), onForegroundChange(followStored)];
  return () => stops.forEach((stop) => stop());
}

export function beginSession({ access_token, refresh_token, agent_id }: StoredSignIn): void {
  useSuspension.setState({ message: null });
  store({ access_token, refresh_token, agent_id });
}

export function finishOnboarding(agentId: string): void {
  const stored = readStored();
  if (stored) store({ ...stored, agent_id: agentId });
}

/** After signing out or deleting the account: nothing of it stays on the phone. */
export async function clearSession(): Promise<void> {
  const { agentId } = useSession.getState();
  store(null);
  if (agentId) await eraseAccount(agentId);
}

export const tokenStore: TokenStore = {
  read: readStored,
  write: (tokens) => store({ agent_id: readStored()?.agent_id ?? null, ...tokens }),
  /** Unsent notes stay, under their own account, for when the agent signs in again. */
  async refused({ code, message }: Failure) {
    const agentId = readStored()?.agent_id;
    store(null);
    if (code === 'SUSPENDED') useSuspension.setState({ message });
    else showSnackbar('You were signed out. Sign in again');
    if (agentId) await clearPersistedQueries(agentId);
  },
};
