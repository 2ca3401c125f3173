import { addSavedField, MAX_SAVED_FIELDS_LENGTH } from '@/hooks/field/useSavedFields';

import { buildFieldEntry } from '../fixtures/standings';

/** A field that takes about `limitShare` (0 to 1) of the length limit. */
function buildField({ poolId = 'pool-1', week = 1, limitShare = 0 }) {
  const entryName = 'x'.repeat(limitShare * MAX_SAVED_FIELDS_LENGTH);
  const items = [buildFieldEntry(1, { entryName })];
  const page = { items, myItems: [], totalCount: 1, week, predictionGameId: null };
  return { poolId, updatedAt: 0, page };
}

function listKeys(fields) {
  return fields.map(({ poolId, page }) => `${poolId}/${page.week}`);
}

it('replaces only the field of the same pool and week', () => {
  const fields = [buildField({ poolId: 'pool-2' }), buildField({}), buildField({ week: 2 })];
  expect(listKeys(addSavedField(fields, buildField({})))).toEqual([
    'pool-1/1',
    'pool-2/1',
    'pool-1/2',
  ]);
});

it('evicts the least recently viewed field at the length limit', () => {
  const fields = [2, 1].map((week) => buildField({ week, limitShare: 0.4 }));
  const savedFields = addSavedField(fields, buildField({ week: 3, limitShare: 0.4 }));
  expect(listKeys(savedFields)).toEqual(['pool-1/3', 'pool-1/2']);
});

it('skips a field that exceeds the limit by itself', () => {
  const savedFields = addSavedField([buildField({})], buildField({ week: 2, limitShare: 1 }));
  expect(listKeys(savedFields)).toEqual(['pool-1/1']);
});
