import type { ConsolePage } from '../../shell/pages';

export const agencyPages: ConsolePage[] = [];
