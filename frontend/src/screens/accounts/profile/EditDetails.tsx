import { useSubmission } from '@rel/domain/client/forms';
import { type Agent, onboardingSchema } from '@rel/domain/schemas/agent';
import type { ReactElement } from 'react';
import { AreasPicker } from '../../../components/AreasPicker';
import { ErrorCard } from '../../../components/common/Callout';
import { ControlledField } from '../../../components/common/ControlledField';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { useSaveProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSnackbar } from '../../../stores/snackbar';

const details = onboardingSchema.pick({ name: true, agency_name: true, areas: true });

export function EditDetails({ me, onClose }: { me: Agent; onClose(): void }): ReactElement {
  const form = useSchemaForm(details, { name: me.name, agency_name: me.agency_name ?? '', areas: me.areas });
  const save = useSaveProfile();
  const { submit, busy, failure } = useSubmission(form, async ({ agency_name, ...body }) => {
    await save(me.agency_id ? body : { ...body, agency_name });
    showSnackbar('Details saved');
    onClose();
  });
  return (
    <Dialog
      title="Edit details"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit, busy, needsNetwork: true }}
    >
      <ErrorCard failure={failure} />
      <ControlledField
        control={form.control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <ControlledField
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
      <Text tone="neutral">Preferred areas</Text>
      <AreasPicker
        city={me.city}
        value={form.watch('areas')}
        onChange={(areas) => form.setValue('areas', areas)}
      />
    </Dialog>
  );
}
