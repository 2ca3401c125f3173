import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Pool } from '@/services/api/models';

import { LeavePoolSheet } from './LeavePoolSheet';

export function MembershipSection({ pool }: { pool: Pool }) {
  const router = useRouter();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <View>
      <SectionHeading title="More" />
      <ListRow
        icon="time-outline"
        title="Activity log"
        subtitle="Every change the commissioner made"
        onPress={() => router.navigate(`/pools/${pool.id}/activity`)}
      />
      {pool.format !== 'box' && pool.myEntries.length > 0 && (
        <ListRow
          icon="receipt-outline"
          title="My pick history"
          subtitle="What you picked, and when"
          onPress={() => router.navigate(`/pools/${pool.id}/history`)}
        />
      )}
      <ListRow
        icon="exit-outline"
        title="Leave pool"
        isDestructive
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && <LeavePoolSheet pool={pool} onClose={() => setIsLeaving(false)} />}
    </View>
  );
}
