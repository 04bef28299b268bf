import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import { LEAD_CLOSED_MESSAGE } from '@rel/domain/rules/leadWork';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Row';
import { TextField } from '../../components/common/TextField';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useMessageDraft } from '../../hooks/useLeadDrafts';
import { useMe } from '../../hooks/useMe';
import { SPACE } from '../../styles/theme';

export function Composer({ leadId, closed }: { leadId: string; closed: boolean }): ReactElement {
  const { text, setText, submit, busy, error } = useMessageDraft(leadId);
  const ownPhone = useMe().data?.phone;
  const typed = text.trim() !== '';
  return (
    <BottomBar>
      <Row style={styles.bar}>
        <View style={styles.field}>
          <TextField
            label="Message"
            multiline
            style={styles.box}
            value={text}
            onChangeText={setText}
            disabled={closed}
            error={error}
            warning={hiddenPhonesWarning(text, ownPhone)}
            hint={closed ? LEAD_CLOSED_MESSAGE : undefined}
          />
        </View>
        <View>
          <Button label="Send" needsNetwork busy={busy} disabled={closed || !typed} onPress={submit} />
        </View>
        <LeaveGuard active={typed} />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.sm, alignSelf: 'stretch' },
  field: { flex: 1 },
  box: { maxHeight: 140 },
});
