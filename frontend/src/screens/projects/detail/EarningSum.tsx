import { AGENT_SHARE_PCT, computeCommission, rupees, toBasisPoints } from '@rel/domain/rules/money';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OneOf } from '../../../components/common/Choice';
import { Line } from '../../../components/common/Line';
import { Panel } from '../../../components/common/Panel';
import { Words } from '../../../components/common/Words';
import { usePalette } from '../../../hooks/usePalette';
import type { KnownProject } from '../../../hooks/useProject';
import { RADIUS, SPACE } from '../../../styles/theme';
import { PriceField } from '../parts/PriceField';
import { readPrice, type TypedPrice } from '../parts/typedPrice';
import { pricesInWords, unitsOnSale } from '../wording';

function Term({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Line spread style={styles.term}>
      <Words tone="neutral" style={styles.label}>
        {label}
      </Words>
      <Words variant="titleSmall">{value}</Words>
    </Line>
  );
}

/** The estimate as a sum that can be checked, for a configuration's midpoint or for any price. */
export function EarningSum({ project }: { project: KnownProject }): ReactElement | null {
  const { successTint } = usePalette();
  const [type, setType] = useState<string>();
  const [typed, setTyped] = useState<TypedPrice>({ text: '', unit: 'Lakh' });
  const unit = project.configurations.find((one) => one.type === type) ?? unitsOnSale(project)[0];
  if (!unit) return null;
  const { amount, error } = readPrice(typed);
  const estimating = amount === undefined && !error;
  const sum = estimating
    ? {
        basis: `Midpoint of ${pricesInWords(unit)}`,
        price: Math.round((unit.price_min + unit.price_max) / 2),
        earning: unit.est_earning,
        note: 'An estimate to the nearest ₹100, before tax. The booked price decides what you are paid.',
      }
    : {
        basis: 'Unit price',
        price: amount ?? 0,
        earning: computeCommission(amount ?? 0, toBasisPoints(project.commission_pct)),
        note: "To the nearest rupee and before tax, at today's commission.",
      };
  return (
    <Panel title="Your earning" icon="calculator-variant-outline">
      <OneOf
        label="Earning on"
        options={project.configurations.map((one) => one.type)}
        value={estimating ? unit.type : null}
        onChange={(chosen) => {
          setType(chosen);
          setTyped({ ...typed, text: '' });
        }}
      />
      <View role="group" aria-label="The sum" style={styles.sum}>
        <Term label={sum.basis} value={error ? '—' : rupees(sum.price)} />
        <Term label="Project's commission" value={`× ${project.commission_pct}%`} />
        <Term label="Your share" value={`× ${AGENT_SHARE_PCT}%`} />
        <Line spread wrap aria-live="polite" style={[styles.result, { backgroundColor: successTint }]}>
          <Words variant="titleSmall">You earn</Words>
          <Words variant="headlineSmall" bold tone="success">
            {error ? '—' : rupees(sum.earning)}
          </Words>
        </Line>
      </View>
      <Words variant="bodySmall" tone="neutral">
        {sum.note}
      </Words>
      <PriceField label="Any unit price" value={typed} error={error} onChange={setTyped} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  sum: { gap: SPACE.sm },
  term: { alignItems: 'flex-start' },
  label: { flex: 1 },
  result: { borderRadius: RADIUS.field, paddingHorizontal: 12, paddingVertical: SPACE.sm },
});
