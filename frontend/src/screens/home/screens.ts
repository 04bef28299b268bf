import type { Screens } from '../../navigation/params';

export type HomeParams = { Home: undefined; Inbox: undefined };

export const homeScreens: Screens<HomeParams> = {
  Home: { title: 'Home', component: () => null },
  Inbox: { title: 'Inbox', component: () => null },
};
