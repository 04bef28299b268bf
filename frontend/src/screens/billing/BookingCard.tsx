import type { Booking } from '@rel/domain/api/billing';
import { bookingStatus, invoiceBlocker, currentInvoice } from '@rel/domain/rules/bookingStages';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Commission } from './Commission';
import { InvoiceLines } from './InvoiceLines';
import { NextStep } from './NextStep';
import { Timeline } from './Timeline';

function Steps({ booking }: { booking: Booking }): ReactElement {
  const { navigate } = useAppNavigation();
  const { id, cancel_reason, invoices } = booking;
  const blocker = invoiceBlocker(booking);
  return (
    <>
      <NextStep booking={booking} />
      {cancel_reason ? (
        <Callout tone="neutral" icon="cancel" text={cancel_reason} />
      ) : (
        <Timeline booking={booking} />
      )}
      {invoices.map((invoice) => (
        <InvoiceLines key={invoice.id} invoice={invoice} />
      ))}
      {!cancel_reason && !currentInvoice(booking) && (
        <>
          <Button
            label="Raise invoice"
            disabled={Boolean(blocker)}
            needsNetwork={!blocker}
            onPress={() => navigate('InvoiceForm', { booking_id: id })}
          />
          {blocker && (
            <Text variant="bodySmall" tone="neutral" style={styles.reason}>
              {blocker}
            </Text>
          )}
        </>
      )}
    </>
  );
}

export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const { project, buyer } = booking;
  const [unfolded, setUnfolded] = useState(false);
  const { net = null, paid_on } = currentInvoice(booking) ?? {};
  const received = net !== null && paid_on && `${rupees(net)} received on ${formatIstDate(paid_on)}`;
  return (
    <Card title={project.name}>
      <Row spread wrap>
        <Text tone="neutral">
          {buyer.first_name} · {buyer.masked_ref}
        </Text>
        <Pill {...bookingStatus(booking)} />
      </Row>
      <Commission booking={booking} />
      {received && (
        <Row spread wrap>
          <Text>{received}</Text>
          <Button
            mode="text"
            label={unfolded ? 'Hide details' : 'Details'}
            onPress={() => setUnfolded(!unfolded)}
          />
        </Row>
      )}
      {(!received || unfolded) && <Steps booking={booking} />}
    </Card>
  );
}

const styles = StyleSheet.create({ reason: { textAlign: 'center' } });
