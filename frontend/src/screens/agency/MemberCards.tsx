import type { MemberBooking, MemberLead } from '@rel/domain/api/accounts';
import { bookingStatus, currentInvoice } from '@rel/domain/rules/bookingStages';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { Status } from '@rel/domain/palette';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { ReactElement, ReactNode } from 'react';
import { Fact } from '../../components/common/Fact';
import { Line } from '../../components/common/Line';
import { Panel } from '../../components/common/Panel';
import { Pill } from '../../components/common/Pill';
import { Words } from '../../components/common/Words';

interface MemberCardProps {
  member: string;
  about: Pick<MemberBooking, 'buyer' | 'project'>;
  status: Status;
  at: string;
  children: ReactNode;
}

function MemberCard({ member, about, status, at, children }: MemberCardProps): ReactElement {
  return (
    <Panel title={member}>
      <Words tone="neutral">
        {about.buyer.first_name} · {about.project.name}
      </Words>
      {children}
      <Line spread wrap>
        <Pill {...status} />
        <Words variant="bodySmall" tone="neutral">
          {formatIstDate(at)}
        </Words>
      </Line>
    </Panel>
  );
}

export function MemberLeadCard({ lead }: { lead: MemberLead }): ReactElement {
  return (
    <MemberCard member={lead.agent_name} about={lead} status={LEAD_STATUS[lead.stage]} at={lead.created_at}>
      <Fact label="Visit">{formatIstDate(lead.visit_slot_start)}</Fact>
      <Fact label="Estimated earning">{rupees(lead.est_earning)}</Fact>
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
      <Fact label="Commission">{rupees(booking.commission)}</Fact>
      {invoice && <Fact label={`Invoice ${invoice.number}`}>{rupees(invoice.amount)}</Fact>}
      {invoice && invoice.net !== null && <Fact label="Net paid">{rupees(invoice.net)}</Fact>}
    </MemberCard>
  );
}
