import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Pill } from '../../../components/common/Pill';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject, CachedUnit } from '../../../hooks/useProject';
import { SPACE } from '../../../styles/theme';
import { againstMedian, formatPrices, squareFeet } from '../format';
import { Touchable } from '../parts/Touchable';
import { picturesOf } from './Gallery';

function Unit({ project, unit }: { project: CachedProject; unit: CachedUnit }): ReactElement {
  const { outline, primaryText } = usePalette();
  const navigation = useAppNavigation();
  const { type, sold_out, price_per_sqft: rate, locality_median_per_sqft: median } = unit;
  const plan = picturesOf(project).findIndex(({ planOf }) => planOf === type);
  return (
    <View role="group" aria-label={type} style={[styles.unit, { borderColor: outline }]}>
      <Row spread wrap style={styles.close}>
        <Text variant="titleMedium" bold tone={sold_out ? 'neutral' : undefined}>
          {type}
        </Text>
        <Text variant="titleMedium" bold tone={sold_out ? 'neutral' : undefined}>
          {formatPrices(unit)}
        </Text>
      </Row>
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
            ? `No other project in ${project.locality} to compare with`
            : `${againstMedian(rate, median)} ${project.locality}'s median of ${rupees(median)} per sq ft`}
        </Text>
      )}
      <Row spread wrap style={styles.last}>
        <View>
          {sold_out ? (
            <Pill tone="error" label="Sold out" />
          ) : (
            <Pill tone="success" label={`You earn ${rupees(unit.est_earning)}`} />
          )}
        </View>
        {plan >= 0 && (
          <Touchable
            aria-label={`${type} floor plan`}
            onPress={() => navigation.navigate('ProjectPictures', { id: project.id, at: String(plan) })}
          >
            <Icon name="floor-plan" size={18} color={primaryText} />
            <Text variant="labelLarge" tone="primary">
              Floor plan
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

export function PriceList({ project }: { project: CachedProject }): ReactElement {
  return (
    <Card title="Configurations and prices" icon="home-city-outline" style={styles.panel}>
      {project.priced_at ? (
        <Text variant="bodySmall" tone="neutral">
          Prices as of {formatIstDate(project.priced_at)}
        </Text>
      ) : null}
      {project.configurations.map((unit) => (
        <Unit key={unit.type} project={project} unit={unit} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACE.sm },
  unit: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 12, gap: 2 },
  close: { rowGap: 0 },
  last: { minHeight: 44, rowGap: 0 },
});
