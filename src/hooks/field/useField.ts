import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useApi } from '@/contexts/ApiContext';
import { usePagedRows, type PageQueryOptions } from '@/hooks/usePagedRows';
import { MAX_PAGE_SIZE } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

import { useSavedFields } from './useSavedFields';

export type FieldPage = Schema<'FieldPage'>;
export type FieldEntry = Schema<'FieldRowPublic'>;

const PAGE_SIZE = 50;

function usePageOptions(poolId: string, week: number) {
  const api = useApi();
  return (offset: number): PageQueryOptions<FieldPage> => ({
    queryKey: queryKeys.pool(poolId, 'field', { week, offset }),
    queryFn: ({ signal }) =>
      api.get('/pools/{poolId}/field', {
        path: { poolId },
        query: { week, offset, limit: PAGE_SIZE },
        signal,
      }),
  });
}

/** The first page of the Field, which also holds the member's own rows. */
export function useField(poolId: string, week: number) {
  const { savedFields, saveField } = useSavedFields();
  const savedField = savedFields.find(
    (field) => field.poolId === poolId && field.page.week === week,
  );
  const query = useQuery({
    ...usePageOptions(poolId, week)(0),
    initialData: savedField?.page,
    initialDataUpdatedAt: savedField?.updatedAt,
  });

  const { data: page, dataUpdatedAt: updatedAt } = query;
  useEffect(() => {
    if (page) saveField({ poolId, page, updatedAt });
  }, [poolId, page, updatedAt, saveField]);

  return query;
}

/** The member's own rows, then the others in season rank order. */
export function useFieldRows(poolId: string, firstPage: FieldPage) {
  const getPageOptions = usePageOptions(poolId, firstPage.week);
  const { rows: rankedRows, ...paging } = usePagedRows<FieldEntry, FieldPage>({
    firstPage,
    pageSize: PAGE_SIZE,
    getPageOptions,
  });
  const { myItems } = firstPage;
  const rows = useMemo(() => {
    const ownRanks = new Set(myItems.map(({ rank }) => rank));
    const otherRows = rankedRows.filter((row, index) =>
      row ? !row.isMine : !ownRanks.has(index + 1),
    );
    return [...myItems, ...otherRows];
  }, [myItems, rankedRows]);
  return { rows, ...paging };
}

/** The pick counts of the games on which the member may see every entry's picks. */
export function usePickDistribution(poolId: string, week: number) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'distribution', week),
    queryFn: ({ signal }) =>
      api.get('/pools/{poolId}/field/distribution', {
        path: { poolId },
        query: { week, limit: MAX_PAGE_SIZE },
        signal,
      }),
    meta: { isPersisted: true },
  });
}

/** One entry's picks for a week, as far as the member may see them. */
export function useFieldEntry(poolId: string, entryId: string, week: number) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'fieldRow', { entryId, week }),
    queryFn: ({ signal }) =>
      api.get('/entries/{entryId}/weeks/{week}/field-row', { path: { entryId, week }, signal }),
  });
}
