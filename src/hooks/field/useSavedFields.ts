import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schema } from '@/services/api/types';

type SavedField = { poolId: string; updatedAt: number; page: Schema<'FieldPage'> };

/** A quarter of the persisted cache. A full page of a 16-game week is about 210,000 characters. */
export const MAX_SAVED_FIELDS_LENGTH = 250_000;

const QUERY_KEY = ['savedFields'];

/** Puts `field` first, then keeps the most recent fields that fit in the length limit. */
export function addSavedField(fields: SavedField[], field: SavedField): SavedField[] {
  const otherFields = fields.filter(
    ({ poolId, page }) => poolId !== field.poolId || page.week !== field.page.week,
  );
  const keptFields: SavedField[] = [];
  let remainingLength = MAX_SAVED_FIELDS_LENGTH;
  for (const candidate of [field, ...otherFields]) {
    const { length } = JSON.stringify(candidate);
    if (length > remainingLength) continue;
    remainingLength -= length;
    keptFields.push(candidate);
  }
  return keptFields;
}

/**
 * The first pages of the most recently viewed Fields. They share one persisted query with its own
 * limit, because persisting each page would evict the games and pick sets from the cache.
 */
export function useSavedFields() {
  const queryClient = useQueryClient();
  const { data: savedFields = [] } = useQuery<SavedField[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });
  const saveField = useCallback(
    (field: SavedField) =>
      queryClient.setQueryData<SavedField[]>(QUERY_KEY, (fields = []) =>
        addSavedField(fields, field),
      ),
    [queryClient],
  );
  return { savedFields, saveField };
}
