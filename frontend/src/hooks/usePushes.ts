import { OFFER_PUSH } from '@rel/domain/rules/pushes';
import { useEffect } from 'react';
import { inForeground } from '../services/foreground';
import type { OfferFlow } from '../services/offers/OfferFlow';
import { resend } from '../services/offers/resend';
import { openOnTop } from '../services/openOnTop';
import type { PushMessage } from '../services/push/contract';
import { pushGateway } from '../services/push/gateway';
import { clearNotifications, raiseNotification } from '../services/push/tray';
import { mention } from '../stores/snacks';
import { useSocketEvent } from './useApi';
import { useInstallation } from './useInstallation';
import { useMe } from './useMe';

function follow({ type, data, tapped }: PushMessage, flow: OfferFlow): void {
  if (type === OFFER_PUSH && data.id) void flow.follow(data.id, tapped);
  if (!tapped) return;
  if (type === 'notice.new') openOnTop('Inbox', undefined);
  if (type === 'message.new' && data.id) openOnTop('Chat', { id: data.id });
}

function keepTokenRegistered(): () => void {
  let latest: string | null = null;
  const stop = pushGateway.onToken((token) => {
    if (token === latest) return;
    latest = token;
    resend(() => pushGateway.register(token), { stillWanted: () => token === latest }).catch(() => undefined);
  });
  return () => {
    latest = null;
    stop();
  };
}

/** Registers the device with the relay, follows its pushes, and tells the agent of notices and buyers' messages. */
export function usePushes(flow: OfferFlow | null): void {
  const hasRelay = useInstallation()?.push_relay;
  const chatMuted = useMe().data?.muted_kinds.includes('chat');

  useEffect(() => (hasRelay ? keepTokenRegistered() : undefined), [hasRelay]);
  // The app's only listener, because the tap that started it is handed over once.
  useEffect(() => (flow ? pushGateway.onMessage((message) => follow(message, flow)) : undefined), [flow]);
  useEffect(() => () => clearNotifications(() => true), []);

  useSocketEvent('notice.new', ({ id, title, muted }) => {
    if (muted) return;
    if (inForeground()) mention(title);
    else raiseNotification({ type: 'notice.new', title, body: 'Open the app to read more', data: { id } });
  });

  useSocketEvent('message.new', ({ lead_id, sender }) => {
    if (sender !== 'buyer' || chatMuted || inForeground()) return;
    const words = { title: 'New message from a buyer', body: 'Open the chat to reply' };
    raiseNotification({ type: 'message.new', ...words, data: { id: lead_id } });
  });
}
