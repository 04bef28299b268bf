import { Button, Link, Stack, Typography } from '@mui/material';
import type { StaffProjectQuery } from '@rel/domain/api/projects';
import { formatIstMonth } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { NewProjectButton } from './ProjectForm';
import { projectStatus } from './projectStatus';

type State = StaffProjectQuery['state'];

const STATES: Record<State, { label: string }> = {
  all: { label: 'All' },
  verified: { label: 'Verified' },
  unverified: { label: 'Not verified' },
  flagged: { label: 'Not in register' },
};

export function ProjectsPage(): ReactElement {
  const [q] = useSearch();
  const [state, setState] = useView(STATES);
  const pages = useApiList('GET /ops/projects', { query: { q, state } }, { keepPrevious: true });
  return (
    <Page
      title="Projects"
      actions={
        <>
          <Button component={RouterLink} to="/projects/register" variant="outlined" size="small">
            Regulator's register
          </Button>
          <Button component={RouterLink} to="/projects/import" variant="outlined" size="small">
            Import a sheet
          </Button>
          <NewProjectButton />
        </>
      }
    >
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <SearchBox label="Name, developer, locality or RERA number" />
        <ViewToggle views={STATES} view={state} onChange={setState} />
      </Stack>
      <PagedTable
        label="Projects"
        pages={pages}
        empty={
          q || state !== 'all' ? 'No project matches.' : 'No projects yet. Create one, or import a sheet.'
        }
        columns={{
          Project: ({ id, name, developer }) => (
            <>
              <Link component={RouterLink} to={`/projects/${id}`}>
                {name}
              </Link>
              <Typography variant="body2" color="textSecondary">
                {developer}
              </Typography>
            </>
          ),
          Locality: (project) => project.locality,
          Configurations: (project) => project.configurations.map(({ type }) => type).join(', '),
          Possession: (project) => formatIstMonth(project.possession),
          Commission: (project) => `${project.commission_pct} %`,
          Score: (project) => project.score,
          Status: (project) => <Pill {...projectStatus(project)} />,
        }}
      />
    </Page>
  );
}
