import { useEffect } from 'react';
import { inForeground } from '../services/foreground';
import { resend } from '../services/offers/resend';
import { openOnTop } from '../services/openOnTop';
import type { PushMessage } from '../services/push/contract';
import { pushGateway } from '../services/push/gateway';
import { clearNotifications, raiseNotification } from '../services/push/tray';
import { say } from '../stores/snacks';
import { useLiveEvent } from './useApi';
import { useInstallation } from './useInstallation';
import { useMe } from './useMe';

function openTapped({ type, data, tapped }: PushMessage): void {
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

/** Registers the device with the relay, and tells the agent of notices and buyers' messages. */
export function usePushes(): void {
  const hasRelay = useInstallation()?.push_relay;
  const chatMuted = useMe().data?.muted_kinds.includes('chat');

  useEffect(() => (hasRelay ? keepTokenRegistered() : undefined), [hasRelay]);
  useEffect(() => pushGateway.onMessage(openTapped), []);
  useEffect(() => () => clearNotifications(() => true), []);

  useLiveEvent('notice.new', ({ id, title, muted }) => {
    if (muted) return;
    if (inForeground()) say(title);
    else raiseNotification({ type: 'notice.new', title, body: 'Open the app to read more', data: { id } });
  });

  useLiveEvent('message.new', ({ lead_id, sender }) => {
    if (sender !== 'buyer' || chatMuted || inForeground()) return;
    const words = { title: 'New message from a buyer', body: 'Open the chat to reply' };
    raiseNotification({ type: 'message.new', ...words, data: { id: lead_id } });
  });
}
