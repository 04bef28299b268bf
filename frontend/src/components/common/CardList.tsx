import type { Pages } from '@rel/domain/client/queries';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { columnsAt, SPACE } from '../../styles/theme';
import { ErrorCard } from './Callout';
import { EmptyView, type EmptyViewProps } from './EmptyView';
import { usePullToRefresh } from './Page';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

/** What a list needs of its pages, so that items found on the phone can stand in for them. */
export type ListPages<Item> = Pick<
  Pages<Item>,
  | 'items'
  | 'error'
  | 'isPaused'
  | 'hasNextPage'
  | 'isFetching'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
> & {
  data: unknown;
  refetch(): Promise<unknown>;
  fetchNextPage(options?: { cancelRefetch: boolean }): unknown;
};

interface CardListProps<Item> {
  pages: ListPages<Item>;
  renderCard(item: Item): ReactElement;
  empty: EmptyViewProps;
  header?: ReactElement;
  skeleton?: ReactElement;
  /** For a list whose order matters more than its use of a wide screen. */
  oneColumn?: boolean;
  /** Identifies the query. When it changes, the list scrolls to the top. */
  listing?: string;
}

/** An endless list with pull to refresh and its loading, empty and failed states. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const { pages, renderCard, empty, header, skeleton, oneColumn, listing } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const lastListing = useRef(listing);
  useLayoutEffect(() => {
    if (listing !== lastListing.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    lastListing.current = listing;
  }, [listing]);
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
      ref={list}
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
            <QueryView query={pages} skeleton={skeleton}>
              {() => <EmptyView {...empty} />}
            </QueryView>
          )}
          {listed && isFetchingNextPage && <Skeleton count={1} />}
          {listed && !isFetching && (
            <ErrorCard failure={error} onRetry={isFetchNextPageError ? fetchNextPage : refetch} />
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
