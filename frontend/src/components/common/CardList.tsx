import type { Pages } from '@rel/domain/client/queries';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { columnsAt, SPACE } from '../../styles/theme';
import { Bones } from './Bones';
import { FailureCard } from './Callout';
import { Empty, type EmptyProps } from './Empty';
import { Loaded } from './Loaded';
import { usePullToRefresh } from './Page';

interface CardListProps<Item> {
  pages: Pages<Item, unknown>;
  renderCard(item: Item): ReactElement;
  empty: EmptyProps;
  header?: ReactElement;
  skeleton?: ReactElement;
  /** For a list whose order matters more than its use of a wide screen. */
  oneColumn?: boolean;
}

/** An endless list with pull to refresh and its loading, empty and failed states. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const { pages, renderCard, empty, header, skeleton, oneColumn } = props;
  const { width } = useWindowDimensions();
  const pull = usePullToRefresh(pages.refetch);
  const {
    items,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = pages;
  const listed = items.length > 0;
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      numColumns={oneColumn ? 1 : columnsAt(width)}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      contentContainerStyle={styles.cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: !isFetchingNextPage })}
      onEndReachedThreshold={1.5}
      {...pull}
      ListHeaderComponent={header && <View style={[styles.cell, styles.header]}>{header}</View>}
      ListFooterComponent={
        <View style={styles.cell}>
          {!listed && (
            <Loaded query={pages} skeleton={skeleton}>
              {() => <Empty {...empty} />}
            </Loaded>
          )}
          {listed && isFetchingNextPage && <Bones count={1} />}
          {listed && !isFetching && (
            <FailureCard failure={error} onRetry={isFetchNextPageError ? fetchNextPage : refetch} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: SPACE.sm },
  header: { gap: SPACE.md },
});
