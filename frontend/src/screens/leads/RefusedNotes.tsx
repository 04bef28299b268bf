import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { useRowShiftGuard } from '../../hooks/useRowShiftGuard';
import { discardNote } from '../../services/noteOutbox';
import type { QueuedNote } from '../../stores/outbox';
import { useSession } from '../../stores/session';

function RefusedNote({ note }: { note: QueuedNote }): ReactElement {
  const agentId = useSession().agentId ?? '';
  return (
    <Card title={note.about} icon="note-alert-outline">
      <Text selectable>{note.text}</Text>
      <Callout
        tone="error"
        icon="alert-circle-outline"
        text={`This note was not saved. ${note.refusal}`}
        action={{ label: 'Discard note', onPress: () => void discardNote(agentId, note.id) }}
      />
    </Card>
  );
}

/** Those of `notes` that the server refused. Each stays until the agent discards it. */
export function RefusedNotes({ notes }: { notes: QueuedNote[] }): ReactElement[] {
  const refused = notes.filter(({ refusal }) => refusal);
  useRowShiftGuard(refused.map(({ id }) => id));
  return refused.map((note) => <RefusedNote key={note.id} note={note} />);
}
