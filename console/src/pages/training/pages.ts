import type { ConsolePage } from '../../shell/pages';

export const trainingPages: ConsolePage[] = [];
