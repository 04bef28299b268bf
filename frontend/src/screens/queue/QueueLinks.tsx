import type { QueueStatus } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon, type IconName } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { usePalette } from '../../hooks/usePalette';
import { SPACE, TOUCH_TARGET } from '../../styles/theme';
import { neverSwitchedOn } from './findWarnings';
import { formatOfferHours } from './hours/hoursText';

interface LinkRowProps {
  icon: IconName;
  label: string;
  value?: string;
  to: 'YourTurns' | 'OfferHours' | 'OfferCheck';
}

function LinkRow({ icon, label, value, to }: LinkRowProps): ReactElement {
  const { outline, primaryText, variant } = usePalette();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label} ${value}` : label}
      onPress={() => navigation.navigate(to)}
      style={({ pressed }) => [
        styles.link,
        { borderColor: outline },
        pressed && { backgroundColor: variant },
      ]}
    >
      <Icon name={icon} size={20} color={primaryText} />
      <Row spread wrap style={[styles.fill, styles.words]}>
        <Text variant="labelLarge" tone="primary">
          {label}
        </Text>
        {value && (
          <Text variant="bodySmall" tone="neutral">
            {value}
          </Text>
        )}
      </Row>
      <Icon name="chevron-right" size={20} />
    </Pressable>
  );
}

/** Below the warnings, so that those stay in view on a small phone. */
export function QueueLinks({ status }: { status: QueueStatus }): ReactElement {
  const me = useMe().data;
  return (
    <Card style={styles.card}>
      <LinkRow icon="history" label="Your turns" to="YourTurns" />
      <LinkRow
        icon="clock-outline"
        label="Offer hours"
        value={me && formatOfferHours(me.offer_hours)}
        to="OfferHours"
      />
      {!neverSwitchedOn(status) && <LinkRow icon="cellphone" label="Will I get offers?" to="OfferCheck" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    // Hides the first row's divider.
    marginTop: -1,
  },
  words: { rowGap: 0, paddingVertical: SPACE.xs },
  fill: { flex: 1 },
});
