import { millis, formatIstMonth } from '@rel/domain/rules/ist';
import { groupDigits, rupees } from '@rel/domain/rules/money';
import { SCORE_FACTORS } from '@rel/domain/rules/projects';
import type { CachedProject, CachedUnit } from '../../hooks/useProject';
import { earningLabel, isSoldOut, formatPrices, type Span, spanOf, spanOfUnits, typesOf } from './format';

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

const [EARNING, COMMISSION] = ['You earn', 'Commission'];

const priceOf = (span: Span): Value => ({ text: formatPrices(span), rank: -span.price_min });
const earningOf = (span: Span): Value => ({ text: earningLabel(span), rank: span.earning_max });

function row(label: string, values: Value[]): ComparedRow {
  const ranks = values.flatMap(({ rank }) => rank ?? []);
  const top = Math.max(...ranks);
  const differs = ranks.some((rank) => rank < top);
  return { label, cells: values.map(({ text, rank }) => ({ text, best: differs && rank === top })) };
}

function rangeOf(values: number[], format: (value: number) => string): string {
  return [...new Set([Math.min(...values), Math.max(...values)])].map(format).join(' – ');
}

/** A project may sell several configurations of the type, so a cell covers all that are on sale. */
function unitRows(projects: CachedProject[], type: string): ComparedRow[] {
  const each = (value: (units: CachedUnit[]) => Value, ifSoldOut = NOTHING): Value[] =>
    projects.map(({ configurations }) => {
      const units = configurations.filter((unit) => unit.type === type);
      const onSale = units.filter(({ sold_out }) => !sold_out);
      return onSale.length ? value(onSale) : units.length ? ifSoldOut : NOTHING;
    });
  return [
    row(
      'Price',
      each((units) => priceOf(spanOfUnits(units)), SOLD_OUT),
    ),
    row(
      'Carpet area',
      each((units) => {
        const areas = units.map(({ carpet_sqft }) => carpet_sqft);
        return { text: `${rangeOf(areas, groupDigits)} sq ft`, rank: Math.max(...areas) };
      }),
    ),
    row(
      'Price per sq ft',
      each((units) => {
        const rates = units.map(({ price_per_sqft }) => price_per_sqft);
        return { text: rangeOf(rates, rupees), rank: -Math.min(...rates) };
      }),
    ),
    row(
      EARNING,
      each((units) => earningOf(spanOfUnits(units))),
    ),
  ];
}

/** The comparison's sections, with the best value of each row marked unless all are equal. */
export function compare(
  projects: CachedProject[],
  earningsHidden: boolean,
): { title: string; rows: ComparedRow[] }[] {
  const across = (label: string, value: (project: CachedProject) => Value): ComparedRow =>
    row(label, projects.map(value));
  const onSale =
    (value: (span: Span) => Value) =>
    (project: CachedProject): Value =>
      isSoldOut(project) ? SOLD_OUT : value(spanOf(project));
  const types = typesOf(projects.flatMap(({ configurations }) => configurations));
  const factors = SCORE_FACTORS.map(({ key, label }) =>
    across(label, ({ score_factors: marks }) =>
      marks ? { text: String(marks[key]), rank: marks[key] } : NOTHING,
    ),
  );
  const sections = [
    {
      title: 'At a glance',
      rows: [
        across('Score', ({ score }) => ({ text: String(score), rank: score })),
        across('Price', onSale(priceOf)),
        across(EARNING, onSale(earningOf)),
        across(COMMISSION, ({ commission_pct }) => ({ text: `${commission_pct}%`, rank: commission_pct })),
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
  const isShown = ({ label }: ComparedRow): boolean =>
    !earningsHidden || (label !== EARNING && label !== COMMISSION);
  return sections.map(({ title, rows }) => ({ title, rows: rows.filter(isShown) }));
}
