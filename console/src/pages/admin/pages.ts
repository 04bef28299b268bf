import type { ConsolePage } from '../../shell/pages';

export const adminPages: ConsolePage[] = [];
