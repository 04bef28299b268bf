import { Stack } from '@mui/material';
import { type Agency, agencyDraft, type AgencyRequest } from '@rel/domain/api/accounts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { useApiMutation } from '../../hooks/useApi';

const choice = z.object({ id: z.string().min(1, 'Choose an agency') });

export function RequestActions({
  request,
  agencies,
}: {
  request: AgencyRequest;
  agencies: Agency[];
}): ReactElement {
  const { id: agent_id, name, agency_name } = request;
  const create = useApiMutation('POST /ops/agencies');
  const approve = useApiMutation('PUT /ops/agencies/{id}/members/{agent_id}');
  const decline = useApiMutation('DELETE /ops/agency-requests/{agent_id}');
  const sameName = agencies.find((agency) => agency.name.toLowerCase() === agency_name.toLowerCase());
  return (
    <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
      {agencies.length > 0 && (
        <FormDialogButton
          label="Add to agency"
          title={`${name} asked for ${agency_name}`}
          successMessage="Member added"
          schema={choice}
          defaults={{ id: sameName?.id ?? '' }}
          send={({ id }) => approve.mutateAsync({ params: { id, agent_id } })}
        >
          {(control) => (
            <Field
              control={control}
              name="id"
              label="Agency"
              options={agencies.map((agency) => ({ value: agency.id, label: agency.name }))}
              helperText="Its admin will see this agent's leads and payouts"
            />
          )}
        </FormDialogButton>
      )}
      <FormDialogButton
        label="Create agency"
        successMessage="Agency created"
        schema={agencyDraft}
        defaults={{ name: agency_name, admin_agent_id: agent_id }}
        send={(body) => create.mutateAsync({ body })}
      >
        {(control) => (
          <Field control={control} name="name" label="Agency name" helperText={`${name} becomes its admin`} />
        )}
      </FormDialogButton>
      <ActionButton
        label="Decline"
        color="error"
        successMessage="Request declined"
        run={() => decline.mutateAsync({ params: { agent_id } })}
      />
    </Stack>
  );
}
