import { useCallback, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageErrorBanner } from '@/components/PageErrorBanner';
import { Card } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import {
  STANDINGS_PAGE_SIZE,
  type Standing,
  type StandingsPage,
} from '@/hooks/standings/useStandings';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';
import { getRowKey, usePagedRows, type PageQueryOptions } from '@/hooks/usePagedRows';
import type { Pool } from '@/services/api/models';
import { formatOrdinal } from '@/utils/formatNumber';

import { StandingRow } from './StandingRow';
import { PlaceholderRow } from './StandingsSkeleton';
import { TableHeading } from './TableHeading';
import { TableRow } from './TableRow';
import { useRowHeight, useTableStyles } from './tableStyles';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80 };

type StandingsTableProps<Page> = {
  pool: Pool;
  week: number | undefined;
  firstPage: Page;
  getPageOptions: (offset: number) => PageQueryOptions<Page>;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
};

/** A FlatList of equal rows, because FlashList only estimates the offset of a distant row. */
export function StandingsTable<Page extends StandingsPage>(props: StandingsTableProps<Page>) {
  const { pool, week, firstPage, getPageOptions, header, onRefresh } = props;
  const styles = useStyles();
  const table = useTableStyles();
  const { bottom } = useSafeAreaInsets();
  const bottomPadding = useListBottomPadding();
  const rowHeight = useRowHeight();
  const [headerHeight, setHeaderHeight] = useState(0);
  const listRef = useRef<FlatList<Standing | null>>(null);
  const { id: poolId, format } = pool;
  const { totalCount, myItems } = firstPage;
  const { rows, visibleRange, hasPageError, onViewableItemsChanged } = usePagedRows<Standing, Page>(
    { firstPage, pageSize: STANDINGS_PAGE_SIZE, getPageOptions },
  );
  const pinnedStanding = visibleRange && findPinnedStanding(myItems, visibleRange);

  const renderRow = useCallback(
    ({ item }: { item: Standing | null }) =>
      item ? (
        <TableRow
          poolId={poolId}
          format={format}
          standing={item}
          isLast={item.rank === totalCount}
        />
      ) : (
        <View style={table.sides}>
          <PlaceholderRow />
        </View>
      ),
    [poolId, format, totalCount, table],
  );

  return (
    <View style={styles.container}>
      {hasPageError && <PageErrorBanner onRetry={onRefresh} />}
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: headerHeight + index * rowHeight,
        })}
        windowSize={5}
        onViewableItemsChanged={onViewableItemsChanged}
        viewabilityConfig={VIEWABILITY_CONFIG}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: bottomPadding + rowHeight,
        }}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            {header}
            <TableHeading pool={pool} week={week} />
          </View>
        }
      />
      {pinnedStanding && (
        <View style={[styles.pinnedBar, { paddingBottom: bottom + spacing.sm }]}>
          <Card variant="outlined" isPadded={false}>
            <StandingRow
              standing={pinnedStanding}
              format={format}
              accessibilityLabel={`Go to your row, ${formatOrdinal(pinnedStanding.rank)}`}
              onPress={() =>
                listRef.current?.scrollToIndex({
                  index: pinnedStanding.rank - 1,
                  viewPosition: 0.5,
                  animated: false,
                })
              }
            />
          </Card>
        </View>
      )}
    </View>
  );
}

/** The next own row below the viewport, else the best one above it, so taps cycle through all. */
function findPinnedStanding(ownRows: Standing[], { first, last }: { first: number; last: number }) {
  return (
    ownRows.find(({ rank }) => rank - 1 > last) ?? ownRows.find(({ rank }) => rank - 1 < first)
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  header: { gap: spacing.sm },
  pinnedBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
