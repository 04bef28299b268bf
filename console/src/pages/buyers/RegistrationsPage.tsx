import { Link, Stack, Typography } from '@mui/material';
import type { StaffRegistration } from '@rel/domain/api/buyers';
import { formatIstDate } from '@rel/domain/rules/ist';
import { REGISTRATION_STATUS } from '@rel/domain/rules/registrations';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { Pill } from '../../components/Pill';
import { FormDialogButton } from '../../components/FormDialogButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { DownloadButton } from '../../components/DownloadButton';
import { SearchBox } from '../../components/SearchBox';
import { TwoLineCell } from '../../components/TwoLineCell';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiMutation, useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { showSnackbar } from '../../services/snackbar';

function Decision({ id, buyer_name, project }: StaffRegistration): ReactElement {
  const accept = useApiMutation('POST /ops/registrations/{id}/accept');
  const reject = useApiMutation('POST /ops/registrations/{id}/reject');

  async function acceptRegistration(): Promise<void> {
    const { state } = await accept.mutateAsync({ params: { id } });
    showSnackbar(
      state === 'accepted'
        ? 'Registration accepted'
        : 'Rejected as a duplicate: this client already has a lead',
    );
  }

  return (
    <Stack direction="row" sx={{ gap: 1 }}>
      <ActionButton label="Accept" run={acceptRegistration} />
      <FormDialogButton
        label="Reject"
        title="Reject as a duplicate"
        successMessage="Registration rejected"
        button={{ color: 'error', variant: 'text' }}
        schema={z.object({})}
        defaults={{}}
        send={() => reject.mutateAsync({ params: { id } })}
      >
        {() => (
          <Typography variant="body2">
            Reject only if {project.developer} already has {buyer_name} as a client for {project.name}. The
            agent is told.
          </Typography>
        )}
      </FormDialogButton>
    </Stack>
  );
}

function Outcome({ state, lead_id, valid_until }: StaffRegistration): ReactElement {
  if (!lead_id || !valid_until) return <Pill {...REGISTRATION_STATUS[state]} />;
  return (
    <Link component={RouterLink} to={`/leads/${lead_id}`}>
      Lead, valid until {formatIstDate(valid_until)}
    </Link>
  );
}

export function RegistrationsPage(): ReactElement {
  const [state, setState] = useView(REGISTRATION_STATUS);
  const [q] = useSearch();
  const input = { query: q ? { q } : { state } };
  const pages = useApiList('GET /ops/registrations', input);
  return (
    <Page
      title="Own clients"
      actions={<DownloadButton route="GET /ops/downloads/registrations" input={input} />}
    >
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <SearchBox label="Client, agent or project" />
        {!q && <ViewToggle views={REGISTRATION_STATUS} view={state} onChange={setState} />}
      </Stack>
      <PagedTable
        label="Registrations"
        pages={pages}
        empty={
          q
            ? 'No registration matches.'
            : 'No registration is in this list. Agents register their own clients in the app.'
        }
        columns={{
          Client: ({ buyer_name, rejected_before_at: at }) => (
            <TwoLineCell
              first={buyer_name}
              second={
                at && (
                  <Typography variant="inherit" component="strong" color="error">
                    Staff rejected this client for this project on {formatIstDate(at)}
                  </Typography>
                )
              }
            />
          ),
          Phone: ({ buyer_phone }) => buyer_phone,
          Project: ({ project }) => `${project.name}, ${project.developer}`,
          Agent: ({ agent_name }) => agent_name,
          Submitted: ({ created_at }) => formatIstDate(created_at),
          'Expected visit': ({ expected_visit }) => formatIstDate(expected_visit),
          Decision: (row) => (row.state === 'pending' ? <Decision {...row} /> : <Outcome {...row} />),
        }}
      />
    </Page>
  );
}
