import { Button, Checkbox, Link, Stack, Typography } from '@mui/material';
import type { StaffProjectQuery } from '@rel/domain/api/projects';
import { formatIstDate, formatIstMonth } from '@rel/domain/rules/ist';
import { OLD_PRICES_DAYS } from '@rel/domain/rules/projects';
import { ENDING_SOON_DAYS } from '@rel/domain/rules/regulator';
import type { StaffProjectRow } from '@rel/domain/schemas/project';
import { type ReactElement, useState } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { DownloadButton } from '../../components/DownloadButton';
import { SearchBox } from '../../components/SearchBox';
import { TwoLineCell } from '../../components/TwoLineCell';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { NewProjectButton } from './ProjectForm';
import { projectStatus } from './projectStatus';
import { ValidUntil } from './ValidUntil';
import { VerifyManyButton } from './VerifyManyButton';

type State = StaffProjectQuery['state'];

const STATES: Record<State, { label: string }> = {
  all: { label: 'All' },
  verified: { label: 'Verified' },
  unverified: { label: 'Not verified' },
  flagged: { label: 'Not in register' },
  ending: { label: `Ends within ${ENDING_SOON_DAYS} days` },
  undated: { label: 'No end date' },
  old_prices: { label: `Prices over ${OLD_PRICES_DAYS} days old` },
};

const isVerifiable = (project: StaffProjectRow): boolean => !project.verified && !project.verify_obstacle;

export function ProjectsPage(): ReactElement {
  const [q] = useSearch();
  const [state, setState] = useView(STATES);
  const pages = useApiList(
    'GET /ops/projects',
    { query: { q, state, limit: state === 'unverified' ? 100 : undefined } },
    { keepPrevious: true },
  );
  const [ticked, setTicked] = useState<string[]>([]);
  const verifiable = pages.items.filter(isVerifiable);
  const chosen = verifiable.filter(({ id }) => ticked.includes(id));
  const allChosen = chosen.length === verifiable.length;
  const tickBox = (project: StaffProjectRow): ReactElement => (
    <Checkbox
      size="small"
      disabled={!isVerifiable(project)}
      checked={chosen.includes(project)}
      slotProps={{ input: { 'aria-label': `Choose ${project.name}` } }}
      onChange={(_, on) => setTicked(on ? [...ticked, project.id] : ticked.filter((id) => id !== project.id))}
    />
  );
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
          <DownloadButton route="GET /ops/downloads/projects" input={{ query: { q, state } }} />
          <NewProjectButton />
        </>
      }
    >
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <SearchBox label="Name, developer, locality or RERA number" />
        <ViewToggle views={STATES} view={state} onChange={setState} />
      </Stack>
      {state === 'unverified' && pages.items.length > 0 && (
        <Stack direction="row" sx={{ gap: 1 }}>
          <Button
            size="small"
            disabled={!verifiable.length}
            onClick={() => setTicked(allChosen ? [] : verifiable.map(({ id }) => id))}
          >
            {allChosen && chosen.length ? 'Choose none' : 'Choose all shown'}
          </Button>
          <VerifyManyButton projects={chosen} />
        </Stack>
      )}
      <PagedTable
        label="Projects"
        pages={pages}
        empty={
          q || state !== 'all' ? 'No project matches.' : 'No projects yet. Create one, or import a sheet.'
        }
        columns={{
          ...(state === 'unverified' && { Choose: tickBox }),
          Project: ({ id, name, developer, locality }) => (
            <>
              <Link component={RouterLink} to={`/projects/${id}`}>
                {name}
              </Link>
              <Typography variant="body2" color="textSecondary">
                {developer}, {locality}
              </Typography>
            </>
          ),

          Configurations: (project) => (
            <TwoLineCell
              first={[...new Set(project.configurations.map(({ type }) => type))].join(', ')}
              second={`Priced ${formatIstDate(project.priced_at)}`}
            />
          ),
          Possession: (project) => formatIstMonth(project.possession),
          'RERA valid until': (project) => <ValidUntil {...project} />,

          Commission: (project) => `${project.commission_pct} %`,
          Score: (project) => project.score,
          Status: (project) => (
            <TwoLineCell
              first={<Pill {...projectStatus(project)} />}
              second={state === 'unverified' && project.verify_obstacle}
            />
          ),
        }}
      />
    </Page>
  );
}
