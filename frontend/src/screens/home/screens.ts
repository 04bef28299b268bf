import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';
import { Home } from './Home';
import { InboxBell } from './InboxBell';

export type HomeParams = { Home: undefined; YourTurns: undefined; Inbox: undefined };

export const homeScreens: Screens<HomeParams> = {
  Home: { title: 'Home', component: Home, HeaderRight: InboxBell },
  YourTurns: { title: 'Your turns', component: deferred('YourTurns') },
  Inbox: { title: 'Inbox', component: deferred('Inbox') },
};
