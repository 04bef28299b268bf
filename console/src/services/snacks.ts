import { create } from 'zustand';

export const useSnack = create<{ text: string | null }>(() => ({ text: null }));

/** Tells the result of an action in a snackbar. */
export function say(text: string): void {
  useSnack.setState({ text });
}
