import { millis, SECOND } from '@rel/domain/rules/ist';
import type { PushContent } from '@rel/domain/rules/pushes';
import type { TextKind } from '@rel/domain/rules/texts';
import { describeError } from '../../config/log';
import type { Context } from '../../context';
import { publish, signal, type Trx } from '../../database';
import type { Push } from '../../gateways/push';
import { hasWithdrawnConsent } from '../../models/accounts/buyerErasure';
import {
  claimDeliveries,
  deleteDelivery,
  type Delivery,
  insertDeliveries,
} from '../../models/accounts/deliveries';
import { findDevices } from '../../models/accounts/sessions';
import { type OutgoingText, prepareText, sendText, type TextRequest } from './texts';

const BATCH = 50;
/** Bounds the open connections to a server that hangs. */
const MAX_SENDS = 1000;

export interface PushRequest {
  agent_id: string;
  content: PushContent;
  expires_at: string;
}

/** Sent after the transaction commits, and tried again for as long as its kind is valid. */
export async function queueText<Kind extends TextKind>(trx: Trx, request: TextRequest<Kind>): Promise<void> {
  if (request.lead_id && (await hasWithdrawnConsent(trx, request.lead_id))) return;
  const prepared = await prepareText(trx, request);
  if (!prepared) return;
  const { id, kind, to, text, expires_at } = prepared;
  const payload_sealed = trx.ctx.vault.seal(JSON.stringify({ id, kind, to, text }));
  await insertDeliveries(trx, [
    { channel: 'sms', text_id: id, lead_id: request.lead_id, payload_sealed, expires_at },
  ]);
  await publish(trx, [signal('sms.queued')]);
}

/** One push for each device of each agent, sent like `queueText`. */
export async function queuePushes(trx: Trx, requests: PushRequest[]): Promise<void> {
  if (!requests.length) return;
  const devices = await findDevices(
    trx,
    requests.map(({ agent_id }) => agent_id),
  );
  if (!devices.length) return;
  const rows = requests.flatMap(({ agent_id, content, expires_at }) =>
    devices
      .filter((device) => device.agent_id === agent_id)
      .map(({ session_id, token, platform }) => ({
        channel: 'push' as const,
        session_id,
        expires_at,
        payload_sealed: trx.ctx.vault.seal(JSON.stringify({ ...content, token, platform })),
      })),
  );
  await insertDeliveries(trx, rows);
  await publish(trx, [signal('push.queued')]);
}

async function attempt(
  ctx: Context,
  { id, channel, expires_at, now, payload_sealed }: Delivery,
): Promise<void> {
  const ttl_seconds = Math.ceil((millis(expires_at) - millis(now)) / SECOND);
  try {
    const payload = JSON.parse(ctx.vault.open(payload_sealed)) as OutgoingText & Push;
    if (ttl_seconds <= 0) ctx.log.warn('delivery given up', { channel });
    else if (channel === 'push') await ctx.push.send({ ...payload, ttl_seconds });
    else if (!(await sendText(ctx, { ...payload, expires_at, now }))) return;
    await deleteDelivery(ctx.db, id);
  } catch (error) {
    ctx.log.warn('delivery failed', { channel, ...describeError(error) });
  }
}

/** Starts the sends that are due and keeps them in `sending`, so that none waits for another. True when more may be due. */
export async function startDueDeliveries(
  ctx: Context,
  channel: Delivery['channel'],
  sending: Map<number, Promise<unknown>>,
): Promise<boolean> {
  if (sending.size >= MAX_SENDS) await Promise.race(sending.values());
  const due = await claimDeliveries(ctx.db, channel, BATCH, [...sending.keys()]);
  for (const delivery of due)
    sending.set(
      delivery.id,
      attempt(ctx, delivery).then(() => sending.delete(delivery.id)),
    );
  return due.length === BATCH;
}
