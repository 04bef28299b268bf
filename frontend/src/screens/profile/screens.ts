import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';

export type ProfileParams = { Profile: undefined };

export const profileScreens: Screens<ProfileParams> = {
  Profile: { title: 'Profile', component: deferred('Profile') },
};
