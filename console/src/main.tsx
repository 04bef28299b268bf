import { refetchOnEvents } from '@rel/domain/client/queries';
import type { ReactElement } from 'react';
import { socket } from './services/api';
import { installClickGuard } from './services/clickGuard';
import { useSignedIn } from './services/session';
import { mount, queryClient } from './shell/mount';
import { SignIn } from './shell/SignIn';
import { ConsoleLayout } from './shell/ConsoleLayout';

function Console(): ReactElement {
  return useSignedIn() ? <ConsoleLayout /> : <SignIn />;
}

refetchOnEvents(socket, queryClient);
for (const event of ['online', 'focus']) addEventListener(event, () => socket.check());
installClickGuard();
mount(<Console />);
