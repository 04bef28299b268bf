import { create } from 'zustand';
import type { Deadline } from '../services/offers/deadline';

/** `late` means that it reached the phone too slowly, as when it waited for the app to be opened. */
export type TestResult = 'in_background' | 'on_screen' | 'late' | 'never';

interface TestOfferState {
  /** Until the server sends it. Null when no test is under way. */
  due: Deadline | null;
  result: TestResult | null;
}

export const useTestOffer = create<TestOfferState>(() => ({ due: null, result: null }));
