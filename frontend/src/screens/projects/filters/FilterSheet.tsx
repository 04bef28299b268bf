import { istDay } from '@rel/domain/rules/ist';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../../components/common/Action';
import { AnyOf, OneOf } from '../../../components/common/Choice';
import { Loaded } from '../../../components/common/Loaded';
import { Words } from '../../../components/common/Words';
import { useNow } from '../../../hooks/useApi';
import { SPACE } from '../../../styles/theme';
import { useFacets } from '../list/useResults';
import { Sheet } from '../parts/Sheet';
import { projectCount } from '../wording';
import { asChoice, type CriteriaProps, type FacetKey, FACETS, isOn, possessionInWords } from './criteria';
import { LocalityFilter } from './LocalityFilter';
import { PriceFilter } from './PriceFilter';

const LEAST_SCORES = [0, 60, 70, 80, 90];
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

/** Each choice applies at once, so closing the sheet in any way loses nothing. */
export function FilterSheet({ facets, criteria, onChange, total, onClose }: FilterSheetProps): ReactElement {
  const offered = useFacets();
  const today = istDay(useNow());
  const [clearings, setClearings] = useState(0);
  const yearEnds = YEARS_AHEAD.map((ahead) => `${Number(today.slice(0, 4)) + ahead}-12-31`);
  const config = criteria.config ?? [];

  const sections: Record<FacetKey, ReactNode> = {
    locality: (
      <Loaded query={offered}>
        {({ localities }) => <LocalityFilter known={localities} criteria={criteria} onChange={onChange} />}
      </Loaded>
    ),
    config: (
      <Loaded query={offered}>
        {({ configurations }) => (
          <AnyOf
            label="Configurations"
            options={[...new Set([...configurations.map(({ name }) => name), ...config])].sort()}
            value={config}
            onChange={(types) => onChange({ config: asChoice(types) })}
          />
        )}
      </Loaded>
    ),
    price: <PriceFilter key={clearings} criteria={criteria} onChange={onChange} />,
    score: (
      <OneOf
        label="Minimum score"
        options={LEAST_SCORES}
        value={criteria.score_min ?? 0}
        nameOf={(score) => (score ? `${score}+` : 'Any')}
        onChange={(score) => onChange({ score_min: score || undefined })}
      />
    ),
    possession: (
      <OneOf
        label="Possession"
        options={[...new Set(['', today, ...yearEnds])]}
        value={criteria.possession_by ?? ''}
        nameOf={(day) => (day ? possessionInWords(day, today) : 'Any time')}
        onChange={(day) => onChange({ possession_by: day || undefined })}
      />
    ),
  };

  function clear(): void {
    onChange(Object.assign({}, ...facets.map((key) => FACETS[key].blank)));
    setClearings(clearings + 1);
  }

  const only = facets.length === 1 ? facets[0] : undefined;
  return (
    <Sheet
      title={only ? FACETS[only].name : 'Filters'}
      onClose={onClose}
      footer={
        <>
          <Action
            mode="text"
            label="Clear"
            disabled={!facets.some((key) => isOn(key, criteria))}
            onPress={clear}
          />
          <View aria-live="polite" style={styles.show}>
            <Action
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
            <Words variant="titleMedium" role="heading" aria-level={3} bold>
              {FACETS[key].name}
            </Words>
          )}
          {sections[key]}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.xs }, show: { flex: 1 } });
