import { NavigationContainer } from '@react-navigation/native';
import { IsRestoringProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { BackgroundCatalogue } from '../components/BackgroundCatalogue';
import { OfflinePill } from '../components/common/OfflinePill';
import { useLeadSync } from '../hooks/useLeadSync';
import { usePalette } from '../hooks/usePalette';
import { useQueueSync } from '../hooks/useQueueSync';
import { OfferHost } from '../screens/queue/offer/OfferHost';
import { socket } from '../services/api';
import { navigationRef } from '../services/navigationRef';
import { createPersistOptions, queryClient } from '../services/queryClient';
import { navigationTheme } from '../styles/theme';
import { preloadLazyScreens } from './lazyScreen';
import { LINKING } from './linking';
import { Tabs } from './Tabs';

const PRELOAD_AFTER_MS = 1500;

/** A component of its own, so that its queries re-render no screen. */
function BackgroundSync(): null {
  useQueueSync();
  useLeadSync();
  useEffect(() => {
    // The socket may have been up for hours, while no screen was there to hear it.
    socket.repeatReady();
    // Once Home is up, so that the web build can still open any screen after losing its network.
    const preloading = setTimeout(preloadLazyScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(preloading);
  }, []);
  return null;
}

function Background(): ReactElement | null {
  if (useIsRestoring()) return null;
  return (
    <>
      <OfferHost />
      <BackgroundSync />
      <BackgroundCatalogue afterMs={PRELOAD_AFTER_MS} />
    </>
  );
}

function AppNavigation(): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} linking={LINKING} theme={navigationTheme(usePalette())}>
      <OfflinePill>
        <Portal.Host>
          <Tabs />
        </Portal.Host>
      </OfflinePill>
      <Background />
    </NavigationContainer>
  );
}

/** Renders once from the cache alone, so that the first paint does not wait for fetches to start. */
function CacheFirst({ children }: { children: ReactNode }): ReactElement {
  const firstRender = useDeferredValue(false, true);
  return <IsRestoringProvider value={firstRender}>{children}</IsRestoringProvider>;
}

function Restored(): ReactElement | null {
  if (useIsRestoring()) return null;
  return (
    <CacheFirst>
      <AppNavigation />
    </CacheFirst>
  );
}

/** Everything that a signed-in agent sees, over their own cache. */
export function AgentApp({ agentId }: { agentId: string }): ReactElement {
  const [persistence] = useState(() => createPersistOptions(agentId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence}>
      <Restored />
    </PersistQueryClientProvider>
  );
}
