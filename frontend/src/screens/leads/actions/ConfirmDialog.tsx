import type { Failure } from '@rel/domain/failure';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ErrorCard } from '../../../components/common/Callout';
import { Dialog } from '../../../components/common/Dialog';

interface ConfirmDialogProps {
  title: string;
  label?: string;
  children: ReactNode;
  save(): Promise<unknown>;
  onClose(): void;
}

/** Asks before a change that needs nothing typed. */
export function ConfirmDialog({
  title,
  label = 'Confirm',
  children,
  save,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function confirm(): void {
    setBusy(true);
    save().then(onClose, (refusal: Failure) => {
      setBusy(false);
      setFailure(refusal);
    });
  }

  return (
    <Dialog title={title} onClose={onClose} confirm={{ label, onPress: confirm, busy, needsNetwork: true }}>
      {children}
      <ErrorCard failure={failure} />
    </Dialog>
  );
}
