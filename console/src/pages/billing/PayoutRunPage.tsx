import { Alert, Link, Typography } from '@mui/material';
import type { RunDetail } from '@rel/domain/api/payouts';
import { formatIstDate, formatIstTime } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { Link as RouterLink, useParams } from 'react-router';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { DataTable } from '../../components/DataTable';
import { DescriptionList } from '../../components/DescriptionList';
import { FormDialogButton } from '../../components/FormDialogButton';
import { Page, Section } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { download } from '../../services/download';
import { BankReply } from './BankReply';
import { RUN_STATUS } from './runStatus';

function Run({ run }: { run: RunDetail }): ReactElement {
  const { id, state, lines, downloaded_at } = run;
  const params = { id };
  const abandon = useApiMutation('POST /ops/payout-runs/{id}/abandon');
  const paid = lines.filter((line) => line.state === 'paid');
  const actions = state === 'open' && (
    <>
      <ActionButton
        label="Download the bank's file"
        variant={downloaded_at ? 'outlined' : 'contained'}
        successMessage="This download is logged"
        run={() => download('GET /ops/payout-runs/{id}/file', { params })}
      />
      <FormDialogButton
        label="Abandon run"
        successMessage="Run abandoned"
        button={{ color: 'error', variant: 'text' }}
        schema={z.object({})}
        defaults={{}}
        send={() => abandon.mutateAsync({ params })}
      >
        {() => (
          <Typography>
            Invoices with no result go back to To pay. If the bank has the file, make sure that it will not
            pay them, or they could be paid twice.
          </Typography>
        )}
      </FormDialogButton>
    </>
  );
  return (
    <Page title={`Payout run of ${formatIstDate(run.created_at)}`}>
      <Section title="Run" actions={actions}>
        <DescriptionList
          items={{
            Status: <Pill {...RUN_STATUS[state]} />,
            Total: `${rupees(run.total)} on ${countOf(run.invoices, 'invoice')}`,
            Paid: `${rupees(paid.reduce((sum, { net }) => sum + net, 0))} on ${countOf(paid.length, 'invoice')}`,
          }}
        />
        {state === 'open' && downloaded_at && (
          <Alert severity="info">
            The file was downloaded on {formatIstDate(downloaded_at)} at {formatIstTime(downloaded_at)}. Give
            it to the bank only once.
          </Alert>
        )}
      </Section>
      {state !== 'abandoned' && <BankReply runId={id} />}
      <DataTable
        label="Lines"
        rows={lines}
        empty="This run has no lines."
        columns={{
          Invoice: ({ booking_id, number }) => (
            <Link component={RouterLink} to={`/bookings/${booking_id}`} noWrap>
              {number}
            </Link>
          ),
          Agent: ({ agent_name }) => agent_name,
          Reference: ({ reference }) => reference,
          'Invoice total': ({ total }) => rupees(total),
          'Tax withheld': ({ tax_withheld }) => rupees(tax_withheld),
          Net: ({ net }) => rupees(net),
          Result: (line) => <Pill {...RUN_STATUS[line.state]} />,
          UTR: ({ utr }) => utr,
        }}
      />
    </Page>
  );
}

export function PayoutRunPage(): ReactElement {
  const { id = '' } = useParams();
  return (
    <QueryState query={useApiQuery('GET /ops/payout-runs/{id}', { params: { id } })}>
      {(run) => <Run key={id} run={run} />}
    </QueryState>
  );
}
