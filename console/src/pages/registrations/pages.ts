import type { ConsolePage } from '../../shell/pages';

export const registrationPages: ConsolePage[] = [];
