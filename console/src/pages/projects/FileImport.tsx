import { Button, LinearProgress, Stack } from '@mui/material';
import type { Reply } from '@rel/domain/api/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FileButton } from '../../components/ActionButton';
import { ErrorAlert } from '../../components/QueryState';
import { Section } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApi';

type ImportRoute = 'POST /ops/projects/import' | 'POST /ops/register/import';

interface FileImportProps<Route extends ImportRoute> {
  route: Route;
  /** Whether a previewed file has anything to save. */
  canImport(outcome: Reply<Route>): boolean;
  children(outcome: Reply<Route>, saved: boolean): ReactNode;
}

/** Choosing a file previews it. Nothing is saved until Import is pressed. */
export function FileImport<Route extends ImportRoute>({
  route,
  canImport,
  children,
}: FileImportProps<Route>): ReactElement {
  const send = useApiMutation<ImportRoute>(route);
  const [file, setFile] = useState<File>();
  const outcome = send.data as Reply<Route> | undefined;
  const saved = send.isSuccess && !send.variables.query?.dry_run;

  async function preview(chosen: File): Promise<void> {
    // A copy, so that what is imported is what was previewed, even if the file is edited meanwhile.
    const copy = new File([await chosen.arrayBuffer()], chosen.name);
    setFile(copy);
    send.mutate({ query: { dry_run: 'true' }, file: copy });
  }

  const importButton = outcome && !saved && canImport(outcome) && file && (
    <Button variant="contained" size="small" onClick={() => send.mutate({ file })}>
      Import
    </Button>
  );
  return (
    <>
      <Stack direction="row">
        <FileButton
          label="Choose a file"
          variant={importButton ? 'outlined' : 'contained'}
          accept=".csv,.tsv,.txt,.xlsx"
          disabled={send.isPending}
          run={preview}
        />
      </Stack>
      {file && (
        <Section title={saved ? file.name : `Preview of ${file.name}`} actions={importButton}>
          {send.isPending && <LinearProgress aria-label="Reading the file" />}
          <ErrorAlert failure={send.error} />
          {outcome && children(outcome, saved)}
        </Section>
      )}
    </>
  );
}
