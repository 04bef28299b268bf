import { OFFER_PUSH } from '@rel/domain/rules/pushes';
import { useEffect } from 'react';
import { inForeground } from '../services/foreground';
import type { OfferFlow } from '../services/offers/OfferFlow';
import { retryRequest } from '../services/offers/retryRequest';
import type { PushMessage } from '../services/push/contract';
import { pushGateway } from '../services/push/gateway';
import { clearNotifications, raiseNotification } from '../services/push/tray';
import { pushScreen } from '../services/pushScreen';
import { queueSnackbar } from '../stores/snackbar';
import { useSocketEvent } from './useApi';
import { useMe } from './useMe';
import { useServerConfig } from './useServerConfig';

function handlePush({ type, data, tapped }: PushMessage, flow: OfferFlow): void {
  if (type === OFFER_PUSH && data.id) void flow.handlePush(data.id, tapped);
  if (!tapped) return;
  if (type === 'notice.new') pushScreen('Inbox', undefined);
  if (type === 'message.new' && data.id) pushScreen('Chat', { id: data.id });
}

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

/**
 * Registers the device with the relay, follows its pushes, and tells the agent of notices and buyers'
 * messages.
 */
export function usePushes(flow: OfferFlow | null): void {
  const hasRelay = useServerConfig()?.push_relay;
  const chatMuted = useMe().data?.muted_kinds.includes('chat');

  useEffect(() => (hasRelay ? startTokenRegistration() : undefined), [hasRelay]);
  // Must be the only listener: the notification tap that launched the app is delivered just once.
  useEffect(() => (flow ? pushGateway.onMessage((message) => handlePush(message, flow)) : undefined), [flow]);
  useEffect(() => () => clearNotifications(() => true), []);

  useSocketEvent('notice.new', ({ id, title, muted }) => {
    if (muted) return;
    if (inForeground()) queueSnackbar(title);
    else raiseNotification({ type: 'notice.new', title, body: 'Open the app to read more', data: { id } });
  });

  useSocketEvent('message.new', ({ lead_id, sender }) => {
    if (sender !== 'buyer' || chatMuted || inForeground()) return;
    const words = { title: 'New message from a buyer', body: 'Open the chat to reply' };
    raiseNotification({ type: 'message.new', ...words, data: { id: lead_id } });
  });
}
