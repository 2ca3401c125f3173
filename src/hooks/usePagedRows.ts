import { useQueries, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

/** A page loads when the viewport is within this many rows of it. */
const PREFETCH_ROW_COUNT = 20;
const LATER_PAGE_CACHE_TIME_MS = 60_000;

type RankedRow = { entryId: string; rank: number };
type RankedPage<Row> = { items: Row[]; totalCount: number };
type IndexRange = { first: number; last: number };

export type PageQueryOptions<Page> = UseQueryOptions<Page, Error, Page, readonly unknown[]>;

type PagedRowsOptions<Page> = {
  firstPage: Page;
  pageSize: number;
  getPageOptions: (offset: number) => PageQueryOptions<Page>;
};

/**
 * Returns one row per rank, null where it is not loaded. Only the first page and the pages at the
 * viewport are observed, so a poll or a live update costs the same at any scroll position.
 */
export function usePagedRows<Row extends RankedRow, Page extends RankedPage<Row>>({
  firstPage,
  pageSize,
  getPageOptions,
}: PagedRowsOptions<Page & RankedPage<Row>>) {
  const [visibleRange, setVisibleRange] = useState<IndexRange>();
  const offsets = visibleRange
    ? listLaterOffsets(visibleRange, pageSize, firstPage.totalCount)
    : [];
  const { laterPages, hasPageError } = useQueries({
    queries: offsets.map((offset) => ({
      ...getPageOptions(offset),
      gcTime: LATER_PAGE_CACHE_TIME_MS,
      meta: { isPersisted: false },
    })),
    combine: combinePages<RankedPage<Row>>,
  });
  const rows = useMemo(
    () => arrangeRows<Row>([firstPage, ...laterPages], firstPage.totalCount),
    [firstPage, laterPages],
  );

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
      const indexes = viewableItems.flatMap(({ index }) => index ?? []);
      if (indexes.length > 0) {
        setVisibleRange({ first: Math.min(...indexes), last: Math.max(...indexes) });
      }
    },
    [],
  );

  return { rows, visibleRange, hasPageError, onViewableItemsChanged };
}

export function getRowKey(row: RankedRow | null, index: number): string {
  return row?.entryId ?? String(index);
}

function listLaterOffsets({ first, last }: IndexRange, pageSize: number, rowCount: number) {
  const startPage = Math.max(1, Math.floor((first - PREFETCH_ROW_COUNT) / pageSize));
  const endPage = Math.floor(Math.min(last + PREFETCH_ROW_COUNT, rowCount - 1) / pageSize);
  return Array.from(
    { length: Math.max(0, endPage - startPage + 1) },
    (_, index) => (startPage + index) * pageSize,
  );
}

function combinePages<Page>(results: UseQueryResult<Page>[]) {
  return {
    laterPages: results.flatMap(({ data }) => (data ? [data] : [])),
    hasPageError: results.some(({ isLoadingError }) => isLoadingError),
  };
}

/** Pages fetched at different times can both list an entry. It is kept once, as keys are unique. */
function arrangeRows<Row extends RankedRow>(pages: RankedPage<Row>[], rowCount: number) {
  const rowsById = new Map(pages.flatMap(({ items }) => items.map((row) => [row.entryId, row])));
  const rowsByRank = new Map([...rowsById.values()].map((row) => [row.rank, row]));
  return Array.from({ length: rowCount }, (_, index) => rowsByRank.get(index + 1) ?? null);
}
