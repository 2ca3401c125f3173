import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import type { Schema } from '@/services/api/types';

import { AffectedPools } from './AffectedPools';

function openMembers(poolId: string) {
  router.push({ pathname: '/pools/[poolId]/admin/members', params: { poolId } });
}

export function DeletionPreview({ preview }: { preview: Schema<'DeletionPreviewPublic'> }) {
  return (
    <>
      <Banner
        tone="warning"
        title="This can’t be undone"
        message="We delete your e-mail address, your name and your notifications, and sign you out on every phone."
      />
      <AffectedPools
        title="Hand these over first"
        explanation="You run these pools and others play in them. Make another member the commissioner of each, then come back here."
        pools={preview.poolsToReassign}
        action={{ label: 'Choose a new commissioner', onPress: openMembers }}
      />
      <AffectedPools
        title="Deleted with your account"
        explanation="You’re the only member."
        pools={preview.poolsToDelete}
      />
      <AffectedPools
        title="Your entries are removed"
        explanation="No picks have locked yet."
        pools={preview.poolsWithEntriesRemoved}
      />
      <AffectedPools
        title="Your entries stay, without your name"
        explanation="Picks have locked, so the standings keep your scores."
        pools={preview.poolsWithEntriesAnonymized}
      />
    </>
  );
}
