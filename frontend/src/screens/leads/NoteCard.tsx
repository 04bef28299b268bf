import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import { NOTE_KINDS, type NoteKind } from '@rel/domain/rules/leadWork';
import type { Lead } from '@rel/domain/schemas/lead';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RadioChips } from '../../components/common/Chip';
import { TextField } from '../../components/common/TextField';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useNoteDraft } from '../../hooks/useLeadDrafts';

const KIND_NAMES: Record<NoteKind, string> = { general: 'General', visit: 'Visit', call: 'Call' };

export function NoteCard({ lead }: { lead: Lead }): ReactElement {
  const [kind, setKind] = useState<NoteKind>('general');
  const { text, setText, submit, busy, error } = useNoteDraft(lead, kind);
  return (
    <Card title="Add a note" icon="note-edit-outline">
      <RadioChips<NoteKind>
        label="Kind of note"
        options={NOTE_KINDS}
        value={kind}
        onChange={setKind}
        getLabel={(one) => KIND_NAMES[one]}
      />
      <TextField
        label="Note"
        multiline
        numberOfLines={3}
        value={text}
        onChangeText={setText}
        error={error}
        warning={hiddenPhonesWarning(text)}
        hint="Phone numbers are hidden when the note is saved."
      />
      <Button mode="contained-tonal" label="Save note" busy={busy} onPress={submit} />
      <LeaveGuard active={text.trim() !== ''} />
    </Card>
  );
}
