import { AGENT_SHARE_PCT, computeCommission, rupees, toBasisPoints } from '@rel/domain/rules/money';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { RadioChips } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { RADIUS, SPACE } from '../../../styles/theme';
import { formatPrices, unitsOnSale } from '../format';
import { PriceField } from '../parts/PriceField';
import { readPrice, type TypedPrice } from '../parts/typedPrice';

function Term({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row spread style={styles.term}>
      <Text tone="neutral" style={styles.label}>
        {label}
      </Text>
      <Text variant="titleSmall">{value}</Text>
    </Row>
  );
}

/** The estimate as a sum that can be checked, for a configuration's midpoint or for any price. */
export function EarningCalculator({ project }: { project: CachedProject }): ReactElement | null {
  const { successTint } = usePalette();
  const [type, setType] = useState<string>();
  const [typed, setTyped] = useState<TypedPrice>({ text: '', unit: 'Lakh' });
  const unit = project.configurations.find((one) => one.type === type) ?? unitsOnSale(project)[0];
  if (!unit) return null;
  const { amount, error } = readPrice(typed);
  const estimating = amount === undefined && !error;
  const sum = estimating
    ? {
        basis: `Midpoint of ${formatPrices(unit)}`,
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
    <Card title="Your earning" icon="calculator-variant-outline">
      <RadioChips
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
        <Row spread wrap aria-live="polite" style={[styles.result, { backgroundColor: successTint }]}>
          <Text variant="titleSmall">You earn</Text>
          <Text variant="headlineSmall" bold tone="success">
            {error ? '—' : rupees(sum.earning)}
          </Text>
        </Row>
      </View>
      <Text variant="bodySmall" tone="neutral">
        {sum.note}
      </Text>
      <PriceField label="Any unit price" value={typed} error={error} onChange={setTyped} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sum: { gap: SPACE.sm },
  term: { alignItems: 'flex-start' },
  label: { flex: 1 },
  result: { borderRadius: RADIUS.field, paddingHorizontal: 12, paddingVertical: SPACE.sm },
});
