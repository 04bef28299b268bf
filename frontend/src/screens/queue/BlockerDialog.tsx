import { MAX_DRIVE_MINUTES } from '@rel/domain/rules/queue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/common/Dialog';
import { Icon, type IconName } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { usePalette } from '../../hooks/usePalette';
import { useServerConfig } from '../../hooks/useServerConfig';
import type { TakingLeadsSwitch } from '../../hooks/useTakingLeads';
import { CAN_OPEN_SETTINGS, useWarningActions } from '../../hooks/useWarningActions';
import { useDevice } from '../../stores/device';
import { SPACE } from '../../styles/theme';

const WHERE_TO_ALLOW = CAN_OPEN_SETTINGS
  ? 'Your phone no longer asks, so allow Location for this app in Settings.'
  : "Your browser no longer asks, so allow Location in this site's settings, beside the address.";

function PermissionReason({
  icon,
  title,
  why,
}: {
  icon: IconName;
  title: string;
  why: string;
}): ReactElement {
  const { primaryText, primaryTint } = usePalette();
  return (
    <Row style={styles.reason}>
      <View style={[styles.disc, { backgroundColor: primaryTint }]}>
        <Icon name={icon} color={primaryText} />
      </View>
      <View style={styles.texts}>
        <Text variant="titleMedium">{title}</Text>
        <Text tone="neutral">{why}</Text>
      </View>
    </Row>
  );
}

/** Says why the switch needs the permissions before the system asks, and what to do after a refusal. */
export function BlockerDialog({ blocker, proceed, dismiss }: TakingLeadsSwitch): ReactElement | null {
  const blocked = useDevice(({ location }) => location === 'blocked');
  const seconds = useServerConfig()?.offer_seconds;
  const actions = useWarningActions();
  const closing = { onClose: dismiss, closeLabel: 'Not now' };
  const tryAgain = { label: 'Try again', onPress: proceed };
  const openSettings = { label: 'Open Settings', onPress: actions['Open Settings'] };

  switch (blocker) {
    case 'explain':
      return (
        <Dialog title="Before you take leads" {...closing} confirm={{ label: 'Continue', onPress: proceed }}>
          <PermissionReason
            icon="map-marker-radius-outline"
            title="Location"
            why={`You are offered visits within ${MAX_DRIVE_MINUTES} minutes' drive. Your location is sent about once a minute, only while the switch is on, and only the last one is kept.`}
          />
          <PermissionReason
            icon="bell-ring-outline"
            title="Notifications"
            why={`An offer lasts ${seconds ? `${seconds} seconds` : 'only moments'}. A notification rings for it when you are not in the app.`}
          />
        </Dialog>
      );
    case 'no_permission':
      return (
        <Dialog
          title="Allow location to take leads"
          {...closing}
          confirm={blocked && CAN_OPEN_SETTINGS ? openSettings : tryAgain}
        >
          <Text>Visits are offered by drive time, so Taking leads stays off without your location.</Text>
          {blocked && <Text>{WHERE_TO_ALLOW}</Text>}
        </Dialog>
      );
    case 'no_fix':
      return (
        <Dialog title="Couldn't find your location" {...closing} confirm={tryAgain}>
          <Text>Check that location is turned on for your device. Indoors, it helps to turn on Wi-Fi.</Text>
        </Dialog>
      );
    case null:
      return null;
  }
}

const styles = StyleSheet.create({
  reason: { alignItems: 'flex-start', gap: SPACE.md },
  disc: { padding: SPACE.sm, borderRadius: SPACE.lg },
  texts: { flex: 1 },
});
