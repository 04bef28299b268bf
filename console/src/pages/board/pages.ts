import type { ConsolePage } from '../../shell/pages';

export const boardPages: ConsolePage[] = [];
