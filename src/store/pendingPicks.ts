import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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

export const usePendingPicksStore = create<PendingPicksState>()(
  persist((): PendingPicksState => ({ edits: [], rejections: [] }), {
    name: getUserStorageKey('pendingPicks'),
    storage: createJSONStorage(() => AsyncStorage),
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

/** Adds the stored edits to those in memory. */
export async function restorePendingPicks(): Promise<void> {
  await usePendingPicksStore.persist.rehydrate();
  // Hydration does not write, and an edit made during it has overwritten the stored value.
  // After a failed read, a write would erase the stored edits.
  if (usePendingPicksStore.persist.hasHydrated()) usePendingPicksStore.setState({});
}

export function getRejectionKey(rejection: Rejection): string {
  const slotKey = 'selection' in rejection ? getSlotKey(rejection.selection) : 'prediction';
  return `${getPickSetKey(rejection.target)}/${slotKey}`;
}

function appendRejection(rejections: Rejection[], rejection: Rejection): Rejection[] {
  const key = getRejectionKey(rejection);
  return [...rejections.filter((other) => getRejectionKey(other) !== key), rejection];
}

/** `onWriteError` is called if the edit is in memory but could not be written to storage. */
export function recordEdit(edit: PendingEdit, onWriteError?: (error: unknown) => void): void {
  const write = usePendingPicksStore.setState(({ edits }) => ({ edits: appendEdit(edits, edit) }));
  Promise.resolve(write).catch(onWriteError);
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
