import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { selectPendingPickCount, usePendingPicksStore } from '@/store/pendingPicks';
import { pluralize } from '@/utils/formatText';

/** Asks first if signing out would discard picks that the server does not have yet. */
export function SignOutRow() {
  const signOut = useSignOut();
  const pendingPickCount = usePendingPicksStore(selectPendingPickCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPendingPicks = pendingPickCount > 0;

  // The picks were saved while the sheet was open, so its warning no longer applies.
  if (isConfirming && !hasPendingPicks) setIsConfirming(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        hasChevron={false}
        badge={hasPendingPicks ? `${pluralize(pendingPickCount, 'pick')} pending` : undefined}
        onPress={hasPendingPicks ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}
        title={`${pluralize(pendingPickCount, 'pick')} not saved yet`}
        consequence="Pending picks are only on this phone, and signing out deletes them. Stay signed in and they’ll send when you’re back online."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
      />
    </>
  );
}
