import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';
import { flattenPages, PAGE_SIZE, type Page } from '@/services/query/pagination';

import { QueryView } from './QueryView';
import { Button } from './ui/Button';
import { PullToRefresh } from './ui/PullToRefresh';

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** The search text of `query`, if it has one. */
  search?: string;
  nextPageLabel?: string;
  hasTabBar?: boolean;
};

/** A virtualized list that loads the next page at its end, with every state of its query. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  search,
  nextPageLabel = 'Show older',
  hasTabBar,
}: PagedListProps<Item>) {
  const contentStyle = { ...styles.gutter, paddingBottom: useListBottomPadding({ hasTabBar }) };
  const refreshControl = <PullToRefresh onRefresh={query.refetch} />;

  function renderItems(items: Item[]) {
    if (items.length === 0) {
      return (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.empty, contentStyle]}
        >
          {emptyState}
        </ScrollView>
      );
    }
    return (
      <FlatList
        // Each search's results get a new list, scrolled to its top.
        key={`${search} ${query.isPlaceholderData}`}
        // Lets a hardware keyboard scroll a list whose rows take no focus.
        tabIndex={0}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, items[index - 1])}
        initialNumToRender={PAGE_SIZE}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={nextPageLabel}
              variant="text"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : null
        }
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<View style={styles.gutter}>{skeleton}</View>}>
      {(data) => renderItems(flattenPages(data))}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  empty: { flexGrow: 1 },
});
