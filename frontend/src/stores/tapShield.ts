import { create } from 'zustand';

/** `serial` changes at each `blockTaps`, which restarts the shield's timer. */
export const useTapShield = create<{ up: boolean; serial: number }>(() => ({ up: false, serial: 0 }));

/** Makes the app ignore taps for a moment, so that the second half of a double tap does nothing. */
export function blockTaps(): void {
  useTapShield.setState(({ serial }) => ({ up: true, serial: serial + 1 }));
}
