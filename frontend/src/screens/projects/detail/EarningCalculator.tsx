import { AGENT_SHARE_PCT, computeCommission, rupees, toBasisPoints } from '@rel/domain/rules/money';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { RadioChips } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { RADIUS, SPACE } from '../../../styles/theme';
import { formatPrices } from '../format';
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
export function EarningCalculator({ project }: { project: CachedProject }): ReactElement {
  const { successTint } = usePalette();
  const [label, setLabel] = useState<string>();
  const [typed, setTyped] = useState<TypedPrice>({ text: '' });
  const onSale = project.configurations.filter(({ sold_out }) => !sold_out);
  const unit = onSale.find((one) => one.label === label) ?? onSale[0];
  if (!unit)
    return (
      <Card title="Your earning" icon="calculator-variant-outline">
        <Text tone="neutral">Everything here is sold out, so there is nothing to earn on.</Text>
      </Card>
    );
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
        options={onSale.map((one) => one.label)}
        value={estimating ? unit.label : null}
        onChange={(chosen) => {
          setLabel(chosen);
          setTyped({ text: '' });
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
        {project.payout_days !== null && (
          <Term label="Usual time from invoice to payout" value={countOf(project.payout_days, 'day')} />
        )}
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
