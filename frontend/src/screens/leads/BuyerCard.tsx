import { TIMING_LABELS } from '@rel/domain/rules/buyers';
import { rupees, rupeesShort } from '@rel/domain/rules/money';
import { validityLabel } from '@rel/domain/rules/registrations';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { isHeld } from '@rel/domain/rules/stages';
import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Row } from '../../components/common/Row';
import { useNow } from '../../hooks/useApi';
import { useEarningsHidden } from '../../stores/buyerMode';
import { ActionButton } from './actions/ActionButton';
import { NameDialog } from './actions/NameDialog';
import { NeedsDialog } from './actions/NeedsDialog';

const UNKNOWN = 'Not filled in';

export function BuyerCard({ lead }: { lead: AgentLead }): ReactElement {
  const { buyer, stage, registered_until, handover } = lead;
  const now = useNow();
  const earningsHidden = useEarningsHidden();
  return (
    <Card title="Buyer" icon="account-outline">
      <DetailRow label="Budget">
        {buyer.budget_max ? `Up to ${rupeesShort(buyer.budget_max)}` : UNKNOWN}
      </DetailRow>
      <DetailRow label="Looking for">{buyer.config_wanted ?? UNKNOWN}</DetailRow>
      {handover?.areas.length ? <DetailRow label="Areas">{handover.areas.join(', ')}</DetailRow> : null}
      {handover?.timing ? (
        <DetailRow label="Planning to buy">{TIMING_LABELS[handover.timing]}</DetailRow>
      ) : null}
      {/* The desk does not write it for the buyer's eyes. */}
      {handover?.note && !earningsHidden ? (
        <DetailRow label="From the desk">{handover.note}</DetailRow>
      ) : null}
      {!earningsHidden && stage !== 'booked' && (
        <DetailRow label="Estimated earning">{rupees(lead.est_earning)}</DetailRow>
      )}
      {registered_until && stage !== 'booked' ? (
        <DetailRow label="Registration">{validityLabel(registered_until, now)}</DetailRow>
      ) : null}
      {buyer.source === 'agent_own' && isHeld(stage) && (
        <Row spread wrap>
          <ActionButton lead={lead} label="Edit name" dialog={NameDialog} />
          <ActionButton lead={lead} label="Edit needs" dialog={NeedsDialog} />
        </Row>
      )}
    </Card>
  );
}
