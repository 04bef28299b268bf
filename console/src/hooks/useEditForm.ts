import { listChanges, mergeValues, sameValues } from '@rel/domain/client/formMerge';
import { type Submission, useSubmission } from '@rel/domain/client/forms';
import { Failure } from '@rel/domain/failure';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeChange } from './useFieldLabel';
import { useSchemaForm } from './useSchemaForm';

export interface Versioned {
  version: number;
}

export interface EditFormOptions<Entity, Input, Output> {
  schema: z.ZodType<Output, Input>;
  /** The record as an active query has it now. */
  record: Entity;
  toInput(record: NoInfer<Entity>): NoInfer<Input>;
  /** `base` is the record that the values were typed over, and `body.version` is its version. */
  send(body: NoInfer<Output> & Versioned, base: NoInfer<Entity>): Promise<unknown>;
}

interface EditForm<Entity, Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submission: Submission;
  /** What a colleague changed, if that stopped the last save. */
  conflicts: string[];
  /** Discards what was typed and starts again from `record`. */
  resetTo(record: Entity): void;
}

/** STALE is a 409, but an outdated value can be refused before that, such as a video that was replaced. */
const mayBeStale = (error: unknown): boolean => error instanceof Failure && [400, 409].includes(error.status);

/**
 * A form that cannot undo a colleague's change. It follows its record until something is typed, and from
 * then on saves against that version. If the record has moved on, it merges the changes in and lists them.
 */
export function useEditForm<Entity extends Versioned, Input extends FieldValues, Output extends FieldValues>({
  schema,
  record,
  toInput,
  send,
}: EditFormOptions<Entity, Input, Output>): EditForm<Entity, Input, Output> {
  const queryClient = useQueryClient();
  const form = useSchemaForm(schema, toInput(record) as DefaultValues<Input>);
  const [conflicts, setConflicts] = useState<string[]>([]);
  const base = useRef(record);
  const latest = useRef(record);

  function resetTo(next: Entity): void {
    base.current = next;
    form.reset(toInput(next));
  }

  useLayoutEffect(() => {
    latest.current = record;
    const original = toInput(base.current);
    if (record.version <= base.current.version || !sameValues(form.getValues(), original)) return;
    // A reset can move the focus, so a change to another part of the record skips it.
    if (sameValues(toInput(record), original)) base.current = record;
    else resetTo(record);
  });

  async function refetchRecord(): Promise<Entity> {
    await queryClient.refetchQueries({ type: 'active' });
    // React Query hands new data to components in the next task.
    await new Promise((resolve) => setTimeout(resolve));
    return latest.current;
  }

  async function save(values: Output, sent: Entity): Promise<void> {
    try {
      await send({ ...values, version: sent.version }, sent);
    } catch (error) {
      const current = mayBeStale(error) ? await refetchRecord() : sent;
      if (current.version <= sent.version) throw error;
      const changes = listChanges(toInput(sent), toInput(current));
      if (!changes.length) return save(values, current);
      const merged = mergeValues(toInput(base.current), form.getValues(), toInput(current));
      resetTo(current);
      form.reset(merged, { keepDefaultValues: true });
      setConflicts(changes.map((change) => describeChange(form.control, change)));
    }
  }

  const submission = useSubmission(form, (values) => {
    setConflicts([]);
    return save(values, base.current);
  });
  return { form, submission, conflicts, resetTo };
}
