import type { StageMove } from '@rel/domain/api/leads';
import { useSubmission } from '@rel/domain/client/forms';
import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import { parseRupees, rupees, rupeesShort } from '@rel/domain/rules/money';
import { type Lead, typedHomePrice } from '@rel/domain/schemas/lead';
import { lostReason } from '@rel/domain/schemas/leadWork';
import { LEAD_STATUS, type LeadStage, NEXT_STAGES } from '@rel/domain/rules/stages';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Button } from '../../components/common/Button';
import { ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { ControlledField } from '../../components/common/ControlledField';
import { Dialog } from '../../components/common/Dialog';
import { Text } from '../../components/common/Text';
import { useApiMutation } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSnackbar } from '../../stores/snackbar';

type Details = z.ZodType<Omit<StageMove, 'stage'>, { unit_value?: string; reason?: string }>;

const DETAILS: Partial<Record<LeadStage, Details>> = {
  booked: z.object({ unit_value: typedHomePrice }),
  lost: z.object({ reason: lostReason }),
};

const markAs = (stage: LeadStage): string => `Mark ${LEAD_STATUS[stage].label.toLowerCase()}`;

function StageDialog({
  id,
  stage,
  onClose,
}: {
  id: string;
  stage: LeadStage;
  onClose(): void;
}): ReactElement {
  const move = useApiMutation('POST /leads/{id}/stage');
  const form = useSchemaForm(DETAILS[stage] ?? z.object({}), { unit_value: '', reason: '' });
  const { submit, busy, failure } = useSubmission(form, async (details) => {
    await move.mutateAsync({ params: { id }, body: { ...details, stage } });
    showSnackbar(`Moved to ${LEAD_STATUS[stage].label}`);
    onClose();
  });
  const value = parseRupees(form.watch('unit_value') ?? '');
  return (
    <Dialog
      title={`${markAs(stage)}?`}
      onClose={onClose}
      confirm={{ label: 'Confirm', onPress: submit, busy, needsNetwork: true }}
    >
      <Text>A lead cannot go back to an earlier stage.</Text>
      {stage === 'booked' && (
        <ControlledField
          control={form.control}
          name="unit_value"
          label="Unit value"
          hint={value ? `${rupees(value)} (${rupeesShort(value)})` : 'Such as 85 L or 1.25 Cr'}
        />
      )}
      {stage === 'lost' && (
        <ControlledField
          control={form.control}
          name="reason"
          label="Reason"
          multiline
          warning={hiddenPhonesWarning(form.watch('reason') ?? '')}
        />
      )}
      <ErrorCard failure={failure} />
    </Dialog>
  );
}

export function StageCard({ lead }: { lead: Lead }): ReactElement {
  const [chosen, setChosen] = useState<LeadStage>();
  return (
    <Card title="Stage" icon="flag-outline">
      {NEXT_STAGES[lead.stage].map((stage) => (
        <Button
          key={stage}
          mode={stage === 'lost' ? 'text' : 'contained-tonal'}
          label={markAs(stage)}
          onPress={() => setChosen(stage)}
        />
      ))}
      {chosen && <StageDialog id={lead.id} stage={chosen} onClose={() => setChosen(undefined)} />}
    </Card>
  );
}
