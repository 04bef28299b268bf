import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { type ComponentProps, type ComponentType, type ReactElement, useState } from 'react';
import { Button } from '../../../components/common/Button';

export interface ActionProps {
  lead: AgentLead;
  onClose(): void;
}

type ActionButtonProps = ComponentProps<typeof Button> & {
  lead: AgentLead;
  dialog: ComponentType<ActionProps>;
};

/** Opens a dialog that changes a lead. Offline it is disabled, and only the filled one says why. */
export function ActionButton({
  lead,
  dialog: ActionDialog,
  mode = 'text',
  ...button
}: ActionButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        {...button}
        mode={mode}
        needsNetwork={mode === 'contained' || 'silently'}
        onPress={() => setOpen(true)}
      />
      {open && <ActionDialog lead={lead} onClose={() => setOpen(false)} />}
    </>
  );
}
