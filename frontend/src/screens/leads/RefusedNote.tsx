import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { discardNote } from '../../services/noteOutbox';
import type { QueuedNote } from '../../stores/outbox';
import { useSession } from '../../stores/session';

export function RefusedNote({ note }: { note: QueuedNote }): ReactElement {
  const agentId = useSession().agentId ?? '';
  return (
    <Panel title={note.about} icon="note-alert-outline">
      <Words selectable>{note.text}</Words>
      <Callout
        tone="error"
        icon="alert-circle-outline"
        text={`This note was not saved. ${note.refusal}`}
        action={{ label: 'Discard note', onPress: () => void discardNote(agentId, note.id) }}
      />
    </Panel>
  );
}
