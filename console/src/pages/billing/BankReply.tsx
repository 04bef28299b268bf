import { Alert, Button, Checkbox, FormControlLabel, LinearProgress, Typography } from '@mui/material';
import type { RunResults } from '@rel/domain/api/payouts';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { FileButton } from '../../components/ActionButton';
import { DataTable } from '../../components/DataTable';
import { DescriptionList } from '../../components/DescriptionList';
import { Section } from '../../components/Page';
import { ErrorAlert } from '../../components/QueryState';
import { useApiMutation } from '../../hooks/useApi';

const summarise = (lines: { net: number }[]): string =>
  `${countOf(lines.length, 'invoice')}, ${rupees(lines.reduce((sum, { net }) => sum + net, 0))}`;

function Results({ paid, failed, unchanged, unmatched, pending }: RunResults): ReactElement {
  const days = [...new Set(paid.map(({ paid_on }) => paid_on))].sort();
  return (
    <>
      <DescriptionList
        items={{
          Paid: summarise(paid),
          'Value date': days.map(formatIstDate).join(', ') || null,
          'Failed, back to To pay': summarise(failed),
          'Rows with nothing new': unchanged,
          'Still without a result': countOf(pending, 'invoice'),
        }}
      />
      <DataTable
        label="Unmatched rows"
        rows={unmatched}
        empty="Every row matches this run."
        columns={{
          Row: ({ row }) => row,
          Reference: ({ reference }) => reference,
          'Why it is left out': ({ message }) => message,
        }}
      />
    </>
  );
}

/** Choosing the bank's reply previews it. Nothing is saved until Record results is pressed. */
export function BankReply({ runId }: { runId: string }): ReactElement {
  const upload = useApiMutation('POST /ops/payout-runs/{id}/results');
  const [file, setFile] = useState<File>();
  const [shared, setShared] = useState(false);
  const results = upload.data;
  const saved = upload.isSuccess && upload.variables.query?.dry_run === 'false';

  function send(reply: File, options: { preview: boolean; shared: boolean }): void {
    setFile(reply);
    setShared(options.shared);
    upload.mutate({
      params: { id: runId },
      query: { dry_run: `${options.preview}`, shared_transfer: `${options.shared}` },
      file: reply,
    });
  }

  // A copy, so that what is recorded is what was previewed, even if the file is edited meanwhile.
  const preview = async (chosen: File): Promise<void> =>
    send(new File([await chosen.arrayBuffer()], chosen.name), { preview: true, shared: false });

  const hasNews = !saved && Boolean(results?.paid.length || results?.failed.length);
  const actions = (
    <>
      <FileButton
        label="Choose the reply"
        accept=".csv,.tsv,.txt,.xlsx"
        disabled={upload.isPending}
        run={preview}
      />
      {file && hasNews && (
        <Button variant="contained" size="small" onClick={() => send(file, { preview: false, shared })}>
          Record results
        </Button>
      )}
    </>
  );
  return (
    <Section title="The bank's reply" actions={actions}>
      {!file && (
        <Typography color="textSecondary">
          CSV or xlsx, with the columns Reference, Amount, Status, UTR and Date.
        </Typography>
      )}
      {upload.isPending && <LinearProgress aria-label="Reading the file" />}
      <ErrorAlert failure={upload.error} />
      {file && results && (
        <>
          <Alert severity={saved ? 'success' : 'info'}>
            {saved
              ? `${file.name} is recorded.`
              : `Preview of ${file.name}. ${hasNews ? 'Not saved yet.' : 'It changes nothing.'}`}
          </Alert>
          <Results {...results} />
          {!saved && (shared || results.unmatched.some(({ code }) => code === 'REFERENCE_USED')) && (
            <FormControlLabel
              label="One transfer paid the invoices that share a UTR"
              control={
                <Checkbox checked={shared} onChange={(_, on) => send(file, { preview: true, shared: on })} />
              }
            />
          )}
        </>
      )}
    </Section>
  );
}
