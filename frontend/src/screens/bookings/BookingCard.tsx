import type { Booking } from '@rel/domain/api/billing';
import { bookingStatus, invoiceBlocker, currentInvoice } from '@rel/domain/rules/bookingStages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/common/Action';
import { Callout } from '../../components/common/Callout';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Pill } from '../../components/common/Pill';
import { Words } from '../../components/common/Words';
import { useGoTo } from '../../hooks/useGoTo';
import { Commission } from './Commission';
import { InvoiceLines } from './InvoiceLines';
import { Timeline } from './Timeline';

export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const { navigate } = useGoTo();
  const { id, project, buyer, cancel_reason, invoices } = booking;
  const obstacle = invoiceBlocker(booking);
  return (
    <Panel title={project.name}>
      <Line spread wrap>
        <Words tone="neutral">
          {buyer.first_name} · {buyer.masked_ref}
        </Words>
        <Pill {...bookingStatus(booking)} />
      </Line>
      <Commission booking={booking} />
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
          <Action
            label="Raise invoice"
            disabled={Boolean(obstacle)}
            needsNetwork={!obstacle}
            onPress={() => navigate('InvoiceForm', { booking_id: id })}
          />
          {obstacle && (
            <Words variant="bodySmall" tone="neutral" style={styles.reason}>
              {obstacle}
            </Words>
          )}
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ reason: { textAlign: 'center' } });
