import { MUTABLE_KINDS, type MutableKind } from '@rel/domain/schemas/agent';
import { type ReactElement, useRef, useState } from 'react';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { OfferAlertSwitches } from '../../../components/OfferAlertSwitches';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSaveProfile } from '../../../hooks/useProfile';
import { showSnackbar } from '../../../stores/snackbar';

const LABELS: Record<MutableKind, string> = {
  chat: 'Chat messages',
  follow_up: 'Follow-up reminders',
  registration: 'Own-client registrations',
  booking: 'Bookings and payouts',
};

export function NotificationSwitches({ muted }: { muted: MutableKind[] }): ReactElement {
  const save = useSaveProfile();
  const [saving, setSaving] = useState<MutableKind[] | null>(null);
  const lastSave = useRef(Promise.resolve());
  const shown = saving ?? muted;

  function choose(kind: MutableKind, on: boolean): void {
    const muted_kinds = on ? shown.filter((other) => other !== kind) : [...shown, kind];
    setSaving(muted_kinds);
    // Each save sends the whole list, so they go in order.
    lastSave.current = lastSave.current
      .then(() => save({ muted_kinds }))
      .catch((error: Error) => showSnackbar(`Not saved: ${error.message}`))
      .finally(() => setSaving((latest) => (latest === muted_kinds ? null : latest)));
  }

  return (
    <Card title="Notifications" icon="bell-outline">
      {MUTABLE_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          label={LABELS[kind]}
          value={!shown.includes(kind)}
          onChange={(on) => choose(kind, on)}
        />
      ))}
      <Text variant="bodySmall" tone="neutral">
        What you turn off still reaches your inbox, silently.
      </Text>
      <OfferAlertSwitches />
    </Card>
  );
}
