import { useCallback } from 'react';

import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/contexts/ServicesContext';
import { recordEdit } from '@/store/pendingPicks';
import type { PendingEdit } from '@/utils/picks/types';

const STORAGE_FAILURE_MESSAGE =
  'Your phone couldn’t store this pick. Keep Hashmark open until it says Saved.';

/** Returns `recordEdit`, with a warning when the edit is held in memory only. */
export function useRecordEdit(): (edit: PendingEdit) => void {
  const toast = useToast();
  const { reportError } = useServices().crashReporter;
  return useCallback(
    (edit) => {
      recordEdit(edit).catch((error: unknown) => {
        toast.showError(STORAGE_FAILURE_MESSAGE);
        reportError(error);
      });
    },
    [toast, reportError],
  );
}
