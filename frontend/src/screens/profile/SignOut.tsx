import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { Action } from '../../components/common/Action';
import { Prompt } from '../../components/common/Prompt';
import { Words } from '../../components/common/Words';
import { useSignOut } from '../../hooks/useSignOut';
import { useConnection } from '../../stores/connection';

export function SignOut(): ReactElement {
  const { signOut, busy } = useSignOut();
  const waitingNotes = useConnection((connection) => connection.waitingNotes);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Action
        mode="outlined"
        icon="logout"
        label="Sign out"
        needsNetwork
        busy={busy}
        onPress={waitingNotes ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Prompt
          title="Sign out with unsent notes?"
          closeLabel="Stay signed in"
          onClose={() => setAsking(false)}
          confirm={{ label: 'Sign out anyway', onPress: signOut, busy }}
        >
          <Words>Signing out clears this phone, so {countOf(waitingNotes, 'note')} will be lost.</Words>
        </Prompt>
      )}
    </>
  );
}
