import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { findEdit, usePendingPicksStore } from '@/store/pendingPicks';
import { isEditDelayed } from '@/utils/picks/pendingEdits';
import type { DisplayedPick } from '@/utils/picks/types';

/** Whether `pick` waits for a connection or a retry. An ordinary save is too brief to mark. */
export function useIsPickDelayed(pick: DisplayedPick | undefined): boolean {
  const { target } = usePickEditor();
  const isOnline = useIsOnline();
  return usePendingPicksStore(
    ({ edits }) => pick?.isPending === true && isEditDelayed(findEdit(edits, target), isOnline),
  );
}
