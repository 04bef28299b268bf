import { Stack, Typography } from '@mui/material';
import { newStaffMember, staffChange, type StaffMember } from '@rel/domain/api/staff';
import { formatIstDate } from '@rel/domain/rules/ist';
import { DEFAULT_ROLES, listRoles } from '@rel/domain/rules/roles';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { useApiMutation, useApiList } from '../../hooks/useApi';
import { RoleFields } from './RoleFields';

function AddMember(): ReactElement {
  const add = useApiMutation('POST /ops/staff');
  return (
    <FormDialogButton
      label="Add staff member"
      successMessage="Added. They can now sign in with this phone"
      button={{ variant: 'contained' }}
      schema={newStaffMember}
      defaults={{ name: '', phone: '', admin: false, roles: DEFAULT_ROLES }}
      send={(body) => add.mutateAsync({ body })}
    >
      {(control) => (
        <>
          <Field control={control} name="name" label="Name" autoFocus />
          <Field control={control} name="phone" label="Mobile number" type="tel" />
          <RoleFields control={control} />
        </>
      )}
    </FormDialogButton>
  );
}

function MemberActions({ member }: { member: StaffMember }): ReactElement {
  const { id, name } = member;
  const edit = useApiMutation('PUT /ops/staff/{id}');
  const remove = useApiMutation('DELETE /ops/staff/{id}');
  return (
    <Stack direction="row" sx={{ gap: 1 }}>
      <EditDialogButton
        title={`Edit ${name}`}
        successMessage="Saved"
        schema={staffChange}
        record={member}
        toInput={(record) => ({ name: record.name, admin: record.admin, roles: record.roles })}
        send={(body) => edit.mutateAsync({ params: { id }, body })}
      >
        {(control) => (
          <>
            <Field control={control} name="name" label="Name" />
            <RoleFields control={control} />
          </>
        )}
      </EditDialogButton>
      <FormDialogButton
        label="Remove"
        title={`Remove ${name}`}
        successMessage="Removed"
        button={{ color: 'error', variant: 'text' }}
        schema={z.object({})}
        defaults={{}}
        send={() => remove.mutateAsync({ params: { id } })}
      >
        {() => (
          <Typography variant="body2">
            They are signed out at once. What they did stays in the log.
          </Typography>
        )}
      </FormDialogButton>
    </Stack>
  );
}

export function StaffPage(): ReactElement {
  return (
    <Page title="Staff" actions={<AddMember />}>
      <PagedTable
        label="Staff"
        pages={useApiList('GET /ops/staff')}
        empty="Nobody is on the staff list."
        columns={{
          Name: ({ name }) => name,
          Phone: ({ phone }) => phone,
          Roles: ({ admin, roles }) =>
            [admin && 'Admin', listRoles(roles)].filter(Boolean).join(', ') || 'None',
          Added: ({ created_at }) => formatIstDate(created_at),
          Actions: (member) => <MemberActions member={member} />,
        }}
      />
    </Page>
  );
}
