import { Button, Stack, Typography } from '@mui/material';
import { type ModuleEntry, moduleEntry, type TrainingModule } from '@rel/domain/api/training';
import { TOPIC_NAMES, TOPICS } from '@rel/domain/rules/training';
import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray, Watch } from 'react-hook-form';
import { z } from 'zod';
import { FileButton } from '../../components/ActionButton';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { Section } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApi';
import { useFieldLabel } from '../../hooks/useFieldLabel';

const EMPTY_QUESTION = { q: '', options: '', answer: '' };

const toOptions = (lines = ''): string[] =>
  lines
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** Options are typed one to a line, so a problem with one of them is shown on the whole field. */
const optionLines = z
  .string()
  .transform(toOptions)
  .superRefine((options, context) => {
    const [issue] = moduleEntry.shape.quiz.element.shape.options.safeParse(options).error?.issues ?? [];
    const which = issue?.path.length ? `Option ${Number(issue.path[0]) + 1}: ` : '';
    if (issue) context.addIssue({ code: 'custom', message: which + issue.message });
  });

/** The answer is an option's number, counted from 1. */
const questionForm = z.object({
  q: z.string(),
  options: optionLines,
  answer: z
    .string()
    .min(1, 'Choose the right option')
    .transform((number) => Number(number) - 1),
});
const moduleForm = moduleEntry.extend({ quiz: z.array(questionForm).pipe(moduleEntry.shape.quiz) });

function ModuleFields({
  control,
}: {
  control: Control<z.input<typeof moduleForm>, unknown, ModuleEntry>;
}): ReactElement {
  const upload = useApiMutation('POST /ops/videos');
  const { field: video, fieldState } = useController({ control, name: 'video_id' });
  useFieldLabel(control, 'video_id', { label: 'Video', format: () => 'A video' });
  const quiz = useFieldArray({ control, name: 'quiz' });

  // Cleared during the upload, or saving meanwhile would silently keep the old video.
  async function replaceVideo(file: File): Promise<void> {
    let video_id = video.value;
    video.onChange('');
    try {
      ({ video_id } = await upload.mutateAsync({ file }));
    } finally {
      video.onChange(video_id);
    }
  }

  const hint = video.value ? 'Video attached' : 'An H.264 MP4 plays on every phone. At most 200 MB';
  return (
    <>
      <Field control={control} name="title" label="Title" />
      <Field
        control={control}
        name="topic"
        label="Topic"
        options={TOPICS.map((value) => ({ value, label: TOPIC_NAMES[value] }))}
      />
      <Stack direction="row" sx={{ gap: 2, alignItems: 'center' }}>
        <FileButton label="Upload video" accept="video/mp4,video/webm" run={replaceVideo} />
        <Typography variant="body2" color={fieldState.error ? 'error' : 'textSecondary'}>
          {upload.isPending ? 'Save once the upload ends' : (fieldState.error?.message ?? hint)}
        </Typography>
      </Stack>
      {quiz.fields.map(({ id }, index) => (
        <Section
          key={id}
          title={`Question ${index + 1}`}
          actions={quiz.fields.length > 1 && <Button onClick={() => quiz.remove(index)}>Remove</Button>}
        >
          <Field control={control} name={`quiz.${index}.q`} label="Question" />
          <Field
            control={control}
            name={`quiz.${index}.options`}
            label="Options, one to a line"
            multiline
            minRows={2}
          />
          <Watch
            control={control}
            name={`quiz.${index}.options`}
            render={(lines) => (
              <Field
                control={control}
                name={`quiz.${index}.answer`}
                label="Right option"
                options={toOptions(lines).map((label, at) => ({ value: String(at + 1), label }))}
              />
            )}
          />
        </Section>
      ))}
      <Button onClick={() => quiz.append(EMPTY_QUESTION)}>Add question</Button>
    </>
  );
}

function toModuleInput({ title, topic, video_id, quiz }: TrainingModule): z.input<typeof moduleForm> {
  const questions = quiz.map(({ q, options, answer }) => ({
    q,
    options: options.join('\n'),
    answer: String(answer + 1),
  }));
  return { title, topic, video_id, quiz: questions };
}

export function AddModuleButton(): ReactElement {
  const create = useApiMutation('POST /ops/training');
  return (
    <FormDialogButton
      label="Add module"
      title="Training module"
      submitLabel="Save"
      successMessage="Module saved"
      schema={moduleForm}
      defaults={{ title: '', topic: 'project', video_id: '', quiz: [EMPTY_QUESTION] }}
      send={(body) => create.mutateAsync({ body })}
    >
      {(control) => <ModuleFields control={control} />}
    </FormDialogButton>
  );
}

export function EditModuleButton({ module }: { module: TrainingModule }): ReactElement {
  const edit = useApiMutation('PUT /ops/training/{id}');
  return (
    <EditDialogButton
      title="Training module"
      successMessage="Module saved"
      schema={moduleForm}
      record={module}
      toInput={toModuleInput}
      send={(body) => edit.mutateAsync({ params: { id: module.id }, body })}
    >
      {(control) => <ModuleFields control={control} />}
    </EditDialogButton>
  );
}
