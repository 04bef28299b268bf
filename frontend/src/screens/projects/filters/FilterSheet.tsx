import { istDay } from '@rel/domain/rules/ist';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { CheckboxChips, RadioChips } from '../../../components/common/Chip';
import { QueryView } from '../../../components/common/QueryView';
import { Text } from '../../../components/common/Text';
import { useNow } from '../../../hooks/useApi';
import { SPACE } from '../../../styles/theme';
import { projectCount } from '../format';
import { useFacets } from '../list/useResults';
import { Sheet } from '../parts/Sheet';
import {
  toFilterValue,
  type CriteriaProps,
  type FacetKey,
  FACETS,
  isOn,
  formatPossession,
  sameChoice,
} from './criteria';
import { LocalityFilter } from './LocalityFilter';
import { PriceFilter } from './PriceFilter';

const MIN_SCORES = [0, 60, 70, 80, 90];
const YEARS_AHEAD = [0, 1, 2];

interface FilterSheetProps extends CriteriaProps {
  facets: FacetKey[];
  /** The number of results, once it is known. */
  total: number | undefined;
  onClose(): void;
}

function closingLabel(total: number | undefined): string {
  if (total === undefined) return 'Show projects';
  return total ? `Show ${projectCount(total)}` : 'No projects match';
}

function Choices({ facet, criteria, onChange }: CriteriaProps & { facet: FacetKey }): ReactNode {
  const offered = useFacets();
  const today = istDay(useNow());
  const yearEnds = YEARS_AHEAD.map((ahead) => `${Number(today.slice(0, 4)) + ahead}-12-31`);
  const config = criteria.config ?? [];

  const sections: Record<FacetKey, ReactNode> = {
    locality: (
      <QueryView query={offered}>
        {({ localities }) => <LocalityFilter known={localities} criteria={criteria} onChange={onChange} />}
      </QueryView>
    ),
    config: (
      <QueryView query={offered}>
        {({ configurations }) => (
          <CheckboxChips
            label="Configurations"
            options={[...new Set([...configurations.map(({ name }) => name), ...config])].sort()}
            value={config}
            onChange={(types) => onChange({ config: toFilterValue(types) })}
          />
        )}
      </QueryView>
    ),
    price: <PriceFilter criteria={criteria} onChange={onChange} />,
    score: (
      <RadioChips
        label="Minimum score"
        options={MIN_SCORES}
        value={criteria.score_min ?? 0}
        getLabel={(score) => (score ? `${score}+` : 'Any')}
        onChange={(score) => onChange({ score_min: score || undefined })}
      />
    ),
    possession: (
      <RadioChips
        label="Possession"
        options={[...new Set(['', today, ...yearEnds])]}
        value={criteria.possession_by ?? ''}
        getLabel={(day) => (day ? formatPossession(day, today) : 'Any time')}
        onChange={(day) => onChange({ possession_by: day || undefined })}
      />
    ),
  };

  return sections[facet];
}

/** A tap redraws only its own filter, since drawing is most of the time from a tap to its results. */
const FacetChoices = memo(
  Choices,
  (before, after) =>
    before.onChange === after.onChange && sameChoice(after.facet, before.criteria, after.criteria),
);

/** Each choice applies at once, so closing the sheet in any way loses nothing. */
export function FilterSheet({ facets, criteria, onChange, total, onClose }: FilterSheetProps): ReactElement {
  const [resetCount, setResetCount] = useState(0);

  function clear(): void {
    onChange(Object.assign({}, ...facets.map((key) => FACETS[key].blank)));
    setResetCount(resetCount + 1);
  }

  const only = facets.length === 1 ? facets[0] : undefined;
  return (
    <Sheet
      title={only ? FACETS[only].name : 'Filters'}
      onClose={onClose}
      footer={
        <>
          <Button
            mode="text"
            label="Clear"
            disabled={!facets.some((key) => isOn(key, criteria))}
            onPress={clear}
          />
          <View aria-live="polite" style={styles.show}>
            <Button
              label={closingLabel(total)}
              mode={total === 0 ? 'outlined' : 'contained'}
              onPress={onClose}
            />
          </View>
        </>
      }
    >
      {facets.map((key) => (
        <View key={key} style={styles.section}>
          {!only && (
            <Text variant="titleMedium" role="heading" aria-level={3} bold>
              {FACETS[key].name}
            </Text>
          )}
          <FacetChoices
            key={key === 'price' ? resetCount : 0}
            facet={key}
            criteria={criteria}
            onChange={onChange}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.xs }, show: { flex: 1 } });
