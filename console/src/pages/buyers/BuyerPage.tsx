import { Link } from '@mui/material';
import { BUYER_STATUS, describeNeeds, TIMING_LABELS } from '@rel/domain/rules/buyers';
import { formatIstDate, formatSlot } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { Allowed } from '../../components/Allowed';
import { DataTable } from '../../components/DataTable';
import { DescriptionList } from '../../components/DescriptionList';
import { Page, Section } from '../../components/Page';
import { PageLink } from '../../components/PageLink';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { useApiQuery, useNow } from '../../hooks/useApi';
import { BuyerActions } from './BuyerActions';
import { CallsSection } from './Calling';
import { EnquiriesSection } from './EnquiriesSection';
import { ProjectSuggestions } from './ProjectSuggestions';
import { ReadinessReasons } from './ReadinessReasons';

export function BuyerPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useApiQuery('GET /ops/buyers/{id}', { params: { id } });
  const now = useNow();
  return (
    <Page
      title={query.data?.first_name ?? 'Buyer'}
      actions={
        query.data && (
          <Allowed route="PUT /ops/buyers/{id}">
            <BuyerActions key={id} buyer={query.data} />
          </Allowed>
        )
      }
    >
      <QueryState query={query}>
        {(buyer) => (
          <>
            <Section title="Buyer" actions={<Pill {...BUYER_STATUS[buyer.state]} />}>
              <DescriptionList
                items={{
                  Phone: buyer.do_not_call ? (
                    `${buyer.phone} (do not call)`
                  ) : (
                    <Link href={`tel:${buyer.phone}`}>{buyer.phone}</Link>
                  ),
                  Reference: buyer.masked_ref,
                  Wants: describeNeeds(buyer, rupees) ?? 'Not known yet',
                  City: buyer.city,
                  Areas: buyer.areas.join(', ') || null,
                  'Planning to buy': buyer.timing && TIMING_LABELS[buyer.timing],
                  'Agreed to be contacted': buyer.consented_at && formatIstDate(buyer.consented_at),
                  'Withdrew consent': buyer.consent_withdrawn_at && formatIstDate(buyer.consent_withdrawn_at),
                  'Handover note': buyer.handover_note,
                  'Set aside because': buyer.set_aside_reason,
                }}
              />
            </Section>
            <EnquiriesSection buyer={buyer} />
            <CallsSection buyer={buyer} />
            <Section title={`Readiness: ${buyer.readiness} of 100`}>
              <div>
                <ReadinessReasons reasons={buyer.reasons} />
              </div>
            </Section>
            <Section title="Visits">
              <DataTable
                label="Visits"
                rows={buyer.leads}
                empty={
                  buyer.state === 'qualified'
                    ? 'None yet. Pick a project below.'
                    : 'Qualify this buyer to book a visit.'
                }
                columns={{
                  Project: (lead) => <PageLink to={`/leads/${lead.id}`}>{lead.project.name}</PageLink>,
                  Slot: (lead) => formatSlot(lead, now),
                  Stage: ({ stage }) => <Pill {...LEAD_STATUS[stage]} />,
                }}
              />
            </Section>
            {buyer.state === 'qualified' && (
              <Allowed route="GET /ops/buyers/{id}/suggestions">
                <ProjectSuggestions buyer={buyer} />
              </Allowed>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
