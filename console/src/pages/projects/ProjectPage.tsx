import { Box } from '@mui/material';
import { formatIstDate } from '@rel/domain/rules/ist';
import { groupDigits, rupees, rupeesRange } from '@rel/domain/rules/money';
import type { StaffProject } from '@rel/domain/schemas/project';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { DescriptionList } from '../../components/DescriptionList';
import { Pill } from '../../components/Pill';
import { DataTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';
import { MediaSections } from './MediaSections';
import { EditProjectButton } from './ProjectForm';
import { RatingSection } from './RatingSection';
import { projectStatus } from './projectStatus';
import { VerificationSection } from './VerificationSection';

function Details({ project }: { project: StaffProject }): ReactElement {
  return (
    <Page title={project.name} actions={<Pill {...projectStatus(project)} />}>
      <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: { lg: '1fr 1fr' } }}>
        <Section title="Details" actions={<EditProjectButton project={project} />}>
          <DescriptionList
            items={{
              Developer: project.developer,
              'RERA number': project.regulator_id,
              Locality: project.locality,
              Coordinates: `${project.lat}, ${project.lng}`,
              Possession: formatIstDate(project.possession),
              Commission: `${project.commission_pct} %`,
              'Prices as of': formatIstDate(project.priced_at),
            }}
          />
        </Section>
        <RatingSection project={project} />
      </Box>
      <DataTable
        label="Configurations"
        rows={project.configurations}
        empty=""
        columns={{
          Configuration: (unit) => unit.type,
          Carpet: (unit) => `${groupDigits(unit.carpet_sqft)} sq ft`,
          Price: (unit) => rupeesRange(unit.price_min, unit.price_max),
          'Per sq ft': (unit) => rupees(unit.price_per_sqft),
          "Agent's earning": (unit) => rupees(unit.est_earning),
          Availability: (unit) => (unit.sold_out ? <Pill label="Sold out" tone="error" /> : 'On sale'),
        }}
      />
      <VerificationSection project={project} />
      <MediaSections project={project} />
    </Page>
  );
}

export function ProjectPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useApiQuery('GET /ops/projects/{id}', { params: { id } });
  return <QueryState query={query}>{(project) => <Details project={project} />}</QueryState>;
}
