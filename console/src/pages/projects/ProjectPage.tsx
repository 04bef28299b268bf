import { Box } from '@mui/material';
import { formatIstDate } from '@rel/domain/rules/ist';
import { groupDigits, rupees, rupeesRange } from '@rel/domain/rules/money';
import type { StaffProject } from '@rel/domain/schemas/project';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { ActionButton } from '../../components/ActionButton';
import { DescriptionList } from '../../components/DescriptionList';
import { Pill } from '../../components/Pill';
import { DataTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { TwoLineCell } from '../../components/TwoLineCell';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { MediaSections } from './MediaSections';
import { EditProjectButton } from './ProjectForm';
import { RatingSection } from './RatingSection';
import { projectStatus } from './projectStatus';
import { ValidUntil } from './ValidUntil';
import { VerificationSection } from './VerificationSection';

function ConfirmPricesButton({ project: { id, version } }: { project: StaffProject }): ReactElement {
  const confirm = useApiMutation('POST /ops/projects/{id}/confirm-prices');
  return (
    <ActionButton
      label="Confirm prices"
      successMessage="The prices are now as of today"
      run={() => confirm.mutateAsync({ params: { id }, body: { version } })}
    />
  );
}

function Details({ project }: { project: StaffProject }): ReactElement {
  return (
    <Page title={project.name} actions={<Pill {...projectStatus(project)} />}>
      <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: { lg: '1fr 1fr' } }}>
        <Section
          title="Details"
          actions={
            <>
              <ConfirmPricesButton project={project} />
              <EditProjectButton project={project} />
            </>
          }
        >
          <DescriptionList
            items={{
              Developer: project.developer,
              'RERA number': project.regulator_id,
              'RERA valid until': <ValidUntil {...project} />,
              Locality: project.locality,
              Coordinates: `${project.lat}, ${project.lng}`,
              Possession: formatIstDate(project.possession),
              Commission: `${project.commission_pct} %`,
              'Days to payout': project.payout_days === null ? 'Not recorded' : String(project.payout_days),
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
          Configuration: ({ label, type }) => <TwoLineCell first={label} second={label !== type && type} />,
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
