import { formatAge, formatIstDateTime, SECOND } from '@rel/domain/rules/ist';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout, ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useNow } from '../../hooks/useApi';
import { useConnectionLost } from '../../hooks/useConnectionLost';
import { useOfferHoursStart } from '../../hooks/useOfferHoursStart';
import { usePalette } from '../../hooks/usePalette';
import { useTakingLeads } from '../../hooks/useTakingLeads';
import { OFFLINE_MESSAGE, useConnection } from '../../stores/connection';
import { showSnackbar } from '../../stores/snackbar';
import { SPACE } from '../../styles/theme';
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

function OffHoursLine({ until }: { until: string }): ReactElement {
  const now = useNow();
  return (
    <Callout
      tone="neutral"
      icon="weather-night"
      text={`Next offers: ${formatIstDateTime(until, now)}. Until then you keep your place and send no location.`}
    />
  );
}

/** The switch and the live position. It shows the server's state, with no optimistic update. */
export function QueueCard({ status }: { status: QueueStatus }): ReactElement {
  const { taking_leads: on, position, size, last_location, located_here } = status;
  const { primary, primaryTint } = usePalette();
  const online = useConnection((connection) => connection.online);
  const connectionLost = useConnectionLost();
  const control = useTakingLeads(on);
  const pausedUntil = useOfferHoursStart();
  const onCaption = pausedUntil ? 'On, but outside your offer hours' : 'On. You are in the queue';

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
            caption={control.busy ? WAITS[control.busy] : on ? onCaption : 'Off. You get no offers'}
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
            <QueuePosition
              position={position}
              size={size}
              current={!connectionLost}
              paused={pausedUntil !== null}
            />
            {pausedUntil !== null && <OffHoursLine until={pausedUntil} />}
            {/* Only the device that sends the location knows its age to the minute. */}
            {located_here && last_location && !pausedUntil && <LocationLine at={last_location.at} />}
          </View>
        )}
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
  fill: { flex: 1 },
});
