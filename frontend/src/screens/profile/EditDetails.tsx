import { useSubmission } from '@rel/domain/client/forms';
import { type Agent, onboardingSchema } from '@rel/domain/schemas/agent';
import type { ReactElement } from 'react';
import { AreasPicker } from '../../components/AreasPicker';
import { FailureCard } from '../../components/common/Callout';
import { Field } from '../../components/common/Field';
import { Prompt } from '../../components/common/Prompt';
import { Words } from '../../components/common/Words';
import { useSaveProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { say } from '../../stores/snacks';

const details = onboardingSchema.pick({ name: true, agency_name: true, areas: true });

export function EditDetails({ me, onClose }: { me: Agent; onClose(): void }): ReactElement {
  const form = useSchemaForm(details, { name: me.name, agency_name: me.agency_name ?? '', areas: me.areas });
  const save = useSaveProfile();
  const { submit, busy, failure } = useSubmission(form, async ({ agency_name, ...body }) => {
    await save(me.agency_id ? body : { ...body, agency_name });
    say('Details saved');
    onClose();
  });
  return (
    <Prompt
      title="Edit details"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit, busy, needsNetwork: true }}
    >
      <FailureCard failure={failure} />
      <Field
        control={form.control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        control={form.control}
        name="agency_name"
        label="Agency name (optional)"
        disabled={Boolean(me.agency_id)}
        hint={
          me.agency_id
            ? 'To leave your agency, ask operations'
            : 'Once operations approves it, its admin sees your leads and payouts'
        }
      />
      <Words tone="neutral">Preferred areas</Words>
      <AreasPicker
        city={me.city}
        value={form.watch('areas')}
        onChange={(areas) => form.setValue('areas', areas)}
      />
    </Prompt>
  );
}
