import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Pill } from '../../../components/common/Pill';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject, CachedUnit } from '../../../hooks/useProject';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { SPACE } from '../../../styles/theme';
import { againstMedian, formatPrices, squareFeet, typesOf } from '../format';
import { TextAction } from '../parts/Touchable';
import { picturesOf } from './Gallery';

interface PriceListProps {
  project: CachedProject;
  onCostSheet(label: string): void;
}

function FloorPlanLink({ project, type }: { project: CachedProject; type: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const plan = picturesOf(project).findIndex(({ planOf }) => planOf === type);
  if (plan < 0) return null;
  return (
    <TextAction
      icon="floor-plan"
      label="Floor plan"
      aria-label={`${type} floor plan`}
      onPress={() => navigation.navigate('ProjectPictures', { id: project.id, at: String(plan) })}
    />
  );
}

function Unit({ project, unit, onCostSheet }: PriceListProps & { unit: CachedUnit }): ReactElement {
  const earningsHidden = useEarningsHidden();
  const { type, label, sold_out, price_per_sqft: rate, locality_median_per_sqft: median } = unit;
  const tone = sold_out ? 'neutral' : undefined;
  return (
    <View style={styles.unit}>
      {label !== type && (
        <Text variant="titleSmall" tone={tone}>
          {label}
        </Text>
      )}
      <Text variant="titleMedium" bold tone={tone}>
        {formatPrices(unit)}
      </Text>
      <Row spread wrap style={styles.close}>
        <Text tone="neutral">
          {squareFeet(unit.carpet_sqft)}
          {type === 'Plot' ? '' : ' carpet'}
        </Text>
        <Text tone="neutral">{rupees(rate)} per sq ft</Text>
      </Row>
      {median !== undefined && (
        <Text variant="bodySmall" tone="neutral">
          {median === null
            ? `Nothing in ${project.locality} to compare with`
            : `${againstMedian(rate, median)} ${project.locality}'s median of ${rupees(median)} per sq ft`}
        </Text>
      )}
      <Row spread wrap style={styles.last}>
        <View>
          {sold_out && <Pill tone="error" label="Sold out" />}
          {!sold_out && !earningsHidden && (
            <Pill tone="success" label={`You earn ${rupees(unit.est_earning)}`} />
          )}
        </View>
        {!sold_out && (
          <TextAction
            icon="currency-inr"
            label="Cost sheet"
            aria-label={`Cost sheet for ${label}`}
            onPress={() => onCostSheet(label)}
          />
        )}
      </Row>
    </View>
  );
}

export function PriceList({ project, onCostSheet }: PriceListProps): ReactElement {
  const { outline } = usePalette();
  const { configurations, priced_at } = project;
  return (
    <Card title="Configurations and prices" icon="home-city-outline" style={styles.panel}>
      <Text variant="bodySmall" tone="neutral">
        Prices as of {formatIstDate(priced_at)}
      </Text>
      {typesOf(configurations).map((type) => (
        <View key={type} role="group" aria-label={type} style={[styles.type, { borderColor: outline }]}>
          <Row spread style={styles.heading}>
            <Text variant="titleMedium" role="heading" aria-level={3} bold tone="primary">
              {type}
            </Text>
            <FloorPlanLink project={project} type={type} />
          </Row>
          {configurations
            .filter((unit) => unit.type === type)
            .map((unit, index) => (
              <View key={unit.label} style={index > 0 && [styles.later, { borderColor: outline }]}>
                <Unit project={project} unit={unit} onCostSheet={onCostSheet} />
              </View>
            ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACE.sm },
  type: { borderTopWidth: StyleSheet.hairlineWidth },
  heading: { minHeight: 40 },
  later: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACE.sm },
  unit: { gap: 2 },
  close: { rowGap: 0 },
  last: { minHeight: 44, rowGap: 0 },
});
