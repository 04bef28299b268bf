import type { ListedProject } from '@rel/domain/schemas/project';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/common/CardList';
import { EmptyView } from '../../../components/common/EmptyView';
import { Icon } from '../../../components/common/Icon';
import { Page } from '../../../components/common/Page';
import { Row } from '../../../components/common/Row';
import { Skeleton } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { useRowShiftGuard } from '../../../hooks/useRowShiftGuard';
import { SPACE } from '../../../styles/theme';
import { projectCount } from '../format';
import { LastUpdated } from '../parts/LastUpdated';
import { Touchable } from '../parts/Touchable';
import { describeEmptyResults } from './emptyResults';
import { ProjectCard, useCoverHeight } from './ProjectCard';
import { SORT_OPTIONS } from './SortSheet';
import type { Results } from './useResults';

interface ListProps {
  results: Results;
  onSort(): void;
}

const renderCard = (project: ListedProject): ReactElement => <ProjectCard project={project} />;

function ResultCount({
  results: { pages, order, filtered, onlySaved, clear },
  onSort,
}: ListProps): ReactElement {
  const { primaryText } = usePalette();
  const sortName = SORT_OPTIONS[order.sort].name;
  return (
    <Row spread wrap style={styles.tally}>
      <Row>
        <Text variant="titleSmall" role="status" accessibilityLiveRegion="polite">
          {projectCount(pages.first?.total ?? 0)}
        </Text>
        {(filtered || onlySaved) && (
          <Touchable aria-label="Clear all" onPress={clear}>
            <Text variant="labelLarge" tone="primary">
              Clear
            </Text>
          </Touchable>
        )}
      </Row>
      <Touchable aria-label={`Sort: ${sortName}`} onPress={onSort}>
        <Icon name="swap-vertical" size={18} color={primaryText} />
        <Text variant="labelLarge" tone="primary">
          {sortName}
        </Text>
      </Touchable>
    </Row>
  );
}

export function ResultsList({ results, onSort }: ListProps): ReactElement {
  const { pages, query, unreachable } = results;
  // New results start at the top, but only once they have come.
  const wanted = JSON.stringify(query);
  const [shown, setShown] = useState(wanted);
  if (shown !== wanted && !pages.isPlaceholderData) setShown(wanted);
  useRowShiftGuard(
    pages.items.map(({ id }) => id),
    shown,
  );

  const skeleton = <Skeleton photoHeight={useCoverHeight()} />;
  const empty = describeEmptyResults(results);
  if (unreachable)
    return (
      <Page>
        <EmptyView {...empty} />
      </Page>
    );

  // The previous query's empty result must not show as this one's.
  if (pages.isPlaceholderData && !pages.items.length) return <Page>{skeleton}</Page>;
  const header = (
    <>
      <LastUpdated query={pages} />
      {pages.items.length > 0 && <ResultCount results={results} onSort={onSort} />}
    </>
  );
  return (
    <View
      aria-busy={pages.isPlaceholderData}
      style={[styles.list, pages.isPlaceholderData && styles.outdated]}
    >
      <CardList
        listing={shown}
        pages={pages}
        renderCard={renderCard}
        header={header}
        empty={empty}
        skeleton={skeleton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  outdated: { opacity: 0.5 },
  tally: { marginVertical: -SPACE.md, rowGap: 0 },
});
