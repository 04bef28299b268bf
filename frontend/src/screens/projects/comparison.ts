import { millis, formatIstMonth } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { SCORE_FACTORS } from '@rel/domain/rules/projects';
import type { CachedProject, CachedUnit } from '../../hooks/useProject';
import { earningLabel, isSoldOut, formatPrices, spanOf, squareFeet } from './format';

/** `rank` is higher for the better value, and absent where nothing can be ranked. */
interface Value {
  text: string;
  rank?: number;
}

export interface ComparedRow {
  label: string;
  cells: { text: string; best: boolean }[];
}

const NOTHING: Value = { text: '—' };
const SOLD_OUT: Value = { text: 'Sold out' };

function row(label: string, values: Value[]): ComparedRow {
  const ranks = values.flatMap(({ rank }) => rank ?? []);
  const top = Math.max(...ranks);
  const differs = ranks.some((rank) => rank < top);
  return { label, cells: values.map(({ text, rank }) => ({ text, best: differs && rank === top })) };
}

function unitRows(projects: CachedProject[], type: string): ComparedRow[] {
  const units = projects.map(({ configurations }) => configurations.find((unit) => unit.type === type));
  const each = (value: (unit: CachedUnit) => Value, ifSoldOut = NOTHING): Value[] =>
    units.map((unit) => (!unit ? NOTHING : unit.sold_out ? ifSoldOut : value(unit)));
  return [
    row(
      'Price',
      each((unit) => ({ text: formatPrices(unit), rank: -unit.price_min }), SOLD_OUT),
    ),
    row(
      'Carpet area',
      each(({ carpet_sqft }) => ({ text: squareFeet(carpet_sqft), rank: carpet_sqft })),
    ),
    row(
      'Price per sq ft',
      each(({ price_per_sqft }) => ({ text: rupees(price_per_sqft), rank: -price_per_sqft })),
    ),
    row(
      'You earn',
      each(({ est_earning }) => ({ text: rupees(est_earning), rank: est_earning })),
    ),
  ];
}

/** The comparison's sections, with the best value of each row marked unless all are equal. */
export function compare(projects: CachedProject[]): { title: string; rows: ComparedRow[] }[] {
  const across = (label: string, value: (project: CachedProject) => Value): ComparedRow =>
    row(label, projects.map(value));
  const onSale =
    (value: (span: ReturnType<typeof spanOf>) => Value) =>
    (project: CachedProject): Value =>
      isSoldOut(project) ? SOLD_OUT : value(spanOf(project));
  const types = [
    ...new Set(projects.flatMap(({ configurations }) => configurations.map(({ type }) => type))),
  ];
  const factors = SCORE_FACTORS.map(({ key, label }) =>
    across(label, ({ score_factors: marks }) =>
      marks ? { text: String(marks[key]), rank: marks[key] } : NOTHING,
    ),
  );
  return [
    {
      title: 'At a glance',
      rows: [
        across('Score', ({ score }) => ({ text: String(score), rank: score })),
        across(
          'Price',
          onSale((span) => ({ text: formatPrices(span), rank: -span.price_min })),
        ),
        across(
          'You earn',
          onSale((span) => ({ text: earningLabel(span), rank: span.earning_max })),
        ),
        across('Commission', ({ commission_pct }) => ({ text: `${commission_pct}%`, rank: commission_pct })),
        across('Possession', ({ possession }) => ({
          text: formatIstMonth(possession),
          rank: -millis(possession.slice(0, 7)),
        })),
        across('Locality', ({ locality }) => ({ text: locality })),
        across('Developer', ({ developer }) => ({ text: developer })),
        across('RERA', ({ verified }) => ({ text: verified ? 'Verified' : 'Not verified' })),
      ],
    },
    ...types.sort().map((type) => ({ title: type, rows: unitRows(projects, type) })),
    ...(projects.some(({ score_factors }) => score_factors)
      ? [{ title: 'Score factors', rows: factors }]
      : []),
  ];
}
