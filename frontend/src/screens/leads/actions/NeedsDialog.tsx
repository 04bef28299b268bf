import { useSubmission } from '@rel/domain/client/forms';
import { groupDigits } from '@rel/domain/rules/money';
import { configurationType } from '@rel/domain/schemas/fields';
import { typedHomePrice } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { ErrorCard } from '../../../components/common/Callout';
import { RadioChips } from '../../../components/common/Chip';
import { ControlledField } from '../../../components/common/ControlledField';
import { Dialog } from '../../../components/common/Dialog';
import { QueryView } from '../../../components/common/QueryView';
import { Skeleton } from '../../../components/common/Skeleton';
import { HelperText } from '../../../components/common/TextField';
import { useApiMutation } from '../../../hooks/useApi';
import { useProject } from '../../../hooks/useProject';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ActionProps } from './ActionButton';

const needsForm = z.object({ budget_max: typedHomePrice, config_wanted: configurationType });

export function NeedsDialog({ lead, onClose }: ActionProps): ReactElement {
  const { budget_max, config_wanted } = lead.buyer;
  const project = useProject(lead.project_id);
  const save = useApiMutation('PUT /leads/{id}/needs');
  const form = useSchemaForm(needsForm, {
    budget_max: budget_max ? groupDigits(budget_max) : '',
    config_wanted: config_wanted ?? '',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'config_wanted' });
  const { submit, busy, failure } = useSubmission(form, (body) =>
    save.mutateAsync({ params: { id: lead.id }, body }).then(onClose),
  );
  return (
    <Dialog
      title="Client's needs"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit, busy, needsNetwork: true }}
    >
      <ControlledField
        control={form.control}
        name="budget_max"
        label="Budget"
        hint="Such as 95 L or 1.2 Cr"
      />
      <QueryView query={project} skeleton={<Skeleton count={1} />}>
        {({ configurations }) => (
          <RadioChips
            label="Configuration"
            options={[...new Set(configurations.map(({ type }) => type))]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      </QueryView>
      <HelperText error={fieldState.error?.message} hint="The configuration sets the estimated earning." />
      <ErrorCard failure={failure} />
    </Dialog>
  );
}
