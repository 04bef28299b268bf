import { MINUTE } from '@rel/domain/rules/ist';
import { DIAL_WITHIN_MINUTES } from '@rel/domain/rules/leadWork';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { type ReactElement, useEffect } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Callout, ErrorCard } from '../../components/common/Callout';
import { Row } from '../../components/common/Row';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServerConfig } from '../../hooks/useServerConfig';
import { showSnackbar } from '../../stores/snackbar';
import { blockTaps } from '../../stores/tapShield';
import { SPACE } from '../../styles/theme';

interface DialNoteProps {
  id: string;
  number: string;
  onDone(): void;
}

/** Says what to dial, until the number is used or has run out. */
function DialNote({ id, number, onDone }: DialNoteProps): ReactElement {
  const calls = useApiQuery(
    'GET /leads/{id}/calls',
    { params: { id }, query: { limit: 1 } },
    { staleTime: 0 },
  );
  // A reply from before this request is about the last call.
  const used = calls.isFetchedAfterMount && calls.isSuccess && calls.data.items[0]?.dialled;
  useEffect(() => {
    const timer = setTimeout(onDone, used ? 0 : DIAL_WITHIN_MINUTES * MINUTE);
    return () => clearTimeout(timer);
  }, [used, onDone]);
  return (
    <Callout
      tone="primary"
      icon="phone-lock"
      text={`Dial ${number} from the number that you sign in with, within ${DIAL_WITHIN_MINUTES} minutes. The buyer sees only this number.`}
      action={{ label: 'Done', onPress: onDone }}
    />
  );
}

export function ContactActions({ lead }: { lead: AgentLead }): ReactElement {
  const { id, stage, unread_messages: unread } = lead;
  const { navigate } = useAppNavigation();
  const demo = useServerConfig()?.demo;
  const call = useApiMutation('POST /leads/{id}/call');

  function dial({ dial_target }: { dial_target: string }): void {
    if (!demo)
      Linking.openURL(`tel:${dial_target}`).catch(() =>
        showSnackbar(`No dialler opened. Dial ${dial_target}`),
      );
  }

  function requestCall(): void {
    // On a fast network the button is free again before a double tap has ended.
    blockTaps();
    call.mutate({ params: { id } }, { onSuccess: dial });
  }

  return (
    <>
      <Row wrap style={styles.actions}>
        {stage !== 'lost' && (
          <View style={styles.action}>
            <Button icon="phone" label="Call" needsNetwork busy={call.isPending} onPress={requestCall} />
          </View>
        )}
        <Button
          mode="contained-tonal"
          icon="message-text-outline"
          label={unread ? `Chat (${unread})` : 'Chat'}
          style={styles.action}
          onPress={() => navigate('Chat', { id })}
        />
      </Row>
      <ErrorCard failure={call.error} />
      {call.data && !demo && (
        <DialNote key={call.submittedAt} id={id} number={call.data.dial_target} onDone={call.reset} />
      )}
      {call.data && demo && (
        <Callout
          tone="primary"
          icon="phone-lock"
          text="Demo: a stand-in for the telephone switch answers this call. No phone rings."
          action={{ label: 'Done', onPress: call.reset }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', marginVertical: SPACE.xs },
  action: { flexGrow: 1 },
});
