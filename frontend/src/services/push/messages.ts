import { OFFER_PUSH } from '@rel/domain/rules/pushes';
import { queueSnackbar } from '../../stores/snackbar';
import { socket } from '../api';
import { cachedReply } from '../cachedReply';
import { inForeground } from '../foreground';
import { followOfferPush } from '../offers/delivery';
import type { OfferFlow } from '../offers/OfferFlow';
import { pushScreen } from '../pushScreen';
import type { PushMessage } from './contract';
import { pushGateway } from './gateway';
import { raiseNotification } from './tray';

async function handlePush(message: PushMessage, flow: OfferFlow): Promise<void> {
  const { type, data, tapped } = message;
  if (type === OFFER_PUSH && data.id) return followOfferPush(flow, data.id, message);
  if (!tapped) return;
  if (type === 'notice.new') pushScreen('Inbox', undefined);
  if (type === 'message.new' && data.id) pushScreen('Chat', { id: data.id });
}

async function announceMessage(leadId: string): Promise<void> {
  if ((await cachedReply('GET /me'))?.muted_kinds.includes('chat')) return;
  const words = { title: 'New message from a buyer', body: 'Open the chat to reply' };
  await raiseNotification({ type: 'message.new', ...words, data: { id: leadId } });
}

/** Follows pushes and taps, and tells the agent of notices and buyers' messages. Returns a function that stops it. */
export function followPushes(flow: OfferFlow): () => void {
  const stops = [
    // Must be the only listener: the notification tap that launched the app is delivered just once.
    pushGateway.onMessage((message) => handlePush(message, flow)),
    socket.on('notice.new', ({ id, title, muted }) => {
      if (muted) return;
      if (inForeground()) return queueSnackbar(title);
      void raiseNotification({ type: 'notice.new', title, body: 'Open the app to read more', data: { id } });
    }),
    socket.on('message.new', ({ lead_id, sender }) => {
      if (sender === 'buyer' && !inForeground()) void announceMessage(lead_id);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
