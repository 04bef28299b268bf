import type { Booking } from '@rel/domain/api/billing';
import { bookingTimeline } from '@rel/domain/rules/bookingStages';
import { formatIstDate } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';

export function Timeline({ booking }: { booking: Booking }): ReactElement {
  const { successText, fieldOutline } = usePalette();
  return (
    <View role="list" style={styles.steps}>
      {bookingTimeline(booking).map(({ label, at }) => (
        <Row
          key={label}
          role="listitem"
          accessible
          aria-label={`${label}: ${at ? formatIstDate(at) : 'not yet'}`}
        >
          <Icon
            name={at ? 'check-circle' : 'circle-outline'}
            size={20}
            color={at ? successText : fieldOutline}
          />
          <Text tone={at ? undefined : 'neutral'} style={styles.label}>
            {label}
          </Text>
          {at && (
            <Text variant="bodySmall" tone="neutral">
              {formatIstDate(at)}
            </Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ steps: { gap: SPACE.sm, paddingVertical: SPACE.xs }, label: { flex: 1 } });
