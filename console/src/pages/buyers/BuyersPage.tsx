import { Button, Link, Stack } from '@mui/material';
import { formatAge } from '@rel/domain/rules/ist';
import { rupeesShort } from '@rel/domain/rules/money';
import { BUYER_STATUS } from '@rel/domain/rules/buyers';
import { newBuyer } from '@rel/domain/schemas/buyer';
import type { ReactElement } from 'react';
import { Link as RouterLink, useNavigate } from 'react-router';
import { NeedsFields, needsForm, typedNeeds } from '../../components/BuyerFields';
import { Pill } from '../../components/Facts';
import { Field } from '../../components/Field';
import { FormButton } from '../../components/FormButton';
import { PagedGrid } from '../../components/Grid';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiMutation, useNow, useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListChoices';
import { Reasons } from './Reasons';

const buyerForm = newBuyer.extend(needsForm.shape);

function AddBuyer(): ReactElement {
  const add = useApiMutation('POST /ops/buyers', ['GET /ops/buyers']);
  const navigate = useNavigate();
  return (
    <FormButton
      label="Add buyer"
      done="Buyer added"
      button={{ variant: 'contained' }}
      schema={buyerForm}
      defaults={{ ...typedNeeds(), phone: '' }}
      send={async (body) => navigate(`/buyers/${(await add.mutateAsync({ body })).id}`)}
    >
      {(control) => (
        <>
          <Field control={control} name="first_name" label="First name" autoFocus />
          <Field control={control} name="phone" label="Mobile number" type="tel" />
          <NeedsFields control={control} />
        </>
      )}
    </FormButton>
  );
}

export function BuyersPage(): ReactElement {
  const [state, setState] = useView(BUYER_STATUS);
  const [q] = useSearch();
  const pages = useApiList('GET /ops/buyers', { query: q ? { q } : { state } });
  const now = useNow();
  return (
    <Page
      title="Buyers"
      actions={
        <>
          <Button href="/enquiry" target="_blank" variant="outlined" size="small">
            Enquiry page
          </Button>
          <AddBuyer />
        </>
      }
    >
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <SearchBox label="Search all by name, phone or reference" />
        {!q && <ViewToggle views={BUYER_STATUS} view={state} onChange={setState} />}
      </Stack>
      <PagedGrid
        label="Buyers"
        pages={pages}
        empty={
          q
            ? 'No buyer matches.'
            : 'No buyer is in this list. New ones come from the enquiry page, or Add buyer.'
        }
        columns={{
          Buyer: ({ id, first_name }) => (
            <Link component={RouterLink} to={`/buyers/${id}`}>
              {first_name}
            </Link>
          ),
          Wants: ({ config_wanted, budget_max }) => `${config_wanted} up to ${rupeesShort(budget_max ?? 0)}`,
          Readiness: ({ readiness }) => <strong>{readiness}</strong>,
          Why: ({ reasons }) => <Reasons reasons={reasons} />,
          Added: ({ created_at }) => formatAge(created_at, now),
          Status: (buyer) => <Pill {...BUYER_STATUS[buyer.state]} />,
        }}
      />
    </Page>
  );
}
