import { LEAD_CLOSED_MESSAGE } from '@rel/domain/rules/leadWork';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { BottomBar } from '../../components/common/BottomBar';
import { Line } from '../../components/common/Line';
import { TextBox } from '../../components/common/TextBox';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useMessageDraft } from '../../hooks/useLeadDrafts';
import { SPACE } from '../../styles/theme';

export function Composer({ leadId, closed }: { leadId: string; closed: boolean }): ReactElement {
  const { text, setText, submit, busy, error } = useMessageDraft(leadId);
  const typed = text.trim() !== '';
  return (
    <BottomBar>
      <Line style={styles.bar}>
        <View style={styles.field}>
          <TextBox
            label="Message"
            multiline
            style={styles.box}
            value={text}
            onChangeText={setText}
            disabled={closed}
            error={error}
            hint={closed ? LEAD_CLOSED_MESSAGE : undefined}
          />
        </View>
        <View>
          <Action label="Send" needsNetwork busy={busy} disabled={closed || !typed} onPress={submit} />
        </View>
        <LeaveGuard active={typed} />
      </Line>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.sm, alignSelf: 'stretch' },
  field: { flex: 1 },
  box: { maxHeight: 140 },
});
