import type { MemberBooking, MemberLead } from '@rel/domain/api/accounts';
import { bookingAmount, bookingStatus, currentInvoice } from '@rel/domain/rules/bookingStages';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { Status } from '@rel/domain/palette';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Pill } from '../../../components/common/Pill';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';

interface MemberCardProps {
  member: string;
  about: Pick<MemberBooking, 'buyer' | 'project'>;
  status: Status;
  at: string;
  children: ReactNode;
}

function MemberCard({ member, about, status, at, children }: MemberCardProps): ReactElement {
  return (
    <Card title={member}>
      <Text tone="neutral">
        {about.buyer.first_name} · {about.project.name}
      </Text>
      {children}
      <Row spread wrap>
        <Pill {...status} />
        <Text variant="bodySmall" tone="neutral">
          {formatIstDate(at)}
        </Text>
      </Row>
    </Card>
  );
}

export function MemberLeadCard({ lead }: { lead: MemberLead }): ReactElement {
  return (
    <MemberCard member={lead.agent_name} about={lead} status={LEAD_STATUS[lead.stage]} at={lead.created_at}>
      <DetailRow label="Visit">{formatIstDate(lead.visit_slot_start)}</DetailRow>
      <DetailRow label="Estimated earning">{rupees(lead.est_earning)}</DetailRow>
    </MemberCard>
  );
}

export function MemberPayoutCard({ booking }: { booking: MemberBooking }): ReactElement {
  const invoice = currentInvoice(booking);
  return (
    <MemberCard
      member={booking.agent.name}
      about={booking}
      status={bookingStatus(booking)}
      at={booking.updated_at}
    >
      <DetailRow label={invoice ? `Invoice ${invoice.number}` : 'Commission'}>
        {rupees(bookingAmount(booking))}
      </DetailRow>
      {invoice && invoice.net !== null && <DetailRow label="Net paid">{rupees(invoice.net)}</DetailRow>}
    </MemberCard>
  );
}
