import { Box } from '@mui/material';
import type { Reply } from '@rel/domain/api/contract';
import { platformSettingsSchema } from '@rel/domain/api/staff';
import { useSubmission } from '@rel/domain/client/forms';
import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSnackbar } from '../../services/snackbar';

const EMPTY_SETTINGS = { legal_name: '', address: '', gstin: '', regulator_agent_id: '' };

function SettingsForm({ settings }: Reply<'GET /ops/settings'>): ReactElement {
  const form = useSchemaForm(platformSettingsSchema, settings ?? EMPTY_SETTINGS);
  const { control } = form;
  const save = useApiMutation('PUT /ops/settings', ['GET /ops/settings']);
  const submission = useSubmission(form, async (body) => {
    form.reset(await save.mutateAsync({ body }));
    showSnackbar('Settings saved');
  });
  return (
    <Form submission={submission} submitLabel="Save">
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
