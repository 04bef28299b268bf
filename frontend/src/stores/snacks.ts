import { create } from 'zustand';

export const useSnacks = create<{ text: string; shown: boolean; serial: number }>(() => ({
  text: '',
  shown: false,
  serial: 0,
}));

/** Tells the result of an action in a snackbar. */
export function say(text: string): void {
  useSnacks.setState(({ serial }) => ({ text, shown: true, serial: serial + 1 }));
}
