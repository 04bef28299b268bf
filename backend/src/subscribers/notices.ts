import { DAY, later } from '@rel/domain/rules/ist';
import {
  type NoticeDetails,
  type NoticeName,
  noticePush,
  NOTICES,
  wordNotice,
} from '@rel/domain/rules/notices';
import { frame, publish, type Trx } from '../database';
import type { Listener } from '../events';
import { findAgent, insertNotice, type NewNotice, queuePushes } from '../services/accounts';

/** Puts a notice in the agent's inbox and, unless they muted its kind, rings their phone. */
export async function sendNotice(trx: Trx, draft: NewNotice): Promise<void> {
  const agent = await findAgent(trx, draft.agent_id);
  if (!agent || agent.status === 'deleted') return;
  const notice = wordNotice(await insertNotice(trx, draft));
  const muted = agent.muted_kinds.some((kind) => kind === notice.kind);
  await publish(trx, [frame(agent.id, 'notice.new', { ...notice, muted })]);
  if (!muted)
    await queuePushes(trx, [
      { agent_id: agent.id, content: noticePush(notice), expires_at: later(notice.created_at, DAY) },
    ]);
}

/** Whom a notice is for, the lead that it opens, and its details. Without an agent, none is sent. */
export type Addressed<Name extends NoticeName> = {
  agent_id?: string | null;
  lead_id?: string | null;
  details?: NoticeDetails<Name>;
};

export function notify<Event, Name extends NoticeName>(
  template: Name,
  address: (event: Event, trx: Trx) => Addressed<Name> | Promise<Addressed<Name>>,
): Listener<Event> {
  return async (trx, event) => {
    const { agent_id, lead_id, details = {} } = await address(event, trx);
    const notice = { lead_id, template, kind: NOTICES[template].kind, details: JSON.stringify(details) };
    if (agent_id) await sendNotice(trx, { agent_id, ...notice });
  };
}
