import { NOTE_KINDS, type NoteKind } from '@rel/domain/rules/leadWork';
import type { Lead } from '@rel/domain/schemas/lead';
import { type ReactElement, useState } from 'react';
import { Action } from '../../components/common/Action';
import { OneOf } from '../../components/common/Choice';
import { Panel } from '../../components/common/Panel';
import { TextBox } from '../../components/common/TextBox';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useNoteDraft } from '../../hooks/useLeadDrafts';

const KIND_NAMES: Record<NoteKind, string> = { general: 'General', visit: 'Visit', call: 'Call' };

export function NotePanel({ lead }: { lead: Lead }): ReactElement {
  const [kind, setKind] = useState<NoteKind>('general');
  const { text, setText, submit, busy, error } = useNoteDraft(lead, kind);
  return (
    <Panel title="Add a note" icon="note-edit-outline">
      <OneOf<NoteKind>
        label="Kind of note"
        options={NOTE_KINDS}
        value={kind}
        onChange={setKind}
        nameOf={(one) => KIND_NAMES[one]}
      />
      <TextBox
        label="Note"
        multiline
        numberOfLines={3}
        value={text}
        onChangeText={setText}
        error={error}
        hint="Phone numbers are hidden when the note is saved."
      />
      <Action mode="contained-tonal" label="Save note" busy={busy} onPress={submit} />
      <LeaveGuard active={text.trim() !== ''} />
    </Panel>
  );
}
