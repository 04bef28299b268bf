import type { Agency } from '@rel/domain/api/accounts';
import { type ReactElement, useState } from 'react';
import { Chip, RadioChips } from '../../../components/common/Chip';
import { Dialog } from '../../../components/common/Dialog';

interface MemberFilterProps {
  members: Agency['members'];
  /** A member's id, or empty for all of them. */
  value: string;
  onChange(id: string): void;
}

export function MemberFilter({ members, value, onChange }: MemberFilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  const nameOf = (id: string): string => members.find((member) => member.id === id)?.name ?? 'All members';

  function choose(id: string): void {
    onChange(id);
    setOpen(false);
  }

  return (
    <>
      <Chip role="button" opens label={nameOf(value)} chosen={Boolean(value)} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Members" closeLabel="Close" onClose={() => setOpen(false)}>
          <RadioChips
            label="Member"
            options={['', ...members.map(({ id }) => id)]}
            getLabel={nameOf}
            value={value}
            onChange={choose}
          />
        </Dialog>
      )}
    </>
  );
}
