import { Alert, Box } from '@mui/material';
import type { BuyerDetail } from '@rel/domain/api/buyers';
import { describeNeeds, TIMING_LABELS } from '@rel/domain/rules/buyers';
import { formatIstDateTime } from '@rel/domain/rules/ist';
import { rupeesExact } from '@rel/domain/rules/money';
import type { Asked } from '@rel/domain/schemas/enquiry';
import type { ReactElement } from 'react';
import { DataTable } from '../../components/DataTable';
import { Section } from '../../components/Page';
import { TwoLineCell } from '../../components/TwoLineCell';
import { useNow } from '../../hooks/useApi';

function askedLines(asked: Asked, knownCity: string): string[] {
  const { full_name, first_name, areas = [], city, timing, notes = [] } = asked;
  const needs = [
    describeNeeds(asked, rupeesExact),
    areas.join(', '),
    city !== knownCity && city,
    timing && TIMING_LABELS[timing],
  ];
  return [full_name ?? first_name ?? '', needs.filter(Boolean).join(' · '), ...notes].filter(Boolean);
}

export function EnquiriesSection({ buyer }: { buyer: BuyerDetail }): ReactElement {
  const now = useNow();
  const earlier = buyer.enquiries.find(({ earlier_status }) => earlier_status)?.earlier_status;
  return (
    <Section title="Enquiries">
      {buyer.state === 'new' && buyer.enquiries.length > 1 && (
        <Alert severity="info" role="note">
          This buyer has enquired again. Above is what the desk knew, and below is what they asked.
          {earlier && ` Before that they were: ${earlier}.`}
        </Alert>
      )}
      <DataTable
        label="Enquiries"
        rows={buyer.enquiries}
        empty="None is recorded."
        columns={{
          When: ({ enquired_at }) => formatIstDateTime(enquired_at, now),
          Source: ({ source, campaign }) => <TwoLineCell first={source} second={campaign} />,
          Asked: ({ asked }) => (
            <Box sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
              {askedLines(asked, buyer.city).join('\n')}
            </Box>
          ),
          Consent: ({ consent }) => (consent === null ? 'Not recorded' : consent ? 'Given' : 'Refused'),
        }}
      />
    </Section>
  );
}
