import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { openRenewal } from '@/components/createPool/openRenewal';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Pool } from '@/services/api/models';
import { describeFreeze, describeMembership } from '@/utils/admin/adminRows';

import { DeletePoolSheet } from './DeletePoolSheet';
import { InviteAdminSheet } from './InviteAdminSheet';

export function PoolSection({ pool }: { pool: Pool }) {
  const [openSheet, setOpenSheet] = useState<'invite' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View>
      <SectionHeading title="Pool" />
      <ListRow
        icon="people-outline"
        title="Members"
        subtitle={describeMembership(pool)}
        onPress={() => router.navigate(`/pools/${pool.id}/admin/members`)}
      />
      <ListRow
        icon="person-add-outline"
        title="Invite"
        subtitle={`Code ${pool.inviteCode}`}
        badge={pool.isJoiningOpen && pool.areEntriesOpen ? undefined : 'Closed'}
        badgeTone="neutral"
        onPress={() => setOpenSheet('invite')}
      />
      <ListRow
        icon="megaphone-outline"
        title="Messages"
        subtitle="Tell everyone at once"
        onPress={() => router.navigate(`/pools/${pool.id}/messages`)}
      />
      <ListRow
        icon="options-outline"
        title="Settings"
        subtitle={describeFreeze(pool)}
        onPress={() => router.navigate(`/pools/${pool.id}/admin/settings`)}
      />
      <ListRow
        icon="time-outline"
        title="Activity log"
        subtitle="Every change, visible to members"
        onPress={() => router.navigate(`/pools/${pool.id}/activity`)}
      />
      <ListRow
        icon="refresh-outline"
        title="Renew pool"
        subtitle="Next season or another format, with this group"
        onPress={() => openRenewal(pool.id)}
      />
      <ListRow
        icon="trash-outline"
        title="Delete pool"
        isDestructive
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'invite' && <InviteAdminSheet pool={pool} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeletePoolSheet pool={pool} onClose={closeSheet} />}
    </View>
  );
}
