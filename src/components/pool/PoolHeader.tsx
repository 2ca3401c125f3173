import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { InviteSheet } from '@/components/invites/InviteSheet';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { formats } from '@/constants/formats';
import type { Pool } from '@/services/api/models';
import { getHeaderSubtitle } from '@/utils/poolText';

export function PoolHeader({ pool }: { pool: Pool }) {
  const router = useRouter();
  const isNewPool = useLocalSearchParams<{ isNew?: string }>().isNew === 'true';
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  // A third icon would crowd the title out on a small phone. Admin leads to Messages.
  const roleAction: HeaderAction = pool.isCommissioner
    ? {
        icon: 'settings-outline',
        label: 'Admin',
        onPress: () => router.navigate(`/pools/${pool.id}/admin`),
      }
    : {
        icon: 'chatbubble-outline',
        label: 'Messages',
        onPress: () => router.navigate(`/pools/${pool.id}/messages`),
      };

  function closeInvite() {
    setIsInviteOpen(false);
    if (isNewPool) router.setParams({ isNew: undefined });
  }

  return (
    <>
      <ScreenHeader
        title={pool.name}
        subtitle={getHeaderSubtitle(pool)}
        backdropColor={formats[pool.format].color}
        onBack={router.back}
        actions={[
          { icon: 'person-add-outline', label: 'Invite', onPress: () => setIsInviteOpen(true) },
          roleAction,
        ]}
      />
      <InviteSheet
        pool={pool}
        isOpen={isInviteOpen || isNewPool}
        isNewPool={isNewPool}
        onClose={closeInvite}
      />
    </>
  );
}
