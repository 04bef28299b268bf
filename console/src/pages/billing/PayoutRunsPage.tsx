import { Button, Link } from '@mui/material';
import { formatIstDate, formatIstTime } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { financialQuarter, financialYear, formatFinancialYear } from '@rel/domain/rules/withholding';
import { text } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { z } from 'zod';
import { PagedTable } from '../../components/DataTable';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { useApiList, useNow } from '../../hooks/useApi';
import { download } from '../../services/download';
import { RUN_STATUS } from './runStatus';

const YEARS_OFFERED = 8;
const QUARTERS = ['April to June', 'July to September', 'October to December', 'January to March'];
const chosenNumber = text(4).transform(Number);

function TaxReportButton(): ReactElement {
  const now = useNow();
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => financialYear(now) - back);
  return (
    <FormDialogButton
      label="Tax withheld by PAN"
      submitLabel="Download"
      successMessage="This download is logged"
      schema={z.object({ year: chosenNumber, quarter: chosenNumber })}
      defaults={{ year: String(financialYear(now)), quarter: String(financialQuarter(now)) }}
      send={(query) => download('GET /ops/tax-withheld', { query })}
    >
      {(control) => (
        <>
          <Field
            control={control}
            name="year"
            label="Financial year"
            options={years.map((year) => ({ value: String(year), label: formatFinancialYear(year) }))}
          />
          <Field
            control={control}
            name="quarter"
            label="Quarter"
            options={QUARTERS.map((label, index) => ({ value: String(index + 1), label }))}
          />
        </>
      )}
    </FormDialogButton>
  );
}

export function PayoutRunsPage(): ReactElement {
  const actions = (
    <>
      <TaxReportButton />
      <Button component={RouterLink} to="/bookings?view=pay" variant="contained" size="small">
        New run
      </Button>
    </>
  );
  return (
    <Page title="Payout runs" actions={actions}>
      <PagedTable
        label="Payout runs"
        pages={useApiList('GET /ops/payout-runs')}
        empty="No runs yet. A run pays many approved invoices with one file for the bank."
        columns={{
          Started: ({ id, created_at }) => (
            <Link component={RouterLink} to={`/payout-runs/${id}`}>
              {formatIstDate(created_at)}, {formatIstTime(created_at)}
            </Link>
          ),
          Invoices: ({ invoices }) => invoices,
          Total: ({ total }) => rupees(total),
          Status: ({ state }) => <Pill {...RUN_STATUS[state]} />,
        }}
      />
    </Page>
  );
}
