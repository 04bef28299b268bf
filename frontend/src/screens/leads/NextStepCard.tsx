import { istDay } from '@rel/domain/rules/ist';
import { NEXT_STAGES } from '@rel/domain/rules/stages';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useNow } from '../../hooks/useApi';
import { ActionButton } from './actions/ActionButton';
import { BookedDialog } from './actions/BookedDialog';
import { FollowUpStageDialog } from './actions/FollowUpStageDialog';
import { LostDialog } from './actions/reasonDialogs';
import { ReopenDialog } from './actions/visitDialogs';
import { BookedCard } from './BookedCard';

function DecisionCard({ lead }: { lead: AgentLead }): ReactElement {
  return (
    <Card title="What did they decide?" icon="flag-outline">
      <ActionButton lead={lead} mode="contained" label="Mark booked" dialog={BookedDialog} />
      <Row spread wrap>
        {NEXT_STAGES[lead.stage].includes('follow_up') && (
          <ActionButton lead={lead} label="Mark follow-up" dialog={FollowUpStageDialog} />
        )}
        <ActionButton lead={lead} label="Mark lost" dialog={LostDialog} />
      </Row>
    </Card>
  );
}

function LostCard({ lead }: { lead: AgentLead }): ReactElement {
  const today = istDay(useNow());
  const registered = lead.registered_until !== null && lead.registered_until >= today;
  return (
    <Card title="Lost because" icon="archive-outline">
      <Text>{lead.lost_reason ?? 'No reason was given.'}</Text>
      {registered && <ActionButton lead={lead} mode="contained" label="Reopen lead" dialog={ReopenDialog} />}
    </Card>
  );
}

/** What comes after the visit. Until it has an outcome, the visit's own card holds the next action. */
export function NextStepCard({ lead }: { lead: AgentLead }): ReactElement | null {
  switch (lead.stage) {
    case 'visit_done':
    case 'follow_up':
      return <DecisionCard lead={lead} />;
    case 'booked':
      return <BookedCard lead={lead} />;
    case 'lost':
      return <LostCard lead={lead} />;
    default:
      return null;
  }
}
