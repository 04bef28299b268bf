import { Box, Stack, Typography } from '@mui/material';
import type { Reply } from '@rel/domain/api/contract';
import { platformSettingsSchema } from '@rel/domain/api/staff';
import { BANK_FIELD_NAMES, BANK_FIELDS, DEFAULT_BANK_COLUMNS } from '@rel/domain/rules/bankFile';
import { DEFAULT_RETENTION_MONTHS } from '@rel/domain/rules/buyers';
import { groupDigits, parseRupees } from '@rel/domain/rules/money';
import { DEFAULT_TAX_RULE } from '@rel/domain/rules/withholding';
import { typed } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useEditForm } from '../../hooks/useEditForm';
import { showSnackbar } from '../../services/snackbar';

const EMPTY_SETTINGS = {
  legal_name: '',
  address: '',
  gstin: '',
  regulator_agent_id: '',
  operations_phone: '',
  ...DEFAULT_TAX_RULE,
  bank_columns: DEFAULT_BANK_COLUMNS,
  privacy_email: null,
  retention_months: DEFAULT_RETENTION_MONTHS,
  version: 0,
};
const COLUMN_CHOICES = BANK_FIELDS.map((value) => ({ value, label: BANK_FIELD_NAMES[value] }));

const readPercent = (input: string): number | null =>
  /^\s*\d+(\.\d+)?\s*%?\s*$/.test(input) ? parseFloat(input) : null;

const { shape } = platformSettingsSchema;
const settingsForm = platformSettingsSchema.extend({
  tax_pct: typed(readPercent, 'Enter a percentage, such as 2').pipe(shape.tax_pct),
  tax_threshold: typed(parseRupees, 'Enter whole rupees, or 0').pipe(shape.tax_threshold),
  privacy_email: z
    .string()
    .transform((email) => email.trim() || null)
    .pipe(shape.privacy_email),
  retention_months: z.string().transform(Number).pipe(shape.retention_months),
});

function SettingsForm({ settings }: Reply<'GET /ops/settings'>): ReactElement {
  const save = useApiMutation('PUT /ops/settings');
  const { form, submission, conflicts, resetTo } = useEditForm({
    schema: settingsForm,
    record: settings ?? EMPTY_SETTINGS,
    toInput: (saved) => ({
      legal_name: saved.legal_name,
      address: saved.address,
      gstin: saved.gstin,
      regulator_agent_id: saved.regulator_agent_id,
      operations_phone: saved.operations_phone,
      tax_pct: String(saved.tax_pct),
      tax_threshold: groupDigits(saved.tax_threshold),
      bank_columns: saved.bank_columns,
      privacy_email: saved.privacy_email ?? '',
      retention_months: String(saved.retention_months),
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
      <Field
        control={control}
        name="operations_phone"
        label="Operations' phone"
        type="tel"
        helperText="Buyers see it on their page, and agents under Help"
      />
      <Typography component="h3" variant="subtitle2">
        Privacy notice
      </Typography>
      <Field
        control={control}
        name="privacy_email"
        label="Privacy email"
        type="email"
        helperText="Where people write about their details"
      />
      <Field
        control={control}
        name="retention_months"
        label="Months that buyers are kept"
        helperText="A buyer is erased for good once nothing has happened for this long"
      />
      <Typography component="h3" variant="subtitle2">
        Tax withheld
      </Typography>
      <Field control={control} name="tax_pct" label="Rate (%)" />
      <Field
        control={control}
        name="tax_threshold"
        label="Threshold (₹)"
        helperText="Nothing is withheld while a PAN's total for the financial year is at most this"
      />
      <Typography component="h3" variant="subtitle2">
        Columns of the bank's bulk upload
      </Typography>
      {BANK_FIELDS.map((_, index) => (
        <Stack key={index} direction="row" sx={{ gap: 2 }}>
          <Field
            control={control}
            name={`bank_columns.${index}.field`}
            label={`Column ${index + 1}`}
            options={COLUMN_CHOICES}
          />
          <Field control={control} name={`bank_columns.${index}.heading`} label={`Heading ${index + 1}`} />
        </Stack>
      ))}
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
