import { computeCostSheet, implausibleTerms } from '@rel/domain/rules/costSheet';
import { parseRupees } from '@rel/domain/rules/money';
import { type CostSheet, type CostTerms, costTermsSchema } from '@rel/domain/schemas/costSheet';
import { useState } from 'react';
import { useCatalogue } from '../../../hooks/useCatalogue';
import type { CachedProject } from '../../../hooks/useProject';
import { readPrice, toTypedPrice, type TypedPrice } from '../parts/typedPrice';

const USUAL_TERMS = { other_charges: 0, down_payment_pct: 20, loan_years: 20 };

export type TypedTerms = Record<Exclude<keyof CostTerms, 'price'>, string> & { price: TypedPrice };

export interface CostDraft {
  /** Of the configurations on sale. */
  labels: string[];
  chooseUnit(label: string): void;
  typed: TypedTerms;
  change(changes: Partial<TypedTerms>): void;
  errors: Partial<Record<keyof CostTerms, string>>;
  /** A term with an error is replaced here by its usual value. */
  sheet: CostSheet;
  valid: boolean;
}

const toNumber = (text: string): number => (/^\s*(\d+\.?\d*|\.\d+)\s*$/.test(text) ? Number(text) : NaN);

/** A cost sheet as it is being typed. Null while the city has no rates, or nothing is on sale. */
export function useCostDraft(project: CachedProject): CostDraft | null {
  const rates = useCatalogue().data?.costRates;
  const [label, setLabel] = useState<string>();
  const [edits, setEdits] = useState<Partial<TypedTerms>>({});
  const onSale = project.configurations.filter(({ sold_out }) => !sold_out);
  const unit = onSale.find((one) => one.label === label) ?? onSale[0];
  // A price belongs to its configuration, also when that sells out meanwhile.
  if (unit && unit.label !== label) {
    setLabel(unit.label);
    setEdits({ ...edits, price: undefined });
  }
  if (!rates || !unit) return null;

  const usual: CostTerms = { ...USUAL_TERMS, price: unit.price_min, loan_rate_pct: rates.loan_rate_pct };
  const typed: TypedTerms = {
    price: edits.price ?? toTypedPrice(usual.price),
    other_charges: edits.other_charges ?? '',
    down_payment_pct: edits.down_payment_pct ?? String(usual.down_payment_pct),
    loan_rate_pct: edits.loan_rate_pct ?? String(usual.loan_rate_pct),
    loan_years: edits.loan_years ?? String(usual.loan_years),
  };
  const price = readPrice(typed.price);
  const terms: CostTerms = {
    price: price.amount ?? NaN,
    other_charges: typed.other_charges.trim() ? (parseRupees(typed.other_charges) ?? NaN) : 0,
    down_payment_pct: toNumber(typed.down_payment_pct),
    loan_rate_pct: toNumber(typed.loan_rate_pct),
    loan_years: toNumber(typed.loan_years),
  };
  const errors: CostDraft['errors'] = {};
  if (!price.amount) errors.price = price.error ?? 'Enter a price';
  const slip = errors.price ? undefined : implausibleTerms(unit, terms);
  if (slip) errors[slip.field] = slip.message;
  for (const { path, message } of costTermsSchema.safeParse(terms).error?.issues ?? [])
    errors[path[0] as keyof CostTerms] ??= message;
  const faulty = Object.keys(errors) as (keyof CostTerms)[];
  for (const field of faulty) terms[field] = usual[field];

  return {
    labels: onSale.map((one) => one.label),
    chooseUnit(chosen): void {
      if (chosen !== unit.label) setEdits({ ...edits, price: undefined });
      setLabel(chosen);
    },
    typed,
    change: (changes) => setEdits({ ...edits, ...changes }),
    errors,
    sheet: computeCostSheet({ ...unit, completed: project.completed }, terms, rates),
    valid: !faulty.length,
  };
}
