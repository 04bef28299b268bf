import { type Draft, useDraft } from '@rel/domain/client/drafts';
import { type NoteKind } from '@rel/domain/rules/leadWork';
import { randomId } from '@rel/domain/rules/randomId';
import type { Lead } from '@rel/domain/schemas/lead';
import { queueNote } from '../services/noteOutbox';
import { useSession } from '../stores/session';
import { useApiMutation } from './useApi';
import { random } from '../services/random';

const newId = (): string => randomId(random);

export function useNoteDraft({ id, buyer, project }: Lead, kind: NoteKind): Draft {
  const agentId = useSession().agentId ?? '';
  const about = `${buyer.first_name} · ${project.name}`;
  return useDraft((draft) => queueNote(agentId, { ...draft, kind, lead_id: id, about }), newId);
}

export function useMessageDraft(id: string): Draft {
  const { mutateAsync } = useApiMutation('POST /leads/{id}/messages');
  return useDraft((body) => mutateAsync({ params: { id }, body }), newId);
}
