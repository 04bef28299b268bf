import { Button, LinearProgress, Stack } from '@mui/material';
import type { Reply } from '@rel/domain/api/contract';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { FileButton } from './ActionButton';
import { ErrorAlert } from './QueryState';
import { Section } from './Page';
import { useApiMutation } from '../hooks/useApi';

type ImportRoute = 'POST /ops/projects/import' | 'POST /ops/register/import' | 'POST /ops/buyers/import';

interface FileImportProps<Route extends ImportRoute> {
  route: Route;
  /** More of the route's query. A change previews the file again. */
  options?: Record<string, string>;
  onChoose?(): void;
  /** Whether a previewed file has anything to save. */
  canImport(outcome: Reply<Route>): boolean;
  children(outcome: Reply<Route>, saved: boolean): ReactNode;
}

/** Choosing a file previews it. Nothing is saved until Import is pressed. */
export function FileImport<Route extends ImportRoute>({
  route,
  options = {},
  onChoose,
  canImport,
  children,
}: FileImportProps<Route>): ReactElement {
  const send = useApiMutation<ImportRoute>(route);
  const [file, setFile] = useState<File>();
  const outcome = send.data as Reply<Route> | undefined;
  const saved = send.isSuccess && !send.variables.query?.dry_run;

  async function choose(chosen: File): Promise<void> {
    // A copy, so that what is imported is what was previewed, even if the file is edited meanwhile.
    setFile(new File([await chosen.arrayBuffer()], chosen.name));
    onChoose?.();
  }

  const { mutate } = send;
  const optionsKey = JSON.stringify(options);
  useEffect(() => {
    if (file) mutate({ query: { ...(JSON.parse(optionsKey) as object), dry_run: 'true' }, file });
  }, [mutate, file, optionsKey]);

  const importButton = outcome && !saved && canImport(outcome) && file && (
    <Button variant="contained" size="small" onClick={() => mutate({ query: options, file })}>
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
          run={choose}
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
