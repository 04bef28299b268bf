import { useSubmission } from '@rel/domain/client/forms';
import { leadRoutes } from '@rel/domain/api/leads';
import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import type { ReactElement } from 'react';
import { ErrorCard } from '../../../components/common/Callout';
import { ControlledField } from '../../../components/common/ControlledField';
import { Dialog } from '../../../components/common/Dialog';
import { useApiMutation } from '../../../hooks/useApi';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ActionProps } from './ActionButton';

const RENAME = 'PUT /leads/{id}/name';

export function NameDialog({ lead, onClose }: ActionProps): ReactElement {
  const rename = useApiMutation(RENAME);
  const form = useSchemaForm(leadRoutes[RENAME].body, { first_name: lead.buyer.first_name });
  const { submit, busy, failure } = useSubmission(form, (body) =>
    rename.mutateAsync({ params: { id: lead.id }, body }).then(onClose),
  );
  return (
    <Dialog
      title="Client's name"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit, busy, needsNetwork: true }}
    >
      <ControlledField
        control={form.control}
        name="first_name"
        label="Name"
        hint="The name that they go by"
        warning={hiddenPhonesWarning(form.watch('first_name'))}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ErrorCard failure={failure} />
    </Dialog>
  );
}
