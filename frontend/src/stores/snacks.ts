import { create } from 'zustand';

export interface Snack {
  text: string;
  serial: number;
}

interface Snacks {
  result: Snack | null;
  news: Snack | null;
  /** The height of a bar that the screen has above the tabs. */
  lift: number;
}

/** One snackbar shows both. News waits behind a result, since an action often causes some. */
export const useSnacks = create<Snacks>(() => ({
  result: null,
  news: null,
  lift: 0,
}));

let serial = 0;

/** Tells the result of an action. */
export function say(text: string): void {
  useSnacks.setState({ result: { text, serial: ++serial } });
}

/** Tells of something that the agent did not ask for. */
export function mention(text: string): void {
  useSnacks.setState({ news: { text, serial: ++serial } });
}

export function dismissSnack(snack: Snack): void {
  useSnacks.setState(({ result, news }) => ({
    result: result === snack ? null : result,
    news: news === snack ? null : news,
  }));
}
