import type { ConsolePage } from '../../shell/pages';

export const bookingPages: ConsolePage[] = [];
