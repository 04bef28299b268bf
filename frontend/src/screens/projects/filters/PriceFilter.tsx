import { useDebounced } from '@rel/domain/client/forms';
import { CRORE, LAKH } from '@rel/domain/rules/money';
import { type ReactElement, useState } from 'react';
import { CheckboxChips } from '../../../components/common/Chip';
import { PriceField } from '../parts/PriceField';
import { readPrice, toTypedPrice, type TypedPrice } from '../parts/typedPrice';
import { type Budget, formatBudget, type CriteriaProps } from './criteria';

const STEPS = [undefined, 75 * LAKH, CRORE, 1.5 * CRORE, 2.5 * CRORE, undefined];
const BANDS = new Map(
  STEPS.slice(1).map((price_max, index) => {
    const band = { price_min: STEPS[index], price_max };
    return [formatBudget(band) ?? '', band];
  }),
);
/** Errors wait for a pause in typing, so the "8" of "85" shows none. */
const PAUSE_MS = 700;

type Typed = Record<'min' | 'max', TypedPrice>;

function toTyped({ price_min, price_max }: Budget): Typed {
  return { min: toTypedPrice(price_min), max: toTypedPrice(price_max) };
}

function readBudget(typed: Typed): { budget: Budget; min?: string; max?: string } {
  const [min, max] = [readPrice(typed.min), readPrice(typed.max)];
  const crossed = (min.amount ?? 0) > (max.amount ?? Infinity);
  return {
    budget: { price_min: min.amount, price_max: crossed ? undefined : max.amount },
    min: min.error,
    max: crossed ? 'This is below the minimum, so it is not applied' : max.error,
  };
}

export function PriceFilter({ criteria, onChange }: CriteriaProps): ReactElement {
  const [typed, setTyped] = useState(() => toTyped(criteria));
  const errors = readBudget(typed);
  const paused = useDebounced(typed, PAUSE_MS) === typed;

  function enter(next: Typed): void {
    setTyped(next);
    onChange(readBudget(next).budget);
  }

  const current = formatBudget(criteria) ?? '';
  return (
    <>
      <CheckboxChips
        label="Price bands"
        options={[...BANDS.keys()]}
        value={BANDS.has(current) ? [current] : []}
        onChange={(bands) => enter(toTyped(BANDS.get(bands.at(-1) ?? '') ?? {}))}
      />
      <PriceField
        label="Minimum"
        value={typed.min}
        error={paused ? errors.min : undefined}
        onChange={(min) => enter({ ...typed, min })}
      />
      <PriceField
        label="Maximum"
        value={typed.max}
        error={paused ? errors.max : undefined}
        onChange={(max) => enter({ ...typed, max })}
      />
    </>
  );
}
