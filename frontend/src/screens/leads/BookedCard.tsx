import { bookingAmount } from '@rel/domain/rules/bookingStages';
import { rupees } from '@rel/domain/rules/money';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { useApiQuery } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEarningsHidden } from '../../stores/buyerMode';
import { NextStep } from '../billing/NextStep';

function Earning({ id, commission }: NonNullable<AgentLead['booking']>): ReactElement {
  const booking = useApiQuery('GET /bookings/{id}', { params: { id } }, { offline: true }).data;
  return (
    <>
      <View>
        <Text variant="displaySmall" tone="success" bold>
          {rupees(booking ? bookingAmount(booking) : commission)}
        </Text>
        <Text tone="neutral">You earned this, before tax.</Text>
      </View>
      {booking?.stage === 'booked' ? (
        <Text>
          Next, the buyer signs the agreement with the developer. You get a notice when operations has
          recorded it, and can then raise your invoice.
        </Text>
      ) : (
        booking && <NextStep booking={booking} />
      )}
    </>
  );
}

export function BookedCard({ lead: { booking, project } }: { lead: AgentLead }): ReactElement {
  const { navigate } = useAppNavigation();
  const earningsHidden = useEarningsHidden();
  return (
    <Card title={`Booked at ${project.name}`} icon="trophy-outline">
      {booking && (
        <Text>
          {booking.unit_number ? `Unit ${booking.unit_number}` : 'Unit value'}: {rupees(booking.unit_value)}
        </Text>
      )}
      {!earningsHidden && (
        <>
          {booking && <Earning {...booking} />}
          <Button label="Open Bookings" onPress={() => navigate('BookingsTab', { screen: 'Bookings' })} />
        </>
      )}
    </Card>
  );
}
