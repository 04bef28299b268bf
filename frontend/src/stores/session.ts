import { create } from 'zustand';

export type SessionState =
  { phase: 'restoring' | 'signed_out' | 'onboarding'; agentId: null } | { phase: 'agent'; agentId: string };

export const useSession = create<SessionState>(() => ({ phase: 'restoring', agentId: null }));
