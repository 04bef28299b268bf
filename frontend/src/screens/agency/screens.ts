import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';

export type AgencyParams = { Agency: undefined };

export const agencyScreens: Screens<AgencyParams> = {
  Agency: { title: 'Agency', component: deferred('Agency') },
};
