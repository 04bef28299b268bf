import { Typography } from '@mui/material';
import { formatIstDate } from '@rel/domain/rules/ist';
import { SCORE_FACTORS, type ScoreFactors, weightedScore } from '@rel/domain/rules/projects';
import type { StaffProject } from '@rel/domain/schemas/project';
import { typedProjectFields } from '@rel/domain/schemas/typedProject';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DescriptionList } from '../../components/DescriptionList';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { Section } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApi';

type Factor = keyof ScoreFactors;

const ratingForm = z.record(z.enum(SCORE_FACTORS.map(({ key }) => key)), typedProjectFields.score);

function toRatingInput({ score_factors }: StaffProject): Record<Factor, string> {
  const entries = SCORE_FACTORS.map(({ key }) => [key, String(score_factors?.[key] ?? '')]);
  return Object.fromEntries(entries) as Record<Factor, string>;
}

function FactorFields({
  control,
}: {
  control: Control<Record<Factor, string>, unknown, ScoreFactors>;
}): ReactElement {
  const factors = ratingForm.safeParse(useWatch({ control })).data;
  return (
    <>
      {SCORE_FACTORS.map(({ key, label, weight }) => (
        <Field key={key} control={control} name={key} label={`${label} (${weight} %)`} />
      ))}
      <Typography aria-live="polite">
        {factors ? `These give a score of ${weightedScore(factors)}.` : 'Rate each from 0 to 100.'}
      </Typography>
    </>
  );
}

export function RatingSection({ project }: { project: StaffProject }): ReactElement {
  const { id, score, score_factors: factors, rated_at } = project;
  const edit = useApiMutation('PATCH /ops/projects/{id}');
  const rate = (
    <EditDialogButton
      label="Rate"
      title="Rate the five factors"
      successMessage="Rating saved"
      schema={ratingForm}
      record={project}
      toInput={toRatingInput}
      send={({ version, ...score_factors }) =>
        edit.mutateAsync({ params: { id }, body: { score_factors, version } })
      }
    >
      {(control) => <FactorFields control={control} />}
    </EditDialogButton>
  );
  return (
    <Section title="Score" actions={rate}>
      <DescriptionList
        items={{
          Score: <strong>{score} of 100</strong>,
          ...Object.fromEntries(SCORE_FACTORS.map(({ key, label }) => [label, factors?.[key]])),
          Factors: factors ? null : 'Not rated, so agents see no breakdown',
          'Rated on': formatIstDate(rated_at),
        }}
      />
    </Section>
  );
}
