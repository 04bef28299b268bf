import type { randomId } from '@rel/domain/rules/randomId';
import * as Crypto from 'expo-crypto';

export type RandomSource = Parameters<typeof randomId>[0];

export const random: RandomSource = Crypto;
