import { Alert, Box, Button, Typography } from '@mui/material';
import { SHEET_TEMPLATE } from '@rel/domain/rules/projectSheet';
import type { SheetDetail, SheetOutcome } from '@rel/domain/schemas/project';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { TwoLineCell } from '../../components/TwoLineCell';
import { FileImport } from '../../components/FileImport';

const TEMPLATE_URL = `data:text/csv;charset=utf-8,${encodeURIComponent(SHEET_TEMPLATE)}`;

const truncationNote = (shown: number, all: number): string =>
  shown < all ? ` The first ${shown} are listed.` : '';

const hasWork = ({ created, updated, confirmed }: SheetOutcome): boolean => created + updated + confirmed > 0;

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

function Detail({ field, from, to, reading, warning }: SheetDetail): ReactElement {
  return (
    <Box component="li" sx={{ py: 0.25 }}>
      <strong>{field}</strong>: {from === null ? to : from === to ? `stays ${to}` : `${from} → ${to}`}
      {reading && (
        <Typography variant="caption" color="textSecondary" sx={{ ml: 1 }}>
          {reading}
        </Typography>
      )}
      {warning && (
        <Alert severity="warning" role="note" sx={{ mt: 0.5, py: 0 }}>
          {warning}
        </Alert>
      )}
    </Box>
  );
}

function Changes({ saved, ...outcome }: SheetOutcome & { saved: boolean }): ReactElement {
  const { created, updated, unchanged, confirmed, warned, changes } = outcome;
  const listed = changes.filter((change) => change.created || change.columns.length).length;
  return (
    <>
      {hasWork(outcome) ? (
        <Alert severity={saved ? 'success' : 'info'}>
          {saved ? 'Imported' : 'Not saved yet'}: {created} new, {updated} updated, {unchanged} unchanged.
          {confirmed > 0 &&
            ` It confirms the prices of ${countOf(confirmed, 'unchanged project')} as of today.`}
          {created > 0 && ' Agents see a new project once it is verified.'}
          {truncationNote(listed, created + updated)}
        </Alert>
      ) : (
        <Alert severity="info">Nothing to import: this sheet changes no project.</Alert>
      )}
      {warned > 0 && (
        <Alert severity="warning">Check {countOf(warned, 'project')} with a warning, listed first.</Alert>
      )}
      {changes.length > 0 && (
        <DataTable
          label="Changes"
          rows={changes}
          empty=""
          columns={{
            Row: (change) => change.row,
            Project: (change) => <TwoLineCell first={change.name} second={change.created && 'New'} />,
            Change: ({ details }) => (
              <Box component="ul" sx={{ m: 0, p: 0, listStyle: 'none' }}>
                {details.map((detail, index) => (
                  <Detail key={index} {...detail} />
                ))}
              </Box>
            ),
          }}
        />
      )}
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
        are one project. A sheet changes only what it states: for a project that is already here, RERA number,
        Configuration, Min price and Max price are enough. You see a preview before anything is saved.
      </Typography>
      <FileImport route="POST /ops/projects/import" canImport={hasWork}>
        {(outcome, saved) => (
          <>
            {outcome.ignored.length > 0 && (
              <Typography color="textSecondary">Not read: {outcome.ignored.join(', ')}.</Typography>
            )}
            {outcome.error_count ? <Errors {...outcome} /> : <Changes {...outcome} saved={saved} />}
          </>
        )}
      </FileImport>
    </Page>
  );
}
