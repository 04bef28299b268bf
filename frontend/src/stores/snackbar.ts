import { create } from 'zustand';
import { useSession } from './session';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
  serial: number;
}

interface SnackbarState {
  current: SnackbarMessage | null;
  queued: SnackbarMessage | null;
  /** The height of a bar that the screen has above the tabs. */
  bottomOffset: number;
}

/** `queued` shows once `current` has gone, since an action's result is often followed by a notice. */
export const useSnackbar = create<SnackbarState>(() => ({
  current: null,
  queued: null,
  bottomOffset: 0,
}));

// What was said to one account is not for the next. Finishing onboarding stays within one.
useSession.subscribe((_session, before) => {
  if (before.phase === 'agent' || before.phase === 'signed_out')
    useSnackbar.setState({ current: null, queued: null });
});

let serial = 0;

/** Shows the result of an action, replacing the last one. */
export function showSnackbar(text: string, action?: SnackbarMessage['action']): void {
  useSnackbar.setState({ current: { text, action, serial: ++serial } });
}

/** Shows a notice, after any result that is on screen. */
export function queueSnackbar(text: string): void {
  useSnackbar.setState({ queued: { text, serial: ++serial } });
}

export function dismissSnackbar(message: SnackbarMessage): void {
  useSnackbar.setState(({ current, queued }) => ({
    current: current === message ? null : current,
    queued: queued === message ? null : queued,
  }));
}
