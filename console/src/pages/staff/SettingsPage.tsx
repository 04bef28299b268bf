import { Box } from '@mui/material';
import type { Reply } from '@rel/domain/api/contract';
import { platformSettingsSchema } from '@rel/domain/api/staff';
import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useEditForm } from '../../hooks/useEditForm';
import { showSnackbar } from '../../services/snackbar';

const EMPTY_SETTINGS = { legal_name: '', address: '', gstin: '', regulator_agent_id: '', version: 0 };

function SettingsForm({ settings }: Reply<'GET /ops/settings'>): ReactElement {
  const save = useApiMutation('PUT /ops/settings');
  const { form, submission, conflicts, resetTo } = useEditForm({
    schema: platformSettingsSchema,
    record: settings ?? EMPTY_SETTINGS,
    toInput: ({ legal_name, address, gstin, regulator_agent_id }) => ({
      legal_name,
      address,
      gstin,
      regulator_agent_id,
    }),
    async send(body): Promise<void> {
      resetTo(await save.mutateAsync({ body }));
      showSnackbar('Settings saved');
    },
  });
  const { control } = form;
  return (
    <Form submission={submission} conflicts={conflicts} submitLabel="Save">
      <Field
        control={control}
        name="legal_name"
        label="Legal name"
        helperText="Agents' invoices are made out to it"
      />
      <Field control={control} name="address" label="Address" multiline minRows={2} />
      <Field control={control} name="gstin" label="GST number" />
      <Field
        control={control}
        name="regulator_agent_id"
        label="RERA agent number"
        helperText="Agents work under it, and see it in their profile and on accepted registrations"
      />
    </Form>
  );
}

export function SettingsPage(): ReactElement {
  return (
    <Page title="Settings">
      <Box sx={{ maxWidth: 640 }}>
        <Section title="The platform">
          <QueryState query={useApiQuery('GET /ops/settings')}>
            {(reply) => <SettingsForm {...reply} />}
          </QueryState>
        </Section>
      </Box>
    </Page>
  );
}
