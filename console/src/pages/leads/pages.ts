import type { ConsolePage } from '../../shell/pages';

export const leadPages: ConsolePage[] = [];
