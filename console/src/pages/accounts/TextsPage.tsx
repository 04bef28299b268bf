import { Alert, Link, Typography } from '@mui/material';
import type { FailedText, MissingIds } from '@rel/domain/api/texts';
import { formatIstDate, formatIstTime } from '@rel/domain/rules/ist';
import { TEXTS } from '@rel/domain/rules/texts';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { BulletList } from '../../components/BulletList';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { useApiList, useApiQuery } from '../../hooks/useApi';

const PROBLEMS: Record<FailedText['problem'], string> = {
  unsent: 'Not sent: the SMS server did not take it',
  unconfirmed: 'May have arrived: the SMS server did not answer',
  rejected: 'Not sent: the operator refused it or could not be reached',
  undelivered: 'The operator did not deliver it',
  unreported: 'May have arrived: no delivery report came',
};

function MissingIdsAlert({ entity, kinds }: MissingIds): ReactElement | null {
  const missing = kinds.map((kind) => `${TEXTS[kind].label}: “${kind}” in SMS_TEMPLATE_IDS`);
  if (entity) missing.unshift('Every text: SMS_ENTITY_ID');
  if (!missing.length) return null;
  return (
    <Alert severity="warning">
      These texts are sent without their registered id, so Indian operators will block them. Ask whoever runs
      the server to set:
      <BulletList items={missing} />
    </Alert>
  );
}

function Recipient({ name, phone_ending, lead_id }: FailedText): ReactElement {
  const text = `${name ?? 'Phone'} ••••${phone_ending}`;
  return lead_id ? (
    <Link component={RouterLink} to={`/leads/${lead_id}`}>
      {text}
    </Link>
  ) : (
    <>{text}</>
  );
}

export function TextsPage(): ReactElement {
  const missing = useApiQuery('GET /ops/texts/missing-ids').data;
  return (
    <Page title="Failed texts">
      {missing && <MissingIdsAlert {...missing} />}
      <PagedTable
        label="Failed texts"
        pages={useApiList('GET /ops/texts/failed', {}, { staleTime: 0 })}
        empty="No text has failed in the past seven days."
        columns={{
          'When (IST)': ({ created_at }) => (
            <Typography variant="body2" noWrap>
              {formatIstDate(created_at)}, {formatIstTime(created_at)}
            </Typography>
          ),
          To: (text) => <Recipient {...text} />,
          Text: ({ kind }) => TEXTS[kind].label,
          'What happened': ({ problem }) => PROBLEMS[problem],
          'Error code': ({ reason }) => reason,
        }}
      />
    </Page>
  );
}
