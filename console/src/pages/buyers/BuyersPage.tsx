import { Button, Link, Stack } from '@mui/material';
import { formatAge } from '@rel/domain/rules/ist';
import { rupeesShort } from '@rel/domain/rules/money';
import { BUYER_STATUS } from '@rel/domain/rules/buyers';
import { newBuyer } from '@rel/domain/schemas/buyer';
import type { ReactElement } from 'react';
import { Link as RouterLink, useNavigate } from 'react-router';
import { BuyerNameWarning, NeedsFields, needsForm, toNeedsInput } from '../../components/BuyerFields';
import { Pill } from '../../components/Pill';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiMutation, useNow, useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { ReadinessReasons } from './ReadinessReasons';

const buyerForm = newBuyer.extend(needsForm.shape);

function AddBuyer(): ReactElement {
  const add = useApiMutation('POST /ops/buyers');
  const navigate = useNavigate();
  return (
    <FormDialogButton
      label="Add buyer"
      successMessage="Buyer added"
      button={{ variant: 'contained' }}
      schema={buyerForm}
      defaults={{ ...toNeedsInput(), phone: '' }}
      send={async (body) => navigate(`/buyers/${(await add.mutateAsync({ body })).id}`)}
    >
      {(control) => (
        <>
          <Field control={control} name="first_name" label="First name" autoFocus />
          <BuyerNameWarning control={control} />
          <Field control={control} name="phone" label="Mobile number" type="tel" />
          <NeedsFields control={control} />
        </>
      )}
    </FormDialogButton>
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
      <PagedTable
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
          Why: ({ reasons }) => <ReadinessReasons reasons={reasons} />,
          Added: ({ created_at }) => formatAge(created_at, now),
          Status: (buyer) => <Pill {...BUYER_STATUS[buyer.state]} />,
        }}
      />
    </Page>
  );
}
