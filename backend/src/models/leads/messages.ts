import { firstNameOf } from '@rel/domain/rules/registrations';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Message } from '@rel/domain/schemas/leadWork';
import { type Insertable, sql } from 'kysely';
import { type Db, fetchPage, NOW, type Tables, type Trx } from '../../database';
import { NEWEST_FIRST } from './timeline';

/** Files get replaced and a verification can be taken back, so those are read as they are now. */
const PROJECT_CARD = sql<Message['project']>`(
  select messages.project_card || jsonb_build_object('verified', verified, 'photos', photos, 'brochure', brochure)
  from projects where projects.id = (messages.project_card ->> 'id')::uuid)`;

const AGENT_NAME = sql<string | null>`(select name from agents where agents.id = messages.agent_id)`;
const MESSAGE = [
  'id',
  'lead_id',
  'sender',
  'agent_id',
  AGENT_NAME.as('agent_name'),
  'text',
  PROJECT_CARD.as('project'),
  'created_at',
] as const;

/** Buyers read the chat too, and know their agent by first name alone. */
function withFirstName(message: Message): Message {
  return { ...message, agent_name: message.agent_name && firstNameOf(message.agent_name) };
}

export async function pageMessages(db: Db, leadId: string, page: PageQuery): Promise<Page<Message>> {
  const { items, next_cursor } = await fetchPage(
    db.selectFrom('messages').select(MESSAGE).where('lead_id', '=', leadId),
    NEWEST_FIRST,
    page,
  );
  return { items: items.map(withFirstName), next_cursor };
}

export async function findMessage(db: Db, leadId: string, id: string): Promise<Message | undefined> {
  const message = await db
    .selectFrom('messages')
    .select(MESSAGE)
    .where('lead_id', '=', leadId)
    .where('id', '=', id)
    .executeTakeFirst();
  return message && withFirstName(message);
}

export async function insertMessage(trx: Trx, message: Insertable<Tables['messages']>): Promise<Message> {
  return withFirstName(
    await trx.insertInto('messages').values(message).returning(MESSAGE).executeTakeFirstOrThrow(),
  );
}

/** When the sender wrote their `nth` latest message. */
export async function findSendingTime(
  db: Db,
  author: Pick<Message, 'lead_id' | 'sender'>,
  nth: number,
): Promise<string | undefined> {
  const sent = db
    .selectFrom('messages')
    .select('created_at')
    .where((message) => message.and(author));
  const [message] = await sent
    .orderBy('seq', 'desc')
    .offset(nth - 1)
    .limit(1)
    .execute();
  return message?.created_at;
}

export async function markMessagesRead(trx: Trx, { lead_id, id }: Message): Promise<void> {
  await sql`update messages set unread = false, alert_at = null where lead_id = ${lead_id} and unread
    and seq <= (select seq from messages where lead_id = ${lead_id} and id = ${id})`.execute(trx);
}

export function findUnseenMessages(db: Db, limit: number): Promise<{ lead_id: string }[]> {
  return db
    .selectFrom('messages')
    .select('lead_id')
    .where('alert_at', '<=', NOW)
    .orderBy('alert_at')
    .limit(limit)
    .execute();
}

/** False when they were read or claimed in the meantime. */
export async function claimUnseenMessages(trx: Trx, leadId: string): Promise<boolean> {
  const unseen = trx
    .updateTable('messages')
    .set({ alert_at: null })
    .where('lead_id', '=', leadId)
    .where('alert_at', 'is not', null);
  return (await unseen.returning('id').execute()).length > 0;
}

export async function markChatUnread(trx: Trx, leadId: string): Promise<void> {
  await trx
    .updateTable('messages')
    .set({ unread: true, alert_at: null })
    .where('lead_id', '=', leadId)
    .where('sender', '=', 'buyer')
    .execute();
}
