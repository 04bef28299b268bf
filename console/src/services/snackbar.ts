import { create } from 'zustand';

export const useSnackbarStore = create<{ text: string | null }>(() => ({ text: null }));

/** Shows the result of an action. */
export function showSnackbar(text: string): void {
  useSnackbarStore.setState({ text });
}
