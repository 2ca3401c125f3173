import { useState } from 'react';
import { View } from 'react-native';

import { InviteActions } from '@/components/invites/InviteSheet';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useReplaceInviteCode, useSetJoining } from '@/hooks/admin/usePoolActions';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';

type InviteAdminSheetProps = { pool: Pool; onClose: () => void };

/** Open for as long as it is mounted. */
export function InviteAdminSheet({ pool, onClose }: InviteAdminSheetProps) {
  const setJoining = useSetJoining(pool.id);
  const [isReplacing, setIsReplacing] = useState(false);
  const isJoiningOpen = setJoining.isPending ? setJoining.variables : pool.isJoiningOpen;

  if (isReplacing) return <ReplaceCodeSheet pool={pool} onClose={() => setIsReplacing(false)} />;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Invite"
      subtitle={
        isJoiningOpen && pool.areEntriesOpen
          ? 'Anyone with this code can join.'
          : 'Nobody new can join with this code.'
      }
    >
      {!pool.areEntriesOpen && (
        <Banner icon="lock-closed" message="This pool takes no new entries." />
      )}
      <InviteActions pool={pool} />
      <View>
        <SwitchRow
          icon="enter-outline"
          title="Open to new members"
          subtitle="Turn this off once everyone is in"
          value={isJoiningOpen}
          isDisabled={setJoining.isPending}
          onChange={setJoining.mutate}
        />
        <ListRow
          icon="refresh-outline"
          title="Replace the code"
          subtitle="If it reached people it shouldn’t have"
          onPress={() => setIsReplacing(true)}
        />
      </View>
    </Sheet>
  );
}

function ReplaceCodeSheet({ pool, onClose }: InviteAdminSheetProps) {
  const { mutate, isPending, error } = useReplaceInviteCode(pool.id);
  return (
    <ConfirmSheet
      isOpen
      title="Replace the invite code?"
      consequence="The current code and every link you’ve shared stop working at once. Members stay in the pool."
      confirmLabel="Replace code"
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
