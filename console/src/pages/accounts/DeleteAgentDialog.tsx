import { Typography } from '@mui/material';
import { useSubmission } from '@rel/domain/client/forms';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { CheckboxField } from '../../components/CheckboxField';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSnackbar } from '../../services/snackbar';

const deletionForm = z.object({ forfeit: z.boolean() });

export function DeleteAgentDialog({ agent, onClose }: { agent: RosterAgent; onClose(): void }): ReactElement {
  const remove = useApiMutation('DELETE /ops/agents/{id}');
  const form = useSchemaForm(deletionForm, { forfeit: false });
  const submission = useSubmission(form, async ({ forfeit }) => {
    await remove.mutateAsync({ params: { id: agent.id }, query: { forfeit: `${forfeit}` } });
    showSnackbar('Account deleted');
    onClose();
  });
  const { isDirty } = form.formState;
  return (
    <FormDialog
      title={`Delete ${agent.name}'s account?`}
      submitLabel="Delete account"
      submitColor="error"
      submission={submission}
      dirty={isDirty}
      onClose={onClose}
    >
      <Typography variant="body2">
        Do this only at the agent's request. Their name, phone number, PAN, bank details and locations are
        erased, and this cannot be undone. Invoices are kept for tax records without their details.
      </Typography>
      {(isDirty || submission.failure?.code === 'FORFEIT_NEEDED') && (
        <CheckboxField
          control={form.control}
          name="forfeit"
          label="The agent agrees to give up the commission that is not yet invoiced"
        />
      )}
    </FormDialog>
  );
}
