import { Typography } from '@mui/material';
import { type Agency, agencyDraft } from '@rel/domain/api/accounts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { EditDialogButton } from '../../components/EditDialog';
import { Pill } from '../../components/Pill';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { DataTable } from '../../components/DataTable';
import { Section } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApi';

const agencyForm = agencyDraft.extend({
  admin_agent_id: z.string().transform((chosen) => chosen || undefined),
});

export function AgencySection({ agency }: { agency: Agency }): ReactElement {
  const { id, name, admin_agent_id, members } = agency;
  const edit = useApiMutation('PATCH /ops/agencies/{id}');
  const remove = useApiMutation('DELETE /ops/agencies/{id}/members/{agent_id}');
  const actions = (
    <>
      {!admin_agent_id && <Pill label="No admin" tone="warning" />}
      <EditDialogButton
        title={`Edit ${name}`}
        successMessage="Agency saved"
        schema={agencyForm}
        record={agency}
        toInput={(record) => ({ name: record.name, admin_agent_id: record.admin_agent_id ?? '' })}
        send={(body) => edit.mutateAsync({ params: { id }, body })}
      >
        {(control) => (
          <>
            <Field control={control} name="name" label="Agency name" />
            <Field
              control={control}
              name="admin_agent_id"
              label="Admin"
              options={members.map((member) => ({ value: member.id, label: member.name }))}
            />
          </>
        )}
      </EditDialogButton>
    </>
  );
  return (
    <Section title={name} actions={actions}>
      <DataTable
        label={`Members of ${name}`}
        rows={members}
        empty="No members. Add one from a request."
        columns={{
          Member: (member) => member.name,
          Role: (member) => (member.id === admin_agent_id ? 'Admin' : 'Member'),
          Membership: (member) => (
            <FormDialogButton
              label="Remove"
              title={`Remove ${member.name} from ${name}?`}
              successMessage="Member removed"
              button={{ color: 'error' }}
              schema={z.object({})}
              defaults={{}}
              send={() => remove.mutateAsync({ params: { id, agent_id: member.id } })}
            >
              {() => (
                <Typography>
                  Their leads and payouts stop being shared. To come back, they must ask again.
                </Typography>
              )}
            </FormDialogButton>
          ),
        }}
      />
    </Section>
  );
}
