import type { ConsolePage } from '../../shell/pages';

export const buyerPages: ConsolePage[] = [];
