import type { ConsolePage } from '../../shell/pages';

export const projectPages: ConsolePage[] = [];
