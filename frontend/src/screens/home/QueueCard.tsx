import { formatAge, SECOND } from '@rel/domain/rules/ist';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { FailureCard } from '../../components/common/Callout';
import { Icon } from '../../components/common/Icon';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { useNow } from '../../hooks/useApi';
import { useGoTo } from '../../hooks/useGoTo';
import { useLinkLost } from '../../hooks/useLinkLost';
import { usePalette } from '../../hooks/usePalette';
import { useTakingLeads } from '../../hooks/useTakingLeads';
import { OFFLINE_MESSAGE, useConnection } from '../../stores/connection';
import { say } from '../../stores/snacks';
import { SPACE, TOUCH } from '../../styles/theme';
import { BigSwitch } from './BigSwitch';
import { HurdlePrompt } from './HurdlePrompt';
import { PlaceInLine } from './PlaceInLine';

const WAITS = { locating: 'Finding your location…', saving: 'One moment…' };

function LocationLine({ at }: { at: string }): ReactElement {
  const now = useNow(15 * SECOND);
  return (
    <Line style={styles.location}>
      <Icon name="crosshairs-gps" size={16} />
      <Words variant="bodySmall" tone="neutral" style={styles.fill}>
        Location updated {formatAge(at, now)}
      </Words>
    </Line>
  );
}

function TurnsLink(): ReactElement {
  const { outline, primaryText, variant } = usePalette();
  const navigation = useGoTo();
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
      <Words variant="labelLarge" tone="primary" style={styles.fill}>
        Your turns
      </Words>
      <Icon name="chevron-right" size={20} />
    </Pressable>
  );
}

/** The switch and the live place. It shows the server's state, never the tap's. */
export function QueueCard({ status }: { status: QueueStatus }): ReactElement {
  const { taking_leads: on, position, size, last_location, located_here } = status;
  const { primary, primaryTint } = usePalette();
  const online = useConnection((connection) => connection.online);
  const linkLost = useLinkLost();
  const control = useTakingLeads(on);

  function toggle(): void {
    if (!online) say(`${OFFLINE_MESSAGE}. Connect to switch ${on ? 'off' : 'on'}`);
    else if (on) control.switchOff();
    else control.switchOn();
  }

  return (
    <>
      <Panel style={[styles.card, on && { borderColor: primary }]}>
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
          <Words tone="neutral" style={styles.invitation}>
            Switch on to be offered site visits near you, in turn.{' '}
            {size
              ? `${countOf(size, 'agent is', 'agents are')} in the queue.`
              : 'You would be first in line.'}
          </Words>
        ) : (
          <View style={styles.place}>
            <PlaceInLine position={position} size={size} current={!linkLost} />
            {/* Only the device that sends the location knows its age to the minute. */}
            {located_here && last_location && <LocationLine at={last_location.at} />}
          </View>
        )}
        <TurnsLink />
      </Panel>
      <FailureCard failure={control.failure} />
      <HurdlePrompt {...control} />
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
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
  },
  fill: { flex: 1 },
});
