import { focusManager, onlineManager } from '@tanstack/react-query';

import { markEditsFailed, restorePendingPicks, usePendingPicksStore } from '@/store/pendingPicks';
import { findNextEdit } from '@/utils/picks/pendingEdits';
import type { PendingEdit } from '@/utils/picks/types';
import { getRetryDelayMs } from '@/utils/retryDelay';

import { sendEdit, type SyncContext } from './sendEdit';
import { ApiError, ConnectionError } from '../api/errors';

const MAX_CONSECUTIVE_CONFLICTS = 5;

type PickSyncOptions = SyncContext & { reportError: (error: unknown) => void };

function getNextEdit(entryId: string): PendingEdit | undefined {
  return findNextEdit(usePendingPicksStore.getState().edits, entryId);
}

/**
 * Sends the pending edits until `signal` aborts. An entry has one request in flight, because a
 * Survivor team that one week's edit frees may be picked by another's.
 */
export async function startPickSync({ reportError, ...context }: PickSyncOptions): Promise<void> {
  const { signal } = context;
  const activeEntryIds = new Set<string>();
  const retries = new Map<string, { failureCount: number; timer: ReturnType<typeof setTimeout> }>();

  /** Returns false if an edit is still pending after too many conflicts. */
  async function sendEdits(entryId: string): Promise<boolean> {
    let conflictCount = 0;
    for (let edit = getNextEdit(entryId); edit && !signal.aborted; edit = getNextEdit(entryId)) {
      if (conflictCount === MAX_CONSECUTIVE_CONFLICTS) return false;
      conflictCount = (await sendEdit(context, edit)) === 'conflict' ? conflictCount + 1 : 0;
    }
    return true;
  }

  function scheduleRetry(entryId: string) {
    if (!getNextEdit(entryId) || signal.aborted) return;
    markEditsFailed(entryId);
    const failureCount = retries.get(entryId)?.failureCount ?? 0;
    const timer = setTimeout(() => syncEntry(entryId), getRetryDelayMs(failureCount));
    retries.set(entryId, { failureCount: failureCount + 1, timer });
  }

  async function syncEntry(entryId: string) {
    if (activeEntryIds.has(entryId) || !onlineManager.isOnline()) return;
    activeEntryIds.add(entryId);
    clearTimeout(retries.get(entryId)?.timer);
    const isSent = await sendEdits(entryId).catch((error: unknown) => {
      if (!(error instanceof ApiError || error instanceof ConnectionError)) reportError(error);
      return false;
    });
    activeEntryIds.delete(entryId);
    if (isSent) retries.delete(entryId);
    else scheduleRetry(entryId);
  }

  function syncAllEntries() {
    usePendingPicksStore.getState().edits.forEach(({ target }) => syncEntry(target.entryId));
  }

  await restorePendingPicks();
  if (signal.aborted) return;

  const subscriptions = [
    usePendingPicksStore.subscribe(({ edits }, previousState) => {
      edits
        .filter((edit) => !previousState.edits.some((old) => old.selections === edit.selections))
        .forEach(({ target }) => syncEntry(target.entryId));
    }),
    onlineManager.subscribe(syncAllEntries),
    focusManager.subscribe(syncAllEntries),
  ];
  signal.addEventListener('abort', () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retries.forEach(({ timer }) => clearTimeout(timer));
  });
  syncAllEntries();
}
