import { refetchOnEvents } from '@rel/domain/client/queries';
import type { ReactElement } from 'react';
import { link } from './services/api';
import { useSignedIn } from './services/session';
import { mount, queryCache } from './shell/mount';
import { SignIn } from './shell/SignIn';
import { Workspace } from './shell/Workspace';

function Console(): ReactElement {
  return useSignedIn() ? <Workspace /> : <SignIn />;
}

refetchOnEvents(link, queryCache);
addEventListener('online', () => link.check());
mount(<Console />);
