import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type ProfileParams = { Profile: undefined };

export const profileScreens: Screens<ProfileParams> = {
  Profile: { title: 'Profile', component: onDemand(() => import('./Profile')) },
};
