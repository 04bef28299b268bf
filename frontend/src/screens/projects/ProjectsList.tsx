import { type ReactElement, useCallback, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { usePalette } from '../../hooks/usePalette';
import type { ScreenProps } from '../../navigation/params';
import { SPACE } from '../../styles/theme';
import type { FacetKey } from './filters/criteria';
import { FilterBar } from './filters/FilterBar';
import { FilterSheet } from './filters/FilterSheet';
import { ResultsList } from './list/ResultsList';
import { ResultsMap } from './list/ResultsMap';
import { SortSheet } from './list/SortSheet';
import { useResults } from './list/useResults';
import { BuyerModeSwitch } from './parts/BuyerModeSwitch';
import { CompareTray } from './parts/CompareTray';
import { Touchable } from './parts/Touchable';

/** `inert` takes it out of a browser's tab order. */
const COVERED = { 'aria-hidden': true, inert: true };

export default function ProjectsList({ navigation }: ScreenProps<'ProjectsList'>): ReactElement {
  const { onHeader, ground } = usePalette();
  const results = useResults();
  const roomy = useWindowDimensions().width >= 360;
  const [onMap, setOnMap] = useState(false);
  const [sheet, setSheet] = useState<FacetKey[] | 'sort'>();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Row style={styles.actions}>
          <BuyerModeSwitch labelled={roomy} />
          <Touchable onPress={() => setOnMap(!onMap)} style={styles.switch}>
            <Icon name={onMap ? 'view-agenda-outline' : 'map-outline'} size={20} color={onHeader} />
            <Text variant="labelLarge" bold style={{ color: onHeader }}>
              {onMap ? 'List' : 'Map'}
            </Text>
          </Touchable>
        </Row>
      ),
    });
  }, [navigation, onMap, onHeader, roomy]);

  const open = useCallback((which: typeof sheet): void => {
    Keyboard.dismiss();
    setSheet(which);
  }, []);
  const close = (): void => setSheet(undefined);

  return (
    <View style={styles.fill}>
      <FilterBar results={results} onOpen={open} />
      <View style={styles.fill}>
        {/* Hidden but still mounted, so that it keeps its scroll position. */}
        <View style={styles.fill} {...(onMap && COVERED)}>
          <ResultsList results={results} onSort={() => open('sort')} />
        </View>
        {onMap && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
            <ResultsMap results={results} />
          </View>
        )}
      </View>
      <CompareTray />
      {sheet === 'sort' && (
        <SortSheet
          order={results.order}
          onClose={close}
          onChoose={(order) => {
            results.setOrder(order);
            close();
          }}
        />
      )}
      {Array.isArray(sheet) && (
        <FilterSheet
          facets={sheet}
          criteria={results.criteria}
          onChange={results.updateCriteria}
          total={results.total}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },

  actions: { gap: 0 },
  switch: { paddingLeft: SPACE.sm, paddingRight: SPACE.md, gap: 6 },
});
