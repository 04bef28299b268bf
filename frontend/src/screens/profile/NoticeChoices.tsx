import { MUTABLE_KINDS, type MutableKind } from '@rel/domain/schemas/agent';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { usePalette } from '../../hooks/usePalette';
import { useSaveProfile } from '../../hooks/useProfile';
import { say } from '../../stores/snacks';
import { SPACE, TOUCH } from '../../styles/theme';

const LABELS: Record<MutableKind, string> = {
  chat: 'Chat messages',
  follow_up: 'Follow-up reminders',
  registration: 'Own-client registrations',
  booking: 'Bookings and payouts',
};

export function NoticeChoices({ muted }: { muted: MutableKind[] }): ReactElement {
  const { primaryText, fieldOutline } = usePalette();
  const save = useSaveProfile();
  const [saving, setSaving] = useState<MutableKind[] | null>(null);
  const shown = saving ?? muted;

  function toggle(kind: MutableKind): void {
    const muted_kinds = muted.includes(kind) ? muted.filter((other) => other !== kind) : [...muted, kind];
    setSaving(muted_kinds);
    void save({ muted_kinds })
      .catch((error: Error) => say(`Not saved: ${error.message}`))
      .finally(() => setSaving(null));
  }

  return (
    <Panel title="Notifications" icon="bell-outline">
      <Words tone="neutral">Offers always ring. What you turn off still reaches your inbox, silently.</Words>
      {MUTABLE_KINDS.map((kind) => {
        const on = !shown.includes(kind);
        return (
          <Pressable
            key={kind}
            role="checkbox"
            aria-checked={on}
            aria-label={LABELS[kind]}
            disabled={saving !== null}
            onPress={() => toggle(kind)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <Words variant="bodyLarge" style={styles.label}>
              {LABELS[kind]}
            </Words>
            <Icon
              name={on ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={on ? primaryText : fieldOutline}
            />
          </Pressable>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH,
    marginVertical: -SPACE.xs,
  },
  pressed: { opacity: 0.7 },
  label: { flex: 1 },
});
