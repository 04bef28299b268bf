import { NavigationContainer } from '@react-navigation/native';
import { IsRestoringProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { OfflinePill } from '../components/common/OfflinePill';
import { useLeadSync } from '../hooks/useLeadSync';
import { usePalette } from '../hooks/usePalette';
import { useQueueUpkeep } from '../hooks/useQueueUpkeep';
import { OfferHost } from '../screens/offer/OfferHost';
import { link } from '../services/api';
import { navigator } from '../services/navigator';
import { persistenceFor, queryCache } from '../services/queryCache';
import { navigationTheme } from '../styles/theme';
import { preloadDeferred } from './deferred';
import { LINKING } from './linking';
import { Tabs } from './Tabs';

const PRELOAD_AFTER_MS = 1500;

/** A leaf of its own, so that its queries redraw no screen. */
function Upkeep(): null {
  useQueueUpkeep();
  useLeadSync();
  useEffect(() => {
    link.open();
    // Once Home is up, so that the web build can still open any screen after losing its network.
    const preloading = setTimeout(preloadDeferred, PRELOAD_AFTER_MS);
    return () => {
      clearTimeout(preloading);
      link.close();
    };
  }, []);
  return null;
}

function Background(): ReactElement | null {
  if (useIsRestoring()) return null;
  return (
    <>
      <OfferHost />
      <Upkeep />
    </>
  );
}

function Workspace(): ReactElement {
  return (
    <NavigationContainer ref={navigator} linking={LINKING} theme={navigationTheme(usePalette())}>
      <OfflinePill>
        <Portal.Host>
          <Tabs />
        </Portal.Host>
      </OfflinePill>
      <Background />
    </NavigationContainer>
  );
}

/** Draws its children from the cache alone. Queries fetch from the next render on, which yields to the paint. */
function CacheFirst({ children }: { children: ReactNode }): ReactElement {
  const firstRender = useDeferredValue(false, true);
  return <IsRestoringProvider value={firstRender}>{children}</IsRestoringProvider>;
}

function Restored(): ReactElement | null {
  if (useIsRestoring()) return null;
  return (
    <CacheFirst>
      <Workspace />
    </CacheFirst>
  );
}

/** Everything that a signed-in agent sees, over their own cache. */
export function AgentApp({ agentId }: { agentId: string }): ReactElement {
  const [persistence] = useState(() => persistenceFor(agentId));
  return (
    <PersistQueryClientProvider client={queryCache} persistOptions={persistence}>
      <Restored />
    </PersistQueryClientProvider>
  );
}
