import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { discardNote } from '../../services/noteOutbox';
import type { QueuedNote } from '../../stores/outbox';
import { useSession } from '../../stores/session';

export function RefusedNote({ note }: { note: QueuedNote }): ReactElement {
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
