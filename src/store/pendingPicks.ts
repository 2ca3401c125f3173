import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { combineEdits, getEditedGameIds, getPickSetKey } from '@/utils/picks/pendingEdits';
import { getSlotKey } from '@/utils/picks/selections';
import type { PendingEdit, PickSetId, Rejection } from '@/utils/picks/types';

import { getUserStorageKey, registerUserStore } from './userData';

type PendingPicksState = {
  /** One per entry and week, ordered by their latest change. */
  edits: PendingEdit[];
  rejections: Rejection[];
};

function isSamePickSet(first: PickSetId, second: PickSetId): boolean {
  return getPickSetKey(first) === getPickSetKey(second);
}

export function findEdit(edits: PendingEdit[], id: PickSetId): PendingEdit | undefined {
  return edits.find(({ target }) => isSamePickSet(target, id));
}

function appendEdit(edits: PendingEdit[], edit: PendingEdit): PendingEdit[] {
  const earlierEdit = findEdit(edits, edit.target);
  return [...edits.filter((other) => other !== earlierEdit), combineEdits(earlierEdit, edit)];
}

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  // A write before the stored edits have been read would erase them.
  setItem: (key, value) => (hasRestored() ? AsyncStorage.setItem(key, value) : undefined),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

export const usePendingPicksStore = create<PendingPicksState>()(
  persist((): PendingPicksState => ({ edits: [], rejections: [] }), {
    name: getUserStorageKey('pendingPicks'),
    storage: createJSONStorage(() => storage),
    skipHydration: true,
    // Raise `version` with any incompatible change of the state, and convert it in `migrate`.
    // Without `migrate`, zustand discards the state of every other version.
    version: 1,
    migrate: (storedState) => storedState as PendingPicksState,
    // The default would discard an edit that was made while storage was being read.
    merge: (storedState, state) => {
      const { edits = [], rejections = [] } = (storedState ?? {}) as Partial<PendingPicksState>;
      return {
        edits: state.edits.reduce(appendEdit, edits),
        rejections: state.rejections.reduce(appendRejection, rejections),
      };
    },
  }),
);

registerUserStore(usePendingPicksStore);

function hasRestored(): boolean {
  return usePendingPicksStore.persist.hasHydrated();
}

/** Adds the stored edits to those in memory. */
export async function restorePendingPicks(): Promise<void> {
  await usePendingPicksStore.persist.rehydrate();
  // Hydration does not write, and the edits made before its end are in memory only.
  usePendingPicksStore.setState({});
}

export function getRejectionKey(rejection: Rejection): string {
  const slotKey = 'selection' in rejection ? getSlotKey(rejection.selection) : 'prediction';
  return `${getPickSetKey(rejection.target)}/${slotKey}`;
}

function appendRejection(rejections: Rejection[], rejection: Rejection): Rejection[] {
  const key = getRejectionKey(rejection);
  return [...rejections.filter((other) => getRejectionKey(other) !== key), rejection];
}

/** Adds `edit` in memory at once, and rejects if it could not be written to storage. */
export async function recordEdit(edit: PendingEdit): Promise<void> {
  await usePendingPicksStore.setState(({ edits }) => ({ edits: appendEdit(edits, edit) }));
  if (!hasRestored()) await restorePendingPicks();
  if (!hasRestored()) throw new Error('Pending picks could not be read from AsyncStorage');
}

/** Marks every week of `entryId`, because all of them wait for the retry. */
export function markEditsFailed(entryId: string): void {
  usePendingPicksStore.setState(({ edits }) => ({
    edits: edits.map((edit) =>
      edit.target.entryId === entryId ? { ...edit, hasFailed: true } : edit,
    ),
  }));
}

/** Replaces the edit of pick set `id`, or deletes it if `edit` is undefined. */
export function settleEdit(
  id: PickSetId,
  edit: PendingEdit | undefined,
  rejections: Rejection[] = [],
): void {
  usePendingPicksStore.setState((state) => ({
    edits: state.edits.flatMap((other) => (isSamePickSet(other.target, id) ? (edit ?? []) : other)),
    rejections: rejections.reduce(appendRejection, state.rejections),
  }));
}

export function dismissRejections(dismissed: Rejection[]): void {
  usePendingPicksStore.setState(({ rejections }) => ({
    rejections: rejections.filter((rejection) => !dismissed.includes(rejection)),
  }));
}

/** Counts the picks on the edited games. An edit that adds no pick counts as one. */
export function countPendingPicks(edits: PendingEdit[]): number {
  return edits.reduce((total, edit) => {
    const gameIds = getEditedGameIds(edit);
    const selections = edit.selections.filter(({ gameId }) => gameIds.has(gameId));
    return total + Math.max(1, selections.length);
  }, 0);
}

export function selectPendingPickCount({ edits }: PendingPicksState): number {
  return countPendingPicks(edits);
}
