import { Alert, Link, Typography } from '@mui/material';
import { formatIstDate } from '@rel/domain/rules/ist';
import { groupDigits } from '@rel/domain/rules/money';
import type { RegisterOutcome } from '@rel/domain/schemas/project';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { DataTable } from '../../components/DataTable';
import { DescriptionList } from '../../components/DescriptionList';
import { QueryState } from '../../components/QueryState';
import { Page } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';
import { FileImport } from '../../components/FileImport';

function ImportSummary({ saved, ...outcome }: RegisterOutcome & { saved: boolean }): ReactElement {
  const previewSeverity = outcome.unverified ? 'warning' : 'info';
  return (
    <>
      <Alert severity={saved ? 'success' : previewSeverity}>
        {saved ? 'The register is imported.' : 'Not saved yet. Importing replaces the whole register.'}
      </Alert>
      {!outcome.registered && (
        <Alert severity="warning">
          No registration in this file has the status “Approved”, so none can be verified.
        </Alert>
      )}
      <DescriptionList
        items={{
          Rows: groupDigits(outcome.rows),
          Registered: groupDigits(outcome.registered),
          'Our projects that lose their verification': outcome.unverified,
          'Our verified projects that it lacks': outcome.flagged,
          'Our projects that take its end date or completion': outcome.redated || null,
          'Rows left out, with no RERA number': outcome.skipped_rows.join(', ') || null,
        }}
      />
      {outcome.losing.length > 0 && (
        <DataTable
          label="Projects that lose their verification"
          rows={outcome.losing}
          empty=""
          columns={{
            [saved ? 'Lost its verification' : 'Would lose its verification']: ({ id, name }) => (
              <Link component={RouterLink} to={`/projects/${id}`} target="_blank">
                {name}
              </Link>
            ),
            Why: ({ reason }) => reason,
          }}
        />
      )}
    </>
  );
}

export function RegisterImportPage(): ReactElement {
  const query = useApiQuery('GET /ops/register');
  return (
    <Page title="Regulator's register">
      <QueryState query={query}>
        {({ latest }) => (
          <Typography>
            {latest
              ? `Imported on ${formatIstDate(latest.imported_at)}, with ${groupDigits(latest.registered)} registered.`
              : 'No register has been imported, so staff check each number with the regulator.'}
          </Typography>
        )}
      </QueryState>
      <Typography color="textSecondary" sx={{ maxWidth: 760 }}>
        Karnataka RERA's whole list of projects, as CSV or xlsx, with the columns rera_reg_no, project_name,
        promoter_name and status. Once it is imported, only a number that it lists as approved can be
        verified, and a project that it lists otherwise loses its verification. With the optional columns
        rera_valid_until and completed, our projects take those too.
      </Typography>
      <FileImport route="POST /ops/register/import" canImport={() => true}>
        {(outcome, saved) => <ImportSummary {...outcome} saved={saved} />}
      </FileImport>
    </Page>
  );
}
