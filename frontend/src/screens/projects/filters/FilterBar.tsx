import { istDay } from '@rel/domain/rules/ist';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { SearchField } from '../../../components/common/SearchField';
import { Text } from '../../../components/common/Text';
import { useNow } from '../../../hooks/useApi';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACE } from '../../../styles/theme';
import type { Results } from '../list/useResults';
import { Touchable } from '../parts/Touchable';
import { FACET_KEYS, type FacetKey, FACETS, isOn } from './criteria';
import { MyAreasChip } from './LocalityFilter';

interface FilterBarProps {
  results: Results;
  onOpen(facets: FacetKey[]): void;
}

const FacetChip = memo(function FacetChip({
  facet,
  onOpen,
  ...chip
}: Pick<FilterBarProps, 'onOpen'> & { facet: FacetKey; label: string; chosen: boolean }): ReactElement {
  return <Chip role="button" opens {...chip} onPress={() => onOpen([facet])} />;
});

const ProjectSearchField = memo(SearchField);

export function FilterBar({ results, onOpen }: FilterBarProps): ReactElement {
  const { search, setSearch, criteria, updateCriteria, onlySaved, setOnlySaved } = results;
  const palette = usePalette();
  const narrowPhone = useWindowDimensions().width < 380;
  const today = istDay(useNow());
  const on = FACET_KEYS.filter((key) => isOn(key, criteria));
  const chip = (key: FacetKey): ReactElement => (
    <FacetChip
      key={key}
      facet={key}
      label={FACETS[key].summary(criteria, today) ?? FACETS[key].name}
      chosen={on.includes(key)}
      onOpen={onOpen}
    />
  );
  return (
    <View style={[styles.bar, { borderColor: palette.outline }]}>
      <Row style={styles.gutter}>
        <View style={styles.search}>
          <ProjectSearchField
            label={narrowPhone ? 'Search projects' : 'Project, developer or locality'}
            value={search}
            onChange={setSearch}
          />
        </View>
        <Touchable
          aria-label={on.length ? `Filters, ${on.length} on` : 'Filters'}
          onPress={() => onOpen(FACET_KEYS)}
          style={[styles.all, { backgroundColor: palette.card, borderColor: palette.outline }]}
        >
          <Icon name="tune-variant" color={palette.primaryText} />
          {on.length > 0 && (
            <View style={[styles.badge, { backgroundColor: palette.primary }]}>
              <Text variant="labelSmall" bold allowFontScaling={false} style={{ color: palette.onPrimary }}>
                {on.length}
              </Text>
            </View>
          )}
        </Touchable>
      </Row>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <Row style={styles.gutter}>
          <Chip
            label="Saved"
            icon={onlySaved ? 'heart' : 'heart-outline'}
            chosen={onlySaved}
            onPress={() => setOnlySaved(!onlySaved)}
          />
          <MyAreasChip criteria={criteria} onChange={updateCriteria} />
          {FACET_KEYS.map(chip)}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 12, paddingBottom: 2, gap: 2, borderBottomWidth: StyleSheet.hairlineWidth },
  gutter: { paddingHorizontal: SPACE.md },
  search: { flex: 1 },
  all: { alignSelf: 'stretch', borderWidth: 1, borderRadius: RADIUS.card },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
