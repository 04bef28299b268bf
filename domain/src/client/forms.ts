import { useEffect, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Failure } from '../failure';

export interface Submission {
  submit(): void;
  busy: boolean;
  /** Why the last try failed, unless that is shown beside a field. */
  failure: Failure | null;
}

/** Validates, sends once at a time, and puts the server's objections beside their fields. */
export function useSubmission<Typed extends FieldValues, Valid>(
  form: UseFormReturn<Typed, unknown, Valid>,
  send: (values: Valid) => Promise<unknown>,
): Submission {
  const [failure, setFailure] = useState<Failure | null>(null);
  const [sending] = useState({ now: false });
  const handle = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const placed = error.details.filter(({ field }) => form.getValues(field as Path<Typed>) !== undefined);
      for (const { field, message } of placed) form.setError(field as Path<Typed>, { message });
      if (!placed.length || placed.length < error.details.length) setFailure(error);
    }
  });
  function submit(): void {
    if (sending.now) return;
    sending.now = true;
    setFailure(null);
    void handle().finally(() => (sending.now = false));
  }
  return { submit, busy: form.formState.isSubmitting, failure };
}

/** A value that follows `value` once it has stood still, such as a search that is being typed. */
export function useDebounced<Value>(value: Value, quietMs = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), quietMs);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
}
