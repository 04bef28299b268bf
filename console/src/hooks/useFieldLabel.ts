import type { FieldChange } from '@rel/domain/client/formMerge';
import { Failure } from '@rel/domain/failure';
import { useEffect } from 'react';

interface FieldLabel {
  label: string;
  /** The value as the field shows it. */
  format?(value: unknown): string;
}

/** Each form's fields, by the form's `control`. */
const labelsByForm = new WeakMap<object, Map<string, FieldLabel>>();

const labelsOnScreen = new Map<string, string>();

const withoutIndexes = (name: string): string => name.replace(/\.\d+/g, '');

/** Records what a field is called on screen, so that errors and a colleague's changes use the same words. */
export function useFieldLabel(control: object, name: string, label: FieldLabel): void {
  useEffect(() => {
    const labels = labelsByForm.get(control) ?? new Map<string, FieldLabel>();
    labelsByForm.set(control, labels.set(withoutIndexes(name), label));
    labelsOnScreen.set(withoutIndexes(name), label.label.replace(' (optional)', ''));
    return () => void labelsOnScreen.delete(withoutIndexes(name));
  });
}

function labelOf(field: string): string {
  const name = withoutIndexes(field);
  const words = name.replace(/^.*\.|_id$/g, '').replaceAll('_', ' ');
  return labelsOnScreen.get(name) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** An error's message, with the form's labels where the server gave its own names for the fields. */
export function describeFailure(failure: Error): string {
  if (!(failure instanceof Failure)) return failure.message;
  return failure.details.reduce(
    (text, { field, message }) => text.replace(`${field}: ${message}`, () => `${labelOf(field)}: ${message}`),
    failure.message,
  );
}

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'ticked' : 'not ticked';
  const text = [value].flat().join(', ').replaceAll('\n', ', ');
  return text ? `“${text}”` : 'empty';
}

/** Such as "2 BHK, Min price: was “80,00,000”, now “85,00,000”". */
export function describeChange(control: object, { field, item, from, to }: FieldChange): string {
  if (from === undefined) return `${item}: added`;
  if (to === undefined) return `${item}: removed`;
  // A change with no field of its own is to the order of a list.
  const { label, format } = labelsByForm.get(control)?.get(field) ?? { label: 'Order' };
  const [before, after] = [from, to].map((value) => formatValue(format ? format(value) : value));
  return `${item ? `${item}, ` : ''}${label.replace(' (optional)', '')}: ${before === after ? 'replaced' : `was ${before}, now ${after}`}`;
}
