import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '../stores/connection';
import { socket } from './api';
import { serverUrl } from './origin';

// Left alone, netinfo polls a Google host. The socket's heartbeat already tells whether our server answers.
NetInfo.configure({ reachabilityUrl: serverUrl('/health'), reachabilityShouldRun: () => false });

// Replaces react-query's own listeners, so that netinfo alone decides.
onlineManager.setEventListener(() => undefined);

function setOnline(online: boolean): void {
  if (online === useConnection.getState().online) return;
  useConnection.setState({ online });
  onlineManager.setOnline(online);
  socket.check();
}

export function watchConnection(): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') socket.check();
  });
  const unsubscribes = [
    () => foreground.remove(),
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
    socket.on('ready', () => useConnection.setState({ live: true })),
    socket.on('lost', () => useConnection.setState({ live: false })),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
