import type { ListedProject } from '@rel/domain/schemas/project';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bones } from '../../../components/common/Bones';
import { CardList } from '../../../components/common/CardList';
import { Empty } from '../../../components/common/Empty';
import { Icon } from '../../../components/common/Icon';
import { Line } from '../../../components/common/Line';
import { Page } from '../../../components/common/Page';
import { Words } from '../../../components/common/Words';
import { usePalette } from '../../../hooks/usePalette';
import { SPACE } from '../../../styles/theme';
import { LoadedAgo } from '../parts/LoadedAgo';
import { Tap } from '../parts/Tap';
import { projectCount } from '../wording';
import { explainEmptiness } from './emptiness';
import { ProjectCard, useCoverHeight } from './ProjectCard';
import { SORT_WORDS } from './SortSheet';
import type { Results } from './useResults';

interface ListProps {
  results: Results;
  onSort(): void;
}

const renderCard = (project: ListedProject): ReactElement => <ProjectCard project={project} />;

function Tally({ results: { pages, order, narrowed, onlySaved, clear }, onSort }: ListProps): ReactElement {
  const { primaryText } = usePalette();
  const sortName = SORT_WORDS[order.sort].name;
  return (
    <Line spread wrap style={styles.tally}>
      <Line>
        <Words variant="titleSmall" role="status" accessibilityLiveRegion="polite">
          {projectCount(pages.first?.total ?? 0)}
        </Words>
        {(narrowed || onlySaved) && (
          <Tap aria-label="Clear all" onPress={clear}>
            <Words variant="labelLarge" tone="primary">
              Clear
            </Words>
          </Tap>
        )}
      </Line>
      <Tap aria-label={`Sort: ${sortName}`} onPress={onSort}>
        <Icon name="swap-vertical" size={18} color={primaryText} />
        <Words variant="labelLarge" tone="primary">
          {sortName}
        </Words>
      </Tap>
    </Line>
  );
}

export function ResultsList({ results, onSort }: ListProps): ReactElement {
  const { pages, query, unreachable } = results;
  // New results start at the top, but only once they have come.
  const wanted = JSON.stringify(query);
  const [shown, setShown] = useState(wanted);
  if (shown !== wanted && !pages.isPlaceholderData) setShown(wanted);

  const skeleton = <Bones photoHeight={useCoverHeight()} />;
  const empty = explainEmptiness(results);
  if (unreachable)
    return (
      <Page>
        <Empty {...empty} />
      </Page>
    );

  // The last choice's emptiness says nothing about this one.
  if (pages.isPlaceholderData && !pages.items.length) return <Page>{skeleton}</Page>;
  const header = (
    <>
      <LoadedAgo query={pages} />
      {pages.items.length > 0 && <Tally results={results} onSort={onSort} />}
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
