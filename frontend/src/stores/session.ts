import { create } from 'zustand';

export type SessionState =
  { phase: 'restoring' | 'signed_out' | 'onboarding'; agentId: null } | { phase: 'agent'; agentId: string };

export const useSession = create<SessionState>(() => ({ phase: 'restoring', agentId: null }));

/** What the server said, if it ended the sign-in because the agent is suspended. */
export const useSuspension = create<{ message: string | null }>(() => ({ message: null }));
