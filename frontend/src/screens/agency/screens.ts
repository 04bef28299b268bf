import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type AgencyParams = { Agency: undefined };

export const agencyScreens: Screens<AgencyParams> = {
  Agency: { title: 'Agency', component: onDemand(() => import('./Agency')) },
};
