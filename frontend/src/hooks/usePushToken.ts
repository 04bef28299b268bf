import { useEffect } from 'react';
import { retryRequest } from '../services/offers/retryRequest';
import { pushGateway } from '../services/push/gateway';
import { useServerConfig } from './useServerConfig';

function startTokenRegistration(): () => void {
  let latest: string | null = null;
  const stop = pushGateway.onToken((token) => {
    if (token === latest) return;
    latest = token;
    retryRequest(() => pushGateway.register(token), { shouldRetry: () => token === latest }).catch(
      () => undefined,
    );
  });
  return () => {
    latest = null;
    stop();
  };
}

/** Registers the device with the relay, if the server has one. */
export function usePushToken(): void {
  const hasRelay = useServerConfig()?.push_relay;
  useEffect(() => (hasRelay ? startTokenRegistration() : undefined), [hasRelay]);
}
