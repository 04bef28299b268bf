import { Failure } from '@rel/domain/failure';
import { SECOND } from '@rel/domain/rules/ist';
import type { Page } from '@rel/domain/schemas/fields';
import type { Note, TimelineEntry } from '@rel/domain/schemas/leadWork';
import type { InfiniteData } from '@tanstack/react-query';
import { useConnection } from '../stores/connection';
import { type QueuedNote, useOutbox } from '../stores/outbox';
import { useSession } from '../stores/session';
import { accountStorage } from './accountStorage';
import { api, socket } from './api';
import { queryClient } from './queryClient';

const STORAGE_NAME = 'notes';
const RETRY_AFTER = 5 * SECOND;
const NOT_YOURS = 'This lead is no longer yours';

let lastEdit: Promise<unknown> = Promise.resolve();

function parseNotes(stored: string | null): QueuedNote[] {
  try {
    return (JSON.parse(stored ?? '[]') as (QueuedNote | null)[]).filter((note): note is QueuedNote =>
      [note?.id, note?.lead_id, note?.kind, note?.text, note?.about].every(
        (part) => typeof part === 'string',
      ),
    );
  } catch {
    return [];
  }
}

function show(notes: QueuedNote[]): void {
  useOutbox.setState({ notes });
  useConnection.setState({ waitingNotes: notes.filter(({ refusal }) => !refusal).length });
}

/** Writes to storage first, then to the store. Edits run one at a time, so none overwrites another. */
function edit(agentId: string, change?: (notes: QueuedNote[]) => QueuedNote[]): Promise<QueuedNote[]> {
  const storage = accountStorage(agentId);
  const edited = lastEdit.then(async () => {
    const stored = parseNotes(await storage.getItem(STORAGE_NAME));
    const notes = change?.(stored) ?? stored;
    if (change) await storage.setItem(STORAGE_NAME, JSON.stringify(notes));
    if (useSession.getState().agentId === agentId) show(notes);
    return notes;
  });
  lastEdit = edited.catch(() => undefined);
  return edited;
}

/** Resolves once the note is safe on the phone. */
export async function queueNote(agentId: string, note: QueuedNote): Promise<void> {
  await edit(agentId, (notes) => [...notes, note]).catch(() => {
    throw new Error("This phone couldn't store the note. Free some space and try again");
  });
}

export async function discardNote(agentId: string, id: string): Promise<void> {
  await edit(agentId, (notes) => notes.filter((note) => note.id !== id));
}

/** So that the note is in view between leaving the outbox and the timeline's next fetch. */
function addToTimeline({ id, lead_id, author_id, kind, text, created_at }: Note): void {
  const queryKey = ['GET /leads/{id}/timeline', { params: { id: lead_id } }];
  queryClient.setQueriesData<InfiniteData<Page<TimelineEntry>>>({ queryKey }, (cached) => {
    const [first, ...rest] = cached?.pages ?? [];
    if (!cached || !first || cached.pages.some(({ items }) => items.some((entry) => entry.id === id)))
      return undefined;
    const actor = { role: 'agent', agent_id: author_id, name: null } as const;
    const entry: TimelineEntry = { id, created_at, actor, event: { type: 'note', kind, text } };
    return { ...cached, pages: [{ ...first, items: [entry, ...first.items] }, ...rest] };
  });
}

async function deliver(agentId: string, { id, lead_id, kind, text }: QueuedNote): Promise<void> {
  try {
    addToTimeline(await api('POST /leads/{id}/notes', { params: { id: lead_id }, body: { id, kind, text } }));
    await discardNote(agentId, id);
  } catch (error) {
    // A 401 is about the session, not the note, so the note stays queued.
    if (!(error instanceof Failure) || error.retryable || error.status === 401) throw error;
    const refusal = error.status === 404 ? NOT_YOURS : error.message;
    await edit(agentId, (notes) => notes.map((note) => (note.id === id ? { ...note, refusal } : note)));
  }
}

/** Sends this agent's notes one at a time, oldest first, until the returned function is called. */
export function startNoteSync(agentId: string): () => void {
  let [stopped, sending] = [false, false];
  let retry: ReturnType<typeof setTimeout> | undefined;
  const next = (): QueuedNote | undefined =>
    !stopped && useSession.getState().agentId === agentId && useConnection.getState().online
      ? useOutbox.getState().notes.find(({ refusal }) => !refusal)
      : undefined;

  async function send(): Promise<void> {
    if (sending) return;
    sending = true;
    clearTimeout(retry);
    try {
      await edit(agentId);
      for (let note = next(); note; note = next()) await deliver(agentId, note);
    } catch {
      if (!stopped) retry = setTimeout(wake, RETRY_AFTER);
    }
    sending = false;
  }

  const wake = (): void => void send();
  const unsubscribes = [
    useOutbox.subscribe(wake),
    useConnection.subscribe((now, before) => now.online && !before.online && wake()),
    socket.on('ready', wake),
  ];
  wake();
  return () => {
    stopped = true;
    clearTimeout(retry);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    show([]);
  };
}
