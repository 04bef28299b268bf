import {
  mdiBellOutline,
  mdiBellOffOutline,
  mdiCashCheck,
  mdiCheckCircleOutline,
  mdiFileDocumentOutline,
  mdiMapMarkerCheckOutline,
  mdiMapMarkerQuestionOutline,
  mdiUndoVariant,
} from '@mdi/js';
import { Typography } from '@mui/material';
import type { AgentReport } from '@rel/domain/api/reports';
import { formatIstDate } from '@rel/domain/rules/ist';
import { groupDigits, rupees } from '@rel/domain/rules/money';
import { formatShare } from '@rel/domain/rules/reports';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { FigureCard, FigureGrid } from '../../components/FigureCard';
import { Page } from '../../components/Page';
import { PageLink } from '../../components/PageLink';
import { PeriodFields, usePeriod } from '../../components/PeriodFields';
import { QueryState } from '../../components/QueryState';
import { useApiQuery } from '../../hooks/useApi';

function Figures({ agent, ...work }: AgentReport): ReactElement {
  const ofOffers = (count: number): string | undefined =>
    work.offers ? `${formatShare(count, work.offers)} of offers` : undefined;
  return (
    <>
      <Typography color="textSecondary">
        {agent.phone} · {agent.city} · Joined {formatIstDate(agent.created_at)} ·{' '}
        <PageLink to={`/leads?${new URLSearchParams({ agent: agent.id, agent_name: agent.name })}`}>
          Their leads
        </PageLink>
      </Typography>
      <FigureGrid>
        <FigureCard label="Offers" icon={mdiBellOutline} value={groupDigits(work.offers)} />
        <FigureCard
          label="Accepts"
          icon={mdiCheckCircleOutline}
          value={groupDigits(work.accepts)}
          subtitle={ofOffers(work.accepts)}
        />
        <FigureCard
          label="Misses"
          icon={mdiBellOffOutline}
          value={groupDigits(work.misses)}
          subtitle={ofOffers(work.misses)}
        />
        <FigureCard label="Hand-backs" icon={mdiUndoVariant} value={groupDigits(work.hand_backs)} />
        <FigureCard
          label="Confirmed visits"
          icon={mdiMapMarkerCheckOutline}
          value={groupDigits(work.confirmed_visits)}
        />
        <FigureCard
          label="Unconfirmed visits"
          icon={mdiMapMarkerQuestionOutline}
          value={groupDigits(work.unconfirmed_visits)}
        />
        <FigureCard label="Bookings" icon={mdiFileDocumentOutline} value={groupDigits(work.bookings)} />
        <FigureCard
          label="Paid, before tax"
          icon={mdiCashCheck}
          value={rupees(work.paid)}
          subtitle={`${rupees(work.due)} is due now`}
        />
      </FigureGrid>
    </>
  );
}

export function AgentPage(): ReactElement {
  const { id = '' } = useParams();
  const report = useApiQuery(
    'GET /ops/agents/{id}',
    { params: { id }, query: usePeriod() },
    { keepPrevious: true },
  );
  return (
    <Page title={report.data?.agent.name ?? 'Agent'} actions={<PeriodFields shown={report.data} />}>
      <QueryState query={report}>{(loaded) => <Figures {...loaded} />}</QueryState>
    </Page>
  );
}
