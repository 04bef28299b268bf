import { useSubmission } from '@rel/domain/client/forms';
import { groupDigits } from '@rel/domain/rules/money';
import { configurationType } from '@rel/domain/schemas/fields';
import { type Lead, typedHomePrice } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Bones } from '../../components/common/Bones';
import { FailureCard } from '../../components/common/Callout';
import { OneOf } from '../../components/common/Choice';
import { Field } from '../../components/common/Field';
import { FieldNote } from '../../components/common/TextBox';
import { Loaded } from '../../components/common/Loaded';
import { Prompt } from '../../components/common/Prompt';
import { useApiMutation } from '../../hooks/useApi';
import { LEAD_ROUTES } from '../../hooks/useLeads';
import { useProject } from '../../hooks/useProject';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const needsForm = z.object({ budget_max: typedHomePrice, config_wanted: configurationType });

export function NeedsPrompt({ lead, onClose }: { lead: Lead; onClose(): void }): ReactElement {
  const { budget_max, config_wanted } = lead.buyer;
  const project = useProject(lead.project_id);
  const save = useApiMutation('PUT /leads/{id}/needs', [...LEAD_ROUTES]);
  const form = useSchemaForm(needsForm, {
    budget_max: budget_max ? groupDigits(budget_max) : '',
    config_wanted: config_wanted ?? '',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'config_wanted' });
  const { submit, busy, failure } = useSubmission(form, (body) =>
    save.mutateAsync({ params: { id: lead.id }, body }).then(onClose),
  );
  return (
    <Prompt
      title="Client's needs"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit, busy, needsNetwork: true }}
    >
      <Field control={form.control} name="budget_max" label="Budget" hint="Such as 95 L or 1.2 Cr" />
      <Loaded query={project} skeleton={<Bones count={1} />}>
        {({ configurations }) => (
          <OneOf
            label="Configuration"
            options={[...new Set(configurations.map(({ type }) => type))]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      </Loaded>
      <FieldNote error={fieldState.error?.message} hint="The configuration sets the estimated earning." />
      <FailureCard failure={failure} />
    </Prompt>
  );
}
