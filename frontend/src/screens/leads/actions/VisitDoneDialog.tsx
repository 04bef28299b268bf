import { visitCode } from '@rel/domain/api/leads';
import { useSubmission } from '@rel/domain/client/forms';
import { DUE_BEFORE_MINUTES, isVisitDue } from '@rel/domain/rules/visits';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Callout, ErrorCard } from '../../../components/common/Callout';
import { ControlledField } from '../../../components/common/ControlledField';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { useApiMutation, useApiQuery, useNow } from '../../../hooks/useApi';
import { useOwnPosition } from '../../../hooks/useOwnPosition';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServerConfig } from '../../../hooks/useServerConfig';
import { showSnackbar } from '../../../stores/snackbar';
import { blockTaps } from '../../../stores/tapShield';
import type { ActionProps } from './ActionButton';

const codeForm = z.object({ visit_code: visitCode });
const optionalCodeForm = z.object({
  visit_code: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(visitCode.optional()),
});
const noCodeForm = z.object({ visit_code: z.string().transform(() => undefined) });

function withoutCodeNote(lead: AgentLead, now: number): string {
  if (lead.code_required) return 'You added this visit, so without the code only operations can confirm it.';
  return isVisitDue(lead, now)
    ? 'Without the code it still counts, and operations sees it as unconfirmed.'
    : `Without the code, you can mark it from ${DUE_BEFORE_MINUTES} minutes before the visit.`;
}

function DemoCode({ id }: { id: string }): ReactElement | null {
  const enabled = useServerConfig()?.demo === true;
  const { data } = useApiQuery('GET /demo/leads/{id}/code', { params: { id } }, { enabled, staleTime: 0 });
  if (!data) return null;
  const text = `Demo: the buyer's code is ${data.code ?? 'in the terminal that runs it'}`;
  return <Callout tone="warning" icon="flask-outline" text={text} />;
}

export function VisitDoneDialog({ lead, onClose }: ActionProps): ReactElement {
  const now = useNow();
  const { position, updating } = useOwnPosition();
  const location = updating ? undefined : position;
  const move = useApiMutation('POST /leads/{id}/stage');
  const canTry = lead.code_tries_left > 0;
  const needsCode = lead.code_required || !isVisitDue(lead, now);
  const form = useSchemaForm<{ visit_code: string }, { visit_code?: string }>(
    canTry ? (needsCode ? codeForm : optionalCodeForm) : noCodeForm,
    { visit_code: '' },
  );
  const { submit, busy, failure } = useSubmission(form, async ({ visit_code }) => {
    // A double tap on a wrong code would use two tries.
    blockTaps();
    await move.mutateAsync({ params: { id: lead.id }, body: { stage: 'visit_done', visit_code, location } });
    showSnackbar(visit_code ? 'Visit done, and confirmed' : 'Visit done');
    onClose();
  });
  return (
    <Dialog
      title="Mark visit done?"
      onClose={onClose}
      confirm={{
        label: 'Confirm',
        onPress: submit,
        busy,
        needsNetwork: true,
        disabled: needsCode && !canTry,
      }}
    >
      {canTry ? (
        <>
          <ControlledField
            control={form.control}
            name="visit_code"
            label="Buyer's code"
            hint="Ask for the four digits in their SMS"
            inputMode="numeric"
            autoComplete="off"
          />
          <DemoCode id={lead.id} />
        </>
      ) : (
        <Callout tone="warning" icon="lock" text="Too many wrong codes were tried." />
      )}
      <ErrorCard failure={failure} />
      <Text tone="neutral">
        {withoutCodeNote(lead, now)}
        {location && ' Your distance from the site is recorded.'}
      </Text>
    </Dialog>
  );
}
