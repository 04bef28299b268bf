import { MAX_DRIVE_MINUTES } from '@rel/domain/rules/queue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/common/Icon';
import { Line } from '../../components/common/Line';
import { Prompt } from '../../components/common/Prompt';
import { Words } from '../../components/common/Words';
import { useInstallation } from '../../hooks/useInstallation';
import { usePalette } from '../../hooks/usePalette';
import { CAN_OPEN_SETTINGS, useRemedies } from '../../hooks/useRemedies';
import type { TakingLeadsSwitch } from '../../hooks/useTakingLeads';
import { useDevice } from '../../stores/device';
import { SPACE } from '../../styles/theme';

const WHERE_TO_ALLOW = CAN_OPEN_SETTINGS
  ? 'Your phone no longer asks, so allow Location for this app in Settings.'
  : "Your browser no longer asks, so allow Location in this site's settings, beside the address.";

function Need({ icon, title, why }: { icon: IconName; title: string; why: string }): ReactElement {
  const { primaryText, primaryTint } = usePalette();
  return (
    <Line style={styles.need}>
      <View style={[styles.disc, { backgroundColor: primaryTint }]}>
        <Icon name={icon} color={primaryText} />
      </View>
      <View style={styles.words}>
        <Words variant="titleMedium">{title}</Words>
        <Words tone="neutral">{why}</Words>
      </View>
    </Line>
  );
}

/** Says why the switch needs the permissions before the system asks, and what to do after a refusal. */
export function HurdlePrompt({ hurdle, proceed, dismiss }: TakingLeadsSwitch): ReactElement | null {
  const blocked = useDevice(({ location }) => location === 'blocked');
  const seconds = useInstallation()?.offer_seconds;
  const remedies = useRemedies();
  const closing = { onClose: dismiss, closeLabel: 'Not now' };
  const tryAgain = { label: 'Try again', onPress: proceed };
  const openSettings = { label: 'Open Settings', onPress: remedies['Open Settings'] };

  switch (hurdle) {
    case 'explain':
      return (
        <Prompt title="Before you take leads" {...closing} confirm={{ label: 'Continue', onPress: proceed }}>
          <Need
            icon="map-marker-radius-outline"
            title="Location"
            why={`You are offered visits within ${MAX_DRIVE_MINUTES} minutes' drive. Your location is sent about once a minute, only while the switch is on, and only the last one is kept.`}
          />
          <Need
            icon="bell-ring-outline"
            title="Notifications"
            why={`An offer lasts ${seconds ? `${seconds} seconds` : 'only moments'}. A notification rings for it when you are not in the app.`}
          />
        </Prompt>
      );
    case 'no_permission':
      return (
        <Prompt
          title="Allow location to take leads"
          {...closing}
          confirm={blocked && CAN_OPEN_SETTINGS ? openSettings : tryAgain}
        >
          <Words>Visits are offered by drive time, so Taking leads stays off without your location.</Words>
          {blocked && <Words>{WHERE_TO_ALLOW}</Words>}
        </Prompt>
      );
    case 'no_fix':
      return (
        <Prompt title="Couldn't find your location" {...closing} confirm={tryAgain}>
          <Words>Check that location is turned on for your device. Indoors, it helps to turn on Wi-Fi.</Words>
        </Prompt>
      );
    case null:
      return null;
  }
}

const styles = StyleSheet.create({
  need: { alignItems: 'flex-start', gap: SPACE.md },
  disc: { padding: SPACE.sm, borderRadius: SPACE.lg },
  words: { flex: 1 },
});
