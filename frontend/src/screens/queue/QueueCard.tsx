import { formatAge, SECOND } from '@rel/domain/rules/ist';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useNow } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectionLost } from '../../hooks/useConnectionLost';
import { usePalette } from '../../hooks/usePalette';
import { useTakingLeads } from '../../hooks/useTakingLeads';
import { OFFLINE_MESSAGE, useConnection } from '../../stores/connection';
import { showSnackbar } from '../../stores/snackbar';
import { SPACE, TOUCH_TARGET } from '../../styles/theme';
import { BigSwitch } from './BigSwitch';
import { BlockerDialog } from './BlockerDialog';
import { QueuePosition } from './QueuePosition';

const WAITS = { locating: 'Finding your location…', saving: 'One moment…' };

function LocationLine({ at }: { at: string }): ReactElement {
  const now = useNow(15 * SECOND);
  return (
    <Row style={styles.location}>
      <Icon name="crosshairs-gps" size={16} />
      <Text variant="bodySmall" tone="neutral" style={styles.fill}>
        Location updated {formatAge(at, now)}
      </Text>
    </Row>
  );
}

function TurnsLink(): ReactElement {
  const { outline, primaryText, variant } = usePalette();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label="Your turns"
      onPress={() => navigation.navigate('YourTurns')}
      style={({ pressed }) => [
        styles.link,
        { borderColor: outline },
        pressed && { backgroundColor: variant },
      ]}
    >
      <Icon name="history" size={20} color={primaryText} />
      <Text variant="labelLarge" tone="primary" style={styles.fill}>
        Your turns
      </Text>
      <Icon name="chevron-right" size={20} />
    </Pressable>
  );
}

/** The switch and the live position. It shows the server's state, with no optimistic update. */
export function QueueCard({ status }: { status: QueueStatus }): ReactElement {
  const { taking_leads: on, position, size, last_location, located_here } = status;
  const { primary, primaryTint } = usePalette();
  const online = useConnection((connection) => connection.online);
  const connectionLost = useConnectionLost();
  const control = useTakingLeads(on);

  function toggle(): void {
    if (!online) showSnackbar(`${OFFLINE_MESSAGE}. Connect to switch ${on ? 'off' : 'on'}`);
    else if (on) control.switchOff();
    else control.switchOn();
  }

  return (
    <>
      <Card style={[styles.card, on && { borderColor: primary }]}>
        <View style={on && { backgroundColor: primaryTint }}>
          <BigSwitch
            label="Taking leads"
            caption={
              control.busy ? WAITS[control.busy] : on ? 'On. You are in the queue' : 'Off. You get no offers'
            }
            on={on}
            busy={control.busy !== null}
            onPress={toggle}
          />
        </View>
        {position === null ? (
          <Text tone="neutral" style={styles.invitation}>
            Switch on to be offered site visits near you, in turn.{' '}
            {size
              ? `${countOf(size, 'agent is', 'agents are')} in the queue.`
              : 'You would be first in line.'}
          </Text>
        ) : (
          <View style={styles.place}>
            <QueuePosition position={position} size={size} current={!connectionLost} />
            {/* Only the device that sends the location knows its age to the minute. */}
            {located_here && last_location && <LocationLine at={last_location.at} />}
          </View>
        )}
        <TurnsLink />
      </Card>
      <ErrorCard failure={control.failure} />
      <BlockerDialog {...control} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  invitation: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  place: { padding: SPACE.md, gap: SPACE.sm },
  location: { gap: SPACE.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
  },
  fill: { flex: 1 },
});
