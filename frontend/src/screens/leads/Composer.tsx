import { LEAD_CLOSED_MESSAGE } from '@rel/domain/leadWork';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { Line } from '../../components/common/Line';
import { TextBox } from '../../components/common/TextBox';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useMessageDraft } from '../../hooks/useLeadDrafts';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';

export function Composer({ leadId, closed }: { leadId: string; closed: boolean }): ReactElement {
  const { card, outline } = usePalette();
  const { text, setText, submit, busy, error } = useMessageDraft(leadId);
  const typed = text.trim() !== '';
  return (
    <Line style={[styles.bar, { backgroundColor: card, borderColor: outline }]}>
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
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.sm, borderTopWidth: 1 },
  field: { flex: 1 },
  box: { maxHeight: 140 },
});
