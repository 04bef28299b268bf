import { Alert, Checkbox, FormControlLabel, Link, Stack, Typography } from '@mui/material';
import type { Reply } from '@rel/domain/api/contract';
import type { Payable } from '@rel/domain/api/payouts';
import { MAX_RUN_INVOICES } from '@rel/domain/rules/bankFile';
import { groupDigits, rupees } from '@rel/domain/rules/money';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { Link as RouterLink, useNavigate } from 'react-router';
import { ActionButton } from '../../components/ActionButton';
import { DataTable } from '../../components/DataTable';
import { ErrorAlert, QueryState } from '../../components/QueryState';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { payableWarnings, shortfall } from './payableWarnings';

function Payables({ items, total, more }: Reply<'GET /ops/payables'>): ReactElement {
  const navigate = useNavigate();
  const start = useApiMutation('POST /ops/payout-runs');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const payable = items.filter(({ net }) => net > 0);
  const selected = payable.filter(({ invoice_id }) => ticked.has(invoice_id));
  const warned = selected.filter((item) => payableWarnings(item).length).length;

  function tick(rows: Payable[], on: boolean): void {
    const next = new Set(ticked);
    for (const { invoice_id } of rows) next[on ? 'add' : 'delete'](invoice_id);
    setTicked(next);
  }

  async function startRun(): Promise<void> {
    const { id } = await start.mutateAsync({
      body: { invoice_ids: selected.map(({ invoice_id }) => invoice_id) },
    });
    await navigate(`/payout-runs/${id}`);
  }

  return (
    <>
      {items.length > 0 && (
        <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2 }}>
          <Typography sx={{ flexGrow: 1 }}>
            <b>{rupees(total)}</b> to pay on {countOf(items.length, 'invoice')}
          </Typography>
          <FormControlLabel
            label="Select all"
            control={
              <Checkbox
                checked={selected.length > 0 && selected.length === payable.length}
                onChange={(_, on) => tick(payable, on)}
              />
            }
          />
          <ActionButton
            label={`Start a run of ${countOf(selected.length, 'invoice')}`}
            variant="contained"
            disabled={!selected.length}
            run={startRun}
          />
        </Stack>
      )}
      {more && (
        <Alert severity="info">
          These are the oldest {groupDigits(MAX_RUN_INVOICES)}, as many as one run takes.
        </Alert>
      )}
      {warned > 0 && (
        <Alert severity="warning">
          See the notes on {countOf(warned, 'selected invoice')} before you pay.
        </Alert>
      )}
      <ErrorAlert failure={start.error} />
      <DataTable
        label="To pay"
        rows={items.map((item) => ({ ...item, id: item.invoice_id }))}
        empty="No invoice awaits its payout outside a run."
        columns={{
          Pay: (item) => (
            <Checkbox
              size="small"
              disabled={!item.net}
              checked={item.net > 0 && ticked.has(item.id)}
              onChange={(_, on) => tick([item], on)}
              slotProps={{ input: { 'aria-label': `Pay invoice ${item.number}` } }}
            />
          ),
          Invoice: ({ booking_id, number }) => (
            <Link component={RouterLink} to={`/bookings/${booking_id}`} noWrap>
              {number}
            </Link>
          ),
          Agent: ({ agent_name }) => agent_name,
          Amount: ({ amount }) => rupees(amount),
          GST: ({ amount, total: withGst }) => rupees(withGst - amount),
          'Tax withheld': ({ suggested_tax }) => rupees(suggested_tax),
          Payable: ({ net }) => <b>{rupees(net)}</b>,
          Notes: (item) =>
            [shortfall(item) ?? [], payableWarnings(item)].flat().map((note) => <div key={note}>{note}</div>),
        }}
      />
    </>
  );
}

export function ToPay(): ReactElement {
  return (
    <QueryState query={useApiQuery('GET /ops/payables')}>{(reply) => <Payables {...reply} />}</QueryState>
  );
}
