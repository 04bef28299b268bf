import type { RandomSource } from './random';

/** The browser's own, which keeps expo-crypto out of the first load. */
export const random: RandomSource = crypto;
