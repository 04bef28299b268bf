import type { Agent } from '@rel/domain/schemas/agent';
import { type ReactElement, useState } from 'react';
import { Callout, ErrorCard } from '../../../components/common/Callout';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { useDeleteAccount } from '../../../hooks/useProfile';

export function DeleteAccount({ me, onClose }: { me: Agent; onClose(): void }): ReactElement {
  const { request, busy, failure } = useDeleteAccount(me.id);
  const { error, onError } = usePalette();
  const [forfeiting, setForfeiting] = useState(false);
  const forfeit = failure?.code === 'FORFEIT_NEEDED' || (busy && forfeiting);
  const blocked = failure?.code === 'DELETION_BLOCKED';

  function confirm(): void {
    setForfeiting(forfeit);
    request(forfeit);
  }

  const label = forfeit ? 'Give it up and delete' : 'Delete my account';
  return (
    <Dialog
      title="Delete your account?"
      closeLabel="Keep my account"
      onClose={onClose}
      confirm={
        blocked
          ? undefined
          : { label, onPress: confirm, busy, needsNetwork: true, buttonColor: error, textColor: onError }
      }
    >
      <Text>
        Your name, phone number, PAN, bank details and locations are erased, and this cannot be undone.
        Invoices are kept for tax records without your details, so download any that you need first.
      </Text>
      {forfeit && failure ? (
        <Callout tone="warning" icon="alert-outline" text={failure.message} />
      ) : (
        <ErrorCard failure={failure} />
      )}
      {failure?.details.map(({ message }, index) => (
        <Text key={index}>• {message}</Text>
      ))}
    </Dialog>
  );
}
