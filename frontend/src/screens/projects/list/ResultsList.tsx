import type { ListedProject } from '@rel/domain/schemas/project';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/common/CardList';

import { Row } from '../../../components/common/Row';
import { Skeleton } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';

import { useRowShiftGuard } from '../../../hooks/useRowShiftGuard';
import { SPACE } from '../../../styles/theme';
import { projectCount } from '../format';

import { TextAction, Touchable } from '../parts/Touchable';
import { describeEmptyResults } from './emptyResults';
import { Freshness } from './Freshness';
import { ProjectCard, useCoverHeight } from './ProjectCard';
import { SORT_OPTIONS } from './SortSheet';
import type { Results } from './useResults';

interface ListProps {
  results: Results;
  onSort(): void;
}

const renderCard = (project: ListedProject): ReactElement => <ProjectCard project={project} />;

function ResultCount({
  results: { total, order, filtered, onlySaved, clear },
  onSort,
}: ListProps): ReactElement {
  const sortName = SORT_OPTIONS[order.sort].name;
  return (
    <Row spread wrap style={styles.tally}>
      <Row>
        <Text variant="titleSmall" role="status" accessibilityLiveRegion="polite">
          {total === undefined ? 'Searching…' : projectCount(total)}
        </Text>
        {(filtered || onlySaved) && (
          <Touchable aria-label="Clear all" onPress={clear}>
            <Text variant="labelLarge" tone="primary">
              Clear
            </Text>
          </Touchable>
        )}
      </Row>
      <TextAction icon="swap-vertical" label={sortName} aria-label={`Sort: ${sortName}`} onPress={onSort} />
    </Row>
  );
}

export function ResultsList({ results, onSort }: ListProps): ReactElement {
  const { pages, query, waiting } = results;
  const listing = JSON.stringify(query);
  useRowShiftGuard(
    pages.items.map(({ id }) => id),
    listing,
  );
  const header = (
    <>
      <Freshness results={results} />
      {pages.items.length > 0 && <ResultCount results={results} onSort={onSort} />}
    </>
  );
  return (
    <View aria-busy={waiting} style={styles.list}>
      <CardList
        listing={listing}
        pages={pages}
        renderCard={renderCard}
        header={header}
        empty={describeEmptyResults(results)}
        skeleton={<Skeleton photoHeight={useCoverHeight()} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },

  tally: { marginVertical: -SPACE.md, rowGap: 0 },
});
