import { Link } from '@mui/material';
import { rupeesRange } from '@rel/domain/money';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { FormButton } from '../../components/FormButton';
import { PagedGrid } from '../../components/Grid';
import { Section } from '../../components/Page';
import { SLOT_DEFAULTS, SlotFields, slotForm } from '../../components/SlotFields';
import { useAction, usePages } from '../../hooks/useApi';

export function Suggestions({ buyerId }: { buyerId: string }): ReactElement {
  const pages = usePages('GET /ops/buyers/{id}/suggestions', { params: { id: buyerId } });
  const book = useAction('POST /ops/leads', ['GET /ops/buyers/{id}']);
  return (
    <Section title="Projects that fit">
      <PagedGrid
        label="Projects that fit"
        // A row keyed by its project keeps an open booking form on that project when the list changes.
        pages={{ ...pages, items: pages.items.map((fit) => ({ ...fit, ...fit.project })) }}
        empty="No verified project has this configuration within the budget. Edit the buyer's needs to see more."
        columns={{
          Project: ({ id, name }) => (
            <Link component={RouterLink} to={`/projects/${id}`}>
              {name}
            </Link>
          ),
          Locality: ({ locality, in_wanted_area }) => `${locality}${in_wanted_area ? ' (wanted)' : ''}`,
          Price: ({ price_min, price_max }) => rupeesRange(price_min, price_max),
          Score: ({ score }) => score,
          'Agents in reach (approx.)': ({ agents_in_reach }) => agents_in_reach,
          Visit: ({ id, name }) => (
            <FormButton
              label="Book visit"
              title={`Book a visit at ${name}`}
              done="Visit booked. It now goes to the queue"
              schema={slotForm}
              defaults={SLOT_DEFAULTS}
              send={(slot) => book.mutateAsync({ body: { ...slot, buyer_id: buyerId, project_id: id } })}
            >
              {(control) => <SlotFields control={control} />}
            </FormButton>
          ),
        }}
      />
    </Section>
  );
}
