import type { ConsolePage } from '../../shell/pages';

export const overviewPages: ConsolePage[] = [];
