import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { useSignOut } from '../../../hooks/useSignOut';
import { useConnection } from '../../../stores/connection';

export function SignOut(): ReactElement {
  const { signOut, busy } = useSignOut();
  const waitingNotes = useConnection((connection) => connection.waitingNotes);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        mode="outlined"
        icon="logout"
        label="Sign out"
        needsNetwork
        busy={busy}
        onPress={waitingNotes ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Dialog
          title="Sign out with unsent notes?"
          closeLabel="Stay signed in"
          onClose={() => setAsking(false)}
          confirm={{ label: 'Sign out anyway', onPress: signOut, busy }}
        >
          <Text>Signing out clears this phone, so {countOf(waitingNotes, 'note')} will be lost.</Text>
        </Dialog>
      )}
    </>
  );
}
