import dayjs from 'dayjs';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { StatusLabel } from '@/components/ui/StatusLabel';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsPickSetLocked, usePendingEdit, useSavedPickSet } from '@/hooks/picks/usePicks';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePendingPicksStore } from '@/store/pendingPicks';
import { getServerNow } from '@/store/serverClock';
import { formatDate, formatTime } from '@/utils/formatTime';
import { getPickSetKey } from '@/utils/picks/pendingEdits';
import { describeWeekResult } from '@/utils/picks/progress';
import { countRefusals } from '@/utils/picks/syncStatus';

type Status = Pick<ComponentProps<typeof StatusLabel>, 'label' | 'icon' | 'color' | 'variant'>;

const STATUSES = {
  offline: {
    label: 'Pending – sends when you’re back online',
    icon: 'cloud-offline',
    color: 'warning',
  },
  retrying: { label: 'Pending – trying again', icon: 'cloud-offline', color: 'warning' },
  saving: { label: 'Saving…', icon: 'cloud-upload', color: 'textSecondary' },
} satisfies Record<string, Status>;

function buildSavedStatus(savedAt: string): Status {
  const now = getServerNow();
  const time = dayjs(savedAt).isSame(now, 'day') ? formatTime(savedAt) : formatDate(savedAt, now);
  return { label: `Saved ${time}`, icon: 'cloud-done', color: 'success' };
}

function useSaveStatus(): Status | undefined {
  const key = getPickSetKey(usePickEditor().target);
  const edit = usePendingEdit();
  const isOnline = useIsOnline();
  const savedAt = useSavedPickSet((pickSet) => pickSet.savedAt);
  const isLocked = useIsPickSetLocked();
  const weekResult = useSavedPickSet((pickSet) => describeWeekResult(pickSet.picks));
  const rejectionCount = usePendingPicksStore(({ rejections }) =>
    countRefusals(rejections.filter(({ target }) => getPickSetKey(target) === key)),
  );

  if (edit && !isOnline) return STATUSES.offline;
  if (edit) return edit.hasFailed ? STATUSES.retrying : STATUSES.saving;
  if (rejectionCount > 0) {
    return { label: `${rejectionCount} rejected`, icon: 'alert-circle', color: 'error' };
  }
  if (isLocked && weekResult) {
    return { label: weekResult, icon: 'flag', color: 'text', variant: 'bodyStrong' };
  }
  return savedAt ? buildSavedStatus(savedAt) : undefined;
}

export function SaveStatus() {
  const status = useSaveStatus();
  return <View aria-live="polite">{status && <StatusLabel {...status} />}</View>;
}
