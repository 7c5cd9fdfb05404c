import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/metrics';
import {PullToRefresh} from '../feedback/PullToRefresh';
import {QueryPlaceholder} from '../feedback/QueryPlaceholder';
import {ScrollContent} from './ScrollContent';
import {PagingFooter, type PagedQueryState} from './PagingFooter';

/** FlashList's default would leave a new first row above the viewport. */
export const NO_SCROLL_ANCHORING = {disabled: true};

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'CellRendererComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponentStyle'
  | 'testID'
> {
  query: PagedQueryState<unknown>;
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  emptyState: ReactNode;
  offlineMessage: string;
}

/** A virtualised list that loads pages as it scrolls, with its loading, empty and failure states. */
export function PagedList<Item>({
  query,
  items,
  emptyState,
  offlineMessage,
  ...listProps
}: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const isFocused = useIsFocused();

  if (!items?.length) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {items ? (
          emptyState
        ) : (
          <QueryPlaceholder
            query={query}
            offlineMessage={offlineMessage}
            skeletonRowCount={4}
          />
        )}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={items}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={isFocused ? query.fetchNextPage : undefined}
      onEndReachedThreshold={1.5}
      ListFooterComponent={<PagingFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen, paddingBottom: 12},
});
