import type { Booking } from '@rel/domain/api/billing';
import { bookingAmount } from '@rel/domain/rules/bookingStages';
import { AGENT_SHARE_PCT, rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/common/Text';

export function Commission({ booking }: { booking: Booking }): ReactElement {
  const amount = bookingAmount(booking);
  return (
    <View>
      <Text variant="headlineSmall" bold tone={booking.stage === 'cancelled' ? 'neutral' : 'success'}>
        {rupees(amount)}
      </Text>
      <Text variant="bodySmall" tone="neutral">
        {amount < booking.commission
          ? `Invoiced, out of a commission of ${rupees(booking.commission)}`
          : `${rupees(booking.unit_value)} × ${booking.commission_pct}% commission × your ${AGENT_SHARE_PCT}% share`}
      </Text>
    </View>
  );
}
