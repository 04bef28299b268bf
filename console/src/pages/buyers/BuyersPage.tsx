import { Button, Link, Stack } from '@mui/material';
import { formatAge } from '@rel/domain/rules/ist';
import { rupeesShort } from '@rel/domain/rules/money';
import { BUYER_STATUS, describeNeeds } from '@rel/domain/rules/buyers';
import { newBuyer } from '@rel/domain/schemas/buyer';
import type { ReactElement } from 'react';
import { Link as RouterLink, useNavigate } from 'react-router';
import { BuyerNameWarning, NeedsFields, needsForm, toNeedsInput } from '../../components/BuyerFields';
import { DownloadButton } from '../../components/DownloadButton';
import { Pill } from '../../components/Pill';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { TwoLineCell } from '../../components/TwoLineCell';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiMutation, useNow, useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { callStatus, NextBuyerButton } from './Calling';
import { ReadinessReasons } from './ReadinessReasons';

const buyerForm = newBuyer.extend(needsForm.shape);

function AddBuyer(): ReactElement {
  const add = useApiMutation('POST /ops/buyers');
  const navigate = useNavigate();
  return (
    <FormDialogButton
      label="Add buyer"
      successMessage="Buyer added"
      schema={buyerForm}
      defaults={{ ...toNeedsInput(), phone: '', source: '' }}
      send={async (body) => navigate(`/buyers/${(await add.mutateAsync({ body })).id}`)}
    >
      {(control) => (
        <>
          <Field control={control} name="first_name" label="First name" autoFocus />
          <BuyerNameWarning control={control} />
          <Field control={control} name="phone" label="Mobile number" type="tel" />
          <NeedsFields control={control} />
          <Field control={control} name="source" label="Source" helperText="Such as walk-in or referral" />
        </>
      )}
    </FormDialogButton>
  );
}

export function BuyersPage(): ReactElement {
  const [state, setState] = useView(BUYER_STATUS);
  const [q] = useSearch();
  const input = { query: q ? { q } : { state } };
  const pages = useApiList('GET /ops/buyers', input);
  const now = useNow();
  return (
    <Page
      title="Buyers"
      actions={
        <>
          <Button href="/enquiry" target="_blank" variant="outlined" size="small">
            Enquiry page
          </Button>
          <Button component={RouterLink} to="/buyers/import" variant="outlined" size="small">
            Import
          </Button>
          <DownloadButton route="GET /ops/downloads/buyers" input={input} />
          <AddBuyer />
          <NextBuyerButton />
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
            : 'No buyer is in this list. New ones come from the enquiry page, Import or Add buyer.'
        }
        columns={{
          Buyer: ({ id, first_name }) => (
            <Link component={RouterLink} to={`/buyers/${id}`}>
              {first_name}
            </Link>
          ),
          Wants: (buyer) => describeNeeds(buyer, rupeesShort) ?? 'Not known yet',
          Readiness: ({ readiness }) => <strong>{readiness}</strong>,
          Why: ({ reasons }) => <ReadinessReasons reasons={reasons} />,
          Enquired: ({ last_enquiry: last, created_at }) => (
            <TwoLineCell
              first={formatAge(last?.enquired_at ?? created_at, now)}
              second={last && `${last.source}${last.count > 1 ? `, ${last.count} enquiries` : ''}`}
            />
          ),
          Status: (buyer) => (
            <TwoLineCell first={<Pill {...BUYER_STATUS[buyer.state]} />} second={callStatus(buyer, now)} />
          ),
        }}
      />
    </Page>
  );
}
