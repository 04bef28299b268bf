import { Link } from '@mui/material';
import type { Reply, RouteKey } from '@rel/domain/api/contract';
import { formatIstDate, formatSlot } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { BUYER_STATUS, TIMING_LABELS } from '@rel/domain/rules/buyers';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { ReactElement } from 'react';
import { Link as RouterLink, useParams } from 'react-router';
import { ActionButton } from '../../components/ActionButton';
import { BuyerNameWarning, NeedsFields, needsForm, toNeedsInput } from '../../components/BuyerFields';
import { DescriptionList } from '../../components/DescriptionList';
import { EditDialogButton } from '../../components/EditDialog';
import { Pill } from '../../components/Pill';
import { Field } from '../../components/Field';
import { DataTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { useApiMutation, useNow, useApiQuery } from '../../hooks/useApi';
import { ReadinessReasons } from './ReadinessReasons';
import { ProjectSuggestions } from './ProjectSuggestions';

function BuyerActions({ buyer }: { buyer: Reply<'GET /ops/buyers/{id}'> }): ReactElement {
  const params = { id: buyer.id };
  const edit = useApiMutation('PUT /ops/buyers/{id}');
  const qualify = useApiMutation('POST /ops/buyers/{id}/qualify');
  const setAside = useApiMutation('POST /ops/buyers/{id}/set-aside');
  return (
    <>
      {buyer.state !== 'set_aside' && (
        <ReasonDialogButton
          label="Set aside"
          consequence="No new visit can be booked until they are qualified. Visits that are booked stay."
          successMessage="Buyer set aside"
          send={(body) => setAside.mutateAsync({ params, body })}
        />
      )}
      <EditDialogButton
        title="Edit buyer"
        successMessage="Buyer saved"
        schema={needsForm}
        record={buyer}
        toInput={toNeedsInput}
        send={(body) => edit.mutateAsync({ params, body })}
      >
        {(control) => (
          <>
            <Field control={control} name="first_name" label="First name" />
            <BuyerNameWarning control={control} phone={buyer.phone} />
            <NeedsFields control={control} />
          </>
        )}
      </EditDialogButton>
      {buyer.state !== 'qualified' && (
        <ActionButton
          label="Qualify"
          variant="contained"
          successMessage="Buyer qualified"
          run={() => qualify.mutateAsync({ params })}
        />
      )}
    </>
  );
}

export function BuyerPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useApiQuery('GET /ops/buyers/{id}', { params: { id } });
  const now = useNow();
  return (
    <Page
      title={query.data?.first_name ?? 'Buyer'}
      actions={query.data && <BuyerActions buyer={query.data} />}
    >
      <QueryState query={query}>
        {(buyer) => (
          <>
            <Section title="Buyer" actions={<Pill {...BUYER_STATUS[buyer.state]} />}>
              <DescriptionList
                items={{
                  Phone: <Link href={`tel:${buyer.phone}`}>{buyer.phone}</Link>,
                  Reference: buyer.masked_ref,
                  Wants: `${buyer.config_wanted} up to ${rupees(buyer.budget_max ?? 0)}`,
                  Areas: buyer.areas.join(', ') || null,
                  'Planning to buy': buyer.timing && TIMING_LABELS[buyer.timing],
                  'Agreed to be contacted': buyer.consented_at && formatIstDate(buyer.consented_at),
                  'Set aside because': buyer.set_aside_reason,
                }}
              />
            </Section>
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
                  Project: (lead) => (
                    <Link component={RouterLink} to={`/leads/${lead.id}`}>
                      {lead.project.name}
                    </Link>
                  ),
                  Slot: (lead) => formatSlot(lead, now),
                  Stage: ({ stage }) => <Pill {...LEAD_STATUS[stage]} />,
                }}
              />
            </Section>
            {buyer.state === 'qualified' && <ProjectSuggestions buyer={buyer} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
