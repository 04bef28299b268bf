import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Line } from '../../../components/common/Line';
import { Panel } from '../../../components/common/Panel';
import { Pill } from '../../../components/common/Pill';
import { Words } from '../../../components/common/Words';
import { useGoTo } from '../../../hooks/useGoTo';
import { usePalette } from '../../../hooks/usePalette';
import type { KnownProject, KnownUnit } from '../../../hooks/useProject';
import { SPACE } from '../../../styles/theme';
import { Tap } from '../parts/Tap';
import { againstMedian, pricesInWords, squareFeet } from '../wording';
import { picturesOf } from './Gallery';

function Unit({ project, unit }: { project: KnownProject; unit: KnownUnit }): ReactElement {
  const { outline, primaryText } = usePalette();
  const goTo = useGoTo();
  const { type, sold_out, price_per_sqft: rate, locality_median_per_sqft: median } = unit;
  const plan = picturesOf(project).findIndex(({ planOf }) => planOf === type);
  return (
    <View role="group" aria-label={type} style={[styles.unit, { borderColor: outline }]}>
      <Line spread wrap style={styles.close}>
        <Words variant="titleMedium" bold tone={sold_out ? 'neutral' : undefined}>
          {type}
        </Words>
        <Words variant="titleMedium" bold tone={sold_out ? 'neutral' : undefined}>
          {pricesInWords(unit)}
        </Words>
      </Line>
      <Line spread wrap style={styles.close}>
        <Words tone="neutral">
          {squareFeet(unit.carpet_sqft)}
          {type === 'Plot' ? '' : ' carpet'}
        </Words>
        <Words tone="neutral">{rupees(rate)} per sq ft</Words>
      </Line>
      {median !== undefined && (
        <Words variant="bodySmall" tone="neutral">
          {median === null
            ? `No other project in ${project.locality} to compare with`
            : `${againstMedian(rate, median)} ${project.locality}'s median of ${rupees(median)} per sq ft`}
        </Words>
      )}
      <Line spread wrap style={styles.last}>
        <View>
          {sold_out ? (
            <Pill tone="error" label="Sold out" />
          ) : (
            <Pill tone="success" label={`You earn ${rupees(unit.est_earning)}`} />
          )}
        </View>
        {plan >= 0 && (
          <Tap
            aria-label={`${type} floor plan`}
            onPress={() => goTo.navigate('ProjectPictures', { id: project.id, at: String(plan) })}
          >
            <Icon name="floor-plan" size={18} color={primaryText} />
            <Words variant="labelLarge" tone="primary">
              Floor plan
            </Words>
          </Tap>
        )}
      </Line>
    </View>
  );
}

export function PriceList({ project }: { project: KnownProject }): ReactElement {
  return (
    <Panel title="Configurations and prices" icon="home-city-outline" style={styles.panel}>
      {project.priced_at ? (
        <Words variant="bodySmall" tone="neutral">
          Prices as of {formatIstDate(project.priced_at)}
        </Words>
      ) : null}
      {project.configurations.map((unit) => (
        <Unit key={unit.type} project={project} unit={unit} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACE.sm },
  unit: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 12, gap: 2 },
  close: { rowGap: 0 },
  last: { minHeight: 44, rowGap: 0 },
});
