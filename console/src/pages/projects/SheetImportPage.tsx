import { Alert, Button, Typography } from '@mui/material';
import { SHEET_TEMPLATE } from '@rel/domain/rules/projectSheet';
import type { SheetOutcome } from '@rel/domain/schemas/project';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { FileImport } from './FileImport';

const TEMPLATE_URL = `data:text/csv;charset=utf-8,${encodeURIComponent(SHEET_TEMPLATE)}`;

const truncationNote = (shown: number, all: number): string =>
  shown < all ? ` The first ${shown} are listed.` : '';

function Errors({ errors, error_count }: SheetOutcome): ReactElement {
  return (
    <>
      <Alert severity="error">
        {countOf(error_count, 'error')}, so nothing is saved. Mend the sheet and choose it again.
        {truncationNote(errors.length, error_count)}
      </Alert>
      <DataTable
        label="Errors"
        rows={errors}
        empty=""
        columns={{
          Row: (error) => error.row,
          Column: (error) => error.column,
          Problem: (error) => error.message,
        }}
      />
    </>
  );
}

function Changes({
  created,
  updated,
  unchanged,
  changes,
  saved,
}: SheetOutcome & { saved: boolean }): ReactElement {
  if (!changes.length)
    return <Alert severity="info">Nothing to import: every project is already as this sheet says.</Alert>;
  return (
    <>
      <Alert severity={saved ? 'success' : 'info'}>
        {saved ? 'Imported' : 'Not saved yet'}: {created} new, {updated} updated, {unchanged} unchanged.
        {created > 0 && ' Agents see a new project once it is verified.'}
        {truncationNote(changes.length, created + updated)}
      </Alert>
      <DataTable
        label="Changes"
        rows={changes}
        empty=""
        columns={{
          Row: (change) => change.row,
          Project: (change) => change.name,
          Change: (change) => (change.created ? 'New' : change.columns.join(', ')),
        }}
      />
    </>
  );
}

export function SheetImportPage(): ReactElement {
  const template = (
    <Button href={TEMPLATE_URL} download="project-sheet.csv" variant="outlined" size="small">
      Download the template
    </Button>
  );
  return (
    <Page title="Import a project sheet" actions={template}>
      <Typography color="textSecondary" sx={{ maxWidth: 760 }}>
        A CSV or xlsx file of at most 20 MB, with one row for each configuration. Rows with one RERA number
        are one project. A project that is already here takes the sheet's values and keeps only the
        configurations that the sheet lists. You see a preview before anything is saved.
      </Typography>
      <FileImport route="POST /ops/projects/import" canImport={({ changes }) => changes.length > 0}>
        {(outcome, saved) =>
          outcome.error_count ? <Errors {...outcome} /> : <Changes {...outcome} saved={saved} />
        }
      </FileImport>
    </Page>
  );
}
